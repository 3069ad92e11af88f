"""The stock movements of refunds and voids."""

from collections import Counter
from uuid import UUID

from sqlalchemy import select

from klimis.catalog.models import Service
from klimis.checkout.stock import list_products_counted_since
from klimis.corrections.errors import VoidedWithoutRestockError, VoidedWithRestockError
from klimis.database.context import RequestContext
from klimis.stock.ledger import StockChange, apply_past_stock_changes, apply_stock_deltas
from klimis.stock.models import StockMovement, StockReason
from klimis.transactions.models import Transaction
from klimis.transactions.refunds import Refund, RefundStatus


def list_tracked_products(context: RequestContext, service_ids: set[UUID]) -> set[UUID]:
    query = select(Service.id).where(Service.id.in_(service_ids), Service.track_stock)
    return set(context.session.scalars(query))


def list_moved_products(
    context: RequestContext, *, transaction_id: UUID, reason: StockReason
) -> set[UUID]:
    query = select(StockMovement.service_id).filter_by(transaction_id=transaction_id, reason=reason)
    return set(context.session.scalars(query))


def count_refunded_units(refund: Refund) -> Counter[UUID]:
    quantities = Counter[UUID]()
    for line in refund.lines:
        quantities[line.service_id] += line.qty
    return quantities


def restock_refund(context: RequestContext, refund: Refund) -> None:
    quantities = count_refunded_units(refund)
    product_ids = list_tracked_products(context, set(quantities))
    apply_stock_deltas(
        context,
        branch_id=refund.branch_id,
        deltas={product_id: quantities[product_id] for product_id in product_ids},
        reason=StockReason.REFUND,
        transaction_id=refund.transaction_id,
    )


def undo_refund_restock(context: RequestContext, refund: Refund) -> None:
    """The units never came back, so a count made since the refund is already right."""
    restocked_ids = list_moved_products(
        context, transaction_id=refund.transaction_id, reason=StockReason.REFUND
    )
    changes = [
        StockChange(
            service_id=service_id,
            delta=-qty,
            reason=StockReason.REFUND_VOID,
            transaction_id=refund.transaction_id,
        )
        for service_id, qty in count_refunded_units(refund).items()
        if service_id in restocked_ids
    ]
    apply_past_stock_changes(
        context, branch_id=refund.branch_id, changes=changes, created_at=refund.created_at
    )


def restock_voided_sale(
    context: RequestContext, sale: Transaction, *, restock: bool | None
) -> None:
    """Return the units that no refund covers.

    A `restock` of None returns what the sale subtracted, unless a count has superseded it.
    """
    if restock is False:
        return
    quantities = Counter[UUID]()
    for line in sale.lines:
        quantities[line.service_id] += sale.count_refundable_units(line)

    product_ids = list_moved_products(context, transaction_id=sale.id, reason=StockReason.SALE)
    if restock:
        product_ids |= list_tracked_products(context, set(quantities))
    elif product_ids:
        product_ids -= list_products_counted_since(context, sale)
    apply_stock_deltas(
        context,
        branch_id=sale.branch_id,
        deltas={
            service_id: qty
            for service_id, qty in quantities.items()
            if qty and service_id in product_ids
        },
        reason=StockReason.VOID,
        transaction_id=sale.id,
    )


def record_unreturned_units(sale: Transaction, *, restock: bool | None) -> None:
    """Store on each line the units that neither a refund nor the void brought back."""
    kept_lines = [
        line for refund in sale.paid_refunds if not refund.restock for line in refund.lines
    ]
    for line in sale.lines:
        line.unreturned_qty = sum(each.qty for each in kept_lines if each.line_id == line.id)
        if restock is False:
            line.unreturned_qty += sale.count_refundable_units(line)


def require_same_restock(
    context: RequestContext, sale: Transaction, *, restock: bool | None
) -> None:
    """Raise if `restock` contradicts the stored void of `sale`, which a retry cannot change."""
    if restock is False and list_moved_products(
        context, transaction_id=sale.id, reason=StockReason.VOID
    ):
        raise VoidedWithRestockError
    if restock and count_units_kept_at_void(sale) > 0:
        raise VoidedWithoutRestockError


def count_units_kept_at_void(sale: Transaction) -> int:
    kept_at_refund_count = sum(
        line.qty
        for refund in sale.refunds
        if refund.status is RefundStatus.SALE_VOIDED and not refund.restock
        for line in refund.lines
    )
    return sum(line.unreturned_qty for line in sale.lines) - kept_at_refund_count
