from flask import Response, request

from cartlight.extensions import db
from cartlight.routes.authentication import create_authenticated_blueprint, get_current_user_id
from cartlight.routes.responses import build_json_response
from cartlight.schemas.sync import PullQuery, PullResponse, PushRequest, PushResponse
from cartlight.services import live_updates
from cartlight.services.sync import pull, push
from cartlight.tasks import enqueue_cleanup
from cartlight.tasks.media import delete_orphaned_images

MAX_PUSH_BYTES = 8 * 1024 * 1024

blueprint = create_authenticated_blueprint("sync", __name__)


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = MAX_PUSH_BYTES


@blueprint.post("/sync/push", responses={200: PushResponse})
def push_ops(body: PushRequest) -> Response:
    """Apply a batch of ops in order. An op that is invalid or over a limit is rejected alone."""
    user_id = get_current_user_id()
    outcome = push.apply_batch(user_id, body.ops)
    db.session.commit()
    if outcome.has_changes:
        live_updates.emit_changed(user_id)
    if outcome.released_image_keys:
        enqueue_cleanup(delete_orphaned_images.s(user_id, list(outcome.released_image_keys)))
    return build_json_response(PushResponse(results=outcome.results))


@blueprint.get("/sync/pull", responses={200: PullResponse})
def pull_changes(query: PullQuery) -> Response:
    """Return up to 500 records and tombstones that changed after the cursor `since`."""
    return build_json_response(pull.read_page(get_current_user_id(), query.since))
