from tests.routes.route_case import ADMIN_ONLY, RouteCase
from tests.support.reports import build_range

IMPORT_FILES = {"file": ("customers.csv", b"name,phone\nFajar Nugroho,081200000009\n")}

CASES = {
    "POST /imports/preview": RouteCase(
        (200, 403, 403, 403, 200),
        build_body=lambda scenario: {"importType": "customers"},
        files=IMPORT_FILES,
    ),
    "POST /imports": RouteCase(
        (200, 403, 403, 403, 200),
        build_body=lambda scenario: {"importType": "customers"},
        files=IMPORT_FILES,
    ),
    "GET /reports/export.csv": RouteCase(
        ADMIN_ONLY,
        build_query=lambda scenario: (
            build_range(scenario.shop.today) | {"branch": scenario.branch.id}
        ),
    ),
    "GET /reports/export.zip": RouteCase((200, 403, 403, 403, 200)),
}
