"""Decides which column of a block supplies each field."""

from collections.abc import Callable, Sequence

from klimis.customers.phone import is_mobile_phone
from klimis.imports.blocks import NAME_WORD, NUMBER_CELL, Block
from klimis.imports.cells import parse_cell
from klimis.imports.errors import RowError
from klimis.imports.fields import (
    FIELDS_BY_TYPE,
    PHONE_FIELDS,
    REQUIRED_FIELDS,
    ColumnIndexes,
    ImportField,
    ImportType,
)
from klimis.imports.vocabulary import FIELD_BY_KEY, get_header_key
from klimis.text import normalize_name

SAMPLE_ROW_COUNT = 20
KEY_RANKS = {key: rank for rank, key in enumerate(FIELD_BY_KEY)}


def is_mobile_cell(text: str) -> bool:
    try:
        return is_mobile_phone(str(parse_cell(ImportField.PHONE, text)))
    except RowError:
        return False


def is_name_cell(text: str) -> bool:
    """Reject numbers, email addresses and codes such as `P001`."""
    is_code = " " not in text and any(map(str.isdigit, text))
    return not (is_code or "@" in text or NUMBER_CELL.fullmatch(text))


def list_unknown_columns(block: Block, is_match: Callable[[str], bool]) -> list[int]:
    """Return the columns with an unknown header in which most filled cells pass `is_match`."""
    indexes = []
    for index, header in enumerate(block.headers):
        if get_header_key(header) not in FIELD_BY_KEY:
            cells = [cell for row in block.rows[:SAMPLE_ROW_COUNT] if (cell := row.get_cell(index))]
            if sum(map(is_match, cells)) * 2 > len(cells):
                indexes.append(index)
    return indexes


def names_branch(header: str, branch_name: str) -> bool:
    return normalize_name(header).rstrip("])").endswith(normalize_name(branch_name))


def match_headers(
    headers: Sequence[str], import_type: ImportType, branch_names: Sequence[str]
) -> ColumnIndexes:
    """The user settles a tie for a required field, and a branch's name any other."""
    keys = [get_header_key(header) for header in headers]
    known_indexes = [index for index, key in enumerate(keys) if key in FIELD_BY_KEY]
    known_indexes.sort(key=lambda index: KEY_RANKS[keys[index]])

    columns: ColumnIndexes = {}
    for field in FIELDS_BY_TYPE[import_type]:
        indexes = [index for index in known_indexes if FIELD_BY_KEY[keys[index]] is field]
        tied_indexes = [index for index in indexes if keys[index] == keys[indexes[0]]]
        if field is ImportField.PHONE:
            columns.update(zip(PHONE_FIELDS, indexes, strict=False))
        elif len(tied_indexes) == 1:
            columns[field] = tied_indexes[0]
        elif tied_indexes and field not in REQUIRED_FIELDS:
            branch_indexes = (
                index
                for name in branch_names
                for index in tied_indexes
                if names_branch(headers[index], name)
            )
            columns[field] = next(branch_indexes, tied_indexes[0])
    return columns


def list_name_columns(block: Block, *, first_known_index: int) -> list[int]:
    """Names come first. A text column further right is more likely a brand or an address."""
    indexes = list_unknown_columns(block, is_name_cell)
    if len(block.headers) == 2:
        return indexes
    labelled_indexes = [index for index in indexes if NAME_WORD.match(block.headers[index])]
    return labelled_indexes or [index for index in indexes if index < first_known_index]


def detect_columns(
    block: Block, import_type: ImportType, branch_names: Sequence[str]
) -> ColumnIndexes:
    """Match the headers, then find a missing phone or name column by its cells."""
    columns = match_headers(block.headers, import_type, branch_names)
    if import_type is ImportType.CUSTOMERS and ImportField.PHONE not in columns:
        columns.update(zip(PHONE_FIELDS, list_unknown_columns(block, is_mobile_cell), strict=False))

    has_values = ImportField.PHONE in columns or ImportField.PRICE in columns
    if has_values and ImportField.NAME not in columns:
        indexes = list_name_columns(block, first_known_index=min(columns.values()))
        if len(indexes) == 1:
            columns[ImportField.NAME] = indexes[0]
    return columns
