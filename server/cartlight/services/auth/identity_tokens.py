"""Verification of the OpenID Connect ID tokens that Google and Apple issue."""

from dataclasses import dataclass
from functools import cache
from json import JSONDecodeError
from typing import Literal

import joserfc.jwt
import jwt
from authlib.oidc.core import IDToken
from email_validator import EmailNotValidError
from joserfc.errors import JoseError
from joserfc.jwk import RSAKey

from cartlight.config import get_settings
from cartlight.errors import InvalidIdentityTokenError, ServiceUnavailableError
from cartlight.schemas.auth import normalize_email
from cartlight.services.auth.hashing import compute_sha256

GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
APPLE_ISSUER = "https://appleid.apple.com"
CLOCK_LEEWAY_SECONDS = 60
JWKS_REFETCH_INTERVAL_SECONDS = 5


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: Literal["google", "apple"]
    subject: str
    client_id: str
    # None unless the provider vouches that this person currently owns the address.
    verified_email: str | None


def verify_google_token(token: str) -> VerifiedIdentity:
    settings = get_settings()
    claims = verify_id_token(
        token, settings.google_jwks_url, GOOGLE_ISSUERS, settings.google_client_ids
    )
    email = get_verified_email(claims)
    # Outside Gmail and Workspace (`hd`), an address may have changed hands since its verification.
    is_authoritative = email is not None and (email.endswith("@gmail.com") or claims.get("hd"))
    return VerifiedIdentity(
        "google", claims["sub"], claims["aud"], email if is_authoritative else None
    )


def verify_apple_token(token: str, raw_nonce: str) -> VerifiedIdentity:
    settings = get_settings()
    claims = verify_id_token(
        token,
        f"{settings.apple_base_url}/auth/keys",
        [APPLE_ISSUER],
        settings.apple_client_ids,
        nonce=compute_sha256(raw_nonce),
    )
    return VerifiedIdentity("apple", claims["sub"], claims["aud"], get_verified_email(claims))


@cache
def get_jwks_client(jwks_url: str) -> jwt.PyJWKClient:
    """Return the process's client, which caches the key set and refetches on an unknown `kid`."""
    return jwt.PyJWKClient(
        jwks_url, lifespan=3600, timeout=5, cooldown_duration=JWKS_REFETCH_INTERVAL_SECONDS
    )


def verify_id_token(
    token: str, jwks_url: str, issuers: list[str], client_ids: list[str], nonce: str | None = None
) -> IDToken:
    if not client_ids:
        raise ServiceUnavailableError(f"No client ID is configured for {issuers[0]}")
    try:
        signing_key = get_jwks_client(jwks_url).get_signing_key_from_jwt(token)
        decoded = joserfc.jwt.decode(token, RSAKey.import_key(signing_key.key), ["RS256"])
        claims = IDToken(
            decoded.claims,
            decoded.header,
            options={
                "iss": {"essential": True, "values": issuers},
                "aud": {"essential": True, "values": client_ids},
            },
            params={"nonce": nonce},
        )
        claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
    except (jwt.PyJWKClientConnectionError, ConnectionError, JSONDecodeError) as error:
        raise ServiceUnavailableError(f"The key set of {issuers[0]} is unreachable") from error
    except (jwt.PyJWTError, JoseError) as error:
        raise InvalidIdentityTokenError(f"Verification failed: {type(error).__name__}") from error
    return claims


def get_verified_email(claims: IDToken) -> str | None:
    # Apple sends `email_verified` as a boolean or as a string.
    if claims.get("email_verified") not in (True, "true"):
        return None
    try:
        return normalize_email(claims.get("email") or "")
    except EmailNotValidError:
        return None
