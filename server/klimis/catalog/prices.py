"""Keeps the price history against which a sale's `unitPrice` is checked."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, literal, or_, select, update
from sqlalchemy.orm.attributes import flag_modified

from klimis.branches.service import require_known_branches
from klimis.catalog.models import Service, ServicePrice
from klimis.catalog.schemas import BranchPrice
from klimis.clock import MAX_OFFLINE_DURATION, get_current_time
from klimis.database.bulk import build_bulk_insert
from klimis.database.context import RequestContext


def record_base_prices(context: RequestContext, *, prices: Mapping[UUID, int]) -> None:
    """Record each service id's new base price, in bulk. The caller sets `Service.price`."""
    if not prices:
        return
    # One array parameter, since an import can have more ids than a statement can have parameters.
    service_ids = literal(list(prices), ARRAY(Uuid))
    context.session.execute(
        update(ServicePrice)
        .where(ServicePrice.service_id == any_(service_ids))
        .filter_by(branch_id=None, replaced_at=None)
        .values(replaced_at=get_current_time())
    )
    rows = [
        {"id": uuid4(), "service_id": service_id, "price": price}
        for service_id, price in prices.items()
    ]
    context.session.execute(build_bulk_insert(context, ServicePrice, rows))


def replace_branch_prices(
    context: RequestContext, *, service: Service, branch_prices: list[BranchPrice]
) -> None:
    """Make `branch_prices` the only overrides of `service`, and keep the others as history."""
    require_known_branches(context, branch_ids=[entry.branch_id for entry in branch_prices])
    stored_rows = {(row.branch_id, row.price): row for row in service.branch_prices}
    requested_keys = {(entry.branch_id, entry.price) for entry in branch_prices}
    if requested_keys == stored_rows.keys():
        return

    for key in stored_rows.keys() - requested_keys:
        stored_rows[key].replaced_at = get_current_time()
    context.session.add_all(
        ServicePrice(
            business_id=context.business_id, service_id=service.id, branch_id=branch_id, price=price
        )
        for branch_id, price in requested_keys - stored_rows.keys()
    )
    # Devices pull overrides with the service, so its row needs a new sync version.
    flag_modified(service, "price")
    context.session.flush()
    context.session.expire(service, ["branch_prices"])


def list_recent_prices(
    context: RequestContext, *, service_ids: Collection[UUID], branch_id: UUID
) -> Sequence[ServicePrice]:
    """Return the prices that an offline device in `branch_id` may still have cached."""
    cutoff_time = get_current_time() - MAX_OFFLINE_DURATION
    query = select(ServicePrice).where(
        ServicePrice.service_id.in_(service_ids),
        or_(ServicePrice.branch_id.is_(None), ServicePrice.branch_id == branch_id),
        or_(ServicePrice.replaced_at.is_(None), ServicePrice.replaced_at >= cutoff_time),
    )
    return context.session.scalars(query).all()
