"""Scheduled jobs. They also finish the work of tasks that failed or were lost."""

from celery import shared_task

from cartlight.extensions import db
from cartlight.services import contributions
from cartlight.services.auth import codes, sessions
from cartlight.services.media import images
from cartlight.services.sync import push
from cartlight.tasks.media import delete_media_of_deleted_account, enqueue_image_deletion


@shared_task
def prune_expired_rows() -> None:
    codes.prune_expired_codes()
    sessions.prune_expired_sessions()
    push.prune_applied_ops()
    contributions.fail_stale_contributions()
    db.session.commit()


@shared_task
def prune_orphaned_media() -> None:
    for owner_id, image_keys in images.find_expired_orphans().items():
        enqueue_image_deletion(owner_id, image_keys)
    for user_id in images.find_deleted_owners():
        delete_media_of_deleted_account.delay(user_id)
