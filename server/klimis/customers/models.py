from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key, build_sparse_index


class Customer(SyncedMixin, TenantModel):
    __tablename__ = "customers"
    __table_args__ = (
        build_foreign_key("merged_into_id", "customers"),
        build_sparse_index("merged_into_id"),
        Index(None, "business_id", "sync_version", "id"),
        Index(None, "business_id", "normalized_name", "id"),
        Index(None, "business_id", "phone", "normalized_name"),
        Index(None, "business_id", "import_key"),
    )

    name: Mapped[str]
    normalized_name: Mapped[str]
    phone: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    # Always the sum of the customer's ledger entries.
    points_balance: Mapped[int] = mapped_column(default=0)
    visit_count: Mapped[int] = mapped_column(default=0)
    last_visit_at: Mapped[datetime | None]
    # Of paid sales, net of refunds.
    total_spent: Mapped[int] = mapped_column(server_default="0")
    # Stored so that a device can check a once-per-customer voucher offline.
    used_voucher_ids: Mapped[list[UUID]] = mapped_column(server_default="{}")
    last_messaged_at: Mapped[datetime | None]
    # Includes voided sales. Stored because a cashier's row policy hides most past sales.
    has_sales: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)
    # A tombstone: a sale that was made offline before the deletion can still reference the row.
    deleted: Mapped[bool] = mapped_column(default=False)
    # On the tombstone of a merged duplicate: the customer who took over its sales and points.
    merged_into_id: Mapped[UUID | None]
    # Every duplicate that led to this customer. Devices keep no tombstones, so they read this.
    merged_ids: Mapped[list[UUID]] = mapped_column(server_default="{}")
    # The name and phone at the time of the import, by which the same row matches after any edit.
    import_key: Mapped[str | None]
    # The last notes that an import wrote. While `notes` differs, imports leave it alone.
    imported_notes: Mapped[str] = mapped_column(server_default="")
    # What `last_visit_at` returns to when every later sale is voided.
    imported_last_visit_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class PointsReason(StrEnum):
    EARN = auto()
    REDEEM = auto()
    VOID_REVERSAL = auto()
    OPENING_BALANCE = auto()
    REFUND = auto()
    REFUND_VOID = auto()
    CORRECTION = auto()


class PointsLedgerEntry(TenantModel):
    __tablename__ = "points_ledger"
    __table_args__ = (
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("transaction_id", "transactions"),
        Index(None, "business_id", "customer_id", "created_at", "id"),
    )

    customer_id: Mapped[UUID]
    transaction_id: Mapped[UUID | None]
    delta: Mapped[int]
    reason: Mapped[PointsReason]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
