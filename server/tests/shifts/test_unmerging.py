"""A 1.0 phone sends a morning shift after the cashier has opened the next one on another phone."""

from datetime import datetime

import pytest

from tests.support.activity import list_flag_types
from tests.support.responses import get_error
from tests.support.reviews import record_review, upload_review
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


@pytest.fixture
def morning_sale(haircut, barber, merged_shift, get_past_time):
    """The phone keeps the id of the merged shift in an entry that was rejected."""
    return build_sale(merged_shift, [build_line(haircut, barber)], createdAt=get_past_time(10))


def test_review_uploaded_after_the_close_is_recorded_in_the_morning(
    shop, admin, cashier, morning_sale, close_morning
):
    morning = close_morning()

    record_review(admin, upload_review(cashier, shop.branch, "sale", morning_sale))

    assert get_shift(admin, morning)["adjustedSummary"]["salesTotal"] == 100_000


def test_review_uploaded_before_the_close_is_pending_in_the_morning(
    shop, cashier, morning_sale, close_morning
):
    upload_review(cashier, shop.branch, "sale", morning_sale)

    assert close_morning()["pendingReviewAmount"] == 50_000


def test_retried_sale_of_the_morning_is_rejected(cashier, morning_sale, close_morning):
    close_morning()

    assert get_error(cashier.post("/transactions", json=morning_sale)) == (409, "shift_closed")


def test_retried_cash_movement_of_the_morning_is_rejected(
    cashier, merged_shift, close_morning, get_past_time
):
    close_morning()
    movement = build_cash_movement(createdAt=get_past_time(10))

    response = cashier.post(f"/shifts/{merged_shift['id']}/cash-movements", json=movement)

    assert get_error(response) == (409, "shift_closed")
