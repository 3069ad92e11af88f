import re
from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from openpyxl import load_workbook

from klimis.errors import ApiError
from klimis.imports.errors import (
    FileTooComplexError,
    TooManyRowsError,
    UnknownSheetError,
    UnpackedSizeError,
    UnreadableFileError,
)
from klimis.imports.fields import ImportType
from klimis.imports.table import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_FILLED_ROW_COUNT,
    Sheet,
    collect_filled_rows,
)
from klimis.imports.vocabulary import SHEET_WORDS, score_header
from klimis.limits import MAX_IMPORT_ROW_COUNT, MAX_IMPORT_UNPACKED_BYTES, MEGABYTE

ZIP_SIGNATURE = b"PK\x03\x04"
FILLED_ROW_ENDINGS = b"</v></c></row>", b"</is></c></row>"
# A cell has up to 6 tags, so this admits at least 30 columns at the maximum row count.
MAX_TAG_COUNT = 10_000_000
# A quoted or escaped percent sign is only a label, and does not scale the number.
PERCENT_FORMAT = re.compile(r'(?<![\\"])%(?!")')

# openpyxl has no public types for the sheets and cells of a read-only workbook.
ReadOnlySheet = Any
ReadOnlyCell = Any


def unpack_workbook(content: bytes) -> BytesIO:
    """Return an uncompressed copy of the archive, or reject it before any XML is parsed.

    Each member is inflated only up to its declared size, which a crafted archive can understate.
    """
    unpacked_file = BytesIO()
    with ZipFile(BytesIO(content)) as archive, ZipFile(unpacked_file, "w") as unpacked_archive:
        members = archive.infolist()
        if sum(member.file_size for member in members) > MAX_IMPORT_UNPACKED_BYTES:
            raise UnpackedSizeError(max_megabytes=MAX_IMPORT_UNPACKED_BYTES // MEGABYTE)
        for member in members:
            if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                raise UnreadableFileError
            with archive.open(member) as member_file:
                member_content = member_file.read(member.file_size)
            if sum(map(member_content.count, FILLED_ROW_ENDINGS)) > MAX_FILLED_ROW_COUNT:
                raise TooManyRowsError(max_row_count=MAX_IMPORT_ROW_COUNT)
            if member_content.count(b"<") > MAX_TAG_COUNT:
                raise FileTooComplexError
            unpacked_archive.writestr(member.filename, member_content)
    return unpacked_file


def format_cell_number(number: float) -> str:
    """Round to two decimals: a third would make the point read as a thousands separator."""
    return f"{number:.2f}".removesuffix(".00")


def format_cell(cell: ReadOnlyCell) -> str:
    value = cell.value
    if value is None:
        return ""
    if cell.data_type != "n":
        return str(value)
    if PERCENT_FORMAT.search(cell.number_format):
        return f"{format_cell_number(value * 100)}%"
    return format_cell_number(value)


def iterate_sheet(sheet: ReadOnlySheet) -> Iterator[list[str]]:
    # Some programs declare a smaller range than they fill.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows():
        yield [format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]


def score_sheet_name(name: str, import_type: ImportType) -> int:
    """Return 1 for a name that suggests `import_type`, and -1 for one that suggests other data."""
    subjects = [
        subject
        for subject, words in SHEET_WORDS.items()
        if any(word in name.lower() for word in words)
    ]
    if not subjects:
        return 0
    return 1 if import_type in subjects else -1


def score_sheet(sheet: ReadOnlySheet, import_type: ImportType) -> tuple[bool, int, int, int]:
    first_rows = islice(iterate_sheet(sheet), HEADER_SEARCH_ROW_COUNT)
    field_count, cell_count = max(
        (score_header(cells, import_type) for cells in first_rows), default=(0, 0)
    )
    relevance = score_sheet_name(sheet.title, import_type) + (field_count > 1)
    return cell_count > 0, relevance, field_count, cell_count


def choose_sheet(
    sheets: dict[str, ReadOnlySheet], import_type: ImportType, sheet_name: str | None
) -> ReadOnlySheet:
    if sheet_name is None:
        return max(sheets.values(), key=lambda sheet: score_sheet(sheet, import_type))
    if sheet_name not in sheets:
        raise UnknownSheetError
    return sheets[sheet_name]


def read_xlsx_sheet(content: bytes, import_type: ImportType, sheet_name: str | None) -> Sheet:
    """Read the visible sheet `sheet_name`, or the one that best fits `import_type`."""
    try:
        with (
            unpack_workbook(content) as unpacked_file,
            closing(load_workbook(unpacked_file, read_only=True, data_only=True)) as workbook,
        ):
            sheets = {
                sheet.title: sheet
                for sheet in workbook.worksheets
                if sheet.sheet_state == "visible"
            }
            sheet = choose_sheet(sheets, import_type, sheet_name)
            return Sheet(collect_filled_rows(iterate_sheet(sheet)), sheet.title, list(sheets))
    except (ApiError, MemoryError):
        raise
    except Exception as error:  # zipfile and openpyxl have no common type for a corrupt file.
        raise UnreadableFileError from error
