"""The synced records. A `…Fields` model is the payload of an upsert."""

import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from cartlight.schemas.base import ApiModel, CurrencyCode, Timestamp

Entity = Literal["product", "tag", "purchase", "profile"]


class Nutrition(ApiModel):
    energy_kcal: float | None = Field(None, alias="energyKcal100g")
    fat: float | None = Field(None, alias="fat100g")
    saturated_fat: float | None = Field(None, alias="saturatedFat100g")
    carbs: float | None = Field(None, alias="carbs100g")
    sugars: float | None = Field(None, alias="sugars100g")
    protein: float | None = Field(None, alias="protein100g")
    salt: float | None = Field(None, alias="salt100g")


class ProductFields(ApiModel):
    barcode: str | None = None
    name: str = Field(min_length=1, max_length=120)
    brand: str | None = Field(None, max_length=80)
    image_key: UUID | None = None
    image_url_remote: str | None = Field(None, max_length=2000)
    rating: Literal["green", "yellow", "red"]
    notes: str | None = Field(None, max_length=2000)
    tag_ids: list[UUID] = Field([], max_length=100)
    lookup_status: Literal["pending", "found", "notFound", "dismissed"] | None = None
    off_fetched_at: Timestamp | None = None
    nutrition: Nutrition | None = None
    nutrition_basis: Literal["100g", "100ml", "prepared100g", "prepared100ml"] | None = None
    ingredients_text: str | None = Field(None, max_length=10_000)
    is_organic: bool | None = None
    package_quantity: str | None = Field(None, max_length=40)
    created_at: Timestamp


class TagFields(ApiModel):
    name: str = Field(min_length=1, max_length=30)
    created_at: Timestamp


class PurchaseFields(ApiModel):
    product_id: UUID
    store: str = Field(min_length=1, max_length=60)
    price: str = Field(pattern=r"^[0-9]{1,4}\.[0-9]{2}$")
    currency: CurrencyCode
    date: datetime.date
    quantity_label: str | None = Field(None, max_length=40)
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
