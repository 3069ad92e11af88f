from klimis.cash_movements.schemas import CashMovementRead
from klimis.database.context import RequestContext
from klimis.shift_closing.summary import calculate_summary
from klimis.shift_details.adjustments import list_adjustments
from klimis.shift_details.pending_reviews import (
    list_pending_reviews,
    sum_pending_cash,
    sum_pending_sales,
)
from klimis.shift_details.records import list_cash_movements, list_refunds
from klimis.shift_details.schemas import ShiftDetailRead
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftRead
from klimis.transactions.schemas import RefundRead


def build_shift_detail(context: RequestContext, shift: Shift) -> ShiftDetailRead:
    """Return `shift` with its stored summaries, or with its running totals until it closes."""
    stored = ShiftRead.model_validate(shift)
    summary = stored.summary or calculate_summary(context, shift=shift, counted_cash=None)
    pending_reviews = list_pending_reviews(context, shift)
    movements, refunds = list_cash_movements(context, shift), list_refunds(context, shift)
    return ShiftDetailRead(
        **stored.model_dump(exclude={"summary", "adjusted_summary"}),
        summary=summary,
        adjusted_summary=stored.adjusted_summary or summary,
        cash_movements=[
            CashMovementRead.model_validate(movement)
            for movement in movements
            if not movement.is_adjustment
        ],
        refunds=[RefundRead.model_validate(refund) for refund in refunds],
        adjustments=list_adjustments(context, shift, movements=movements, refunds=refunds),
        pending_review_amount=sum_pending_sales(pending_reviews),
        pending_review_cash=sum_pending_cash(shift, pending_reviews),
    )
