"""A second phone's offline opening arrives after the drawer has been counted."""

import pytest

from tests.support.sales import build_shift_opening, close_shift, get_shift, open_shift


@pytest.fixture
def open_shift_at(shop, cashier, get_past_time):
    return lambda hour, **fields: open_shift(
        cashier, shop.branch, openedAt=get_past_time(hour), **fields
    )


@pytest.fixture
def shift(open_shift_at):
    return open_shift_at(10)


def send_merged_opening(cashier, opening):
    """Return the id of the shift into which `opening` is merged."""
    return cashier.post("/shifts/open", json=opening).json()["details"]["shiftId"]


def test_unfinished_opening_joins_the_closed_shift_that_counted_its_cash(
    shop, cashier, shift, open_shift_at, get_past_time
):
    close_shift(cashier, shift, closedAt=get_past_time(12))
    open_shift_at(13)

    opening = build_shift_opening(shop.branch, openedAt=get_past_time(11))

    assert send_merged_opening(cashier, opening) == shift["id"]


def test_repeated_merge_names_the_same_shift_after_its_close(
    shop, admin, cashier, shift, get_past_time
):
    opening = build_shift_opening(shop.branch, openedAt=get_past_time(9))
    send_merged_opening(cashier, opening)

    close_shift(admin, shift, reason="The phone is offline")

    assert send_merged_opening(cashier, opening) == shift["id"]


def test_opening_before_an_admins_close_is_a_new_shift(admin, shift, open_shift_at):
    close_shift(admin, shift, reason="The phone is offline")

    assert open_shift_at(14)["status"] == "open"


@pytest.mark.parametrize("arrival_order", [(9, 13), (13, 9)])
def test_openings_on_either_side_of_a_close_do_not_merge(
    cashier, shift, open_shift_at, get_past_time, arrival_order
):
    close_shift(cashier, shift, closedAt=get_past_time(12))

    shifts = {hour: open_shift_at(hour) for hour in arrival_order}

    statuses = [get_shift(cashier, shifts[hour])["status"] for hour in (9, 13)]
    assert statuses == ["uncounted", "open"]
