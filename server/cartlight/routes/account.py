from flask import Response

from cartlight.routes.authentication import create_authenticated_blueprint, get_current_user_id
from cartlight.routes.responses import build_empty_response
from cartlight.tasks.accounts import delete_account_and_enqueue_cleanup

blueprint = create_authenticated_blueprint("account", __name__)


@blueprint.delete("/account", responses={204: None})
def delete_account() -> Response:
    """Delete the account with all its records, images and sessions."""
    delete_account_and_enqueue_cleanup(get_current_user_id())
    return build_empty_response()
