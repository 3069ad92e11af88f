from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import TenantModel


class PictureKind(StrEnum):
    ITEM = auto()
    STAFF = auto()
    LOGO = auto()
    QRIS = auto()


class Picture(TenantModel):
    """Immutable, so that a cache never needs to revalidate it."""

    __tablename__ = "pictures"

    kind: Mapped[PictureKind]
    width: Mapped[int]
    height: Mapped[int]
    media_type: Mapped[str]
    content: Mapped[bytes] = mapped_column(deferred=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
