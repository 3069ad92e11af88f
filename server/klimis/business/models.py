from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import Base, SyncedMixin, TenantModel


def build_picture_key(column_name: str) -> ForeignKeyConstraint:
    """A picture also refers to its business. `use_alter` keeps the tables sortable."""
    return ForeignKeyConstraint(
        ["id", column_name], ["pictures.business_id", "pictures.id"], use_alter=True
    )


class Business(SyncedMixin, Base):
    __tablename__ = "businesses"
    __table_args__ = (build_picture_key("logo_id"), build_picture_key("qris_picture_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    receipt_footer: Mapped[str] = mapped_column(default="")
    points_per_amount: Mapped[int] = mapped_column(default=10_000)
    point_value: Mapped[int] = mapped_column(default=100)
    # A manual discount or a cash out above its limit is flagged, never rejected.
    discount_limit_pct: Mapped[Decimal] = mapped_column(server_default="50")
    cash_out_limit: Mapped[int] = mapped_column(server_default="200000")
    shares_notes_with_barbers: Mapped[bool] = mapped_column(default=False, server_default="false")
    logo_id: Mapped[UUID | None]
    qris_picture_id: Mapped[UUID | None]
    bank_name: Mapped[str | None]
    bank_account_number: Mapped[str | None]
    bank_account_holder: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SyncCounter(Base):
    """The version of the business's latest write. Its row lock is the business's write lock."""

    __tablename__ = "sync_counters"

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"), primary_key=True)
    version: Mapped[int] = mapped_column(default=0)

    # The `track_write` trigger maintains the remaining columns.
    written_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Differs from `get_database_identity()` between a restore and the next write.
    database_identity: Mapped[str] = mapped_column(server_default=func.get_database_identity())
    # The latest restore.
    restore_id: Mapped[UUID | None]
    # When PostgreSQL had last started as of the latest write, and the version that it started with.
    startup_time: Mapped[datetime | None]
    startup_version: Mapped[int] = mapped_column(server_default="0")


class Restore(TenantModel):
    """A restore from a backup, which lost the business's writes after `backup_at`."""

    __tablename__ = "restores"

    # The business's last write that the backup holds.
    backup_at: Mapped[datetime]
    restored_at: Mapped[datetime]
