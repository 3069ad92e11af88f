"""Turns the rows of a file into customers' values."""

import re
from collections.abc import Sequence
from functools import lru_cache, partial
from zoneinfo import ZoneInfo

from klimis.database.bulk import ColumnValues
from klimis.imports.dates import detect_date_order, is_ambiguous_date, parse_past_date
from klimis.imports.errors import RowError
from klimis.imports.fields import DATE_FIELDS, PHONE_FIELDS, ImportField
from klimis.imports.findings import Findings
from klimis.imports.options import DateOrder
from klimis.imports.rows import (
    FieldTexts,
    MappedBlock,
    ValidRow,
    create_excerpt,
    drop_duplicates,
    parse_block,
)
from klimis.imports.vocabulary import FileFormat
from klimis.text import normalize_name

POINT_FRACTION = re.compile(r"[.,]\d\d?$")


def build_import_key(values: ColumnValues) -> str:
    return f"{values['normalized_name']}|{values.get('phone') or ''}"


def join_name_parts(name: str, *later_parts: str) -> str:
    """Append the parts that `name` lacks. Some contact exports have a full name and its parts."""
    missing_parts = [part for part in later_parts if part and f" {part} " not in f"{name} "]
    return " ".join([name, *missing_parts]).strip()


def prepare_texts(texts: FieldTexts, file_format: FileFormat) -> None:
    texts[ImportField.NAME] = join_name_parts(
        texts.get(ImportField.NAME, ""),
        texts.pop(ImportField.MIDDLE_NAME, ""),
        texts.pop(ImportField.LAST_NAME, ""),
    )
    if not texts[ImportField.NAME]:
        raise RowError("missing_name")
    if phone_texts := [texts.pop(field) for field in PHONE_FIELDS if field in texts]:
        texts[ImportField.PHONE] = " / ".join(phone_texts)
    if file_format.has_decimal_counts and (points := texts.get(ImportField.POINTS_BALANCE)):
        texts[ImportField.POINTS_BALANCE] = POINT_FRACTION.sub("", points)


def parse_dates(
    rows: Sequence[ValidRow],
    chosen_order: DateOrder | None,
    time_zone: ZoneInfo,
    findings: Findings,
) -> None:
    """Replace the text of each date in `rows` with its instant, or remove it with a warning."""
    texts = [row.values[field] for row in rows for field in DATE_FIELDS if field in row.values]
    file_order = detect_date_order(set(texts))
    if file_order is None:
        findings.ambiguous_date = next(filter(is_ambiguous_date, texts), None)
    parse_date = lru_cache(maxsize=4096)(
        partial(parse_past_date, order=file_order or chosen_order, time_zone=time_zone)
    )
    for row in rows:
        for field in DATE_FIELDS:
            if text := row.values.pop(field, None):
                try:
                    row.values[field.value] = parse_date(text)
                except RowError as error:
                    findings.add_warning(row.number, error.code, text=create_excerpt(text))


def parse_customers(
    blocks: Sequence[MappedBlock],
    *,
    date_order: DateOrder | None,
    time_zone: ZoneInfo,
    findings: Findings,
) -> list[ValidRow]:
    rows = [row for block in blocks for row in parse_block(block, prepare_texts, findings)]
    for row in rows:
        row.values["normalized_name"] = normalize_name(row.values["name"])
    parse_dates(rows, date_order, time_zone, findings)
    return drop_duplicates(rows, build_import_key, findings)
