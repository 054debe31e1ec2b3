"""Which contribution requests the API accepts."""

import pytest

from tests.support.factories import (
    BARCODE,
    build_edit,
    build_product,
    build_profile_edit,
    create_id,
)
from tests.support.responses import get_problem


def test_contribution_starts_as_pending(device, product):
    contribution_id = create_id()

    response = device.contribute_product(product, id=contribution_id)

    assert response.status_code == 202
    assert response.json == {
        "id": contribution_id,
        "productId": product["entityId"],
        "status": "pending",
        "sentAt": None,
    }


def test_contribution_requires_the_opt_in(device):
    product = build_product(barcode=BARCODE)
    device.push(product)

    assert get_problem(device.contribute_product(product)) == (403, "opt_in_required")


@pytest.mark.parametrize("barcode", [None, "2406024003177", "02406024003177", "212345678909"])
def test_missing_or_variable_measure_barcode_is_refused(device, product, barcode):
    device.push(build_edit(product, time=10, barcode=barcode))

    assert get_problem(device.contribute_product(product)) == (422, "barcode_not_contributable")


def test_ean8_that_starts_with_2_is_accepted(device, product):
    device.push(build_edit(product, time=10, barcode="22007377"))

    assert device.contribute_product(product).status_code == 202


def test_product_of_another_user_is_unknown(other_user_device, product):
    other_user_device.push(build_profile_edit(other_user_device.user_id, contributeOptIn=True))

    assert get_problem(other_user_device.contribute_product(product)) == (404, "unknown_product")


def test_contribution_of_another_user_is_not_found(other_user_device, run_contribution):
    response = other_user_device.request("GET", f"/contributions/{run_contribution()['id']}")

    assert get_problem(response) == (404, "not_found")
