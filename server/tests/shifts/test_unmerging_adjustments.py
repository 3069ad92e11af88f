"""A merged evening closes and is adjusted before the close of a 1.0 phone's morning arrives."""

import pytest

from klimis.roles import Role
from tests.support.activity import list_flag_types
from tests.support.corrections import change_barber, correct_sale, void_cash_movement
from tests.support.responses import pick_fields
from tests.support.sales import (
    build_cash_movement,
    build_line,
    build_sale,
    build_shift_opening,
    close_shift,
    get_shift,
    open_shift,
    record_cash_movement,
    record_sale,
    void_sale,
)


@pytest.fixture
def lines(haircut, barber):
    return [build_line(haircut, barber)]


@pytest.fixture
def evening(shop, cashier, lines, get_past_time):
    """Opened with 300,000. A morning with one sale is merged into it."""
    shift = open_shift(cashier, shop.branch, opening_cash=300_000, openedAt=get_past_time(15))
    morning = build_shift_opening(shop.branch, opening_cash=70_000, openedAt=get_past_time(7))
    assert cashier.post("/shifts/open", json=morning).status_code == 409
    record_sale(cashier, shift, lines, createdAt=get_past_time(8))
    return shift


@pytest.fixture
def sale(cashier, evening, lines, get_past_time):
    """The evening's cash sale of 50,000."""
    return record_sale(cashier, evening, lines, createdAt=get_past_time(16))


@pytest.fixture
def close_evening(cashier, evening, get_past_time):
    return lambda counted_cash=300_000: close_shift(
        cashier, evening, counted_cash=counted_cash, closedAt=get_past_time(17)
    )


@pytest.fixture
def separate_evening(cashier, evening, get_past_time):
    """Return a function that closes the morning, and gives the evening."""

    def close_morning():
        close_shift(cashier, evening, counted_cash=120_000, closedAt=get_past_time(9))
        return get_shift(cashier, evening)

    return close_morning


def list_figures(shift):
    """Return the sales and the difference, at closing and adjusted."""
    return pick_fields([shift["summary"], shift["adjustedSummary"]], "salesTotal", "cashDifference")


def list_adjustments(shift):
    return pick_fields(shift["adjustments"], "kind", "cashAmount")


def test_void_stays_an_adjustment(admin, sale, close_evening, separate_evening):
    close_evening()
    void_sale(admin, sale, wasMoneyReceived=False)

    shift = separate_evening()

    assert list_figures(shift) == [(50_000, -50_000), (0, 0)]
    assert list_adjustments(shift) == [("void", -50_000)]


def test_adjusted_difference_is_not_flagged(shop, admin, sale, close_evening, separate_evening):
    close_evening()
    void_sale(admin, sale, wasMoneyReceived=False)

    separate_evening()

    assert "drawer_difference" not in list_flag_types(shop)


def test_payment_correction_stays_an_adjustment(admin, sale, close_evening, separate_evening):
    close_evening()
    correct_sale(admin, sale, method="qris")

    shift = separate_evening()

    assert list_figures(shift) == [(50_000, -50_000), (50_000, 0)]
    assert list_adjustments(shift) == [("correction", -50_000)]


def test_closing_commission_keeps_its_barber(
    shop, admin, barber, sale, close_evening, separate_evening
):
    close_evening()
    change_barber(admin, sale, shop.add_member(Role.BARBER, name="Joko"))

    [commission] = separate_evening()["summary"]["commissions"]

    assert commission["barberId"] == str(barber.id)
    assert commission["amount"] == sale["lines"][0]["commissionAmount"]


def test_reviewed_sale_stays_an_adjustment(
    evening, lines, close_evening, record_entry, separate_evening, get_past_time
):
    close_evening(counted_cash=350_000)
    record_entry("sale", build_sale(evening, lines, createdAt=get_past_time(16)))

    shift = separate_evening()

    assert list_figures(shift) == [(0, 50_000), (50_000, 0)]
    assert list_adjustments(shift) == [("sale", 50_000)]


def test_voided_cash_out_stays_an_adjustment(
    admin, cashier, evening, close_evening, separate_evening, get_past_time
):
    movement = record_cash_movement(cashier, evening, amount=20_000, createdAt=get_past_time(16))
    close_evening()
    void_cash_movement(admin, movement)

    shift = separate_evening()

    assert list_figures(shift) == [(0, 20_000), (0, 0)]
    assert list_adjustments(shift) == [("cash_movement_void", 20_000)]


def test_closing_figures_keep_the_time_of_the_first_count(
    evening, close_evening, record_entry, separate_evening, get_past_time
):
    close_evening()
    movement = build_cash_movement(amount=50_000, createdAt=get_past_time(18))
    record_entry("cash_movement", movement | {"shiftId": evening["id"]})
    recount = {"countedCash": 250_000, "closedAt": get_past_time(19)}
    record_entry("close_shift", recount | {"shiftId": evening["id"]})

    shift = separate_evening()

    assert list_figures(shift) == [(0, 0), (0, 0)]
    assert list_adjustments(shift) == [("cash_movement", -50_000), ("recount", 0)]
