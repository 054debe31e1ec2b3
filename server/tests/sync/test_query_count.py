import re

from tests.support.factories import (
    BARCODE,
    build_delete,
    build_edit,
    build_product,
    build_purchase,
    build_tag,
    create_id,
    list_entity_ids,
)
from tests.support.queries import record_queries


def count_push_queries(device, group_count):
    """Push `group_count` groups of ops that create, edit, merge and delete every kind of record."""
    stored_ops, ops = [], []
    for index in range(group_count):
        tag, duplicate_tag = build_tag(f"Tag {index}"), build_tag(f"tag {index}")
        edited = build_product(tagIds=list_entity_ids(duplicate_tag))
        deleted = build_product(imageKey=create_id())
        stored_ops += [tag, edited, deleted, build_purchase(deleted)]
        ops += [
            duplicate_tag,
            build_product(barcode=BARCODE, imageKey=create_id()),
            build_edit(edited, time=10, rating="red"),
            build_purchase(edited),
            build_delete(deleted, time=10),
        ]
    device.push(*stored_ops)
    return len(record_queries(lambda: device.push(*ops)))


def test_query_count_does_not_grow_with_the_batch(device, other_user_device):
    assert count_push_queries(device, 100) == count_push_queries(other_user_device, 2)


def test_push_far_below_the_account_limits_counts_no_records(device):
    statements = record_queries(lambda: device.push(build_product()))

    assert [statement for statement in statements if "count(" in statement] == []


def test_empty_pull_reads_no_record_table(device):
    cursor = device.pull()["cursor"]

    statements = record_queries(lambda: device.pull(cursor))

    assert re.findall(r"FROM (\w+)", " ".join(statements)) == ["device_sessions", "users"]
