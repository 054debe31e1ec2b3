from collections import Counter, defaultdict
from collections.abc import Mapping, Set
from typing import Any, NamedTuple
from uuid import UUID

from cartlight.schemas.records import Entity
from cartlight.services.sync.entities import compute_unique_key
from cartlight.services.sync.records import DeletedRecord, LiveRecord, Record, RecordKey


class Entry(NamedTuple):
    key: RecordKey
    record: LiveRecord


def list_references(entity: Entity, record: LiveRecord) -> list[RecordKey]:
    if entity == "purchase":
        return [RecordKey("product", record.fields["product_id"])]
    if entity == "product":
        return [RecordKey("tag", tag_id) for tag_id in record.fields["tag_ids"]]
    return []


class WorkingSet:
    """The part of an account that one push can affect, indexed in memory."""

    def __init__(
        self,
        records: Mapping[RecordKey, Record],
        live_counts: Mapping[Entity, int],
        deleted_image_keys: Set[UUID],
    ) -> None:
        # `live_counts` may omit an entity whose limit this push cannot reach.
        self.live_counts = Counter(live_counts)
        self.deleted_image_keys = deleted_image_keys
        # The records that take a new revision, in the order of their first change.
        self.changes: dict[RecordKey, Record] = {}
        self._seen_image_keys: set[UUID] = set()
        self._records = dict(records)
        self._unique_index: dict[tuple[Entity, str | None], Entry] = {}
        self._dependents: defaultdict[RecordKey, dict[RecordKey, LiveRecord]] = defaultdict(dict)
        for key, record in records.items():
            if isinstance(record, LiveRecord):
                self._add_to_indexes(key, record)

    def get_record(self, key: RecordKey) -> Record | None:
        return self._records.get(key)

    def set_record(self, key: RecordKey, record: Record) -> None:
        previous = self._records.get(key)
        if isinstance(previous, LiveRecord):
            self._remove_from_indexes(key, previous)
            self.live_counts[key.entity] -= 1
        if isinstance(record, LiveRecord):
            self._add_to_indexes(key, record)
            self.live_counts[key.entity] += 1
        self._records[key] = self.changes[key] = record

    def mark_changed(self, key: RecordKey) -> None:
        """Give the record a new revision, so that every device pulls it again."""
        if key in self._records:
            self.changes[key] = self._records[key]

    def follow_merges(self, key: RecordKey) -> RecordKey:
        """Return the key of the record that `key` was merged into, or `key` itself."""
        while isinstance(record := self._records.get(key), DeletedRecord) and record.merged_into_id:
            key = RecordKey(key.entity, record.merged_into_id)
        return key

    def find_duplicate(self, key: RecordKey, record: LiveRecord) -> Entry | None:
        """Return another live record that has the unique key of `record`."""
        entry = self._unique_index.get((key.entity, compute_unique_key(key.entity, record.fields)))
        return entry if entry is not None and entry.key != key else None

    def list_dependents(self, key: RecordKey) -> list[tuple[RecordKey, LiveRecord]]:
        """Return the purchases of a product, or the products with a tag."""
        return list(self._dependents[key].items())

    def track_image(self, fields: Mapping[str, Any]) -> None:
        if image_key := fields.get("image_key"):
            self._seen_image_keys.add(image_key)

    def find_released_image_keys(self) -> set[UUID]:
        """Return the images that a record or an edit had, and that no loaded record has now."""
        live_records = [
            record for record in self._records.values() if isinstance(record, LiveRecord)
        ]
        return self._seen_image_keys - {record.fields.get("image_key") for record in live_records}

    def _add_to_indexes(self, key: RecordKey, record: LiveRecord) -> None:
        unique_key = compute_unique_key(key.entity, record.fields)
        if unique_key is not None:
            self._unique_index[key.entity, unique_key] = Entry(key, record)
        for reference in list_references(key.entity, record):
            self._dependents[reference][key] = record
        self.track_image(record.fields)

    def _remove_from_indexes(self, key: RecordKey, record: LiveRecord) -> None:
        self._unique_index.pop((key.entity, compute_unique_key(key.entity, record.fields)), None)
        for reference in list_references(key.entity, record):
            self._dependents[reference].pop(key, None)
