from contextlib import suppress
from uuid import UUID

from celery import shared_task

from cartlight.errors import AccountDeletedError
from cartlight.extensions import db
from cartlight.services.media import images


@shared_task
def delete_orphaned_images(owner_id: UUID, image_keys: list[UUID]) -> None:
    with suppress(AccountDeletedError):
        images.delete_orphans(owner_id, image_keys)
        db.session.commit()


@shared_task
def prune_orphaned_images() -> None:
    for owner_id, image_keys in images.find_expired_orphans().items():
        delete_orphaned_images.delay(owner_id, list(image_keys))
