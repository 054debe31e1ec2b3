import pytest

from tests.support.factories import (
    BARCODE,
    OTHER_BARCODE,
    build_delete,
    build_edit,
    build_product,
    build_purchase,
    build_tag,
    create_id,
    list_entity_ids,
)
from tests.support.responses import list_ids


@pytest.fixture
def survivor(device):
    product = build_product(time=10, barcode=BARCODE, brand="Nordhafer")
    device.push(product)
    return product


@pytest.fixture
def merged_product(device, survivor):
    product = build_product(time=20, barcode=BARCODE)
    device.push(product)
    return product


def test_product_created_twice_offline_keeps_both_purchases_and_one_tag(device):
    for tag_name in ("Bio", "bio"):
        tag = build_tag(tag_name)
        product = build_product(barcode=BARCODE, tagIds=list_entity_ids(tag))
        device.push(tag, product, build_purchase(product))

    page = device.pull()

    [product], [tag] = page["products"], page["tags"]
    assert product["tagIds"] == [tag["id"]]
    assert [purchase["productId"] for purchase in page["purchases"]] == [product["id"]] * 2


def test_duplicate_becomes_a_tombstone_that_names_the_survivor(device, survivor, merged_product):
    [tombstone] = device.pull()["tombstones"]

    assert [tombstone["id"], tombstone["mergedIntoId"]] == list_entity_ids(merged_product, survivor)


def test_barcodes_are_compared_as_gtin14(device):
    first = build_product(barcode="042100005264")
    device.push(first)

    device.push(build_product(barcode="0042100005264"))

    assert device.pull_only_product()["id"] == first["entityId"]


def test_products_without_a_barcode_do_not_merge(device):
    device.push(build_product(), build_product())

    assert len(device.pull()["products"]) == 2


@pytest.mark.parametrize(("time", "expected_rating"), [(9, "green"), (10, "red"), (11, "red")])
def test_survivor_takes_a_field_unless_it_is_older(device, survivor, time, expected_rating):
    device.push(build_product(time, barcode=BARCODE, rating="red"))

    assert device.pull_only_product()["rating"] == expected_rating


def test_survivor_does_not_take_an_empty_field(device, survivor):
    device.push(build_product(time=20, barcode=BARCODE, brand=None))

    assert device.pull_only_product()["brand"] == "Nordhafer"


def test_false_is_not_an_empty_field(device, survivor):
    device.push(build_product(barcode=BARCODE, isOrganic=False))

    assert device.pull_only_product()["isOrganic"] is False


@pytest.mark.parametrize(
    ("older_notes", "newer_notes", "expected_notes"),
    [
        pytest.param("Creamy", "Too sweet", "Creamy\n\nToo sweet", id="different"),
        pytest.param("Creamy", "Creamy", "Creamy", id="equal"),
        pytest.param("a" * 1000, "b" * 1000, "b" * 1000, id="over the limit"),
    ],
)
def test_notes_are_combined_where_they_fit(device, older_notes, newer_notes, expected_notes):
    device.push(build_product(time=10, barcode=BARCODE, notes=older_notes))

    device.push(build_product(time=20, barcode=BARCODE, notes=newer_notes))

    assert device.pull_only_product()["notes"] == expected_notes


def test_survivor_takes_the_union_of_the_tags(device):
    first, shared, second = create_id(), create_id(), create_id()
    device.push(build_product(barcode=BARCODE, tagIds=[first, shared]))

    device.push(build_product(barcode=BARCODE, tagIds=[shared, second]))

    assert device.pull_only_product()["tagIds"] == [first, shared, second]


def test_newer_tags_win_when_the_union_exceeds_the_limit(device):
    newer_tag_ids = [create_id() for _ in range(100)]
    device.push(build_product(time=10, barcode=BARCODE, tagIds=[create_id()]))

    device.push(build_product(time=20, barcode=BARCODE, tagIds=newer_tag_ids))

    assert device.pull_only_product()["tagIds"] == newer_tag_ids


