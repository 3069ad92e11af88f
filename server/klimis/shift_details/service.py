from sqlalchemy import select

from klimis.cash_movements.models import CashMovement
from klimis.cash_movements.schemas import CashMovementRead
from klimis.database.context import RequestContext
from klimis.shift_closing.summary import calculate_summary
from klimis.shift_details.adjustments import list_adjustments
from klimis.shift_details.pending_reviews import (
    list_pending_reviews,
    sum_pending_cash,
    sum_pending_sales,
)
from klimis.shift_details.schemas import ShiftDetailRead
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftRead
from klimis.transactions.refunds import Refund
from klimis.transactions.schemas import RefundRead


def build_shift_detail(context: RequestContext, shift: Shift) -> ShiftDetailRead:
    """Return `shift` with its stored summaries, or with its running totals until it closes."""
    stored = ShiftRead.model_validate(shift)
    summary = stored.summary or calculate_summary(context, shift=shift, counted_cash=None)
    pending_reviews = list_pending_reviews(context, shift)
    return ShiftDetailRead(
        **stored.model_dump(exclude={"summary", "adjusted_summary"}),
        summary=summary,
        adjusted_summary=stored.adjusted_summary or summary,
        cash_movements=list_summarized_movements(context, shift),
        refunds=list_refunds(context, shift),
        adjustments=list_adjustments(context, shift),
        pending_review_amount=sum_pending_sales(pending_reviews),
        pending_review_cash=sum_pending_cash(shift, pending_reviews),
    )


def list_refunds(context: RequestContext, shift: Shift) -> list[RefundRead]:
    query = select(Refund).filter_by(shift_id=shift.id).order_by(Refund.created_at)
    return [RefundRead.model_validate(row) for row in context.session.scalars(query)]


def list_summarized_movements(context: RequestContext, shift: Shift) -> list[CashMovementRead]:
    query = (
        select(CashMovement)
        .where(CashMovement.shift_id == shift.id, ~CashMovement.is_adjustment)
        .order_by(CashMovement.created_at, CashMovement.id)
    )
    return [CashMovementRead.model_validate(row) for row in context.session.scalars(query)]
