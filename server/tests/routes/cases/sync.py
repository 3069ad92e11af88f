from tests.routes.route_case import OWN_DATA, RouteCase

CASES = {
    "GET /health": RouteCase(anonymous_status=204),
    "HEAD /health": RouteCase(anonymous_status=204),
    "GET /sync": RouteCase(OWN_DATA),
}
