"""The stock movements of a sale and of its void."""

from collections import Counter
from uuid import UUID

from sqlalchemy import select

from klimis.catalog.models import Service
from klimis.database.context import RequestContext
from klimis.stock.ledger import apply_stock_deltas
from klimis.stock.models import StockMovement, StockReason
from klimis.transactions.models import Transaction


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
