from concurrent.futures import ThreadPoolExecutor

from tests.support.concurrency import map_in_parallel
from tests.support.factories import (
    BARCODE,
    build_edit,
    build_product,
    build_purchase,
    list_entity_ids,
)
from tests.support.queries import observe_queries
from tests.support.responses import list_ids


def test_concurrent_edits_of_different_fields_all_survive(device):
    product = build_product()
    device.push(product)
    changes = {
        "name": "Butter",
        "brand": "Alm",
        "notes": "Salty",
        "rating": "red",
        "isOrganic": True,
    }
    edits = [build_edit(product, time=10, **{name: value}) for name, value in changes.items()]

    map_in_parallel(device.push, edits)

    stored = device.pull_only_product()
    assert {name: stored[name] for name in changes} == changes


def test_concurrent_creations_of_one_barcode_merge(device):
    products = [build_product(barcode=BARCODE) for _ in range(8)]

    map_in_parallel(lambda product: device.push(product, build_purchase(product)), products)

    page = device.pull()
    assert (len(page["products"]), len(page["purchases"])) == (1, 8)


def test_pulls_during_concurrent_pushes_skip_no_record(device):
    products = [build_product() for _ in range(60)]
    pulled_ids, cursor, is_finished = [], 0, False

    with ThreadPoolExecutor() as executor:
        pushes = executor.submit(map_in_parallel, device.push, products)
        while not is_finished:
            is_finished = pushes.done()
            page = device.pull(cursor)
            pulled_ids += list_ids(page["products"])
            cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(list_entity_ids(*products))


def test_page_is_read_from_one_snapshot(device):
    product = build_product()
    purchase = build_purchase(product)
    device.push(product, purchase)
    expected_page = device.pull()
    pending_ops = [build_edit(purchase, time=10, price="9.99")]

    def push_before_purchases_are_read(statement):
        if "FROM purchases" in statement and pending_ops:
            map_in_parallel(device.push, [pending_ops.pop()])

    with observe_queries(push_before_purchases_are_read):
        page = device.pull()

    assert page == expected_page
    assert device.pull(page["cursor"])["purchases"][0]["price"] == "9.99"
