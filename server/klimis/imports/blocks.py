"""Finds a sheet's headers, and splits its rows into one block under each."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from klimis.imports.errors import EmptyFileError, UnknownHeaderRowError
from klimis.imports.fields import FIELDS_BY_TYPE, REQUIRED_FIELDS, ImportField, ImportType
from klimis.imports.findings import Findings
from klimis.imports.options import ImportOptions
from klimis.imports.table import HEADER_SEARCH_ROW_COUNT, Row
from klimis.imports.vocabulary import list_named_fields

NAME_WORD = re.compile(r"\bnam[ae]\b", re.IGNORECASE)
# A phone, an amount or a date.
NUMBER_CELL = re.compile(r"""(?:rp\.?|idr)?[\s'="+(]*\d[\d\s.,:/()%"-]*""", re.IGNORECASE)


class Block(NamedTuple):
    # None if no row of the file is this block's header.
    header_number: int | None
    headers: tuple[str, ...]
    rows: list[Row]


def has_number(row: Row) -> bool:
    return any(map(NUMBER_CELL.fullmatch, filter(None, row.cells)))


def has_several_cells(row: Row) -> bool:
    return len(row.cells) - row.cells.count("") > 1


def has_label(row: Row) -> bool:
    return any(cell.endswith(":") for cell in row.cells)


def is_header(row: Row, import_type: ImportType, *, needs_second_field: bool) -> bool:
    """One known word is weak evidence: it also occurs in titles, and as a customer's name."""
    fields = list_named_fields(row.cells, import_type)
    if not fields or not fields >= REQUIRED_FIELDS.intersection(FIELDS_BY_TYPE[import_type]):
        return False
    if len(fields) > 1:
        return True
    return has_several_cells(row) and not (needs_second_field or has_label(row) or has_number(row))


def is_data_row(row: Row) -> bool:
    return has_several_cells(row) and has_number(row) and not has_label(row)


def has_data_rows(rows: Sequence[Row]) -> bool:
    """Tell a list from a letterhead, which has a number in only a few of its rows."""
    return sum(map(is_data_row, rows)) > max(1, len(rows) / 2)


def labels_numbers(row: Row, data_row: Row) -> bool:
    """Tell a header from a customer without a phone, who has no text above the last number."""
    indexes = [index for index, cell in enumerate(data_row.cells) if NUMBER_CELL.fullmatch(cell)]
    return has_several_cells(row) and bool(row.get_cell(indexes[-1]))


def guess_header(rows: Sequence[Row], import_type: ImportType) -> Row | None:
    """Choose among unfamiliar rows. Only one above the first row of data can be the header."""
    data_indexes = (index for index, row in enumerate(rows) if is_data_row(row))
    data_index = next(data_indexes, None)
    # Of equal candidates, the one next to the data wins over the titles above it.
    candidates = rows if data_index is None else rows[:data_index][::-1]
    named_rows = [row for row in candidates if list_named_fields(row.cells, import_type)]
    if named_rows:
        return max(named_rows, key=lambda row: len(list_named_fields(row.cells, import_type)))
    if data_index is None:
        return rows[0]
    return next((row for row in candidates if labels_numbers(row, rows[data_index])), None)


def find_first_header(rows: Sequence[Row], options: ImportOptions) -> Row | None:
    if not options.has_header:
        return None
    if options.header_row_number is not None:
        chosen_row = next((row for row in rows if row.number == options.header_row_number), None)
        if chosen_row is None:
            raise UnknownHeaderRowError
        return chosen_row
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    for index, row in enumerate(first_rows):
        if is_header(row, options.import_type, needs_second_field=False):
            if not has_data_rows(first_rows[:index]):
                return row
            return guess_header(first_rows[:index], options.import_type)
    return guess_header(first_rows, options.import_type)


def starts_block(row: Row, block: Block, import_type: ImportType) -> bool:
    """After an empty row, one word is enough. So is a price header, which no item's row has."""
    if has_number(row) or not has_several_cells(row):
        return False
    follows_gap = bool(block.rows) and row.number > block.rows[-1].number + 1
    if follows_gap and NAME_WORD.match(next(filter(None, row.cells))):
        return True
    if ImportField.PRICE in list_named_fields(row.cells, import_type):
        return True
    return is_header(row, import_type, needs_second_field=not follows_gap)


def split_blocks(rows: Sequence[Row], options: ImportOptions, findings: Findings) -> list[Block]:
    """Return at least one block. Every row becomes a header, a block's row or a skipped row."""
    if not rows:
        raise EmptyFileError
    header = find_first_header(rows, options)
    if header:
        blocks = [Block(header.number, header.cells, [])]
    else:
        blocks = [Block(None, ("",) * max(len(row.cells) for row in rows), [])]

    for row in rows:
        if header and row.number < header.number:
            findings.skip_row(row.number, "above_header", header_row_number=header.number)
        elif row.cells == blocks[-1].headers:
            continue
        elif options.has_header and starts_block(row, blocks[-1], options.import_type):
            blocks.append(Block(row.number, row.cells, []))
        else:
            blocks[-1].rows.append(row)
    return drop_empty_blocks(blocks, findings)


def drop_empty_blocks(blocks: list[Block], findings: Findings) -> list[Block]:
    filled_blocks = [block for block in blocks if block.rows] or blocks[:1]
    for block in blocks:
        if block.header_number and not block.rows and block is not filled_blocks[0]:
            findings.skip_row(block.header_number, "empty_header")
    return filled_blocks
