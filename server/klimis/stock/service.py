from uuid import UUID

from sqlalchemy import select

from klimis.branches.lookup import get_active_branch
from klimis.branches.models import Branch
from klimis.catalog.service import get_service
from klimis.database.context import RequestContext
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.stock.errors import StockNotTrackedError, StockReceiptEmptyError
from klimis.stock.ledger import StockChange, apply_stock_changes
from klimis.stock.models import StockLevel, StockMovement, StockReason
from klimis.stock.schemas import StockMovementCreate, StockMovementRead


def list_movements(
    context: RequestContext, *, service_id: UUID, branch_id: UUID, page: PageRequest
) -> Page[StockMovementRead]:
    product = get_service(context, service_id=service_id)
    branch = context.get_record(Branch, branch_id)
    return fetch_page(
        context.session,
        select(StockMovement).filter_by(service_id=product.id, branch_id=branch.id),
        page=page,
        schema=StockMovementRead,
        sort_columns=[StockMovement.created_at, StockMovement.id],
        descending=True,
    )


def validate_movement(context: RequestContext, values: StockMovementCreate) -> None:
    get_active_branch(context, branch_id=values.branch_id)
    product = get_service(context, service_id=values.service_id)
    if not product.track_stock:
        raise StockNotTrackedError(product_name=product.name)
    if values.reason == "receive" and values.quantity == 0:
        raise StockReceiptEmptyError


def calculate_delta(context: RequestContext, values: StockMovementCreate) -> int:
    if values.reason == "receive":
        return values.quantity
    level_query = select(StockLevel.quantity).filter_by(
        service_id=values.service_id, branch_id=values.branch_id
    )
    return values.quantity - (context.session.scalar(level_query) or 0)


def record_movement(
    context: RequestContext, *, values: StockMovementCreate
) -> tuple[StockMovement, bool]:
    """Return the movement with `values.id`, and whether this call created it."""
    if stored_movement := context.find_record(StockMovement, values.id):
        return stored_movement, False

    validate_movement(context, values)
    change = StockChange(
        id=values.id,
        service_id=values.service_id,
        delta=calculate_delta(context, values),
        reason=StockReason(values.reason),
        note=values.note,
        counted_quantity=values.quantity if values.reason == "count" else None,
    )
    apply_stock_changes(context, branch_id=values.branch_id, changes=[change])
    return context.get_record(StockMovement, values.id), True
