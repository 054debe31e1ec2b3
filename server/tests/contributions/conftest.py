import pytest

from tests.support.factories import BARCODE, build_product, build_profile_edit
from tests.support.images import build_photo_with_metadata
from tests.support.open_food_facts import READ_PATH, UPLOAD_PATH, WRITE_PATH


@pytest.fixture(autouse=True)
def open_food_facts(httpserver):
    """Knows no product and accepts every write. One-shot handlers take precedence."""
    httpserver.expect_request(READ_PATH).respond_with_json({"status": 0}, 404)
    httpserver.expect_request(WRITE_PATH).respond_with_json({"status": 1})
    httpserver.expect_request(UPLOAD_PATH).respond_with_json({"status": "status ok", "imgid": 1})
    return httpserver


@pytest.fixture
def product(device):
    image_key = device.upload_image(build_photo_with_metadata())
    product = build_product(barcode=BARCODE, brand="Nordhafer", notes="Private", imageKey=image_key)
    device.push(product, build_profile_edit(device.user_id, contributeOptIn=True))
    return product


@pytest.fixture
def run_contribution(device, product, run_queued_tasks):
    """Return a function that contributes, runs the worker and returns the final status."""

    def run_contribution(*ops_while_queued, **fields):
        contribution_id = device.contribute_product(product, **fields).json["id"]
        device.push(*ops_while_queued)
        run_queued_tasks()
        return device.request("GET", f"/contributions/{contribution_id}").json

    return run_contribution
