"""One valid request for each route, against the records of a `Scenario`."""

from dataclasses import dataclass
from uuid import uuid4

from tests.routes.cases import (
    accounts,
    bookings,
    customers,
    devices,
    expenses,
    files,
    payroll,
    reports,
    reviews,
    sales,
    settings,
    shifts,
    sync,
    team,
)

# By method and path template, such as "GET /shifts/{shift_id}".
ROUTE_CASES = {
    **accounts.CASES,
    **bookings.CASES,
    **customers.CASES,
    **devices.CASES,
    **expenses.CASES,
    **files.CASES,
    **payroll.CASES,
    **reports.CASES,
    **reviews.CASES,
    **sales.CASES,
    **settings.CASES,
    **shifts.CASES,
    **sync.CASES,
    **team.CASES,
}


@dataclass
class RouteRequest:
    route: str
    path_values: dict
    query: dict
    body: dict | None

    def send_with(self, send_request):
        method, path_template = self.route.split()
        path = path_template.format(**self.path_values)
        if files := ROUTE_CASES[self.route].files:
            return send_request(method, path, data=self.body, files=files)
        return send_request(method, path, params=self.query, json=self.body)


def build_id_getters(scenario, route):
    """Map each path parameter to a function, so that a request creates only its own records."""
    payslip_name = "paid_payslip" if route.startswith("GET") else "draft_payslip"
    return {
        "adjustment_id": lambda: scenario.adjustment_id,
        "advance_id": lambda: scenario.advance["id"],
        "attendance_id": lambda: scenario.attendance["id"],
        "booking_id": lambda: scenario.booking["id"],
        "branch_id": lambda: scenario.branch.id,
        "customer_id": lambda: scenario.customer.id,
        "device_id": lambda: scenario.counter.device["id"],
        "expense_id": lambda: scenario.expense["id"],
        "movement_id": lambda: scenario.cash_movement["id"],
        "payslip_id": lambda: getattr(scenario, payslip_name)["id"],
        "picture_id": lambda: uuid4() if route.startswith("PUT") else scenario.picture_id,
        "refund_id": lambda: scenario.refund["id"],
        "review_id": lambda: scenario.review["id"],
        "service_id": lambda: scenario.product.id,
        "shift_id": lambda: scenario.shift["id"],
        "staff_id": lambda: scenario.barber.id,
        "ticket_id": lambda: scenario.ticket["id"],
        "time_off_id": lambda: scenario.time_off["id"],
        "transaction_id": lambda: scenario.sale["id"],
        "voucher_id": lambda: scenario.voucher.id,
    }


def build_path_values(scenario, route):
    getters = build_id_getters(scenario, route)
    return {name: get_id() for name, get_id in getters.items() if f"{{{name}}}" in route}


def build_valid_request(scenario, route):
    case = ROUTE_CASES[route]
    return RouteRequest(
        route=route,
        path_values=build_path_values(scenario, route),
        query=case.build_query(scenario),
        body=case.build_body(scenario),
    )
