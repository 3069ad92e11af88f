"""What was recorded or voided after a shift closed, and is therefore not in its summary."""

from sqlalchemy import or_, select
from sqlalchemy.orm import raiseload

from klimis.cash_movements.models import CashDirection, CashMovement
from klimis.database.context import RequestContext
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.shift_details.schemas import AdjustmentKind, ShiftAdjustmentRead
from klimis.shifts.models import Shift
from klimis.transactions.models import Transaction


def build_sale_adjustment(sale: Transaction) -> ShiftAdjustmentRead:
    return ShiftAdjustmentRead(
        id=f"sale:{sale.id}",
        kind=AdjustmentKind.SALE,
        created_at=sale.created_at,
        sales_amount=sale.total,
        cash_amount=sale.drawer_amount,
        transaction_id=sale.id,
        receipt_no=sale.receipt_no,
    )


def build_void_adjustment(sale: Transaction) -> ShiftAdjustmentRead:
    """A later void moves no cash here: its refund is a movement of the shift that pays it."""
    return ShiftAdjustmentRead(
        id=f"void:{sale.id}",
        kind=AdjustmentKind.VOID,
        created_at=sale.voided_at,
        sales_amount=-sale.total,
        transaction_id=sale.id,
        receipt_no=sale.receipt_no,
        note=sale.void_reason,
    )


def build_movement_adjustment(movement: CashMovement) -> ShiftAdjustmentRead:
    return ShiftAdjustmentRead(
        id=f"cash_movement:{movement.id}",
        kind=AdjustmentKind.CASH_MOVEMENT,
        created_at=movement.created_at,
        cash_amount=movement.amount if movement.direction is CashDirection.IN else -movement.amount,
        category=movement.category,
        note=movement.note,
    )


def build_recount_adjustment(review: Review) -> ShiftAdjustmentRead:
    return ShiftAdjustmentRead(
        id=f"recount:{review.id}",
        kind=AdjustmentKind.RECOUNT,
        created_at=review.created_at,
        counted_cash=review.amount,
    )


def list_adjustments(context: RequestContext, shift: Shift) -> list[ShiftAdjustmentRead]:
    """Return the adjustments of `shift`, oldest first."""
    if not shift.is_closed:
        return []
    sales = context.session.scalars(
        select(Transaction)
        .where(
            Transaction.shift_id == shift.id,
            or_(Transaction.is_adjustment, Transaction.voided_after_close),
        )
        .options(raiseload(Transaction.lines))
    ).all()
    movements = context.session.scalars(
        select(CashMovement).where(CashMovement.shift_id == shift.id, CashMovement.is_adjustment)
    )
    recounts = context.session.scalars(
        select(Review).where(
            Review.shift_id == shift.id,
            Review.entry_type == EntryType.CLOSE_SHIFT,
            Review.status == ReviewStatus.RECORDED,
            Review.amount != shift.counted_cash,
        )
    )
    adjustments = [
        *(build_sale_adjustment(sale) for sale in sales if sale.is_adjustment),
        *(build_void_adjustment(sale) for sale in sales if sale.voided_after_close),
        *(build_movement_adjustment(movement) for movement in movements),
        *(build_recount_adjustment(review) for review in recounts),
    ]
    return sorted(adjustments, key=lambda adjustment: adjustment.created_at)
