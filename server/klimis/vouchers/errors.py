from dataclasses import dataclass

from klimis.errors import ConflictError, InvalidInputError


@dataclass
class VoucherCodeTakenError(ConflictError):
    code = "voucher_code_taken"
    input_field = "code"

    voucher_code: str


class VoucherPercentTooHighError(InvalidInputError):
    code = "voucher_percent_too_high"
    input_field = "value"


class VoucherAmountFractionalError(InvalidInputError):
    code = "voucher_amount_fractional"
    input_field = "value"


class VoucherDatesReversedError(InvalidInputError):
    code = "voucher_dates_reversed"
    input_field = "validTo"
