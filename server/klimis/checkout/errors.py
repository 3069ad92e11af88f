from dataclasses import dataclass
from datetime import date

from klimis.errors import ConflictError, InvalidInputError, NotFoundError


class SaleServiceNotFoundError(NotFoundError):
    code = "sale_service_not_found"


class SaleBarberNotFoundError(NotFoundError):
    code = "sale_barber_not_found"


class SaleCustomerNotFoundError(NotFoundError):
    code = "sale_customer_not_found"


@dataclass
class BarberRequiredError(InvalidInputError):
    code = "barber_required"

    service_name: str


@dataclass
class SaleBarberIneligibleError(InvalidInputError):
    code = "sale_barber_ineligible"

    staff_name: str


@dataclass
class PriceMismatchError(InvalidInputError):
    code = "price_mismatch"

    service_name: str
    unit_price: int


@dataclass
class TicketAlreadyPaidError(ConflictError):
    code = "ticket_already_paid"

    number: int
    receipt_no: str


@dataclass
class SubtotalTooLargeError(InvalidInputError):
    code = "subtotal_too_large"

    max_amount: int


@dataclass
class TotalMismatchError(InvalidInputError):
    code = "total_mismatch"

    total: int
    expected_total: int


class VoucherNotFoundError(NotFoundError):
    code = "voucher_not_found"


class VoucherInactiveError(InvalidInputError):
    code = "voucher_inactive"


@dataclass
class VoucherNotStartedError(InvalidInputError):
    code = "voucher_not_started"

    valid_from: date


@dataclass
class VoucherExpiredError(InvalidInputError):
    code = "voucher_expired"

    valid_to: date


class VoucherRequiresCustomerError(InvalidInputError):
    code = "voucher_requires_customer"


class VoucherAlreadyUsedError(InvalidInputError):
    code = "voucher_already_used"


class VoucherUsedUpError(InvalidInputError):
    code = "voucher_used_up"


@dataclass
class SubtotalBelowMinSpendError(InvalidInputError):
    code = "subtotal_below_min_spend"

    min_spend: int


class PointsDisabledError(InvalidInputError):
    code = "points_disabled"


class PointsRequireCustomerError(InvalidInputError):
    code = "points_require_customer"


@dataclass
class PointsExceedBalanceError(InvalidInputError):
    code = "points_exceed_balance"

    points_redeemed: int
    points_balance: int


@dataclass
class PointsExceedTotalError(InvalidInputError):
    code = "points_exceed_total"

    points_redeemed: int
    max_points: int


@dataclass
class CashInsufficientError(InvalidInputError):
    code = "cash_insufficient"
    input_field = "amountPaid"

    amount_due: int


@dataclass
class AmountPaidMismatchError(InvalidInputError):
    code = "amount_paid_mismatch"
    input_field = "amountPaid"

    amount_due: int


class SplitOutOfRangeError(InvalidInputError):
    code = "split_out_of_range"
    input_field = "splitCashAmount"


class TipBarberRequiredError(InvalidInputError):
    code = "tip_barber_required"
    input_field = "tipBarberId"
