"""A close has no id of its own: its shift and its count identify it."""

from fastapi import APIRouter
from sqlalchemy import select

from klimis.database.context import RequestContext
from klimis.entries.handler import EntryHandler
from klimis.entries.types.open_shift import get_or_create_shift
from klimis.http.dependencies import Database
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.reviews.payloads import parse_payload
from klimis.reviews.resolution import can_resolve_review, mark_review_recorded
from klimis.roles import ADMIN_OR_CASHIER
from klimis.shift_closing import service
from klimis.shift_closing.recount import should_apply_recount
from klimis.shift_closing.summary import update_adjusted_summary
from klimis.shift_closing.unmerging import resolve_closed_shift
from klimis.shift_details.schemas import ShiftDetailRead
from klimis.shift_details.service import build_shift_detail
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftClose

router = APIRouter(prefix="/shifts/close", tags=["shifts"])


@router.post("")
def close_shift(body: ShiftClose, database: Database) -> ShiftDetailRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        shift = service.close_shift(context, values=body)
        resolve_close_reviews(context, shift)
        return build_shift_detail(context, shift)


def is_same_close(review: Review, shift: Shift) -> bool:
    return shift.is_closed and review.payload.get("countedCash") == shift.counted_cash


def resolve_close_reviews(context: RequestContext, shift: Shift) -> None:
    query = select(Review).filter_by(
        shift_id=shift.id, entry_type=EntryType.CLOSE_SHIFT, status=ReviewStatus.PENDING
    )
    for review in context.session.scalars(query).all():
        if is_same_close(review, shift) and can_resolve_review(context, review):
            mark_review_recorded(review, shift)


def find_closed_shift(context: RequestContext, review: Review) -> Shift | None:
    shift = context.find_record(Shift, review.shift_id) if review.shift_id else None
    return shift if shift and is_same_close(review, shift) else None


def store_reviewed_close(context: RequestContext, review: Review) -> Shift:
    """On a closed shift the review is a recount."""
    values = parse_payload(review, ShiftClose, {})
    named_shift = get_or_create_shift(context, review)
    shift = resolve_closed_shift(
        context, named_shift, closed_at=review.created_at, cashier_id=review.staff_id
    )
    if not shift.is_closed:
        service.mark_shift_closed(
            context,
            shift=shift,
            counted_cash=values.counted_cash,
            left_cash=values.left_cash,
            closed_at=review.created_at,
        )
        resolve_close_reviews(context, shift)
    elif should_apply_recount(context, shift, recounted_at=review.created_at):
        shift.recounted_cash = values.counted_cash
        shift.counted_at = review.created_at
        update_adjusted_summary(context, shift)
    return shift


def replay_close(context: RequestContext, review: Review) -> None:
    service.close_shift(context, values=parse_payload(review, ShiftClose, {}))


HANDLER = EntryHandler(
    router=router,
    payload_schema=ShiftClose,
    replay_entry=replay_close,
    find_stored_record=find_closed_shift,
    store_reviewed_entry=store_reviewed_close,
    shift_id_field="shiftId",
    amount_field="countedCash",
    time_field="closedAt",
)
