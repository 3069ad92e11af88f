"""Writes CSV that a spreadsheet in the user's language opens correctly."""

import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from enum import StrEnum
from io import StringIO

from klimis.localization import Language, translate_message

BYTE_ORDER_MARK = "\ufeff"
DELIMITERS: dict[Language, str] = {"en": ",", "id": ";"}
DECIMAL_SEPARATORS: dict[Language, str] = {"en": ".", "id": ","}

# Text that already has the apostrophe gets a second one, because the importer removes one.
FORMULA_START = re.compile(r"'*[=+\-@\t\r]")


def format_cell(value: object, language: Language) -> object:
    """Translate enums and booleans, and escape formulas. A Decimal is a percentage."""
    match value:
        case StrEnum() | bool():
            return translate_message(language, f"export.value.{value}".lower())
        case str() if FORMULA_START.match(value):
            return f"'{value}"
        case Decimal():
            return f"{value.normalize():f}%".replace(".", DECIMAL_SEPARATORS[language])
        case _:
            return value


def format_rows(rows: Iterable[Iterable[object]], language: Language) -> str:
    output = StringIO()
    writer = csv.writer(output, delimiter=DELIMITERS[language])
    writer.writerows([format_cell(value, language) for value in row] for row in rows)
    return output.getvalue()


def translate_headers(column_names: Sequence[str], language: Language) -> list[str]:
    return [translate_message(language, f"export.column.{name}") for name in column_names]


def generate_csv(
    headers: Sequence[str], row_batches: Iterable[Iterable[Iterable[object]]], language: Language
) -> Iterator[str]:
    """Yield the header, then one chunk per batch."""
    yield BYTE_ORDER_MARK + format_rows([headers], language)
    for rows in row_batches:
        yield format_rows(rows, language)
