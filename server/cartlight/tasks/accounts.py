from uuid import UUID

import httpx
from celery import shared_task

from cartlight.extensions import db
from cartlight.services import accounts
from cartlight.services.auth import apple_client, provider_sign_in, sessions
from cartlight.tasks import REDACTED_ARGUMENTS
from cartlight.tasks.media import delete_media_of_deleted_account


@shared_task(autoretry_for=(httpx.HTTPError,), retry_backoff=30, max_retries=20)
def revoke_apple_grant(client_id: str, refresh_token: str) -> None:
    apple_client.revoke_refresh_token(client_id, refresh_token)


def delete_account_and_enqueue_cleanup(user_id: UUID) -> None:
    """Delete and commit. Tasks are enqueued first, so that nothing is deleted if Redis is down."""
    user = accounts.get_user(user_id, for_update=True)
    delete_media_of_deleted_account.delay(user_id)
    for grant in provider_sign_in.list_apple_grants(user_id):
        revoke_apple_grant.apply_async(  # type: ignore[call-arg]
            (grant.client_id, grant.refresh_token), argsrepr=REDACTED_ARGUMENTS
        )
    sessions.revoke_all_sessions(user_id)
    accounts.delete_user(user)
    db.session.commit()
