import pytest

from tests.routes.valid_requests import ROUTE_CASES, build_id_getters, build_valid_request

READ_ROUTES = [
    route for route, case in ROUTE_CASES.items() if route.startswith("GET") and case.statuses
]
# A customer, with their visits and points, belongs to the whole business.
BRANCH_READ_ROUTES = [route for route in READ_ROUTES if not route.startswith("GET /customers")]
PERMISSION_CASES = [
    (route, caller_name, status)
    for route, case in ROUTE_CASES.items()
    for caller_name, status in case.statuses_by_caller.items()
]


def list_ids_in_response(response, record_ids):
    return [record_id for record_id in record_ids if str(record_id) in response.text]


def test_every_route_has_a_case(app):
    paths = app.openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes == ROUTE_CASES.keys()


@pytest.mark.parametrize(("route", "caller_name", "expected_status"), PERMISSION_CASES)
def test_route_returns_the_listed_status(request, route, caller_name, expected_status):
    changes_data = route not in READ_ROUTES and expected_status < 400
    scenario = request.getfixturevalue("scenario" if changes_data else "shared_scenario")
    caller = getattr(scenario, caller_name)

    response = build_valid_request(scenario, route).send_with(caller.send_request)

    assert response.status_code == expected_status, response.text


@pytest.mark.parametrize("route", ROUTE_CASES)
def test_route_returns_the_listed_status_without_a_token(
    shared_scenario, send_anonymous_request, route
):
    response = build_valid_request(shared_scenario, route).send_with(send_anonymous_request)

    assert response.status_code == ROUTE_CASES[route].anonymous_status


@pytest.mark.parametrize("route", READ_ROUTES)
def test_route_shows_another_business_no_record(shared_scenario, route):
    send_request = shared_scenario.other_business_admin.send_request
    id_getters = build_id_getters(shared_scenario, route).values()
    record_ids = [shared_scenario.shop.id, *(get_id() for get_id in id_getters)]

    response = build_valid_request(shared_scenario, route).send_with(send_request)

    assert list_ids_in_response(response, record_ids) == []


@pytest.mark.parametrize("route", BRANCH_READ_ROUTES)
def test_route_shows_another_branch_no_branch_record(shared_scenario, route):
    send_request = shared_scenario.other_branch_cashier.send_request
    record_names = ("shift", "sale", "review", "ticket", "attendance", "paid_payslip")
    record_ids = [getattr(shared_scenario, name)["id"] for name in record_names]

    response = build_valid_request(shared_scenario, route).send_with(send_request)

    assert list_ids_in_response(response, record_ids) == []
