import pytest

from tests.support.factories import (
    BARCODE,
    build_delete,
    build_edit,
    build_product,
    build_profile_edit,
    build_purchase,
    build_tag,
    create_id,
    list_entity_ids,
)
from tests.support.responses import get_problem, list_ids

PRODUCT = build_product()
INVALID_OPS = {
    "empty name": build_product(name=""),
    "blank name": build_product(name=" \n"),
    "long name": build_product(name="🥛" * 121),
    "long notes": build_product(notes="n" * 2001),
    "long ingredients": build_product(ingredientsText="i" * 10_001),
    "NUL": build_product(notes="a\x00b"),
    "lone surrogate": build_product(brand="\ud83e"),
    "unknown rating": build_product(rating="blue"),
    "wrong check digit": build_product(barcode="4012345000017"),
    "nine-digit barcode": build_product(barcode="040123455"),
    "non-ASCII digits": build_product(barcode="\u0660" * 8),
    "101 tags": build_product(tagIds=[create_id() for _ in range(101)]),
    "infinite nutrient": build_product(nutrition={"fat100g": float("inf")}),
    "huge nutrient": build_product(nutrition={"fat100g": 10**400}),
    "timestamp without a zone": build_product(createdAt="2025-01-01T00:00:00"),
    "timestamp that overflows in UTC": build_product(createdAt="0001-01-01T00:00:00+14:00"),
    "unknown changed field": build_product() | {"changedFields": ["ownerId"]},
    "missing payload": build_product() | {"payload": None},
    "unknown entity": build_product() | {"entity": "basket"},
    "malformed op id": build_product() | {"id": "1"},
    "long tag name": build_tag("t" * 31),
    "zero price": build_purchase(PRODUCT, price="0.00"),
    "price over the maximum": build_purchase(PRODUCT, price="10000.00"),
    "price as a number": build_purchase(PRODUCT, price=1.49),
    "impossible date": build_purchase(PRODUCT, date="2025-02-30"),
    "profile of another id": build_profile_edit(create_id()),
    "profile deletion": build_delete(build_profile_edit(create_id()), time=1),
}


def build_expected_record(op, device):
    metadata = {"id": op["entityId"], "ownerId": device.user_id, "updatedAt": op["updatedAt"]}
    return op["payload"] | metadata


def test_every_product_field_survives_a_round_trip(device):
    nutrients = ["energyKcal", "fat", "saturatedFat", "carbs", "sugars", "protein", "salt"]
    amounts = [46, 1.5, 0.0282502113271344, 6.7, 4.1, None, 0]
    product = build_product(
        time=0.123,
        barcode=BARCODE,
        name="<b>Crème</b> '; -- 🥛",
        brand="Nordhafer",
        imageKey=create_id(),
        imageUrlRemote="https://images.example/front.jpg",
        notes="=SUM(A1)\nSecond line",
        tagIds=[create_id()],
        lookupStatus="found",
        offFetchedAt="2025-01-02T03:04:05.678Z",
        nutrition={f"{name}100g": amount for name, amount in zip(nutrients, amounts, strict=True)},
        nutritionBasis="100ml",
        ingredientsText="Water, oats",
        isOrganic=False,
        lookupBrand="Nordhafer",
        packageQuantity="1 l",
    )

    device.push(product)

    assert device.pull_only_product() == build_expected_record(product, device)


def test_every_tag_field_survives_a_round_trip(device):
    tag = build_tag()

    device.push(tag)

    assert device.pull()["tags"] == [build_expected_record(tag, device)]


def test_every_purchase_field_survives_a_round_trip(device):
    purchase = build_purchase(PRODUCT, price="9999.90", date="2025-03-01", quantityLabel="500 g")

    device.push(PRODUCT, purchase)

    assert device.pull()["purchases"] == [build_expected_record(purchase, device)]


@pytest.mark.parametrize("text", ["null", "NULL", '{"a": [1]}', r"\u0000 \\", "\x01\u2028"])
def test_text_that_resembles_json_is_stored_as_sent(device, text):
    device.push(build_product(notes=text))

    assert device.pull_only_product()["notes"] == text


@pytest.mark.parametrize("amount", [1e308, 5e-324])
def test_extreme_nutrient_survives_an_edit_of_another_field(device, amount):
    product = build_product(nutrition={"fat100g": amount})
    device.push(product)

    device.push(build_edit(product, time=10, rating="red"))

    assert device.pull_only_product()["nutrition"]["fat100g"] == amount


def test_applied_result_holds_only_the_id_and_the_status(device):
    assert device.push_for_results(PRODUCT) == [{"id": PRODUCT["id"], "status": "applied"}]


@pytest.mark.parametrize("timestamp", ["2025-03-01T00:30:00+01:00", "2025-03-01T22:30:00+23:00"])
def test_timestamps_are_returned_in_utc(device, timestamp):
    device.push(build_product(createdAt=timestamp))

    assert device.pull_only_product()["createdAt"] == "2025-02-28T23:30:00.000Z"


def test_text_length_counts_code_points(device):
    device.push(build_product(name="🥛" * 120))

    assert device.pull_only_product()["name"] == "🥛" * 120


@pytest.mark.parametrize("barcode", ["40123455", "042100005264", BARCODE, "14012345000013"])
def test_barcode_is_stored_as_sent(device, barcode):
    device.push(build_product(barcode=barcode))

    assert device.pull_only_product()["barcode"] == barcode


@pytest.mark.parametrize("invalid_op", INVALID_OPS.values(), ids=INVALID_OPS.keys())
def test_invalid_op_is_rejected_alone(device, invalid_op):
    later_product = build_product()

    results = device.push_for_results(PRODUCT, invalid_op, later_product)

    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]
    assert results[1]["id"] == invalid_op["id"]
    assert results[1]["error"]["code"] == "validation_failed"
    assert list_ids(device.pull()["products"]) == list_entity_ids(PRODUCT, later_product)


def test_rejection_names_the_field_and_the_cause(device):
    [result] = device.push_for_results(INVALID_OPS["wrong check digit"])

    assert "payload.barcode" in result["error"]["detail"]
    assert "check digit" in result["error"]["detail"]


def test_op_without_an_id_fails_the_request(device):
    response = device.request("POST", "/sync/push", json={"ops": [{"entity": "tag"}]})

    assert get_problem(response) == (422, "validation_failed")
