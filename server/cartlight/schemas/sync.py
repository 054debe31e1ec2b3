from dataclasses import dataclass
from functools import cache
from typing import Annotated, Any, Literal, Self
from uuid import UUID

import pydantic
from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, model_validator
from pydantic.json_schema import SkipJsonSchema

from cartlight.schemas.base import ApiModel, Text, Timestamp, describe_validation_error
from cartlight.schemas.records import (
    DeletableEntity,
    Product,
    ProductFields,
    Profile,
    ProfileFields,
    Purchase,
    PurchaseFields,
    Tag,
    TagFields,
)

MAX_OPS_PER_PUSH = 500
MAX_SAFE_INTEGER = 2**53 - 1

RejectionCode = Literal["validation_failed", "unknown_product", "account_limit_reached"]


@cache
def get_field_names_by_alias(model: type[ApiModel]) -> dict[str, str]:
    return {field.alias or name: name for name, field in model.model_fields.items()}


class BaseOp(ApiModel):
    id: UUID
    entity_id: UUID
    updated_at: Timestamp


class BaseUpsert(BaseOp):
    op: Literal["upsert"]
    changed_fields: list[str] = Field(max_length=100, description="Keys of `payload`.")
    payload: ApiModel

    @model_validator(mode="after")
    def validate_changed_fields(self) -> Self:
        field_names = get_field_names_by_alias(type(self.payload))
        for index, alias in enumerate(self.changed_fields):
            if alias not in field_names:
                raise ValueError(f"changedFields[{index}] is not a field of the payload")
        return self

    def get_changed_field_names(self) -> list[str]:
        """Return `changed_fields` as Python attribute names."""
        field_names = get_field_names_by_alias(type(self.payload))
        return [field_names[alias] for alias in self.changed_fields]


class ProductUpsert(BaseUpsert):
    entity: Literal["product"]
    payload: ProductFields


class TagUpsert(BaseUpsert):
    entity: Literal["tag"]
    payload: TagFields


class PurchaseUpsert(BaseUpsert):
    entity: Literal["purchase"]
    payload: PurchaseFields


class ProfileUpsert(BaseUpsert):
    entity: Literal["profile"]
    payload: ProfileFields


class DeleteOp(BaseOp):
    op: Literal["delete"]
    entity: DeletableEntity


UpsertOp = ProductUpsert | TagUpsert | PurchaseUpsert | ProfileUpsert
SyncOp = UpsertOp | DeleteOp


@dataclass(frozen=True)
class InvalidOp:
    """Takes the position of an op that failed validation, so that it is rejected alone."""

    id: str
    detail: str


class OpIdentifier(ApiModel):
    """The part of an op without which no result can refer to it."""

    id: Text = Field(max_length=100)


def get_op_variant(op: Any) -> str | None:
    if not isinstance(op, dict):
        return None
    return "delete" if op.get("op") == "delete" else str(op.get("entity"))


def isolate_invalid_op(op: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(op)
    except ValidationError as error:
        return InvalidOp(OpIdentifier.model_validate(op).id, describe_validation_error(error))


DiscriminatedOp = Annotated[
    Annotated[ProductUpsert, pydantic.Tag("product")]
    | Annotated[TagUpsert, pydantic.Tag("tag")]
    | Annotated[PurchaseUpsert, pydantic.Tag("purchase")]
    | Annotated[ProfileUpsert, pydantic.Tag("profile")]
    | Annotated[DeleteOp, pydantic.Tag("delete")],
    pydantic.Discriminator(
        get_op_variant,
        custom_error_type="unknown_entity",
        custom_error_message="entity must be product, tag, purchase or profile",
    ),
]
# Validated and documented as `DiscriminatedOp`; only the Python type includes `InvalidOp`.
ReceivedOp = Annotated[
    SyncOp | InvalidOp,
    pydantic.GetPydanticSchema(lambda _, handler: handler.generate_schema(DiscriminatedOp)),
    pydantic.WrapValidator(isolate_invalid_op),
]


class PushRequest(ApiModel):
    ops: list[ReceivedOp] = Field(max_length=MAX_OPS_PER_PUSH)


class OpError(ApiModel):
    code: RejectionCode
    detail: str


class OpResult(ApiModel):
    id: str
    status: Literal["applied", "rejected"]
    error: OpError | SkipJsonSchema[None] = Field(None, exclude_if=lambda error: error is None)


class PushResponse(ApiModel):
    results: list[OpResult]


class PullQuery(ApiModel):
    since: int = Field(0, ge=0, le=MAX_SAFE_INTEGER, description="The previous page's cursor.")


class Tombstone(ApiModel):
    entity: DeletableEntity
    id: UUID
    updated_at: Timestamp
    merged_into_id: UUID | None


class PullResponse(ApiModel):
    products: list[Product]
    tags: list[Tag]
    purchases: list[Purchase]
    profile: Profile | None
    tombstones: list[Tombstone]
    cursor: int
    has_more: bool
