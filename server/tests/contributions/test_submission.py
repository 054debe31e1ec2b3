"""What the worker sends to Open Food Facts, and which status follows."""

from io import BytesIO

import pytest
from PIL import Image

from cartlight.extensions import limiter
from cartlight.tasks.contributions import READ_LIMIT, READ_LIMIT_KEY, send_contribution
from tests.support.factories import BARCODE, build_delete, build_edit, build_profile_edit
from tests.support.open_food_facts import READ_PATH, UPLOAD_PATH, WRITE_PATH

COMMON_FIELDS = {
    "user_id": "cartlight-app",
    "password": "app-password",
    "app_name": "Cartlight",
    "app_version": "1.0.0",
    "code": BARCODE,
    "lc": "de",
}


def list_writes(open_food_facts):
    return [request for request, _ in open_food_facts.log if request.method == "POST"]


def publish_product(open_food_facts, **fields):
    open_food_facts.expect_oneshot_request(READ_PATH).respond_with_json(
        {"status": 1, "product": fields}
    )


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


def test_image_of_another_user_is_not_sent(
    device, other_user_device, product, run_contribution, open_food_facts
):
    device.push(build_edit(product, time=10, imageKey=other_user_device.upload_image()))

    assert run_contribution()["status"] == "failed"
    assert open_food_facts.log == []
