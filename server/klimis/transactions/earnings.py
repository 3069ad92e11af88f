"""What a barber earns from a sale. Payroll settles these rows."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from klimis.database.base import TenantModel, build_foreign_key, build_sparse_index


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


def build_earning_indexes(table_name: str) -> list[Index]:
    """Index a barber's history, and the two kinds of row that their next payslip settles."""
    barber_key = ("business_id", "barber_id")
    return [
        Index(f"ix_{table_name}_barber", *barber_key, "business_date", "created_at", "id"),
        Index(
            f"ix_{table_name}_unpaid",
            *barber_key,
            "business_date",
            postgresql_where=text("payslip_id IS NULL AND NOT voided"),
        ),
        Index(
            f"ix_{table_name}_unreversed",
            *barber_key,
            postgresql_where=text(
                "voided AND payslip_id IS NOT NULL AND reversal_payslip_id IS NULL"
            ),
        ),
        build_sparse_index("payslip_id"),
        build_sparse_index("reversal_payslip_id"),
    ]


class Tip(EarningMixin, TenantModel):
    __tablename__ = "tips"
    __table_args__ = (
        build_foreign_key("transaction_id", "transactions"),
        build_foreign_key("barber_id", "staff"),
        build_foreign_key("payslip_id", "payslips"),
        build_foreign_key("reversal_payslip_id", "payslips"),
        UniqueConstraint("business_id", "transaction_id"),
        *build_earning_indexes("tips"),
        CheckConstraint("amount > 0", name="amount_is_positive"),
    )

    transaction_id: Mapped[UUID]
    barber_id: Mapped[UUID]
    amount: Mapped[int]
