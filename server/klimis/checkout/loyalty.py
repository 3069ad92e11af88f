"""Keeps a customer's points balance, ledger and visit figures in step with their sales."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import and_, func, select

from klimis.clock import get_current_time
from klimis.customers.models import Customer, PointsLedgerEntry, PointsReason
from klimis.database.context import RequestContext
from klimis.transactions.models import IS_PAID, Transaction


def add_points(
    context: RequestContext,
    sale: Transaction,
    *,
    reason: PointsReason,
    deltas: Sequence[int],
    created_at: datetime | None = None,
) -> None:
    """Add `deltas` to the ledger and the balance of the sale's customer, if it has one."""
    if sale.customer_id is None:
        return
    context.get_record(Customer, sale.customer_id).points_balance += sum(deltas)
    context.session.add_all(
        PointsLedgerEntry(
            business_id=context.business_id,
            customer_id=sale.customer_id,
            transaction_id=sale.id,
            reason=reason,
            delta=delta,
            created_at=created_at or get_current_time(),
        )
        for delta in deltas
        if delta
    )


def add_spending(context: RequestContext, sale: Transaction, *, amount: int) -> None:
    if sale.customer_id:
        context.get_record(Customer, sale.customer_id).total_spent += amount


def count_visit(customer: Customer, sale: Transaction) -> None:
    customer.has_sales = True
    customer.visit_count += 1
    customer.total_spent += sale.net_total
    if sale.voucher_id:
        customer.used_voucher_ids = sorted({*customer.used_voucher_ids, sale.voucher_id})
    # An offline sale can arrive after a later one.
    if customer.last_visit_at is None or customer.last_visit_at < sale.created_at:
        customer.last_visit_at = sale.created_at


def apply_visit(context: RequestContext, *, customer: Customer, transaction: Transaction) -> None:
    count_visit(customer, transaction)
    for reason, delta in (
        (PointsReason.REDEEM, -transaction.points_redeemed),
        (PointsReason.EARN, transaction.points_earned),
    ):
        add_points(
            context, transaction, reason=reason, deltas=[delta], created_at=transaction.created_at
        )


def reverse_visit(context: RequestContext, sale: Transaction, *, reason: PointsReason) -> None:
    """Take the visit and the unrefunded points from the customer, whose balance may go negative."""
    if sale.customer_id is None:
        return
    customer = context.get_record(Customer, sale.customer_id)
    is_other_visit = and_(
        Transaction.customer_id == customer.id, Transaction.id != sale.id, IS_PAID
    )
    last_visit_at = func.greatest(func.max(Transaction.created_at), customer.imported_last_visit_at)
    customer.last_visit_at = context.session.scalar(select(last_visit_at).where(is_other_visit))
    if sale.voucher_id:
        query = select(Transaction.voucher_id).where(is_other_visit).distinct()
        customer.used_voucher_ids = sorted(filter(None, context.session.scalars(query)))
    customer.visit_count -= 1
    customer.total_spent -= sale.net_total
    deltas = [-sale.net_points_earned, sale.net_points_redeemed]
    add_points(context, sale, reason=reason, deltas=deltas)
