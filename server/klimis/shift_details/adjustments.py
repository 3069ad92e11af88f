"""What was recorded or changed after a shift closed, or was made after its count."""

from collections.abc import Iterator, Sequence

from sqlalchemy import select

from klimis.cash_movements.models import CashMovement
from klimis.cash_movements.schemas import CashMovementRead
from klimis.database.context import RequestContext
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.shift_details.correction_adjustments import (
    build_cash_fields,
    generate_movement_voids,
    generate_refund_voids,
    generate_refunds_after_count,
    generate_sale_corrections,
    generate_sale_voids,
)
from klimis.shift_details.records import list_adjusting_sales
from klimis.shift_details.schemas import AdjustmentKind, ShiftAdjustmentRead
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftSummaryRead
from klimis.shifts.separated_shifts import get_closing_opening
from klimis.transactions.models import Transaction
from klimis.transactions.refunds import Refund


def is_late_sale(shift: Shift, sale: Transaction) -> bool:
    """A second device can store entries between an offline count and the arrival of its close."""
    has_cash = sale.drawer_amount != 0 and (sale.was_money_received or sale.voided_after_close)
    return sale.is_adjustment or (has_cash and shift.is_after_count(sale.created_at))


def is_late_movement(shift: Shift, movement: CashMovement) -> bool:
    return movement.is_adjustment or (
        not movement.is_voided and shift.is_after_count(movement.created_at)
    )


def generate_earlier_opening(shift: Shift) -> Iterator[ShiftAdjustmentRead]:
    for opened_at, opening_cash in get_closing_opening(shift).items():
        if shift.opened_at < opened_at:
            yield ShiftAdjustmentRead(
                id=f"opening:{shift.id}",
                kind=AdjustmentKind.OPENING,
                created_at=shift.opened_at,
                cash_amount=shift.opening_cash - opening_cash,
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


def list_adjustments(
    context: RequestContext,
    shift: Shift,
    *,
    movements: Sequence[CashMovement],
    refunds: Sequence[Refund],
) -> list[ShiftAdjustmentRead]:
    """Return the adjustments of `shift`, oldest first, given all its movements and refunds."""
    if not shift.is_closed:
        return []
    sales = list_adjusting_sales(context, shift)
    recounts = context.session.scalars(
        select(Review).where(
            Review.shift_id == shift.id,
            Review.entry_type == EntryType.CLOSE_SHIFT,
            Review.status == ReviewStatus.RECORDED,
            Review.amount != shift.counted_cash,
        )
    )
    adjustments = [
        *generate_earlier_opening(shift),
        *(build_sale_adjustment(shift, sale) for sale in sales if is_late_sale(shift, sale)),
        *generate_sale_corrections(shift, sales),
        *generate_sale_voids(shift, sales),
        *generate_refund_voids(context, shift, refunds),
        *generate_movement_voids(shift, movements),
        *generate_refunds_after_count(context, shift),
        *(
            build_movement_adjustment(shift, row)
            for row in movements
            if is_late_movement(shift, row)
        ),
    ]
    adjustments += [build_recount_adjustment(shift, review, adjustments) for review in recounts]
    return sorted(adjustments, key=lambda adjustment: adjustment.created_at)
