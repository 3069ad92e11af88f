from tests.routes.route_case import ADMIN_ONLY, RouteCase

CASES = {
    "POST /transactions": RouteCase(
        (403, 201, 403, 404, 404), build_body=lambda scenario: scenario.build_sale()
    ),
    "GET /transactions": RouteCase((200, 200, 403, 200, 200)),
    "GET /transactions/{transaction_id}": RouteCase((200, 200, 403, 404, 404)),
    "POST /transactions/{transaction_id}/void": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"reason": "Wrong barber"}
    ),
}
