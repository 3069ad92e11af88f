from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key


class StockLevel(SyncedMixin, TenantModel):
    __tablename__ = "stock_levels"
    __table_args__ = (
        build_foreign_key("service_id", "services"),
        build_foreign_key("branch_id", "branches"),
        UniqueConstraint("business_id", "branch_id", "service_id"),
    )

    service_id: Mapped[UUID]
    branch_id: Mapped[UUID]
    # Always the sum of the movements. It can be negative, since stock never blocks a sale.
    quantity: Mapped[int]
    # The time of the latest count, which a sale made before it no longer changes.
    counted_at: Mapped[datetime | None]


class StockReason(StrEnum):
    RECEIVE = auto()
    COUNT = auto()
    SALE = auto()
    VOID = auto()
    REFUND = auto()
    REFUND_VOID = auto()


class StockMovement(TenantModel):
    __tablename__ = "stock_movements"
    __table_args__ = (
        build_foreign_key("service_id", "services"),
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("transaction_id", "transactions"),
        build_foreign_key("staff_id", "staff"),
        Index(
            "ix_stock_movements_history",
            "business_id",
            "service_id",
            "branch_id",
            "created_at",
            "id",
        ),
        Index(None, "business_id", "transaction_id"),
    )

    service_id: Mapped[UUID]
    branch_id: Mapped[UUID]
    delta: Mapped[int]
    reason: Mapped[StockReason]
    # What a count found. Its `delta` is the difference from the level at that time, which a
    # sale that arrives late revises.
    counted_quantity: Mapped[int | None]
    note: Mapped[str] = mapped_column(default="")
    transaction_id: Mapped[UUID | None]
    staff_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
