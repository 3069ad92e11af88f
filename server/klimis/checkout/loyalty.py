"""Keeps a customer's points balance, ledger and visit figures in step with their sales."""

from datetime import datetime

from sqlalchemy import func, select

from klimis.clock import get_current_time
from klimis.customers.models import Customer, PointsLedgerEntry, PointsReason
from klimis.database.context import RequestContext
from klimis.transactions.models import Transaction, TransactionStatus


def add_ledger_entries(
    context: RequestContext,
    *,
    transaction: Transaction,
    deltas: list[tuple[PointsReason, int]],
    created_at: datetime,
) -> None:
    context.session.add_all(
        PointsLedgerEntry(
            business_id=context.business_id,
            customer_id=transaction.customer_id,
            transaction_id=transaction.id,
            reason=reason,
            delta=delta,
            created_at=created_at,
        )
        for reason, delta in deltas
        if delta
    )


def apply_visit(context: RequestContext, *, customer: Customer, transaction: Transaction) -> None:
    customer.has_sales = True
    customer.visit_count += 1
    # An offline sale can arrive after a later one.
    if customer.last_visit_at is None or customer.last_visit_at < transaction.created_at:
        customer.last_visit_at = transaction.created_at
    customer.points_balance += transaction.points_delta
    add_ledger_entries(
        context,
        transaction=transaction,
        deltas=[
            (PointsReason.REDEEM, -transaction.points_redeemed),
            (PointsReason.EARN, transaction.points_earned),
        ],
        created_at=transaction.created_at,
    )


def reverse_visit(context: RequestContext, *, customer: Customer, transaction: Transaction) -> None:
    """Undo `apply_visit` for a voided `transaction`. The balance may become negative."""
    customer.last_visit_at = context.session.scalar(
        select(func.max(Transaction.created_at)).where(
            Transaction.customer_id == customer.id, Transaction.status == TransactionStatus.PAID
        )
    )
    customer.visit_count -= 1
    customer.points_balance -= transaction.points_delta
    add_ledger_entries(
        context,
        transaction=transaction,
        deltas=[
            (PointsReason.VOID_REVERSAL, -transaction.points_earned),
            (PointsReason.VOID_REVERSAL, transaction.points_redeemed),
        ],
        created_at=get_current_time(),
    )
