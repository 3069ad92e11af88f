from typing import Any

from sqlalchemy import BigInteger, Label, Select, SQLColumnExpression, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute

from klimis.reports.models import SummaryModel
from klimis.reports.scope import ReportScope


def sum_column(column: InstrumentedAttribute[int]) -> Label[int]:
    """Return the integer sum of `column` under the column's name. It is 0 for no rows."""
    return cast(func.coalesce(func.sum(column), 0), BigInteger).label(column.key)


def select_sums(
    model: type[SummaryModel],
    scope: ReportScope,
    *column_names: str,
    group_by: SQLColumnExpression[Any] | None = None,
) -> Select[*tuple[Any, ...]]:
    """Sum the named columns of `model` within `scope`: in one row, or per `group_by` value."""
    sums = [sum_column(getattr(model, column_name)) for column_name in column_names]
    query = select(*sums).where(scope.build_filter(model))
    return query if group_by is None else query.add_columns(group_by).group_by(group_by)
