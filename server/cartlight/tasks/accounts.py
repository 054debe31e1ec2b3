from uuid import UUID

from celery import shared_task

from cartlight.extensions import db
from cartlight.services import account_deletion


@shared_task
def clean_up_account(user_id: UUID) -> None:
    account_deletion.run_cleanup(user_id)
    db.session.commit()


@shared_task
def retry_account_cleanups() -> None:
    for user_id in account_deletion.list_pending_cleanups():
        clean_up_account.delay(user_id)
