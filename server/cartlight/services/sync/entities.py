"""What distinguishes the four synced entities: table, fields, account limit and uniqueness."""

import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Table

from cartlight.barcodes import convert_to_gtin14
from cartlight.models.records import ProductRow, ProfileRow, PurchaseRow, TagRow, TombstoneRow
from cartlight.schemas.records import (
    Entity,
    ProductFields,
    ProfileFields,
    PurchaseFields,
    TagFields,
)

# The characters that JavaScript's `trim` removes, which differ from those of `str.strip`.
ECMASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


@dataclass(frozen=True)
class EntityDefinition:
    table: Table
    field_names: tuple[str, ...]


ENTITIES: dict[Entity, EntityDefinition] = {
    "product": EntityDefinition(ProductRow.__table__, tuple(ProductFields.model_fields)),
    "tag": EntityDefinition(TagRow.__table__, tuple(TagFields.model_fields)),
    "purchase": EntityDefinition(PurchaseRow.__table__, tuple(PurchaseFields.model_fields)),
    "profile": EntityDefinition(ProfileRow.__table__, tuple(ProfileFields.model_fields)),
}
TOMBSTONES = TombstoneRow.__table__
ACCOUNT_LIMITS: dict[Entity, int] = {"product": 20_000, "tag": 2_000, "purchase": 100_000}


def normalize_tag_name(name: str) -> str:
    """Return the app's comparison key. `casefold` would wrongly equate "Maße" and "Masse"."""
    return unicodedata.normalize("NFC", name).strip(ECMASCRIPT_WHITESPACE).lower()


def compute_unique_key(entity: Entity, fields: Mapping[str, Any]) -> str | None:
    """Return the value that no two of a user's live records of `entity` may share, if any."""
    if entity == "tag":
        return normalize_tag_name(fields["name"])
    if entity == "product" and fields["barcode"] is not None:
        return convert_to_gtin14(fields["barcode"])
    return None
