import logging

from cartlight.services.sync import pull
from tests.support.device import Device
from tests.support.factories import EMAIL, build_product
from tests.support.responses import get_problem


def send_preflight(client, origin):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}
    return client.options("/sync/push", headers=headers)


def test_health_needs_no_token(client):
    assert client.get("/health").json == {"status": "ok"}


def test_unknown_route_is_a_problem(client):
    assert get_problem(client.get("/unknown")) == (404, "not_found")


def test_wrong_method_lists_the_allowed_ones(client):
    response = client.get("/sync/push")

    assert get_problem(response) == (405, "method_not_allowed")
    assert set(response.allow) == {"OPTIONS", "POST"}


def test_unexpected_error_is_a_problem_without_its_details(device, monkeypatch):
    monkeypatch.setattr(pull, "read_page", None)

    response = device.request("GET", "/sync/pull")

    assert get_problem(response) == (500, "internal_server_error")
    assert "NoneType" not in response.text


def test_preflight_of_a_configured_origin_needs_no_token(client):
    response = send_preflight(client, "https://preview.example")

    assert response.status_code == 200
    assert response.access_control_allow_origin == "https://preview.example"


def test_other_origins_are_not_allowed(client):
    assert send_preflight(client, "https://other.example").access_control_allow_origin is None


def test_logs_hold_no_token_code_password_or_note(app, client, request_code, mailbox, caplog):
    caplog.set_level(logging.INFO)
    mailbox.pending_failure_count = 1
    setup = {"email": EMAIL, "password": "correct horse", "code": request_code()}

    device = Device(app, client.post("/auth/email/register", json=setup).json)
    client.post("/auth/email/register", json=setup)
    device.push_for_results(build_product(notes="Private"), build_product(notes="Private\x00"))

    secrets = [
        setup["code"],
        setup["password"],
        device.access_token,
        device.refresh_token,
        "Private",
    ]
    assert "send_code_mail" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_database_error_is_logged_without_the_row(device, database, caplog):
    database.execute("ALTER TABLE products ADD CONSTRAINT always_fails CHECK (false)")

    response = device.request("POST", "/sync/push", json={"ops": [build_product(notes="Private")]})

    database.execute("ALTER TABLE products DROP CONSTRAINT always_fails")
    assert get_problem(response) == (500, "internal_server_error")
    assert "always_fails" in caplog.text
    assert "Private" not in caplog.text
