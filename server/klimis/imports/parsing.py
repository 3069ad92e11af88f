"""Turns a file into valid rows and findings. Nothing here uses the database."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from klimis.imports.blocks import Block, split_blocks
from klimis.imports.columns import detect_columns, names_branch
from klimis.imports.csv_reader import decode_text, read_csv_sheet
from klimis.imports.customers.parsing import parse_customers
from klimis.imports.errors import TooManyRowsError, UnknownColumnError
from klimis.imports.fields import FIELDS_BY_TYPE, REQUIRED_FIELDS, ImportField, ImportType
from klimis.imports.findings import Findings
from klimis.imports.items.parsing import parse_items
from klimis.imports.layout import FileLayout, describe_layout
from klimis.imports.options import ImportOptions
from klimis.imports.rows import MappedBlock, ValidRow
from klimis.imports.table import Sheet
from klimis.imports.vcard_reader import VCARD_HEADERS, is_vcard_file, read_vcard_rows
from klimis.imports.vocabulary import detect_format
from klimis.imports.xlsx_reader import ZIP_SIGNATURE, read_xlsx_sheet
from klimis.limits import MAX_IMPORT_ROW_COUNT


class TargetBranch(NamedTuple):
    id: UUID
    name: str
    time_zone: str


@dataclass(frozen=True)
class ParsedFile:
    options: ImportOptions
    layout: FileLayout
    # Receives the stock, and gives dates their time zone.
    branch: TargetBranch
    # Required fields without a column. While there is one, no row is parsed.
    missing_fields: list[str]
    valid_rows: list[ValidRow]
    findings: Findings


def widen_header(block: Block) -> Block:
    """In a workbook, a column without a header can still be chosen."""
    width = max((len(row.cells) for row in block.rows), default=0)
    return block._replace(headers=block.headers + ("",) * (width - len(block.headers)))


def read_blocks(
    content: bytes, options: ImportOptions, findings: Findings
) -> tuple[Sheet, list[Block]]:
    """Choose the format from the content, since phones report file names and types unreliably."""
    if content.startswith(ZIP_SIGNATURE):
        sheet = read_xlsx_sheet(content, options.import_type, options.sheet_name)
        return sheet, list(map(widen_header, split_blocks(sheet.rows, options, findings)))
    text = decode_text(content)
    if is_vcard_file(text):
        return Sheet([]), [Block(None, VCARD_HEADERS, read_vcard_rows(text, findings))]
    sheet = read_csv_sheet(text, options.import_type)
    return sheet, split_blocks(sheet.rows, options, findings)


def apply_chosen_columns(blocks: list[MappedBlock], options: ImportOptions) -> list[MappedBlock]:
    """The choice applies to the first block, and to those with the same header."""
    if options.column_indexes is None:
        return blocks
    headers = blocks[0].block.headers
    for field, index in options.column_indexes.items():
        if field not in FIELDS_BY_TYPE[options.import_type] or index not in range(len(headers)):
            raise UnknownColumnError
    return [
        replace(mapped_block, column_indexes=options.column_indexes)
        if mapped_block.block.headers == headers
        else mapped_block
        for mapped_block in blocks
    ]


def list_missing_fields(block: MappedBlock, import_type: ImportType) -> list[str]:
    required_fields = REQUIRED_FIELDS.intersection(FIELDS_BY_TYPE[import_type])
    return sorted(required_fields.difference(block.column_indexes))


def choose_branch(block: MappedBlock, branches: Sequence[TargetBranch]) -> TargetBranch:
    """Prefer the branch that the stock column names, as in "In stock [Kemang]"."""
    index = block.column_indexes.get(ImportField.STOCK)
    header = "" if index is None else block.block.headers[index]
    return next((branch for branch in branches if names_branch(header, branch.name)), branches[0])


def parse_rows(
    blocks: list[MappedBlock], options: ImportOptions, branch: TargetBranch, findings: Findings
) -> list[ValidRow]:
    complete_blocks = []
    for mapped_block in blocks:
        if list_missing_fields(mapped_block, options.import_type):
            for row in mapped_block.block.rows:
                header_number = mapped_block.block.header_number
                findings.skip_row(row.number, "unclear_header", header_row_number=header_number)
        else:
            complete_blocks.append(mapped_block)
    if options.import_type is ImportType.SERVICES:
        return parse_items(complete_blocks, findings)
    time_zone = ZoneInfo(branch.time_zone)
    return parse_customers(
        complete_blocks, date_order=options.date_order, time_zone=time_zone, findings=findings
    )


def parse_file(
    content: bytes, *, options: ImportOptions, branches: Sequence[TargetBranch]
) -> ParsedFile:
    """Parse a CSV, XLSX or vCard file. The first of `branches` is the default."""
    findings = Findings()
    sheet, blocks = read_blocks(content, options, findings)
    if sum(len(block.rows) for block in blocks) > MAX_IMPORT_ROW_COUNT:
        raise TooManyRowsError(max_row_count=MAX_IMPORT_ROW_COUNT)

    branch_names = [branch.name for branch in branches]
    detected_blocks = [
        MappedBlock(
            block,
            column_indexes=detect_columns(block, options.import_type, branch_names),
            file_format=detect_format(block.headers),
            is_delimited=sheet.name is None,
        )
        for block in blocks
    ]
    mapped_blocks = apply_chosen_columns(detected_blocks, options)
    layout = describe_layout(sheet, mapped_blocks, outside_row_count=len(findings.skipped_rows))
    branch = choose_branch(mapped_blocks[0], branches)
    missing_fields = list_missing_fields(mapped_blocks[0], options.import_type)
    valid_rows = [] if missing_fields else parse_rows(mapped_blocks, options, branch, findings)
    return ParsedFile(options, layout, branch, missing_fields, valid_rows, findings)
