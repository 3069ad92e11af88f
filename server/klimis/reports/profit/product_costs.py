from collections import Counter
from uuid import UUID

from sqlalchemy import or_, select

from klimis.catalog.models import Service, ServiceType
from klimis.database.context import RequestContext
from klimis.reports.aggregates import select_sums
from klimis.reports.profit.schemas import ProductCostRead
from klimis.reports.scope import ReportScope
from klimis.sales_summaries.models import DailyServiceSales


def sum_product_costs(
    context: RequestContext, scope: ReportScope
) -> tuple[Counter[UUID | None], list[ProductCostRead]]:
    """Return the cost by branch id, and by product. A product sold without a cost is listed too."""
    product_ids = select(Service.id).filter_by(type=ServiceType.PRODUCT)
    sums = (
        select_sums(
            scope,
            DailyServiceSales,
            "qty",
            "sales_total",
            "cost_total",
            group_by=["branch_id", "service_id"],
        )
        .where(
            or_(DailyServiceSales.cost_total != 0, DailyServiceSales.service_id.in_(product_ids))
        )
        .subquery()
    )
    query = select(sums, Service.name, Service.cost.is_not(None).label("has_cost")).join(
        Service, Service.id == sums.c.service_id
    )

    by_branch = Counter[UUID | None]()
    products: dict[UUID, ProductCostRead] = {}
    for row in context.session.execute(query):
        by_branch[row.branch_id] += row.cost_total
        product = products.setdefault(
            row.service_id,
            ProductCostRead(service_id=row.service_id, name=row.name, has_cost=row.has_cost),
        )
        product.qty += row.qty
        product.sales_total += row.sales_total
        product.cost_total += row.cost_total
    sold_products = [each for each in products.values() if each.qty or each.cost_total]
    return by_branch, sorted(sold_products, key=lambda each: (-each.cost_total, each.name))
