"""What was recorded or changed after a shift closed, or was made after its count."""

from sqlalchemy import and_, or_, select

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashMovement
from klimis.cash_movements.schemas import CashMovementRead
from klimis.database.context import RequestContext
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.shift_details.correction_adjustments import (
    build_cash_fields,
    generate_correction_adjustments,
)
from klimis.shift_details.schemas import AdjustmentKind, ShiftAdjustmentRead
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftSummaryRead
from klimis.transactions.models import Transaction

# A second device can store entries between an offline count and the arrival of its close.
IS_LATE_SALE = or_(
    Transaction.is_adjustment,
    and_(
        or_(Transaction.was_money_received, Transaction.voided_after_close),
        Transaction.created_at > Shift.counted_at,
    ),
)
IS_LATE_MOVEMENT = or_(
    CashMovement.is_adjustment,
    and_(IS_MOVEMENT_COUNTED, CashMovement.created_at > Shift.counted_at),
)


def build_sale_adjustment(shift: Shift, sale: Transaction) -> ShiftAdjustmentRead:
    """The cash excludes later corrections, which are adjustments of their own."""
    corrected_cash = sum(row.cash_amount for row in sale.corrections if row.is_adjustment)
    return ShiftAdjustmentRead(
        id=f"sale:{sale.id}",
        kind=AdjustmentKind.SALE,
        created_at=sale.created_at,
        sales_amount=sale.total if sale.is_adjustment else 0,
        **build_cash_fields(shift, sale.drawer_amount - corrected_cash, moved_at=sale.created_at),
        transaction_id=sale.id,
        receipt_no=sale.receipt_no,
        item_names=[line.name for line in sale.lines],
        method=sale.method,
        tip_amount=sale.tip_amount,
    )


def build_movement_adjustment(shift: Shift, movement: CashMovement) -> ShiftAdjustmentRead:
    return ShiftAdjustmentRead(
        id=f"cash_movement:{movement.id}",
        kind=AdjustmentKind.CASH_MOVEMENT,
        created_at=movement.created_at,
        **build_cash_fields(shift, movement.signed_amount, moved_at=movement.created_at),
        cash_movement=CashMovementRead.model_validate(movement),
        category=movement.category,
        note=movement.note,
    )


def build_recount_adjustment(
    shift: Shift, review: Review, other_adjustments: list[ShiftAdjustmentRead]
) -> ShiftAdjustmentRead:
    adjustment = ShiftAdjustmentRead(
        id=f"recount:{review.id}",
        kind=AdjustmentKind.RECOUNT,
        created_at=review.created_at,
        counted_cash=review.amount,
        is_latest_count=review.created_at == shift.counted_at,
        review_id=review.id,
    )
    if adjustment.is_latest_count:
        # The remaining change is the cash of the entries that only the closing count excluded.
        closing = ShiftSummaryRead.model_validate(shift.closing_summary)
        adjusted = ShiftSummaryRead.model_validate(shift.latest_summary)
        listed_cash = sum(other.cash_amount for other in other_adjustments)
        adjustment.cash_amount = adjusted.expected_cash - closing.expected_cash - listed_cash
    return adjustment


def list_adjustments(context: RequestContext, shift: Shift) -> list[ShiftAdjustmentRead]:
    """Return the adjustments of `shift`, oldest first."""
    if not shift.is_closed:
        return []
    sales = context.session.scalars(
        select(Transaction).join(Shift).where(Shift.id == shift.id, IS_LATE_SALE)
    )
    late_sales = [sale for sale in sales if sale.is_adjustment or sale.drawer_amount]
    movements = context.session.scalars(
        select(CashMovement).join(Shift).where(Shift.id == shift.id, IS_LATE_MOVEMENT)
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
        *(build_sale_adjustment(shift, sale) for sale in late_sales),
        *generate_correction_adjustments(context, shift),
        *(build_movement_adjustment(shift, movement) for movement in movements),
    ]
    adjustments += [build_recount_adjustment(shift, review, adjustments) for review in recounts]
    return sorted(adjustments, key=lambda adjustment: adjustment.created_at)
