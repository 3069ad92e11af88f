"""Finds the Refund cash outs that handed back a voided sale, which is already out of net sales."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, or_, select, text

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashMovement
from klimis.database.context import RequestContext
from klimis.transactions.models import Transaction
from klimis.transactions.payments import Payment

# The cashier can pay before or after the Admin voids.
MAX_VOID_DISTANCE = timedelta(days=7)

VOID_DISTANCE = func.greatest(
    Transaction.voided_at - CashMovement.created_at, CashMovement.created_at - Transaction.voided_at
)
CANDIDATE_QUERY = (
    select(CashMovement.id, Transaction.id)
    .join(Transaction, Transaction.branch_id == CashMovement.branch_id)
    .where(
        # Bound values would keep a prepared statement from using the partial indexes.
        CashMovement.category == text("'refund'"),
        IS_MOVEMENT_COUNTED,
        Transaction.id.in_(
            select(Payment.transaction_id).where(Payment.purpose == text("'voided_sale'"))
        ),
        # No drawer has handed this sale's money back.
        Transaction.was_money_received,
        Transaction.hand_back_cashier_name.is_(None),
        Transaction.created_at <= CashMovement.created_at,
        VOID_DISTANCE <= MAX_VOID_DISTANCE,
        or_(
            CashMovement.amount == Transaction.total,
            CashMovement.amount == Transaction.total + Transaction.tip_amount,
        ),
    )
    .order_by(VOID_DISTANCE, CashMovement.id, Transaction.id)
)


def list_void_refund_ids(context: RequestContext) -> list[UUID]:
    """Pair each voided sale with at most one cash out, the closest pairs first."""
    sale_ids_by_movement_id: dict[UUID, UUID] = {}
    for movement_id, sale_id in context.session.execute(CANDIDATE_QUERY):
        if sale_id not in sale_ids_by_movement_id.values():
            sale_ids_by_movement_id.setdefault(movement_id, sale_id)
    return list(sale_ids_by_movement_id)
