from uuid import UUID

from sqlalchemy import select, update

from klimis.clock import get_current_time
from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.payroll.models import Tip
from klimis.shifts.models import Shift
from klimis.stock.ledger import apply_stock_deltas
from klimis.stock.models import StockMovement, StockReason
from klimis.transactions.loyalty import reverse_visit
from klimis.transactions.models import Transaction, TransactionLine, TransactionStatus
from klimis.vouchers.models import Voucher


def void_sale(context: RequestContext, *, transaction_id: UUID, reason: str) -> Transaction:
    """Void the sale and reverse its effects. A sale that is already void is returned unchanged."""
    transaction = context.get_record(Transaction, transaction_id)
    if transaction.status is TransactionStatus.VOID:
        return transaction

    transaction.voided_after_close = context.get_record(Shift, transaction.shift_id).is_closed
    transaction.status = TransactionStatus.VOID
    transaction.void_reason = reason
    transaction.voided_at = get_current_time()
    transaction.voided_by_id = context.caller.staff_id
    transaction.voided_by_name = context.caller.name

    if transaction.customer_id:
        customer = context.get_record(Customer, transaction.customer_id)
        reverse_visit(context, customer=customer, transaction=transaction)
    if transaction.voucher_id:
        context.get_record(Voucher, transaction.voucher_id).used_count -= 1
    void_earnings(context, transaction)
    restore_stock(context, transaction)
    context.session.flush()
    return transaction


def void_earnings(context: RequestContext, transaction: Transaction) -> None:
    for model in (TransactionLine, Tip):
        context.session.execute(
            update(model).filter_by(transaction_id=transaction.id).values(voided=True)
        )


def restore_stock(context: RequestContext, transaction: Transaction) -> None:
    """Reverse the sale's own movements, since `track_stock` may have changed after the sale."""
    movements = context.session.scalars(
        select(StockMovement).where(StockMovement.transaction_id == transaction.id)
    )
    apply_stock_deltas(
        context,
        branch_id=transaction.branch_id,
        deltas={movement.service_id: -movement.delta for movement in movements},
        reason=StockReason.VOID,
        transaction_id=transaction.id,
    )
