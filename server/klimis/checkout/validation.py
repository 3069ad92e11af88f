"""Checks of a sale's lines and payment. Each function raises the first error that applies."""

from klimis.catalog.models import ServiceType
from klimis.checkout import errors
from klimis.checkout.references import SaleReferences
from klimis.checkout.schemas import TransactionCreate
from klimis.limits import MAX_AMOUNT
from klimis.transactions.payments import PaymentMethod


def validate_integrity(values: TransactionCreate, references: SaleReferences) -> None:
    """Check what every stored sale satisfies, even one that an Admin records from review."""
    if values.service_ids - references.services.keys():
        raise errors.SaleServiceNotFoundError
    if values.barber_ids - references.barbers.keys():
        raise errors.SaleBarberNotFoundError
    if values.subtotal > MAX_AMOUNT:
        raise errors.SubtotalTooLargeError(max_amount=MAX_AMOUNT)
    if values.tip_amount and values.tip_barber_id is None:
        raise errors.TipBarberRequiredError
    validate_payment(values)


def validate_payment(values: TransactionCreate) -> None:
    is_cash = values.method is PaymentMethod.CASH
    if is_cash and values.amount_paid < values.amount_due:
        raise errors.CashInsufficientError(amount_due=values.amount_due)
    if not is_cash and values.amount_paid != values.amount_due:
        raise errors.AmountPaidMismatchError(amount_due=values.amount_due)
    validate_split(
        values.split_cash_amount,
        method=values.method,
        total=values.total,
        tip_amount=values.tip_amount,
    )


def validate_split(
    split_cash_amount: int, *, method: PaymentMethod, total: int, tip_amount: int
) -> None:
    """The sale's `method` pays the whole tip, and must have something to pay."""
    max_amount = 0 if method is PaymentMethod.CASH else min(total, total + tip_amount - 1)
    if split_cash_amount and split_cash_amount > max_amount:
        raise errors.SplitOutOfRangeError


def validate_references(values: TransactionCreate, references: SaleReferences) -> None:
    """Check the rules that an Admin overrides by recording the sale from review."""
    if values.customer_id and references.customer is None:
        raise errors.SaleCustomerNotFoundError
    if values.voucher_id and references.voucher is None:
        raise errors.VoucherNotFoundError
    for barber in references.barbers.values():
        if not barber.performs_services:
            raise errors.SaleBarberIneligibleError(staff_name=barber.name)
    for line in values.lines:
        service = references.services[line.service_id]
        if service.type is ServiceType.SERVICE and line.barber_id is None:
            raise errors.BarberRequiredError(service_name=service.name)
