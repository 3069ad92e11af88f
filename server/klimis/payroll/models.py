from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import TenantModel, build_foreign_key


class PayslipStatus(StrEnum):
    DRAFT = auto()
    PAID = auto()


class Payslip(TenantModel):
    __tablename__ = "payslips"
    __table_args__ = (build_foreign_key("staff_id", "staff"),)

    staff_id: Mapped[UUID]
    status: Mapped[PayslipStatus] = mapped_column(default=PayslipStatus.DRAFT)
    period_from: Mapped[date]
    period_to: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class EarningMixin:
    """Columns of an amount that a barber earns from a sale: a line's commission, or a tip."""

    # Copied from the sale, which a barber cannot read and a report need not join.
    branch_id: Mapped[UUID]
    business_date: Mapped[date]
    created_at: Mapped[datetime]
    voided: Mapped[bool] = mapped_column(default=False)

    # The payslip that paid the amount, and the one that took it back after a later void.
    payslip_id: Mapped[UUID | None]
    reversal_payslip_id: Mapped[UUID | None]


class Tip(EarningMixin, TenantModel):
    __tablename__ = "tips"
    __table_args__ = (
        build_foreign_key("transaction_id", "transactions"),
        build_foreign_key("barber_id", "staff"),
        build_foreign_key("payslip_id", "payslips"),
        build_foreign_key("reversal_payslip_id", "payslips"),
        UniqueConstraint("business_id", "transaction_id"),
        Index(None, "business_id", "barber_id", "business_date"),
        CheckConstraint("amount > 0", name="amount_is_positive"),
    )

    transaction_id: Mapped[UUID]
    barber_id: Mapped[UUID]
    amount: Mapped[int]
