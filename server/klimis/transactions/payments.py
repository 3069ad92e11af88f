from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped

from klimis.database.base import TenantModel, build_foreign_key


class PaymentMethod(StrEnum):
    CASH = auto()
    TRANSFER = auto()
    QRIS = auto()


class PaymentPurpose(StrEnum):
    SALE = auto()
    TIP = auto()


class Payment(TenantModel):
    """Money that a shift received for a sale, net of change. Totals by method sum these rows."""

    __tablename__ = "payments"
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

    # Copied from the sale for the row policy.
    branch_id: Mapped[UUID]
    cashier_id: Mapped[UUID]
    business_date: Mapped[date]
