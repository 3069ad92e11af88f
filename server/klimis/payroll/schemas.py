from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from klimis.cash_movements.models import CashCategory
from klimis.limits import MAX_AMOUNT
from klimis.payroll.models import PayslipStatus
from klimis.schemas import Amount, ApiModel, BusinessDate, JsonDecimal, Name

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
    commission_amount: int


class TipRead(EarningRead):
    amount: int


class PayoutRead(EarningRead):
    category: CashCategory
    amount: int
    note: str


class PayRates(ApiModel):
    monthly_base_pay: Amount
    daily_allowance: Amount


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
    """Deductions are positive too: the balances apply the signs."""

    commission: int
    earlier_commission: int = Field(description="From unpaid sales dated before the period.")
    voided_commission: int = Field(description="Paid earlier, for sales that are now void.")
    tips: int
    voided_tips: int
    tip_payouts: int
    advances: int
    brought_forward: int = Field(description="Deductions that earlier payslips did not cover.")

    @property
    def commission_balance(self) -> int:
        return self.commission + self.earlier_commission - self.voided_commission

    @property
    def tip_balance(self) -> int:
        return self.tips - self.voided_tips - self.tip_payouts

    @property
    def advance_balance(self) -> int:
        return self.advances + self.brought_forward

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
