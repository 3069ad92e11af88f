from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key


class ShiftStatus(StrEnum):
    OPEN = auto()
    # Finished, but no count has arrived. It still accepts the entries that a device has queued.
    UNCOUNTED = auto()
    CLOSED = auto()


class Shift(SyncedMixin, TenantModel):
    __tablename__ = "shifts"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("cashier_id", "staff"),
        build_foreign_key("closed_by_id", "staff"),
        Index(
            "uq_shifts_one_open",
            "business_id",
            "cashier_id",
            "branch_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(
            "uq_shifts_one_shared_open",
            "business_id",
            "branch_id",
            unique=True,
            postgresql_where=text("is_shared AND status = 'open'"),
        ),
        Index(
            "ix_shifts_shared", "business_id", "sync_version", postgresql_where=text("is_shared")
        ),
        Index(
            "ix_shifts_uncounted",
            "business_id",
            "cashier_id",
            postgresql_where=text("status = 'uncounted'"),
        ),
        Index(None, "business_id", "business_date", "opened_at", "id"),
        Index(None, "business_id", "branch_id", "opened_at"),
        Index(None, "business_id", "branch_id", "closed_at"),
        Index(None, "business_id", "cashier_id", "sync_version"),
        CheckConstraint("opening_cash >= 0", name="opening_cash_is_not_negative"),
        CheckConstraint(
            "(status = 'closed') = (closing_summary IS NOT NULL)", name="closed_has_summary"
        ),
    )

    branch_id: Mapped[UUID]
    # Who opened the shift.
    cashier_id: Mapped[UUID]
    cashier_name: Mapped[str]
    is_shared: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Who could sell in a shared shift when it closed. A policy hides it from other cashiers.
    member_ids: Mapped[list[UUID]] = mapped_column(default=list, server_default="{}")
    status: Mapped[ShiftStatus] = mapped_column(default=ShiftStatus.OPEN)
    business_date: Mapped[date]
    opened_at: Mapped[datetime]
    opening_cash: Mapped[int]
    # The shift into which this one was first merged, and whose id its phone still sends.
    separated_from_id: Mapped[UUID | None]
    closed_at: Mapped[datetime | None]
    closed_by_id: Mapped[UUID | None]
    close_reason: Mapped[str | None]
    counted_cash: Mapped[int | None]
    # The part of `counted_cash` that stayed in the drawer. Release 1.0 does not send it.
    left_cash: Mapped[int | None]
    # Stored at closing. Only the separation of a merged shift replaces it.
    closing_summary: Mapped[dict[str, Any] | None]
    # The replacements of `closing_summary`, by the ISO time of the opening from which each sums.
    later_summaries: Mapped[dict[str, Any] | None]
    # The opening from which `closing_summary` sums. An earlier one can arrive after the close.
    closing_opened_at: Mapped[datetime | None]
    closing_opening_cash: Mapped[int | None]

    # On a closed shift, a trigger lets a request change only these four columns, and replace the
    # opening with an earlier one.
    adjusted_summary: Mapped[dict[str, Any] | None]
    # A later count, recorded from review.
    recounted_cash: Mapped[int | None]
    # The time of the latest count. Cash that moved after it is not part of the expected cash.
    counted_at: Mapped[datetime | None]
    # The other openings of a merge that involved a 1.0 phone, as cash by ISO time.
    merged_openings: Mapped[dict[str, Any] | None]

    @property
    def is_closed(self) -> bool:
        return self.status is ShiftStatus.CLOSED

    @property
    def latest_summary(self) -> dict[str, Any] | None:
        return self.adjusted_summary or self.closing_summary

    @property
    def latest_counted_cash(self) -> int | None:
        return self.counted_cash if self.recounted_cash is None else self.recounted_cash

    def is_usable_by(self, staff_id: UUID) -> bool:
        return self.is_shared or self.cashier_id == staff_id

    def is_after_count(self, entry_time: datetime) -> bool:
        return self.counted_at is not None and entry_time > self.counted_at
