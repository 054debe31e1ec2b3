from http import HTTPStatus
from uuid import UUID

from flask import Response

from cartlight.extensions import db
from cartlight.routes.authentication import create_authenticated_blueprint, get_current_user_id
from cartlight.routes.descriptions import RATE_LIMITED_RESPONSE, describe_problem
from cartlight.routes.rate_limits import limit_contributions_per_user
from cartlight.routes.responses import build_json_response
from cartlight.schemas.contributions import Contribution, ContributionPath, ContributionRequest
from cartlight.services import contributions
from cartlight.tasks.contributions import send_contribution

blueprint = create_authenticated_blueprint("contributions", __name__)


def build_contribution_response(contribution_id: UUID, status: HTTPStatus) -> Response:
    row = contributions.get_contribution(get_current_user_id(), contribution_id)
    return build_json_response(Contribution.model_validate(row, from_attributes=True), status)


@blueprint.post(
    "/contributions",
    responses={
        202: Contribution,
        403: describe_problem("opt_in_required"),
        404: describe_problem("unknown_product"),
        422: describe_problem("barcode_not_contributable", "validation_failed"),
        429: RATE_LIMITED_RESPONSE,
    },
)
@limit_contributions_per_user
def create_contribution(body: ContributionRequest) -> Response:
    """Queue a product's barcode, name, brand and image for Open Food Facts."""
    user_id = get_current_user_id()
    is_created = contributions.create_contribution(user_id, body)
    response = build_contribution_response(body.id, HTTPStatus.ACCEPTED)
    db.session.commit()
    if is_created:
        send_contribution.delay(user_id, body.id)
    return response


@blueprint.get(
    "/contributions/<id>", responses={200: Contribution, 404: describe_problem("not_found")}
)
def get_contribution(path: ContributionPath) -> Response:
    """Return the status of one of the user's contributions."""
    return build_contribution_response(path.id, HTTPStatus.OK)
