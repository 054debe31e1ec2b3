import pytest

from tests.support.factories import EMAIL, build_product
from tests.support.responses import get_problem

OTHER_EMAIL = "other@example.com"
# The suite's TRUSTED_PROXY_COUNT is 1, so the last X-Forwarded-For entry is the client's IP.
IP = "192.0.2.1"
OTHER_IP = "192.0.2.2"
BODY = {"language": "en", "password": "password", "code": "123456", "idToken": "token"}

PER_IP_LIMITS = [
    ("rate_limit_code_per_ip", "/auth/code/request"),
    ("rate_limit_sign_in_per_ip", "/auth/email/login"),
    ("rate_limit_sign_in_per_ip", "/auth/google"),
]
PER_ADDRESS_LIMITS = [
    ("rate_limit_code_per_address", "/auth/code/request"),
    ("rate_limit_sign_in_per_address", "/auth/code/verify"),
    ("rate_limit_sign_in_per_address", "/auth/email/login"),
    ("rate_limit_sign_in_per_address", "/auth/email/register"),
    ("rate_limit_sign_in_per_address", "/auth/password/reset"),
]


@pytest.fixture
def allow_one_request(app, monkeypatch):
    return lambda setting: monkeypatch.setattr(app.config["SETTINGS"], setting, "1 per hour")


def post_credentials(client, path, email, ip):
    return client.post(path, json=BODY | {"email": email}, headers={"X-Forwarded-For": ip})


@pytest.mark.parametrize(("setting", "path"), PER_IP_LIMITS)
def test_ip_limit_counts_every_address(client, allow_one_request, setting, path):
    allow_one_request(setting)
    post_credentials(client, path, EMAIL, IP)

    assert get_problem(post_credentials(client, path, OTHER_EMAIL, IP)) == (429, "rate_limited")


@pytest.mark.parametrize(("setting", "path"), PER_IP_LIMITS)
def test_ip_limit_does_not_apply_to_another_ip(client, allow_one_request, setting, path):
    allow_one_request(setting)
    post_credentials(client, path, EMAIL, IP)

    assert post_credentials(client, path, EMAIL, OTHER_IP).status_code in (204, 401)


@pytest.mark.parametrize(("setting", "path"), PER_ADDRESS_LIMITS)
def test_address_limit_counts_every_ip_and_spelling(client, allow_one_request, setting, path):
    allow_one_request(setting)
    post_credentials(client, path, EMAIL, IP)

    response = post_credentials(client, path, f" {EMAIL.upper()}", OTHER_IP)

    assert get_problem(response) == (429, "rate_limited")


@pytest.mark.parametrize(("setting", "path"), PER_ADDRESS_LIMITS)
def test_address_limit_does_not_apply_to_another_address(client, allow_one_request, setting, path):
    allow_one_request(setting)
    post_credentials(client, path, EMAIL, IP)

    assert post_credentials(client, path, OTHER_EMAIL, IP).status_code in (204, 401)


def test_forwarded_entry_from_the_client_does_not_evade_the_limit(client, allow_one_request):
    allow_one_request("rate_limit_code_per_ip")
    post_credentials(client, "/auth/code/request", EMAIL, IP)

    response = post_credentials(client, "/auth/code/request", EMAIL, f"{OTHER_IP}, {IP}")

    assert response.status_code == 429


def test_password_guesses_do_not_block_sign_in_by_code(client, allow_one_request, request_code):
    allow_one_request("rate_limit_sign_in_per_address")
    post_credentials(client, "/auth/email/login", EMAIL, IP)

    response = client.post("/auth/code/verify", json={"email": EMAIL, "code": request_code()})

    assert response.status_code == 200


def test_refusal_says_when_to_retry(client, allow_one_request):
    allow_one_request("rate_limit_code_per_address")
    post_credentials(client, "/auth/code/request", EMAIL, IP)

    response = post_credentials(client, "/auth/code/request", EMAIL, IP)

    assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=60)


def test_counters_hold_no_email_address(client, redis):
    post_credentials(client, "/auth/email/login", EMAIL, IP)

    assert redis.keys("LIMITS:*") != []
    assert redis.keys("*shopper*") == []


def test_contributions_are_limited_per_user(allow_one_request, device, other_user_device):
    allow_one_request("rate_limit_contributions")

    device.contribute_product(build_product())

    assert device.contribute_product(build_product()).status_code == 429
    assert other_user_device.contribute_product(build_product()).status_code == 403
