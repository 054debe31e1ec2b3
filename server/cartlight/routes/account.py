from flask import Response

from cartlight.extensions import db
from cartlight.routes.authentication import create_authenticated_blueprint, get_current_user_id
from cartlight.routes.responses import build_empty_response
from cartlight.services import account_deletion
from cartlight.tasks import enqueue_cleanup
from cartlight.tasks.accounts import clean_up_account

blueprint = create_authenticated_blueprint("account", __name__)


@blueprint.delete("/account", responses={204: None})
def delete_account() -> Response:
    """Delete the account with all its records, images and sessions."""
    user_id = get_current_user_id()
    account_deletion.delete_account(user_id)
    db.session.commit()
    enqueue_cleanup(clean_up_account.s(user_id))
    return build_empty_response()
