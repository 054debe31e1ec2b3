"""The PostgreSQL database and the Redis index that the tests use."""

import os
from urllib.parse import urlsplit

import psycopg
import pytest
from psycopg import sql
from redis import Redis, RedisError


def derive_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", "postgresql://localhost/cartlight"))
    return url._replace(scheme="postgresql", path=f"{url.path}_test")


def derive_test_redis_url():
    url = urlsplit(os.environ.get("REDIS_URL", "redis://localhost:6379"))
    return url._replace(path=f"/{os.environ.get('TEST_REDIS_INDEX', '1')}")


DATABASE_URL = derive_test_database_url()
REDIS_URL = derive_test_redis_url()


def exit_as_unreachable(service, variable_name, url, default_port):
    address = f"{url.hostname}:{url.port or default_port}"
    pytest.exit(f"Cannot connect to {service} at {address}. Start it or set {variable_name}.", 1)


def connect_to_maintenance_database() -> psycopg.Connection:
    maintenance_url = DATABASE_URL._replace(path="/postgres").geturl()
    try:
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=3)
    except psycopg.OperationalError:
        exit_as_unreachable("PostgreSQL", "DATABASE_URL", DATABASE_URL, 5432)


def create_database_if_missing():
    name = DATABASE_URL.path.lstrip("/")
    with connect_to_maintenance_database() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def require_redis() -> None:
    try:
        with Redis.from_url(REDIS_URL.geturl(), socket_connect_timeout=3) as redis:
            redis.ping()
    except RedisError:
        exit_as_unreachable("Redis", "REDIS_URL", REDIS_URL, 6379)
