"""Net sales, and the two fees that are a percentage of them."""

from collections import Counter, defaultdict
from dataclasses import replace
from uuid import UUID

from klimis.database.context import RequestContext
from klimis.expenses.fees import list_fee_periods
from klimis.money import calculate_percentage
from klimis.payroll.periods import Period
from klimis.reports.aggregates import fetch_rows, select_sums
from klimis.reports.scope import ReportScope
from klimis.sales_summaries.models import HourlySales

AMOUNT_NAMES = ("sales_total", "discount_total", "refund_total", "qris_total")


def sum_sales_and_fees(context: RequestContext, scope: ReportScope) -> dict[UUID, Counter[str]]:
    """Return the fields of `SalesAndFeesRead` by branch id, with fees rounded per rate."""
    sums: dict[UUID, Counter[str]] = defaultdict(Counter)
    for fee_period, rates in list_fee_periods(context):
        period = fee_period.intersect(Period(scope.from_date, scope.to_date))
        if period is None:
            continue
        period_scope = replace(scope, from_date=period.first_date, to_date=period.last_date)
        query = select_sums(period_scope, HourlySales, *AMOUNT_NAMES, group_by=["branch_id"])
        for row in fetch_rows(context, query):
            sums[row["branch_id"]].update(
                {name: row[name] for name in AMOUNT_NAMES},
                sales_tax=calculate_percentage(row["sales_total"], rates.sales_tax_pct),
                qris_fee=calculate_percentage(row["qris_total"], rates.qris_fee_pct),
            )
    return sums
