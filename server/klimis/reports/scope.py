"""The dates and the branch that a report or an export covers."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Annotated, Self
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement

from klimis.branches.models import Branch
from klimis.database.base import Base
from klimis.database.context import RequestContext
from klimis.limits import MAX_REPORT_DAY_COUNT
from klimis.reports.errors import ReportRangeReversedError, ReportRangeTooLongError
from klimis.schemas import BusinessDate


@dataclass(frozen=True)
class ReportScope:
    """Both dates are inclusive. A `branch_id` of None means all branches."""

    from_date: date
    to_date: date
    branch_id: UUID | None

    @property
    def day_count(self) -> int:
        return (self.to_date - self.from_date).days + 1

    @property
    def previous_period(self) -> Self:
        """The same number of days, ending the day before `from_date`."""
        duration = timedelta(days=self.day_count)
        return replace(self, from_date=self.from_date - duration, to_date=self.to_date - duration)

    def build_filter(self, model: type[Base]) -> ColumnElement[bool]:
        """Match the rows of `model`, which has `business_date` and `branch_id`, in this scope."""
        columns = model.__table__.columns
        is_in_range = columns.business_date.between(self.from_date, self.to_date)
        if self.branch_id is None:
            return is_in_range
        return is_in_range & (columns.branch_id == self.branch_id)


def validate_scope(context: RequestContext, scope: ReportScope) -> None:
    if scope.to_date < scope.from_date:
        raise ReportRangeReversedError
    if scope.day_count > MAX_REPORT_DAY_COUNT:
        raise ReportRangeTooLongError(max_day_count=MAX_REPORT_DAY_COUNT)
    if scope.branch_id:
        context.get_record(Branch, scope.branch_id)


async def parse_scope(
    from_date: Annotated[BusinessDate, Query(alias="from")],
    to_date: Annotated[BusinessDate, Query(alias="to")],
    branch: UUID | None = None,
) -> ReportScope:
    return ReportScope(from_date=from_date, to_date=to_date, branch_id=branch)


ScopeQuery = Annotated[ReportScope, Depends(parse_scope)]
