"""Reads one page of changed rows, by collection and then by `(sync_version, id)`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import literal, select, tuple_

from klimis.staff.models import Role
from klimis.sync.collections import COLLECTIONS, Pull, SyncedCollection
from klimis.sync.cursor import PagePosition
from klimis.sync.schemas import TombstoneRead

PAGE_ROW_COUNT = 1_000


@dataclass
class ChangePage:
    rows: dict[str, list[Any]] = field(
        default_factory=lambda: {collection.name: [] for collection in COLLECTIONS}
    )
    tombstones: list[TombstoneRead] = field(default_factory=list)
    # None on the pull's last page.
    next_position: PagePosition | None = None

    def add_rows(self, collection: SyncedCollection, rows: Sequence[Any]) -> None:
        for row in rows:
            if collection.has_tombstones and row.deleted:
                self.tombstones.append(TombstoneRead(collection=collection.name, id=row.id))
            else:
                self.rows[collection.name].append(row)


def fetch_changed_rows(
    pull: Pull, collection: SyncedCollection, *, after: PagePosition | None, limit: int
) -> Sequence[Any]:
    """Versions have no upper bound, so a row that changes between two pages is not skipped."""
    model = collection.model
    query = select(model).where(collection.build_condition(pull))
    if after:
        last_key = tuple_(literal(after.row_version), literal(after.row_id))
        query = query.where(tuple_(model.sync_version, model.id) > last_key)
    elif pull.since_version is not None:
        query = query.where(model.sync_version > pull.since_version)
    if collection.has_tombstones and pull.since_version is None:
        query = query.where(~model.deleted)
    query = query.order_by(model.sync_version, model.id).limit(limit)
    return pull.context.session.scalars(query).all()


def fetch_change_page(pull: Pull, position: PagePosition | None) -> ChangePage:
    page = ChangePage()
    remaining_count = PAGE_ROW_COUNT
    first_index = position.collection_index if position else 0
    for index, collection in enumerate(COLLECTIONS[first_index:], first_index):
        if collection.is_hidden_from_barbers and pull.context.caller.role is Role.BARBER:
            continue
        after = position if index == first_index else None
        rows = fetch_changed_rows(pull, collection, after=after, limit=remaining_count)
        page.add_rows(collection, rows)
        remaining_count -= len(rows)
        if remaining_count == 0:
            page.next_position = PagePosition(
                start_version=pull.start_version,
                collection_index=index,
                row_version=rows[-1].sync_version,
                row_id=rows[-1].id,
            )
            break
    return page
