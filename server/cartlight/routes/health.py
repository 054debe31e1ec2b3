from flask import Response
from flask_openapi3 import APIBlueprint

from cartlight.routes.descriptions import COMMON_RESPONSES
from cartlight.routes.responses import build_json_response
from cartlight.schemas.health import Health

blueprint = APIBlueprint("health", __name__, abp_responses=COMMON_RESPONSES)


@blueprint.get("/health", responses={200: Health})
def get_health() -> Response:
    """Report that the process serves requests. Phones probe this route for connectivity."""
    return build_json_response(Health(status="ok"))
