from datetime import timedelta

import pytest

from klimis.branches.models import Branch
from tests.support.attendance import BRANCH_COORDINATES, record_work_period
from tests.support.payroll import (
    APRIL,
    FEBRUARY,
    MARCH,
    create_draft,
    pay_period,
    post_payment,
    set_pay_rates,
)
from tests.support.statements import record_read_row_counts


@pytest.fixture
def attend_days(shop, barber, clock):
    """Return a function that works `day_count` days from today, each in two work periods."""
    shop.update_record(Branch, shop.branch.id, **BRANCH_COORDINATES)

    def record_days(day_count):
        for _ in range(day_count):
            record_work_period(barber, shop.branch, clock, hours=4)
            record_work_period(barber, shop.branch, clock, hours=4)
            clock.shift(timedelta(hours=16))

    return record_days


@pytest.mark.parametrize("period", [FEBRUARY, MARCH, APRIL])
def test_calendar_month_pays_the_whole_base_pay(admin, barber, period):
    set_pay_rates(admin, barber, monthly_base_pay=1_000_000)

    assert pay_period(admin, barber, period)["netPay"] == 1_000_000


def test_base_pay_is_prorated_by_day_and_rounded_half_up(admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=600_000)

    assert pay_period(admin, barber, ("2025-03-01", "2025-03-09"))["netPay"] == 174_194


def test_overlapping_periods_pay_exactly_one_base_pay(admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=1_000_000)
    periods = [("2025-03-01", "2025-03-10"), ("2025-03-08", "2025-03-20"), MARCH, MARCH]

    assert sum(pay_period(admin, barber, period)["netPay"] for period in periods) == 1_000_000


def test_base_pay_stays_payable_after_a_payslip_without_a_rate(admin, barber):
    pay_period(admin, barber)
    set_pay_rates(admin, barber, monthly_base_pay=1_000_000)

    assert pay_period(admin, barber)["netPay"] == 1_000_000


def test_allowance_is_paid_once_per_attended_date(admin, barber, attend_days):
    set_pay_rates(admin, barber, daily_allowance=25_000)
    attend_days(3)

    breakdown = pay_period(admin, barber)["breakdown"]

    assert (breakdown["allowanceDayCount"], breakdown["allowance"]) == (3, 75_000)


def test_overlapping_period_pays_only_the_remaining_allowance(admin, barber, attend_days):
    set_pay_rates(admin, barber, daily_allowance=25_000)
    attend_days(3)
    pay_period(admin, barber, ("2025-03-01", "2025-03-04"))

    assert pay_period(admin, barber)["netPay"] == 25_000


def test_days_attended_after_an_early_payment_carry_into_the_next(admin, barber, attend_days):
    set_pay_rates(admin, barber, daily_allowance=25_000)
    attend_days(1)
    pay_period(admin, barber)
    attend_days(2)

    assert pay_period(admin, barber, APRIL)["netPay"] == 50_000


def test_new_allowance_does_not_apply_to_earlier_periods(admin, barber, attend_days):
    attend_days(2)
    pay_period(admin, barber)
    set_pay_rates(admin, barber, daily_allowance=25_000)

    assert pay_period(admin, barber, APRIL)["netPay"] == 0


def test_payment_reads_no_attendance_of_paid_periods(app, admin, barber, attend_day):
    set_pay_rates(admin, barber, daily_allowance=25_000, dailyMinimum=80_000)
    for day in range(10, 20):
        attend_day(f"2025-02-{day}")
    pay_period(admin, barber, FEBRUARY)
    draft = create_draft(admin, barber)

    with record_read_row_counts(app, "attendance") as row_counts:
        post_payment(admin, draft).raise_for_status()

    # The planner can read a row to find the end of an index.
    assert sum(row_counts) < 10
