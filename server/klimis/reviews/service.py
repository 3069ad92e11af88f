from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select

from klimis.branches.models import Branch
from klimis.cash_movements.models import CashMovement
from klimis.clock import get_current_time, resolve_device_time
from klimis.customers.models import Customer
from klimis.database.base import TenantModel
from klimis.database.context import RequestContext
from klimis.errors import ForbiddenError
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.reviews import entries
from klimis.reviews.errors import ReviewAlreadyRecordedError
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.reviews.payloads import parse_field
from klimis.reviews.recording import ENTRY_RECORDERS
from klimis.reviews.schemas import ReviewCreate, ReviewRead
from klimis.schemas import Amount
from klimis.shifts.models import Shift
from klimis.staff.models import Staff
from klimis.transactions.service import find_sale

ID_ADAPTER = TypeAdapter(UUID)
AMOUNT_ADAPTER: TypeAdapter[int] = TypeAdapter(Amount)
TIME_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)


@dataclass(frozen=True)
class PayloadFieldNames:
    shift_id: str | None = None
    amount: str | None = None
    time: str | None = None


PAYLOAD_FIELD_NAMES = {
    EntryType.OPEN_SHIFT: PayloadFieldNames("id", "openingCash", "openedAt"),
    EntryType.CREATE_CUSTOMER: PayloadFieldNames(),
    EntryType.SALE: PayloadFieldNames("shiftId", "total", "createdAt"),
    EntryType.CASH_MOVEMENT: PayloadFieldNames("shiftId", "amount", "createdAt"),
    EntryType.CLOSE_SHIFT: PayloadFieldNames("shiftId", "countedCash", "closedAt"),
}

# The entry types whose client id is the id of the row that they create.
ENTRY_MODELS: dict[EntryType, type[TenantModel]] = {
    EntryType.OPEN_SHIFT: Shift,
    EntryType.CREATE_CUSTOMER: Customer,
    EntryType.CASH_MOVEMENT: CashMovement,
}


def create_review(context: RequestContext, *, values: ReviewCreate) -> tuple[Review, bool]:
    """Return the review of `values.client_id`, and whether this call created it."""
    if stored_review := entries.find_review(context, client_id=values.client_id):
        return stored_review, False
    if not context.caller.is_admin and values.staff_id != context.caller.staff_id:
        raise ForbiddenError

    field_names = PAYLOAD_FIELD_NAMES[values.entry_type]
    entry_time = parse_field(values.payload, field_names.time, TIME_ADAPTER) or values.created_at
    review = Review(
        **values.model_dump(exclude={"branch_id", "created_at"}),
        business_id=context.business_id,
        staff_name=context.get_record(Staff, values.staff_id).name,
        branch_id=context.get_record(Branch, values.branch_id).id,
        shift_id=parse_field(values.payload, field_names.shift_id, ID_ADAPTER),
        amount=parse_field(values.payload, field_names.amount, AMOUNT_ADAPTER) or 0,
        created_at=resolve_device_time(entry_time),
    )
    entries.insert_entry_record(context, review)
    resolve_if_stored(context, review)
    context.session.flush()
    return review, True


def resolve_if_stored(context: RequestContext, review: Review) -> None:
    """Mark a pending `review` recorded if its entry reached the database after all."""
    if review.status is not ReviewStatus.PENDING:
        return
    if review.entry_type is EntryType.SALE:
        if sale := find_sale(context, client_id=review.client_id):
            entries.mark_review_recorded(review, transaction_id=sale.id)
    elif review.entry_type is EntryType.CLOSE_SHIFT:
        shift = context.find_record(Shift, review.shift_id) if review.shift_id else None
        if shift and shift.is_closed:
            entries.resolve_close_reviews(context, shift=shift)
    elif context.find_record(ENTRY_MODELS[review.entry_type], review.client_id):
        entries.mark_review_recorded(review)


def record_review(context: RequestContext, *, review_id: UUID) -> Review:
    review = context.get_record(Review, review_id)
    entries.reject_discarded_entry(review)
    resolve_if_stored(context, review)
    if review.status is ReviewStatus.PENDING:
        ENTRY_RECORDERS[review.entry_type](context, review)
        review.resolved_by_id = context.caller.staff_id
    context.session.flush()
    return review


def discard_review(context: RequestContext, *, review_id: UUID, reason: str) -> Review:
    """Discard the entry. If it turns out to be stored, the review is marked recorded instead."""
    review = context.get_record(Review, review_id)
    if review.status is ReviewStatus.RECORDED:
        raise ReviewAlreadyRecordedError
    resolve_if_stored(context, review)
    if review.status is ReviewStatus.PENDING:
        review.status = ReviewStatus.DISCARDED
        review.resolution_reason = reason
        review.resolved_at = get_current_time()
        review.resolved_by_id = context.caller.staff_id
    context.session.flush()
    return review


def list_reviews(
    context: RequestContext, *, status: ReviewStatus | None, page: PageRequest
) -> Page[ReviewRead]:
    """Return the reviews, newest first. A policy limits a non-Admin to their own."""
    query = select(Review)
    if status:
        query = query.where(Review.status == status)
    return fetch_page(
        context.session,
        query,
        page=page,
        schema=ReviewRead,
        sort_columns=[Review.created_at, Review.id],
        descending=True,
    )
