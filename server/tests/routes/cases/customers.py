from tests.routes.route_case import ADMIN_ONLY, ADMIN_OR_CASHIER, RouteCase

CASES = {
    "GET /customers": RouteCase((200, 200, 403, 200, 200)),
    "POST /customers": RouteCase(
        (201, 201, 403, 201, 201), build_body=lambda scenario: {"name": "Fajar"}
    ),
    "GET /customers/{customer_id}": RouteCase(ADMIN_OR_CASHIER),
    "PATCH /customers/{customer_id}": RouteCase(
        ADMIN_OR_CASHIER, build_body=lambda scenario: {"name": "Budi"}
    ),
    "DELETE /customers/{customer_id}": RouteCase(ADMIN_OR_CASHIER),
    "POST /customers/{customer_id}/merge": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"duplicateId": scenario.shop.add_customer().id}
    ),
    "POST /customers/{customer_id}/messages": RouteCase(ADMIN_OR_CASHIER),
    "GET /customers/{customer_id}/visits": RouteCase(ADMIN_OR_CASHIER),
    "GET /customers/{customer_id}/points-ledger": RouteCase(ADMIN_OR_CASHIER),
}
