"""The base model and the field types that several schemas share."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer, ValidationError
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def describe_validation_error(error: ValidationError) -> str:
    """Name the first invalid field and its cause, without the submitted value."""
    first_error = error.errors(include_input=False)[0]
    location = ".".join(str(part) for part in first_error["loc"]) or "body"
    return f"{location}: {first_error['msg']}"


Timestamp = Annotated[
    AwareDatetime,
    # Near the limits of `datetime`, the conversion to UTC overflows.
    Field(ge=datetime(1000, 1, 1, tzinfo=UTC), le=datetime(9999, 1, 1, tzinfo=UTC)),
    # Also applies to the fields that a push stores: PostgreSQL parses no offset above 15:59.
    PlainSerializer(format_timestamp),
]
# PostgreSQL cannot store NUL. Matching a pattern also refuses lone surrogates.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
NonBlankText = Annotated[str, Field(pattern=r"^\s*[^\x00\s][^\x00]*$")]
CurrencyCode = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
Language = Literal["de", "en"]
