import re
from collections.abc import Collection, Iterator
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
    UnpackedSizeError,
    UnreadableFileError,
)
from klimis.imports.fields import ImportField, score_header
from klimis.imports.table import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_FILLED_ROW_COUNT,
    Row,
    collect_filled_rows,
)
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


def score_sheet(sheet: ReadOnlySheet, fields: Collection[ImportField]) -> tuple[int, int]:
    first_rows = islice(iterate_sheet(sheet), HEADER_SEARCH_ROW_COUNT)
    return max((score_header(cells, fields) for cells in first_rows), default=(0, 0))


def read_xlsx_rows(content: bytes, fields: Collection[ImportField]) -> tuple[str, list[Row]]:
    """Return the name and the rows of the visible sheet whose header names the most `fields`."""
    try:
        unpacked_file = unpack_workbook(content)
        with closing(load_workbook(unpacked_file, read_only=True, data_only=True)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            best_sheet = max(sheets, key=lambda sheet: score_sheet(sheet, fields))
            return best_sheet.title, collect_filled_rows(iterate_sheet(best_sheet))
    except (ApiError, MemoryError):
        raise
    except Exception as error:  # zipfile and openpyxl have no common type for a corrupt file.
        raise UnreadableFileError from error
