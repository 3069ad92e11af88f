import pytest

from tests.support.corrections import list_expected_cash, void_cash_movement
from tests.support.reports import get_report, list_export_rows
from tests.support.responses import list_all_items, pick_fields
from tests.support.sales import close_shift, get_shift, record_cash_movement


@pytest.fixture
def advance(cashier, shift, barber):
    return record_cash_movement(cashier, shift, category="salary_advance", staffId=barber.id)


def test_open_drawer_gets_the_cash_back(admin, shift, advance):
    void_cash_movement(admin, advance)

    assert list_expected_cash(admin, shift) == [100_000]


def test_closed_shift_is_adjusted(admin, cashier, shift, advance):
    close_shift(cashier, shift, counted_cash=100_000)

    void_cash_movement(admin, advance)

    detail = get_shift(admin, shift)
    assert detail["adjustedSummary"]["cashDifference"] == 0
    assert pick_fields(detail["adjustments"], "kind", "cashAmount") == [
        ("cash_movement_void", 20_000)
    ]


def test_advance_leaves_the_barbers_pay(admin, barber, advance, list_pay_balances):
    void_cash_movement(admin, advance)

    assert list_pay_balances(barber) == [0]
    assert list_all_items(barber, f"/staff/{barber.id}/payouts") == []


@pytest.mark.parametrize("category", ["salary_advance", "tip_payout"])
def test_deducted_payout_is_returned_once(
    admin, cashier, shift, barber, create_sale, pay_today, category
):
    create_sale()
    payout = record_cash_movement(
        cashier, shift, category=category, staffId=barber.id, amount=5_000
    )
    pay_today(barber)

    for _ in range(2):
        void_cash_movement(admin, payout)

    assert pay_today(barber)["netPay"] == 5_000


def test_movement_leaves_the_report_and_the_export(shop, admin, advance):
    void_cash_movement(admin, advance)

    assert get_report(shop)["cashMovements"] == list_export_rows(shop, "cash_movements") == []
