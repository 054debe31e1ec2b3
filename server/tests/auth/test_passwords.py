import pytest

from tests.support.device import Device
from tests.support.factories import EMAIL
from tests.support.responses import get_problem

PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"
REGISTER_PATH = "/auth/email/register"
RESET_PATH = "/auth/password/reset"


@pytest.fixture
def set_password(client, request_code):
    def set_password(path, password):
        return client.post(
            path, json={"email": EMAIL, "password": password, "code": request_code()}
        )

    return set_password


def post_password(client, password, email=EMAIL):
    return client.post("/auth/email/login", json={"email": email, "password": password})


def test_registered_password_signs_in(client, set_password):
    user_id = set_password(REGISTER_PATH, PASSWORD).json["userId"]

    assert post_password(client, PASSWORD).json["userId"] == user_id


def test_password_is_stored_as_an_argon2id_hash(set_password, database):
    set_password(REGISTER_PATH, PASSWORD)

    [password_hash] = database.execute("SELECT password_hash FROM users").fetchone()
    assert password_hash.startswith("$argon2id$")


@pytest.mark.parametrize("path", [REGISTER_PATH, RESET_PATH])
def test_password_is_not_set_without_a_valid_code(client, path):
    response = client.post(path, json={"email": EMAIL, "password": PASSWORD, "code": "123456"})

    assert get_problem(response) == (401, "invalid_code")
    assert post_password(client, PASSWORD).status_code == 401


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 200), (128, 200), (129, 422)]
)
def test_password_length_is_limited(set_password, length, expected_status):
    assert set_password(REGISTER_PATH, "ü" * length).status_code == expected_status


def test_password_matches_in_either_unicode_form(client, set_password):
    set_password(REGISTER_PATH, "Bergk\u00e4se 1")

    assert post_password(client, "Bergka\u0308se 1").status_code == 200


def test_wrong_password_is_refused(client, set_password):
    set_password(REGISTER_PATH, PASSWORD)

    assert get_problem(post_password(client, NEW_PASSWORD)) == (401, "invalid_credentials")


def test_unknown_address_gets_the_same_reply_as_a_wrong_password(client, set_password):
    set_password(REGISTER_PATH, PASSWORD)

    assert (
        post_password(client, PASSWORD, "nobody@example.com").json
        == post_password(client, NEW_PASSWORD).json
    )


def test_account_without_a_password_refuses_any_password(client, device):
    assert get_problem(post_password(client, PASSWORD)) == (401, "invalid_credentials")


def test_first_password_of_an_existing_account_keeps_its_sessions(set_password, device):
    response = set_password(REGISTER_PATH, PASSWORD)

    assert device.pull()["profile"]["id"] == response.json["userId"]


def test_reset_replaces_the_password(client, set_password):
    set_password(REGISTER_PATH, PASSWORD)

    set_password(RESET_PATH, NEW_PASSWORD)

    assert post_password(client, PASSWORD).status_code == 401
    assert post_password(client, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("path", [REGISTER_PATH, RESET_PATH])
def test_replacing_the_password_revokes_only_the_other_sessions(app, set_password, path):
    old_device = Device(app, set_password(REGISTER_PATH, PASSWORD).json)

    new_device = Device(app, set_password(path, NEW_PASSWORD).json)

    assert get_problem(old_device.request("GET", "/sync/pull")) == (401, "invalid_token")
    assert new_device.request("GET", "/sync/pull").status_code == 200
