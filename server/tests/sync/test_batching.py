"""A push loads only part of the account. That part must always be sufficient."""

from contextlib import suppress
from random import Random

import pytest
from pydantic_core import to_jsonable_python

from cartlight.errors import UnknownProductError
from cartlight.schemas.sync import PushRequest
from cartlight.services.sync.operations import apply_op
from cartlight.services.sync.records import LiveRecord
from cartlight.services.sync.working_set import WorkingSet
from tests.support.factories import (
    BARCODE,
    OTHER_BARCODE,
    build_delete,
    build_edit,
    build_product,
    build_purchase,
    build_tag,
    list_entity_ids,
)

PRODUCTS = [build_product() for _ in range(5)]
TAGS = [build_tag(name) for name in "abcde"]
PURCHASES = [build_purchase(product) for product in PRODUCTS]
COMPARED_FIELDS = {
    "barcode": "barcode",
    "name": "name",
    "tagIds": "tag_ids",
    "productId": "product_id",
}


def build_random_op(random):
    time = random.randint(0, 5)
    product, tag, purchase = map(random.choice, (PRODUCTS, TAGS, PURCHASES))
    return random.choice(
        [
            build_edit(product, time, barcode=random.choice([BARCODE, OTHER_BARCODE, None])),
            build_edit(product, time, tagIds=list_entity_ids(*random.sample(TAGS, 2))),
            build_edit(tag, time, name=random.choice("abcde")),
            build_edit(purchase, time, productId=product["entityId"]),
            build_delete(random.choice([product, tag, purchase]), time),
        ]
    )


def summarize_in_memory_result(ops):
    """Apply `ops` to a working set that holds the whole account."""
    working_set = WorkingSet(records={}, live_counts={}, deleted_image_keys=set())
    for op in PushRequest(ops=ops).ops:
        with suppress(UnknownProductError):
            apply_op(working_set, op, server_time=2**53)
    summary = {
        key.id: [record.fields.get(name) for name in COMPARED_FIELDS.values()]
        if isinstance(record, LiveRecord)
        else record.merged_into_id
        for key, record in working_set.changes.items()
    }
    return to_jsonable_python(summary)


def summarize_page(page):
    records = page["products"] + page["tags"] + page["purchases"]
    summary = {record["id"]: [record.get(alias) for alias in COMPARED_FIELDS] for record in records}
    return summary | {
        tombstone["id"]: tombstone["mergedIntoId"] for tombstone in page["tombstones"]
    }


@pytest.mark.parametrize("seed", range(20))
def test_random_batches_give_the_same_result_as_the_whole_account_in_memory(device, seed):
    random = Random(seed)  # noqa: S311
    history = []

    for _ in range(12):
        batch = [build_random_op(random) for _ in range(random.randint(1, 8))]
        history += batch
        device.push_for_results(*batch)

    assert summarize_page(device.pull()) == summarize_in_memory_result(history)
