import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from cartlight.schemas.base import ApiModel, CurrencyCode, Language, Text


def normalize_email(email: str) -> str:
    # `test_environment` limits the check to syntax; the mailed code proves that the address exists.
    address = validate_email(email.strip(), allow_smtputf8=False, test_environment=True)
    return address.normalized.lower()


def normalize_password(password: str) -> str:
    """Make "ü" match whether a keyboard sends it as one code point or as two."""
    return unicodedata.normalize("NFC", password)


Email = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Password = Annotated[str, Field(min_length=1, max_length=128), AfterValidator(normalize_password)]
NewPassword = Annotated[
    str, Field(min_length=8, max_length=128), AfterValidator(normalize_password)
]
Token = Annotated[Text, Field(min_length=1, max_length=8192)]


class EmailRequest(ApiModel):
    email: Email


class CodeRequest(EmailRequest):
    language: Language


class SignIn(ApiModel):
    currency: CurrencyCode | None = Field(None, description="Used only for a new account.")


class CodeSignIn(SignIn, EmailRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")


class PasswordSetup(CodeSignIn):
    password: NewPassword


class PasswordSignIn(SignIn, EmailRequest):
    password: Password


class GoogleSignIn(SignIn):
    id_token: Token


class AppleSignIn(SignIn):
    identity_token: Token
    authorization_code: Token | None = None
    nonce: Token = Field(description="The raw nonce, whose SHA-256 digest is in the token.")


class RefreshRequest(ApiModel):
    refresh_token: Token


class Tokens(ApiModel):
    access_token: str
    refresh_token: str
    user_id: UUID


class SocketCredentials(ApiModel):
    """The `auth` payload of a Socket.IO connection."""

    token: Token
