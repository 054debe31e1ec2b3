"""Reads everything that a batch can affect, with a query count independent of its size."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence, Set
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, bindparam, func, select

from cartlight.extensions import db
from cartlight.models.user import User
from cartlight.schemas.records import Entity
from cartlight.schemas.sync import DeleteOp, ProductUpsert, PurchaseUpsert, SyncOp, UpsertOp
from cartlight.services.media import images
from cartlight.services.sync.conditions import match_owner_and_values
from cartlight.services.sync.entities import (
    ACCOUNT_LIMITS,
    ENTITIES,
    TOMBSTONES,
    compute_unique_key,
)
from cartlight.services.sync.records import (
    DeletedRecord,
    LiveRecord,
    RecordKey,
    convert_to_milliseconds,
)
from cartlight.services.sync.working_set import WorkingSet

UniqueKeyClaims = dict[tuple[Entity, str | None], set[RecordKey]]


def load_working_set(user: User, ops: Sequence[SyncOp]) -> WorkingSet:
    owner_id = user.id
    upserts = [op for op in ops if not isinstance(op, DeleteOp)]
    claims = collect_unique_key_claims(upserts)

    keys = collect_mentioned_keys(ops)
    tombstones = load_tombstones(owner_id, keys)
    keys |= collect_merge_targets(tombstones)

    records: dict[RecordKey, LiveRecord] = {}
    for entity in ENTITIES:
        unique_keys = [unique_key for claimed, unique_key in claims if claimed == entity]
        records |= load_records(owner_id, entity, "id", filter_ids(keys, entity))
        records |= load_records(owner_id, entity, "unique_key", unique_keys)

    removable_keys = find_merge_candidates(claims, records, tombstones)
    removable_keys |= {RecordKey(op.entity, op.entity_id) for op in ops if isinstance(op, DeleteOp)}
    records |= load_dependents(owner_id, removable_keys)

    added_entities = {op.entity for op in upserts if (op.entity, op.entity_id) not in records}
    # Every record took a revision, so most accounts are known to be under a limit without a count.
    counted_entities = [
        entity for entity in added_entities if user.revision + len(ops) > ACCOUNT_LIMITS[entity]
    ]
    image_keys = [op.payload.image_key for op in upserts if isinstance(op, ProductUpsert)]
    return WorkingSet(
        records={**tombstones, **records},
        live_counts={entity: count_records(owner_id, entity) for entity in counted_entities},
        deleted_image_keys=images.find_deleted_keys(owner_id, [key for key in image_keys if key]),
    )


def filter_ids(keys: Iterable[RecordKey], entity: Entity) -> list[UUID]:
    return [key.id for key in keys if key.entity == entity]


def collect_mentioned_keys(ops: Iterable[SyncOp]) -> set[RecordKey]:
    keys = set()
    for op in ops:
        keys.add(RecordKey(op.entity, op.entity_id))
        if isinstance(op, ProductUpsert):
            keys.update(RecordKey("tag", tag_id) for tag_id in op.payload.tag_ids)
        elif isinstance(op, PurchaseUpsert):
            keys.add(RecordKey("product", op.payload.product_id))
    return keys


def collect_unique_key_claims(upserts: Iterable[UpsertOp]) -> UniqueKeyClaims:
    """Map each barcode and tag name in the payloads to the records that would take it."""
    claims: UniqueKeyClaims = defaultdict(set)
    for op in upserts:
        unique_key = compute_unique_key(op.entity, vars(op.payload))
        if unique_key is not None:
            claims[op.entity, unique_key].add(RecordKey(op.entity, op.entity_id))
    return claims


def find_merge_candidates(
    claims: UniqueKeyClaims,
    records: Mapping[RecordKey, LiveRecord],
    tombstones: Mapping[RecordKey, DeletedRecord],
) -> set[RecordKey]:
    """Return a superset of the records that the batch will merge into another.

    The holder of a contested key counts too: a later op can be redirected to it and merge it.
    """
    holders = {
        (key.entity, compute_unique_key(key.entity, record.fields)): {key}
        for key, record in records.items()
    }
    groups = [claimants | holders.get(claim, set()) for claim, claimants in claims.items()]
    candidates = {key for group in groups if len(group) > 1 for key in group}
    # A claim by an already merged id is made on behalf of its survivor.
    if not candidates.isdisjoint(tombstones):
        candidates |= collect_merge_targets(tombstones)
    return candidates


def collect_merge_targets(tombstones: Mapping[RecordKey, DeletedRecord]) -> set[RecordKey]:
    return {
        RecordKey(key.entity, tombstone.merged_into_id)
        for key, tombstone in tombstones.items()
        if tombstone.merged_into_id is not None
    }


def load_dependents(owner_id: UUID, keys: Set[RecordKey]) -> dict[RecordKey, LiveRecord]:
    purchases = load_records(owner_id, "purchase", "product_id", filter_ids(keys, "product"))
    tagged_products = load_records(owner_id, "product", "tag_ids", filter_ids(keys, "tag"))
    return purchases | tagged_products


def load_records(
    owner_id: UUID, entity: Entity, column_name: str, values: Sequence[Any]
) -> dict[RecordKey, LiveRecord]:
    """Load the live records whose `column_name` equals or contains one of `values`."""
    if not values:
        return {}
    statement = build_record_query(entity, column_name)
    rows = db.session.execute(statement, {"owner_id": owner_id, "values": values}).all()
    field_names = ENTITIES[entity].field_names
    return {
        RecordKey(entity, record_id): LiveRecord(
            dict(zip(field_names, field_values, strict=True)),
            field_timestamps,
            convert_to_milliseconds(updated_at),
        )
        for record_id, field_timestamps, updated_at, *field_values in rows
    }


@cache
def build_record_query(entity: Entity, column_name: str) -> Executable:
    columns = ENTITIES[entity].table.c
    field_columns = columns[ENTITIES[entity].field_names]
    return select(columns.id, columns.field_timestamps, columns.updated_at, *field_columns).where(
        match_owner_and_values(columns[column_name])
    )


def load_tombstones(owner_id: UUID, keys: Set[RecordKey]) -> dict[RecordKey, DeletedRecord]:
    """Load the tombstones of `keys`, and recursively those of the records they were merged into."""
    parameters = {"owner_id": owner_id, "values": [key.id for key in keys]}
    return {
        RecordKey(row.entity, row.id): DeletedRecord(
            convert_to_milliseconds(row.updated_at), row.merged_into_id
        )
        for row in db.session.execute(build_tombstone_query(), parameters)
    }


@cache
def build_tombstone_query() -> Executable:
    chain = select(TOMBSTONES).where(match_owner_and_values(TOMBSTONES.c.id)).cte(recursive=True)
    merge_targets = select(TOMBSTONES).where(
        TOMBSTONES.c.owner_id == bindparam("owner_id"), TOMBSTONES.c.id == chain.c.merged_into_id
    )
    return select(chain.union(merge_targets))


def count_records(owner_id: UUID, entity: Entity) -> int:
    table = ENTITIES[entity].table
    return db.session.scalars(select(func.count()).where(table.c.owner_id == owner_id)).one()
