"""The steps that the rows of customers and of items share."""

from collections.abc import Callable, Hashable, Iterable, Iterator
from dataclasses import dataclass
from typing import NamedTuple

from klimis.database.bulk import ColumnValues
from klimis.imports.blocks import Block, has_number
from klimis.imports.cells import clean_cell, parse_cell
from klimis.imports.errors import RowError
from klimis.imports.fields import DATE_FIELDS, ColumnIndexes, ImportField
from klimis.imports.findings import Findings
from klimis.imports.table import Row
from klimis.imports.vocabulary import FileFormat

MAX_EXCERPT_LENGTH = 40
MIN_INSTRUCTION_CELL_COUNT = 3

# An unreadable cell of these fields is left out with a warning. Any other skips its row.
DISPENSABLE_FIELDS = frozenset(
    {
        ImportField.PHONE,
        ImportField.VISIT_COUNT,
        ImportField.TOTAL_SPENT,
        ImportField.COST,
        ImportField.STOCK,
        ImportField.LOW_STOCK_THRESHOLD,
        *DATE_FIELDS,
    }
)

# A row's filled cells.
FieldTexts = dict[ImportField, str]


class ValidRow(NamedTuple):
    number: int
    # Has no entry for a blank cell.
    values: ColumnValues


@dataclass(frozen=True)
class MappedBlock:
    block: Block
    column_indexes: ColumnIndexes
    file_format: FileFormat
    is_delimited: bool


def create_excerpt(text: str) -> str:
    return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH]}…"


def is_instruction_row(row: Row, mapped_block: MappedBlock) -> bool:
    """The user may have deleted the row, so its position alone is not enough."""
    return (
        mapped_block.file_format.has_instruction_row
        and row is mapped_block.block.rows[0]
        and not has_number(row)
        and sum(" " in cell for cell in row.cells) >= MIN_INSTRUCTION_CELL_COUNT
    )


def read_texts(row: Row, mapped_block: MappedBlock) -> FieldTexts:
    # A cell past the header means that an unquoted delimiter may have shifted the row.
    if mapped_block.is_delimited and any(row.cells[len(mapped_block.block.headers) :]):
        raise RowError("extra_cells")
    if is_instruction_row(row, mapped_block):
        raise RowError("instructions")
    return {
        field: text
        for field, index in mapped_block.column_indexes.items()
        if (text := clean_cell(row.get_cell(index)))
    }


def parse_texts(row_number: int, texts: FieldTexts, findings: Findings) -> ColumnValues:
    values: ColumnValues = {}
    for field, text in texts.items():
        try:
            values[field.value] = parse_cell(field, text)
        except RowError as error:
            message_values = {"text": create_excerpt(text), **error.values}
            if field not in DISPENSABLE_FIELDS:
                raise RowError(error.code, **message_values) from error
            findings.add_warning(row_number, error.code, **message_values)
    return values


def parse_block(
    mapped_block: MappedBlock,
    prepare_texts: Callable[[FieldTexts, FileFormat], None],
    findings: Findings,
) -> Iterator[ValidRow]:
    """`prepare_texts` rewrites a row's texts in place before they are parsed."""
    for row in mapped_block.block.rows:
        try:
            texts = read_texts(row, mapped_block)
            prepare_texts(texts, mapped_block.file_format)
            yield ValidRow(row.number, parse_texts(row.number, texts, findings))
        except RowError as error:
            findings.skip_row(row.number, error.code, **error.values)


def drop_duplicates(
    rows: Iterable[ValidRow], get_key: Callable[[ColumnValues], Hashable], findings: Findings
) -> list[ValidRow]:
    first_rows: dict[Hashable, ValidRow] = {}
    for row in rows:
        first_row = first_rows.setdefault(get_key(row.values), row)
        if first_row is not row:
            findings.skip_row(row.number, "duplicate", first_row_number=first_row.number)
    return list(first_rows.values())
