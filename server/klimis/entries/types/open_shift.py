from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.entries.deduplication import store_entry_once
from klimis.entries.handler import EntryHandler
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.reviews.errors import ReviewPayloadInvalidError
from klimis.reviews.models import EntryType, Review
from klimis.reviews.payloads import parse_payload
from klimis.reviews.resolution import find_pending_review, mark_review_recorded
from klimis.roles import ADMIN_OR_CASHIER
from klimis.shift_closing.service import mark_shift_closed
from klimis.shift_details.schemas import ShiftDetailRead
from klimis.shift_details.service import build_shift_detail
from klimis.shifts import service
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftOpen

router = APIRouter(prefix="/shifts/open", tags=["shifts"])


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(ShiftDetailRead)
)
def open_shift(body: ShiftOpen, response: Response, database: Database) -> ShiftDetailRead:
    with database.begin_write(ADMIN_OR_CASHIER) as context:
        shift, is_created = store_entry_once(
            context,
            EntryType.OPEN_SHIFT,
            body.id,
            stored_record=context.find_record(Shift, body.id),
            create_record=lambda: service.open_shift(context, values=body),
        )
        response.status_code = get_creation_status(is_created)
        return build_shift_detail(context, shift)


def find_stored_shift(context: RequestContext, review: Review) -> Shift | None:
    return context.find_record(Shift, review.client_id)


def store_reviewed_opening(context: RequestContext, review: Review) -> Shift:
    parse_payload(review, ShiftOpen, {"id": review.client_id})
    return store_opening(context, review)


def store_opening(context: RequestContext, opening: Review) -> Shift:
    """Create the shift. If it may not be open now, it is closed and its entries are adjustments."""
    branch = context.get_record(Branch, opening.branch_id)
    other_shift = service.find_open_shift(context, cashier_id=opening.staff_id, branch_id=branch.id)
    return insert_shift(
        context,
        opening,
        shift_id=opening.client_id,
        opening_cash=opening.amount,
        is_open=other_shift is None and not branch.archived,
    )


def insert_shift(
    context: RequestContext, review: Review, *, shift_id: UUID, opening_cash: int, is_open: bool
) -> Shift:
    values = ShiftOpen(id=shift_id, branch_id=review.branch_id, opening_cash=opening_cash)
    shift = service.build_shift(
        context, values=values, cashier_id=review.staff_id, opened_at=review.created_at
    )
    if not is_open:
        mark_shift_closed(
            context, shift=shift, counted_cash=opening_cash, closed_at=shift.opened_at
        )
    context.session.add(shift)
    context.session.flush()
    return shift


def get_or_create_shift(context: RequestContext, review: Review) -> Shift:
    """Return the entry's shift, creating it if the server never accepted its opening."""
    shift_id = review.shift_id
    if shift_id is None:
        raise ReviewPayloadInvalidError

    shift = context.find_record(Shift, shift_id)
    if shift is None:
        opening = find_pending_review(context, client_id=shift_id, entry_type=EntryType.OPEN_SHIFT)
        if opening:
            shift = store_opening(context, opening)
            mark_review_recorded(opening, shift)
        else:
            shift = insert_shift(context, review, shift_id=shift_id, opening_cash=0, is_open=False)
    service.require_shift_owner(shift, review.staff_id)
    return shift


def replay_opening(context: RequestContext, review: Review) -> None:
    values = parse_payload(
        review, ShiftOpen, {"id": review.client_id, "branchId": review.branch_id}
    )
    service.open_shift(context, values=values)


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
