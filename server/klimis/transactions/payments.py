from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from klimis.database.base import (
    INSERT_WITHOUT_RETURNING,
    SyncedMixin,
    TenantModel,
    build_foreign_key,
)


class PaymentMethod(StrEnum):
    CASH = auto()
    TRANSFER = auto()
    QRIS = auto()


class PaymentPurpose(StrEnum):
    SALE = auto()
    TIP = auto()
    REFUND = auto()
    # Money that really moved for a sale that is now void. It is in the drawer, but in no report.
    VOIDED_SALE = auto()


class Payment(SyncedMixin, TenantModel):
    """Money that entered a shift for a sale, net of change. A negative amount left the shift.

    The table is an append-only ledger: a correction or a void adds rows that cancel earlier ones.
    Each total of a shift is therefore a plain sum of its rows.
    """

    __tablename__ = "payments"
    __mapper_args__ = INSERT_WITHOUT_RETURNING
    __table_args__ = (
        build_foreign_key("transaction_id", "transactions"),
        build_foreign_key("shift_id", "shifts"),
        Index(None, "business_id", "transaction_id"),
        Index(None, "business_id", "shift_id"),
        CheckConstraint("amount <> 0", name="amount_is_not_zero"),
    )

    transaction_id: Mapped[UUID]
    shift_id: Mapped[UUID]
    method: Mapped[PaymentMethod]
    purpose: Mapped[PaymentPurpose]
    amount: Mapped[int]
    # Without these rows, a voided sale still shows how it was paid.
    is_void_reversal: Mapped[bool] = mapped_column(default=False)
    # A row that cancels or replaces another has that row's time, unless it nets with a hand-back.
    moved_at: Mapped[datetime]
    # Set on the rows added after the sale, which the paying cashier may be unable to read.
    receipt_no: Mapped[str | None]

    # For the row policy: the shift's cashier (if shared, the sale's), and its branch and date.
    cashier_id: Mapped[UUID]
    branch_id: Mapped[UUID]
    business_date: Mapped[date]


IS_REFUND_OR_VOID_CASH = and_(
    Payment.method == PaymentMethod.CASH,
    Payment.purpose.in_([PaymentPurpose.REFUND, PaymentPurpose.VOIDED_SALE]),
)
