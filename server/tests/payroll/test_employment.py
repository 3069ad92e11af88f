from datetime import timedelta

import pytest

from tests.support.payroll import get_pay_summary, pay_period, set_pay_rates, update_pay_settings


@pytest.fixture(autouse=True)
def _set_base_pay(admin, barber):
    """Each date of March earns 100,000."""
    set_pay_rates(admin, barber, monthly_base_pay=3_100_000)


def set_active(admin, member, *, active):
    admin.patch(f"/staff/{member.id}", json={"active": active}).raise_for_status()


def test_deactivation_on_10_march_pays_10_days(admin, barber, clock):
    clock.shift(timedelta(days=7))
    set_active(admin, barber, active=False)

    assert pay_period(admin, barber)["netPay"] == 1_000_000


def test_last_day_is_the_date_in_the_branch(admin, barber, clock):
    clock.shift(timedelta(hours=16))
    set_active(admin, barber, active=False)

    assert get_pay_summary(admin, barber)["settings"]["employedTo"] == "2025-03-04"


def test_deactivation_keeps_a_last_day_that_the_admin_entered(admin, barber):
    update_pay_settings(admin, barber, employedTo="2025-03-15")
    set_active(admin, barber, active=False)

    assert pay_period(admin, barber)["netPay"] == 1_500_000


def test_dates_before_the_first_day_earn_nothing(admin, barber):
    update_pay_settings(admin, barber, employedFrom="2025-03-27")

    assert pay_period(admin, barber)["netPay"] == 500_000


def test_removed_last_day_leaves_the_employment_unbounded(admin, barber):
    set_active(admin, barber, active=False)
    update_pay_settings(admin, barber, employedTo=None)

    assert pay_period(admin, barber)["netPay"] == 3_100_000


def test_last_day_before_the_first_is_rejected(admin, barber):
    update_pay_settings(admin, barber, employedFrom="2025-03-10")

    response = admin.patch(f"/staff/{barber.id}/pay-settings", json={"employedTo": "2025-03-09"})

    assert response.json()["code"] == "employment_dates_invalid"


def test_undone_deactivation_costs_no_pay(admin, barber):
    set_active(admin, barber, active=False)
    set_active(admin, barber, active=True)

    assert pay_period(admin, barber)["netPay"] == 3_100_000


def test_dates_between_two_employments_earn_nothing(admin, barber, clock):
    set_active(admin, barber, active=False)
    clock.shift(timedelta(days=11))
    set_active(admin, barber, active=True)

    assert pay_period(admin, barber)["netPay"] == 2_100_000
