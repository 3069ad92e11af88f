from tests.routes.route_case import ADMIN_CREATES, ADMIN_ONLY, ADMIN_OR_PAYEE, OWN_DATA, RouteCase
from tests.support import payroll
from tests.support.reports import build_range

CASES = {
    "GET /payslips": RouteCase(OWN_DATA),
    "POST /payslips": RouteCase(
        ADMIN_CREATES, build_body=lambda scenario: payroll.build_draft(scenario.cashier)
    ),
    "POST /payslips/batch": RouteCase(
        (200, 403, 403, 403, 200),
        build_body=lambda scenario: {"periodFrom": "2025-03-01", "periodTo": "2025-03-31"},
    ),
    "PATCH /payslips/{payslip_id}": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"deductsAllAdvances": True}
    ),
    "GET /payslips/{payslip_id}": RouteCase((200, 404, 200, 404, 404)),
    "DELETE /payslips/{payslip_id}": RouteCase(ADMIN_ONLY),
    "POST /payslips/{payslip_id}/pay": RouteCase(
        ADMIN_ONLY,
        build_body=lambda scenario: {
            "expectedNetPay": scenario.draft_payslip["breakdown"]["netPay"]
        },
    ),
    "POST /payslips/{payslip_id}/adjustments": RouteCase(
        ADMIN_CREATES, build_body=lambda scenario: {"label": "Bonus", "amount": 50_000}
    ),
    "DELETE /payslips/{payslip_id}/adjustments/{adjustment_id}": RouteCase(
        (204, 403, 403, 403, 404)
    ),
    "GET /staff/{staff_id}/commission": RouteCase(
        ADMIN_OR_PAYEE, build_query=lambda scenario: build_range(scenario.shop.today)
    ),
    "GET /staff/{staff_id}/commission-lines": RouteCase(
        ADMIN_OR_PAYEE, build_query=lambda scenario: build_range(scenario.shop.today)
    ),
    "GET /staff/{staff_id}/tips": RouteCase(ADMIN_OR_PAYEE),
    "GET /staff/{staff_id}/payouts": RouteCase(ADMIN_OR_PAYEE),
    "GET /staff/{staff_id}/pay-corrections": RouteCase(ADMIN_OR_PAYEE),
    "GET /staff/{staff_id}/pay": RouteCase(ADMIN_OR_PAYEE),
    "GET /staff/{staff_id}/advances": RouteCase(ADMIN_OR_PAYEE),
    "POST /staff/{staff_id}/advances": RouteCase(
        ADMIN_CREATES, build_body=lambda scenario: {"amount": 500_000, "instalment": 100_000}
    ),
    "POST /advances/{advance_id}/void": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"reason": "Entered twice"}
    ),
    "PATCH /staff/{staff_id}/pay-settings": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"isPaidDaily": True, "employedFrom": "2025-01-01"}
    ),
    "PATCH /staff/{staff_id}/pay-rates": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"dailyAllowance": 25_000}
    ),
    "PUT /staff/{staff_id}/pay-rates": RouteCase(
        ADMIN_ONLY, build_body=lambda scenario: {"monthlyBasePay": 0, "dailyAllowance": 25_000}
    ),
}
