from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import TypeAdapter
from sqlalchemy import func, select

from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.entries.deduplication import store_entry_once
from klimis.entries.handler import EntryHandler
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.reviews.errors import ReviewPayloadInvalidError
from klimis.reviews.models import EntryType, Review
from klimis.reviews.payloads import parse_field, parse_payload
from klimis.reviews.resolution import find_pending_review, mark_review_recorded
from klimis.roles import ADMIN_OR_CASHIER
from klimis.shift_closing.summary import update_adjusted_summary
from klimis.shift_details.schemas import ShiftDetailRead
from klimis.shift_details.service import build_shift_detail
from klimis.shifts import opening
from klimis.shifts.errors import ShiftAlreadyOpenError, ShiftNotOwnedError
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.schemas import ShiftOpen

FLAG_ADAPTER = TypeAdapter(bool)

router = APIRouter(prefix="/shifts/open", tags=["shifts"])


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(ShiftDetailRead)
)
def open_shift(body: ShiftOpen, response: Response, database: Database) -> ShiftDetailRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        shift, is_created = store_entry_once(
            context,
            EntryType.OPEN_SHIFT,
            body.id,
            id_column=Shift.id,
            create_record=lambda: opening.open_shift(context, values=body),
        )
        if shift.id == body.id:
            response.status_code = get_creation_status(is_created)
            return build_shift_detail(context, shift)
        update_adjusted_summary(context, shift)
    # Raised after the commit, because a merge can change the shift's opening.
    raise ShiftAlreadyOpenError(shift_id=shift.id, opening_cash=shift.opening_cash)


def find_stored_shift(context: RequestContext, review: Review) -> Shift | None:
    return context.find_record(Shift, review.client_id)


def store_reviewed_opening(context: RequestContext, review: Review) -> Shift:
    parse_payload(review, ShiftOpen, {"id": review.client_id})
    return store_opening(context, review)


def store_opening(context: RequestContext, review: Review) -> Shift:
    """Never merges, because the shift's other reviews refer to its id."""
    close_time_query = select(func.min(Review.created_at)).filter_by(
        shift_id=review.client_id, entry_type=EntryType.CLOSE_SHIFT
    )
    values = ShiftOpen(
        id=review.client_id,
        branch_id=review.branch_id,
        opening_cash=review.amount,
        opened_at=review.created_at,
        closed_at=context.session.scalar(close_time_query),
        is_shared=parse_field(review.payload, "isShared", FLAG_ADAPTER),
    )
    shift = opening.build_shift(context, values=values, cashier_id=review.staff_id)
    return opening.insert_shift(context, shift)


def store_shift_without_opening(context: RequestContext, review: Review, shift_id: UUID) -> Shift:
    """The shift begins at its first entry, so that every entry keeps its time."""
    first_time_query = select(func.min(Review.created_at)).filter_by(shift_id=shift_id)
    values = ShiftOpen(
        id=shift_id,
        branch_id=review.branch_id,
        opening_cash=0,
        opened_at=context.session.scalar(first_time_query),
    )
    shift = opening.build_shift(context, values=values, cashier_id=review.staff_id)
    shift.status = ShiftStatus.UNCOUNTED
    return opening.insert_shift(context, shift)


def get_or_create_shift(context: RequestContext, review: Review) -> Shift:
    """Return the entry's shift, creating it if the server never accepted its opening."""
    shift_id = review.shift_id
    if shift_id is None:
        raise ReviewPayloadInvalidError

    shift = context.find_record(Shift, shift_id)
    if shift is None:
        opening_review = find_pending_review(
            context, client_id=shift_id, entry_type=EntryType.OPEN_SHIFT
        )
        if opening_review:
            shift = store_opening(context, opening_review)
            mark_review_recorded(opening_review, shift)
        else:
            shift = store_shift_without_opening(context, review, shift_id)
    require_author_drawer(context, shift, review)
    return shift


def require_author_drawer(context: RequestContext, shift: Shift, review: Review) -> None:
    """The branch's setting counts too, because a restore can undo the sharing of a shift."""
    is_shared = shift.is_shared or context.get_record(Branch, shift.branch_id).shared_drawer
    is_shared_with_author = is_shared and shift.branch_id == review.branch_id
    if shift.cashier_id != review.staff_id and not is_shared_with_author:
        raise ShiftNotOwnedError(cashier_name=shift.cashier_name)


def replay_opening(context: RequestContext, review: Review) -> None:
    values = parse_payload(
        review, ShiftOpen, {"id": review.client_id, "branchId": review.branch_id}
    )
    shift = opening.open_shift(context, values=values)
    if shift.id != values.id:
        raise ShiftAlreadyOpenError(shift_id=shift.id, opening_cash=shift.opening_cash)


HANDLER = EntryHandler(
    router=router,
    payload_schema=ShiftOpen,
    replay_entry=replay_opening,
    find_stored_record=find_stored_shift,
    store_reviewed_entry=store_reviewed_opening,
    shift_id_field="id",
    amount_field="openingCash",
    time_field="openedAt",
)
