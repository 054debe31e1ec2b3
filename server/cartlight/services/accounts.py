from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cartlight.errors import AccountDeletedError
from cartlight.extensions import db
from cartlight.models.records import ProfileRow
from cartlight.models.user import User

DEFAULT_CURRENCY = "EUR"


def lock_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email).with_for_update())


def get_or_create_user(email: str | None, currency: str | None) -> User:
    """Return the account of the proven address `email`. Without an address, always create one."""
    user = db.session.scalar(
        insert(User).values(email=email, revision=1).on_conflict_do_nothing().returning(User)
    )
    if user is None:
        return db.session.scalars(select(User).where(User.email == email)).one()
    profile = ProfileRow(
        owner_id=user.id,
        id=user.id,
        revision=user.revision,
        updated_at=user.created_at,
        field_timestamps={},
        language="system",
        currency=currency or DEFAULT_CURRENCY,
        contribute_opt_in=False,
    )
    db.session.add(profile)
    return user


def get_user(user_id: UUID, *, for_update: bool = False) -> User:
    """With `for_update`, lock the row until commit, which serializes writes to the account."""
    user = db.session.get(
        User, user_id, with_for_update=for_update or None, populate_existing=for_update
    )
    if user is None:
        raise AccountDeletedError(f"User {user_id} does not exist")
    return user
