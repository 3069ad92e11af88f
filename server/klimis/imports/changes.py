"""What importing a row does, and the queries that both import types plan it with."""

from collections.abc import Collection, Iterator
from enum import StrEnum, auto
from typing import Any, NamedTuple

from sqlalchemy import ARRAY, ColumnElement, Select, any_, literal
from sqlalchemy.orm import InstrumentedAttribute

from klimis.database.bulk import ColumnValues
from klimis.database.context import RequestContext

# Bounds the memory of a statement, whose rows exist in several encodings while it is sent.
BATCH_ROW_COUNT = 2_000


class ImportAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    KEEP = auto()


class Change(NamedTuple):
    """What importing one valid row does. `stored_values` is empty for a new record."""

    row_number: int
    values: ColumnValues
    stored_values: ColumnValues

    @property
    def action(self) -> ImportAction:
        if not self.stored_values:
            return ImportAction.CREATE
        return ImportAction.KEEP if self.values == self.stored_values else ImportAction.UPDATE


def build_any_filter(
    column: InstrumentedAttribute[Any], values: Collection[object]
) -> ColumnElement[bool]:
    """Like `in_`, but with one parameter: a file has more rows than a statement can have those."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def load_values(context: RequestContext, query: Select[*tuple[Any, ...]]) -> Iterator[ColumnValues]:
    names = query.selected_columns.keys()
    for row in context.session.execute(query.execution_options(yield_per=BATCH_ROW_COUNT)):
        yield dict(zip(names, row, strict=True))
