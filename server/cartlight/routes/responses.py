"""Builders for responses and for their OpenAPI descriptions."""

from http import HTTPStatus
from typing import Any

from flask import Response
from flask_openapi3.types import ResponseDict
from pydantic import BaseModel

PROBLEM_MIMETYPE = "application/problem+json"


def build_json_response(model: BaseModel, status: HTTPStatus = HTTPStatus.OK) -> Response:
    return Response(model.model_dump_json(), status, mimetype="application/json")


def build_empty_response() -> Response:
    return Response(status=HTTPStatus.NO_CONTENT)


def describe_problem(*codes: str) -> dict[str, Any]:
    return {
        "description": ", ".join(f"`{code}`" for code in codes),
        "content": {PROBLEM_MIMETYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}},
    }


COMMON_RESPONSES: ResponseDict = {
    413: describe_problem("request_entity_too_large"),
    422: describe_problem("validation_failed"),
    503: describe_problem("service_unavailable"),
}
RATE_LIMITED_RESPONSE = describe_problem("rate_limited") | {
    "headers": {"Retry-After": {"description": "Seconds to wait", "schema": {"type": "integer"}}}
}
