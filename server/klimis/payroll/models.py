from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from klimis.clock import get_current_time
from klimis.database.base import TenantModel, build_foreign_key, build_sparse_index
from klimis.payroll.periods import Period
from klimis.staff.models import Staff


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


class EarlierPay(StrEnum):
    """What became of the amounts dated before a person's first payslip."""

    UNPAID = auto()
    # Paid outside Klimis, but the advances are still owed.
    EARNINGS_PAID = auto()
    # Paid outside Klimis, with the advances from the drawer deducted.
    ALL_SETTLED = auto()


class Payslip(TenantModel):
    """A draft stores no amounts and settles nothing. Payment does both, once."""

    __tablename__ = "payslips"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        Index(None, "business_id", "period_to", "created_at", "id"),
        Index(None, "business_id", "staff_id", "period_to", "created_at", "id"),
        # The profit report compares each drawer expense with the payslips of its amount.
        Index(None, "business_id", "net_pay"),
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
    stored_staff_name: Mapped[str] = mapped_column("staff_name")
    status: Mapped[PayslipStatus] = mapped_column(default=PayslipStatus.DRAFT)
    period_from: Mapped[date]
    period_to: Mapped[date]
    # Null until an Admin sets it, which counts as unpaid.
    earlier_pay: Mapped[EarlierPay | None]
    # Ignores the instalment, and includes the advances dated after the period.
    deducts_all_advances: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    paid_at: Mapped[datetime | None]
    paid_by_name: Mapped[str | None]
    net_pay: Mapped[int | None]
    # Remaining debt minus brought forward. Its sum over a person's payslips is what they owe.
    debt_delta: Mapped[int] = mapped_column(default=0)
    breakdown: Mapped[dict[str, Any] | None]

    adjustments: Mapped[list[PayslipAdjustment]] = relationship(
        order_by=PayslipAdjustment.created_at, cascade="all, delete-orphan"
    )

    payee: Mapped[Staff] = relationship(viewonly=True, lazy="selectin")

    @property
    def staff_name(self) -> str:
        return self.stored_staff_name if self.is_paid else self.payee.name

    @property
    def skips_earlier_earnings(self) -> bool:
        return self.earlier_pay in (EarlierPay.EARNINGS_PAID, EarlierPay.ALL_SETTLED)

    @property
    def period(self) -> Period:
        return Period(self.period_from, self.period_to)

    @property
    def is_paid(self) -> bool:
        return self.status is PayslipStatus.PAID


class Advance(TenantModel):
    """An advance from outside a drawer. One from a drawer is a `salary_advance` cash movement."""

    __tablename__ = "advances"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        build_foreign_key("payslip_id", "payslips"),
        Index(
            "ix_advances_recipient", "business_id", "staff_id", "business_date", "created_at", "id"
        ),
        Index(None, "business_id", "payslip_id"),
        CheckConstraint("amount > 0", name="amount_is_positive"),
    )

    staff_id: Mapped[UUID]
    amount: Mapped[int]
    # As agreed with this advance. Payslips follow `PaySettings.advance_instalment`.
    instalment: Mapped[int | None]
    note: Mapped[str]
    business_date: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_by_name: Mapped[str]
    payslip_id: Mapped[UUID | None]
    void_reason: Mapped[str | None]
    voided_at: Mapped[datetime | None]
    voided_by_name: Mapped[str | None]


class PayBalance(StrEnum):
    COMMISSION = auto()
    TIP = auto()
    ADVANCE = auto()
    WAGE = auto()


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
        Index(
            "ix_pay_corrections_unsettled",
            "business_id",
            "staff_id",
            postgresql_where=text("payslip_id IS NULL"),
        ),
        build_sparse_index("payslip_id"),
    )

    staff_id: Mapped[UUID]
    balance: Mapped[PayBalance]
    cause: Mapped[PayCorrectionCause]
    # Negative for a deduction.
    amount: Mapped[int]
    receipt_no: Mapped[str | None]
    item_name: Mapped[str | None]
    # Null for an advance from outside a drawer.
    branch_id: Mapped[UUID | None]
    # The date of the sale, refund or payout, so that a payslip that includes it includes this row.
    business_date: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    payslip_id: Mapped[UUID | None]
