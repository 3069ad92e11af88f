"""The steps that every service which stores an outbox entry takes."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from klimis.clock import get_current_time
from klimis.database.base import TenantModel
from klimis.database.context import RequestContext
from klimis.reviews.errors import EntryDiscardedError, EntryIdTakenError
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.shifts.models import Shift


def find_review(context: RequestContext, *, client_id: UUID) -> Review | None:
    return context.session.scalar(select(Review).where(Review.client_id == client_id))


def reject_discarded_entry(review: Review | None) -> None:
    if review and review.status is ReviewStatus.DISCARDED:
        raise EntryDiscardedError


def mark_review_recorded(review: Review, *, transaction_id: UUID | None = None) -> None:
    review.status = ReviewStatus.RECORDED
    review.resolved_at = get_current_time()
    review.transaction_id = transaction_id


def require_storable_entry(review: Review | None, entry_type: EntryType) -> None:
    """Raise if the entry's id has a discarded review, or the review of another type of entry.

    Storing the entry would resolve that review, although its own entry was never stored.
    """
    if review and review.entry_type is not entry_type:
        raise EntryIdTakenError
    reject_discarded_entry(review)


def resolve_entry_review(
    context: RequestContext, *, client_id: UUID, entry_type: EntryType
) -> None:
    """Resolve the review of an entry that is being stored, or raise if it may not be stored."""
    review = find_review(context, client_id=client_id)
    require_storable_entry(review, entry_type)
    if review:
        mark_review_recorded(review)


def resolve_close_reviews(context: RequestContext, *, shift: Shift) -> None:
    """Resolve the reviews of this close. A close has no id: its shift and count identify it."""
    query = select(Review).where(
        Review.shift_id == shift.id,
        Review.entry_type == EntryType.CLOSE_SHIFT,
        Review.status == ReviewStatus.PENDING,
        Review.payload.contains({"countedCash": shift.counted_cash}),
    )
    for review in context.session.scalars(query).all():
        mark_review_recorded(review)


def insert_entry_record(context: RequestContext, record: TenantModel) -> None:
    """Insert a row with a client-generated id, which a row that a policy hides may have taken."""
    context.session.add(record)
    try:
        context.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise EntryIdTakenError from error
        raise
