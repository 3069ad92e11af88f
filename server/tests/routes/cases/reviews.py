from tests.routes.route_case import ADMIN_ONLY, OWN_DATA, RouteCase
from tests.support import reviews

CASES = {
    "POST /reviews": RouteCase(
        (201, 201, 403, 403, 404),
        build_body=lambda scenario: reviews.build_review(
            scenario.cashier, scenario.branch, "sale", scenario.build_sale()
        ),
    ),
    "GET /reviews": RouteCase(OWN_DATA),
    "GET /reviews/{review_id}": RouteCase(ADMIN_ONLY),
    "POST /reviews/{review_id}/record": RouteCase(ADMIN_ONLY),
    "POST /reviews/{review_id}/discard": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"reason": "Entered twice"}
    ),
}
