"""The text cells of a file, whatever its format."""

import sys
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from klimis.imports.errors import TooManyRowsError
from klimis.limits import MAX_IMPORT_ROW_COUNT

HEADER_SEARCH_ROW_COUNT = 30
MAX_FILLED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT
# The height of a worksheet. It bounds the work on a file of empty rows.
MAX_ROW_NUMBER = 1_048_576
MAX_COLUMN_COUNT = 200


class Row(NamedTuple):
    # As a spreadsheet shows it: from 1, and counting empty rows.
    number: int
    cells: tuple[str, ...]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    rows: list[Row]
    # Only a workbook has names.
    name: str | None = None
    all_names: Sequence[str] = ()


def collect_filled_rows(cell_rows: Iterable[list[str]]) -> list[Row]:
    rows: list[Row] = []
    for number, cells in enumerate(cell_rows, start=1):
        if "".join(cells).strip():
            # Wide files repeat a few values, such as 0, in most of their cells.
            texts = (sys.intern(cell.strip()) for cell in cells[:MAX_COLUMN_COUNT])
            rows.append(Row(number, tuple(texts)))
        if len(rows) > MAX_FILLED_ROW_COUNT or number > MAX_ROW_NUMBER:
            raise TooManyRowsError(max_row_count=MAX_IMPORT_ROW_COUNT)
    return rows
