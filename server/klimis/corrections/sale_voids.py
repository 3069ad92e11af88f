from uuid import UUID

from sqlalchemy import update

from klimis.checkout.loyalty import reverse_visit
from klimis.clock import get_current_time
from klimis.corrections.ledger import HandBack, get_paying_shift, split_hand_back, void_payments
from klimis.corrections.refunds import cancel_refund
from klimis.corrections.restocking import (
    record_unreturned_units,
    require_same_restock,
    restock_voided_sale,
)
from klimis.corrections.sale_revision import revise_sale
from klimis.corrections.schemas import TransactionVoid
from klimis.customers.models import PointsReason
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift, ShiftStatus
from klimis.transactions.earnings import Tip
from klimis.transactions.models import Transaction, TransactionStatus
from klimis.transactions.payments import PaymentMethod
from klimis.transactions.refunds import RefundStatus
from klimis.vouchers.models import Voucher


def void_sale(
    context: RequestContext, *, transaction_id: UUID, values: TransactionVoid
) -> Transaction:
    """Void the sale and reverse its effects. A sale that is already void is returned unchanged."""
    sale = context.get_record(Transaction, transaction_id)
    if sale.is_voided:
        require_same_restock(context, sale, restock=values.restock)
        return sale

    with revise_sale(context, sale):
        void_earnings(context, sale)
        # These steps depend on the paid refunds, so they precede `cancel_refund`. Those that query
        # come first, since each query would flush the changes made to the sale so far.
        restock_voided_sale(context, sale, restock=values.restock)
        reverse_visit(context, sale, reason=PointsReason.VOID_REVERSAL)
        if values.was_money_received:
            record_unreturned_units(sale, restock=values.restock)
        if sale.voucher_id:
            context.get_record(Voucher, sale.voucher_id).used_count -= 1
        settle_money(context, sale, values)
        for refund in sale.paid_refunds:
            status = RefundStatus.SALE_VOIDED
            cancel_refund(context, refund, sale=sale, status=status, reason=values.reason)
        sale.mark_voided(context, reason=values.reason)
        sale.status = TransactionStatus.VOID
    return sale


def settle_money(context: RequestContext, sale: Transaction, values: TransactionVoid) -> None:
    hand_back = find_hand_back(context, sale, values)
    void_payments(context, sale, was_money_received=values.was_money_received, hand_back=hand_back)
    sale.was_money_received = values.was_money_received
    if hand_back:
        sale.hand_back_cash_amount = hand_back.amounts[PaymentMethod.CASH]
        sale.hand_back_cashier_name = hand_back.shift.cashier_name


def find_hand_back(
    context: RequestContext, sale: Transaction, values: TransactionVoid
) -> HandBack | None:
    if not values.was_money_received:
        return None
    own_shift = context.get_record(Shift, sale.shift_id)
    if values.shift_id is None and own_shift.status is not ShiftStatus.OPEN:
        return None
    shift = get_paying_shift(context, sale, shift_id=values.shift_id or sale.shift_id)
    return HandBack(shift, split_hand_back(sale, values.method), get_current_time())


def void_earnings(context: RequestContext, sale: Transaction) -> None:
    for line in sale.lines:
        line.voided = True
    if sale.tip_amount:
        context.session.execute(update(Tip).filter_by(transaction_id=sale.id).values(voided=True))
