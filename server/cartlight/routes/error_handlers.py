"""Maps exceptions to `application/problem+json` responses (RFC 9457)."""

import logging
import math
import time
import traceback
from http import HTTPStatus

import kombu.exceptions
import redis
import sqlalchemy.exc
from flask import Flask, Response
from flask_limiter import RateLimitExceeded
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException, InternalServerError

from cartlight.errors import DomainError, ServiceUnavailableError
from cartlight.extensions import limiter
from cartlight.routes.responses import build_problem_response
from cartlight.schemas.base import describe_validation_error

logger = logging.getLogger(__name__)

DATABASE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)
REDIS_ERRORS = (redis.RedisError, kombu.exceptions.OperationalError)


def build_validation_response(error: ValidationError) -> Response:
    return build_problem_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", describe_validation_error(error)
    )


def handle_domain_error(error: DomainError) -> Response:
    return build_problem_response(error.status, error.code, str(error))


def handle_http_error(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = error.name.lower().replace(" ", "_")
    response = build_problem_response(status, code, error.description or status.description)
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def handle_rate_limit(error: RateLimitExceeded) -> Response:
    response = build_problem_response(
        HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", f"The limit is {error.description}"
    )
    reset_at = max(limit.reset_at for limit in limiter.current_limits if limit.breached)
    response.headers["Retry-After"] = str(max(1, math.ceil(reset_at - time.time())))
    return response


def handle_outage(error: Exception) -> Response:
    service = "PostgreSQL" if isinstance(error, DATABASE_ERRORS) else "Redis"
    logger.error("%s is unavailable: %s", service, error)
    return handle_domain_error(ServiceUnavailableError(f"{service} is unavailable"))


def handle_statement_error(error: sqlalchemy.exc.StatementError) -> Response:
    # PostgreSQL quotes the failing row, and so users' content, after the message's first line.
    summary = str(error).partition("\n")[0]
    logger.error("%s\n%s", summary, "".join(traceback.format_tb(error.__traceback__)))
    return handle_http_error(InternalServerError())


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(DomainError, handle_domain_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.register_error_handler(sqlalchemy.exc.StatementError, handle_statement_error)
    for error_class in (*DATABASE_ERRORS, *REDIS_ERRORS):
        app.register_error_handler(error_class, handle_outage)
