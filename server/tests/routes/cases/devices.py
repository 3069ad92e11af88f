from tests.routes.route_case import ADMIN_CREATES, ADMIN_ONLY, RouteCase
from tests.support.counter import PIN, build_device

ADMIN_DELETES = (204, 403, 403, 403, 404)
ADMIN_LISTS = (200, 403, 403, 403, 200)

CASES = {
    "GET /devices": RouteCase(ADMIN_LISTS),
    "POST /devices": RouteCase(
        ADMIN_CREATES, build_body=lambda scenario: build_device(scenario.branch)
    ),
    "PATCH /devices/{device_id}": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"name": "Till", "idleLockMinutes": 15}
    ),
    "DELETE /devices/{device_id}": RouteCase(ADMIN_DELETES),
    "GET /pins": RouteCase(ADMIN_LISTS),
    "PUT /staff/{staff_id}/pin": RouteCase(ADMIN_ONLY, build_body=lambda scenario: {"pin": PIN}),
    "DELETE /staff/{staff_id}/pin": RouteCase(ADMIN_DELETES),
}
