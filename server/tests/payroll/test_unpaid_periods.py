import pytest

from tests.support.payroll import get_pay_summary, pay_period, set_pay_rates, update_pay_settings


@pytest.fixture
def skip_new_year(admin, barber):
    def pay_around_gap():
        pay_period(admin, barber, ("2024-12-01", "2024-12-31"))
        pay_period(admin, barber, ("2025-01-04", "2025-01-10"))

    return pay_around_gap


def list_unpaid_periods(payee):
    periods = get_pay_summary(payee, payee)["unpaidPeriods"]
    return [(period["periodFrom"], period["periodTo"]) for period in periods]


def test_skipped_dates_are_named_as_unpaid(admin, barber, skip_new_year):
    set_pay_rates(admin, barber, monthly_base_pay=3_100_000)
    skip_new_year()

    assert list_unpaid_periods(barber) == [("2025-01-01", "2025-01-03")]


def test_payslip_for_the_skipped_dates_closes_the_gap(admin, barber, skip_new_year):
    set_pay_rates(admin, barber, monthly_base_pay=3_100_000)
    skip_new_year()

    assert pay_period(admin, barber, *list_unpaid_periods(barber))["netPay"] == 300_000
    assert list_unpaid_periods(barber) == []


def test_gap_ends_with_the_employment(admin, barber, skip_new_year):
    set_pay_rates(admin, barber, monthly_base_pay=3_100_000)
    update_pay_settings(admin, barber, employedTo="2025-01-02")
    skip_new_year()

    assert list_unpaid_periods(barber) == [("2025-01-01", "2025-01-02")]


def test_days_off_without_base_pay_are_not_unpaid(admin, barber, skip_new_year):
    set_pay_rates(admin, barber, daily_allowance=20_000)
    skip_new_year()

    assert list_unpaid_periods(barber) == []


def test_gap_with_an_unpaid_allowance_is_named(admin, barber, skip_new_year, attend_day):
    set_pay_rates(admin, barber, daily_allowance=20_000)
    attend_day("2025-01-02")
    skip_new_year()

    assert list_unpaid_periods(barber) == [("2025-01-01", "2025-01-03")]
