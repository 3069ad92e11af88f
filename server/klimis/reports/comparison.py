"""Chooses the earlier period that is like a report's, and cuts it at the same time of day."""

from calendar import monthrange
from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from math import ceil
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from klimis.branches.models import Branch
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.reports.scope import ReportScope

DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class Comparison:
    scope: ReportScope
    # By branch, the local time at which the period ends. A branch without one has whole days.
    cutoffs: Mapping[UUID, datetime]


def list_branches(context: RequestContext, branch_id: UUID | None) -> list[Branch]:
    if branch_id:
        return [context.get_record(Branch, branch_id)]
    return list(context.session.scalars(select(Branch).order_by(Branch.code)))


def get_local_times(branches: list[Branch]) -> dict[UUID, datetime]:
    now = get_current_time()
    return {branch.id: now.astimezone(ZoneInfo(branch.time_zone)) for branch in branches}


def move_to_month(day: date, month: date, *, keep_month_end: bool) -> date:
    """Return the date in `month` with the number of `day`, or else the last one."""
    last_day = monthrange(month.year, month.month)[1]
    is_month_end = day.day == monthrange(day.year, day.month)[1]
    return month.replace(
        day=last_day if keep_month_end and is_month_end else min(day.day, last_day)
    )


def choose_like_period(scope: ReportScope, *, is_finished: bool) -> ReportScope:
    """Return the same dates of the previous month or year, or else the same weekdays."""
    first, last = scope.from_date, scope.to_date
    if first < last and first == last.replace(day=1):
        from_date = (first - timedelta(days=1)).replace(day=1)
        to_date = move_to_month(last, from_date, keep_month_end=is_finished)
    elif first < last and first == last.replace(month=1, day=1):
        from_date = first.replace(year=first.year - 1)
        last_month = from_date.replace(month=last.month)
        to_date = move_to_month(last, last_month, keep_month_end=is_finished)
    else:
        duration = timedelta(weeks=ceil(scope.day_count / DAYS_PER_WEEK))
        from_date, to_date = first - duration, last - duration
    return replace(scope, from_date=from_date, to_date=to_date)


def build_like_comparison(scope: ReportScope, local_times: Mapping[UUID, datetime]) -> Comparison:
    latest_date = max(local_time.date() for local_time in local_times.values())
    earliest_date = min(local_time.date() for local_time in local_times.values())
    is_finished = scope.to_date < earliest_date
    period = choose_like_period(scope, is_finished=is_finished)
    if is_finished or latest_date < scope.from_date:
        return Comparison(period, {})

    # The two offsets differ across a leap day, and if the earlier month is shorter.
    is_clamped = period.to_date.day != scope.to_date.day
    offset = scope.from_date - period.from_date if is_clamped else scope.to_date - period.to_date
    return Comparison(
        replace(period, to_date=min(period.to_date, latest_date - offset)),
        {
            branch_id: local_time - offset
            for branch_id, local_time in local_times.items()
            if local_time.date() - offset <= period.to_date
        },
    )
