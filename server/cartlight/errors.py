"""Domain errors and their `application/problem+json` responses (RFC 9457)."""

from http import HTTPStatus

from flask import Flask, Response
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from cartlight.schemas.problem import Problem


class DomainError(Exception):
    """A refusal by a service. Subclasses set `status` and the stable `code` that clients match."""

    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"


def build_problem_response(status: HTTPStatus, code: str, detail: str) -> Response:
    problem = Problem(status=status, title=status.phrase, code=code, detail=detail)
    return Response(problem.model_dump_json(), status, mimetype="application/problem+json")


def describe_validation_error(error: ValidationError) -> str:
    """Name the first invalid field and its cause, without the submitted value."""
    first_error = error.errors(include_input=False)[0]
    location = ".".join(str(part) for part in first_error["loc"]) or "body"
    return f"{location}: {first_error['msg']}"


def build_validation_response(error: ValidationError) -> Response:
    return build_problem_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", describe_validation_error(error)
    )


def register_error_handlers(app: Flask) -> None:
    @app.errorhandler(DomainError)
    def handle_domain_error(error: DomainError) -> Response:
        return build_problem_response(error.status, error.code, str(error))

    @app.errorhandler(HTTPException)
    def handle_http_error(error: HTTPException) -> Response:
        status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
        code = error.name.lower().replace(" ", "_")
        return build_problem_response(status, code, error.description or status.description)
