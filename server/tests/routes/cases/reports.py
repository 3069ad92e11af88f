from tests.routes.route_case import ADMIN_ONLY, RouteCase
from tests.support.reports import build_range

CASES = {
    "GET /reports": RouteCase(
        ADMIN_ONLY,
        build_query=lambda scenario: (
            build_range(scenario.shop.today) | {"branch": scenario.branch.id}
        ),
    ),
}
