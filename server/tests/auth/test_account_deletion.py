import httpx
import pytest

from cartlight.tasks.accounts import retry_account_cleanups
from tests.support.device import Device
from tests.support.factories import (
    BARCODE,
    EMAIL,
    build_delete,
    build_product,
    build_profile_edit,
    build_purchase,
    build_tag,
)
from tests.support.identity_issuer import sign_in_with_apple_grant
from tests.support.responses import get_problem
from tests.support.tables import list_non_empty_tables, list_tables

REVOKE_PATH = "/apple/auth/revoke"


def fill_account(device):
    product = build_product(barcode=BARCODE, imageKey=device.upload_image())
    device.push(
        product,
        build_purchase(product),
        build_tag(),
        build_delete(build_product(), time=0),
        build_profile_edit(device.user_id, contributeOptIn=True),
    )
    return product


def test_deletion_leaves_no_row_in_any_table_and_no_file(
    app, client, httpserver, database, media_directory, request_code, run_queued_tasks
):
    response = sign_in_with_apple_grant(client, httpserver, email=EMAIL, email_verified=True)
    device = Device(app, response.json)
    request_code(EMAIL)
    device.contribute_product(fill_account(device))
    assert list_non_empty_tables(database) == list_tables(database) - {"account_cleanups"}

    device.request("DELETE", "/account")
    run_queued_tasks()

    assert list_non_empty_tables(database) == set()
    assert list(media_directory.rglob("*")) == []


def test_deletion_keeps_the_data_of_other_users(device, other_user_device, run_queued_tasks):
    fill_account(device)
    image_key = fill_account(other_user_device)["payload"]["imageKey"]
    before = other_user_device.pull()

    device.request("DELETE", "/account")
    run_queued_tasks()

    assert other_user_device.pull() == before
    assert other_user_device.get_image(image_key).status_code == 200


def test_revocation_is_retried_after_an_outage_at_apple(app, client, httpserver, run_queued_tasks):
    Device(app, sign_in_with_apple_grant(client, httpserver).json).request("DELETE", "/account")
    httpserver.expect_oneshot_request(REVOKE_PATH).respond_with_data("", 503)
    with pytest.raises(httpx.HTTPError):
        run_queued_tasks()

    retry_account_cleanups()
    run_queued_tasks()

    last_request, last_response = httpserver.log[-1]
    assert (last_request.path, last_response.status_code) == (REVOKE_PATH, 200)


def test_refused_revocation_leaves_no_row(app, client, httpserver, database, run_queued_tasks):
    Device(app, sign_in_with_apple_grant(client, httpserver).json).request("DELETE", "/account")
    httpserver.expect_oneshot_request(REVOKE_PATH).respond_with_data("", 400)

    run_queued_tasks()

    assert list_non_empty_tables(database) == set()


def test_access_token_of_a_deleted_user_reports_the_deletion(device, create_device):
    create_device().request("DELETE", "/account")

    assert get_problem(device.request("GET", "/sync/pull")) == (401, "account_deleted")


def test_refresh_token_of_a_deleted_user_reports_the_deletion(client, device, create_device):
    create_device().request("DELETE", "/account")

    response = client.post("/auth/refresh", json={"refreshToken": device.refresh_token})

    assert get_problem(response) == (401, "account_deleted")


def test_address_of_a_deleted_account_starts_an_empty_one(device, create_device):
    fill_account(device)

    device.request("DELETE", "/account")

    assert create_device().pull()["products"] == []


@pytest.mark.parametrize(("answer", "expected_status"), [("y", 401), ("n", 200)])
def test_operator_command_deletes_after_confirmation(app, device, answer, expected_status):
    app.test_cli_runner().invoke(args=["delete-account", EMAIL.upper()], input=answer)

    assert device.request("GET", "/sync/pull").status_code == expected_status


def test_operator_command_reports_an_unknown_address(app):
    result = app.test_cli_runner().invoke(args=["delete-account", EMAIL, "--yes"])

    assert (result.exit_code, result.output) == (1, f"Error: No account has the address {EMAIL}\n")
