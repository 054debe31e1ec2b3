from cartlight.services.sync import pull
from tests.support.factories import create_id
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


def test_pulled_page_is_not_cacheable(device):
    assert device.request("GET", "/sync/pull").cache_control.no_store


def test_reply_for_an_image_that_is_not_uploaded_yet_is_not_cacheable(device):
    assert device.get_image(create_id()).cache_control.no_store


def test_preflight_of_a_configured_origin_needs_no_token(client):
    response = send_preflight(client, "https://preview.example")

    assert response.status_code == 200
    assert response.access_control_allow_origin == "https://preview.example"


def test_other_origins_are_not_allowed(client):
    assert send_preflight(client, "https://other.example").access_control_allow_origin is None
