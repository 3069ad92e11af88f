from tests.routes.route_case import ADMIN_CREATES, ADMIN_ONLY, RouteCase
from tests.support.profit import build_expense
from tests.support.reports import build_range

ANY_ADMIN = (200, 403, 403, 403, 200)


def build_scope(scenario):
    return build_range(scenario.shop.today) | {"branch": scenario.branch.id}


CASES = {
    "GET /reports/profit": RouteCase(ADMIN_ONLY, build_query=build_scope),
    "GET /expenses": RouteCase(ADMIN_ONLY, build_query=build_scope),
    "POST /expenses": RouteCase(
        ADMIN_CREATES,
        build_body=lambda scenario: build_expense(scenario.shop, branchId=scenario.branch.id),
    ),
    "PATCH /expenses/{expense_id}": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"amount": 1}
    ),
    "DELETE /expenses/{expense_id}": RouteCase((204, 403, 403, 403, 404)),
    "PUT /cash-movements/{movement_id}/expense-category": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"category": "wages"}
    ),
    "GET /fee-rates": RouteCase(ANY_ADMIN),
    "PUT /fee-rates": RouteCase(
        ANY_ADMIN, build_body=lambda scenario: {"salesTaxPct": 0.5, "qrisFeePct": 0.3}
    ),
}
