import csv
import re
from collections.abc import Iterator
from io import StringIO
from itertools import islice

import charset_normalizer

from klimis.imports.errors import MalformedCsvError, UnreadableFileError
from klimis.imports.fields import ImportType
from klimis.imports.table import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    Sheet,
    collect_filled_rows,
)
from klimis.imports.vocabulary import score_header

# What spreadsheets write in Indonesian and English locales. A few accented names are too little
# evidence to choose between more single-byte code pages.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252"]
# In order of preference. The comma is last because it also occurs inside a header's text.
DELIMITERS = "\t;|,"
ANY_DELIMITER = re.compile(f"[{DELIMITERS}]")
# The sniffer's time is quadratic in the sample's length.
MAX_SAMPLE_LENGTH = 500


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None or "\0" in str(match):
        raise UnreadableFileError
    return str(match)


def detect_delimiter(text: str, import_type: ImportType) -> str:
    """Sniff the header line alone, since titles, decimal commas and notes mislead the sniffer."""
    lines = islice(filter(str.strip, StringIO(text, newline=None)), HEADER_SEARCH_ROW_COUNT)
    header_line = max(
        (line.rstrip("\n") for line in lines),
        key=lambda line: score_header(ANY_DELIMITER.split(line, MAX_COLUMN_COUNT), import_type),
        default="",
    )
    sniffer = csv.Sniffer()
    sniffer.preferred = list(DELIMITERS)
    # The appended comma gives a file of one column a delimiter.
    return sniffer.sniff(header_line[:MAX_SAMPLE_LENGTH] + ",", DELIMITERS).delimiter


def split_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would silently absorb every later row.
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise MalformedCsvError(row_number=row_number) from error


def read_csv_sheet(text: str, import_type: ImportType) -> Sheet:
    return Sheet(collect_filled_rows(split_records(text, detect_delimiter(text, import_type))))
