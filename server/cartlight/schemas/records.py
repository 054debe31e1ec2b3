"""The synced records. A `…Fields` model is the payload of an upsert."""

import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from cartlight.barcodes import GTIN_PATTERN, has_valid_check_digit
from cartlight.schemas.base import ApiModel, CurrencyCode, NonBlankText, Text, Timestamp

MAX_NOTES_LENGTH = 2000
MAX_TAGS_PER_PRODUCT = 100


def validate_check_digit(barcode: str) -> str:
    if not has_valid_check_digit(barcode):
        raise ValueError("the check digit does not match")
    return barcode


def validate_minimum_price(price: str) -> str:
    if Decimal(price) == 0:
        raise ValueError("the minimum is 0.01")
    return price


Entity = Literal["product", "tag", "purchase", "profile"]
DeletableEntity = Literal["product", "tag", "purchase"]
Barcode = Annotated[str, Field(pattern=GTIN_PATTERN), AfterValidator(validate_check_digit)]
Price = Annotated[
    str, Field(pattern=r"^[0-9]{1,4}\.[0-9]{2}$"), AfterValidator(validate_minimum_price)
]


class Nutrition(ApiModel):
    energy_kcal: float | None = Field(None, alias="energyKcal100g")
    fat: float | None = Field(None, alias="fat100g")
    saturated_fat: float | None = Field(None, alias="saturatedFat100g")
    carbs: float | None = Field(None, alias="carbs100g")
    sugars: float | None = Field(None, alias="sugars100g")
    protein: float | None = Field(None, alias="protein100g")
    salt: float | None = Field(None, alias="salt100g")


class ProductFields(ApiModel):
    barcode: Barcode | None = None
    name: NonBlankText = Field(min_length=1, max_length=120)
    brand: Text | None = Field(None, max_length=80)
    image_key: UUID | None = None
    image_url_remote: Text | None = Field(None, max_length=2000)
    rating: Literal["green", "yellow", "red"]
    notes: Text | None = Field(None, max_length=MAX_NOTES_LENGTH)
    tag_ids: list[UUID] = Field([], max_length=MAX_TAGS_PER_PRODUCT)
    lookup_status: Literal["pending", "found", "notFound", "dismissed"] | None = None
    off_fetched_at: Timestamp | None = None
    nutrition: Nutrition | None = None
    nutrition_basis: Literal["100g", "100ml", "prepared100g", "prepared100ml"] | None = None
    ingredients_text: Text | None = Field(None, max_length=10_000)
    is_organic: bool | None = None
    lookup_brand: Text | None = Field(
        None, max_length=80, description="The brand that the lookup returned."
    )
    package_quantity: Text | None = Field(None, max_length=40)
    created_at: Timestamp


class TagFields(ApiModel):
    name: NonBlankText = Field(min_length=1, max_length=30)
    created_at: Timestamp


class PurchaseFields(ApiModel):
    product_id: UUID
    store: NonBlankText = Field(min_length=1, max_length=60)
    price: Price
    currency: CurrencyCode
    date: datetime.date
    quantity_label: Text | None = Field(None, max_length=40)
    created_at: Timestamp


class ProfileFields(ApiModel):
    language: Literal["system", "de", "en"]
    currency: CurrencyCode
    contribute_opt_in: bool


class SyncedRecord(ApiModel):
    id: UUID
    updated_at: Timestamp


class OwnedRecord(SyncedRecord):
    owner_id: UUID


class Product(ProductFields, OwnedRecord):
    pass


class Tag(TagFields, OwnedRecord):
    pass


class Purchase(PurchaseFields, OwnedRecord):
    pass


class Profile(ProfileFields, SyncedRecord):
    email: str | None
    created_at: Timestamp
