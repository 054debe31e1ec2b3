import pytest

from cartlight.tasks.accounts import retry_account_cleanups
from tests.support.factories import EMAIL, build_delete, build_product
from tests.support.responses import get_problem

CREDENTIALS = {"email": EMAIL, "password": "correct horse", "language": "en"}
OUTAGE = (503, "service_unavailable")


def test_sync_works_while_redis_is_down(server, redis_proxy, device):
    product_with_image = build_product(imageKey=device.upload_image())
    ops = [build_product(), product_with_image, build_delete(product_with_image, time=10)]

    with redis_proxy.simulate_outage():
        push = server.post("/sync/push", json={"ops": ops}, headers=device.headers)
        pull = server.get("/sync/pull", headers=device.headers)

    assert [result["status"] for result in push.json()["results"]] == ["applied"] * 3
    assert len(pull.json()["products"]) == 1


def test_refresh_works_while_redis_is_down(server, redis_proxy, device):
    with redis_proxy.simulate_outage():
        response = server.post("/auth/refresh", json={"refreshToken": device.refresh_token})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/auth/code/request", 204), ("/auth/email/login", 401)]
)
def test_sign_in_is_unavailable_until_redis_returns(server, redis_proxy, path, expected_status):
    server.post(path, json=CREDENTIALS)

    with redis_proxy.simulate_outage():
        assert get_problem(server.post(path, json=CREDENTIALS)) == OUTAGE

    assert server.post(path, json=CREDENTIALS).status_code == expected_status


def test_account_deleted_while_redis_is_down_is_cleaned_up_by_the_schedule(
    server, redis_proxy, device, media_directory, run_queued_tasks
):
    device.upload_image()
    with redis_proxy.simulate_outage():
        assert server.delete("/account", headers=device.headers).status_code == 204

    retry_account_cleanups()
    run_queued_tasks()

    assert list(media_directory.iterdir()) == []


def test_sync_is_unavailable_until_postgres_returns(server, postgres_proxy, device):
    server.get("/sync/pull", headers=device.headers)

    with postgres_proxy.simulate_outage():
        assert get_problem(server.get("/sync/pull", headers=device.headers)) == OUTAGE

    assert server.get("/sync/pull", headers=device.headers).status_code == 200
