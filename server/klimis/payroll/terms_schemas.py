from datetime import date
from typing import Annotated

from pydantic import Field

from klimis.schemas import OMITTED, Amount, ApiModel, BusinessDate


class PayRates(ApiModel):
    monthly_base_pay: Amount
    daily_allowance: Amount
    # The stored breakdowns of release 1.0 lack it.
    daily_minimum: Amount = 0


class DatedPayRates(PayRates):
    effective_from: date = Field(description="1970-01-01 for rates that apply from the start.")


class PayRatesUpdate(ApiModel):
    monthly_base_pay: Amount = OMITTED
    daily_allowance: Amount = OMITTED
    daily_minimum: Amount = OMITTED
    effective_from: BusinessDate | None = Field(
        default=None, description="By default today, or all dates for a person's first rates."
    )


class PayRatesSet(PayRatesUpdate):
    monthly_base_pay: Amount
    daily_allowance: Amount


class PaySettingsRead(ApiModel):
    is_paid_daily: bool = False
    employed_from: date | None = Field(default=None, description="Null if unknown.")
    employed_to: date | None = Field(default=None, description="The last date that earns pay.")
    advance_instalment: int | None = Field(
        default=None, description="The most that one payslip deducts of what the person owes."
    )


class PaySettingsUpdate(ApiModel):
    is_paid_daily: bool = OMITTED
    employed_from: BusinessDate | None = None
    employed_to: BusinessDate | None = None
    advance_instalment: Annotated[Amount, Field(gt=0)] | None = None
