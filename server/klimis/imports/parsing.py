"""Turns a file into valid and skipped rows. Nothing here uses the database."""

from dataclasses import dataclass
from typing import NamedTuple

from klimis.database.bulk import ColumnValues
from klimis.imports.cells import clean_cell, parse_cell
from klimis.imports.csv_reader import read_csv_rows
from klimis.imports.errors import RowError, UnknownColumnError
from klimis.imports.fields import REQUIRED_FIELDS, ColumnIndexes, ImportField, detect_columns
from klimis.imports.table import Row, Table, build_table
from klimis.imports.targets import ImportTarget
from klimis.imports.xlsx_reader import ZIP_SIGNATURE, read_xlsx_rows
from klimis.text import normalize_name

MAX_EXCERPT_LENGTH = 40

MatchKey = tuple[str, object]


class ValidRow(NamedTuple):
    number: int
    match_key: MatchKey
    # Has no entry for a blank cell.
    values: ColumnValues


class SkippedRow(NamedTuple):
    number: int
    code: str
    message_values: dict[str, object]


@dataclass(frozen=True)
class ParsedFile:
    target: ImportTarget
    table: Table
    column_indexes: ColumnIndexes
    # Required fields without a column. While there is one, no row is parsed.
    missing_fields: list[str]
    valid_rows: list[ValidRow]
    skipped_rows: list[SkippedRow]


def create_excerpt(text: str) -> str:
    return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH]}…"


def read_table(content: bytes, target: ImportTarget, *, has_header: bool) -> Table:
    """Choose the format from the content, since phones report file names and types unreliably."""
    sheet_name = None
    if content.startswith(ZIP_SIGNATURE):
        sheet_name, rows = read_xlsx_rows(content, target.fields)
    else:
        rows = read_csv_rows(content, target.fields)
    return build_table(rows, fields=target.fields, has_header=has_header, sheet_name=sheet_name)


def join_name_parts(name: str, *later_parts: str) -> str:
    """Append the parts that `name` lacks. Some contact exports have a full name and its parts."""
    missing_parts = [part for part in later_parts if part and f" {part} " not in f"{name} "]
    return " ".join([name, *missing_parts]).strip()


def parse_row(row: Row, column_indexes: ColumnIndexes, target: ImportTarget) -> ValidRow:
    texts = {field: clean_cell(row.get_cell(index)) for field, index in column_indexes.items()}
    texts[ImportField.NAME] = join_name_parts(
        texts[ImportField.NAME],
        texts.pop(ImportField.MIDDLE_NAME, ""),
        texts.pop(ImportField.LAST_NAME, ""),
    )

    values: ColumnValues = {}
    for field, text in texts.items():
        if text:
            try:
                values[str(field)] = parse_cell(field, text)
            except RowError as error:
                raise RowError(error.code, text=create_excerpt(text), **error.values) from error
        elif field in REQUIRED_FIELDS:
            raise RowError(f"missing_{field}")

    values["normalized_name"] = normalize_name(values["name"])
    match_value = values.get(target.match_column, target.defaults[target.match_column])
    return ValidRow(row.number, (values["normalized_name"], match_value), values)


def reject_extra_cells(row: Row, table: Table) -> None:
    """In a CSV file, a cell past the header means that an unquoted delimiter shifted the row."""
    if table.sheet_name is None and any(row.cells[len(table.headers) :]):
        raise RowError("extra_cells")


def parse_rows(
    table: Table, column_indexes: ColumnIndexes, target: ImportTarget
) -> tuple[list[ValidRow], list[SkippedRow]]:
    valid_rows: dict[MatchKey, ValidRow] = {}
    skipped_rows = []
    for row in table.rows:
        try:
            reject_extra_cells(row, table)
            valid_row = parse_row(row, column_indexes, target)
            first_row = valid_rows.setdefault(valid_row.match_key, valid_row)
            if first_row is not valid_row:
                raise RowError("duplicate", first_row_number=first_row.number)
        except RowError as error:
            skipped_rows.append(SkippedRow(row.number, error.code, error.values))
    return list(valid_rows.values()), skipped_rows


def parse_file(
    content: bytes, *, target: ImportTarget, column_indexes: ColumnIndexes | None, has_header: bool
) -> ParsedFile:
    """Parse a CSV or XLSX file. With `column_indexes` None, the columns are detected."""
    table = read_table(content, target, has_header=has_header)
    if column_indexes is None:
        column_indexes = detect_columns(table.headers, target.fields)
    for field, index in column_indexes.items():
        if field not in target.fields or index not in range(len(table.headers)):
            raise UnknownColumnError

    required_fields = REQUIRED_FIELDS.intersection(target.fields)
    missing_fields: list[str] = sorted(required_fields.difference(column_indexes))
    valid_rows, skipped_rows = (
        ([], []) if missing_fields else parse_rows(table, column_indexes, target)
    )
    return ParsedFile(target, table, column_indexes, missing_fields, valid_rows, skipped_rows)
