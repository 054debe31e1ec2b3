"""Builders for ops in the wire format. `time` is in seconds after a past date."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

from cartlight.schemas.base import format_timestamp

EMAIL = "shopper@example.com"
BARCODE = "4012345000016"
OTHER_BARCODE = "4012345000023"

Op = dict[str, Any]


def create_id() -> str:
    return str(uuid4())


def build_timestamp(time: float) -> str:
    return format_timestamp(datetime(2025, 1, 1, tzinfo=UTC) + timedelta(seconds=time))


def build_upsert(
    entity: str, entity_id: str, payload: dict[str, Any], changed_fields: Iterable[str], time: float
) -> Op:
    return {
        "id": create_id(),
        "entity": entity,
        "entityId": entity_id,
        "op": "upsert",
        "updatedAt": build_timestamp(time),
        "changedFields": list(changed_fields),
        "payload": payload,
    }


def build_creation(entity: str, fields: dict[str, Any], time: float) -> Op:
    payload = {"createdAt": build_timestamp(time), **fields}
    return build_upsert(entity, create_id(), payload, payload.keys(), time)


def build_product(time: float = 0, **fields: Any) -> Op:
    return build_creation("product", {"name": "Oat drink", "rating": "green", **fields}, time)


def build_tag(name: str = "Snacks", time: float = 0) -> Op:
    return build_creation("tag", {"name": name}, time)


def build_purchase(product: Op, time: float = 0, **fields: Any) -> Op:
    defaults = {"store": "Corner shop", "price": "1.49", "currency": "EUR", "date": "2025-01-01"}
    return build_creation(
        "purchase", {"productId": product["entityId"], **defaults, **fields}, time
    )


def build_profile_edit(user_id: str, time: float = 0, **fields: Any) -> Op:
    defaults = {"language": "system", "currency": "EUR", "contributeOptIn": False}
    return build_upsert("profile", user_id, defaults | fields, fields.keys(), time)


def build_edit(creation: Op, time: float, **fields: Any) -> Op:
    """Change `fields` on a device that has the record as `creation` made it."""
    payload = creation["payload"] | fields
    return build_upsert(creation["entity"], creation["entityId"], payload, fields.keys(), time)


def build_delete(creation: Op, time: float) -> Op:
    return {
        "id": create_id(),
        "entity": creation["entity"],
        "entityId": creation["entityId"],
        "op": "delete",
        "updatedAt": build_timestamp(time),
    }


def list_entity_ids(*ops: Op) -> list[str]:
    return [op["entityId"] for op in ops]
