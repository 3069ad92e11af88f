from klimis.business.models import Business
from klimis.queue.models import QueueTicket
from tests.routes.route_case import ADMIN_CREATES, ADMIN_ONLY, ANY_ROLE, OWN_DATA, RouteCase
from tests.support import attendance
from tests.support.queue import build_change
from tests.support.reports import build_range


def prepare_haircut_note(scenario):
    """Give the barber a ticket whose note they may edit, and return the request's body."""
    shop = scenario.shop
    people = {"barber_id": scenario.barber.id, "customer_id": scenario.customer.id}
    shop.update_record(Business, shop.id, shares_notes_with_barbers=True)
    shop.update_record(QueueTicket, scenario.ticket["id"], **people)
    return {"notes": "Low fade"}


CASES = {
    "POST /attendance/clock": RouteCase(
        (201, 201, 201, 403, 404),
        build_body=lambda scenario: (
            {"branchId": scenario.branch.id} | attendance.BRANCH_COORDINATES | {"action": "in"}
        ),
    ),
    "POST /attendance": RouteCase(
        ADMIN_CREATES,
        build_body=lambda scenario: attendance.build_missed_day(scenario.cashier, scenario.branch),
    ),
    "GET /attendance": RouteCase(OWN_DATA),
    "GET /attendance/summary": RouteCase(
        OWN_DATA, build_query=lambda scenario: build_range(scenario.shop.today)
    ),
    "GET /attendance/clocked-in-barbers": RouteCase(
        (200, 200, 200, 403, 404), build_query=lambda scenario: {"branch": scenario.branch.id}
    ),
    "POST /attendance/{attendance_id}/corrections": RouteCase(
        ADMIN_CREATES, build_body=lambda scenario: scenario.build_correction()
    ),
    "GET /queue": RouteCase(
        (200, 200, 200, 403, 404), build_query=lambda scenario: {"branch": scenario.branch.id}
    ),
    "POST /queue": RouteCase(
        (201, 201, 403, 403, 404),
        build_body=lambda scenario: {"branchId": scenario.branch.id} | {"name": "Yoga"},
    ),
    "PATCH /queue/{ticket_id}": RouteCase(
        (200, 200, 403, 404, 404), build_body=lambda scenario: {"barberId": scenario.barber.id}
    ),
    "POST /queue/{ticket_id}/changes": RouteCase(
        (200, 200, 403, 404, 404),
        build_body=lambda scenario: build_change(scenario.ticket, barberId=scenario.barber.id),
    ),
    "GET /queue/notes": RouteCase(OWN_DATA),
    "PUT /queue/{ticket_id}/note": RouteCase(
        (403, 403, 200, 404, 404), build_body=prepare_haircut_note
    ),
    "GET /staff": RouteCase(OWN_DATA),
    "POST /staff": RouteCase(
        ADMIN_CREATES,
        build_body=lambda scenario: {"name": "Agus", "branchIds": [scenario.branch.id]},
    ),
    "GET /staff/{staff_id}": RouteCase(ANY_ROLE),
    "PATCH /staff/{staff_id}": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"name": "Dimas Putra"}
    ),
}
