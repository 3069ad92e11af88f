from sqlalchemy import exists, func, select

from klimis.cash_movements.models import CashMovement
from klimis.cash_movements.schemas import CashMovementRead
from klimis.database.context import RequestContext
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.shift_closing.summary import calculate_summary
from klimis.shift_details.adjustments import list_adjustments
from klimis.shift_details.schemas import ShiftDetailRead
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftRead
from klimis.transactions.models import Transaction
from klimis.transactions.refunds import Refund
from klimis.transactions.schemas import RefundRead


def build_shift_detail(context: RequestContext, shift: Shift) -> ShiftDetailRead:
    """Return `shift` with its stored summaries, or with its running totals until it closes."""
    stored = ShiftRead.model_validate(shift)
    summary = stored.summary or calculate_summary(context, shift=shift, counted_cash=None)
    return ShiftDetailRead(
        **stored.model_dump(exclude={"summary", "adjusted_summary"}),
        summary=summary,
        adjusted_summary=stored.adjusted_summary or summary,
        cash_movements=list_summarized_movements(context, shift),
        refunds=list_refunds(context, shift),
        adjustments=list_adjustments(context, shift),
        pending_review_amount=sum_pending_sales(context, shift),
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


def sum_pending_sales(context: RequestContext, shift: Shift) -> int:
    query = select(func.sum(Review.amount)).where(
        Review.shift_id == shift.id,
        Review.staff_id == shift.cashier_id,
        Review.entry_type == EntryType.SALE,
        Review.status == ReviewStatus.PENDING,
        # A stored sale's review stays pending if a policy hid the sale from its uploader.
        ~exists().where(Transaction.client_id == Review.client_id),
    )
    return int(context.session.scalar(query) or 0)
