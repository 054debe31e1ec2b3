from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from cartlight.models.user import OwnedRow


class StoredImage(OwnedRow):
    """An uploaded file. `id` is its image key."""

    __tablename__ = "images"

    byte_count: Mapped[int]
    uploaded_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The row outlives the file, to distinguish a deleted image from one still to be uploaded.
    is_deleted: Mapped[bool] = mapped_column(default=False)
