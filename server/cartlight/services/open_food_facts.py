"""Writes to Open Food Facts under the operator's account. Nothing here knows a user."""

from dataclasses import dataclass
from http import HTTPStatus

import httpx
from pydantic import BaseModel, ValidationError

from cartlight.config import VERSION, get_settings

APP_NAME = "Cartlight"
TIMEOUT_SECONDS = 20
DUPLICATE_IMAGE_ID = -3


class SubmissionError(Exception):
    """Open Food Facts refused the submission."""


class TransientSubmissionError(SubmissionError):
    """Open Food Facts was unreachable or overloaded, so a retry can succeed."""


@dataclass(frozen=True)
class Submission:
    barcode: str
    name: str
    brand: str | None
    image: bytes | None
    language: str


class PublishedProduct(BaseModel, str_strip_whitespace=True, coerce_numbers_to_str=True):
    product_name: str | None = None
    product_name_de: str | None = None
    product_name_en: str | None = None
    brands: str | None = None
    image_front_url: str | None = None


class ReadReply(BaseModel):
    status: int
    product: PublishedProduct | None = None


class WriteReply(BaseModel):
    status: int
    status_verbose: str = ""


class UploadReply(BaseModel):
    imgid: int = 0


def submit_product(submission: Submission) -> None:
    """Send the parts of `submission` that are missing there, because a write would replace them."""
    settings = get_settings()
    client = httpx.Client(
        base_url=settings.open_food_facts_url,
        headers={"User-Agent": f"{APP_NAME}/{VERSION} ({settings.operator_email})"},
        timeout=TIMEOUT_SECONDS,
        follow_redirects=True,  # Non-food products are on sibling hosts.
    )
    try:
        with client:
            published = read_product(client, submission.barcode)
            if missing_fields := select_missing_fields(submission, published):
                write_fields(client, submission, missing_fields)
            if submission.image and not (published and published.image_front_url):
                upload_image(client, submission, submission.image)
    except httpx.HTTPStatusError as error:
        status = error.response.status_code
        is_transient = error.response.is_server_error or status == HTTPStatus.TOO_MANY_REQUESTS
        error_class = TransientSubmissionError if is_transient else SubmissionError
        raise error_class(f"HTTP status {status}") from error
    except (httpx.RequestError, ValidationError) as error:
        raise TransientSubmissionError(type(error).__name__) from error


def read_product(client: httpx.Client, barcode: str) -> PublishedProduct | None:
    response = client.get(
        f"/api/v2/product/{barcode}.json",
        params={"product_type": "all", "fields": ",".join(PublishedProduct.model_fields)},
    )
    if response.status_code != HTTPStatus.NOT_FOUND:
        response.raise_for_status()
    return ReadReply.model_validate_json(response.content).product


def select_missing_fields(
    submission: Submission, published: PublishedProduct | None
) -> dict[str, str]:
    fields: dict[str, str] = {}
    if published is None:
        # Without `cc`, a new product would be assigned to this server's country.
        fields |= {"lang": submission.language, "cc": "world"}
        published = PublishedProduct()
    # Any name counts, since the user's may be a looked-up one in another language than the app's.
    if not (published.product_name or published.product_name_de or published.product_name_en):
        fields[f"product_name_{submission.language}"] = submission.name
    if submission.brand and not published.brands:
        fields["add_brands"] = submission.brand
    return fields


def build_common_fields(submission: Submission) -> dict[str, str]:
    # The optional `app_uuid` is omitted, as it would link one user's contributions.
    settings = get_settings()
    return {
        "user_id": settings.open_food_facts_user,
        "password": settings.open_food_facts_password.get_secret_value(),
        "app_name": APP_NAME,
        "app_version": VERSION,
        "code": submission.barcode,
        "lc": submission.language,
    }


def write_fields(client: httpx.Client, submission: Submission, fields: dict[str, str]) -> None:
    response = client.post("/cgi/product_jqm2.pl", data=build_common_fields(submission) | fields)
    reply = WriteReply.model_validate_json(response.raise_for_status().content)
    if reply.status != 1 and reply.status_verbose != "not modified":
        raise SubmissionError(f"The fields were refused: {reply.status_verbose}")


def upload_image(client: httpx.Client, submission: Submission, image: bytes) -> None:
    image_field = f"front_{submission.language}"
    response = client.post(
        "/cgi/product_image_upload.pl",
        data=build_common_fields(submission) | {"imagefield": image_field},
        files={f"imgupload_{image_field}": ("front.jpg", image, "image/jpeg")},
    )
    reply = UploadReply.model_validate_json(response.raise_for_status().content)
    if reply.imgid <= 0 and reply.imgid != DUPLICATE_IMAGE_ID:
        raise SubmissionError(f"The image was refused with imgid {reply.imgid}")
