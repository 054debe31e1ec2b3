from uuid import UUID

from flask_openapi3 import RawModel

from cartlight.schemas.base import ApiModel


class ImagePath(ApiModel):
    image_key: UUID


class JpegBody(RawModel):
    mimetypes = ["image/jpeg"]  # noqa: RUF012
