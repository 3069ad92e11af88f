from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import Base, TenantModel, build_foreign_key


class ExpenseCategory(StrEnum):
    RENT = auto()
    UTILITIES = auto()
    SUPPLIES = auto()
    MARKETING = auto()
    # Money paid back to a customer whose sale still counts.
    REFUND = auto()
    OTHER = auto()


class ExcludedCategory(StrEnum):
    """Cash out of a drawer that is no expense."""

    # Team pay counts these when they are earned.
    WAGES = auto()
    # Product cost counts these when they are sold.
    STOCK_PURCHASE = auto()
    # Net sales no longer include the sale.
    VOIDED_SALE = auto()
    NOT_AN_EXPENSE = auto()


class Expense(TenantModel):
    """One expense, or the months during which a monthly one stays the same."""

    __tablename__ = "expenses"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        Index(None, "business_id", "last_date"),
        Index(None, "business_id", "series_id"),
        CheckConstraint("amount > 0", name="amount_is_positive"),
    )

    # Shared by the rows into which changes have split a monthly expense.
    series_id: Mapped[UUID]
    # Null for the whole business.
    branch_id: Mapped[UUID | None]
    category: Mapped[ExpenseCategory]
    amount: Mapped[int]
    note: Mapped[str]
    # The first occurrence.
    business_date: Mapped[date]
    # No occurrence is later. Null for a monthly expense without an end.
    last_date: Mapped[date | None]
    repeats_monthly: Mapped[bool]
    # A month that is shorter uses its last day.
    day_of_month: Mapped[int] = mapped_column(SmallInteger)
    # A tombstone, so that a late retry of the creation does not bring the expense back.
    deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DrawerExpenseCategory(Base):
    """What an Admin says a cash out was for. It changes the profit, and nothing in the shift."""

    __tablename__ = "drawer_expense_categories"
    __table_args__ = (build_foreign_key("movement_id", "cash_movements"),)

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    movement_id: Mapped[UUID] = mapped_column(primary_key=True)
    # An `ExpenseCategory` or an `ExcludedCategory`.
    category: Mapped[str]


class FeeRateChange(Base):
    """The rates from `effective_from` until the next change."""

    __tablename__ = "fee_rate_changes"

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"), primary_key=True)
    effective_from: Mapped[date] = mapped_column(primary_key=True)
    sales_tax_pct: Mapped[Decimal]
    qris_fee_pct: Mapped[Decimal]
