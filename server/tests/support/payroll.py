from uuid import uuid4

from klimis.payroll.terms import calculate_top_up
from tests.support.responses import get_success_body
from tests.support.sync import pull_page

FEBRUARY = ("2025-02-01", "2025-02-28")
MARCH = ("2025-03-01", "2025-03-31")
APRIL = ("2025-04-01", "2025-04-30")


def build_draft(payee, period=MARCH):
    period_from, period_to = period
    return {"id": uuid4(), "staffId": payee.id, "periodFrom": period_from, "periodTo": period_to}


def create_draft(admin, payee, period=MARCH):
    return get_success_body(admin.post("/payslips", json=build_draft(payee, period)))


def get_payslip(member, payslip):
    return get_success_body(member.get(f"/payslips/{payslip['id']}"))


def post_payment(admin, payslip, **fields):
    """Confirm the net pay that `payslip` shows."""
    body = {"expectedNetPay": payslip["breakdown"]["netPay"]} | fields
    return admin.post(f"/payslips/{payslip['id']}/pay", json=body)


def pay_period(admin, payee, period=MARCH, **fields):
    return get_success_body(post_payment(admin, create_draft(admin, payee, period), **fields))


def update_draft(admin, draft, **fields):
    return get_success_body(admin.patch(f"/payslips/{draft['id']}", json=fields))


def post_adjustment(admin, payslip, **fields):
    body = {"label": "Bonus", "amount": 100_000} | fields
    return admin.post(f"/payslips/{payslip['id']}/adjustments", json=body)


def set_pay_rates(admin, payee, *, monthly_base_pay=0, daily_allowance=0, **fields):
    body = {"monthlyBasePay": monthly_base_pay, "dailyAllowance": daily_allowance} | fields
    get_success_body(admin.put(f"/staff/{payee.id}/pay-rates", json=body))


def update_pay_settings(admin, payee, **fields):
    return get_success_body(admin.patch(f"/staff/{payee.id}/pay-settings", json=fields))


def record_outside_advance(admin, payee, **fields):
    return get_success_body(admin.post(f"/staff/{payee.id}/advances", json=fields))


def void_advance(admin, advance):
    body = {"reason": "Entered twice"}
    return get_success_body(admin.post(f"/advances/{advance['id']}/void", json=body))


def get_pay_summary(member, payee):
    return get_success_body(member.get(f"/staff/{payee.id}/pay"))


def create_team_drafts(admin, period=MARCH):
    period_from, period_to = period
    body = {"periodFrom": period_from, "periodTo": period_to}
    return get_success_body(admin.post("/payslips/batch", json=body))


def pull_wage_balances(member):
    return pull_page(member)["wageBalances"]


def calculate_due_wage(balance):
    """Return what a device with an empty outbox offers once the barber's day has ended."""
    top_up = calculate_top_up(balance["dailyMinimum"], balance["commission"]) - balance["paidTopUp"]
    return max(balance["unpaidAmount"] + (top_up if balance["paysTopUp"] else 0), 0)
