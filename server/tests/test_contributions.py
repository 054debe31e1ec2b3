import re
from io import BytesIO

import pytest
from PIL import Image

from cartlight.extensions import limiter
from cartlight.tasks.contributions import READ_LIMIT, READ_LIMIT_KEY, send_contribution
from tests.support.factories import (
    BARCODE,
    build_delete,
    build_edit,
    build_product,
    build_profile_edit,
    create_id,
)
from tests.support.images import build_photo_with_metadata
from tests.support.responses import get_problem

READ_PATH = re.compile("/api/v2/product/")
WRITE_PATH = "/cgi/product_jqm2.pl"
UPLOAD_PATH = "/cgi/product_image_upload.pl"
COMMON_FIELDS = {
    "user_id": "cartlight-app",
    "password": "app-password",
    "app_name": "Cartlight",
    "app_version": "1.0.0",
    "code": BARCODE,
    "lc": "de",
}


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


def list_writes(open_food_facts):
    return [request for request, _ in open_food_facts.log if request.method == "POST"]


def publish_product(open_food_facts, **fields):
    open_food_facts.expect_oneshot_request(READ_PATH).respond_with_json(
        {"status": 1, "product": fields}
    )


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


def test_accepted_contribution_becomes_sent(run_contribution):
    contribution = run_contribution()

    assert contribution["status"] == "sent"
    assert contribution["sentAt"] is not None


def test_write_holds_only_the_barcode_name_and_brand(run_contribution, open_food_facts):
    run_contribution()

    write, _ = list_writes(open_food_facts)
    assert write.form.to_dict() == COMMON_FIELDS | {
        "product_name_de": "Oat drink",
        "add_brands": "Nordhafer",
        "lang": "de",
        "cc": "world",
    }


def test_upload_holds_only_an_image_without_exif(run_contribution, open_food_facts):
    run_contribution()

    _, upload = list_writes(open_food_facts)
    with upload:
        assert upload.form.to_dict() == COMMON_FIELDS | {"imagefield": "front_de"}
        assert dict(Image.open(BytesIO(upload.files["imgupload_front_de"].read())).getexif()) == {}


def test_received_requests_hold_no_identifier(device, product, run_contribution, open_food_facts):
    contribution = run_contribution()

    received = repr(
        [(request.url, request.headers, request.get_data()) for request, _ in open_food_facts.log]
    )
    identifiers = [device.user_id, product["entityId"], product["payload"]["imageKey"]]
    private_values = [*identifiers, contribution["id"], "shopper", "Private", "Photographer"]
    assert "Nordhafer" in received
    assert [value for value in private_values if value in received] == []


def test_published_name_and_image_are_not_replaced(run_contribution, open_food_facts):
    publish_product(open_food_facts, product_name="Avoine", brands=" ", image_front_url="front.jpg")

    run_contribution()

    [write] = list_writes(open_food_facts)
    assert write.form.to_dict() == COMMON_FIELDS | {"add_brands": "Nordhafer"}


def test_product_that_lacks_nothing_counts_as_sent(run_contribution, open_food_facts):
    publish_product(
        open_food_facts, product_name_en="Oats", brands="A", image_front_url="front.jpg"
    )

    assert run_contribution()["status"] == "sent"
    assert list_writes(open_food_facts) == []


def test_image_is_sent_only_on_request(run_contribution, open_food_facts):
    run_contribution(includeImage=False)

    assert [request.path for request in list_writes(open_food_facts)] == [WRITE_PATH]


def test_repeated_id_sends_nothing_again(run_contribution, open_food_facts):
    contribution = run_contribution()
    open_food_facts.clear_log()

    assert run_contribution(id=contribution["id"]) == contribution
    assert open_food_facts.log == []


def test_edit_after_the_request_is_not_published(product, run_contribution, open_food_facts):
    run_contribution(build_edit(product, time=10, name="Gift for Anna"))

    assert list_writes(open_food_facts)[0].form["product_name_de"] == "Oat drink"


def test_opt_out_cancels_a_queued_contribution(device, run_contribution, open_food_facts):
    opt_out = build_profile_edit(device.user_id, time=10, contributeOptIn=False)

    assert run_contribution(opt_out)["status"] == "failed"
    assert open_food_facts.log == []


def test_deleting_the_product_cancels_a_queued_contribution(
    product, run_contribution, open_food_facts
):
    run_contribution(build_delete(product, time=10))

    assert open_food_facts.log == []


@pytest.mark.parametrize(
    ("path", "reply", "expected_status"),
    [
        (WRITE_PATH, {"status": 0, "status_verbose": "not modified"}, "sent"),
        (WRITE_PATH, {"status": 0, "status_verbose": "Edit against edit rules"}, "failed"),
        (UPLOAD_PATH, {"status": "status not ok", "imgid": 4}, "sent"),
        (UPLOAD_PATH, {"status": "status not ok", "imgid": -3}, "sent"),
        (UPLOAD_PATH, {"status": "status not ok", "imgid": -4}, "failed"),
        (UPLOAD_PATH, {"status": "status not ok - no imagefield"}, "failed"),
    ],
)
def test_reply_body_decides_the_status(
    run_contribution, open_food_facts, path, reply, expected_status
):
    open_food_facts.expect_oneshot_request(path).respond_with_json(reply)

    assert run_contribution()["status"] == expected_status


@pytest.mark.parametrize(
    ("http_statuses", "expected_status"),
    [([429, 503], "sent"), ([503, 503, 503], "failed"), ([403], "failed")],
)
def test_only_transient_errors_are_retried_twice(
    run_contribution, open_food_facts, http_statuses, expected_status
):
    for status in http_statuses:
        open_food_facts.expect_oneshot_request(WRITE_PATH).respond_with_data("<html>", status)

    assert run_contribution()["status"] == expected_status


def test_task_is_postponed_at_the_read_limit(device, product, open_food_facts, redis):
    contribution_id = device.contribute_product(product).json["id"]
    redis.delete("celery")
    limiter.limiter.hit(READ_LIMIT, READ_LIMIT_KEY, cost=15)

    send_contribution(device.user_id, contribution_id)

    assert open_food_facts.log == []
    assert redis.llen("celery") == 1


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


def test_image_of_another_user_is_not_sent(
    device, other_user_device, product, run_contribution, open_food_facts
):
    device.push(build_edit(product, time=10, imageKey=other_user_device.upload_image()))

    assert run_contribution()["status"] == "failed"
    assert open_food_facts.log == []


def test_contribution_of_another_user_is_not_found(other_user_device, run_contribution):
    response = other_user_device.request("GET", f"/contributions/{run_contribution()['id']}")

    assert get_problem(response) == (404, "not_found")