def test_edit_to_an_owned_barcode_moves_stored_purchases_to_its_holder(device, survivor):
    product = build_product()
    device.push(product, build_purchase(product))

    device.push(build_edit(product, time=20, barcode=BARCODE))

    [purchase] = device.pull()["purchases"]
    assert purchase["productId"] == survivor["entityId"]


def test_losing_barcode_edit_causes_no_merge(device, survivor):
    product = build_product(time=30, barcode=OTHER_BARCODE)
    device.push(product)

    device.push(build_edit(product, time=20, barcode=BARCODE))

    assert len(device.pull()["products"]) == 2


def test_barcodes_can_be_swapped_within_a_batch(device):
    first, second = build_product(barcode=BARCODE), build_product(barcode=OTHER_BARCODE)
    device.push(first, second)

    device.push(
        build_edit(first, time=1, barcode=None),
        build_edit(second, time=2, barcode=BARCODE),
        build_edit(first, time=3, barcode=OTHER_BARCODE),
    )

    assert [product["barcode"] for product in device.pull()["products"]] == [OTHER_BARCODE, BARCODE]


def test_upsert_of_a_merged_id_is_redirected(device, merged_product):
    device.push(build_edit(merged_product, time=30, rating="red"))

    assert device.pull_only_product()["rating"] == "red"


def test_purchase_of_a_merged_id_is_redirected(device, survivor, merged_product):
    device.push(build_purchase(merged_product))

    assert device.pull()["purchases"][0]["productId"] == survivor["entityId"]


def test_redirect_follows_a_chain_of_merges(device, survivor, merged_product):
    final_survivor = build_product(barcode=OTHER_BARCODE)
    device.push(final_survivor, build_edit(survivor, time=30, barcode=OTHER_BARCODE))

    device.push(build_purchase(merged_product))

    assert device.pull()["purchases"][0]["productId"] == final_survivor["entityId"]


def test_delete_of_a_merged_id_changes_no_data(device, merged_product):
    before = device.pull()

    device.push(build_delete(merged_product, time=30))

    after = device.pull()
    assert (after["products"], after["tombstones"]) == (before["products"], before["tombstones"])


def test_redirected_op_gives_both_ids_a_new_revision(device, survivor, merged_product):
    cursor = device.pull()["cursor"]

    device.push(build_edit(merged_product, time=0, rating="red"))

    page = device.pull(cursor)
    assert list_ids(page["products"]) == list_entity_ids(survivor)
    assert list_ids(page["tombstones"]) == list_entity_ids(merged_product)


@pytest.mark.parametrize(
    ("first_name", "second_name", "expected_count"),
    [
        ("Süß", "süß", 1),
        ("Bio", " bio\ufeff", 1),
        ("Käse", "Ka\u0308se", 1),
        ("Maße", "Masse", 2),
        ("Käse", "Kase", 2),
    ],
)
def test_tag_names_are_compared_like_the_app_does(device, first_name, second_name, expected_count):
    device.push(build_tag(first_name))

    device.push(build_tag(second_name))

    assert len(device.pull()["tags"]) == expected_count


def test_rename_to_a_taken_name_retags_stored_products(device):
    organic, bio = build_tag("Organic"), build_tag("Bio")
    device.push(organic, bio, build_product(tagIds=list_entity_ids(organic, bio)))

    device.push(build_edit(organic, time=10, name="bio"))

    assert device.pull_only_product()["tagIds"] == list_entity_ids(bio)


def test_survivor_that_merges_within_the_same_batch_retags_its_products(device):
    organic, bio, duplicate = build_tag("Organic"), build_tag("Bio"), build_tag("organic")
    device.push(organic, bio, build_product(tagIds=list_entity_ids(organic)))

    device.push(duplicate, build_edit(duplicate, time=10, name="bio"))

    assert device.pull_only_product()["tagIds"] == list_entity_ids(bio)
