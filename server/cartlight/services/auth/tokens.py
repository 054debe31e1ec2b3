"""The JWTs that this server issues. The audience separates access from refresh tokens."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt

from cartlight.config import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"

Audience = Literal["access", "refresh"]


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_access_token(claims: SessionClaims) -> str:
    return encode_token(claims, "access", exp=datetime.now(UTC) + ACCESS_TOKEN_LIFETIME)


def encode_refresh_token(claims: SessionClaims) -> str:
    # It has no `exp` because it expires with its session row.
    return encode_token(claims, "refresh", jti=secrets.token_urlsafe(32))


def encode_token(claims: SessionClaims, audience: Audience, **extra_claims: object) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "aud": audience}
    return jwt.encode(payload | extra_claims, load_signing_key())


def decode_token(token: str, audience: Audience) -> SessionClaims | None:
    """Return None if `token` is malformed, wrongly signed, expired or for another audience."""
    try:
        payload = jwt.decode(token, load_signing_key(), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None
    return SessionClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))
