"""OpenAPI descriptions of error responses."""

from typing import Any

from flask_openapi3.types import ResponseDict

from cartlight.routes.responses import PROBLEM_MIMETYPE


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
