"""A 1.0 phone sends a morning shift after the cashier has opened the next one on another phone."""

from datetime import datetime

import pytest

from tests.support.activity import list_flag_types
from tests.support.sales import (
    build_line,
    build_shift_opening,
    close_shift,
    get_shift,
    open_shift,
    record_cash_movement,
    record_sale,
)


@pytest.fixture
def merged_shift(shop, cashier, haircut, barber, get_past_time):
    """Each part has a sale of 50,000. The morning also has a cash out of 5,000."""
    lines = [build_line(haircut, barber)]
    shift = open_shift(cashier, shop.branch, opening_cash=115_000, openedAt=get_past_time(12))
    record_sale(cashier, shift, lines, createdAt=get_past_time(13))
    morning = build_shift_opening(shop.branch, opening_cash=70_000, openedAt=get_past_time(9))
    assert cashier.post("/shifts/open", json=morning).status_code == 409
    record_sale(cashier, shift, lines, createdAt=get_past_time(10))
    record_cash_movement(cashier, shift, amount=5_000, createdAt=get_past_time(10))
    return shift


@pytest.fixture
def close_morning(cashier, merged_shift, get_past_time):
    return lambda: close_shift(
        cashier, merged_shift, counted_cash=115_000, closedAt=get_past_time(11)
    )


def test_morning_closes_as_a_balanced_shift_of_its_own(close_morning):
    morning = close_morning()

    assert morning["openingCash"] == 70_000
    assert (morning["summary"]["salesTotal"], morning["summary"]["cashDifference"]) == (50_000, 0)


def test_later_shift_stays_open_with_its_own_opening_and_sales(
    cashier, merged_shift, close_morning, get_past_time
):
    close_morning()

    shift = get_shift(cashier, merged_shift)
    assert (shift["status"], shift["summary"]["expectedCash"]) == ("open", 165_000)
    assert datetime.fromisoformat(shift["openedAt"]) == get_past_time(12)


def test_repeated_close_returns_the_morning(cashier, merged_shift, close_morning):
    morning = close_morning()

    assert close_morning()["id"] == morning["id"]
    assert get_shift(cashier, merged_shift)["status"] == "open"


def test_separation_leaves_no_difference_flagged(shop, close_morning):
    close_morning()

    assert set(list_flag_types(shop)) <= {"late_entry"}


def test_close_after_the_later_opening_closes_the_merged_shift(
    cashier, merged_shift, get_past_time
):
    shift = close_shift(cashier, merged_shift, counted_cash=165_000, closedAt=get_past_time(17))

    assert (shift["id"], shift["summary"]["cashDifference"]) == (merged_shift["id"], 0)
