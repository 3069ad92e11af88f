"""Sends every route from a counter device. The expected statuses derive from the route's case."""

import pytest
from sqlalchemy import func, select

from klimis.metadata import metadata
from tests.routes.test_permissions import BRANCH_READ_ROUTES, READ_ROUTES, list_ids_in_response
from tests.routes.test_tenant_isolation import TENANT_TABLES
from tests.routes.valid_requests import ROUTE_CASES, build_valid_request

DEVICE_ROUTES = ("GET /sync", "POST /reviews", "POST /queue", "GET /pictures/{picture_id}")
OPERATOR_ROUTES = [
    route for route, case in ROUTE_CASES.items() if case.statuses and route not in DEVICE_ROUTES
]
# A cashier has some of these on their own phone, and none at a counter.
PERSONAL_PATHS = ("/auth", "/payslips", "/staff/{staff_id}/")
# What a barber can read at a counter. A new table is hidden unless it is added here.
BARBER_TABLES = {
    "attendance",
    "attendance_corrections",
    "bookings",
    "branches",
    "businesses",
    "devices",
    "pictures",
    "queue_tickets",
    "restores",
    "service_prices",
    "services",
    "staff",
    "sync_counters",
    "time_off",
}


def has_path(route, prefixes):
    return route.split()[1].startswith(prefixes)


def get_status(route, caller_name):
    return ROUTE_CASES[route].statuses_by_caller[caller_name]


def get_barber_operator_status(route):
    barber_status = get_status(route, "barber")
    if has_path(route, ("/queue", "/bookings/arrivals")):
        return get_status(route, "cashier") if barber_status == 403 else barber_status
    return barber_status if has_path(route, "/attendance") else 403


@pytest.fixture
def assert_status(request):
    def assert_route_status(route, caller_name, expected_status):
        changes_data = route not in READ_ROUTES and expected_status < 400
        scenario = request.getfixturevalue("scenario" if changes_data else "shared_scenario")
        caller = getattr(scenario, caller_name)

        response = build_valid_request(scenario, route).send_with(caller.send_request)

        assert response.status_code == expected_status, response.text

    return assert_route_status


@pytest.mark.parametrize("route", DEVICE_ROUTES)
def test_device_route_needs_no_operator(assert_status, route):
    assert_status(route, "counter", get_status(route, "cashier"))


@pytest.mark.parametrize("route", OPERATOR_ROUTES)
def test_every_other_route_needs_an_operator(assert_status, route):
    assert_status(route, "counter", 403)


@pytest.mark.parametrize("route", OPERATOR_ROUTES)
def test_cashier_keeps_all_but_their_personal_routes(assert_status, route):
    expected_status = 403 if has_path(route, PERSONAL_PATHS) else get_status(route, "cashier")

    assert_status(route, "cashier_operator", expected_status)


@pytest.mark.parametrize(
    "route",
    [
        route
        for route in OPERATOR_ROUTES
        if get_status(route, "cashier") == 403 or has_path(route, PERSONAL_PATHS)
    ],
)
def test_admin_has_no_route_that_a_cashier_lacks(assert_status, route):
    assert_status(route, "admin_operator", 403)


@pytest.mark.parametrize("route", OPERATOR_ROUTES)
def test_barber_has_only_the_queue_and_attendance(assert_status, route):
    assert_status(route, "barber_operator", get_barber_operator_status(route))


@pytest.mark.parametrize("route", BRANCH_READ_ROUTES)
def test_admin_at_another_counter_sees_no_record_of_the_branch(shared_scenario, route):
    send_request = shared_scenario.other_branch_operator.send_request
    record_names = ("shift", "sale", "review", "ticket", "attendance", "paid_payslip")
    record_ids = [getattr(shared_scenario, name)["id"] for name in record_names]

    response = build_valid_request(shared_scenario, route).send_with(send_request)

    assert list_ids_in_response(response, record_ids) == []


def test_policies_hide_a_barbers_own_pay_at_a_counter(shared_scenario):
    with shared_scenario.barber_operator.open_sql_session() as session:
        readable_tables = {
            name
            for name in TENANT_TABLES
            if session.scalar(select(func.count()).select_from(metadata.tables[name]))
        }

    assert readable_tables == BARBER_TABLES
