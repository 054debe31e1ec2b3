"""Writes the changes of a push with at most one upsert and two deletes per entity."""

from collections.abc import Mapping
from functools import cache
from typing import Any
from uuid import UUID

import sqlalchemy
from sqlalchemy import JSON, Delete, Table, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import Insert, insert

from cartlight.extensions import db
from cartlight.models.user import User
from cartlight.schemas.records import Entity
from cartlight.services.sync.conditions import match_owner_and_values
from cartlight.services.sync.entities import ENTITIES, TOMBSTONES, compute_unique_key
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
        replace_rows(user.id, rows, ENTITIES[entity].table, build_tombstone_deletion(entity))
    for entity, rows in tombstone_rows.items():
        replace_rows(user.id, rows, TOMBSTONES, build_record_deletion(entity))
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


def replace_rows(owner_id: UUID, rows: list[Row], target: Table, deletion: Delete) -> None:
    """Write `rows` to `target`, and run `deletion` on their ids to remove their earlier form."""
    db.session.execute(build_upsert(target), {"rows": rows})
    db.session.execute(deletion, {"owner_id": owner_id, "values": [row["id"] for row in rows]})


@cache
def build_upsert(table: Table) -> Insert:
    # `rows` is one JSON parameter. With `executemany`, psycopg would yield to gevent for each row.
    rows = (
        func.json_to_recordset(bindparam("rows", type_=JSON))
        .table_valued(*(sqlalchemy.column(column.name, column.type) for column in table.c))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.c.keys(), select(rows))
    assignments = {
        column.name: statement.excluded[column.name] for column in table.c if not column.primary_key
    }
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=assignments)


@cache
def build_record_deletion(entity: Entity) -> Delete:
    table = ENTITIES[entity].table
    return delete(table).where(match_owner_and_values(table.c.id))


@cache
def build_tombstone_deletion(entity: Entity) -> Delete:
    return delete(TOMBSTONES).where(
        TOMBSTONES.c.entity == entity, match_owner_and_values(TOMBSTONES.c.id)
    )
