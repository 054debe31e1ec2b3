import logging
from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

import kombu.exceptions
from celery import shared_task

from cartlight.errors import AccountDeletedError
from cartlight.extensions import db
from cartlight.services import accounts
from cartlight.services.media import files, images

logger = logging.getLogger(__name__)


@shared_task
def delete_orphaned_images(owner_id: UUID, image_keys: list[UUID]) -> None:
    with suppress(AccountDeletedError):
        images.delete_orphans(owner_id, image_keys)
        db.session.commit()


def enqueue_image_deletion(owner_id: UUID, image_keys: Iterable[UUID]) -> None:
    try:
        delete_orphaned_images.delay(owner_id, list(image_keys))
    except kombu.exceptions.OperationalError:
        logger.warning("Redis is unavailable; prune_orphaned_media will delete the images")


@shared_task
def delete_media_of_deleted_account(user_id: UUID) -> None:
    try:
        # The lock waits for the deleting transaction, which enqueues this task before its commit.
        accounts.get_user(user_id, for_update=True)
    except AccountDeletedError:
        files.delete_owner_directory(user_id)
