from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cartlight.extensions import Base

UserReference = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Only an address whose ownership was proven, by a code or by the identity provider.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # The last value handed to one of the user's synced rows; pull cursors refer to it.
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class OwnedRow(Base):
    """A row with a client-chosen id. The owner is in the primary key, so ids cannot collide."""

    __abstract__ = True

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class AccountCleanup(Base):
    """Work outside the database that a deleted account still needs. Removed once it is done."""

    __tablename__ = "account_cleanups"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Pairs of client ID and refresh token.
    apple_grants: Mapped[list[list[str]]] = mapped_column(JSONB)
