from uuid import UUID

from sqlalchemy import select

from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.entries.registry import ENTRY_HANDLERS
from klimis.localization import Language
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.reviews.errors import ReviewAlreadyRecordedError
from klimis.reviews.models import Review, ReviewStatus
from klimis.reviews.resolution import mark_review_recorded, reject_discarded_entry
from klimis.reviews.schemas import ReviewRead
from klimis.reviews.serialization import serialize_listed_review


def resolve_if_stored(context: RequestContext, review: Review) -> None:
    """Mark a pending `review` recorded if its entry reached the database after all."""
    if review.status is not ReviewStatus.PENDING:
        return
    if record := ENTRY_HANDLERS[review.entry_type].find_stored_record(context, review):
        mark_review_recorded(review, record)


def record_review(
    context: RequestContext, *, review_id: UUID, reject_duplicate: bool = False
) -> Review:
    review = context.get_record(Review, review_id)
    reject_discarded_entry(review)
    resolve_if_stored(context, review)
    if review.status is ReviewStatus.PENDING:
        handler = ENTRY_HANDLERS[review.entry_type]
        if reject_duplicate:
            handler.reject_duplicate(context, review)
        record = handler.store_reviewed_entry(context, review)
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
    context: RequestContext, *, status: ReviewStatus | None, page: PageRequest, language: Language
) -> Page[ReviewRead]:
    """Return the reviews, newest first. A non-Admin gets only their own."""
    query = select(Review)
    if not context.caller.is_admin:
        query = query.filter_by(staff_id=context.caller.staff_id)
    if status:
        query = query.where(Review.status == status)
    return fetch_page(
        context.session,
        query,
        page=page,
        schema=ReviewRead,
        sort_columns=[Review.created_at, Review.id],
        descending=True,
        serialize=lambda review: serialize_listed_review(review, language),
    )
