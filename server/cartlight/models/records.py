"""The synced records. Each has one column per field of its `…Fields` schema, of the same name."""

import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Dialect,
    ForeignKeyConstraint,
    Index,
    Numeric,
    TypeDecorator,
    UniqueConstraint,
    Uuid,
    func,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cartlight.models.user import OwnedRow


class PriceString(TypeDecorator[str]):
    """A NUMERIC column whose Python value is the wire format's decimal string."""

    impl = Numeric(6, 2)
    cache_ok = True

    def process_result_value(self, value: Decimal | None, dialect: Dialect) -> str | None:
        return None if value is None else str(value)


class RevisionedRow(OwnedRow):
    __abstract__ = True

    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime.datetime]


class RecordRow(RevisionedRow):
    __abstract__ = True

    # Column name to the Unix time, in milliseconds, of the edit that set it.
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB)


# Constraints between records are deferred, because a push writes its rows in no particular order.


class ProductRow(RecordRow):
    __tablename__ = "products"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        Index(None, "owner_id", "image_key", postgresql_where="image_key IS NOT NULL"),
        UniqueConstraint("owner_id", "unique_key", deferrable=True, initially="DEFERRED"),
    )

    unique_key: Mapped[str | None]  # The barcode as a GTIN-14.
    barcode: Mapped[str | None]
    name: Mapped[str]
    brand: Mapped[str | None]
    image_key: Mapped[UUID | None]
    image_url_remote: Mapped[str | None]
    rating: Mapped[str]
    notes: Mapped[str | None]
    tag_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    lookup_status: Mapped[str | None]
    off_fetched_at: Mapped[datetime.datetime | None]
    nutrition: Mapped[dict[str, float | None] | None] = mapped_column(JSONB(none_as_null=True))
    nutrition_basis: Mapped[str | None]
    ingredients_text: Mapped[str | None]
    is_organic: Mapped[bool | None]
    lookup_brand: Mapped[str | None]
    package_quantity: Mapped[str | None]
    created_at: Mapped[datetime.datetime]


class TagRow(RecordRow):
    __tablename__ = "tags"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        UniqueConstraint("owner_id", "unique_key", deferrable=True, initially="DEFERRED"),
    )

    unique_key: Mapped[str]  # The normalized name.
    name: Mapped[str]
    created_at: Mapped[datetime.datetime]


class PurchaseRow(RecordRow):
    __tablename__ = "purchases"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        Index(None, "owner_id", "product_id"),
        ForeignKeyConstraint(
            ["owner_id", "product_id"],
            ["products.owner_id", "products.id"],
            deferrable=True,
            initially="DEFERRED",
        ),
    )

    product_id: Mapped[UUID]
    store: Mapped[str]
    price: Mapped[str] = mapped_column(PriceString)
    currency: Mapped[str]
    date: Mapped[datetime.date]
    quantity_label: Mapped[str | None]
    created_at: Mapped[datetime.datetime]


class ProfileRow(RecordRow):
    """The user's settings. `id` equals `owner_id`."""

    __tablename__ = "profiles"

    language: Mapped[str]
    currency: Mapped[str]
    contribute_opt_in: Mapped[bool]


class TombstoneRow(RevisionedRow):
    """Replaces a deleted or merged record, and holds none of its content."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    entity: Mapped[str] = mapped_column(primary_key=True)
    merged_into_id: Mapped[UUID | None]


class AppliedOp(OwnedRow):
    """The id of an applied op, by which a replay is recognized."""

    __tablename__ = "applied_ops"

    applied_at: Mapped[datetime.datetime] = mapped_column(server_default=func.now(), index=True)
