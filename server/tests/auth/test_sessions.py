import time
from datetime import timedelta

import jwt
import pytest

from cartlight.services.auth import tokens
from tests.support.concurrency import map_in_parallel
from tests.support.responses import get_problem


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_successor(client, refresh_token):
    return refresh_tokens(client, refresh_token).json["refreshToken"]


def pull_with_token(client, access_token):
    return client.get("/sync/pull", headers={"Authorization": f"Bearer {access_token}"})


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_request_without_a_token_is_refused(client):
    assert get_problem(client.get("/sync/pull")) == (401, "invalid_token")


def test_access_token_lasts_fifteen_minutes(device):
    assert read_claims(device.access_token)["exp"] == pytest.approx(time.time() + 900, abs=60)


def test_expired_access_token_is_refused(client, create_device, monkeypatch):
    monkeypatch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))

    response = pull_with_token(client, create_device().access_token)

    assert get_problem(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_access_token_without_our_signature_is_refused(client, device, key, algorithm):
    forged_token = jwt.encode(read_claims(device.access_token), key, algorithm)

    assert get_problem(pull_with_token(client, forged_token)) == (401, "invalid_token")


def test_refresh_token_is_refused_as_an_access_token(client, device):
    assert get_problem(pull_with_token(client, device.refresh_token)) == (401, "invalid_token")


def test_access_token_is_refused_as_a_refresh_token(client, device):
    response = refresh_tokens(client, device.access_token)

    assert get_problem(response) == (401, "invalid_refresh_token")


def test_refresh_issues_a_working_access_token(client, device):
    new_tokens = refresh_tokens(client, device.refresh_token).json

    assert pull_with_token(client, new_tokens["accessToken"]).status_code == 200


def test_refresh_issues_a_new_refresh_token(client, device):
    assert get_successor(client, device.refresh_token) != device.refresh_token


def test_refresh_can_be_repeated_after_lost_replies(client, device):
    refresh_tokens(client, device.refresh_token)
    refresh_tokens(client, device.refresh_token)

    successor = get_successor(client, device.refresh_token)

    assert refresh_tokens(client, successor).status_code == 200


def test_delayed_duplicate_request_does_not_invalidate_the_received_successor(client, device):
    successor = get_successor(client, device.refresh_token)

    refresh_tokens(client, device.refresh_token)

    assert refresh_tokens(client, successor).status_code == 200


def test_parallel_refreshes_all_succeed(app, device):
    responses = map_in_parallel(
        lambda token: refresh_tokens(app.test_client(), token), [device.refresh_token] * 8
    )

    assert {response.status_code for response in responses} == {200}


def test_reuse_after_the_successor_was_used_revokes_the_session(client, device):
    latest_token = get_successor(client, get_successor(client, device.refresh_token))

    response = refresh_tokens(client, device.refresh_token)

    assert get_problem(response) == (401, "invalid_refresh_token")
    assert get_problem(refresh_tokens(client, latest_token)) == (401, "invalid_refresh_token")


def test_using_one_successor_invalidates_the_others(client, device):
    first_successor = get_successor(client, device.refresh_token)
    second_successor = get_successor(client, device.refresh_token)

    refresh_tokens(client, first_successor)

    assert get_problem(refresh_tokens(client, second_successor)) == (401, "invalid_refresh_token")


def test_idle_session_expires(client, device, database):
    database.execute("UPDATE device_sessions SET expires_at = expires_at - interval '4320 hours'")

    response = refresh_tokens(client, device.refresh_token)

    assert get_problem(response) == (401, "invalid_refresh_token")


def test_refresh_token_is_stored_only_as_a_hash(device, database):
    assert device.refresh_token not in database.execute("SELECT * FROM refresh_tokens").fetchone()


def test_sign_out_revokes_the_refresh_token(client, device):
    device.sign_out()

    assert refresh_tokens(client, device.refresh_token).status_code == 401


def test_sign_out_revokes_the_access_token(client, device):
    device.sign_out()

    assert get_problem(pull_with_token(client, device.access_token)) == (401, "invalid_token")


def test_sign_out_keeps_other_devices_signed_in(client, device, create_device):
    create_device().sign_out()

    assert pull_with_token(client, device.access_token).status_code == 200


def test_sign_out_accepts_an_invalid_token(client):
    assert client.post("/auth/logout", json={"refreshToken": "invalid"}).status_code == 204
