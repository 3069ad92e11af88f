from dataclasses import dataclass
from uuid import UUID

from klimis.errors import ConflictError, InvalidInputError


@dataclass
class PayPeriodInvalidError(InvalidInputError):
    code = "pay_period_invalid"
    input_field = "periodTo"

    max_day_count: int


@dataclass
class PayslipDraftExistsError(ConflictError):
    code = "payslip_draft_exists"
    input_field = "staffId"

    payslip_id: UUID
    staff_name: str


class PayslipPaidError(ConflictError):
    code = "payslip_paid"


@dataclass
class NetPayChangedError(ConflictError):
    code = "net_pay_changed"

    expected_net_pay: int
    net_pay: int


@dataclass
class TooManyAdjustmentsError(InvalidInputError):
    code = "too_many_adjustments"

    max_count: int


class PayslipNotFirstError(InvalidInputError):
    code = "payslip_not_first"
    input_field = "earlierPay"


class EmploymentDatesInvalidError(InvalidInputError):
    code = "employment_dates_invalid"
    input_field = "employedTo"


class AdvanceInFutureError(InvalidInputError):
    code = "advance_in_future"
    input_field = "businessDate"
