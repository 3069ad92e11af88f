"""The stock movements of a sale and of its void."""

from collections import Counter
from uuid import UUID

from klimis.checkout.terms import ServiceTerms
from klimis.database.context import RequestContext
from klimis.stock.ledger import (
    StockChange,
    apply_past_stock_changes,
    find_next_counts,
)
from klimis.stock.models import StockReason
from klimis.transactions.models import Transaction


def reduce_stock(
    context: RequestContext, *, transaction: Transaction, services: dict[UUID, ServiceTerms]
) -> None:
    deltas: Counter[UUID] = Counter()
    for line in transaction.lines:
        if services[line.service_id].track_stock:
            deltas[line.service_id] -= line.qty
    changes = [
        StockChange(
            service_id=service_id,
            delta=delta,
            reason=StockReason.SALE,
            transaction_id=transaction.id,
        )
        for service_id, delta in deltas.items()
    ]
    apply_past_stock_changes(
        context, branch_id=transaction.branch_id, changes=changes, created_at=transaction.created_at
    )


def list_products_counted_since(context: RequestContext, transaction: Transaction) -> set[UUID]:
    """Return the ids of the sale's products for which a later stock count has superseded it."""
    counts = find_next_counts(
        context,
        branch_id=transaction.branch_id,
        service_ids=[line.service_id for line in transaction.lines],
        after=transaction.created_at,
    )
    return set(counts)
