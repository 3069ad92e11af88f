from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from klimis.expenses.models import ExcludedCategory, ExpenseCategory
from klimis.schemas import OMITTED, Amount, ApiModel, BusinessDate, LongText, Percent

PositiveAmount = Annotated[Amount, Field(gt=0)]


class ExpenseCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry safe.")
    branch_id: UUID | None = Field(default=None, description="Null for the whole business.")
    business_date: BusinessDate = Field(alias="date")
    category: ExpenseCategory
    amount: PositiveAmount
    note: LongText = ""
    repeats_monthly: bool = False


class ExpenseUpdate(ApiModel):
    branch_id: UUID | None = None
    business_date: BusinessDate = Field(default=OMITTED, alias="date")
    category: ExpenseCategory = OMITTED
    amount: PositiveAmount = OMITTED
    note: LongText = OMITTED
    repeats_monthly: bool = OMITTED


class ExpenseRead(ApiModel):
    """The months of a monthly expense can share an `id`. Each has its own `date`."""

    id: UUID = Field(description="For a drawer expense, the id of its cash movement.")
    branch_id: UUID | None
    business_date: date = Field(alias="date")
    category: ExpenseCategory | ExcludedCategory
    amount: int
    note: str
    repeats_monthly: bool = False
    is_repeat: bool = Field(default=False, description="A later month of a monthly expense.")
    shift_id: UUID | None = Field(default=None, description="Set for a drawer expense.")
    created_at: datetime = Field(description="Orders the expenses of one date.")


class DrawerExpenseUpdate(ApiModel):
    category: ExpenseCategory | ExcludedCategory


class FeeRates(ApiModel):
    sales_tax_pct: Percent = Field(description="Of net sales.")
    qris_fee_pct: Percent = Field(description="Of the net sales that were paid by QRIS.")


class FeeRatesSet(ApiModel):
    """An omitted rate keeps its value on every date."""

    sales_tax_pct: Percent = OMITTED
    qris_fee_pct: Percent = OMITTED
    effective_from: BusinessDate | None = Field(
        default=None, description="Replaces the rates from this date on. Null for all dates."
    )
