"""What the preview shows of a file's structure. It keeps no rows, which frees their memory."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice

from klimis.imports.fields import ColumnIndexes
from klimis.imports.rows import MappedBlock, create_excerpt
from klimis.imports.schemas import HeaderCandidateRead, ImportColumnRead
from klimis.imports.table import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, Row, Sheet


@dataclass(frozen=True)
class FileLayout:
    sheet_name: str | None
    sheet_names: list[str]
    header_row_numbers: list[int]
    header_candidates: list[HeaderCandidateRead]
    # Every non-empty row but the headers.
    row_count: int
    # These two describe the first block.
    columns: list[ImportColumnRead]
    column_indexes: ColumnIndexes
    unused_columns: list[ImportColumnRead]


def describe_column(mapped_block: MappedBlock, index: int) -> ImportColumnRead:
    cells = (row.get_cell(index) for row in mapped_block.block.rows)
    return ImportColumnRead(
        header=create_excerpt(mapped_block.block.headers[index]),
        example=create_excerpt(next(filter(None, cells), "")),
    )


def describe_columns(mapped_block: MappedBlock) -> list[ImportColumnRead]:
    indexes = range(len(mapped_block.block.headers))
    return [describe_column(mapped_block, index) for index in indexes]


def generate_unused_columns(
    mapped_block: MappedBlock, columns: Sequence[ImportColumnRead]
) -> Iterator[ImportColumnRead]:
    for index, column in enumerate(columns):
        if index not in mapped_block.column_indexes.values() and (column.header or column.example):
            yield column


def describe_header_candidate(row: Row) -> HeaderCandidateRead:
    text = create_excerpt(", ".join(filter(None, row.cells)))
    return HeaderCandidateRead(row_number=row.number, text=text)


def describe_layout(
    sheet: Sheet, blocks: Sequence[MappedBlock], *, outside_row_count: int
) -> FileLayout:
    """`outside_row_count` counts the rows that belong to no block, such as titles."""
    columns = describe_columns(blocks[0])
    columns_by_block = zip(blocks, chain([columns], map(describe_columns, blocks[1:])), strict=True)
    unused_columns = (
        column
        for block, block_columns in columns_by_block
        for column in generate_unused_columns(block, block_columns)
    )
    return FileLayout(
        sheet_name=sheet.name,
        sheet_names=list(sheet.all_names),
        header_row_numbers=list(filter(None, (mapped.block.header_number for mapped in blocks))),
        header_candidates=list(
            map(describe_header_candidate, sheet.rows[:HEADER_SEARCH_ROW_COUNT])
        ),
        row_count=outside_row_count + sum(len(mapped.block.rows) for mapped in blocks),
        columns=columns,
        column_indexes=blocks[0].column_indexes,
        unused_columns=list(islice(unused_columns, MAX_COLUMN_COUNT)),
    )
