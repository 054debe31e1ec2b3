"""Bearer authentication for whole blueprints, so that no route of one can omit it."""

from uuid import UUID

from flask import g, request
from flask_openapi3 import APIBlueprint

from cartlight.errors import InvalidTokenError
from cartlight.extensions import db
from cartlight.routes.descriptions import COMMON_RESPONSES, describe_problem
from cartlight.services.auth import sessions


def create_authenticated_blueprint(name: str, import_name: str) -> APIBlueprint:
    blueprint = APIBlueprint(
        name,
        import_name,
        abp_security=[{"bearer": []}],
        abp_responses={
            **COMMON_RESPONSES,
            401: describe_problem("invalid_token", "account_deleted"),
        },
    )
    blueprint.before_request(authenticate_request)
    return blueprint


def authenticate_request() -> None:
    if request.method == "OPTIONS":  # A CORS preflight carries no credentials.
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise InvalidTokenError("The Authorization header has no bearer token")
    g.user_id = sessions.authenticate_access_token(authorization.token).user_id
    # A slow upload must not occupy a pooled connection while its body arrives.
    db.session.close()


def get_current_user_id() -> UUID:
    user_id: UUID = g.user_id
    return user_id
