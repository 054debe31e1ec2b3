"""Sessions, one per signed-in device, and the rotation of their refresh tokens."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func

from cartlight.errors import InvalidRefreshTokenError, InvalidTokenError
from cartlight.extensions import db
from cartlight.models.auth import DeviceSession, RefreshToken
from cartlight.schemas.auth import Tokens
from cartlight.services import accounts, live_updates
from cartlight.services.auth.hashing import compute_sha256
from cartlight.services.auth.tokens import (
    SessionClaims,
    decode_token,
    encode_access_token,
    encode_refresh_token,
)

SESSION_IDLE_TIMEOUT = timedelta(days=180)


def create_session(user_id: UUID) -> Tokens:
    session = DeviceSession(user_id=user_id)
    db.session.add(session)
    return issue_tokens(session, predecessor_hash=None)


def issue_tokens(session: DeviceSession, predecessor_hash: str | None) -> Tokens:
    session.expires_at = datetime.now(UTC) + SESSION_IDLE_TIMEOUT
    db.session.flush()
    claims = SessionClaims(session.user_id, session.id)
    refresh_token = encode_refresh_token(claims)
    db.session.add(
        RefreshToken(
            session_id=session.id,
            token_hash=compute_sha256(refresh_token),
            predecessor_hash=predecessor_hash,
        )
    )
    return Tokens(
        access_token=encode_access_token(claims),
        refresh_token=refresh_token,
        user_id=session.user_id,
    )


def authenticate_access_token(access_token: str) -> SessionClaims:
    claims = decode_token(access_token, "access")
    if claims is None:
        raise InvalidTokenError("The access token is invalid or expired")
    if db.session.get(DeviceSession, claims.session_id) is None:
        accounts.get_user(claims.user_id)  # Raises if the whole account is deleted.
        raise InvalidTokenError("The access token's session is revoked")
    return claims


def rotate_tokens(refresh_token: str) -> Tokens:
    """Issue a successor of `refresh_token`.

    Replies get lost, so a token can be presented repeatedly until one of its successors is used.
    Presenting it after that means that two parties hold the session, which is then revoked.
    """
    session = lock_session(refresh_token)
    token_hash = compute_sha256(refresh_token)
    if db.session.get(RefreshToken, (session.id, token_hash)) is None:
        revoke_sessions(DeviceSession.id == session.id)
        db.session.commit()  # The caller does not commit after an error.
        raise InvalidRefreshTokenError("refreshToken was superseded; its session is now revoked")
    db.session.execute(
        delete(RefreshToken).where(
            RefreshToken.session_id == session.id,
            RefreshToken.token_hash != token_hash,
            RefreshToken.predecessor_hash.is_distinct_from(token_hash),
        )
    )
    return issue_tokens(session, predecessor_hash=token_hash)


def lock_session(refresh_token: str) -> DeviceSession:
    claims = decode_token(refresh_token, "refresh")
    if claims is None:
        raise InvalidRefreshTokenError("refreshToken is invalid")
    session = db.session.get(DeviceSession, claims.session_id, with_for_update=True)
    if session is None or session.expires_at <= datetime.now(UTC):
        accounts.get_user(claims.user_id)  # Raises if the whole account is deleted.
        raise InvalidRefreshTokenError("The session of refreshToken is revoked or expired")
    return session


def revoke_session_by_token(refresh_token: str) -> None:
    claims = decode_token(refresh_token, "refresh")
    if claims is not None:
        revoke_sessions(DeviceSession.id == claims.session_id)


def revoke_all_sessions(user_id: UUID) -> None:
    revoke_sessions(DeviceSession.user_id == user_id)


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    statement = delete(DeviceSession).where(condition).returning(DeviceSession.id)
    live_updates.disconnect_after_commit(db.session.scalars(statement).all())


def prune_expired_sessions() -> None:
    db.session.execute(delete(DeviceSession).where(DeviceSession.expires_at < func.now()))
