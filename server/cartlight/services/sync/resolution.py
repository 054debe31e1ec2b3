"""Conflict rules, as pure functions. The newer timestamp wins; on a tie, the later arrival."""

import math
from collections.abc import Mapping
from typing import Any

from cartlight.schemas.records import MAX_NOTES_LENGTH, MAX_TAGS_PER_PRODUCT
from cartlight.services.sync.records import DeletedRecord, Edit, LiveRecord, Record

NOTES_SEPARATOR = "\n\n"


def get_field_timestamp(record: LiveRecord, field_name: str) -> float:
    return record.field_timestamps.get(field_name, -math.inf)


def resolve_upsert(current: Record | None, edit: Edit) -> Record:
    if isinstance(current, LiveRecord):
        return update_record(current, edit)
    if current is not None and current.updated_at > edit.timestamp:
        return current
    field_timestamps = dict.fromkeys(edit.changed_fields, edit.timestamp)
    return LiveRecord(edit.fields, field_timestamps, edit.timestamp)


def update_record(current: LiveRecord, edit: Edit) -> LiveRecord:
    winning_fields = {
        name: edit.fields[name]
        for name in edit.changed_fields
        if edit.timestamp >= get_field_timestamp(current, name)
    }
    return LiveRecord(
        {**current.fields, **winning_fields},
        {**current.field_timestamps, **dict.fromkeys(winning_fields, edit.timestamp)},
        max(current.updated_at, edit.timestamp),
    )


def resolve_delete(current: Record | None, timestamp: int) -> Record:
    if current is None:
        return DeletedRecord(timestamp)
    is_merged = isinstance(current, DeletedRecord) and current.merged_into_id is not None
    if is_merged or current.updated_at > timestamp:
        return current
    return DeletedRecord(timestamp)


def merge_records(survivor: LiveRecord, duplicate: LiveRecord) -> LiveRecord:
    """Return `survivor` with the newer non-empty fields of `duplicate`, the later arrival."""
    fields = dict(survivor.fields)
    field_timestamps = dict(survivor.field_timestamps)
    for name, value in duplicate.fields.items():
        is_older = get_field_timestamp(duplicate, name) < get_field_timestamp(survivor, name)
        if is_older or value in (None, "", []):
            continue
        fields[name] = value
        if name in duplicate.field_timestamps:
            field_timestamps[name] = duplicate.field_timestamps[name]
    fields |= combine_notes(survivor.fields, duplicate.fields)
    fields |= combine_tag_ids(survivor.fields, duplicate.fields)
    return LiveRecord(fields, field_timestamps, max(survivor.updated_at, duplicate.updated_at))


def combine_notes(first: Mapping[str, Any], second: Mapping[str, Any]) -> dict[str, Any]:
    """Return a `notes` field with both notes, or no field if they are empty or too long."""
    notes = [fields["notes"] for fields in (first, second) if fields.get("notes")]
    combined_notes = NOTES_SEPARATOR.join(dict.fromkeys(notes))
    return {"notes": combined_notes} if 0 < len(combined_notes) <= MAX_NOTES_LENGTH else {}


def combine_tag_ids(first: Mapping[str, Any], second: Mapping[str, Any]) -> dict[str, Any]:
    """Return a `tag_ids` field with the union, or no field if that is empty or too large."""
    tag_ids = list(dict.fromkeys([*first.get("tag_ids", []), *second.get("tag_ids", [])]))
    return {"tag_ids": tag_ids} if 0 < len(tag_ids) <= MAX_TAGS_PER_PRODUCT else {}
