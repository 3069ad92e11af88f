"""Finds out why an entry is rejected, so that a review never relies on its uploader's claim."""

from klimis.database.context import RequestContext, enter_staff_context
from klimis.database.counter_context import enter_operator_context
from klimis.entries.deduplication import reject_taken_id
from klimis.entries.registry import ENTRY_HANDLERS
from klimis.errors import ApiError, ForbiddenError
from klimis.reviews.errors import AuthorInactiveError
from klimis.reviews.models import Review
from klimis.roles import ADMIN_OR_CASHIER
from klimis.staff.models import Staff


def find_entry_error(context: RequestContext, review: Review) -> ApiError | None:
    """Return the error that the author would get for sending the entry now. Stores nothing."""
    savepoint = context.session.begin_nested()
    try:
        # This comes first because it is the one cause that argues against recording the entry.
        ENTRY_HANDLERS[review.entry_type].reject_duplicate(context, review)
        replay_as_author(context, review)
    except ApiError as error:
        return error
    finally:
        # Also restores the settings that make the uploader the caller.
        savepoint.rollback()
    return None


def enter_author_context(context: RequestContext, author: Staff) -> RequestContext:
    """An entry from a counter is replayed with the counter's rights, even if an Admin made it."""
    if context.caller.is_counter:
        return enter_operator_context(context, operator_id=author.id)
    return enter_staff_context(context.session, business_id=context.business_id, staff_id=author.id)


def replay_as_author(context: RequestContext, review: Review) -> None:
    author = context.get_record(Staff, review.staff_id)
    if not author.active:
        raise AuthorInactiveError
    if author.role not in ADMIN_OR_CASHIER:
        raise ForbiddenError
    author_context = enter_author_context(context, author)
    with reject_taken_id():
        ENTRY_HANDLERS[review.entry_type].replay_entry(author_context, review)
