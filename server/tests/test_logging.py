import logging

from tests.support.device import Device
from tests.support.factories import EMAIL, build_product
from tests.support.responses import get_problem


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
