from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from klimis.clock import get_current_time
from klimis.database.base import Base, TenantModel, build_foreign_key, build_sparse_index
from klimis.payroll.periods import Period


class PaySettings(Base):
    """Separate from `Staff`, whose rows every colleague can read."""

    __tablename__ = "pay_settings"
    __table_args__ = (build_foreign_key("staff_id", "staff"),)

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    monthly_base_pay: Mapped[int]
    daily_allowance: Mapped[int]


class PayslipAdjustment(TenantModel):
    __tablename__ = "payslip_adjustments"
    __table_args__ = (
        build_foreign_key("payslip_id", "payslips"),
        Index(None, "business_id", "payslip_id"),
    )

    payslip_id: Mapped[UUID]
    label: Mapped[str]
    # Negative for a deduction.
    amount: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class PayslipStatus(StrEnum):
    DRAFT = auto()
    PAID = auto()


class Payslip(TenantModel):
    """A draft stores no amounts and settles nothing. Payment does both, once."""

    __tablename__ = "payslips"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        Index(None, "business_id", "period_to", "created_at", "id"),
        Index(None, "business_id", "staff_id", "period_to", "created_at", "id"),
        # Two drafts of one person would both show the same unsettled amounts.
        Index(
            "uq_payslips_one_draft",
            "business_id",
            "staff_id",
            unique=True,
            postgresql_where=text("status = 'draft'"),
        ),
        CheckConstraint("period_to >= period_from", name="dates_are_ordered"),
        CheckConstraint("net_pay >= 0", name="net_pay_is_not_negative"),
        CheckConstraint("(status = 'paid') = (net_pay IS NOT NULL)", name="paid_has_net_pay"),
    )

    staff_id: Mapped[UUID]
    staff_name: Mapped[str]
    status: Mapped[PayslipStatus] = mapped_column(default=PayslipStatus.DRAFT)
    period_from: Mapped[date]
    period_to: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    paid_at: Mapped[datetime | None]
    paid_by_name: Mapped[str | None]
    net_pay: Mapped[int | None]
    # Carried forward minus brought forward. Its sum over a person's payslips is what they owe.
    debt_delta: Mapped[int] = mapped_column(default=0)
    breakdown: Mapped[dict[str, Any] | None]

    adjustments: Mapped[list[PayslipAdjustment]] = relationship(
        order_by=PayslipAdjustment.created_at, cascade="all, delete-orphan"
    )

    @property
    def period(self) -> Period:
        return Period(self.period_from, self.period_to)

    @property
    def is_paid(self) -> bool:
        return self.status is PayslipStatus.PAID


class DailyPayKind(StrEnum):
    BASE_PAY = auto()
    ALLOWANCE = auto()


class PaidDay(Base):
    """A date whose base pay or allowance is paid. The primary key prevents a second payment."""

    __tablename__ = "paid_days"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        build_foreign_key("payslip_id", "payslips"),
        Index(None, "business_id", "payslip_id"),
    )

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[DailyPayKind] = mapped_column(primary_key=True)
    business_date: Mapped[date] = mapped_column(primary_key=True)
    payslip_id: Mapped[UUID]


class PayBalance(StrEnum):
    COMMISSION = auto()
    TIP = auto()
    ADVANCE = auto()


class PayCorrectionCause(StrEnum):
    BARBER_CHANGED = auto()
    REFUND = auto()
    REFUND_VOIDED = auto()
    PAYOUT_VOIDED = auto()


class PayCorrection(TenantModel):
    """An amount that a change to a sale or to a payout adds to a person's next payslip."""

    __tablename__ = "pay_corrections"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        build_foreign_key("payslip_id", "payslips"),
        Index(None, "business_id", "staff_id", "created_at", "id"),
        build_sparse_index("payslip_id"),
    )

    staff_id: Mapped[UUID]
    balance: Mapped[PayBalance]
    cause: Mapped[PayCorrectionCause]
    # Negative for a deduction.
    amount: Mapped[int]
    receipt_no: Mapped[str | None]
    item_name: Mapped[str | None]
    branch_id: Mapped[UUID]
    # The date of the sale, refund or payout, so that a payslip that includes it includes this row.
    business_date: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    payslip_id: Mapped[UUID | None]
