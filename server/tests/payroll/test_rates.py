from tests.support.payroll import (
    APRIL,
    FEBRUARY,
    create_draft,
    get_pay_summary,
    pay_period,
    set_pay_rates,
)


def test_update_of_one_rate_keeps_the_other(admin, barber):
    admin.patch(f"/staff/{barber.id}/pay-rates", json={"monthlyBasePay": 1_500_000})

    admin.patch(f"/staff/{barber.id}/pay-rates", json={"dailyAllowance": 25_000})

    rates = admin.get(f"/staff/{barber.id}/pay").json()["rates"]
    assert rates == {"monthlyBasePay": 1_500_000, "dailyAllowance": 25_000, "dailyMinimum": 0}


def test_raise_leaves_earlier_months_at_the_old_rate(admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=2_000_000)
    set_pay_rates(admin, barber, monthly_base_pay=3_000_000)

    assert pay_period(admin, barber, FEBRUARY)["netPay"] == 2_000_000
    assert pay_period(admin, barber, APRIL)["netPay"] == 3_000_000


def test_raise_within_a_period_pays_each_date_its_rate(admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=3_100_000)
    set_pay_rates(admin, barber, monthly_base_pay=6_200_000, effectiveFrom="2025-03-22")

    breakdown = create_draft(admin, barber)["breakdown"]

    assert breakdown["basePay"] == 21 * 100_000 + 10 * 200_000
    assert breakdown["hasBasePayChange"]


def test_first_rates_with_a_date_pay_nothing_before_it(admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=3_100_000, effectiveFrom="2025-03-22")

    assert pay_period(admin, barber)["netPay"] == 1_000_000


def test_backdated_rates_end_at_the_next_change(admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=3_000_000, effectiveFrom="2025-03-01")
    set_pay_rates(admin, barber, monthly_base_pay=2_000_000, effectiveFrom="2025-02-01")

    assert pay_period(admin, barber)["netPay"] == 3_000_000


def test_rates_with_the_same_date_correct_a_mistake(admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=200_000)
    [entry] = get_pay_summary(admin, barber)["rateHistory"]

    set_pay_rates(admin, barber, monthly_base_pay=2_000_000, effectiveFrom=entry["effectiveFrom"])

    assert pay_period(admin, barber, FEBRUARY)["netPay"] == 2_000_000


def test_scheduled_raise_is_not_yet_the_current_rate(admin, barber):
    set_pay_rates(admin, barber, monthly_base_pay=2_000_000)
    set_pay_rates(admin, barber, monthly_base_pay=3_000_000, effectiveFrom="2025-04-01")

    assert get_pay_summary(barber, barber)["rates"]["monthlyBasePay"] == 2_000_000


def test_request_of_release_1_0_keeps_the_daily_minimum(admin, barber):
    set_pay_rates(admin, barber, dailyMinimum=80_000)

    set_pay_rates(admin, barber, daily_allowance=20_000)

    assert get_pay_summary(admin, barber)["rates"]["dailyMinimum"] == 80_000


def test_allowance_follows_the_rate_of_each_date(admin, barber, attend_day):
    set_pay_rates(admin, barber, daily_allowance=20_000)
    set_pay_rates(admin, barber, daily_allowance=25_000)
    attend_day("2025-03-02")
    attend_day("2025-03-03")

    assert pay_period(admin, barber)["netPay"] == 45_000
