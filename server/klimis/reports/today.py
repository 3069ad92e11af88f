"""The current day of each branch, against the same weekday a week earlier."""

from collections import Counter
from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from klimis.activity.service import ActivityFilter, count_flags, list_activity
from klimis.branches.history_filter import HistoryFilter
from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.pagination import PageRequest
from klimis.queue.models import TicketStatus
from klimis.reports.aggregates import ReportRow, fetch_rows, sum_column
from klimis.reports.branch_status import count_active_tickets, find_branch_syncs, list_present_staff
from klimis.reports.comparison import get_local_times, list_branches
from klimis.reports.partial_days import label_amount, match_by_branch, sum_partial_hour
from klimis.reports.time_series import HOURS_PER_DAY
from klimis.reports.today_schemas import BranchTodayRead, TodayHourRead, TodayRead
from klimis.sales_summaries.models import HourlySales

LATEST_FLAGS = PageRequest(cursor=None, limit=3)


def match_local_date(local_times: Mapping[UUID, datetime]) -> ColumnElement[bool]:
    return match_by_branch(
        HourlySales, local_times, lambda local_time: HourlySales.business_date == local_time.date()
    )


def fetch_today(context: RequestContext, local_times: Mapping[UUID, datetime]) -> list[ReportRow]:
    query = select(
        HourlySales.branch_id,
        HourlySales.business_hour,
        HourlySales.sales_total,
        HourlySales.transaction_count,
    )
    return fetch_rows(context, query.where(match_local_date(local_times)))


def fetch_last_week(context: RequestContext, cutoffs: Mapping[UUID, datetime]) -> list[ReportRow]:
    """`elapsed_total` is the part of an hour's sales in the branches where that hour is over."""
    is_elapsed = match_by_branch(
        HourlySales, cutoffs, lambda cutoff: HourlySales.business_hour < cutoff.hour
    )
    query = select(
        HourlySales.business_hour,
        sum_column(HourlySales.sales_total),
        label_amount("elapsed_total", func.sum(HourlySales.sales_total).filter(is_elapsed)),
    )
    return fetch_rows(
        context, query.where(match_local_date(cutoffs)).group_by(HourlySales.business_hour)
    )


def sum_by(rows: list[ReportRow], key_name: str, amount_name: str) -> Counter[object]:
    sums: Counter[object] = Counter()
    for row in rows:
        sums[row[key_name]] += row[amount_name]
    return sums


def build_branch_rows(
    context: RequestContext, branches: list[Branch], today_rows: list[ReportRow]
) -> list[BranchTodayRead]:
    sales_totals = sum_by(today_rows, "branch_id", "sales_total")
    transaction_counts = sum_by(today_rows, "branch_id", "transaction_count")
    present_staff = list_present_staff(context)
    ticket_counts = count_active_tickets(context)
    syncs = find_branch_syncs(context)

    def build_row(branch: Branch) -> BranchTodayRead:
        sync = syncs.get(branch.id)
        return BranchTodayRead(
            branch_id=branch.id,
            name=branch.name,
            sales_total=sales_totals[branch.id],
            transaction_count=transaction_counts[branch.id],
            present_staff=present_staff[branch.id],
            waiting_count=ticket_counts[branch.id, TicketStatus.WAITING],
            in_service_count=ticket_counts[branch.id, TicketStatus.IN_SERVICE],
            last_synced_at=sync.synced_at if sync else None,
            is_sync_old=sync is not None and sync.is_old(has_sales_today=branch.id in sales_totals),
        )

    return [
        build_row(branch) for branch in branches if not branch.archived or branch.id in sales_totals
    ]


def build_today(context: RequestContext, *, branch_id: UUID | None) -> TodayRead:
    branches = list_branches(context, branch_id)
    local_times = get_local_times(branches)
    cutoffs = {key: local_time - timedelta(weeks=1) for key, local_time in local_times.items()}
    today_rows = fetch_today(context, local_times)
    last_week_rows = fetch_last_week(context, cutoffs)
    today_hours = sum_by(today_rows, "business_hour", "sales_total")
    last_week_hours = sum_by(last_week_rows, "business_hour", "sales_total")
    elapsed_total = sum(row["elapsed_total"] for row in last_week_rows)
    flag_filter = ActivityFilter(HistoryFilter(None, None, branch_id), flagged_only=True)
    now = local_times[branches[0].id]
    return TodayRead(
        as_of=now,
        business_date=now.date(),
        sales_total=today_hours.total(),
        transaction_count=sum(row["transaction_count"] for row in today_rows),
        last_week_sales_total=elapsed_total + sum_partial_hour(context, cutoffs),
        hours=[
            TodayHourRead(
                hour=hour,
                sales_total=today_hours[hour],
                last_week_sales_total=last_week_hours[hour],
            )
            for hour in range(HOURS_PER_DAY)
        ],
        branches=build_branch_rows(context, branches, today_rows),
        flag_count=count_flags(context, activity_filter=flag_filter),
        latest_flags=list_activity(context, activity_filter=flag_filter, page=LATEST_FLAGS).items,
    )
