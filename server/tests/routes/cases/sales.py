from tests.routes.route_case import ADMIN_CREATES, ADMIN_ONLY, RouteCase
from tests.support.corrections import build_correction, build_refund

CASES = {
    "POST /transactions": RouteCase(
        (403, 201, 403, 404, 404), build_body=lambda scenario: scenario.build_sale()
    ),
    "GET /transactions": RouteCase((200, 200, 403, 200, 200)),
    "GET /transactions/{transaction_id}": RouteCase((200, 200, 403, 404, 404)),
    "POST /transactions/{transaction_id}/corrections": RouteCase(
        ADMIN_CREATES,
        build_body=lambda scenario: build_correction(
            method="qris", lines=[{"id": scenario.sale["lines"][0]["id"], "barberId": None}]
        ),
    ),
    "POST /transactions/{transaction_id}/refunds": RouteCase(
        ADMIN_CREATES, build_body=lambda scenario: build_refund(scenario.sale)
    ),
    "POST /refunds/{refund_id}/void": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"reason": "Wrong sale"}
    ),
    "POST /cash-movements/{movement_id}/void": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"reason": "Entered twice"}
    ),
    "POST /transactions/{transaction_id}/void": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"reason": "Wrong barber"}
    ),
}
