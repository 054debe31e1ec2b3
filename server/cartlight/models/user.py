from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from cartlight.extensions import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # The last value handed to one of the user's synced rows; pull cursors refer to it.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
