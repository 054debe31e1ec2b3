"""Builders for ops in the wire format, and for images. `time` is in seconds after a past date."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from PIL import ExifTags, Image

from cartlight.schemas.base import format_timestamp

EMAIL = "shopper@example.com"
BARCODE = "4012345000016"
OTHER_BARCODE = "4012345000023"


def create_id():
    return str(uuid4())


def build_timestamp(time):
    return format_timestamp(datetime(2025, 1, 1, tzinfo=UTC) + timedelta(seconds=time))


def build_upsert(entity, entity_id, payload, changed_fields, time):
    return {
        "id": create_id(),
        "entity": entity,
        "entityId": entity_id,
        "op": "upsert",
        "updatedAt": build_timestamp(time),
        "changedFields": list(changed_fields),
        "payload": payload,
    }


def build_creation(entity, fields, time):
    payload = {"createdAt": build_timestamp(time), **fields}
    return build_upsert(entity, create_id(), payload, payload.keys(), time)


def build_product(time=0, **fields):
    return build_creation("product", {"name": "Oat drink", "rating": "green", **fields}, time)


def build_tag(name="Snacks", time=0):
    return build_creation("tag", {"name": name}, time)


def build_purchase(product, time=0, **fields):
    defaults = {"store": "Corner shop", "price": "1.49", "currency": "EUR", "date": "2025-01-01"}
    return build_creation(
        "purchase", {"productId": product["entityId"], **defaults, **fields}, time
    )


def build_profile_edit(user_id, time=0, **fields):
    defaults = {"language": "system", "currency": "EUR", "contributeOptIn": False}
    return build_upsert("profile", user_id, defaults | fields, fields.keys(), time)


def build_edit(creation, time, **fields):
    """Change `fields` on a device that has the record as `creation` made it."""
    payload = creation["payload"] | fields
    return build_upsert(creation["entity"], creation["entityId"], payload, fields.keys(), time)


def build_delete(creation, time):
    return {
        "id": create_id(),
        "entity": creation["entity"],
        "entityId": creation["entityId"],
        "op": "delete",
        "updatedAt": build_timestamp(time),
    }


def list_entity_ids(*ops):
    return [op["entityId"] for op in ops]


def build_image(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "seagreen").save(output, image_format, **save_options)
    return output.getvalue()


def build_photo_with_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Photographer"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    return build_image(exif=exif, comment="Photographer", xmp=b"<creator>Photographer</creator>")
