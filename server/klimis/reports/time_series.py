"""Sales per hour, day or month. A bucket without sales is included, with zeros."""

from datetime import date, timedelta

from klimis.database.context import RequestContext
from klimis.reports.aggregates import ReportRow, fetch_rows
from klimis.reports.queries import select_sales_by
from klimis.reports.schemas import BucketSize, HourSalesRead, SalesRead, TimeBucketRead
from klimis.reports.scope import ReportScope

HOURS_PER_DAY = 24
MAX_DAY_BUCKET_COUNT = 62


def choose_bucket_size(scope: ReportScope) -> BucketSize:
    if scope.day_count == 1:
        return BucketSize.HOUR
    return BucketSize.DAY if scope.day_count <= MAX_DAY_BUCKET_COUNT else BucketSize.MONTH


def add_sales(bucket: SalesRead, row: ReportRow) -> None:
    bucket.sales_total += row["sales_total"]
    bucket.transaction_count += row["transaction_count"]


def list_sales_by_hour(context: RequestContext, scope: ReportScope) -> list[HourSalesRead]:
    hours = [
        HourSalesRead(hour=hour, sales_total=0, transaction_count=0)
        for hour in range(HOURS_PER_DAY)
    ]
    for row in fetch_rows(context, select_sales_by(scope, "business_hour")):
        add_sales(hours[row["business_hour"]], row)
    return hours


def get_bucket_start(business_date: date, scope: ReportScope) -> date:
    if choose_bucket_size(scope) is BucketSize.MONTH:
        return max(business_date.replace(day=1), scope.from_date)
    return business_date


def list_sales_over_time(
    context: RequestContext, scope: ReportScope, *, sales_by_hour: list[HourSalesRead]
) -> list[TimeBucketRead]:
    if choose_bucket_size(scope) is BucketSize.HOUR:
        return [
            TimeBucketRead(start_date=scope.from_date, **hour.model_dump())
            for hour in sales_by_hour
        ]

    start_dates = {
        get_bucket_start(scope.from_date + timedelta(days=offset), scope)
        for offset in range(scope.day_count)
    }
    buckets = {
        start_date: TimeBucketRead(
            start_date=start_date, hour=None, sales_total=0, transaction_count=0
        )
        for start_date in sorted(start_dates)
    }
    for row in fetch_rows(context, select_sales_by(scope, "business_date")):
        add_sales(buckets[get_bucket_start(row["business_date"], scope)], row)
    return list(buckets.values())
