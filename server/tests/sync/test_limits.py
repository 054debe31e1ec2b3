import pytest

from cartlight.services.sync.entities import ACCOUNT_LIMITS
from tests.support.factories import (
    BARCODE,
    build_delete,
    build_edit,
    build_product,
    build_tag,
)
from tests.support.responses import get_problem


@pytest.fixture
def last_allowed_product(device, monkeypatch):
    monkeypatch.setitem(ACCOUNT_LIMITS, "product", 1)
    product = build_product(barcode=BARCODE)
    device.push(product)
    return product


def list_error_codes(results):
    return [result.get("error", {}).get("code") for result in results]


def test_push_of_more_than_500_ops_writes_nothing(device):
    ops = [build_product() for _ in range(501)]

    response = device.request("POST", "/sync/push", json={"ops": ops})

    assert get_problem(response) == (422, "validation_failed")
    assert device.pull()["products"] == []


def test_push_of_more_than_8_mb_is_refused(device):
    response = device.request("POST", "/sync/push", json={"ops": [], "padding": "x" * 2**23})

    assert get_problem(response) == (413, "request_entity_too_large")


def test_push_of_500_large_ops_is_accepted(device):
    ops = [build_product(ingredientsText="i" * 10_000, notes="n" * 2000) for _ in range(500)]

    assert list_error_codes(device.push_for_results(*ops)) == [None] * 500


def test_tag_2001_is_rejected_alone(device):
    tags = [build_tag(f"Tag {index}") for index in range(2001)]
    for start in range(0, 1999, 500):
        device.push(*tags[start : min(start + 500, 1999)])

    results = device.push_for_results(tags[1999], tags[2000], build_product())

    assert list_error_codes(results) == [None, "account_limit_reached", None]


def test_product_over_the_account_limit_writes_nothing(device, last_allowed_product):
    before = device.pull()

    results = device.push_for_results(build_product())

    assert list_error_codes(results) == ["account_limit_reached"]
    assert device.pull() == before


def test_edit_is_accepted_at_the_account_limit(device, last_allowed_product):
    device.push(build_edit(last_allowed_product, time=10, rating="red"))

    assert device.pull_only_product()["rating"] == "red"


def test_duplicate_merges_at_the_account_limit(device, last_allowed_product):
    device.push(build_product(time=10, barcode=BARCODE, rating="red"))

    assert device.pull_only_product()["rating"] == "red"


def test_delete_frees_capacity_within_the_batch(device, last_allowed_product):
    device.push(build_delete(last_allowed_product, time=10), build_product(name="Butter"))

    assert device.pull_only_product()["name"] == "Butter"
