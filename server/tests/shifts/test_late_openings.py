"""One cashier on two phones: phone A's offline shift arrives after phone B has opened one."""

from datetime import datetime

import pytest

from tests.support.responses import get_error, get_success_body
from tests.support.sales import (
    build_line,
    build_shift_opening,
    close_shift,
    get_shift,
    open_shift,
    record_cash_movement,
    record_sale,
)


def list_statuses(member, *shifts):
    return [get_shift(member, shift)["status"] for shift in shifts]


@pytest.fixture
def post_opening(shop, cashier):
    return lambda **fields: cashier.post(
        "/shifts/open", json=build_shift_opening(shop.branch, **fields)
    )


@pytest.fixture
def noon_shift(shop, cashier, get_past_time):
    """Open since noon yesterday, with 100,000."""
    return open_shift(cashier, shop.branch, openedAt=get_past_time(12))


@pytest.mark.parametrize("sends_closing_time", [True, False], ids=["current app", "release 1.0"])
def test_yesterdays_shift_is_stored_balanced_beside_todays(
    shop, cashier, shift, haircut, barber, get_past_time, sends_closing_time
):
    closed_at = get_past_time(17)
    times = {"openedAt": get_past_time(9), "closedAt": closed_at if sends_closing_time else None}

    late_shift = open_shift(cashier, shop.branch, opening_cash=70_000, **times)
    record_sale(cashier, late_shift, [build_line(haircut, barber)], createdAt=get_past_time(10))
    record_cash_movement(cashier, late_shift, amount=5_000, createdAt=get_past_time(11))
    closed_shift = close_shift(cashier, late_shift, counted_cash=115_000, closedAt=closed_at)

    assert closed_shift["summary"]["cashDifference"] == 0
    assert list_statuses(cashier, late_shift, shift) == ["closed", "open"]


def test_other_phone_never_pulls_a_finished_shift_as_open(cashier, post_opening, get_past_time):
    post_opening(openedAt=get_past_time(9), closedAt=get_past_time(17))

    [pulled_shift] = get_success_body(cashier.get("/sync"))["shifts"]

    assert (pulled_shift["status"], pulled_shift["countedCash"]) == ("uncounted", None)


def test_uncounted_shift_does_not_block_an_opening(post_opening, get_past_time):
    post_opening(openedAt=get_past_time(9), closedAt=get_past_time(11))

    assert post_opening(openedAt=get_past_time(12)).json()["status"] == "open"


def test_shift_that_ended_earlier_that_day_is_not_merged(
    cashier, noon_shift, post_opening, get_past_time
):
    response = post_opening(openedAt=get_past_time(9), closedAt=get_past_time(11))

    assert list_statuses(cashier, response.json(), noon_shift) == ["uncounted", "open"]


def test_shift_that_overlaps_a_closed_one_is_stored_on_its_own(
    cashier, noon_shift, post_opening, get_past_time
):
    closed_shift = close_shift(cashier, noon_shift, closedAt=get_past_time(18))

    response = post_opening(openedAt=get_past_time(9), closedAt=get_past_time(17))

    assert (response.status_code, get_shift(cashier, noon_shift)) == (201, closed_shift)


def test_todays_opening_leaves_yesterdays_open_shift_uncounted(cashier, noon_shift, post_opening):
    response = post_opening()

    assert list_statuses(cashier, noon_shift, response.json()) == ["uncounted", "open"]


def test_yesterdays_queued_close_does_not_close_todays_shift(
    cashier, noon_shift, post_opening, get_past_time
):
    todays_shift = post_opening(opening_cash=230_000).json()

    closed_shift = close_shift(cashier, noon_shift, closedAt=get_past_time(17))

    assert closed_shift["summary"]["cashDifference"] == 0
    assert get_shift(cashier, todays_shift)["status"] == "open"


@pytest.mark.parametrize(
    ("opening_hour", "expected_hour", "expected_cash"), [(9, 9, 70_000), (14, 12, 100_000)]
)
def test_merge_keeps_the_earlier_opening(
    cashier, noon_shift, post_opening, get_past_time, opening_hour, expected_hour, expected_cash
):
    response = post_opening(
        opening_cash=70_000, openedAt=get_past_time(opening_hour), closedAt=get_past_time(17)
    )

    merged_shift = get_shift(cashier, noon_shift)
    assert get_error(response) == (409, "shift_already_open")
    assert response.json()["details"]["openingCash"] == merged_shift["openingCash"] == expected_cash
    assert datetime.fromisoformat(merged_shift["openedAt"]) == get_past_time(expected_hour)


def test_sale_of_a_merged_shift_keeps_its_time(
    cashier, noon_shift, haircut, barber, post_opening, get_past_time
):
    post_opening(openedAt=get_past_time(9))
    lines = [build_line(haircut, barber)]

    sale = record_sale(cashier, noon_shift, lines, createdAt=get_past_time(10))

    assert datetime.fromisoformat(sale["createdAt"]) == get_past_time(10)
