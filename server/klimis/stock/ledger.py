"""The only writer of stock levels, which keeps each level equal to the sum of its movements."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass, field
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import text

from klimis.clock import get_current_time
from klimis.database.base import CURRENT_SYNC_VERSION
from klimis.database.context import RequestContext
from klimis.stock.models import StockReason

# The rows travel as one JSON parameter, so the statement is compiled and planned only once.
APPLY_MOVEMENTS_STATEMENT = text(f"""
    WITH movements AS (
        SELECT * FROM json_populate_recordset(NULL::stock_movements, :movements)
    ), stored_movements AS (
        INSERT INTO stock_movements SELECT * FROM movements
    )
    INSERT INTO stock_levels (business_id, id, branch_id, service_id, quantity, sync_version)
    SELECT business_id, gen_random_uuid(), branch_id, service_id, delta, {CURRENT_SYNC_VERSION}
    FROM movements
    ON CONFLICT (business_id, branch_id, service_id) DO UPDATE
    SET quantity = stock_levels.quantity + excluded.quantity, sync_version = excluded.sync_version
""")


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
    """Store `changes`, at most one per product, and add them to the levels, in one statement.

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
    context.session.execute(APPLY_MOVEMENTS_STATEMENT, {"movements": to_json(movements).decode()})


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
