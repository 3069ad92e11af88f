from datetime import date, datetime
from operator import neg
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from klimis.cash_movements.models import CashCategory
from klimis.payroll.models import PayBalance, PayCorrectionCause
from klimis.payroll.terms_schemas import DatedPayRates, PayRates, PaySettingsRead
from klimis.schemas import Amount, ApiModel, BusinessDate, JsonDecimal, LongText, Reason


class CommissionDayRead(ApiModel):
    business_date: date
    amount: int
    item_count: int


class CommissionSummaryRead(ApiModel):
    amount: int
    item_count: int
    days: list[CommissionDayRead] = Field(description="Only dates with sales, oldest first.")


class SettledAmountRead(ApiModel):
    id: UUID
    business_date: date
    created_at: datetime
    payslip_id: UUID | None = Field(description="The payslip that settled this amount.")


class EarningRead(SettledAmountRead):
    branch_id: UUID


class CommissionLineRead(EarningRead):
    service_id: UUID
    name: str
    qty: int
    net_amount: int
    commission_pct: JsonDecimal
    commission_per_unit: int | None = Field(description="Replaces `commissionPct` if not null.")
    commission_amount: int
    is_refund: bool = Field(default=False, description="The quantity and amounts are negative.")


class RefundedCommissionRead(CommissionLineRead):
    """Reads a `RefundLine`. A pay correction, not the line, is what a payslip settles."""

    qty: Annotated[int, AfterValidator(neg)]
    net_amount: Annotated[int, AfterValidator(neg)]
    commission_amount: Annotated[int, AfterValidator(neg)]
    is_refund: bool = True
    payslip_id: UUID | None = None


class PayCorrectionRead(SettledAmountRead):
    branch_id: UUID | None
    balance: PayBalance
    cause: PayCorrectionCause
    amount: int = Field(description="Negative for a deduction.")
    receipt_no: str | None
    item_name: str | None


class TipRead(EarningRead):
    amount: int


class PayoutRead(EarningRead):
    category: CashCategory
    wage_date: date | None
    amount: int
    note: str


class AdvanceCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    amount: Annotated[Amount, Field(gt=0)]
    instalment: Annotated[Amount, Field(gt=0)] | None = Field(
        default=None,
        description="If present, even as null, becomes the person's `advanceInstalment`.",
    )
    note: LongText = ""
    business_date: BusinessDate | None = Field(default=None, description="By default today.")


class AdvanceVoid(ApiModel):
    reason: Reason


class AdvanceRead(ApiModel):
    id: UUID
    staff_id: UUID
    amount: int
    instalment: int | None
    note: str
    business_date: date
    created_at: datetime
    created_by_name: str
    void_reason: str | None
    voided_at: datetime | None
    voided_by_name: str | None


class VoidedLineRead(ApiModel):
    name: str
    qty: int
    commission_amount: int


class VoidedSaleRead(ApiModel):
    """One person's part of a sale that was voided after they had been paid for its date."""

    id: UUID
    receipt_no: str
    branch_id: UUID
    created_at: datetime
    voided_at: datetime
    voided_by_name: str | None
    void_reason: str
    lines: list[VoidedLineRead]
    tip_amount: int


class UnpaidPeriodRead(ApiModel):
    period_from: date
    period_to: date


class PaySummaryRead(ApiModel):
    """What no payslip has settled yet. Base pay and allowance need a period, so are left out."""

    commission_balance: int
    top_up_balance: int
    tip_balance: int = Field(description="Tips minus tip payouts.")
    wage_payout_balance: int = Field(description="What the drawer has paid of the three above.")
    advance_balance: int = Field(description="Includes what earlier payslips did not cover.")
    net_balance: int = Field(description="Negative when the person owes the business.")
    rates: PayRates = Field(description="Those of today.")
    rate_history: list[DatedPayRates] = Field(description="Oldest first.")
    settings: PaySettingsRead
    voided_sales: list[VoidedSaleRead]
    unpaid_periods: list[UnpaidPeriodRead] = Field(
        description="Dates before `paidThrough` with unpaid base pay or allowance, oldest first."
    )
    paid_through: date | None = Field(description="The last date of the latest paid period.")
    draft_id: UUID | None = Field(description="Visible only to an Admin.")
