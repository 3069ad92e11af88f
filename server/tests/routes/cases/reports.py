from tests.routes.route_case import ADMIN_ONLY, RouteCase
from tests.support import reviews
from tests.support.activity import list_activity
from tests.support.reports import build_range


def build_branch_query(scenario):
    return {"branch": scenario.branch.id}


def build_report_query(scenario):
    return build_range(scenario.shop.today) | build_branch_query(scenario)


def build_dismissal(scenario):
    reviews.upload_review(scenario.cashier, scenario.branch, "sale", scenario.build_sale())
    return {"ids": [list_activity(scenario.shop, type="pending_review")[0]["id"]]}


CASES = {
    "GET /reports": RouteCase(ADMIN_ONLY, build_query=build_report_query),
    "GET /reports/customers": RouteCase(ADMIN_ONLY, build_query=build_report_query),
    "GET /reports/today": RouteCase(ADMIN_ONLY, build_query=build_branch_query),
    "GET /activity": RouteCase(ADMIN_ONLY, build_query=build_report_query),
    "POST /activity/dismissals": RouteCase(
        (204, 403, 403, 403, 404),
        build_body=build_dismissal,
    ),
}
