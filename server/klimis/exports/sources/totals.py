"""Exports with a row per day."""

from enum import StrEnum, auto

from sqlalchemy import BigInteger, cast, func, literal, null, or_, select, union_all

from klimis.branches.models import Branch
from klimis.exports.source import BRANCH_NAME, ExportQuery, ExportRow, ExportSource
from klimis.reports.aggregates import sum_column
from klimis.reports.scope import ReportScope
from klimis.sales_summaries.models import DailyBarberSales, DailyServiceSales, HourlySales
from klimis.staff.models import Staff


class Placeholder(StrEnum):
    NO_BARBER = auto()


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


def select_unassigned_sales(scope: ReportScope) -> ExportQuery:
    """Return, per day and branch, everything that was sold less what barbers sold."""
    rows = union_all(
        *(
            select(
                model.business_date,
                model.branch_id,
                (model.qty * sign).label("qty"),
                (model.sales_total * sign).label("sales_total"),
            ).where(scope.build_filter(model))
            for model, sign in ((DailyServiceSales, 1), (DailyBarberSales, -1))
        )
    ).subquery()
    return select(
        rows.c.business_date,
        rows.c.branch_id,
        null(),
        cast(func.sum(rows.c.qty), BigInteger),
        cast(func.sum(rows.c.sales_total), BigInteger),
        literal(0),
        literal(0),
    ).group_by(rows.c.business_date, rows.c.branch_id)


def list_commission_cells(row: ExportRow) -> list[object]:
    business_date, branch_name, barber_name, *amounts = row
    return [business_date, branch_name, barber_name or Placeholder.NO_BARBER, *amounts]


def build_commission_source(scope: ReportScope) -> ExportSource:
    barber_sales = select(
        DailyBarberSales.business_date,
        DailyBarberSales.branch_id,
        DailyBarberSales.barber_id,
        DailyBarberSales.qty,
        DailyBarberSales.sales_total,
        DailyBarberSales.commission_total,
        DailyBarberSales.tip_total,
    ).where(scope.build_filter(DailyBarberSales))
    rows = union_all(barber_sales, select_unassigned_sales(scope)).subquery()
    amount_columns = rows.c["qty", "sales_total", "commission_total", "tip_total"]
    query = (
        select(rows.c.business_date, BRANCH_NAME, Staff.name.label("barber_name"), *amount_columns)
        .join_from(rows, Branch, Branch.id == rows.c.branch_id)
        .outerjoin(Staff, Staff.id == rows.c.barber_id)
        .where(or_(*(column != 0 for column in amount_columns)))
        .order_by(rows.c.business_date, Branch.code, Staff.name)
    )
    return ExportSource(query, query.selected_columns.keys(), list_commission_cells)
