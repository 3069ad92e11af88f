"""Sends the cash of refunds and voided sales to devices in the form of `refund` cash movements.

A device derives the rest of its shift's payments from the paid sales that it holds. In this form,
release 1.0 of the app also computes the right expected cash.
"""

from klimis.cash_movements.models import CashCategory, CashDirection
from klimis.cash_movements.schemas import CashMovementRead
from klimis.transactions.payments import Payment


def convert_to_cash_movement(payment: Payment) -> CashMovementRead:
    return CashMovementRead(
        id=payment.id,
        shift_id=payment.shift_id,
        branch_id=payment.branch_id,
        direction=CashDirection.IN if payment.amount > 0 else CashDirection.OUT,
        amount=abs(payment.amount),
        category=CashCategory.REFUND,
        note=payment.receipt_no,
        staff_id=None,
        created_at=payment.moved_at,
        payment_purpose=payment.purpose.value,
    )
