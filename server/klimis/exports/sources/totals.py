"""Exports with a row per day."""

from sqlalchemy import or_, select

from klimis.branches.models import Branch
from klimis.exports.source import BRANCH_NAME, ExportSource
from klimis.reports.aggregates import sum_column
from klimis.reports.scope import ReportScope
from klimis.sales_summaries.models import DailyBarberSales, HourlySales
from klimis.staff.models import Staff


def build_daily_totals_source(scope: ReportScope) -> ExportSource:
    summed_columns = (
        HourlySales.transaction_count,
        HourlySales.sales_total,
        HourlySales.cash_total,
        HourlySales.transfer_total,
        HourlySales.qris_total,
        HourlySales.discount_total,
        HourlySales.tip_total,
        HourlySales.void_count,
        HourlySales.void_total,
        HourlySales.refund_count,
        HourlySales.refund_total,
    )
    query = (
        select(HourlySales.business_date, BRANCH_NAME, *map(sum_column, summed_columns))
        .join_from(HourlySales, Branch)
        .where(scope.build_filter(HourlySales))
        .group_by(HourlySales.business_date, Branch.code, Branch.name)
        .order_by(HourlySales.business_date, Branch.code)
    )
    return ExportSource.from_query(query)


def build_commission_source(scope: ReportScope) -> ExportSource:
    amount_columns = (
        DailyBarberSales.qty,
        DailyBarberSales.sales_total,
        DailyBarberSales.commission_total,
        DailyBarberSales.tip_total,
    )
    query = (
        select(
            DailyBarberSales.business_date,
            BRANCH_NAME,
            Staff.name.label("barber_name"),
            *amount_columns,
        )
        .join_from(DailyBarberSales, Branch)
        .join_from(DailyBarberSales, Staff)
        .where(
            scope.build_filter(DailyBarberSales),
            or_(*(column != 0 for column in amount_columns)),
        )
        .order_by(DailyBarberSales.business_date, Branch.code, Staff.name)
    )
    return ExportSource.from_query(query)
