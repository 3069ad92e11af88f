from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select

from klimis.branches.models import Branch
from klimis.clock import get_current_time, resolve_device_time
from klimis.database.context import RequestContext
from klimis.entries.deduplication import reject_taken_id
from klimis.entries.registry import ENTRY_HANDLERS
from klimis.errors import ForbiddenError
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.reviews.errors import ReviewAlreadyRecordedError
from klimis.reviews.models import Review, ReviewStatus
from klimis.reviews.payloads import parse_field
from klimis.reviews.resolution import find_review, mark_review_recorded, reject_discarded_entry
from klimis.reviews.schemas import ReviewCreate, ReviewRead
from klimis.schemas import Amount
from klimis.staff.models import Staff

ID_ADAPTER = TypeAdapter(UUID)
AMOUNT_ADAPTER: TypeAdapter[int] = TypeAdapter(Amount)
TIME_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)


def create_review(context: RequestContext, *, values: ReviewCreate) -> tuple[Review, bool]:
    """Return the review of `values.client_id`, and whether this call created it."""
    if stored_review := find_review(context, client_id=values.client_id):
        return stored_review, False
    if not context.caller.is_admin and values.staff_id != context.caller.staff_id:
        raise ForbiddenError

    handler = ENTRY_HANDLERS[values.entry_type]
    entry_time = parse_field(values.payload, handler.time_field, TIME_ADAPTER) or values.created_at
    review = Review(
        **values.model_dump(exclude={"branch_id", "created_at"}),
        business_id=context.business_id,
        staff_name=context.get_record(Staff, values.staff_id).name,
        branch_id=context.get_record(Branch, values.branch_id).id,
        shift_id=parse_field(values.payload, handler.shift_id_field, ID_ADAPTER),
        amount=parse_field(values.payload, handler.amount_field, AMOUNT_ADAPTER) or 0,
        created_at=resolve_device_time(entry_time),
    )
    with reject_taken_id():
        context.session.add(review)
        context.session.flush()
    resolve_if_stored(context, review)
    context.session.flush()
    return review, True


def resolve_if_stored(context: RequestContext, review: Review) -> None:
    """Mark a pending `review` recorded if its entry reached the database after all."""
    if review.status is not ReviewStatus.PENDING:
        return
    if record := ENTRY_HANDLERS[review.entry_type].find_stored_record(context, review):
        mark_review_recorded(review, record)


def record_review(context: RequestContext, *, review_id: UUID) -> Review:
    review = context.get_record(Review, review_id)
    reject_discarded_entry(review)
    resolve_if_stored(context, review)
    if review.status is ReviewStatus.PENDING:
        record = ENTRY_HANDLERS[review.entry_type].store_reviewed_entry(context, review)
        mark_review_recorded(review, record)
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
