"""Keeps the price history against which a sale's `unitPrice` is checked."""

from collections.abc import Mapping
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, func, literal, update
from sqlalchemy.orm.attributes import flag_modified

from klimis.branches.service import require_known_branches
from klimis.catalog.models import Service, ServicePrice
from klimis.catalog.schemas import BranchPrice, BranchPriceChange
from klimis.database.bulk import build_bulk_insert
from klimis.database.context import RequestContext

# One instant for all changes of a request, so that no price applies between two of them.
REQUEST_TIME = func.get_request_time()


def record_base_prices(context: RequestContext, *, prices: Mapping[UUID, int]) -> None:
    """Record each service id's new base price, in bulk. The caller sets `Service.price`."""
    if not prices:
        return
    # One array parameter, since an import can have more ids than a statement can have parameters.
    service_ids = literal(list(prices), ARRAY(Uuid))
    context.session.execute(
        update(ServicePrice)
        .where(ServicePrice.service_id == any_(service_ids))
        .filter_by(branch_id=None, staff_id=None, replaced_at=None)
        .values(replaced_at=REQUEST_TIME)
    )
    rows = [
        {"id": uuid4(), "service_id": service_id, "price": price}
        for service_id, price in prices.items()
    ]
    context.session.execute(build_bulk_insert(context, ServicePrice, rows))


def replace_overrides(
    context: RequestContext,
    *,
    service: Service,
    id_column: Literal["branch_id", "staff_id"],
    prices: Mapping[UUID, int],
    is_new_service: bool,
) -> None:
    """Make `prices` the only overrides by `id_column`, and keep the others as history."""
    stored_rows = {
        (owner_id, row.price): row
        for row in service.price_overrides
        if (owner_id := getattr(row, id_column))
    }
    requested_keys = set(prices.items())
    if requested_keys == stored_rows.keys():
        return

    for key in stored_rows.keys() - requested_keys:
        stored_rows[key].replaced_at = REQUEST_TIME
    context.session.add_all(
        ServicePrice(
            business_id=context.business_id,
            service_id=service.id,
            price=price,
            starts_at=None if is_new_service else REQUEST_TIME,
            **{id_column: owner_id},
        )
        for owner_id, price in requested_keys - stored_rows.keys()
    )
    # Devices pull overrides with the service, so its row needs a new sync version.
    flag_modified(service, "price")
    context.session.flush()
    context.session.expire(service, ["price_overrides"])


def replace_branch_prices(
    context: RequestContext,
    *,
    service: Service,
    branch_prices: list[BranchPrice],
    is_new_service: bool = False,
) -> None:
    prices = {entry.branch_id: entry.price for entry in branch_prices}
    require_known_branches(context, branch_ids=prices)
    replace_overrides(
        context,
        service=service,
        id_column="branch_id",
        prices=prices,
        is_new_service=is_new_service,
    )


def change_branch_prices(
    context: RequestContext, *, service: Service, changes: list[BranchPriceChange]
) -> None:
    """Set or remove the overrides of the branches in `changes`, and keep the others."""
    stored_prices = {row.branch_id: row.price for row in service.branch_prices}
    prices = stored_prices | {change.branch_id: change.price for change in changes}
    branch_prices = [
        BranchPrice(branch_id=branch_id, price=price)
        for branch_id, price in prices.items()
        if price is not None
    ]
    replace_branch_prices(context, service=service, branch_prices=branch_prices)
