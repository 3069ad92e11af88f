"""Writes the price history and the stock ledger of imported items, in bulk."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select, update

from klimis.catalog.models import Service, ServicePrice
from klimis.catalog.prices import REQUEST_TIME, record_base_prices
from klimis.database.bulk import ColumnValues, build_bulk_insert
from klimis.database.context import RequestContext
from klimis.imports.changes import Change, build_any_filter
from klimis.stock.ledger import apply_stock_deltas
from klimis.stock.models import StockReason

COLUMN_NAMES = frozenset(Service.__table__.c.keys())


def build_item_row(values: ColumnValues) -> ColumnValues:
    """Return the part of `values` that the `services` table stores."""
    commissions = {str(owner.id): amount for owner, amount in values["barber_commissions"].items()}
    row = {name: value for name, value in values.items() if name in COLUMN_NAMES}
    return row | {"barber_commissions": commissions}


def record_overrides(
    context: RequestContext, changes: Sequence[Change], *, field_name: str, id_column: str
) -> None:
    request_time = context.session.scalar(select(REQUEST_TIME))
    rows_by_owner_id = defaultdict[UUID, list[ColumnValues]](list)
    for change in changes:
        stored_prices = change.stored_values.get(field_name, {})
        for owner, price in change.values[field_name].items() - stored_prices.items():
            rows_by_owner_id[owner.id].append(
                {
                    "id": uuid4(),
                    "service_id": change.values["id"],
                    id_column: owner.id,
                    "price": price,
                    "starts_at": request_time if change.stored_values else None,
                }
            )
    for owner_id, rows in rows_by_owner_id.items():
        context.session.execute(
            update(ServicePrice)
            .where(build_any_filter(ServicePrice.service_id, [row["service_id"] for row in rows]))
            .filter_by(replaced_at=None, **{id_column: owner_id})
            .values(replaced_at=request_time)
        )
        context.session.execute(build_bulk_insert(context, ServicePrice, rows))


def record_opening_stock(context: RequestContext, changes: Sequence[Change]) -> None:
    deltas_by_branch_id = defaultdict[UUID, dict[UUID, int]](dict)
    for change in changes:
        for branch, quantity in change.values.get("opening_stock", {}).items():
            if quantity:
                deltas_by_branch_id[branch.id][change.values["id"]] = quantity
    for branch_id, deltas in deltas_by_branch_id.items():
        apply_stock_deltas(context, branch_id=branch_id, deltas=deltas, reason=StockReason.RECEIVE)


def write_related_rows(context: RequestContext, changes: Sequence[Change]) -> None:
    prices = {
        change.values["id"]: change.values["price"]
        for change in changes
        if change.values["price"] != change.stored_values.get("price")
    }
    record_base_prices(context, prices=prices)
    record_overrides(context, changes, field_name="branch_prices", id_column="branch_id")
    record_overrides(context, changes, field_name="barber_prices", id_column="staff_id")
    record_opening_stock(context, changes)
