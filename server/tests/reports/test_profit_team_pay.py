from datetime import datetime, timedelta

import pytest

from klimis.business.models import Business
from klimis.roles import Role
from tests.support import payroll
from tests.support.attendance import build_missed_day
from tests.support.corrections import refund_items
from tests.support.payroll import MARCH, set_pay_rates
from tests.support.profit import backdate_member, get_profit
from tests.support.responses import get_success_body, pick_fields
from tests.support.sales import backdate_shift


@pytest.fixture
def barber(shop, barber):
    return backdate_member(shop, barber)


def add_attended_day(shop, member):
    shop.admin.post("/attendance", json=build_missed_day(member, shop.branch)).raise_for_status()


def test_team_pay_equals_the_payslip_of_the_range(shop, admin, barber, shift, create_sale):
    set_pay_rates(
        admin, barber, monthly_base_pay=1_000_000, daily_allowance=20_000, dailyMinimum=80_000
    )
    backdate_shift(shop, shift)
    add_attended_day(shop, barber)
    create_sale(createdAt="2025-03-02T10:00:00+07:00")
    draft = payroll.create_draft(admin, barber)
    payroll.post_adjustment(admin, draft, amount=-7_000).raise_for_status()
    payslip = get_success_body(payroll.post_payment(admin, payroll.get_payslip(admin, draft)))

    report = get_profit(shop, *MARCH)

    assert report["teamPayTotal"] == payslip["netPay"]
    assert pick_fields(
        report["teamPay"], "commission", "basePay", "allowance", "topUp", "adjustments"
    ) == [(20_000, 1_000_000, 20_000, 60_000, -7_000)]


def test_refund_reduces_team_pay(shop, create_sale):
    create_sale()

    refund_items(shop.admin, create_sale())

    assert get_profit(shop)["teamPayTotal"] == 20_000


def test_raise_keeps_the_earlier_months(shop, admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=2_000_000)

    set_pay_rates(admin, barber, monthly_base_pay=3_000_000)

    assert get_profit(shop, *MARCH)["teamPayTotal"] == 2_000_000


def list_team_pay(shop, *periods):
    return [get_profit(shop, *period)["teamPayTotal"] for period in periods]


def test_base_pay_without_a_start_date_counts_from_the_month_of_joining(shop, admin, cashier):
    backdate_member(shop, cashier, "2025-03-22T09:00+07:00")

    set_pay_rates(admin, cashier, monthly_base_pay=3_100_000)

    assert list_team_pay(shop, payroll.FEBRUARY, MARCH) == [0, 3_100_000]


def test_base_pay_of_an_earlier_employment_counts_from_the_month_of_registration(
    shop, admin, cashier
):
    registered_at = datetime.fromisoformat("2025-03-22T09:00+07:00")
    shop.update_record(Business, shop.id, created_at=registered_at)
    set_pay_rates(admin, cashier, monthly_base_pay=3_100_000)

    payroll.update_pay_settings(admin, cashier, employedFrom="2021-06-01")

    assert list_team_pay(shop, payroll.FEBRUARY, MARCH) == [0, 3_100_000]


def test_base_pay_of_a_paid_payslip_counts_before_the_person_was_added(shop, admin, cashier):
    set_pay_rates(admin, cashier, monthly_base_pay=3_100_000)

    payroll.pay_period(admin, cashier, payroll.FEBRUARY)

    assert list_team_pay(shop, payroll.FEBRUARY) == [3_100_000]


def test_base_pay_ends_with_the_employment(shop, admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=3_100_000)

    payroll.update_pay_settings(admin, barber, employedTo="2025-03-10")

    assert get_profit(shop, *MARCH)["teamPayTotal"] == 1_000_000


def test_future_dates_have_earned_nothing(shop, admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=3_100_000)

    assert get_profit(shop, shop.today + timedelta(days=1))["teamPayTotal"] == 0


def test_base_pay_of_someone_with_two_branches_is_shared(shop, admin):
    branch_ids = [shop.branch.id, shop.add_branch().id]
    set_pay_rates(
        admin,
        backdate_member(shop, shop.add_member(Role.CASHIER, name="Ayu", branch_ids=branch_ids)),
        monthly_base_pay=900_000,
    )

    assert get_profit(shop, *MARCH)["shared"]["teamPayTotal"] == 900_000


def test_move_keeps_earlier_base_pay_in_the_old_branch(shop, admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=900_000)

    admin.patch(
        f"/staff/{barber.id}", json={"branchIds": [shop.add_branch().id]}
    ).raise_for_status()

    assert get_profit(shop, *MARCH, branch=shop.branch.id)["teamPayTotal"] == 900_000


def test_day_in_two_branches_earns_one_allowance_in_the_first(shop, admin):
    other_branch = shop.add_branch()
    barber = shop.add_member(Role.BARBER, name="Made", branch_ids=[shop.branch.id, other_branch.id])
    set_pay_rates(admin, barber, daily_allowance=20_000)
    evening = {"clockIn": "2025-03-02T18:00:00+07:00", "clockOut": "2025-03-02T21:00:00+07:00"}
    admin.post(
        "/attendance", json=build_missed_day(barber, other_branch, **evening)
    ).raise_for_status()
    add_attended_day(shop, barber)

    branches = get_profit(shop, *MARCH)["branches"]

    assert pick_fields(branches, "name", "teamPayTotal") == [("Denpasar", 0), ("Kemang", 20_000)]
