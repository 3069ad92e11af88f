"""Loads only the stored customers that a file's rows could be, each through an index."""

from collections.abc import Iterable, Iterator, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from klimis.customers.models import Customer
from klimis.database.bulk import ColumnValues
from klimis.database.context import RequestContext
from klimis.imports.changes import build_any_filter, load_values
from klimis.imports.customers.parsing import build_import_key
from klimis.imports.rows import ValidRow

MAX_SHORT_NAME_WORD_COUNT = 3

CANDIDATE_QUERY = select(
    Customer.id,
    Customer.name,
    Customer.normalized_name,
    Customer.phone,
    Customer.notes,
    Customer.imported_notes,
    Customer.points_balance,
    Customer.visit_count,
    Customer.archived,
    Customer.import_key,
    Customer.merged_into_id,
).where(~Customer.deleted | Customer.merged_into_id.is_not(None))


def list_name_forms(normalized_name: str) -> list[str]:
    """Return the name, then the shorter names that it could complete."""
    words = normalized_name.split()
    longest_count = min(len(words) - 1, MAX_SHORT_NAME_WORD_COUNT)
    return [normalized_name, *(" ".join(words[:count]) for count in range(longest_count, 0, -1))]


def build_name_filter(rows: Iterable[ValidRow]) -> ColumnElement[bool]:
    names = {name for row in rows for name in list_name_forms(row.values["normalized_name"])}
    return build_any_filter(Customer.normalized_name, names)


def generate_filters(rows: Sequence[ValidRow]) -> Iterator[ColumnElement[bool]]:
    """Namesakes with two different phones are two people, so a common name loads few records."""
    yield build_any_filter(Customer.import_key, {build_import_key(row.values) for row in rows})
    yield build_any_filter(Customer.phone, {row.values.get("phone") for row in rows} - {None})
    yield Customer.phone.is_(None) & build_name_filter(row for row in rows if "phone" in row.values)
    yield build_name_filter(row for row in rows if "phone" not in row.values)


def load_candidates(context: RequestContext, rows: Sequence[ValidRow]) -> dict[UUID, ColumnValues]:
    """Include merged duplicates, and the customers who took them over."""
    records = {
        record["id"]: record
        for condition in generate_filters(rows)
        for record in load_values(context, CANDIDATE_QUERY.where(condition))
    }
    added_records = list(records.values())
    while survivor_ids := {record["merged_into_id"] for record in added_records} - {None, *records}:
        query = CANDIDATE_QUERY.where(build_any_filter(Customer.id, survivor_ids))
        added_records = list(load_values(context, query))
        records |= {record["id"]: record for record in added_records}
    return records
