"""Sign-in with Google and Apple."""

import logging

import httpx
from pydantic import ValidationError
from sqlalchemy import func, select

from cartlight.extensions import db
from cartlight.models.auth import AppleGrant, Identity
from cartlight.schemas.auth import AppleSignIn, GoogleSignIn
from cartlight.services import accounts
from cartlight.services.auth import apple_client
from cartlight.services.auth.identity_tokens import (
    VerifiedIdentity,
    verify_apple_token,
    verify_google_token,
)

logger = logging.getLogger(__name__)


def authenticate_with_google(credentials: GoogleSignIn) -> Identity:
    return get_or_link_identity(verify_google_token(credentials.id_token), credentials.currency)


def authenticate_with_apple(credentials: AppleSignIn, redirect_uri: str) -> Identity:
    verified = verify_apple_token(credentials.identity_token, credentials.nonce)
    refresh_token = fetch_apple_refresh_token(
        verified.client_id, credentials.authorization_code, redirect_uri
    )
    identity = get_or_link_identity(verified, credentials.currency)
    if refresh_token is not None:
        grant = AppleGrant(
            subject=verified.subject,
            client_id=verified.client_id,
            user_id=identity.user_id,
            refresh_token=refresh_token,
        )
        db.session.merge(grant)
    return identity


def fetch_apple_refresh_token(
    client_id: str, authorization_code: str | None, redirect_uri: str
) -> str | None:
    if authorization_code is None:
        return None
    try:
        return apple_client.exchange_authorization_code(client_id, authorization_code, redirect_uri)
    except (httpx.HTTPError, ValidationError) as error:
        # The identity token is sufficient for sign-in; only a later revocation needs the exchange.
        logger.warning("Apple's authorization code exchange failed: %s", error)
        return None


def get_or_link_identity(verified: VerifiedIdentity, currency: str | None) -> Identity:
    # Concurrent first sign-ins have no row to lock yet, and must not create two accounts.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(verified.subject))))
    identity = db.session.get(Identity, (verified.provider, verified.subject))
    if identity is None:
        user = accounts.get_or_create_user(verified.verified_email, currency)
        identity = Identity(provider=verified.provider, subject=verified.subject, user_id=user.id)
        db.session.add(identity)
    return identity
