"""Stores an entry at most once per client-generated id."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import TypeVar
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import Select, Uuid, bindparam, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import InstrumentedAttribute

from klimis.database.base import TenantModel
from klimis.database.context import RequestContext
from klimis.reviews.errors import EntryIdTakenError
from klimis.reviews.models import EntryType, Review
from klimis.reviews.resolution import (
    can_resolve_review,
    find_review,
    mark_review_recorded,
    reject_discarded_entry,
)

RecordT = TypeVar("RecordT", bound=TenantModel)


@cache
def select_id_usage(id_column: InstrumentedAttribute[UUID]) -> Select[bool, bool]:
    """Select whether a record has `entry_id`, and whether a review has. Usually neither does."""
    entry_id = bindparam("entry_id", type_=Uuid)
    return select(
        exists().where(id_column == entry_id), exists().where(Review.client_id == entry_id)
    )


def store_entry_once(
    context: RequestContext,
    entry_type: EntryType,
    entry_id: UUID,
    *,
    id_column: InstrumentedAttribute[UUID],
    create_record: Callable[[], RecordT],
) -> tuple[RecordT, bool]:
    """Return the entry's record, and whether this call created it.

    A duplicate returns the record with `entry_id` in `id_column` before any business rule applies.
    Otherwise the entry's review, if a device has uploaded one, is resolved with it.
    """
    usage = context.session.execute(select_id_usage(id_column), {"entry_id": entry_id})
    is_stored, has_review = usage.one()
    if is_stored:
        query = select(id_column.class_).where(id_column == entry_id)
        return context.session.scalars(query).one(), False

    review = find_review(context, client_id=entry_id) if has_review else None
    if review:
        require_storable_entry(context, review, entry_type)
    with reject_taken_id():
        record = create_record()
    if review:
        mark_review_recorded(review, record)
    return record, True


def require_storable_entry(context: RequestContext, review: Review, entry_type: EntryType) -> None:
    """Raise if the entry's id has a discarded review, or a review of another type or author.

    Storing the entry would resolve that review, although its own entry was never stored.
    """
    if review.entry_type is not entry_type or not can_resolve_review(context, review):
        raise EntryIdTakenError
    reject_discarded_entry(review)


@contextmanager
def reject_taken_id() -> Iterator[None]:
    """Wrap the insert of a client-generated id, which a row that a policy hides may have."""
    try:
        yield
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise EntryIdTakenError from error
        raise
