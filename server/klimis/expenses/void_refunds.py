"""Finds the Refund cash outs that handed back a voided sale, which is already out of net sales."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, func, or_, select, text

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashMovement
from klimis.database.context import RequestContext
from klimis.expenses.models import DrawerExpenseCategory, ExcludedCategory
from klimis.transactions.models import Transaction
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose
from klimis.transactions.refunds import Refund, RefundStatus

# The cashier can pay before or after the Admin voids.
MAX_VOID_DISTANCE = timedelta(days=7)

VOID_DISTANCE = func.greatest(
    Transaction.voided_at - CashMovement.created_at, CashMovement.created_at - Transaction.voided_at
)
# A void of release 1.0 has no `hand_back_cash_amount`, so its payment rows decide.
RETURNED_NO_CASH = and_(
    Transaction.hand_back_cash_amount == 0,
    or_(
        Transaction.method != PaymentMethod.CASH,
        Transaction.payments.any(Payment.purpose == PaymentPurpose.VOIDED_SALE),
    ),
)
REFUNDED_AMOUNT = (
    select(func.coalesce(func.sum(Refund.amount), 0))
    .where(Refund.transaction_id == Transaction.id, Refund.status == RefundStatus.SALE_VOIDED)
    .scalar_subquery()
)
IS_UNCATEGORIZED = DrawerExpenseCategory.category.is_(None)
CANDIDATE_QUERY = (
    select(CashMovement.id, Transaction.id)
    .join(Transaction, Transaction.branch_id == CashMovement.branch_id)
    .outerjoin_from(CashMovement, DrawerExpenseCategory)
    .where(
        # Bound values would keep a prepared statement from using the partial indexes.
        CashMovement.category == text("'refund'"),
        IS_MOVEMENT_COUNTED,
        IS_UNCATEGORIZED | (DrawerExpenseCategory.category == ExcludedCategory.VOIDED_SALE),
        Transaction.status == text("'void'"),
        Transaction.was_money_received,
        RETURNED_NO_CASH,
        Transaction.created_at <= CashMovement.created_at,
        Transaction.voided_at.between(
            CashMovement.created_at - MAX_VOID_DISTANCE, CashMovement.created_at + MAX_VOID_DISTANCE
        ),
        (CashMovement.amount + REFUNDED_AMOUNT).in_(
            [Transaction.total, Transaction.total + Transaction.tip_amount]
        ),
    )
    .order_by(IS_UNCATEGORIZED, VOID_DISTANCE, CashMovement.id, Transaction.id)
)


def list_void_refund_ids(context: RequestContext) -> list[UUID]:
    """Pair each voided sale with at most one cash out: an Admin's choice, or else the closest."""
    sale_ids_by_movement_id: dict[UUID, UUID] = {}
    for movement_id, sale_id in context.session.execute(CANDIDATE_QUERY):
        if sale_id not in sale_ids_by_movement_id.values():
            sale_ids_by_movement_id.setdefault(movement_id, sale_id)
    return list(sale_ids_by_movement_id)
