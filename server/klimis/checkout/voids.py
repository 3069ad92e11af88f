from uuid import UUID

from sqlalchemy import update

from klimis.checkout.loyalty import reverse_visit
from klimis.checkout.stock import restore_stock
from klimis.clock import get_current_time
from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.sales_summaries.service import update_summaries
from klimis.shift_closing.summary import update_adjusted_summary
from klimis.shifts.models import Shift
from klimis.transactions.earnings import Tip
from klimis.transactions.models import Transaction, TransactionLine, TransactionStatus
from klimis.vouchers.models import Voucher


def void_sale(context: RequestContext, *, transaction_id: UUID, reason: str) -> Transaction:
    """Void the sale and reverse its effects. A sale that is already void is returned unchanged."""
    transaction = context.get_record(Transaction, transaction_id)
    if transaction.status is TransactionStatus.VOID:
        return transaction

    with update_summaries(context, transaction):
        mark_sale_void(context, transaction, reason=reason)
    if transaction.customer_id:
        customer = context.get_record(Customer, transaction.customer_id)
        reverse_visit(context, customer=customer, transaction=transaction)
    if transaction.voucher_id:
        context.get_record(Voucher, transaction.voucher_id).used_count -= 1
    void_earnings(context, transaction)
    restore_stock(context, transaction)
    update_adjusted_summary(context, context.get_record(Shift, transaction.shift_id))
    context.session.flush()
    return transaction


def mark_sale_void(context: RequestContext, transaction: Transaction, *, reason: str) -> None:
    transaction.voided_after_close = context.get_record(Shift, transaction.shift_id).is_closed
    transaction.status = TransactionStatus.VOID
    transaction.void_reason = reason
    transaction.voided_at = get_current_time()
    transaction.voided_by_id = context.caller.staff_id
    transaction.voided_by_name = context.caller.name


def void_earnings(context: RequestContext, transaction: Transaction) -> None:
    for model in (TransactionLine, Tip):
        context.session.execute(
            update(model).filter_by(transaction_id=transaction.id).values(voided=True)
        )
