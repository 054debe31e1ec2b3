import pytest

from tests.support.factories import (
    build_delete,
    build_edit,
    build_product,
    build_purchase,
    build_tag,
    list_entity_ids,
)
from tests.support.responses import get_problem, list_ids


def test_pull_at_the_latest_cursor_is_empty(device):
    device.push(build_product())
    cursor = device.pull()["cursor"]

    assert device.pull(cursor) == {
        "products": [],
        "tags": [],
        "purchases": [],
        "profile": None,
        "tombstones": [],
        "cursor": cursor,
        "hasMore": False,
    }


def test_cursor_follows_arrival_and_not_timestamps(device):
    device.push(build_product(time=20))
    cursor = device.pull()["cursor"]
    older_product = build_product(time=10)

    device.push(older_product)

    assert list_ids(device.pull(cursor)["products"]) == list_entity_ids(older_product)


@pytest.mark.parametrize(
    "build_op",
    [
        pytest.param(lambda product: product, id="replay"),
        pytest.param(lambda product: build_edit(product, time=0, rating="red"), id="losing edit"),
        pytest.param(lambda product: build_delete(product, time=0), id="losing delete"),
    ],
)
def test_op_that_changes_no_data_has_its_record_pulled_again(device, build_op):
    product = build_product(time=10)
    device.push(product)
    before = device.pull()

    device.push(build_op(product))

    assert device.pull(before["cursor"])["products"] == before["products"]


def test_edit_that_loses_to_a_delete_has_the_tombstone_pulled_again(device):
    product = build_product()
    device.push(product, build_delete(product, time=20))
    before = device.pull()

    device.push(build_edit(product, time=10, rating="red"))

    assert device.pull(before["cursor"])["tombstones"] == before["tombstones"]


def test_product_that_lost_a_tag_is_pulled_again(device):
    tag = build_tag()
    product = build_product(tagIds=list_entity_ids(tag))
    device.push(tag, product, build_product())
    cursor = device.pull()["cursor"]

    device.push(build_delete(tag, time=10))

    assert list_ids(device.pull(cursor)["products"]) == list_entity_ids(product)


def test_page_holds_500_rows_of_all_tables_in_revision_order(device):
    cursor = device.pull()["cursor"]
    products = [build_product() for _ in range(300)]
    purchases = [build_purchase(product) for product in products]
    device.push(*products, build_delete(build_tag(), time=0))
    device.push(*purchases)

    first_page = device.pull(cursor)
    second_page = device.pull(first_page["cursor"])

    assert list_ids(first_page["products"]) == list_entity_ids(*products)
    assert list_ids(first_page["purchases"]) == list_entity_ids(*purchases[:199])
    assert list_ids(second_page["purchases"]) == list_entity_ids(*purchases[199:])
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_superseded_revisions_do_not_count_toward_the_page_size(device):
    products = [build_product() for _ in range(300)]
    device.push(*products)
    device.push(*products)

    page = device.pull()

    assert (len(page["products"]), page["hasMore"]) == (300, False)


def test_last_page_has_no_successor_although_it_is_full(device):
    cursor = device.pull()["cursor"]
    device.push(*[build_product() for _ in range(500)])

    page = device.pull(cursor)

    assert (len(page["products"]), page["hasMore"]) == (500, False)


def test_cursor_follows_a_revision_counter_that_a_restore_advanced(device, database):
    cursor = device.pull()["cursor"]
    database.execute("UPDATE users SET revision = %s", [10**15])

    page = device.pull(cursor)

    assert (page["cursor"], page["hasMore"]) == (10**15, False)


@pytest.mark.parametrize("since", ["-1", "yesterday", str(2**63)])
def test_invalid_cursor_is_refused(device, since):
    response = device.request("GET", f"/sync/pull?since={since}")

    assert get_problem(response) == (422, "validation_failed")
