"""The only writer of stock levels, which keeps each level equal to the sum of its movements."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass, field
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from klimis.clock import get_current_time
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
    shared_values = {
        "business_id": context.business_id,
        "branch_id": branch_id,
        "staff_id": context.caller.staff_id,
        "created_at": get_current_time(),
    }
    movements = [shared_values | asdict(change) for change in changes]
    context.session.execute(insert(StockMovement).values(movements))
    add_to_levels(context, branch_id=branch_id, changes=changes)


def add_to_levels(
    context: RequestContext, *, branch_id: UUID, changes: Sequence[StockChange]
) -> None:
    first_levels = [
        {
            "business_id": context.business_id,
            "branch_id": branch_id,
            "service_id": change.service_id,
            "quantity": change.delta,
        }
        for change in changes
    ]
    statement = insert(StockLevel).values(first_levels)
    context.session.execute(
        statement.on_conflict_do_update(
            index_elements=["business_id", "branch_id", "service_id"],
            set_={
                "quantity": StockLevel.quantity + statement.excluded.quantity,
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
