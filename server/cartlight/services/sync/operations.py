"""Applies one op to a working set, with its effects on related records. Performs no I/O."""

from cartlight.errors import AccountLimitReachedError, UnknownProductError
from cartlight.schemas.records import Entity
from cartlight.schemas.sync import DeleteOp, SyncOp
from cartlight.services.sync.entities import ACCOUNT_LIMITS
from cartlight.services.sync.records import (
    DeletedRecord,
    Edit,
    LiveRecord,
    Record,
    RecordKey,
    convert_to_milliseconds,
)
from cartlight.services.sync.resolution import merge_records, resolve_delete, resolve_upsert
from cartlight.services.sync.working_set import WorkingSet


def apply_op(working_set: WorkingSet, op: SyncOp, server_time: int) -> None:
    """Apply `op`, or raise a `DomainError` before changing anything."""
    key = RecordKey(op.entity, op.entity_id)
    timestamp = min(convert_to_milliseconds(op.updated_at), server_time)
    if isinstance(op, DeleteOp):
        store_record(working_set, key, resolve_delete(working_set.get_record(key), timestamp))
    else:
        edit = Edit(op.payload.model_dump(by_alias=False), op.get_changed_field_names(), timestamp)
        apply_edit(working_set, working_set.follow_merges(key), edit)
        if "image_key" in edit.changed_fields:
            working_set.track_image(edit.fields)


def mark_addressed_records(working_set: WorkingSet, op: SyncOp) -> None:
    """Have the records of `op` pulled again: the device skipped them while `op` was queued."""
    key = RecordKey(op.entity, op.entity_id)
    working_set.mark_changed(working_set.follow_merges(key))
    working_set.mark_changed(key)


def apply_edit(working_set: WorkingSet, key: RecordKey, edit: Edit) -> None:
    current = working_set.get_record(key)
    record = resolve_references(working_set, key.entity, resolve_upsert(current, edit))
    if isinstance(record, DeletedRecord):
        store_record(working_set, key, record)
        return

    is_added = not isinstance(current, LiveRecord)
    if is_added and record.fields.get("image_key") in working_set.deleted_image_keys:
        record = record.replace_fields(image_key=None)

    if survivor := working_set.find_duplicate(key, record):
        store_record(working_set, survivor.key, merge_records(survivor.record, record))
        store_record(working_set, key, DeletedRecord(record.updated_at, survivor.key.id))
        return

    if is_added and working_set.live_counts[key.entity] >= ACCOUNT_LIMITS[key.entity]:
        raise AccountLimitReachedError(
            f"An account holds at most {ACCOUNT_LIMITS[key.entity]} {key.entity} records"
        )
    store_record(working_set, key, record)


def store_record(working_set: WorkingSet, key: RecordKey, record: Record) -> None:
    """Store `record`, and if it is deleted or merged, update the records that refer to it."""
    working_set.set_record(key, record)
    if isinstance(record, DeletedRecord):
        for dependent_key, dependent in working_set.list_dependents(key):
            resolved = resolve_references(working_set, dependent_key.entity, dependent)
            working_set.set_record(dependent_key, resolved)


def resolve_references(working_set: WorkingSet, entity: Entity, record: Record) -> Record:
    if isinstance(record, LiveRecord) and entity == "product":
        return resolve_tag_references(working_set, record)
    if isinstance(record, LiveRecord) and entity == "purchase":
        return resolve_product_reference(working_set, record)
    return record


def resolve_tag_references(working_set: WorkingSet, product: LiveRecord) -> LiveRecord:
    """Redirect merged tags and drop deleted ones. An unknown tag stays: its op may be retried."""
    tag_ids = []
    for tag_id in product.fields["tag_ids"]:
        tag_key = working_set.follow_merges(RecordKey("tag", tag_id))
        if not isinstance(working_set.get_record(tag_key), DeletedRecord):
            tag_ids.append(tag_key.id)
    return product.replace_fields(tag_ids=list(dict.fromkeys(tag_ids)))


def resolve_product_reference(working_set: WorkingSet, purchase: LiveRecord) -> Record:
    """Redirect a purchase of a merged product, and delete a purchase of a deleted one."""
    product_key = working_set.follow_merges(RecordKey("product", purchase.fields["product_id"]))
    product = working_set.get_record(product_key)
    if product is None:
        raise UnknownProductError(f"productId {product_key.id} does not exist")
    if isinstance(product, DeletedRecord):
        return DeletedRecord(max(purchase.updated_at, product.updated_at))
    return purchase.replace_fields(product_id=product_key.id)
