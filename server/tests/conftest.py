import json
import shutil

import flask_migrate
import psycopg
import pytest
from redis import Redis

from cartlight import create_app
from cartlight.extensions import db
from cartlight.services.auth.identity_tokens import get_jwks_client
from tests.support import backends, identity_issuer
from tests.support.device import Device
from tests.support.environment import build_environment
from tests.support.factories import EMAIL
from tests.support.mailbox import run_smtp_server
from tests.support.sign_in import sign_in


def pytest_sessionstart():
    backends.create_database_if_missing()
    backends.require_redis()


@pytest.fixture(scope="session")
def database():
    with psycopg.connect(backends.DATABASE_URL.geturl(), autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def redis():
    with Redis.from_url(backends.REDIS_URL.geturl()) as connection:
        yield connection


@pytest.fixture(scope="session")
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(scope="session")
def httpserver_listen_address():
    return "127.0.0.1", 0


@pytest.fixture(scope="session")
def environment(mailbox, media_directory, make_httpserver):
    backend_urls = backends.DATABASE_URL.geturl(), backends.REDIS_URL.geturl()
    return build_environment(*backend_urls, media_directory) | {
        "CORS_ORIGINS": '["https://preview.example"]',
        "TRUSTED_PROXY_COUNT": "1",
        "MAIL_PORT": str(mailbox.port),
        "MAIL_USE_TLS": "false",
        "GOOGLE_CLIENT_IDS": json.dumps([identity_issuer.GOOGLE_CLIENT_ID]),
        "GOOGLE_JWKS_URL": make_httpserver.url_for("/google/certs"),
        "APPLE_CLIENT_IDS": json.dumps([identity_issuer.APPLE_CLIENT_ID]),
        "APPLE_BASE_URL": make_httpserver.url_for("/apple"),
        "APPLE_TEAM_ID": "TEAM123456",
        "APPLE_KEY_ID": "KEY1234567",
        "APPLE_PRIVATE_KEY": identity_issuer.APPLE_TEAM_KEY.as_pem(private=True).decode(),
        "OPEN_FOOD_FACTS_URL": make_httpserver.url_for("/"),
        "OPEN_FOOD_FACTS_USER": "cartlight-app",
        "OPEN_FOOD_FACTS_PASSWORD": "app-password",
    }


@pytest.fixture(scope="session")
def app(environment, database):
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        app = create_app()
    database.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(autouse=True)
def reset_state(app, database, redis, mailbox, media_directory):
    database.execute("DELETE FROM users; DELETE FROM sign_in_codes; DELETE FROM account_cleanups")
    for key in ["celery", *redis.scan_iter("LIMITS:*")]:
        redis.delete(key)
    mailbox.clear()
    get_jwks_client.cache_clear()
    for owner_directory in media_directory.iterdir():
        shutil.rmtree(owner_directory)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def run_queued_tasks(app):
    """Return a function that acts as the worker until the Redis queue is empty."""
    celery_app = app.extensions["celery"]

    def run_queued_tasks():
        with celery_app.connection_for_read() as connection:
            while message := connection.default_channel.basic_get("celery", no_ack=True):
                args, kwargs, _ = message.decode()
                celery_app.tasks[message.headers["task"]].apply(args, kwargs).get()

    return run_queued_tasks


@pytest.fixture
def request_code(client, mailbox, run_queued_tasks):
    def request_code(email=EMAIL, language="en"):
        response = client.post("/auth/code/request", json={"email": email, "language": language})
        assert response.status_code == 204
        run_queued_tasks()
        return mailbox.get_latest_code()

    return request_code


@pytest.fixture
def create_device(app):
    def create_device(email=EMAIL):
        return Device(app, sign_in(app, email).model_dump(mode="json"))

    return create_device


@pytest.fixture
def device(create_device):
    return create_device()


@pytest.fixture
def other_user_device(create_device):
    return create_device("other@example.com")
