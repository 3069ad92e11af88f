from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter

from klimis.branches.models import Branch
from klimis.clock import resolve_device_time
from klimis.database.context import RequestContext
from klimis.entries import lost_records
from klimis.entries.deduplication import reject_taken_id
from klimis.entries.registry import ENTRY_HANDLERS
from klimis.entries.review_replay import find_entry_error
from klimis.errors import ForbiddenError
from klimis.reviews.authors import require_past_assignment, require_review_quota
from klimis.reviews.causes import NO_ERROR_CODE, translate_error
from klimis.reviews.models import EntryType, Review
from klimis.reviews.payloads import extract_entry_fields, parse_amount, parse_field
from klimis.reviews.resolution import find_review, mark_review_recorded
from klimis.reviews.schemas import ReviewCreate
from klimis.roles import Role
from klimis.shifts.models import Shift
from klimis.shifts.separated_shifts import resolve_entry_shift
from klimis.staff.models import Staff

ID_ADAPTER = TypeAdapter(UUID)
TIME_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)


def create_review(context: RequestContext, *, values: ReviewCreate) -> tuple[Review, bool]:
    """Return the review of `values.client_id`, and whether this call created it."""
    if stored_review := find_review(context, client_id=values.client_id):
        return stored_review, False
    if context.caller.is_counter:
        context.caller.require_branch(values.branch_id)
    elif not context.caller.is_admin and values.staff_id != context.caller.staff_id:
        raise ForbiddenError

    lost_names = list_lost_names(context, values)
    branch = get_branch(context, values, lost_names)
    author = get_author(context, values, lost_names, branch_id=branch.id)
    if not context.caller.is_admin:
        require_past_assignment(context, author, branch_id=branch.id)
    require_review_quota(context, author)

    review = build_review(values, author, branch)
    if review.shift_id and (shift := context.find_record(Shift, review.shift_id)):
        review.shift_id = resolve_entry_shift(context, shift, entry_time=review.created_at).id
        review.created_at = resolve_review_time(review, shift, device_time=get_device_time(values))
    if lost_names:
        review.lost_names = {str(record_id): name for record_id, name in lost_names.items()}
        review.commission_amounts = values.commission_amounts
    record = ENTRY_HANDLERS[review.entry_type].find_stored_record(context, review)
    if record:
        mark_review_recorded(review, record)
    error = None if record else find_entry_error(context, review)
    review.error_code = error.code if error else NO_ERROR_CODE
    review.cause_messages = translate_error(error)
    review.error_message = review.cause_messages["en"]
    with reject_taken_id():
        context.session.add(review)
        context.session.flush()
    return review, True


def list_lost_names(context: RequestContext, values: ReviewCreate) -> dict[UUID, str]:
    record_ids = {values.staff_id, values.branch_id, *values.names}
    return {
        record_id: values.names.get(record_id) or lost_records.get_lost_name(context, record_id)
        for record_id in lost_records.filter_lost_ids(context, record_ids)
    }


def get_branch(
    context: RequestContext, values: ReviewCreate, lost_names: dict[UUID, str]
) -> Branch:
    if name := lost_names.get(values.branch_id):
        return lost_records.get_substitute_branch(context, name=name)
    return context.get_record(Branch, values.branch_id)


def get_author(
    context: RequestContext, values: ReviewCreate, lost_names: dict[UUID, str], *, branch_id: UUID
) -> Staff:
    if name := lost_names.get(values.staff_id):
        return lost_records.get_substitute_staff(
            context, name=name, role=Role.CASHIER, branch_id=branch_id
        )
    return context.get_record(Staff, values.staff_id)


def build_review(values: ReviewCreate, author: Staff, branch: Branch) -> Review:
    handler = ENTRY_HANDLERS[values.entry_type]
    payload = extract_entry_fields(values.payload, handler.payload_schema)
    return Review(
        business_id=author.business_id,
        client_id=values.client_id,
        entry_type=values.entry_type,
        staff_id=author.id,
        staff_name=author.name,
        branch_id=branch.id,
        shift_id=parse_field(payload, handler.shift_id_field, ID_ADAPTER),
        payload=payload,
        amount=parse_amount(payload, handler.amount_field),
        created_at=resolve_device_time(get_device_time(values)),
    )


def get_device_time(values: ReviewCreate) -> datetime | None:
    time_field = ENTRY_HANDLERS[values.entry_type].time_field
    return parse_field(values.payload, time_field, TIME_ADAPTER) or values.created_at


def resolve_review_time(review: Review, shift: Shift, *, device_time: datetime | None) -> datetime:
    """Return the time of the author's count if `device_time` was replaced, or else the review's.

    A device sends its close before it uploads the entries that were rejected, so the time of the
    upload would put their cash after the count that included it.
    """
    is_replaced = device_time is not None and device_time != review.created_at
    is_cash_entry = review.entry_type in (EntryType.SALE, EntryType.CASH_MOVEMENT)
    is_own_count = shift.closed_by_id == review.staff_id
    if is_replaced and is_cash_entry and is_own_count and shift.counted_at:
        return shift.counted_at
    return review.created_at
