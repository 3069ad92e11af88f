"""The `from`, `to` and `branch` query parameters of a list of past records."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select

from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.schemas import BusinessDate


@dataclass(frozen=True)
class HistoryFilter:
    from_date: date | None
    to_date: date | None
    branch_id: UUID | None


async def parse_history_filter(
    from_date: Annotated[BusinessDate | None, Query(alias="from")] = None,
    to_date: Annotated[BusinessDate | None, Query(alias="to")] = None,
    branch: UUID | None = None,
) -> HistoryFilter:
    return HistoryFilter(from_date=from_date, to_date=to_date, branch_id=branch)


HistoryQuery = Annotated[HistoryFilter, Depends(parse_history_filter)]


def apply_history_filter(
    context: RequestContext, query: Select[Any], history_filter: HistoryFilter
) -> Select[Any]:
    """Narrow `query`, whose entity has `business_date` and `branch_id`. Dates are inclusive."""
    columns = query.selected_columns
    if history_filter.from_date:
        query = query.where(columns.business_date >= history_filter.from_date)
    if history_filter.to_date:
        query = query.where(columns.business_date <= history_filter.to_date)
    if history_filter.branch_id:
        branch = context.get_record(Branch, history_filter.branch_id)
        query = query.where(columns.branch_id == branch.id)
    return query
