from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, SmallInteger, UniqueConstraint, false, text
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE, Range
from sqlalchemy.orm import Mapped, mapped_column, relationship

from klimis.clock import get_current_time
from klimis.database.base import (
    INSERT_WITHOUT_RETURNING,
    Base,
    SyncedMixin,
    TenantModel,
    build_foreign_key,
)
from klimis.shifts.voiding import VoidableMixin
from klimis.transactions.corrections import SaleCorrection
from klimis.transactions.earnings import EarningMixin, build_earning_indexes
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose
from klimis.transactions.refunds import Refund, RefundLine, RefundStatus

REFERENCE_LENGTH = 8
LIST_ORDER = ("business_date", "created_at", "id")


class TransactionStatus(StrEnum):
    PAID = auto()
    VOID = auto()


class ReceiptCounter(Base):
    __tablename__ = "receipt_counters"
    __table_args__ = (build_foreign_key("branch_id", "branches"),)

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    branch_id: Mapped[UUID] = mapped_column(primary_key=True)
    last_number: Mapped[int]
    # The numbers that restores skipped, apart from those that resent sales have reclaimed.
    skipped_numbers: Mapped[list[Range[int]]] = mapped_column(INT8MULTIRANGE, server_default="{}")


class TransactionLine(EarningMixin, TenantModel):
    __tablename__ = "transaction_lines"
    __table_args__ = (
        build_foreign_key("transaction_id", "transactions"),
        build_foreign_key("service_id", "services"),
        build_foreign_key("barber_id", "staff"),
        build_foreign_key("payslip_id", "payslips"),
        build_foreign_key("reversal_payslip_id", "payslips"),
        UniqueConstraint("business_id", "transaction_id", "line_index"),
        Index(None, "business_id", "service_id", "business_date"),
        *build_earning_indexes("transaction_lines"),
        CheckConstraint("qty > 0", name="qty_is_positive"),
        CheckConstraint(
            "commission_amount BETWEEN 0 AND COALESCE(commission_per_unit * qty, net_amount)",
            name="commission_is_in_range",
        ),
    )

    transaction_id: Mapped[UUID]
    line_index: Mapped[int] = mapped_column(SmallInteger)
    service_id: Mapped[UUID]
    name: Mapped[str]
    unit_price: Mapped[int]
    # The price that applied at the time of the sale, if `unit_price` did not.
    missed_price: Mapped[int | None]
    # Null unless the item was a product with a cost. No response includes it.
    unit_cost: Mapped[int | None]
    qty: Mapped[int] = mapped_column(SmallInteger)
    # The line's share of the sale's total, after discounts.
    net_amount: Mapped[int]
    barber_id: Mapped[UUID | None]
    barber_name: Mapped[str | None]
    commission_pct: Mapped[Decimal]
    # Null if the commission is `commission_pct` of `net_amount`.
    commission_per_unit: Mapped[int | None]
    commission_amount: Mapped[int]
    voided: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The units that the customer kept although the sale was voided.
    unreturned_qty: Mapped[int] = mapped_column(SmallInteger, default=0, server_default="0")
    # Copied from the sale for the row policy.
    cashier_id: Mapped[UUID]


