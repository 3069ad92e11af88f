"""Cash outs that another line of the profit may already count."""

from datetime import timedelta
from functools import partial

import pytest

from klimis.clock import get_current_time
from tests.support.corrections import refund_items
from tests.support.payroll import pay_period
from tests.support.profit import get_profit, list_expenses, put_expense_category
from tests.support.responses import list_values
from tests.support.sales import (
    build_line,
    close_shift,
    open_shift,
    record_cash_movement,
    record_sale,
    void_sale,
)


@pytest.fixture
def record_cash_out(cashier, shift):
    return partial(record_cash_movement, cashier, shift)


@pytest.fixture
def closed_sale(cashier, shift, create_sale):
    sale = create_sale()
    close_shift(cashier, shift, counted_cash=150_000)
    return sale


@pytest.fixture
def next_shift(shop, cashier, closed_sale):
    return open_shift(cashier, shop.branch)


@pytest.fixture
def record_refund(cashier, next_shift):
    return partial(record_cash_movement, cashier, next_shift, category="refund", amount=50_000)


def test_refund_cash_out_is_an_expense(shop, record_refund):
    record_refund()

    assert get_profit(shop)["expenses"] == [{"category": "refund", "amount": 50_000}]


def test_refund_of_a_voided_sale_is_not_counted_again(shop, admin, closed_sale, record_refund):
    void_sale(admin, closed_sale)
    record_refund()

    assert get_profit(shop)["profit"] == 0
    assert list_values(list_expenses(shop), "category") == ["voided_sale"]


def test_refund_of_a_sale_voided_in_an_uncounted_shift_is_not_counted_again(
    shop, admin, cashier, haircut, barber
):
    yesterday = get_current_time() - timedelta(days=1)
    uncounted_shift = open_shift(cashier, shop.branch, openedAt=yesterday)
    sale = record_sale(cashier, uncounted_shift, [build_line(haircut, barber)])
    todays_shift = open_shift(cashier, shop.branch)

    void_sale(admin, sale)
    record_cash_movement(cashier, todays_shift, category="refund", amount=50_000)

    assert get_profit(shop)["expenseTotal"] == 0


def test_cash_refund_of_a_voided_qris_sale_is_not_counted_again(
    shop, admin, create_sale, record_cash_out
):
    void_sale(admin, create_sale(method="qris"))
    record_cash_out(category="refund", amount=50_000)

    assert get_profit(shop)["expenseTotal"] == 0


def test_cash_sale_voided_in_its_open_shift_explains_no_refund(
    shop, admin, create_sale, record_cash_out
):
    void_sale(admin, create_sale())
    record_cash_out(category="refund", amount=50_000)

    assert get_profit(shop)["expenseTotal"] == 50_000


def test_voided_sale_explains_only_one_refund(shop, admin, closed_sale, record_refund):
    void_sale(admin, closed_sale)
    record_refund()
    record_refund()

    assert get_profit(shop)["expenseTotal"] == 50_000


def test_void_that_a_drawer_handed_back_explains_no_refund(
    shop, admin, closed_sale, next_shift, record_refund
):
    void_sale(admin, closed_sale, shiftId=next_shift["id"])
    record_refund()

    assert get_profit(shop)["expenseTotal"] == 50_000


@pytest.mark.parametrize("category", ["refund", "voided_sale"])
@pytest.mark.parametrize("index", [0, 1])
def test_voided_sale_explains_one_of_two_refunds_whichever_the_admin_categorizes(
    shop, admin, closed_sale, record_refund, category, index
):
    void_sale(admin, closed_sale)
    movements = [record_refund(), record_refund()]

    put_expense_category(admin, movements[index], category)

    assert get_profit(shop)["expenseTotal"] == 50_000


@pytest.mark.parametrize(("amount", "expected_total"), [(50_000, 0), (100_000, 100_000)])
def test_voided_sale_explains_only_what_its_refunds_left(
    shop, admin, cashier, shift, haircut, barber, create_sale, amount, expected_total
):
    sale = create_sale(lines=[build_line(haircut, barber, qty=2)])
    refund_items(admin, sale)
    close_shift(cashier, shift)
    void_sale(admin, sale)

    record_cash_movement(
        cashier, open_shift(cashier, shop.branch), category="refund", amount=amount
    )

    assert get_profit(shop)["expenseTotal"] == expected_total


def test_admin_assigns_a_refund_to_a_voided_sale(shop, admin, record_refund):
    put_expense_category(admin, record_refund(amount=45_000), "voided_sale")

    assert get_profit(shop)["expenseTotal"] == 0


@pytest.mark.parametrize(
    ("note", "expected_count"),
    [("Gaji Dimas", 1), ("bayar upah", 1), ("Wages, March", 1), ("Sewage", 0), ("Gergaji", 0)],
)
def test_note_marks_an_expense_as_suspected_wages(shop, record_cash_out, note, expected_count):
    record_cash_out(note=note)

    assert len(get_profit(shop)["suspectedWages"]) == expected_count


def test_amount_of_a_payslip_is_suspected(shop, admin, barber, create_sale, record_cash_out):
    create_sale()
    pay_period(admin, barber, (str(shop.today), str(shop.today)))
    movement = record_cash_out(amount=20_000)
    record_cash_out(amount=21_000)

    assert list_values(get_profit(shop)["suspectedWages"], "id") == [movement["id"]]


def test_suspected_wages_count_until_an_admin_decides(shop, record_cash_out):
    record_cash_out(note="Gaji Dimas", amount=70_000)

    assert get_profit(shop)["expenseTotal"] == 70_000


@pytest.mark.parametrize("category", ["wages", "other"])
def test_decided_expense_is_no_longer_suspected(shop, admin, record_cash_out, category):
    put_expense_category(admin, record_cash_out(note="Gaji Dimas"), category)

    assert get_profit(shop)["suspectedWages"] == []
