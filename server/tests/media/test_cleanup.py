import pytest

from cartlight.services.sync.entities import ACCOUNT_LIMITS
from cartlight.tasks.media import prune_orphaned_images
from tests.support.factories import BARCODE, build_delete, build_edit, build_product, create_id


@pytest.fixture
def image_key(device):
    return device.upload_image()


@pytest.fixture
def product(device, image_key):
    product = build_product(barcode=BARCODE, imageKey=image_key)
    device.push(product)
    return product


@pytest.fixture
def is_image_kept(device, image_key, run_queued_tasks):
    def is_image_kept():
        run_queued_tasks()
        return device.get_image(image_key).status_code == 200

    return is_image_kept


def backdate_uploads(database, days):
    database.execute("UPDATE images SET uploaded_at = now() - make_interval(days => %s)", [days])


def test_deleting_a_product_deletes_its_image(device, product, is_image_kept):
    device.push(build_delete(product, time=10))

    assert not is_image_kept()


def test_replaced_image_is_deleted(device, product, is_image_kept):
    device.push(build_edit(product, time=10, imageKey=create_id()))

    assert not is_image_kept()


def test_unrelated_edit_keeps_the_image(device, product, is_image_kept):
    device.push(build_edit(product, time=10, rating="red"))

    assert is_image_kept()


def test_image_that_another_product_has_is_kept(device, product, image_key, is_image_kept):
    device.push(build_product(imageKey=image_key))

    device.push(build_delete(product, time=10))

    assert is_image_kept()


def test_image_of_a_merged_product_moves_to_the_survivor(device, image_key, is_image_kept):
    duplicate = build_product(imageKey=image_key)
    device.push(build_product(barcode=BARCODE), duplicate)

    device.push(build_edit(duplicate, time=10, barcode=BARCODE))

    assert device.pull_only_product()["imageKey"] == image_key
    assert is_image_kept()


def test_image_of_a_losing_edit_is_deleted(device, image_key, is_image_kept):
    product = build_product(time=20, imageKey=create_id())
    device.push(product)

    device.push(build_edit(product, time=10, imageKey=image_key))

    assert not is_image_kept()


def test_image_of_a_rejected_op_is_kept_for_the_retry(
    device, image_key, is_image_kept, monkeypatch
):
    monkeypatch.setitem(ACCOUNT_LIMITS, "product", 0)

    device.push_for_results(build_product(imageKey=image_key))

    assert is_image_kept()


def test_another_user_cannot_have_an_image_deleted(other_user_device, image_key, is_image_kept):
    product = build_product(imageKey=image_key)

    other_user_device.push(product, build_delete(product, time=10))

    assert is_image_kept()


def test_restore_drops_an_image_that_is_already_deleted(device, product, run_queued_tasks):
    device.push(build_delete(product, time=10))
    run_queued_tasks()

    device.push(build_edit(product, time=20))

    assert device.pull_only_product()["imageKey"] is None


def test_restore_before_the_task_runs_keeps_the_image(device, product, image_key, is_image_kept):
    device.push(build_delete(product, time=10))

    device.push(build_edit(product, time=20))

    assert device.pull_only_product()["imageKey"] == image_key
    assert is_image_kept()


@pytest.mark.parametrize(("age_in_days", "expected"), [(89, True), (91, False)])
def test_orphan_is_kept_for_the_grace_period(database, is_image_kept, age_in_days, expected):
    backdate_uploads(database, age_in_days)

    prune_orphaned_images()

    assert is_image_kept() is expected


def test_pruning_keeps_an_old_image_of_a_product(database, product, is_image_kept):
    backdate_uploads(database, 365)

    prune_orphaned_images()

    assert is_image_kept()
