from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from typing import Any, Self

from sqlalchemy import Label, Row, Select, SQLColumnExpression, func

from klimis.branches.models import Branch

ExportQuery = Select[*tuple[Any, ...]]
ExportRow = Row[*tuple[Any, ...]]

BRANCH_NAME = Branch.name.label("branch_name")


@dataclass(frozen=True)
class ExportSource:
    """The content of one file. Each column name has a header under `export.column.<name>`."""

    query: ExportQuery
    column_names: Sequence[str]
    list_cells: Callable[[ExportRow], Iterable[object]]

    @classmethod
    def from_query(cls, query: ExportQuery) -> Self:
        """Export the selected columns as they are."""
        return cls(query, query.selected_columns.keys(), tuple)


def select_branch_time(instant: SQLColumnExpression[Any], column_name: str) -> Label[str]:
    """Format `instant` in the time zone of the query's Branch, as spreadsheets parse it."""
    local_time = func.timezone(Branch.time_zone, instant)
    return func.to_char(local_time, "YYYY-MM-DD HH24:MI:SS").label(column_name)
