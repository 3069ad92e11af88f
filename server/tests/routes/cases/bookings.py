from tests.routes.route_case import ADMIN_CREATES, ADMIN_OR_CASHIER, RouteCase
from tests.support.bookings import build_arrival

CASES = {
    "GET /bookings/slots": RouteCase(
        (200, 200, 403, 403, 404), build_query=lambda scenario: scenario.calendar.build_slot_query()
    ),
    "GET /bookings/conflicts": RouteCase(
        (200, 200, 403, 403, 404), build_query=lambda scenario: {"branch": scenario.branch.id}
    ),
    "POST /bookings": RouteCase(
        (201, 201, 403, 403, 404),
        build_body=lambda scenario: scenario.calendar.build_booking("11:00"),
    ),
    "POST /bookings/arrivals": RouteCase(
        (201, 201, 403, 403, 404), build_body=lambda scenario: build_arrival(scenario.booking)
    ),
    "GET /bookings/{booking_id}": RouteCase((200, 200, 200, 404, 404)),
    "PATCH /bookings/{booking_id}": RouteCase(
        (200, 200, 403, 404, 404),
        build_body=lambda scenario: {"startsAt": scenario.calendar.get_instant("12:00")},
    ),
    "GET /customers/{customer_id}/bookings": RouteCase(ADMIN_OR_CASHIER),
    "POST /time-off": RouteCase(
        ADMIN_CREATES,
        build_body=lambda scenario: scenario.calendar.build_time_off(
            scenario.barber, "15:00", "16:00"
        ),
    ),
    "DELETE /time-off/{time_off_id}": RouteCase((204, 403, 403, 403, 404)),
}
