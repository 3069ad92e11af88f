from collections.abc import Callable
from dataclasses import dataclass

from fastapi import APIRouter

from klimis.database.base import TenantModel
from klimis.database.context import RequestContext
from klimis.reviews.models import Review


@dataclass(frozen=True, kw_only=True)
class EntryHandler:
    """What the API and the review of entries need to know about one type of outbox entry."""

    # The route to which a device sends the entry.
    router: APIRouter
    # Returns the record of a review's entry, if that reached the database after all.
    find_stored_record: Callable[[RequestContext, Review], TenantModel | None]
    # Stores a review's entry on an Admin's authority, with its own id, cashier, shift and time.
    store_reviewed_entry: Callable[[RequestContext, Review], TenantModel]

    # The payload fields that a review copies into its columns.
    shift_id_field: str | None = None
    amount_field: str | None = None
    time_field: str | None = None
