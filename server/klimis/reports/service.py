from klimis.database.context import RequestContext
from klimis.reports import breakdowns, time_series
from klimis.reports.aggregates import select_sums
from klimis.reports.models import DailyBarberSales, HourlySales
from klimis.reports.schemas import PeriodTotalsRead, ReportRead
from klimis.reports.scope import ReportScope, validate_scope


def calculate_average_sale(sales_total: int, transaction_count: int) -> int:
    """Return whole rupiah, rounded half up, or 0 without sales."""
    if transaction_count == 0:
        return 0
    return (sales_total + transaction_count // 2) // transaction_count


def calculate_period_totals(context: RequestContext, scope: ReportScope) -> PeriodTotalsRead:
    commission_total = select_sums(DailyBarberSales, scope, "commission_total")
    query = select_sums(
        HourlySales,
        scope,
        "sales_total",
        "transaction_count",
        "discount_total",
        "tip_total",
        "void_total",
    ).add_columns(commission_total.label("commission_total"))
    sums = context.session.execute(query).mappings().one()
    return PeriodTotalsRead(
        **sums,
        from_date=scope.from_date,
        to_date=scope.to_date,
        average_sale=calculate_average_sale(sums["sales_total"], sums["transaction_count"]),
    )


def build_report(context: RequestContext, *, scope: ReportScope) -> ReportRead:
    """The figures agree with each other only if `context` reads from a single snapshot."""
    validate_scope(context, scope)
    totals = calculate_period_totals(context, scope)
    sales_by_hour = time_series.list_sales_by_hour(context, scope)
    return ReportRead(
        **totals.model_dump(),
        previous_period=calculate_period_totals(context, scope.previous_period),
        bucket_size=time_series.choose_bucket_size(scope),
        sales_over_time=time_series.list_sales_over_time(
            context, scope, sales_by_hour=sales_by_hour
        ),
        sales_by_hour=sales_by_hour,
        top_services=breakdowns.list_top_services(context, scope),
        sales_by_barber=breakdowns.list_sales_by_barber(
            context, scope, sales_total=totals.sales_total
        ),
        sales_by_branch=breakdowns.list_sales_by_branch(context, scope),
        sales_by_method=breakdowns.list_sales_by_method(context, scope),
        sales_by_cashier=breakdowns.list_sales_by_cashier(context, scope),
        cash_movements=breakdowns.list_cash_movement_totals(context, scope),
    )
