from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cartlight.extensions import Base
from cartlight.models.user import UserReference


class Identity(Base):
    """A Google or Apple account that signs in as the user."""

    __tablename__ = "identities"

    provider: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference]


class AppleGrant(Base):
    """Apple's refresh token for one client ID, stored only to revoke it on account deletion."""

    __tablename__ = "apple_grants"

    subject: Mapped[str] = mapped_column(primary_key=True)
    client_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference]
    refresh_token: Mapped[str]


class SignInCode(Base):
    """The latest one-time code of an address, which need not have an account."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class DeviceSession(Base):
    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserReference]
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    """A valid refresh token: the session's last used one, or a successor issued for it."""

    __tablename__ = "refresh_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token_hash: Mapped[str] = mapped_column(primary_key=True)
    predecessor_hash: Mapped[str | None]
