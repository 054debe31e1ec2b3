"""Deletes the rows at once, and records the remaining cleanup so that no outage can lose it."""

import logging
from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

import httpx
from sqlalchemy import delete, select

from cartlight.extensions import db
from cartlight.models.auth import AppleGrant, SignInCode
from cartlight.models.user import AccountCleanup
from cartlight.services import accounts
from cartlight.services.auth import apple_client, sessions
from cartlight.services.media import files

logger = logging.getLogger(__name__)


def delete_account(user_id: UUID) -> None:
    # A sign-in locks the code before the user. The same order here prevents a deadlock.
    email = accounts.get_user(user_id).email
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    user = accounts.get_user(user_id, for_update=True)

    grants = db.session.scalars(select(AppleGrant).where(AppleGrant.user_id == user_id))
    apple_grants = [[grant.client_id, grant.refresh_token] for grant in grants]
    db.session.add(AccountCleanup(user_id=user_id, apple_grants=apple_grants))
    sessions.revoke_all_sessions(user_id)
    db.session.delete(user)


def list_pending_cleanups() -> Sequence[UUID]:
    return db.session.scalars(select(AccountCleanup.user_id)).all()


def run_cleanup(user_id: UUID) -> None:
    cleanup = db.session.get(AccountCleanup, user_id, with_for_update=True)
    if cleanup is None:
        return
    files.delete_owner_directory(user_id)
    for client_id, refresh_token in cleanup.apple_grants:
        revoke_apple_grant(client_id, refresh_token)
    db.session.delete(cleanup)


def revoke_apple_grant(client_id: str, refresh_token: str) -> None:
    try:
        apple_client.revoke_refresh_token(client_id, refresh_token)
    except httpx.HTTPStatusError as error:
        if error.response.status_code != HTTPStatus.BAD_REQUEST:
            raise
        # A retry would be refused too, and would keep the token stored indefinitely.
        logger.error("Apple refused the revocation for %s: %s", client_id, error.response.text)
