from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key, build_sparse_index
from klimis.shifts.voiding import VoidableMixin


class CashDirection(StrEnum):
    IN = auto()
    OUT = auto()


class CashCategory(StrEnum):
    EXPENSE = auto()
    STOCK_PURCHASE = auto()
    BANK_DEPOSIT = auto()
    CASH_REPLENISHMENT = auto()
    REFUND = auto()
    TIP_PAYOUT = auto()
    SALARY_ADVANCE = auto()
    # A date's commission, tips and top-up. The payslip lists it as already paid.
    WAGE_PAYOUT = auto()
    # A payslip's net pay, which affects only the drawer.
    PAYSLIP_PAYMENT = auto()


class CashMovement(VoidableMixin, SyncedMixin, TenantModel):
    __tablename__ = "cash_movements"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("cashier_id", "staff"),
        build_foreign_key("staff_id", "staff"),
        build_foreign_key("voided_by_id", "staff"),
        build_foreign_key("payslip_id", "payslips"),
        build_sparse_index("payslip_id"),
        Index(None, "business_id", "shift_id"),
        Index(None, "business_id", "business_date"),
        Index(
            "ix_cash_movements_recipient",
            "business_id",
            "staff_id",
            "business_date",
            "created_at",
            "id",
        ),
        Index(
            "ix_cash_movements_unsettled",
            "business_id",
            "staff_id",
            postgresql_where=text("staff_id IS NOT NULL AND payslip_id IS NULL"),
        ),
        Index(
            "ix_cash_movements_refund", "business_id", postgresql_where=text("category = 'refund'")
        ),
        CheckConstraint("amount > 0", name="amount_is_positive"),
        CheckConstraint(
            "staff_id IS NOT NULL OR category NOT IN ('tip_payout', 'salary_advance')",
            name="payout_has_recipient",
        ),
        CheckConstraint(
            "category <> 'wage_payout' OR (staff_id IS NOT NULL AND wage_date IS NOT NULL)",
            name="wage_has_recipient_and_date",
        ),
    )

    branch_id: Mapped[UUID]
    cashier_id: Mapped[UUID]
    direction: Mapped[CashDirection]
    category: Mapped[CashCategory]
    amount: Mapped[int]
    note: Mapped[str] = mapped_column(default="")
    # The recipient of a tip payout, a wage payout or a salary advance.
    staff_id: Mapped[UUID | None]
    # The date whose earnings a wage payout pays.
    wage_date: Mapped[date | None]
    payslip_id: Mapped[UUID | None]
    # Recorded from review after the shift closed, so outside the shift's stored summary.
    is_adjustment: Mapped[bool] = mapped_column(default=False)
    business_date: Mapped[date]
    created_at: Mapped[datetime]
    # When the server stored the row. Release 1.0 did not record it.
    received_at: Mapped[datetime | None] = mapped_column(default=get_current_time)

    @property
    def signed_amount(self) -> int:
        return self.amount if self.direction is CashDirection.IN else -self.amount

    @hybrid_property
    def deleted(self) -> bool:
        """Devices get a tombstone for a voided movement, which release 1.0 also understands."""
        return self.voided_at != None  # noqa: E711 (also an SQL expression)


IS_MOVEMENT_COUNTED = CashMovement.voided_at.is_(None)
