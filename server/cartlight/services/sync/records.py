"""Immutable in-memory records. Their timestamps are Unix times in milliseconds."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple, Self
from uuid import UUID

from cartlight.schemas.records import Entity

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)


def convert_to_milliseconds(value: datetime) -> int:
    return (value - EPOCH) // MILLISECOND


def convert_to_datetime(milliseconds: int) -> datetime:
    return EPOCH + milliseconds * MILLISECOND


class RecordKey(NamedTuple):
    entity: Entity
    id: UUID


@dataclass(frozen=True, slots=True)
class LiveRecord:
    fields: Mapping[str, Any]
    field_timestamps: Mapping[str, int]
    updated_at: int

    def replace_fields(self, **fields: Any) -> Self:
        """Change `fields` and no timestamp, for a correction that is not a user's edit."""
        return replace(self, fields={**self.fields, **fields})


@dataclass(frozen=True, slots=True)
class DeletedRecord:
    updated_at: int
    merged_into_id: UUID | None = None


Record = LiveRecord | DeletedRecord


@dataclass(frozen=True, slots=True)
class Edit:
    """An upsert: the whole record as the device has it, and which fields it changed when."""

    fields: Mapping[str, Any]
    changed_fields: Collection[str]
    timestamp: int
