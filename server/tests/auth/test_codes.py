from collections import Counter

import pytest

from tests.support.concurrency import map_in_parallel
from tests.support.device import Device
from tests.support.factories import EMAIL
from tests.support.responses import get_problem


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/code/verify", json={"email": email, "code": code, **fields})


def build_wrong_code(code, offset=1):
    return f"{(int(code) + offset) % 10**6:06d}"


def test_first_sign_in_creates_an_account_with_a_profile(app, client, request_code):
    tokens = verify_code(client, request_code(), currency="CHF").json

    profile = Device(app, tokens).pull()["profile"]
    assert profile["id"] == tokens["userId"]
    assert (profile["email"], profile["currency"]) == (EMAIL, "CHF")
    assert (profile["language"], profile["contributeOptIn"]) == ("system", False)


def test_currency_does_not_change_an_existing_account(client, request_code, device):
    verify_code(client, request_code(), currency="CHF")

    assert device.pull()["profile"]["currency"] == "EUR"


def test_email_is_trimmed_and_compared_without_case(client, request_code, device):
    response = verify_code(client, request_code(" Shopper@Example.COM "), "SHOPPER@example.com")

    assert response.json["userId"] == device.user_id


@pytest.mark.parametrize("email", ["", "shopper", "a@b@example.com", "a@example.com\nBcc: b@c.de"])
def test_malformed_email_is_refused(client, email):
    response = client.post("/auth/code/request", json={"email": email, "language": "en"})

    assert get_problem(response) == (422, "validation_failed")


def test_wrong_code_is_refused(client, request_code):
    response = verify_code(client, build_wrong_code(request_code()))

    assert get_problem(response) == (401, "invalid_code")


def test_code_of_another_address_is_refused(client, request_code):
    response = verify_code(client, request_code("other@example.com"))

    assert get_problem(response) == (401, "invalid_code")


def test_code_expires_after_ten_minutes(client, request_code, database):
    code = request_code()
    database.execute("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")

    assert get_problem(verify_code(client, code)) == (401, "code_expired")


def test_reused_code_is_refused(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert get_problem(verify_code(client, code)) == (401, "invalid_code")


def test_code_submitted_in_parallel_signs_in_once(app, request_code):
    codes = [request_code()] * 8

    responses = map_in_parallel(lambda code: verify_code(app.test_client(), code), codes)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 7}


def test_new_code_replaces_the_previous_one(client, request_code):
    previous_code = request_code()
    request_code()

    assert get_problem(verify_code(client, previous_code)) == (401, "invalid_code")


def test_fifth_attempt_can_succeed(client, request_code):
    code = request_code()
    for _ in range(4):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == 200


def test_correct_code_is_refused_after_five_failed_attempts(client, request_code):
    code = request_code()
    for _ in range(5):
        verify_code(client, build_wrong_code(code))

    assert get_problem(verify_code(client, code)) == (401, "code_attempts_exhausted")


def test_parallel_guesses_get_five_attempts_in_total(app, request_code):
    code = request_code()
    guesses = [build_wrong_code(code, offset) for offset in range(1, 9)]

    responses = map_in_parallel(lambda guess: verify_code(app.test_client(), guess), guesses)

    problem_codes = Counter(response.json["code"] for response in responses)
    assert problem_codes == {"invalid_code": 5, "code_attempts_exhausted": 3}


def test_code_is_stored_only_as_a_hash(request_code, database):
    code = request_code()

    assert code not in database.execute("SELECT * FROM sign_in_codes").fetchone()
