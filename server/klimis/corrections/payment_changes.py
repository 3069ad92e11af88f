"""Replaces the way in which a sale was paid."""

from klimis.checkout.sale_rows import build_payments
from klimis.checkout.validation import validate_split
from klimis.corrections.ledger import PaymentKey, append_payment
from klimis.shifts.models import Shift
from klimis.transactions.corrections import CorrectedField
from klimis.transactions.models import Transaction
from klimis.transactions.payments import PaymentMethod
from klimis.transactions.schemas import SaleChangeRead


def change_payment(
    sale: Transaction, *, shift: Shift, method: PaymentMethod, split_cash_amount: int
) -> list[SaleChangeRead]:
    validate_split(split_cash_amount, method=method, total=sale.total, tip_amount=sale.tip_amount)
    changes = [
        SaleChangeRead(field=field, old_value=str(old_value), new_value=str(new_value))
        for field, old_value, new_value in (
            (CorrectedField.METHOD, sale.method, method),
            (CorrectedField.SPLIT_CASH_AMOUNT, sale.split_cash_amount, split_cash_amount),
        )
        if old_value != new_value
    ]
    if not changes:
        return []

    for old in build_payments(sale, split_cash_amount=sale.split_cash_amount):
        append_payment(sale, PaymentKey(shift, old.purpose, old.method, old.moved_at), -old.amount)
    sale.method = method
    sale.amount_paid = sale.total + sale.tip_amount
    sale.change = 0
    for new in build_payments(sale, split_cash_amount=split_cash_amount):
        append_payment(sale, PaymentKey(shift, new.purpose, new.method, new.moved_at), new.amount)
    return changes
