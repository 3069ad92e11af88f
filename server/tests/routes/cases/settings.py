from uuid import uuid4

from tests.routes.route_case import (
    ADMIN_CREATES,
    ADMIN_ONLY,
    ADMIN_OR_CASHIER,
    ANY_ROLE,
    OWN_DATA,
    RouteCase,
)

CASES = {
    "GET /branches": RouteCase(OWN_DATA),
    "POST /branches": RouteCase(
        (201, 403, 403, 403, 201),
        build_body=lambda scenario: {"name": "Depok", "lat": -6.4, "lng": 106.8},
    ),
    "GET /branches/{branch_id}": RouteCase(ANY_ROLE),
    "PATCH /branches/{branch_id}": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"name": "Kemang Raya"}
    ),
    "GET /business": RouteCase(OWN_DATA),
    "PATCH /business": RouteCase(
        (200, 403, 403, 403, 200), build_body=lambda scenario: {"name": "Pangkas Pagi"}
    ),
    "GET /services": RouteCase(OWN_DATA),
    "POST /services": RouteCase(
        ADMIN_CREATES,
        build_body=lambda scenario: {
            "name": "Shave",
            "price": 30_000,
            "branchPrices": [{"branchId": scenario.branch.id, "price": 35_000}],
        },
    ),
    "GET /services/{service_id}": RouteCase(ANY_ROLE),
    "PATCH /services/{service_id}": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"price": 90_000}
    ),
    "DELETE /services/{service_id}": RouteCase(ADMIN_ONLY),
    "GET /stock-movements": RouteCase(
        ADMIN_ONLY,
        build_query=lambda scenario: {"branch": scenario.branch.id, "service": scenario.product.id},
    ),
    "POST /stock-movements": RouteCase(
        ADMIN_CREATES,
        build_body=lambda scenario: {
            "id": uuid4(),
            "serviceId": scenario.product.id,
            "branchId": scenario.branch.id,
            "reason": "receive",
            "quantity": 5,
        },
    ),
    "GET /vouchers": RouteCase((200, 200, 403, 200, 200)),
    "POST /vouchers": RouteCase(
        (201, 403, 403, 403, 201),
        build_body=lambda scenario: {
            "code": uuid4().hex[:12],
            "kind": "amount",
            "value": 5_000,
            "validFrom": scenario.shop.today,
            "validTo": scenario.shop.today,
        },
    ),
    "GET /vouchers/{voucher_id}": RouteCase(ADMIN_OR_CASHIER),
    "PATCH /vouchers/{voucher_id}": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"active": False}
    ),
    "DELETE /vouchers/{voucher_id}": RouteCase(ADMIN_ONLY),
}
