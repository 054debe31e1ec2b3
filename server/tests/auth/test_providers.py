import time
from urllib.parse import parse_qsl

import jwt
import pytest

from cartlight.services.auth import identity_tokens
from tests.support.concurrency import map_in_parallel
from tests.support.device import Device
from tests.support.factories import EMAIL
from tests.support.identity_issuer import (
    APPLE_CLIENT_ID,
    APPLE_TEAM_KEY,
    NEXT_SIGNING_KEY,
    RAW_NONCE,
    SIGNING_KEY,
    build_claims,
    post_identity_token,
    publish_keys,
    sign_claims,
    sign_in_with_apple_grant,
    sign_in_with_provider,
)
from tests.support.responses import get_problem

REFUSAL = (401, "invalid_identity_token")
TOKEN_FAULTS = {
    "wrong audience": lambda claims: sign_claims(claims | {"aud": "another.app"}),
    "wrong issuer": lambda claims: sign_claims(claims | {"iss": "https://issuer.example"}),
    "expired": lambda claims: sign_claims(claims | {"exp": int(time.time()) - 120}),
    "wrong key": lambda claims: sign_claims(claims, NEXT_SIGNING_KEY, key_id=SIGNING_KEY.kid),
    "unpublished key": lambda claims: sign_claims(claims, NEXT_SIGNING_KEY),
    "RS512": lambda claims: sign_claims(claims, algorithm="RS512"),
    "HS256 with the public key": lambda claims: jwt.encode(
        claims, jwt.Key.from_secret(SIGNING_KEY.as_pem(private=False)), headers={"kid": "current"}
    ),
    "unsigned": lambda claims: jwt.encode(claims, None, "none", headers={"kid": "current"}),
    "malformed": lambda claims: "not.a.token",
}

for_each_provider = pytest.mark.parametrize("provider", ["google", "apple"])


@pytest.fixture(autouse=True)
def publish_signing_key(httpserver):
    publish_keys(httpserver, SIGNING_KEY)


def get_received_form(httpserver, path):
    [request] = [request for request, _ in httpserver.log if request.path == path]
    return dict(parse_qsl(request.get_data(as_text=True)))


@for_each_provider
def test_same_subject_gets_the_same_account(client, provider):
    user_id = sign_in_with_provider(client, provider, sub="first").json["userId"]

    assert sign_in_with_provider(client, provider, sub="first").json["userId"] == user_id


@for_each_provider
def test_other_subject_gets_another_account(client, provider):
    user_id = sign_in_with_provider(client, provider, sub="first").json["userId"]

    assert sign_in_with_provider(client, provider, sub="second").json["userId"] != user_id


def test_parallel_first_sign_ins_create_one_account(app):
    responses = map_in_parallel(
        lambda provider: sign_in_with_provider(app.test_client(), provider), ["google"] * 8
    )

    assert len({response.json["userId"] for response in responses}) == 1


@for_each_provider
@pytest.mark.parametrize("build_token", TOKEN_FAULTS.values(), ids=TOKEN_FAULTS.keys())
def test_faulty_token_is_refused(client, provider, build_token):
    response = post_identity_token(client, provider, build_token(build_claims(provider)))

    assert get_problem(response) == REFUSAL


@for_each_provider
@pytest.mark.parametrize("claim", ["iss", "aud", "sub", "exp"])
def test_token_without_a_required_claim_is_refused(client, provider, claim):
    assert get_problem(sign_in_with_provider(client, provider, **{claim: None})) == REFUSAL


@pytest.mark.parametrize("nonce", [None, "0" * 64, RAW_NONCE])
def test_apple_token_must_hold_the_digest_of_the_nonce(client, nonce):
    assert get_problem(sign_in_with_provider(client, "apple", nonce=nonce)) == REFUSAL


def test_google_token_may_name_another_authorized_party(client):
    assert sign_in_with_provider(client, "google", azp="android.client").status_code == 200


