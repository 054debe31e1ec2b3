from flask import Response, send_file
from werkzeug.exceptions import RequestEntityTooLarge

from cartlight.errors import ImageTooLargeError
from cartlight.extensions import db
from cartlight.routes.authentication import create_authenticated_blueprint, get_current_user_id
from cartlight.routes.descriptions import describe_problem
from cartlight.routes.responses import build_empty_response
from cartlight.schemas.media import ImagePath, JpegBody
from cartlight.services.media import images, jpeg

blueprint = create_authenticated_blueprint("media", __name__)


@blueprint.put(
    "/media/<imageKey>",
    responses={
        204: None,
        404: describe_problem("not_found"),
        409: describe_problem("account_limit_reached"),
        413: describe_problem("image_too_large"),
        422: describe_problem("invalid_image", "validation_failed"),
    },
)
def upload_image(path: ImagePath, raw: JpegBody) -> Response:
    """Store a JPEG of at most 1 MB and 1200 px. Repeating a key changes nothing."""
    # One spare byte, because a chunked body is truncated at the limit instead of refused.
    raw.max_content_length = jpeg.MAX_BYTES + 1
    try:
        content = jpeg.sanitize_jpeg(raw.get_data())
    except RequestEntityTooLarge as error:
        raise ImageTooLargeError(f"Content-Length exceeds {jpeg.MAX_BYTES} bytes") from error
    images.store_image(get_current_user_id(), path.image_key, content)
    db.session.commit()
    return build_empty_response()


@blueprint.get(
    "/media/<imageKey>",
    responses={
        200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}},
        404: describe_problem("not_found"),
    },
)
def download_image(path: ImagePath) -> Response:
    """Return one of the user's own images."""
    response = send_file(images.get_stored_path(get_current_user_id(), path.image_key))
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response
