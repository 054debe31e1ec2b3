from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from cartlight.models.user import OwnedRow


class ContributionRow(OwnedRow):
    """Holds a copy of what the user agreed to publish, so that later edits are not sent."""

    __tablename__ = "contributions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["owner_id", "product_id"], ["products.owner_id", "products.id"], ondelete="CASCADE"
        ),
    )

    product_id: Mapped[UUID]
    barcode: Mapped[str]
    name: Mapped[str]
    brand: Mapped[str | None]
    image_key: Mapped[UUID | None]
    language: Mapped[str]
    status: Mapped[str] = mapped_column(default="pending")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    sent_at: Mapped[datetime | None]
