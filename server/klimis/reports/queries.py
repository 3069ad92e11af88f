"""A report's queries. Each sums before it joins, so it looks up a name once per result row.

They are cached, because Reports polls one scope, and a short range runs faster than it builds.
"""

from functools import lru_cache

from sqlalchemy import func, or_, select

from klimis.branches.models import Branch
from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashMovement
from klimis.catalog.models import Service
from klimis.reports.aggregates import ReportQuery, select_sums
from klimis.reports.scope import ReportScope
from klimis.sales_summaries.models import DailyBarberSales, DailyServiceSales, HourlySales
from klimis.staff.models import Staff

TOP_SERVICE_COUNT = 20
BARBER_AMOUNT_NAMES = ("qty", "sales_total", "commission_total", "tip_total")
TOTAL_AMOUNT_NAMES = (
    "sales_total",
    "transaction_count",
    "cash_total",
    "qris_total",
    "transfer_total",
    "discount_total",
    "tip_total",
    "void_total",
    "refund_count",
    "refund_total",
)


@lru_cache
def select_totals(scope: ReportScope) -> ReportQuery:
    commission_total = select_sums(scope, DailyBarberSales, "commission_total")
    sums = select_sums(scope, HourlySales, *TOTAL_AMOUNT_NAMES)
    return sums.add_columns(commission_total.label("commission_total"))


@lru_cache
def select_sales_by(scope: ReportScope, column_name: str) -> ReportQuery:
    return select_sums(
        scope, HourlySales, "sales_total", "transaction_count", group_by=[column_name]
    )


@lru_cache
def select_top_services(scope: ReportScope) -> ReportQuery:
    sums = select_sums(
        scope, DailyServiceSales, "qty", "sales_total", group_by=["service_id"]
    ).subquery()
    return (
        select(sums, Service.name)
        .join(Service, Service.id == sums.c.service_id)
        .where(or_(sums.c.qty != 0, sums.c.sales_total != 0))
        .order_by(sums.c.sales_total.desc(), Service.name, Service.id)
        .limit(TOP_SERVICE_COUNT)
    )


@lru_cache
def select_barbers(scope: ReportScope) -> ReportQuery:
    sums = select_sums(
        scope, DailyBarberSales, *BARBER_AMOUNT_NAMES, group_by=["barber_id"]
    ).subquery()
    return (
        select(sums, Staff.name)
        .join(Staff, Staff.id == sums.c.barber_id)
        .where(or_(*(sums.c[name] != 0 for name in BARBER_AMOUNT_NAMES)))
        .order_by(sums.c.sales_total.desc(), Staff.name, Staff.id)
    )


@lru_cache
def select_branches(scope: ReportScope) -> ReportQuery:
    """Include a branch without sales, unless it is archived."""
    sums = select_sales_by(scope, "branch_id").subquery()
    sales_total = func.coalesce(sums.c.sales_total, 0).label("sales_total")
    transaction_count = func.coalesce(sums.c.transaction_count, 0).label("transaction_count")
    query = (
        select(Branch.id.label("branch_id"), Branch.name, sales_total, transaction_count)
        .outerjoin(sums, sums.c.branch_id == Branch.id)
        .where(or_(~Branch.archived, transaction_count > 0, sales_total != 0))
        .order_by(sales_total.desc(), Branch.code)
    )
    return query.where(Branch.id == scope.branch_id) if scope.branch_id else query


@lru_cache
def select_cashiers(scope: ReportScope) -> ReportQuery:
    """Rank the cashiers by their manual discounts plus voids."""
    sums = select_sums(
        scope,
        HourlySales,
        *TOTAL_AMOUNT_NAMES,
        "manual_discount_count",
        "manual_discount_total",
        "void_count",
        group_by=["cashier_id"],
    ).subquery()
    return (
        select(sums, Staff.name)
        .join(Staff, Staff.id == sums.c.cashier_id)
        .order_by((sums.c.manual_discount_total + sums.c.void_total).desc(), Staff.name, Staff.id)
    )


@lru_cache
def select_cash_movements(scope: ReportScope) -> ReportQuery:
    sums = select_sums(scope, CashMovement, "amount", group_by=["category", "direction"])
    return (
        sums.add_columns(func.count().label("movement_count"))
        .where(IS_MOVEMENT_COUNTED)
        .order_by(sums.selected_columns.amount.desc(), CashMovement.category)
    )