class Transaction(VoidableMixin, SyncedMixin, TenantModel):
    """A sale, with the names, prices and rates that applied when it was made."""

    __tablename__ = "transactions"
    __mapper_args__ = INSERT_WITHOUT_RETURNING
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("shift_id", "shifts"),
        build_foreign_key("cashier_id", "staff"),
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("voucher_id", "vouchers"),
        build_foreign_key("tip_barber_id", "staff"),
        build_foreign_key("voided_by_id", "staff"),
        UniqueConstraint("business_id", "client_id"),
        UniqueConstraint("business_id", "receipt_sequence", "branch_id"),
        Index(None, "business_id", "shift_id", "sync_version"),
        Index(
            "ix_transactions_revised",
            "business_id",
            "cashier_id",
            "sync_version",
            postgresql_where=text("revision > 0"),
        ),
        Index(None, "business_id", *LIST_ORDER),
        # Without these five, a list filter that matches few sales would scan the whole history.
        Index("ix_transactions_branch", "business_id", "branch_id", *LIST_ORDER),
        Index("ix_transactions_cashier", "business_id", "cashier_id", *LIST_ORDER),
        Index(
            "ix_transactions_discounted",
            "business_id",
            *LIST_ORDER,
            postgresql_where=text("total < subtotal"),
        ),
        Index("ix_transactions_method", "business_id", "method", *LIST_ORDER),
        Index(
            "ix_transactions_void",
            "business_id",
            *LIST_ORDER,
            postgresql_where=text("status = 'void'"),
        ),
        Index(
            "ix_transactions_voided_at",
            "business_id",
            "branch_id",
            "voided_at",
            postgresql_where=text("status = 'void'"),
        ),
        Index(
            "ix_transactions_tickets",
            "queue_ticket_ids",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
            postgresql_where=text("queue_ticket_ids <> '{}'"),
        ),
        Index(
            "ix_transactions_outdated_price",
            "business_id",
            *LIST_ORDER,
            postgresql_where=text("has_outdated_price"),
        ),
        Index(None, "business_id", "customer_id", "created_at", "id"),
        CheckConstraint("total >= 0", name="total_is_not_negative"),
        CheckConstraint(
            "total = subtotal - manual_discount - voucher_discount - points_discount",
            name="total_balances",
        ),
        CheckConstraint(
            "change >= 0 AND change = amount_paid - total - tip_amount", name="change_balances"
        ),
        CheckConstraint("(status = 'void') = (voided_at IS NOT NULL)", name="void_has_time"),
    )

    client_id: Mapped[UUID]
    branch_id: Mapped[UUID]
    receipt_sequence: Mapped[int]
    receipt_no: Mapped[str]
    cashier_id: Mapped[UUID]
    cashier_name: Mapped[str]
    customer_id: Mapped[UUID | None]
    customer_name: Mapped[str | None]
    queue_ticket_ids: Mapped[list[UUID]] = mapped_column(server_default="{}")

    subtotal: Mapped[int]
    manual_discount: Mapped[int]
    discount_reason: Mapped[str | None]
    voucher_id: Mapped[UUID | None]
    voucher_code: Mapped[str | None]
    voucher_discount: Mapped[int]
    points_redeemed: Mapped[int]
    points_discount: Mapped[int]
    total: Mapped[int]
    points_earned: Mapped[int]
    points_balance_after: Mapped[int | None]
    # Whether a line has a `missed_price`.
    has_outdated_price: Mapped[bool] = mapped_column(server_default=false())

    # What the cashier chose. `payments` holds the money that each method brought.
    method: Mapped[PaymentMethod]
    amount_paid: Mapped[int]
    change: Mapped[int]
    tip_amount: Mapped[int] = mapped_column(default=0)
    tip_barber_id: Mapped[UUID | None]
    tip_barber_name: Mapped[str | None]

    status: Mapped[TransactionStatus] = mapped_column(default=TransactionStatus.PAID)
    # False if the sale was voided as a duplicate.
    was_money_received: Mapped[bool] = mapped_column(default=True)
    # The cash that the void returned to the customer, and the cashier whose drawer paid it.
    hand_back_cash_amount: Mapped[int] = mapped_column(default=0)
    hand_back_cashier_name: Mapped[str | None]
    # Incremented by each correction, refund and void.
    revision: Mapped[int] = mapped_column(default=0)
    # Recorded after the shift closed, so outside the shift's stored summary.
    is_adjustment: Mapped[bool] = mapped_column(default=False)

    created_at: Mapped[datetime]
    # When the server stored the row. Release 1.0 did not record it.
    received_at: Mapped[datetime | None] = mapped_column(default=get_current_time)
    # The date and hour of `created_at` in the branch's time zone.
    business_date: Mapped[date]
    business_hour: Mapped[int] = mapped_column(SmallInteger)

    lines: Mapped[list[TransactionLine]] = relationship(
        order_by=TransactionLine.line_index, lazy="selectin"
    )
    payments: Mapped[list[Payment]] = relationship(lazy="selectin")
    corrections: Mapped[list[SaleCorrection]] = relationship(
        order_by=SaleCorrection.created_at, lazy="selectin"
    )
    refunds: Mapped[list[Refund]] = relationship(order_by=Refund.created_at, lazy="selectin")

    @property
    def reference(self) -> str:
        """The code on the receipt that identifies the sale even before it has a number."""
        return self.client_id.hex[:REFERENCE_LENGTH].upper()

    @property
    def walk_in(self) -> bool:
        return self.customer_id is None

    @property
    def points_delta(self) -> int:
        return self.points_earned - self.points_redeemed

    @property
    def paid_refunds(self) -> list[Refund]:
        return [refund for refund in self.refunds if refund.status is RefundStatus.PAID]

    @property
    def net_total(self) -> int:
        return self.total - sum(refund.amount for refund in self.paid_refunds)

    @property
    def net_points_earned(self) -> int:
        return self.points_earned - sum(refund.points_reversed for refund in self.paid_refunds)

    @property
    def net_points_redeemed(self) -> int:
        return self.points_redeemed - sum(refund.points_returned for refund in self.paid_refunds)

    @property
    def split_cash_amount(self) -> int:
        """The part of a transfer or QRIS sale's total that was paid in cash."""
        return 0 if self.method is PaymentMethod.CASH else self.sum_sales(PaymentMethod.CASH)

    @property
    def drawer_amount(self) -> int:
        """The cash that the sale added to the drawer, a cash tip included."""
        cash = PaymentMethod.CASH
        return self.sum_sales(cash) + self.sum_payments(PaymentPurpose.TIP, cash)

    def sum_sales(self, method: PaymentMethod) -> int:
        """Return the part of `total` that was paid by `method`."""
        return self.sum_payments(PaymentPurpose.SALE, method)

    def sum_payments(self, purpose: PaymentPurpose, method: PaymentMethod) -> int:
        """For a voided sale, return the sum from before the void."""
        return sum(
            payment.amount
            for payment in self.payments
            if (payment.purpose, payment.method) == (purpose, method)
            and not payment.is_void_reversal
        )

    def list_refund_lines(self, line: TransactionLine) -> list[RefundLine]:
        """Return the parts of the paid refunds that concern `line`, oldest first."""
        refund_lines = (each for refund in self.paid_refunds for each in refund.lines)
        return [refund_line for refund_line in refund_lines if refund_line.line_id == line.id]

    def count_refundable_units(self, line: TransactionLine) -> int:
        return line.qty - sum(refund_line.qty for refund_line in self.list_refund_lines(line))


IS_PAID = Transaction.status == TransactionStatus.PAID
# A bound 0 would keep a prepared statement from using the partial index.
IS_REVISED = Transaction.revision > text("0")
