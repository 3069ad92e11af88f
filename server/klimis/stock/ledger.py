"""The only writer of stock levels, which keeps each level equal to the sum of its movements."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from klimis.clock import get_current_time
from klimis.database.base import CURRENT_SYNC_VERSION
from klimis.database.context import RequestContext
from klimis.stock.models import StockLevel, StockMovement, StockReason


def apply_stock_deltas(
    context: RequestContext,
    *,
    branch_id: UUID,
    deltas: Mapping[UUID, int],
    reason: StockReason,
    transaction_id: UUID | None = None,
    note: str = "",
) -> None:
    """Store a movement per service id in `deltas` and add it to the level, in one statement.

    A `StockLevel` that the session has already loaded is stale afterwards.
    """
    if not deltas:
        return
    # Every value is explicit: SQLAlchemy skips Python-side defaults in an insert with a CTE.
    branch_key = {"business_id": context.business_id, "branch_id": branch_id}
    movement_rows = [
        {
            **branch_key,
            "id": uuid4(),
            "service_id": service_id,
            "delta": delta,
            "reason": reason,
            "note": note,
            "transaction_id": transaction_id,
            "staff_id": context.caller.staff_id,
            "created_at": get_current_time(),
        }
        for service_id, delta in deltas.items()
    ]
    level_rows = [
        {**branch_key, "id": uuid4(), "service_id": service_id, "quantity": delta}
        for service_id, delta in deltas.items()
    ]

    level_insert = insert(StockLevel).values(level_rows)
    level_upsert = level_insert.on_conflict_do_update(
        index_elements=[StockLevel.business_id, StockLevel.branch_id, StockLevel.service_id],
        set_={
            "quantity": StockLevel.quantity + level_insert.excluded.quantity,
            "sync_version": CURRENT_SYNC_VERSION,
        },
    )
    context.session.execute(level_upsert.add_cte(insert(StockMovement).values(movement_rows).cte()))
