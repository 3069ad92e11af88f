"""Finds the review of an outbox entry, and resolves it."""

from uuid import UUID

from sqlalchemy import select

from klimis.clock import get_current_time
from klimis.database.base import TenantModel
from klimis.database.context import RequestContext
from klimis.reviews.errors import EntryDiscardedError
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.transactions.models import Transaction


def find_review(context: RequestContext, *, client_id: UUID) -> Review | None:
    return context.session.scalar(select(Review).where(Review.client_id == client_id))


def find_pending_review(
    context: RequestContext, *, client_id: UUID, entry_type: EntryType
) -> Review | None:
    query = select(Review).filter_by(
        client_id=client_id, entry_type=entry_type, status=ReviewStatus.PENDING
    )
    return context.session.scalar(query)


def reject_discarded_entry(review: Review) -> None:
    if review.status is ReviewStatus.DISCARDED:
        raise EntryDiscardedError


def mark_review_recorded(review: Review, record: TenantModel) -> None:
    """Resolve `review`, whose entry is stored as `record`."""
    review.status = ReviewStatus.RECORDED
    review.resolved_at = get_current_time()
    review.transaction_id = record.id if isinstance(record, Transaction) else None


def can_resolve_review(context: RequestContext, review: Review) -> bool:
    """A cashier also reads the colleagues' reviews of a shared shift, but cannot change them."""
    return context.caller.is_admin or review.staff_id == context.caller.staff_id
