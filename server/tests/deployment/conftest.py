import pytest

from tests.support import backends
from tests.support.outage_proxy import run_outage_proxy
from tests.support.processes import run_gunicorn


@pytest.fixture(scope="package")
def postgres_proxy():
    with run_outage_proxy(backends.DATABASE_URL, default_port=5432) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def redis_proxy():
    with run_outage_proxy(backends.REDIS_URL, default_port=6379) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def server(environment, postgres_proxy, redis_proxy):
    """A gunicorn process. `device` talks to another process, the one that runs the tests."""
    proxy_urls = {"DATABASE_URL": postgres_proxy.url, "REDIS_URL": redis_proxy.url}
    with run_gunicorn(environment | proxy_urls) as gunicorn:
        yield gunicorn.client
