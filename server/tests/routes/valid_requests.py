"""One valid request for each route, against the records of a `Scenario`."""

from dataclasses import dataclass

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


def build_path_values(scenario, route):
    payslip = scenario.paid_payslip if route.startswith("GET") else scenario.draft_payslip
    return {
        "adjustment_id": scenario.adjustment_id,
        "advance_id": scenario.advance["id"],
        "attendance_id": scenario.attendance["id"],
        "booking_id": scenario.booking["id"],
        "branch_id": scenario.branch.id,
        "customer_id": scenario.customer.id,
        "device_id": scenario.counter.device["id"],
        "expense_id": scenario.expense["id"],
        "movement_id": scenario.cash_movement["id"],
        "payslip_id": payslip["id"],
        "refund_id": scenario.refund["id"],
        "review_id": scenario.review["id"],
        "service_id": scenario.product.id,
        "shift_id": scenario.shift["id"],
        "staff_id": scenario.barber.id,
        "ticket_id": scenario.ticket["id"],
        "time_off_id": scenario.time_off["id"],
        "transaction_id": scenario.sale["id"],
        "voucher_id": scenario.voucher.id,
    }


def build_valid_request(scenario, route):
    case = ROUTE_CASES[route]
    return RouteRequest(
        route=route,
        path_values=build_path_values(scenario, route),
        query=case.build_query(scenario),
        body=case.build_body(scenario),
    )
