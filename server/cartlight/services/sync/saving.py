"""Writes the changes of a push with at most one upsert and two deletes per entity."""

from collections.abc import Mapping
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Table, delete
from sqlalchemy.dialects.postgresql import Insert, insert

from cartlight.extensions import db
from cartlight.models.user import User
from cartlight.schemas.records import Entity
from cartlight.services.sync.entities import ENTITIES, TOMBSTONES, compute_unique_key
from cartlight.services.sync.loading import match_any
from cartlight.services.sync.records import LiveRecord, Record, RecordKey, convert_to_datetime

Row = dict[str, Any]


def save_changes(user: User, changes: Mapping[RecordKey, Record]) -> None:
    """Write `changes`, giving each row the next value of the locked `user`'s revision counter."""
    live_rows: dict[Entity, list[Row]] = {}
    tombstone_rows: dict[Entity, list[Row]] = {}
    for revision, (key, record) in enumerate(changes.items(), start=user.revision + 1):
        rows_by_entity = live_rows if isinstance(record, LiveRecord) else tombstone_rows
        rows_by_entity.setdefault(key.entity, []).append(build_row(user.id, key, record, revision))

    for entity, rows in live_rows.items():
        save_live_rows(user.id, entity, rows)
    for entity, rows in tombstone_rows.items():
        save_tombstone_rows(user.id, entity, rows)
    user.revision += len(changes)


def build_row(owner_id: UUID, key: RecordKey, record: Record, revision: int) -> Row:
    row: Row = {
        "owner_id": owner_id,
        "id": key.id,
        "revision": revision,
        "updated_at": convert_to_datetime(record.updated_at),
    }
    if not isinstance(record, LiveRecord):
        return row | {"entity": key.entity, "merged_into_id": record.merged_into_id}
    if "unique_key" in ENTITIES[key.entity].table.c:
        row["unique_key"] = compute_unique_key(key.entity, record.fields)
    return {**row, **record.fields, "field_timestamps": record.field_timestamps}


def save_live_rows(owner_id: UUID, entity: Entity, rows: list[Row]) -> None:
    db.session.execute(build_upsert(ENTITIES[entity].table), rows)
    db.session.execute(
        delete(TOMBSTONES).where(
            TOMBSTONES.c.owner_id == owner_id,
            TOMBSTONES.c.entity == entity,
            match_any(TOMBSTONES.c.id, [row["id"] for row in rows]),
        )
    )


def save_tombstone_rows(owner_id: UUID, entity: Entity, rows: list[Row]) -> None:
    table = ENTITIES[entity].table
    db.session.execute(build_upsert(TOMBSTONES), rows)
    db.session.execute(
        delete(table).where(
            table.c.owner_id == owner_id, match_any(table.c.id, [row["id"] for row in rows])
        )
    )


@cache
def build_upsert(table: Table) -> Insert:
    statement = insert(table)
    assignments = {
        column.name: statement.excluded[column.name] for column in table.c if not column.primary_key
    }
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=assignments)
