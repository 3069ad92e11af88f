from datetime import timedelta

from tests.support.corrections import list_expected_cash, void_cash_movement
from tests.support.payroll import APRIL, create_draft, pay_period, set_pay_rates
from tests.support.sales import post_cash_movement, void_sale

TODAY = ("2025-03-03", "2025-03-03")


def test_payout_leaves_the_drawer(cashier, shift, record_wage_payout):
    record_wage_payout(amount=30_000)

    assert list_expected_cash(cashier, shift) == [70_000]


def test_payout_needs_a_recipient(cashier, shift):
    response = post_cash_movement(cashier, shift, category="wage_payout")

    assert response.json()["code"] == "cash_recipient_required"


def test_payslip_lists_the_payout_as_already_paid(
    admin, barber, create_tipped_sale, record_wage_payout
):
    create_tipped_sale()
    record_wage_payout(amount=30_000)

    breakdown = create_draft(admin, barber)["breakdown"]

    assert breakdown["wagePayouts"] == 30_000
    assert (breakdown["netPay"], breakdown["carriedForward"]) == (0, 0)


def test_top_up_paid_before_the_period_is_not_taken_back(
    admin, barber, attend_day, record_wage_payout
):
    set_pay_rates(admin, barber, dailyMinimum=80_000)
    attend_day("2025-03-03")
    record_wage_payout(amount=80_000)

    assert create_draft(admin, barber, APRIL)["breakdown"]["carriedForward"] == 0


def test_payout_after_midnight_belongs_to_the_date_that_it_pays(
    admin, barber, clock, create_sale, record_wage_payout
):
    create_sale()
    clock.shift(timedelta(hours=16))
    record_wage_payout(amount=20_000, wageDate="2025-03-03")

    assert pay_period(admin, barber, TODAY)["netPay"] == 0


def test_payout_cannot_pay_a_future_date(record_wage_payout):
    assert record_wage_payout(wageDate="2030-01-01")["wageDate"] == "2025-03-03"


def test_void_after_the_payout_is_owed_back(admin, barber, create_sale, record_wage_payout):
    sale = create_sale()
    record_wage_payout(amount=20_000)
    void_sale(admin, sale)

    assert create_draft(admin, barber)["breakdown"]["carriedForward"] == 20_000


def test_second_payout_by_an_offline_device_is_owed_back(
    admin, barber, create_sale, record_wage_payout
):
    create_sale()
    record_wage_payout(amount=20_000)
    record_wage_payout(amount=20_000)

    assert create_draft(admin, barber)["breakdown"]["carriedForward"] == 20_000


def test_payout_voided_after_its_payslip_is_paid_by_the_next(
    admin, barber, create_sale, record_wage_payout
):
    create_sale()
    payout = record_wage_payout(amount=20_000)
    pay_period(admin, barber)

    void_cash_movement(admin, payout)

    assert pay_period(admin, barber, APRIL)["netPay"] == 20_000
