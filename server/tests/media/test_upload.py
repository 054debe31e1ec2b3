import struct
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from cartlight.services.media import images
from cartlight.services.media.jpeg import MAX_BYTES
from tests.support.factories import build_product, create_id
from tests.support.images import build_image, build_photo_with_metadata
from tests.support.responses import get_problem


def download_image(device, image_key):
    return Image.open(BytesIO(device.get_image(image_key).data))


def build_jpeg_with_declared_size(side):
    content = bytearray(build_image())
    struct.pack_into(">HH", content, content.index(b"\xff\xc0") + 5, side, side)
    return bytes(content)


def test_owner_downloads_an_upload_as_a_jpeg(device):
    response = device.get_image(device.upload_image())

    assert response.mimetype == "image/jpeg"
    assert Image.open(BytesIO(response.data)).size == (64, 48)


def test_download_is_cacheable_only_on_the_device(device):
    response = device.get_image(device.upload_image())

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_image_is_stored_upright(device):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image_key = device.upload_image(build_image((1200, 900), exif=exif))

    assert download_image(device, image_key).size == (900, 1200)


def test_image_is_stored_without_metadata(device):
    image = download_image(device, device.upload_image(build_photo_with_metadata()))

    assert [segment for segment, _ in image.applist] == ["APP0"]


def test_re_encoding_stays_within_the_size_limit(device):
    pixels = Random(0).randbytes(1200 * 1200 * 3)  # noqa: S311
    noise = Image.frombytes("RGB", (1200, 1200), pixels).point(lambda value: 255 * (value % 2))
    upload = BytesIO()
    noise.save(upload, "JPEG", quality=60)

    image_key = device.upload_image(upload.getvalue())

    assert len(device.get_image(image_key).data) <= MAX_BYTES


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="text"),
        pytest.param(build_image(image_format="PNG"), id="PNG"),
        pytest.param(build_image((800, 800))[:2000], id="truncated"),
    ],
)
def test_anything_but_a_complete_jpeg_is_refused(device, content):
    assert get_problem(device.put_image(create_id(), content)) == (422, "invalid_image")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_image((1201, 10)), id="too wide"),
        pytest.param(build_image((10, 1201)), id="too high"),
        pytest.param(build_image((4000, 3000))[:1000], id="header only"),
        pytest.param(build_jpeg_with_declared_size(65_000), id="decompression bomb"),
        pytest.param(build_image().ljust(MAX_BYTES + 1), id="one byte too many"),
        pytest.param(build_image().ljust(2 * MAX_BYTES), id="2 MB"),
    ],
)
def test_oversized_image_is_refused(device, content):
    assert get_problem(device.put_image(create_id(), content)) == (413, "image_too_large")


def test_repeated_key_keeps_the_first_image(device):
    image_key = device.upload_image(build_image((10, 10)))

    response = device.put_image(image_key, build_image((20, 20)))

    assert response.status_code == 204
    assert download_image(device, image_key).size == (10, 10)


def test_upload_over_the_account_limit_is_not_stored(device, monkeypatch, media_directory):
    stored_byte_count = len(device.get_image(device.upload_image()).data)
    monkeypatch.setattr(images, "MAX_BYTES_PER_ACCOUNT", 2 * stored_byte_count - 1)

    response = device.put_image(create_id(), build_image())

    assert get_problem(response) == (409, "account_limit_reached")
    assert len(list(media_directory.glob("*/*"))) == 1


def test_unknown_key_is_not_found(device):
    assert get_problem(device.get_image(create_id())) == (404, "not_found")


def test_key_must_be_a_uuid(device):
    assert get_problem(device.put_image("..", build_image())) == (422, "validation_failed")


def test_image_of_another_user_is_not_found(device, other_user_device):
    assert get_problem(device.get_image(other_user_device.upload_image())) == (404, "not_found")


def test_product_with_the_image_key_of_another_user_grants_no_access(device, other_user_device):
    image_key = other_user_device.upload_image()

    device.push(build_product(imageKey=image_key))

    assert get_problem(device.get_image(image_key)) == (404, "not_found")


def test_users_have_separate_images_under_one_key(device, other_user_device):
    image_key = other_user_device.upload_image(build_image((10, 10)))

    device.put_image(image_key, build_image((20, 20)))

    assert download_image(other_user_device, image_key).size == (10, 10)
    assert download_image(device, image_key).size == (20, 20)
