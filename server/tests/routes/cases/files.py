from tests.routes.route_case import ADMIN_ONLY, ANY_ROLE, RouteCase
from tests.support.pictures import build_picture_file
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
    "PUT /pictures/{picture_id}": RouteCase(
        (201, 403, 403, 403, 201),
        build_body=lambda scenario: {"kind": "item"},
        files={"file": ("photo.png", build_picture_file())},
    ),
    "GET /pictures/{picture_id}": RouteCase(ANY_ROLE),
    "GET /reports/export.csv": RouteCase(
        ADMIN_ONLY,
        build_query=lambda scenario: (
            build_range(scenario.shop.today) | {"branch": scenario.branch.id}
        ),
    ),
    "GET /reports/export.zip": RouteCase((200, 403, 403, 403, 200)),
}
