"""Two offline devices can each pay the wages of one date."""

import pytest

from tests.support.activity import get_changes, list_flags
from tests.support.corrections import void_cash_movement
from tests.support.payroll import (
    APRIL,
    create_draft,
    pay_period,
    set_pay_rates,
    update_pay_settings,
)
from tests.support.reviews import record_review, upload_review
from tests.support.sales import build_cash_movement


@pytest.fixture(autouse=True)
def _earn_daily_wage(admin, barber, create_sale):
    """The barber is owed 20,000."""
    update_pay_settings(admin, barber, isPaidDaily=True)
    create_sale()


def list_overpayments(shop):
    return [event["amount"] for event in list_flags(shop, type="wage_overpayment")]


def test_second_payout_needs_a_look(shop, record_wage_payout):
    record_wage_payout(amount=20_000)
    payout = record_wage_payout(amount=20_000)

    [event] = list_flags(shop)

    assert (event["recordId"], event["amount"]) == (payout["id"], 20_000)
    assert get_changes(event) == {"barber": (None, "Dimas"), "wageDate": (None, "2025-03-03")}


def test_flag_has_only_the_excess(shop, create_sale, record_wage_payout):
    record_wage_payout(amount=20_000)
    create_sale()
    record_wage_payout(amount=40_000)

    assert list_overpayments(shop) == [20_000]


def test_payouts_that_add_up_to_the_wage_are_not_flagged(shop, record_wage_payout):
    record_wage_payout(amount=15_000)
    record_wage_payout(amount=5_000)

    assert list_overpayments(shop) == []


def test_top_up_is_no_overpayment(shop, admin, barber, attend_day, record_wage_payout):
    set_pay_rates(admin, barber, dailyMinimum=80_000)
    attend_day("2025-03-03")

    record_wage_payout(amount=80_000)

    assert list_overpayments(shop) == []


def test_payout_from_review_counts_once(shop, admin, cashier, barber, shift):
    payout = build_cash_movement(
        shiftId=shift["id"], category="wage_payout", staffId=barber.id, wageDate="2025-03-03"
    )

    record_review(admin, upload_review(cashier, shop.branch, "cash_movement", payout))

    assert list_overpayments(shop) == []


@pytest.mark.parametrize("voided_index", [0, 1])
def test_voiding_either_payout_resolves_the_flag(shop, admin, record_wage_payout, voided_index):
    payouts = [record_wage_payout(amount=20_000) for _ in range(2)]

    void_cash_movement(admin, payouts[voided_index])

    assert list_overpayments(shop) == []


def test_payout_that_arrives_after_the_payslip_needs_a_look(
    shop, admin, barber, record_wage_payout
):
    pay_period(admin, barber)

    record_wage_payout(amount=20_000)

    assert list_overpayments(shop) == [20_000]


def test_overpayment_is_deducted_once(admin, barber, create_sale, record_wage_payout):
    record_wage_payout(amount=20_000)
    record_wage_payout(amount=20_000)
    pay_period(admin, barber)
    create_sale()
    create_sale()

    assert create_draft(admin, barber, APRIL)["breakdown"]["netPay"] == 20_000
