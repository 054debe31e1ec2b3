import pytest

from tests.support.factories import (
    BARCODE,
    build_delete,
    build_edit,
    build_product,
    build_purchase,
    build_tag,
    build_timestamp,
    list_entity_ids,
)
from tests.support.responses import list_ids
from tests.support.tables import find_tables_containing


@pytest.mark.parametrize("delete_time", [10, 11], ids=["tie", "newer"])
def test_delete_wins_unless_it_is_older(device, delete_time):
    product = build_product(time=10)
    device.push(product)

    device.push(build_delete(product, delete_time))

    page = device.pull()
    assert page["products"] == []
    assert page["tombstones"] == [
        {
            "entity": "product",
            "id": product["entityId"],
            "updatedAt": build_timestamp(delete_time),
            "mergedIntoId": None,
        }
    ]


def test_delete_older_than_the_last_edit_loses(device):
    product = build_product()
    device.push(product, build_edit(product, time=20, rating="red"))

    device.push(build_delete(product, time=10))

    assert device.pull_only_product()["rating"] == "red"


def test_upsert_older_than_the_delete_loses(device):
    product = build_product()
    device.push(product, build_delete(product, time=20))

    device.push(build_edit(product, time=10, rating="red"))

    assert device.pull()["products"] == []


def test_delete_that_arrives_before_the_creation_wins(device):
    product = build_product()
    device.push(build_delete(product, time=10))

    device.push(product)

    assert device.pull()["products"] == []


@pytest.mark.parametrize("edit_time", [10, 11], ids=["tie", "newer"])
def test_upsert_restores_the_record_from_its_payload_unless_it_is_older(device, edit_time):
    product = build_product(notes="Creamy")
    device.push(product, build_delete(product, time=10))

    device.push(build_edit(product, edit_time, rating="red"))

    restored = device.pull_only_product()
    assert (restored["notes"], restored["rating"]) == ("Creamy", "red")
    assert device.pull()["tombstones"] == []


def test_restore_sets_no_timestamp_for_unchanged_fields(device):
    product = build_product()
    device.push(product, build_delete(product, time=20), build_edit(product, time=30))

    device.push(build_edit(product, time=10, rating="red"))

    assert device.pull_only_product()["rating"] == "red"


def test_tombstones_keep_no_user_content(device, database):
    tag = build_tag("private")
    product = build_product(name="private", notes="private")
    device.push(tag, product, build_purchase(product, store="private"))

    device.push(build_delete(product, time=10), build_delete(tag, time=10))

    assert find_tables_containing(database, "private") == set()


def test_deleting_a_product_frees_its_barcode(device):
    product, replacement = build_product(barcode=BARCODE), build_product(barcode=BARCODE)
    device.push(product)

    device.push(build_delete(product, time=10), replacement)

    assert device.pull_only_product()["id"] == replacement["entityId"]


def test_deleting_a_product_deletes_its_purchases(device):
    product, other_product = build_product(), build_product()
    purchase, other_purchase = build_purchase(product, time=20), build_purchase(other_product)
    device.push(product, other_product, purchase, other_purchase)

    device.push(build_delete(product, time=10))

    page = device.pull()
    assert list_ids(page["purchases"]) == list_entity_ids(other_purchase)
    assert list_ids(page["tombstones"]) == list_entity_ids(product, purchase)


def test_purchase_of_a_deleted_product_becomes_a_tombstone(device):
    product = build_product()
    purchase = build_purchase(product, time=20)
    device.push(product, build_delete(product, time=10))

    device.push(purchase)

    assert list_ids(device.pull()["tombstones"]) == list_entity_ids(product, purchase)


def test_purchase_of_an_unknown_product_is_rejected(device):
    [result] = device.push_for_results(build_purchase(build_product()))

    assert result["error"]["code"] == "unknown_product"


def test_rejected_op_is_not_recorded_as_applied(device):
    product = build_product()
    purchase = build_purchase(product)
    device.push_for_results(purchase)

    device.push(product, purchase)

    assert list_ids(device.pull()["purchases"]) == list_entity_ids(purchase)


def test_deleting_a_tag_removes_it_from_products(device):
    snacks, kids = build_tag("snacks"), build_tag("kids")
    device.push(snacks, kids, build_product(tagIds=list_entity_ids(snacks, kids)))

    device.push(build_delete(kids, time=10))

    assert device.pull_only_product()["tagIds"] == list_entity_ids(snacks)


def test_deleting_a_tag_keeps_the_field_timestamps_of_products(device):
    snacks, kids = build_tag("snacks"), build_tag("kids")
    product = build_product(tagIds=list_entity_ids(kids))
    device.push(snacks, kids, product, build_delete(kids, time=20))

    device.push(build_edit(product, time=10, tagIds=list_entity_ids(kids, snacks)))

    assert device.pull_only_product()["tagIds"] == list_entity_ids(snacks)


def test_product_keeps_a_tag_that_arrives_after_it(device):
    tag = build_tag()
    device.push(build_product(tagIds=list_entity_ids(tag)))

    device.push(tag)

    assert device.pull_only_product()["tagIds"] == list_entity_ids(tag)
