from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import Base, SyncedMixin


class Business(SyncedMixin, Base):
    __tablename__ = "businesses"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    receipt_footer: Mapped[str] = mapped_column(default="")
    points_per_amount: Mapped[int] = mapped_column(default=10_000)
    point_value: Mapped[int] = mapped_column(default=100)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SyncCounter(Base):
    """The version of the business's latest write. Its row lock is the business's write lock."""

    __tablename__ = "sync_counters"

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"), primary_key=True)
    version: Mapped[int] = mapped_column(default=0)
