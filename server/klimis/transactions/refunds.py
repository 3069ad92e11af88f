from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key
from klimis.shifts.voiding import VoidableMixin
from klimis.transactions.payments import PaymentMethod


class RefundStatus(StrEnum):
    PAID = auto()
    # Entered by mistake: the money never left.
    VOID = auto()
    # The money left, but the refund is out of the reports together with its sale.
    SALE_VOIDED = auto()


class RefundLine(TenantModel):
    """Units of one line of the sale. The amounts are positive."""

    __tablename__ = "refund_lines"
    __table_args__ = (
        build_foreign_key("refund_id", "refunds"),
        build_foreign_key("line_id", "transaction_lines"),
        build_foreign_key("barber_id", "staff"),
        UniqueConstraint("business_id", "refund_id", "line_index"),
        Index(
            "ix_refund_lines_barber",
            "business_id",
            "barber_id",
            "business_date",
            "created_at",
            "id",
        ),
        CheckConstraint("qty > 0", name="qty_is_positive"),
    )

    refund_id: Mapped[UUID]
    line_id: Mapped[UUID]
    qty: Mapped[int] = mapped_column(SmallInteger)
    net_amount: Mapped[int]
    commission_amount: Mapped[int]

    # Copied from the sale's line, which the paying cashier may be unable to read.
    line_index: Mapped[int] = mapped_column(SmallInteger)
    service_id: Mapped[UUID]
    name: Mapped[str]
    unit_price: Mapped[int]
    barber_id: Mapped[UUID | None]
    barber_name: Mapped[str | None]
    commission_pct: Mapped[Decimal]
    commission_per_unit: Mapped[int | None]

    # Copied from the refund, which a barber cannot read.
    branch_id: Mapped[UUID]
    business_date: Mapped[date]
    created_at: Mapped[datetime]
    voided: Mapped[bool] = mapped_column(default=False)


class Refund(VoidableMixin, SyncedMixin, TenantModel):
    """Money paid back for items of a sale. It counts in the shift and on the day that paid it."""

    __tablename__ = "refunds"
    __table_args__ = (
        build_foreign_key("transaction_id", "transactions"),
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("cashier_id", "staff"),
        build_foreign_key("created_by_id", "staff"),
        build_foreign_key("voided_by_id", "staff"),
        Index(None, "business_id", "transaction_id"),
        Index(None, "business_id", "shift_id"),
        Index(None, "business_id", "business_date", "created_at", "id"),
        CheckConstraint("amount >= 0", name="amount_is_not_negative"),
    )

    transaction_id: Mapped[UUID]
    # The sale's number.
    receipt_no: Mapped[str]
    branch_id: Mapped[UUID]
    # The cashier of the shift that paid the refund.
    cashier_id: Mapped[UUID]
    cashier_name: Mapped[str]
    method: Mapped[PaymentMethod]
    amount: Mapped[int]
    # The shares of the sale's `points_earned` and `points_redeemed`.
    points_reversed: Mapped[int]
    points_returned: Mapped[int]
    restock: Mapped[bool]
    reason: Mapped[str]
    status: Mapped[RefundStatus]

    created_by_id: Mapped[UUID]
    created_by_name: Mapped[str]
    created_at: Mapped[datetime]
    business_date: Mapped[date]
    business_hour: Mapped[int] = mapped_column(SmallInteger)

    lines: Mapped[list[RefundLine]] = relationship(order_by=RefundLine.line_index, lazy="selectin")

    @property
    def cash_amount(self) -> int:
        return self.amount if self.method is PaymentMethod.CASH else 0


IS_REFUND_PAID = Refund.status == RefundStatus.PAID
