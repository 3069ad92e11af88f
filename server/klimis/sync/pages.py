"""Reads one page of changed rows, by collection and then by `(sync_version, id)`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Select, bindparam, func, literal, select, tuple_, union_all

from klimis.roles import Role
from klimis.sync.collections import COLLECTIONS, Pull, SyncedCollection
from klimis.sync.cursor import PagePosition
from klimis.sync.schemas import TombstoneRead
from klimis.sync.serialization import serialize_row

# A page ends with the row that reaches either limit.
PAGE_ROW_COUNT = 1_000
PAGE_BYTE_COUNT = 512 * 1024


@dataclass
class ChangePage:
    rows: dict[str, list[Any]] = field(
        default_factory=lambda: {collection.name: [] for collection in COLLECTIONS}
    )
    tombstones: list[TombstoneRead] = field(default_factory=list)
    # None on the pull's last page.
    next_position: PagePosition | None = None
    row_count: int = 0
    byte_count: int = 0

    @property
    def is_full(self) -> bool:
        return self.row_count >= PAGE_ROW_COUNT or self.byte_count >= PAGE_BYTE_COUNT

    def add_row(self, pull: Pull, collection: SyncedCollection, row: Any) -> None:  # noqa: ANN401
        self.row_count += 1
        if (collection.has_tombstones and row.deleted) or collection.is_revoked(pull, row):
            self.tombstones.append(TombstoneRead(collection=to_camel(collection.name), id=row.id))
        else:
            record = serialize_row(pull, collection, row)
            self.rows[collection.name].append(record)
            self.byte_count += len(to_json(record))


def select_name_if_unchanged(collection: SyncedCollection) -> Select[str]:
    """PostgreSQL reads `min` from the index, whereas it may scan the table for EXISTS."""
    version = collection.model.sync_version
    query = (
        select(literal(collection.name))
        .where(version > bindparam("since_version"), collection.row_filter)
        .having(func.min(version).is_(None))
    )
    if collection.shift_column is not None:
        query = query.where(collection.shift_column.in_(bindparam("shift_ids")))
    return query


UNCHANGED_NAMES_QUERY = union_all(
    *(
        select_name_if_unchanged(collection)
        for collection in COLLECTIONS
        if collection.has_version_index
    )
)


def find_skippable_names(pull: Pull) -> set[str]:
    """Return collections that have nothing to send. This one query saves a query for each."""
    names = set()
    is_barber = pull.context.caller.role is Role.BARBER
    if is_barber:
        names = {collection.name for collection in COLLECTIONS if collection.is_hidden_from_barbers}
    if pull.since_version is not None:
        shift_ids = [] if is_barber else pull.shift_ids
        parameters = {"since_version": pull.since_version, "shift_ids": shift_ids}
        names.update(pull.context.session.scalars(UNCHANGED_NAMES_QUERY, parameters))
    return names


def fetch_changed_rows(
    pull: Pull, collection: SyncedCollection, *, after: PagePosition | None, limit: int
) -> Sequence[Any]:
    """Versions have no upper bound, so a row that changes between two pages is not skipped."""
    model = collection.model
    query = select(model).where(collection.build_condition(pull), collection.row_filter)
    if collection.shift_column is not None:
        query = query.where(collection.shift_column.in_(pull.shift_ids))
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
    first_index = position.collection_index if position else 0
    skippable_names = find_skippable_names(pull)
    for index, collection in enumerate(COLLECTIONS[first_index:], first_index):
        if collection.name in skippable_names:
            continue
        after = position if index == first_index else None
        limit = PAGE_ROW_COUNT - page.row_count
        for row in fetch_changed_rows(pull, collection, after=after, limit=limit):
            page.add_row(pull, collection, row)
            if page.is_full:
                page.next_position = PagePosition(
                    start_version=pull.start_version,
                    collection_index=index,
                    row_version=row.sync_version,
                    row_id=row.id,
                )
                return page
    return page
