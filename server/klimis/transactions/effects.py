"""What a recorded sale changes outside its own rows."""

from collections import Counter
from uuid import UUID

from klimis.database.context import RequestContext
from klimis.payroll.models import Tip
from klimis.queue.service import complete_tickets
from klimis.reviews.entries import mark_review_recorded
from klimis.services.models import Service
from klimis.stock.ledger import apply_stock_deltas
from klimis.stock.models import StockReason
from klimis.transactions.loyalty import apply_visit
from klimis.transactions.models import Transaction
from klimis.transactions.references import SaleReferences


def build_tip(transaction: Transaction) -> Tip:
    return Tip(
        business_id=transaction.business_id,
        transaction_id=transaction.id,
        barber_id=transaction.tip_barber_id,
        amount=transaction.tip_amount,
        branch_id=transaction.branch_id,
        business_date=transaction.business_date,
        created_at=transaction.created_at,
    )


def reduce_stock(
    context: RequestContext, *, transaction: Transaction, services: dict[UUID, Service]
) -> None:
    deltas: Counter[UUID] = Counter()
    for line in transaction.lines:
        if services[line.service_id].track_stock:
            deltas[line.service_id] -= line.qty
    apply_stock_deltas(
        context,
        branch_id=transaction.branch_id,
        deltas=deltas,
        reason=StockReason.SALE,
        transaction_id=transaction.id,
    )


def apply_sale_effects(
    context: RequestContext,
    *,
    transaction: Transaction,
    references: SaleReferences,
    ticket_ids: list[UUID],
) -> None:
    if references.customer:
        apply_visit(context, customer=references.customer, transaction=transaction)
    if references.voucher and transaction.voucher_id:
        references.voucher.used_count += 1
    if transaction.tip_amount:
        context.session.add(build_tip(transaction))
    if references.review:
        mark_review_recorded(references.review, transaction_id=transaction.id)
    complete_tickets(
        context,
        ticket_ids=ticket_ids,
        branch_id=transaction.branch_id,
        transaction_id=transaction.id,
    )
    reduce_stock(context, transaction=transaction, services=references.services)
    context.session.flush()
