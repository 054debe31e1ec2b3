import pytest

from tests.support.factories import (
    BARCODE,
    build_delete,
    build_edit,
    build_product,
    build_profile_edit,
    build_purchase,
    build_tag,
    list_entity_ids,
)

TAG = build_tag()
PRODUCT = build_product(barcode=BARCODE, notes="Private", tagIds=list_entity_ids(TAG))
PURCHASE = build_purchase(PRODUCT)


@pytest.fixture(autouse=True)
def fill_other_account(other_user_device):
    other_user_device.push(TAG, PRODUCT, PURCHASE, build_delete(build_tag(), time=0))


def test_pull_omits_the_rows_of_other_users(device):
    own_products = [build_product() for _ in range(10)]
    device.push(*own_products)

    page = device.pull()

    assert len(page["products"]) == len(own_products)
    assert page["tags"] == page["purchases"] == page["tombstones"] == []
    assert page["profile"]["id"] == device.user_id


@pytest.mark.parametrize(
    "op",
    [
        build_edit(PRODUCT, time=10, rating="red"),
        build_edit(TAG, time=10, name="Renamed"),
        build_edit(PURCHASE, time=10, price="9.99"),
        build_delete(PRODUCT, time=10),
        build_delete(TAG, time=10),
        build_delete(PURCHASE, time=10),
    ],
    ids=lambda op: f"{op['op']} {op['entity']}",
)
def test_op_does_not_change_another_users_record(device, other_user_device, op):
    before = other_user_device.pull()

    device.push_for_results(op)

    assert other_user_device.pull() == before


def test_owner_id_in_a_payload_is_ignored(device, other_user_device):
    product = build_product()
    product["payload"]["ownerId"] = other_user_device.user_id

    device.push(product)

    assert device.pull_only_product()["ownerId"] == device.user_id


def test_profile_of_another_user_is_rejected(device, other_user_device):
    [result] = device.push_for_results(build_profile_edit(other_user_device.user_id, language="de"))

    assert result["error"]["code"] == "validation_failed"


def test_purchase_of_another_users_product_is_rejected(device):
    [result] = device.push_for_results(build_purchase(PRODUCT))

    assert result["error"]["code"] == "unknown_product"


def test_deleting_a_tag_keeps_another_users_product_with_its_id(device, other_user_device):
    device.push(build_product(tagIds=list_entity_ids(TAG)))
    before = device.pull()

    other_user_device.push(build_delete(TAG, time=10))

    assert device.pull() == before


def test_barcode_of_another_user_causes_no_merge(device):
    device.push(build_product(barcode=BARCODE))

    assert device.pull_only_product()["notes"] is None


def test_op_id_of_another_user_is_not_a_replay(device):
    device.push(build_product(name="Butter") | {"id": PRODUCT["id"]})

    assert device.pull_only_product()["name"] == "Butter"