def test_key_set_is_cached(client, httpserver):
    sign_in_with_provider(client, "google")
    sign_in_with_provider(client, "google")

    assert len(httpserver.log) == 1


def test_rotated_key_is_fetched(client, httpserver, monkeypatch):
    monkeypatch.setattr(identity_tokens, "JWKS_REFETCH_INTERVAL_SECONDS", 0)
    sign_in_with_provider(client, "google")
    publish_keys(httpserver, NEXT_SIGNING_KEY)

    token = sign_claims(build_claims("google"), NEXT_SIGNING_KEY)

    assert post_identity_token(client, "google", token).status_code == 200


@pytest.mark.parametrize("status", [200, 503])
def test_error_page_instead_of_the_key_set_is_an_outage(client, httpserver, status):
    httpserver.clear()
    httpserver.expect_request("/google/certs").respond_with_data("<html></html>", status)

    assert get_problem(sign_in_with_provider(client, "google")) == (503, "service_unavailable")


def test_provider_without_client_ids_is_unavailable(app, client, monkeypatch):
    monkeypatch.setattr(app.config["SETTINGS"], "google_client_ids", [])

    assert get_problem(sign_in_with_provider(client, "google")) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("provider", "claims", "is_linked"),
    [
        ("google", {"email": "Shopper@gmail.com", "email_verified": True}, True),
        ("google", {"email": "shopper@gmail.com", "email_verified": False}, False),
        ("google", {"email": EMAIL, "email_verified": True, "hd": "example.com"}, True),
        ("google", {"email": EMAIL, "email_verified": False, "hd": "example.com"}, False),
        ("google", {"email": EMAIL, "email_verified": True}, False),
        ("apple", {"email": EMAIL, "email_verified": True}, True),
        ("apple", {"email": EMAIL, "email_verified": "true"}, True),
        ("apple", {"email": EMAIL, "email_verified": "false"}, False),
        ("apple", {"email": EMAIL}, False),
    ],
)
def test_identity_is_linked_only_if_the_provider_vouches_for_the_email(
    client, create_device, provider, claims, is_linked
):
    existing_user_id = create_device(claims["email"].lower()).user_id

    user_id = sign_in_with_provider(client, provider, **claims).json["userId"]

    assert (user_id == existing_user_id) is is_linked


def test_unverified_email_does_not_claim_the_address(client, create_device):
    response = sign_in_with_provider(client, "google", email=EMAIL, email_verified=False)

    assert create_device(EMAIL).user_id != response.json["userId"]


def test_authorization_code_is_exchanged_with_a_signed_client_secret(client, httpserver):
    sign_in_with_apple_grant(client, httpserver)

    form = get_received_form(httpserver, "/apple/auth/token")
    team_key = jwt.Key.load(APPLE_TEAM_KEY.public_key, "ES256")
    secret = jwt.decode(form["client_secret"], team_key, audience="https://appleid.apple.com")
    assert (form["client_id"], form["code"]) == (APPLE_CLIENT_ID, "authorization-code")
    assert (secret["iss"], secret["sub"]) == ("TEAM123456", APPLE_CLIENT_ID)


def test_failed_code_exchange_does_not_block_sign_in(client, httpserver):
    httpserver.expect_request("/apple/auth/token").respond_with_json(
        {"error": "invalid_grant"}, 400
    )
    token = sign_claims(build_claims("apple"))

    assert post_identity_token(client, "apple", token, authorizationCode="used").status_code == 200


def test_account_deletion_revokes_the_apple_token(app, client, httpserver, run_queued_tasks):
    device = Device(app, sign_in_with_apple_grant(client, httpserver).json)

    device.request("DELETE", "/account")
    run_queued_tasks()

    form = get_received_form(httpserver, "/apple/auth/revoke")
    assert (form["client_id"], form["token"]) == (APPLE_CLIENT_ID, "apple-refresh-token")


def test_apple_redirect_target_keeps_the_form_page_loaded(client):
    response = client.post("/auth/apple/callback", data={"code": "code", "state": "state"})

    assert response.status_code == 204
