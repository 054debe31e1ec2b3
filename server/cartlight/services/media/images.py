"""The life cycle of uploads. Writers lock the owner, which also orders them with pushes."""

from collections.abc import Sequence
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import exists, func, select, update

from cartlight.errors import AccountLimitReachedError, NotFoundError
from cartlight.extensions import db
from cartlight.models.media import StoredImage
from cartlight.models.records import ProductRow
from cartlight.services import accounts
from cartlight.services.media import files

MAX_BYTES_PER_ACCOUNT = 2 * 1024**3
# An upload can precede the op that refers to it by as long as a phone stays offline.
ORPHAN_GRACE_PERIOD = timedelta(days=90)

IS_ORPHAN = ~StoredImage.is_deleted & ~exists().where(
    ProductRow.owner_id == StoredImage.owner_id, ProductRow.image_key == StoredImage.id
)


def store_image(owner_id: UUID, image_key: UUID, content: bytes) -> None:
    """Store `content`, unless `image_key` was used before: an image never changes."""
    accounts.get_user(owner_id, for_update=True)
    if db.session.get(StoredImage, (owner_id, image_key)) is not None:
        return
    if count_stored_bytes(owner_id) + len(content) > MAX_BYTES_PER_ACCOUNT:
        raise AccountLimitReachedError(
            f"An account holds at most {MAX_BYTES_PER_ACCOUNT} bytes of images"
        )
    files.write_file_atomically(files.get_image_path(owner_id, image_key), content)
    db.session.add(StoredImage(owner_id=owner_id, id=image_key, byte_count=len(content)))


def count_stored_bytes(owner_id: UUID) -> int:
    statement = select(func.sum(StoredImage.byte_count)).where(
        StoredImage.owner_id == owner_id, ~StoredImage.is_deleted
    )
    return db.session.scalar(statement) or 0


def get_stored_path(owner_id: UUID, image_key: UUID) -> Path:
    path = files.get_image_path(owner_id, image_key)
    if not path.is_file():
        raise NotFoundError(f"imageKey {image_key} does not exist")
    return path


def find_deleted_keys(owner_id: UUID, image_keys: Sequence[UUID]) -> set[UUID]:
    if not image_keys:
        return set()
    statement = select(StoredImage.id).where(
        StoredImage.owner_id == owner_id, StoredImage.id.in_(image_keys), StoredImage.is_deleted
    )
    return set(db.session.scalars(statement))


def delete_orphans(owner_id: UUID, image_keys: Sequence[UUID]) -> None:
    """Delete those of `image_keys` to which no product refers."""
    accounts.get_user(owner_id, for_update=True)
    deleted_keys = db.session.scalars(
        update(StoredImage)
        .where(StoredImage.owner_id == owner_id, StoredImage.id.in_(image_keys), IS_ORPHAN)
        .values(is_deleted=True)
        .returning(StoredImage.id)
    )
    for image_key in deleted_keys:
        files.get_image_path(owner_id, image_key).unlink(missing_ok=True)


def find_expired_orphans() -> dict[UUID, Sequence[UUID]]:
    """Return, by owner, the keys of unreferenced images whose grace period is over."""
    statement = (
        select(StoredImage.owner_id, func.array_agg(StoredImage.id))
        .where(IS_ORPHAN, StoredImage.uploaded_at < func.now() - ORPHAN_GRACE_PERIOD)
        .group_by(StoredImage.owner_id)
    )
    return dict(db.session.execute(statement).all())
