"""Builds and runs queries whose bind parameters are the fields of a ReportScope."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    Label,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from klimis.database.base import Base
from klimis.database.context import RequestContext
from klimis.reports.scope import ReportScope

ReportQuery = Select[*tuple[Any, ...]]
ReportRow = dict[str, Any]

FROM_DATE = bindparam("from_date", type_=Date)
TO_DATE = bindparam("to_date", type_=Date)
BRANCH_ID = bindparam("branch_id", type_=Uuid())


def sum_column(column: InstrumentedAttribute[int]) -> Label[int]:
    """Return the integer sum of `column` under the column's name. It is 0 for no rows."""
    return cast(func.coalesce(func.sum(column), 0), BigInteger).label(column.key)


def match_scope_branch(branch_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return or_(BRANCH_ID.is_(None), branch_id == BRANCH_ID)


def select_sums(model: type[Base], *column_names: str, group_by: Sequence[str] = ()) -> ReportQuery:
    """Sum the named columns of `model`, which has `business_date` and `branch_id`, in the scope."""
    columns = model.__table__.columns
    group_columns = [columns[name] for name in group_by]
    return (
        select(*group_columns, *(sum_column(getattr(model, name)) for name in column_names))
        .where(
            columns.business_date.between(FROM_DATE, TO_DATE), match_scope_branch(columns.branch_id)
        )
        .group_by(*group_columns)
    )


def fetch_rows(context: RequestContext, query: ReportQuery, scope: ReportScope) -> list[ReportRow]:
    return [row._asdict() for row in context.session.execute(query, vars(scope))]
