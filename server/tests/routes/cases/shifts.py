from tests.routes.route_case import RouteCase
from tests.support import sales

CASES = {
    # The cashier already has an open shift.
    "POST /shifts/open": RouteCase(
        (201, 409, 403, 403, 404),
        build_body=lambda scenario: sales.build_shift_opening(scenario.branch),
    ),
    "POST /shifts/close": RouteCase(
        (200, 200, 403, 404, 404),
        build_body=lambda scenario: {
            "shiftId": scenario.shift["id"],
            "countedCash": 0,
            "reason": "Went home",
        },
    ),
    "GET /shifts": RouteCase((200, 200, 403, 200, 200)),
    "GET /shifts/last-closing": RouteCase(
        (200, 200, 403, 403, 404), build_query=lambda scenario: {"branch": scenario.branch.id}
    ),
    "GET /shifts/{shift_id}": RouteCase((200, 200, 403, 404, 404)),
    "POST /shifts/{shift_id}/cash-movements": RouteCase(
        (403, 201, 403, 404, 404), build_body=lambda scenario: sales.build_cash_movement()
    ),
}
