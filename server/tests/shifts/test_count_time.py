"""Expected cash covers what happened up to the latest count."""

from datetime import datetime

import pytest

from tests.support.sales import (
    build_cash_movement,
    close_shift,
    get_shift,
    open_shift,
    void_sale,
)


@pytest.fixture
def shift(shop, cashier, get_past_time):
    return open_shift(cashier, shop.branch, openedAt=get_past_time(9))


def test_sale_made_after_the_count_keeps_the_difference(
    cashier, shift, build_haircut_sale, record_entry, get_past_time
):
    close_shift(cashier, shift, closedAt=get_past_time(17))

    record_entry("sale", build_haircut_sale(createdAt=get_past_time(18)))

    summary = get_shift(cashier, shift)["adjustedSummary"]
    assert (summary["salesTotal"], summary["cashDifference"]) == (50_000, 0)


def test_cash_movement_made_after_the_count_is_listed_outside_the_drawer(
    cashier, shift, record_entry, get_past_time
):
    close_shift(cashier, shift, closedAt=get_past_time(17))
    expense = build_cash_movement(shiftId=shift["id"], createdAt=get_past_time(18))

    record_entry("cash_movement", expense)

    stored_shift = get_shift(cashier, shift)
    [adjustment] = stored_shift["adjustments"]
    assert (adjustment["cashAmount"], adjustment["cashAfterCount"]) == (0, -20_000)
    assert stored_shift["adjustedSummary"]["cashDifference"] == 0


def test_late_close_does_not_expect_a_second_devices_later_sale(
    cashier, shift, create_sale, get_past_time
):
    create_sale(createdAt=get_past_time(18))

    closed_shift = close_shift(cashier, shift, closedAt=get_past_time(17))

    assert closed_shift["summary"]["cashDifference"] == 0
    assert [row["cashAfterCount"] for row in closed_shift["adjustments"]] == [50_000]


def test_close_dated_before_the_opening_counts_every_entry(
    cashier, shift, create_sale, get_past_time
):
    create_sale(createdAt=get_past_time(10))

    closed_shift = close_shift(cashier, shift, counted_cash=150_000, closedAt=get_past_time(8))

    assert closed_shift["summary"]["cashDifference"] == 0


@pytest.mark.parametrize(("recount_hour", "expected_difference"), [(19, -1_000), (16, 0)])
def test_count_that_was_made_last_applies(
    cashier,
    shift,
    build_haircut_sale,
    record_entry,
    get_past_time,
    recount_hour,
    expected_difference,
):
    close_shift(cashier, shift, counted_cash=100_000, closedAt=get_past_time(17))
    record_entry("sale", build_haircut_sale(createdAt=get_past_time(18)))
    recount = {"countedCash": 149_000, "closedAt": get_past_time(recount_hour)}

    record_entry("close_shift", recount | {"shiftId": shift["id"]})

    stored_shift = get_shift(cashier, shift)
    assert stored_shift["countedCash"] == 100_000
    assert stored_shift["adjustedSummary"]["cashDifference"] == expected_difference


def test_recount_adds_the_cash_that_the_closing_count_excluded(
    cashier, shift, create_sale, record_entry, get_past_time
):
    create_sale(createdAt=get_past_time(18))
    close_shift(cashier, shift, closedAt=get_past_time(17))
    recount = {"shiftId": shift["id"], "countedCash": 150_000, "closedAt": get_past_time(19)}

    record_entry("close_shift", recount)

    [adjustment] = get_shift(cashier, shift)["adjustments"]
    assert (adjustment["isLatestCount"], adjustment["cashAmount"]) == (True, 50_000)


def test_hand_back_after_an_offline_count_keeps_the_difference(
    admin, cashier, shift, create_sale, get_past_time
):
    void_sale(admin, create_sale(createdAt=get_past_time(10)))

    closed_shift = close_shift(cashier, shift, counted_cash=150_000, closedAt=get_past_time(17))

    assert closed_shift["summary"]["cashDifference"] == 0
    assert [row["cashAfterCount"] for row in closed_shift["adjustments"]] == [-50_000]


def test_close_at_the_replaced_time_of_a_sale_counts_it(cashier, shift, create_sale, get_past_time):
    sale = create_sale(createdAt=get_past_time(10, days_ago=-1))
    device_time = datetime.fromisoformat(sale["createdAt"]).isoformat(timespec="milliseconds")

    closed_shift = close_shift(cashier, shift, counted_cash=150_000, closedAt=device_time)

    assert closed_shift["summary"]["cashDifference"] == 0


def test_rejected_sale_from_a_fast_clock_precedes_the_count(
    cashier, shift, build_haircut_sale, record_entry, get_past_time
):
    tomorrow = get_past_time(10, days_ago=-1)
    close_shift(cashier, shift, counted_cash=150_000, closedAt=tomorrow)

    record_entry("sale", build_haircut_sale(createdAt=tomorrow))

    assert get_shift(cashier, shift)["adjustedSummary"]["cashDifference"] == 0


def test_rejected_cash_movement_from_a_fast_clock_precedes_the_count(
    cashier, shift, record_entry, get_past_time
):
    tomorrow = get_past_time(10, days_ago=-1)
    close_shift(cashier, shift, counted_cash=80_000, closedAt=tomorrow)

    record_entry("cash_movement", build_cash_movement(shiftId=shift["id"], createdAt=tomorrow))

    assert get_shift(cashier, shift)["adjustedSummary"]["cashDifference"] == 0


def test_sale_from_a_fast_clock_follows_an_admins_count(
    admin, shift, build_haircut_sale, record_entry, get_past_time
):
    close_shift(admin, shift, reason="The phone is offline")

    record_entry("sale", build_haircut_sale(createdAt=get_past_time(10, days_ago=-1)))

    assert get_shift(admin, shift)["adjustedSummary"]["cashDifference"] == 0


def test_recount_from_a_fast_clock_follows_the_count(cashier, shift, record_entry, get_past_time):
    close_shift(cashier, shift, counted_cash=100_000, closedAt=get_past_time(17))
    recount = {"countedCash": 99_000, "closedAt": get_past_time(10, days_ago=-1)}

    record_entry("close_shift", recount | {"shiftId": shift["id"]})

    assert get_shift(cashier, shift)["adjustedSummary"]["cashDifference"] == -1_000


def test_sale_made_and_voided_after_the_count_lists_both_moves(
    admin, cashier, shift, create_sale, get_past_time
):
    void_sale(admin, create_sale(createdAt=get_past_time(18)))

    closed_shift = close_shift(cashier, shift, closedAt=get_past_time(17))

    assert [row["cashAfterCount"] for row in closed_shift["adjustments"]] == [50_000, -50_000]


@pytest.mark.parametrize(("closing_hour", "recount_hour"), [(14, 20), (20, 14)])
def test_count_made_during_the_next_shift_does_not_apply(
    shop, cashier, shift, record_entry, get_past_time, closing_hour, recount_hour
):
    counts = {14: 100_000, 20: 450_000}
    close_shift(
        shop.admin,
        shift,
        counted_cash=counts[closing_hour],
        closedAt=get_past_time(closing_hour),
        reason="The phone is offline",
    )
    open_shift(cashier, shop.branch, openedAt=get_past_time(15))
    recount = {"countedCash": counts[recount_hour], "closedAt": get_past_time(recount_hour)}

    record_entry("close_shift", recount | {"shiftId": shift["id"]})

    assert get_shift(cashier, shift)["adjustedSummary"]["cashDifference"] == 0
