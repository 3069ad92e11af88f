"""Appends the payment rows of a correction, a refund or a void."""

from collections import Counter
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from klimis.corrections.errors import PayingShiftBranchError
from klimis.database.context import RequestContext
from klimis.shifts.errors import ShiftClosedError
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.separated_shifts import is_separable_time
from klimis.shifts.service import get_shift
from klimis.transactions.models import Transaction
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose


@dataclass(frozen=True)
class PaymentKey:
    """Rows of one sale with the same key add up, or cancel each other."""

    shift: Shift
    purpose: PaymentPurpose
    method: PaymentMethod
    moved_at: datetime


@dataclass(frozen=True)
class HandBack:
    """What `shift` pays to the customer of a voided sale."""

    shift: Shift
    amounts: Counter[PaymentMethod]
    moved_at: datetime


def get_paying_shift(context: RequestContext, sale: Transaction, *, shift_id: UUID) -> Shift:
    shift = get_shift(context, shift_id=shift_id)
    if shift.branch_id != sale.branch_id:
        raise PayingShiftBranchError
    if shift.status is not ShiftStatus.OPEN:
        raise ShiftClosedError
    return shift


def append_payment(
    sale: Transaction, key: PaymentKey, amount: int, *, is_void_reversal: bool = False
) -> None:
    if amount == 0:
        return
    sale.payments.append(
        Payment(
            shift_id=key.shift.id,
            purpose=key.purpose,
            method=key.method,
            moved_at=key.moved_at,
            amount=amount,
            is_void_reversal=is_void_reversal,
            receipt_no=sale.receipt_no,
            cashier_id=sale.cashier_id if key.shift.is_shared else key.shift.cashier_id,
            branch_id=sale.branch_id,
            business_date=sale.business_date,
        )
    )


def split_hand_back(sale: Transaction, method: PaymentMethod | None) -> Counter[PaymentMethod]:
    """Return what the customer has paid, tip included and net of refunds, by method of return.

    Without `method`, what is left of the cash returns as cash and the rest by the sale's method.
    """
    balances = Counter[PaymentMethod]()
    for payment in sale.payments:
        balances[payment.method] += payment.amount
    total = balances.total()
    if method:
        return Counter({method: total})

    amounts = Counter({PaymentMethod.CASH: min(max(balances[PaymentMethod.CASH], 0), total)})
    amounts[sale.method] += total - amounts.total()
    return amounts


def get_reversal_time(row: Payment, hand_back: HandBack | None) -> datetime:
    """With the hand-back's time, what a shift received and what it returns net to one row."""
    if hand_back is None or hand_back.shift.id != row.shift_id:
        return row.moved_at
    # A separation moves rows by their time, and must move `row` together with its reversal.
    return row.moved_at if is_separable_time(hand_back.shift, row.moved_at) else hand_back.moved_at


def void_payments(
    context: RequestContext,
    sale: Transaction,
    *,
    was_money_received: bool,
    hand_back: HandBack | None,
) -> None:
    """Cancel the sale's rows in every shift, and keep what really moved as `VOIDED_SALE` rows."""
    balances = Counter[PaymentKey]()
    for row in sale.payments:
        shift = context.get_record(Shift, row.shift_id)
        moved_at = get_reversal_time(row, hand_back)
        balances[PaymentKey(shift, row.purpose, row.method, moved_at)] += row.amount

    purpose = PaymentPurpose.VOIDED_SALE
    moved_amounts = Counter[PaymentKey]()
    for key, amount in balances.items():
        append_payment(sale, key, -amount, is_void_reversal=True)
        if was_money_received or key.purpose is PaymentPurpose.REFUND:
            moved_amounts[replace(key, purpose=purpose)] += amount
    if hand_back:
        for method, amount in hand_back.amounts.items():
            key = PaymentKey(hand_back.shift, purpose, method, hand_back.moved_at)
            moved_amounts[key] -= amount

    for key, amount in moved_amounts.items():
        append_payment(sale, key, amount)
