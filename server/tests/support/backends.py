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


def create_database_if_missing():
    name = DATABASE_URL.path.lstrip("/")
    maintenance_url = DATABASE_URL._replace(path="/postgres").geturl()
    try:
        connection = psycopg.connect(maintenance_url, autocommit=True, connect_timeout=3)
    except psycopg.OperationalError:
        exit_as_unreachable("PostgreSQL", "DATABASE_URL", DATABASE_URL, 5432)
    with connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def require_redis():
    try:
        with Redis.from_url(REDIS_URL.geturl(), socket_connect_timeout=3) as redis:
            redis.ping()
    except RedisError:
        exit_as_unreachable("Redis", "REDIS_URL", REDIS_URL, 6379)


def list_tables(database):
    rows = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return {name for [name] in rows} - {"alembic_version"}


def find_tables_containing(database, text):
    query = sql.SQL("SELECT FROM {} AS entire_row WHERE strpos(entire_row::text, %s) > 0")
    return {
        table
        for table in list_tables(database)
        if database.execute(query.format(sql.Identifier(table)), [text]).rowcount
    }


def list_non_empty_tables(database):
    return find_tables_containing(database, "")
