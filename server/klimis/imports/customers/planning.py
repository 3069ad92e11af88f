"""Plans and writes what a file changes about customers."""

from collections.abc import Iterator, Sequence
from uuid import UUID, uuid4

from klimis.clock import get_current_time
from klimis.customers.models import PointsLedgerEntry, PointsReason
from klimis.database.bulk import ColumnValues, build_bulk_insert
from klimis.database.context import RequestContext
from klimis.imports.changes import Change, ImportAction
from klimis.imports.customers.candidates import load_candidates
from klimis.imports.customers.matching import Matches, match_rows
from klimis.imports.customers.parsing import build_import_key
from klimis.imports.errors import RowError
from klimis.imports.findings import Findings, UncertainMatch
from klimis.imports.options import ImportOptions
from klimis.imports.parsing import ParsedFile
from klimis.imports.rows import ValidRow, create_excerpt

UPDATABLE_COLUMNS = ("name", "normalized_name", "phone", "notes", "imported_notes")
DEFAULTS: ColumnValues = {
    "phone": None,
    "notes": "",
    "points_balance": 0,
    "visit_count": 0,
    "total_spent": 0,
    "last_visit_at": None,
    "last_messaged_at": None,
    "archived": False,
}


def plan_creation(row: ValidRow) -> Change:
    values = {"id": uuid4(), "created_at": get_current_time(), **DEFAULTS, **row.values}
    values["import_key"] = build_import_key(values)
    values["imported_notes"] = values["notes"]
    values["imported_last_visit_at"] = values["last_visit_at"]
    return Change(row.number, values, {})


def plan_notes(row: ValidRow, record: ColumnValues, findings: Findings) -> ColumnValues:
    notes = row.values.get("notes")
    if notes is None or notes in (record["notes"], record["imported_notes"]):
        return {}
    if record["notes"] != record["imported_notes"]:
        findings.add_warning(row.number, "notes_kept", text=create_excerpt(notes))
        return {}
    return {"notes": notes, "imported_notes": notes}


def plan_completions(row: ValidRow, record: ColumnValues) -> ColumnValues:
    """A file can add a phone and complete a name, but replaces neither."""
    updates = {"phone": record["phone"] or row.values.get("phone")}
    if row.values["normalized_name"].startswith(f"{record['normalized_name']} "):
        updates |= {name: row.values[name] for name in ("name", "normalized_name")}
    return updates


def find_chosen_record(match: UncertainMatch, options: ImportOptions) -> ColumnValues | None:
    """Return None for a new customer. Raise RowError if the Admin has not chosen."""
    choices = options.match_choices or {}
    if match.row_number in choices or options.creates_uncertain_rows:
        chosen_id = choices.get(match.row_number)
        if chosen_id is None:
            return None
        for record in match.candidates:
            if record["id"] == chosen_id:
                return record
    raise RowError("uncertain_match", name=match.values["name"], other=match.candidates[0]["name"])


def plan_change(row: ValidRow, matches: Matches, parsed_file: ParsedFile) -> Change:
    findings = parsed_file.findings
    if record := matches.exact.get(row.number):
        return Change(row.number, record | plan_notes(row, record, findings), record)

    record = matches.similar.get(row.number)
    if candidates := matches.uncertain.get(row.number):
        match = UncertainMatch(row.number, row.values, candidates)
        findings.uncertain_matches.append(match)
        record = find_chosen_record(match, parsed_file.options)
    if record is None:
        return plan_creation(row)
    updates = plan_notes(row, record, findings) | plan_completions(row, record)
    return Change(row.number, record | updates, record)


def generate_changes(parsed_file: ParsedFile, matches: Matches) -> Iterator[Change]:
    first_row_numbers: dict[UUID, int] = {}
    for row in parsed_file.valid_rows:
        try:
            change = plan_change(row, matches, parsed_file)
            first_row_number = first_row_numbers.setdefault(change.values["id"], row.number)
            if first_row_number != row.number:
                raise RowError("duplicate", first_row_number=first_row_number)
            yield change
        except RowError as error:
            parsed_file.findings.skip_row(row.number, error.code, **error.values)


def plan_changes(context: RequestContext, parsed_file: ParsedFile) -> Iterator[Change]:
    rows = parsed_file.valid_rows
    return generate_changes(parsed_file, match_rows(rows, load_candidates(context, rows)))


def record_opening_balances(context: RequestContext, changes: Sequence[Change]) -> None:
    entries = [
        {
            "id": uuid4(),
            "customer_id": change.values["id"],
            "delta": change.values["points_balance"],
            "reason": PointsReason.OPENING_BALANCE,
        }
        for change in changes
        if change.action is ImportAction.CREATE and change.values["points_balance"] != 0
    ]
    if entries:
        context.session.execute(build_bulk_insert(context, PointsLedgerEntry, entries))
