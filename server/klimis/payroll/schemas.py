from datetime import date, datetime
from operator import neg
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from klimis.cash_movements.models import CashCategory
from klimis.limits import MAX_AMOUNT
from klimis.payroll.models import PayBalance, PayCorrectionCause, PayslipStatus
from klimis.schemas import OMITTED, Amount, ApiModel, BusinessDate, JsonDecimal, Name

MAX_SAFE_JSON_INTEGER = 2**53 - 1


class CommissionDayRead(ApiModel):
    business_date: date
    amount: int
    item_count: int


class CommissionSummaryRead(ApiModel):
    amount: int
    item_count: int
    days: list[CommissionDayRead] = Field(description="Only dates with sales, oldest first.")


class EarningRead(ApiModel):
    id: UUID
    branch_id: UUID
    business_date: date
    created_at: datetime
    payslip_id: UUID | None = Field(description="The payslip that settled this amount.")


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


class PayCorrectionRead(EarningRead):
    balance: PayBalance
    cause: PayCorrectionCause
    amount: int = Field(description="Negative for a deduction.")
    receipt_no: str | None
    item_name: str | None


class TipRead(EarningRead):
    amount: int


class PayoutRead(EarningRead):
    category: CashCategory
    amount: int
    note: str


class PayRates(ApiModel):
    monthly_base_pay: Amount
    daily_allowance: Amount


class PayRatesUpdate(ApiModel):
    monthly_base_pay: Amount = OMITTED
    daily_allowance: Amount = OMITTED


class PaySummaryRead(ApiModel):
    """What no payslip has settled yet. Base pay and allowance need a period, so are left out."""

    commission_balance: int
    tip_balance: int = Field(description="Tips minus tip payouts.")
    advance_balance: int = Field(description="Includes what earlier payslips did not cover.")
    net_balance: int = Field(description="Negative when the person owes the business.")
    rates: PayRates
    paid_through: date | None = Field(description="The last date of the latest paid period.")
    draft_id: UUID | None = Field(description="Visible only to an Admin.")


def reject_zero_amount(amount: int) -> int:
    if amount == 0:
        raise PydanticCustomError("zero_amount", "amount must not be 0")
    return amount


class PayslipAdjustmentCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    label: Name
    amount: Annotated[
        int,
        Field(strict=True, ge=-MAX_AMOUNT, le=MAX_AMOUNT, description="Negative to deduct."),
        AfterValidator(reject_zero_amount),
    ]


class PayslipAdjustmentRead(ApiModel):
    id: UUID
    label: str
    amount: int


class PayslipCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    staff_id: UUID
    period_from: BusinessDate
    period_to: BusinessDate


class PayslipPayment(ApiModel):
    # Not an `Amount`: a sum of valid amounts can exceed the limit of one.
    expected_net_pay: int = Field(
        strict=True, ge=0, le=MAX_SAFE_JSON_INTEGER, description="The net pay that the Admin saw."
    )


class UnsettledAmounts(ApiModel):
    """Only the corrections are signed. The balances apply the signs of the other deductions."""

    commission: int
    earlier_commission: int = Field(description="From unpaid sales dated before the period.")
    voided_commission: int = Field(description="Paid earlier, for sales that are now void.")
    tips: int
    voided_tips: int
    tip_payouts: int
    advances: int
    brought_forward: int = Field(description="Deductions that earlier payslips did not cover.")
    # The stored breakdowns of release 1.0 lack these.
    commission_corrections: int = 0
    tip_corrections: int = 0
    advance_corrections: int = 0

    @property
    def commission_balance(self) -> int:
        earned = self.commission + self.earlier_commission
        return earned - self.voided_commission + self.commission_corrections

    @property
    def tip_balance(self) -> int:
        return self.tips - self.voided_tips - self.tip_payouts + self.tip_corrections

    @property
    def advance_balance(self) -> int:
        return self.advances + self.brought_forward - self.advance_corrections

    @property
    def net_balance(self) -> int:
        return self.commission_balance + self.tip_balance - self.advance_balance


class PayslipBreakdown(UnsettledAmounts, PayRates):
    base_pay: int
    base_pay_day_count: int
    allowance: int
    allowance_day_count: int
    net_pay: int
    carried_forward: int = Field(description="Deductions that this payslip does not cover.")


class PayslipRead(ApiModel):
    id: UUID
    staff_id: UUID
    staff_name: str
    status: PayslipStatus
    period_from: date
    period_to: date
    net_pay: int | None = Field(description="Null for a draft, whose amounts can still change.")
    paid_at: datetime | None
    paid_by_name: str | None


class PayslipDetailRead(PayslipRead):
    breakdown: PayslipBreakdown
    adjustments: list[PayslipAdjustmentRead]
    corrections: list[PayCorrectionRead] = Field(description="The breakdown holds their sums.")
