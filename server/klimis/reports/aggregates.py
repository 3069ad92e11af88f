"""Builds and runs queries that sum rows within a ReportScope."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import BigInteger, Label, Select, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute

from klimis.database.base import Base
from klimis.database.context import RequestContext
from klimis.reports.scope import ReportScope

ReportQuery = Select[*tuple[Any, ...]]
ReportRow = dict[str, Any]


def sum_column(column: InstrumentedAttribute[int]) -> Label[int]:
    """Return the integer sum of `column` under the column's name. It is 0 for no rows."""
    return cast(func.coalesce(func.sum(column), 0), BigInteger).label(column.key)


def select_sums(
    scope: ReportScope, model: type[Base], *column_names: str, group_by: Sequence[str] = ()
) -> ReportQuery:
    """Sum the named columns of `model`, which has `business_date` and `branch_id`, in `scope`."""
    group_columns = [getattr(model, name) for name in group_by]
    sums = [sum_column(getattr(model, name)) for name in column_names]
    return select(*group_columns, *sums).where(scope.build_filter(model)).group_by(*group_columns)


def fetch_rows(context: RequestContext, query: ReportQuery) -> list[ReportRow]:
    result = context.session.execute(query)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
