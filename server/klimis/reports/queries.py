"""A report's queries. Each sums before it joins, so it looks up a name once per result row.

They are cached, because for a short range building one takes longer than running it.
"""

from functools import cache

from sqlalchemy import func, or_, select

from klimis.branches.models import Branch
from klimis.cash_movements.models import CashMovement
from klimis.reports.aggregates import ReportQuery, match_scope_branch, select_sums
from klimis.reports.models import DailyBarberSales, DailyServiceSales, HourlySales
from klimis.services.models import Service
from klimis.staff.models import Staff

TOP_SERVICE_COUNT = 20


@cache
def select_totals() -> ReportQuery:
    commission_total = select_sums(DailyBarberSales, "commission_total")
    return select_sums(
        HourlySales,
        "sales_total",
        "transaction_count",
        "cash_total",
        "qris_total",
        "transfer_total",
        "discount_total",
        "tip_total",
        "void_total",
    ).add_columns(commission_total.label("commission_total"))


@cache
def select_sales_by(column_name: str) -> ReportQuery:
    return select_sums(HourlySales, "sales_total", "transaction_count", group_by=[column_name])


@cache
def select_top_services() -> ReportQuery:
    sums = select_sums(DailyServiceSales, "qty", "sales_total", group_by=["service_id"]).subquery()
    return (
        select(sums, Service.name)
        .join(Service, Service.id == sums.c.service_id)
        .where(sums.c.qty > 0)
        .order_by(sums.c.sales_total.desc(), Service.name, Service.id)
        .limit(TOP_SERVICE_COUNT)
    )


@cache
def select_barbers() -> ReportQuery:
    sums = select_sums(
        DailyBarberSales,
        "qty",
        "sales_total",
        "commission_total",
        "tip_total",
        group_by=["barber_id"],
    ).subquery()
    return (
        select(sums, Staff.name)
        .join(Staff, Staff.id == sums.c.barber_id)
        .where(or_(sums.c.qty > 0, sums.c.tip_total > 0))
        .order_by(sums.c.sales_total.desc(), Staff.name, Staff.id)
    )


@cache
def select_branches() -> ReportQuery:
    """Include a branch without sales, unless it is archived."""
    sums = select_sales_by("branch_id").subquery()
    sales_total = func.coalesce(sums.c.sales_total, 0).label("sales_total")
    transaction_count = func.coalesce(sums.c.transaction_count, 0).label("transaction_count")
    return (
        select(Branch.id.label("branch_id"), Branch.name, sales_total, transaction_count)
        .outerjoin(sums, sums.c.branch_id == Branch.id)
        .where(match_scope_branch(Branch.id), or_(~Branch.archived, transaction_count > 0))
        .order_by(sales_total.desc(), Branch.code)
    )


@cache
def select_cashiers() -> ReportQuery:
    """Rank the cashiers by their manual discounts plus voids."""
    sums = select_sums(
        HourlySales,
        "sales_total",
        "transaction_count",
        "manual_discount_count",
        "manual_discount_total",
        "void_count",
        "void_total",
        group_by=["cashier_id"],
    ).subquery()
    return (
        select(sums, Staff.name)
        .join(Staff, Staff.id == sums.c.cashier_id)
        .order_by((sums.c.manual_discount_total + sums.c.void_total).desc(), Staff.name, Staff.id)
    )


@cache
def select_cash_movements() -> ReportQuery:
    sums = select_sums(CashMovement, "amount", group_by=["category", "direction"])
    return sums.add_columns(func.count().label("movement_count")).order_by(
        sums.selected_columns.amount.desc(), CashMovement.category
    )
