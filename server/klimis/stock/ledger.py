"""The only writer of stock levels, which keeps each level equal to the sum of its movements."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select

from klimis.clock import get_current_time
from klimis.database.bulk import build_bulk_insert
from klimis.database.context import RequestContext
from klimis.stock.models import StockLevel, StockMovement, StockReason


@dataclass(frozen=True, kw_only=True)
class StockChange:
    """The columns of a new `StockMovement` that the request context does not supply."""

    id: UUID = field(default_factory=uuid4)
    service_id: UUID
    delta: int
    reason: StockReason
    note: str = ""
    transaction_id: UUID | None = None
    counted_quantity: int | None = None


def apply_stock_changes(
    context: RequestContext, *, branch_id: UUID, changes: Sequence[StockChange]
) -> None:
    """Store `changes`, at most one per product, and add them to the levels.

    A `StockLevel` that the session has already loaded is stale afterwards.
    """
    if not changes:
        return
    now = get_current_time()
    insert_movements(context, branch_id=branch_id, changes=changes, created_at=now)
    add_to_levels(context, branch_id=branch_id, changes=changes, created_at=now)


def apply_past_stock_changes(
    context: RequestContext,
    *,
    branch_id: UUID,
    changes: Sequence[StockChange],
    created_at: datetime,
) -> None:
    """Like `apply_stock_changes`, for changes that a count may have followed.

    That count already found their effect. The level stays, and the count's difference is reduced
    by the part that the change explains.
    """
    if not changes:
        return
    insert_movements(context, branch_id=branch_id, changes=changes, created_at=created_at)
    service_ids = [change.service_id for change in changes]
    counts = find_next_counts(
        context, branch_id=branch_id, service_ids=service_ids, after=created_at
    )
    uncounted_changes = []
    for change in changes:
        if count := counts.get(change.service_id):
            count.delta -= change.delta
        else:
            uncounted_changes.append(change)
    if uncounted_changes:
        add_to_levels(
            context, branch_id=branch_id, changes=uncounted_changes, created_at=created_at
        )


def find_next_counts(
    context: RequestContext, *, branch_id: UUID, service_ids: Collection[UUID], after: datetime
) -> dict[UUID, StockMovement]:
    """Return the first count later than `after` of each product that has one, by service id."""
    newest_first = (
        select(StockMovement)
        .filter_by(branch_id=branch_id, reason=StockReason.COUNT)
        .where(StockMovement.service_id.in_(service_ids), StockMovement.created_at > after)
        .order_by(StockMovement.created_at.desc())
    )
    return {count.service_id: count for count in context.session.scalars(newest_first)}


def insert_movements(
    context: RequestContext,
    *,
    branch_id: UUID,
    changes: Sequence[StockChange],
    created_at: datetime,
) -> None:
    shared_values = {
        "branch_id": branch_id,
        "staff_id": context.caller.staff_id,
        "created_at": created_at,
    }
    movements = [shared_values | vars(change) for change in changes]
    context.session.execute(build_bulk_insert(context, StockMovement, movements))


def add_to_levels(
    context: RequestContext,
    *,
    branch_id: UUID,
    changes: Sequence[StockChange],
    created_at: datetime,
) -> None:
    first_levels = [
        {
            "id": uuid4(),
            "branch_id": branch_id,
            "service_id": change.service_id,
            "quantity": change.delta,
            "counted_at": created_at if change.reason is StockReason.COUNT else None,
        }
        for change in changes
    ]
    statement = build_bulk_insert(context, StockLevel, first_levels)
    context.session.execute(
        statement.on_conflict_do_update(
            index_elements=["business_id", "branch_id", "service_id"],
            set_={
                "quantity": StockLevel.quantity + statement.excluded.quantity,
                "counted_at": func.coalesce(statement.excluded.counted_at, StockLevel.counted_at),
                "sync_version": statement.excluded.sync_version,
            },
        )
    )


def apply_stock_deltas(
    context: RequestContext,
    *,
    branch_id: UUID,
    deltas: Mapping[UUID, int],
    reason: StockReason,
    transaction_id: UUID | None = None,
) -> None:
    """Apply one change with the same `reason` per service id in `deltas`."""
    changes = [
        StockChange(
            service_id=service_id, delta=delta, reason=reason, transaction_id=transaction_id
        )
        for service_id, delta in deltas.items()
    ]
    apply_stock_changes(context, branch_id=branch_id, changes=changes)
