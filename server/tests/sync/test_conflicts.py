"""The newer `updatedAt` wins, per field."""

from datetime import UTC, datetime, timedelta

from tests.support.factories import build_edit, build_product, build_profile_edit, build_timestamp

FAR_FUTURE = 10**10


def test_edits_of_different_fields_both_survive(device):
    product = build_product()
    device.push(product, build_edit(product, time=20, rating="red"))

    device.push(build_edit(product, time=10, notes="Too sweet"))

    stored = device.pull_only_product()
    assert (stored["rating"], stored["notes"]) == ("red", "Too sweet")


def test_newer_edit_of_a_field_wins(device):
    product = build_product()
    device.push(product, build_edit(product, time=10, rating="yellow"))

    device.push(build_edit(product, time=10.001, rating="red"))

    assert device.pull_only_product()["rating"] == "red"


def test_older_edit_of_a_field_loses_although_it_arrives_later(device):
    product = build_product()
    device.push(product, build_edit(product, time=10.001, rating="yellow"))

    device.push(build_edit(product, time=10, rating="red"))

    assert device.pull_only_product()["rating"] == "yellow"


def test_later_arrival_wins_a_tie(device):
    product = build_product()
    device.push(product, build_edit(product, time=10, rating="yellow"))

    device.push(build_edit(product, time=10, rating="red"))

    assert device.pull_only_product()["rating"] == "red"


def test_changed_field_that_the_payload_omits_is_cleared(device):
    product = build_product(notes="Too sweet")
    edit = build_edit(product, time=10, notes=None)
    del edit["payload"]["notes"]

    device.push(product, edit)

    assert device.pull_only_product()["notes"] is None


def test_creation_sets_no_timestamp_for_fields_without_a_value(device):
    product = build_product(time=20)
    device.push(product)

    device.push(build_edit(product, time=10, notes="Too sweet"))

    assert device.pull_only_product()["notes"] == "Too sweet"


def test_updated_at_never_decreases(device):
    product = build_product(time=20)
    device.push(product)

    device.push(build_edit(product, time=10, notes="Too sweet"))

    assert device.pull_only_product()["updatedAt"] == build_timestamp(20)


def test_future_timestamp_is_clamped_to_the_server_time(device):
    device.push(build_product(time=FAR_FUTURE))

    updated_at = datetime.fromisoformat(device.pull_only_product()["updatedAt"])
    assert abs(updated_at - datetime.now(UTC)) < timedelta(minutes=1)


def test_edit_with_a_future_timestamp_does_not_block_later_edits(device):
    product = build_product(time=2 * FAR_FUTURE)
    device.push(product)

    device.push(build_edit(product, time=FAR_FUTURE, rating="red"))

    assert device.pull_only_product()["rating"] == "red"


def test_first_profile_edit_wins_although_it_is_older_than_the_account(device):
    device.push(build_profile_edit(device.user_id, time=0, language="de"))

    assert device.pull()["profile"]["language"] == "de"


def test_replayed_op_changes_no_data(device):
    product = build_product()
    edit = build_edit(product, time=10, rating="yellow")
    device.push(product, edit, build_edit(product, time=10, rating="red"))

    device.push(edit)

    assert device.pull_only_product()["rating"] == "red"


def test_op_repeated_within_a_batch_is_applied_once(device):
    product = build_product()
    edit = build_edit(product, time=10, rating="yellow")

    device.push(product, edit, build_edit(product, time=10, rating="red"), edit)

    assert device.pull_only_product()["rating"] == "red"
