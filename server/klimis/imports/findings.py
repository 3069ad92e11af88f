"""What an import tells the Admin besides its counts. Each stage adds to one `Findings`."""

from dataclasses import dataclass, field
from itertools import takewhile
from typing import NamedTuple

from klimis.database.bulk import ColumnValues


class RowMessage(NamedTuple):
    """The user's text is `import_row.<code>`, filled with `message_values`."""

    number: int
    code: str
    message_values: dict[str, object]


class UncertainMatch(NamedTuple):
    row_number: int
    values: ColumnValues
    candidates: list[ColumnValues]


@dataclass
class CategoryGaps:
    """Counts a category's new items, and those for which the file lacks a value."""

    item_count: int = 0
    untyped_count: int = 0
    no_commission_count: int = 0


@dataclass
class Findings:
    skipped_rows: list[RowMessage] = field(default_factory=list)
    # Rows that are imported without one of their values.
    warnings: list[RowMessage] = field(default_factory=list)
    uncertain_matches: list[UncertainMatch] = field(default_factory=list)
    categories: dict[str, CategoryGaps] = field(default_factory=dict)
    # An example, if the file does not show whether the day or the month comes first.
    ambiguous_date: str | None = None

    def skip_row(self, number: int, code: str, **message_values: object) -> None:
        self.skipped_rows.append(RowMessage(number, code, message_values))

    def add_warning(self, number: int, code: str, **message_values: object) -> None:
        """Ignore a repeat, as when several cells of a row name one unknown barber."""
        warning = RowMessage(number, code, message_values)
        if warning not in takewhile(lambda last: last.number == number, reversed(self.warnings)):
            self.warnings.append(warning)
