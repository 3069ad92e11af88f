"""Decides which stored customer each row is. Nothing here uses the database."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from itertools import chain, islice
from typing import NamedTuple
from uuid import UUID

from klimis.database.bulk import ColumnValues
from klimis.imports.customers.candidates import list_name_forms
from klimis.imports.customers.parsing import build_import_key
from klimis.imports.rows import ValidRow
from klimis.imports.vocabulary import FAMILY_WORDS

MAX_CANDIDATE_COUNT = 8


class Matches(NamedTuple):
    """Each maps row numbers. A row that is in none of them is a new customer."""

    exact: dict[int, ColumnValues]
    # The phone was added or blanked, or the name completed, and nobody else fits.
    similar: dict[int, ColumnValues]
    uncertain: dict[int, list[ColumnValues]]


class SimilarCustomers:
    def __init__(self, records: Iterable[ColumnValues]) -> None:
        self._by_phone = defaultdict[str, list[ColumnValues]](list)
        self._by_name = defaultdict[str, list[ColumnValues]](list)
        self._phoneless_by_name = defaultdict[str, list[ColumnValues]](list)
        for record in records:
            self._by_name[record["normalized_name"]].append(record)
            if record["phone"]:
                self._by_phone[record["phone"]].append(record)
            else:
                self._phoneless_by_name[record["normalized_name"]].append(record)

    def list_candidates(self, values: ColumnValues) -> list[ColumnValues]:
        """Return those with the same phone, or with a fitting name where either has no phone."""
        phone = values.get("phone", "")
        by_name = self._phoneless_by_name if phone else self._by_name
        namesakes = (by_name.get(name, []) for name in list_name_forms(values["normalized_name"]))
        return list(islice(chain(self._by_phone.get(phone, []), *namesakes), MAX_CANDIDATE_COUNT))


def is_same_person(values: ColumnValues, record: ColumnValues) -> bool:
    """Say whether the candidate `record` differs only by a missing phone or a completed name."""
    short_name, long_name = sorted([values["normalized_name"], record["normalized_name"]], key=len)
    if short_name == long_name:
        return True
    added_words = re.findall(r"\w+", long_name.removeprefix(short_name))
    return (
        record["phone"] is not None
        and record["phone"] == values.get("phone")
        and long_name.startswith(f"{short_name} ")
        and not any(word in FAMILY_WORDS or word.isdigit() for word in added_words)
    )


def find_survivor(record_id: UUID, records: Mapping[UUID, ColumnValues]) -> ColumnValues | None:
    """Follow merges. Return None if they end at a deleted customer."""
    record = records.get(record_id)
    while record and record["merged_into_id"]:
        record = records.get(record["merged_into_id"])
    return record


def match_exactly(
    rows: Sequence[ValidRow], records: Mapping[UUID, ColumnValues]
) -> dict[int, ColumnValues]:
    # The last record with a key wins: current values over imported ones, active over archived.
    sorted_records = sorted(
        records.values(),
        key=lambda record: (not record["merged_into_id"], not record["archived"], record["id"]),
    )
    ids_by_key = {record["import_key"]: record["id"] for record in sorted_records}
    ids_by_key.update((build_import_key(record), record["id"]) for record in sorted_records)
    return {
        row.number: record
        for row in rows
        if (record_id := ids_by_key.get(build_import_key(row.values)))
        and (record := find_survivor(record_id, records))
    }


def match_rows(rows: Sequence[ValidRow], records: Mapping[UUID, ColumnValues]) -> Matches:
    """A customer whom one row matches exactly is no candidate for another, such as a relative's."""
    matches = Matches(exact=match_exactly(rows, records), similar={}, uncertain={})
    taken_ids = {record["id"] for record in matches.exact.values()}
    similar_customers = SimilarCustomers(
        records[record_id]
        for record_id in sorted(records.keys() - taken_ids)
        if not records[record_id]["merged_into_id"]
    )
    claims = [
        (row, candidates)
        for row in rows
        if row.number not in matches.exact
        and (candidates := similar_customers.list_candidates(row.values))
    ]
    claim_counts = Counter(
        record["id"]
        for row, candidates in claims
        for record in candidates
        if is_same_person(row.values, record)
    )
    for row, candidates in claims:
        fitting_records = [record for record in candidates if is_same_person(row.values, record)]
        if len(fitting_records) == 1 and claim_counts[fitting_records[0]["id"]] == 1:
            matches.similar[row.number] = fitting_records[0]
        else:
            matches.uncertain[row.number] = candidates
    return remove_taken_candidates(matches)


def remove_taken_candidates(matches: Matches) -> Matches:
    taken_ids = {record["id"] for record in matches.similar.values()}
    uncertain = {
        row_number: free_records
        for row_number, candidates in matches.uncertain.items()
        if (free_records := [record for record in candidates if record["id"] not in taken_ids])
    }
    return matches._replace(uncertain=uncertain)
