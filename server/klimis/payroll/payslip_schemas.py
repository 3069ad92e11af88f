from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from klimis.limits import MAX_AMOUNT
from klimis.payroll.models import EarlierPay, PayslipStatus
from klimis.payroll.schemas import PayCorrectionRead, VoidedSaleRead
from klimis.payroll.terms_schemas import PayRates
from klimis.schemas import OMITTED, ApiModel, BusinessDate, Name

MAX_SAFE_JSON_INTEGER = 2**53 - 1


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


class PayPeriod(ApiModel):
    period_from: BusinessDate
    period_to: BusinessDate


class PayslipCreate(PayPeriod):
    id: UUID = Field(default_factory=uuid4)
    staff_id: UUID


class PayslipUpdate(ApiModel):
    earlier_pay: EarlierPay = OMITTED
    deducts_all_advances: bool = OMITTED


class PayslipPayment(ApiModel):
    # Not an `Amount`: a sum of valid amounts can exceed the limit of one.
    expected_net_pay: int = Field(
        strict=True, ge=0, le=MAX_SAFE_JSON_INTEGER, description="The net pay that the Admin saw."
    )
    shift_id: UUID | None = Field(default=None, description="The open shift whose drawer pays.")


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
    wage_payouts: int = 0
    commission_corrections: int = 0
    tip_corrections: int = 0
    advance_corrections: int = 0
    wage_corrections: int = 0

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
    def wage_payout_balance(self) -> int:
        return self.wage_payouts - self.wage_corrections

    @property
    def earned_balance(self) -> int:
        return self.commission_balance + self.tip_balance - self.wage_payout_balance

    @property
    def net_balance(self) -> int:
        return self.earned_balance - self.advance_balance


class DailyPayAmounts(PayRates):
    """Each rate is the highest of the period."""

    base_pay: int
    base_pay_day_count: int
    allowance: int
    allowance_day_count: int
    # The stored breakdowns of release 1.0 lack these.
    has_base_pay_change: bool = False
    top_up: int = 0
    top_up_day_count: int = 0
    earlier_top_up: int = Field(default=0, description="For other dates. Can be negative.")

    @property
    def daily_total(self) -> int:
        return self.base_pay + self.allowance + self.top_up + self.earlier_top_up


class PayslipBreakdown(UnsettledAmounts, DailyPayAmounts):
    deferred_advances: int = Field(default=0, description="What later instalments will repay.")
    net_pay: int
    carried_forward: int = Field(description="Deductions that this payslip does not cover.")

    @property
    def has_earnings(self) -> bool:
        sales = self.commission + self.earlier_commission + self.tips
        return sales > 0 or self.daily_total > 0 or self.net_pay > 0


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


class EarlierAmountsRead(ApiModel):
    earnings: int = Field(description="Net of what the drawer has paid of them.")
    advances: int = Field(description="From the drawer.")


class PayslipDetailRead(PayslipRead):
    breakdown: PayslipBreakdown
    adjustments: list[PayslipAdjustmentRead]
    corrections: list[PayCorrectionRead] = Field(description="The breakdown holds their sums.")
    voided_sales: list[VoidedSaleRead]
    earlier_pay: EarlierPay | None
    deducts_all_advances: bool
    earlier_amounts: EarlierAmountsRead | None = Field(
        default=None, description="What is dated before the period, on a person's first draft."
    )
    later_advances: int = Field(
        default=0, description="Dated after a draft's period, and not deducted by it."
    )
    shift_id: UUID | None = Field(default=None, description="The shift whose drawer paid it.")


class TeamDraftsRead(ApiModel):
    items: list[PayslipRead] = Field(description="The drafts for the period.")
    other_drafts: list[PayslipRead] = Field(description="Each one prevented a new draft.")
