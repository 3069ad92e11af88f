"""A report's lists. Each query sums before it joins, so it looks up a name once per result row."""

from sqlalchemy import func, or_, select

from klimis.branches.models import Branch
from klimis.cash_movements.models import CashMovement
from klimis.database.context import RequestContext
from klimis.reports.aggregates import select_sums, sum_column
from klimis.reports.models import DailyBarberSales, DailyServiceSales, HourlySales
from klimis.reports.schemas import (
    BarberSalesRead,
    BranchSalesRead,
    CashCategoryTotalRead,
    CashierSalesRead,
    MethodSalesRead,
    ServiceSalesRead,
)
from klimis.reports.scope import ReportScope
from klimis.services.models import Service
from klimis.staff.models import Staff
from klimis.transactions.models import PaymentMethod

TOP_SERVICE_COUNT = 20


def list_top_services(context: RequestContext, scope: ReportScope) -> list[ServiceSalesRead]:
    sums = select_sums(
        DailyServiceSales, scope, "qty", "sales_total", group_by=DailyServiceSales.service_id
    ).subquery()
    query = (
        select(sums, Service.name)
        .join(Service, Service.id == sums.c.service_id)
        .where(sums.c.qty > 0)
        .order_by(sums.c.sales_total.desc(), Service.name, Service.id)
        .limit(TOP_SERVICE_COUNT)
    )
    return [ServiceSalesRead.model_validate(row) for row in context.session.execute(query)]


def list_sales_by_barber(
    context: RequestContext, scope: ReportScope, *, sales_total: int
) -> list[BarberSalesRead]:
    """Return a row per barber, then one for the part of `sales_total` that had no barber."""
    sums = select_sums(
        DailyBarberSales,
        scope,
        "qty",
        "sales_total",
        "commission_total",
        "tip_total",
        group_by=DailyBarberSales.barber_id,
    ).subquery()
    query = (
        select(sums, Staff.name)
        .join(Staff, Staff.id == sums.c.barber_id)
        .where(or_(sums.c.qty > 0, sums.c.tip_total > 0))
        .order_by(sums.c.sales_total.desc(), Staff.name, Staff.id)
    )
    barbers = [BarberSalesRead.model_validate(row) for row in context.session.execute(query)]
    if remainder := sales_total - sum(barber.sales_total for barber in barbers):
        barbers.append(
            BarberSalesRead(
                barber_id=None, name=None, sales_total=remainder, commission_total=0, tip_total=0
            )
        )
    return barbers


def list_sales_by_branch(context: RequestContext, scope: ReportScope) -> list[BranchSalesRead]:
    """Include a branch without sales, unless it is archived."""
    sums = select_sums(
        HourlySales, scope, "sales_total", "transaction_count", group_by=HourlySales.branch_id
    ).subquery()
    sales_total = func.coalesce(sums.c.sales_total, 0).label("sales_total")
    transaction_count = func.coalesce(sums.c.transaction_count, 0).label("transaction_count")
    query = (
        select(Branch.id.label("branch_id"), Branch.name, sales_total, transaction_count)
        .outerjoin(sums, sums.c.branch_id == Branch.id)
        .where(or_(~Branch.archived, transaction_count > 0))
        .order_by(sales_total.desc(), Branch.code)
    )
    if scope.branch_id:
        query = query.where(Branch.id == scope.branch_id)
    return [BranchSalesRead.model_validate(row) for row in context.session.execute(query)]


def list_sales_by_method(context: RequestContext, scope: ReportScope) -> list[MethodSalesRead]:
    query = select_sums(HourlySales, scope, "cash_total", "qris_total", "transfer_total")
    sums = context.session.execute(query).one()
    return [
        MethodSalesRead(method=PaymentMethod.CASH, sales_total=sums.cash_total),
        MethodSalesRead(method=PaymentMethod.QRIS, sales_total=sums.qris_total),
        MethodSalesRead(method=PaymentMethod.TRANSFER, sales_total=sums.transfer_total),
    ]


def list_sales_by_cashier(context: RequestContext, scope: ReportScope) -> list[CashierSalesRead]:
    """Rank the cashiers by their manual discounts plus voids."""
    sums = select_sums(
        HourlySales,
        scope,
        "sales_total",
        "transaction_count",
        "manual_discount_count",
        "manual_discount_total",
        "void_count",
        "void_total",
        group_by=HourlySales.cashier_id,
    ).subquery()
    query = (
        select(sums, Staff.name)
        .join(Staff, Staff.id == sums.c.cashier_id)
        .order_by((sums.c.manual_discount_total + sums.c.void_total).desc(), Staff.name, Staff.id)
    )
    return [CashierSalesRead.model_validate(row) for row in context.session.execute(query)]


def list_cash_movement_totals(
    context: RequestContext, scope: ReportScope
) -> list[CashCategoryTotalRead]:
    amount = sum_column(CashMovement.amount)
    group = (CashMovement.category, CashMovement.direction)
    query = (
        select(*group, amount, func.count().label("movement_count"))
        .where(scope.build_filter(CashMovement))
        .group_by(*group)
        .order_by(amount.desc(), CashMovement.category)
    )
    return [CashCategoryTotalRead.model_validate(row) for row in context.session.execute(query)]
