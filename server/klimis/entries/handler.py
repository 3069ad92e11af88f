from collections.abc import Callable
from dataclasses import dataclass

from fastapi import APIRouter

from klimis.database.base import TenantModel
from klimis.database.context import RequestContext
from klimis.reviews.models import Review
from klimis.schemas import ApiModel


def accept_any_entry(_context: RequestContext, _review: Review) -> None:
    pass


@dataclass(frozen=True, kw_only=True)
class EntryHandler:
    """What the API and the review of entries need to know about one type of outbox entry."""

    # The route to which a device sends the entry.
    router: APIRouter
    # The shape of a review's payload.
    payload_schema: type[ApiModel]
    # Stores a review's entry as the route would, or raises the route's error.
    replay_entry: Callable[[RequestContext, Review], None]
    # Returns the record of a review's entry, if that reached the database after all.
    find_stored_record: Callable[[RequestContext, Review], TenantModel | None]
    # Stores a review's entry on an Admin's authority, with its own id, cashier, shift and time.
    store_reviewed_entry: Callable[[RequestContext, Review], TenantModel]
    # Raises if the entry seems to repeat one that is stored under another id.
    reject_duplicate: Callable[[RequestContext, Review], None] = accept_any_entry

    # The payload fields that a review copies into its columns.
    shift_id_field: str | None = None
    amount_field: str | None = None
    time_field: str | None = None
