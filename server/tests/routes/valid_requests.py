"""One valid request for each route, against the records of a `Scenario`."""

from dataclasses import dataclass
from uuid import uuid4

from tests.support import attendance, auth, payroll, reviews, sales
from tests.support.shop import PASSWORD

IMPORT_ROUTES = {"POST /imports", "POST /imports/preview"}
IMPORT_FILE = ("customers.csv", b"name,phone\nFajar Nugroho,081200000009\n")


@dataclass
class RouteRequest:
    # A method and a path template, such as "GET /shifts/{shift_id}".
    route: str
    path_values: dict
    query: dict
    body: dict | None

    def send_with(self, send_request):
        method, path_template = self.route.split()
        path = path_template.format(**self.path_values)
        if self.route in IMPORT_ROUTES:
            return send_request(method, path, data=self.body, files={"file": IMPORT_FILE})
        return send_request(method, path, params=self.query, json=self.body)


def build_path_values(scenario, route):
    payslip = scenario.paid_payslip if route.startswith("GET") else scenario.draft_payslip
    return {
        "adjustment_id": scenario.adjustment_id,
        "attendance_id": scenario.attendance["id"],
        "branch_id": scenario.branch.id,
        "customer_id": scenario.customer.id,
        "payslip_id": payslip["id"],
        "review_id": scenario.review["id"],
        "service_id": scenario.product.id,
        "shift_id": scenario.shift["id"],
        "staff_id": scenario.barber.id,
        "ticket_id": scenario.ticket["id"],
        "transaction_id": scenario.sale["id"],
        "voucher_id": scenario.voucher.id,
    }


def build_queries(scenario):
    branch = {"branch": scenario.branch.id}
    period = {"from": scenario.shop.today, "to": scenario.shop.today}
    return {
        "GET /attendance/clocked-in-barbers": branch,
        "GET /attendance/summary": period,
        "GET /queue": branch,
        "GET /reports": period | branch,
        "GET /reports/export.csv": period | branch,
        "GET /staff/{staff_id}/commission": period,
        "GET /staff/{staff_id}/commission-lines": period,
        "GET /stock-movements": branch | {"service": scenario.product.id},
    }


def build_auth_bodies(scenario):
    credentials = {"email": auth.generate_email(), "password": PASSWORD}
    return {
        "POST /auth/accept": credentials | {"invitationCode": auth.WRONG_CODE},
        "POST /auth/change-password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "POST /auth/forgot-password": {"email": credentials["email"]},
        "POST /auth/invite": {
            "email": credentials["email"],
            "name": "Wulan",
            "branchIds": [scenario.branch.id],
        },
        "POST /auth/login": credentials | {"email": scenario.admin.email},
        "POST /auth/register": credentials
        | {"name": "Eko", "businessName": "Rapi", "branchName": "Depok"},
        "POST /auth/reset-password": credentials | {"resetCode": auth.WRONG_CODE},
        "POST /auth/switch": {"staffId": scenario.admin.id},
    }


def build_management_bodies(scenario):
    today = scenario.shop.today
    return {
        "PATCH /business": {"name": "Pangkas Pagi"},
        "POST /branches": {"name": "Depok", "lat": -6.4, "lng": 106.8},
        "PATCH /branches/{branch_id}": {"name": "Kemang Raya"},
        "POST /staff": {"name": "Agus", "branchIds": [scenario.branch.id]},
        "PATCH /staff/{staff_id}": {"name": "Dimas Putra"},
        "POST /services": {
            "name": "Shave",
            "price": 30_000,
            "branchPrices": [{"branchId": scenario.branch.id, "price": 35_000}],
        },
        "PATCH /services/{service_id}": {"price": 90_000},
        "POST /customers": {"name": "Fajar"},
        "PATCH /customers/{customer_id}": {"name": "Budi"},
        "POST /vouchers": {
            "code": uuid4().hex[:12],
            "kind": "amount",
            "value": 5_000,
            "validFrom": today,
            "validTo": today,
        },
        "PATCH /vouchers/{voucher_id}": {"active": False},
        "POST /imports": {"importType": "customers"},
        "POST /imports/preview": {"importType": "customers"},
        "POST /stock-movements": {
            "id": uuid4(),
            "serviceId": scenario.product.id,
            "branchId": scenario.branch.id,
            "reason": "receive",
            "quantity": 5,
        },
    }


def build_selling_bodies(scenario):
    return {
        "POST /shifts/open": sales.build_shift_opening(scenario.branch),
        "POST /shifts/close": {
            "shiftId": scenario.shift["id"],
            "countedCash": 0,
            "reason": "Went home",
        },
        "POST /shifts/{shift_id}/cash-movements": sales.build_cash_movement(),
        "POST /transactions": scenario.build_sale(),
        "POST /transactions/{transaction_id}/void": {"reason": "Wrong barber"},
        "POST /reviews": reviews.build_review(
            scenario.cashier, scenario.branch, "sale", scenario.build_sale()
        ),
        "POST /reviews/{review_id}/discard": {"reason": "Entered twice"},
    }


def build_team_bodies(scenario):
    branch = {"branchId": scenario.branch.id}
    return {
        "POST /queue": branch | {"name": "Yoga"},
        "PATCH /queue/{ticket_id}": {"barberId": scenario.barber.id},
        "POST /attendance/clock": branch | attendance.BRANCH_COORDINATES | {"action": "in"},
        "POST /attendance/{attendance_id}/corrections": scenario.build_correction(),
        "PUT /staff/{staff_id}/pay-rates": {"monthlyBasePay": 0, "dailyAllowance": 25_000},
        "POST /payslips": payroll.build_draft(scenario.cashier),
        "POST /payslips/{payslip_id}/adjustments": {"label": "Bonus", "amount": 50_000},
        "POST /payslips/{payslip_id}/pay": {
            "expectedNetPay": scenario.draft_payslip["breakdown"]["netPay"]
        },
    }


def build_valid_request(scenario, route):
    bodies = (
        build_auth_bodies(scenario)
        | build_management_bodies(scenario)
        | build_selling_bodies(scenario)
        | build_team_bodies(scenario)
    )
    return RouteRequest(
        route=route,
        path_values=build_path_values(scenario, route),
        query=build_queries(scenario).get(route, {}),
        body=bodies.get(route),
    )
