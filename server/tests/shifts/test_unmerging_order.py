"""Two 1.0 phones each merge a finished shift into a third, and the closes arrive in any order."""

from dataclasses import dataclass, replace
from itertools import permutations
from uuid import UUID

import pytest
from sqlalchemy import func, select

from klimis.shifts.models import Shift
from tests.support.activity import list_flag_types
from tests.support.responses import get_success_body, pick_fields
from tests.support.sales import (
    build_cash_movement,
    build_shift_opening,
    close_shift,
    get_shift,
    open_shift,
    record_cash_movement,
)


@dataclass(frozen=True)
class Period:
    opening_hour: int
    closing_hour: int
    opening_cash: int
    cash_out: int

    @property
    def counted_cash(self):
        return self.opening_cash - self.cash_out


MORNING = Period(opening_hour=7, closing_hour=9, opening_cash=70_000, cash_out=1_000)
NOON = Period(opening_hour=11, closing_hour=13, opening_cash=150_000, cash_out=2_000)
EVENING = Period(opening_hour=15, closing_hour=17, opening_cash=300_000, cash_out=4_000)
# The opening cash, the cash out and the difference of each.
SEPARATED_SHIFTS = [(70_000, 1_000, 0), (150_000, 2_000, 0), (300_000, 4_000, 0)]


@pytest.fixture
def evening_shift(shop, cashier, get_past_time):
    opened_at = get_past_time(EVENING.opening_hour)
    shift = open_shift(cashier, shop.branch, opening_cash=EVENING.opening_cash, openedAt=opened_at)
    record_cash_movement(cashier, shift, amount=EVENING.cash_out, createdAt=opened_at)
    return shift


@pytest.fixture
def merge_opening(shop, cashier, evening_shift, get_past_time):
    def post_opening(period):
        opened_at = get_past_time(period.opening_hour)
        body = build_shift_opening(shop.branch, openingCash=period.opening_cash, openedAt=opened_at)
        response = cashier.post("/shifts/open", json=body)
        assert response.json()["details"]["shiftId"] == evening_shift["id"]

    return post_opening


@pytest.fixture
def merge_periods(cashier, evening_shift, merge_opening, get_past_time):
    def send_entries(*periods):
        for period in periods:
            merge_opening(period)
            opened_at = get_past_time(period.opening_hour)
            record_cash_movement(
                cashier, evening_shift, amount=period.cash_out, createdAt=opened_at
            )

    return send_entries


@pytest.fixture
def close_periods(cashier, evening_shift, get_past_time):
    """Every phone names the merged shift."""

    def send_closes(*periods):
        for period in periods:
            fields = {"countedCash": period.counted_cash}
            close_shift(
                cashier, evening_shift, closedAt=get_past_time(period.closing_hour), **fields
            )

    return send_closes


@pytest.fixture
def list_closed_figures(admin):
    def list_figures(summary_field="summary"):
        shifts = get_success_body(admin.get("/shifts", params={"status": "closed"}))["items"]
        rows = [shift | shift[summary_field] for shift in reversed(shifts)]
        return pick_fields(rows, "openingCash", "cashOutTotal", "cashDifference")

    return list_figures


@pytest.mark.parametrize("closing_order", list(permutations([MORNING, NOON, EVENING])))
def test_closes_in_any_order_give_three_balanced_shifts(
    merge_periods, close_periods, list_closed_figures, closing_order
):
    merge_periods(MORNING, NOON)

    close_periods(*closing_order)

    assert list_closed_figures() == SEPARATED_SHIFTS


def test_openings_can_arrive_latest_first(merge_periods, close_periods, list_closed_figures):
    merge_periods(NOON, MORNING)

    close_periods(MORNING, NOON, EVENING)

    assert list_closed_figures() == SEPARATED_SHIFTS


def test_repeated_openings_and_closes_change_nothing(
    merge_opening, merge_periods, close_periods, list_closed_figures
):
    merge_periods(MORNING, NOON)
    merge_opening(MORNING)
    merge_opening(NOON)

    close_periods(NOON, NOON, MORNING, EVENING, MORNING, NOON, EVENING)

    assert list_closed_figures() == SEPARATED_SHIFTS


def test_closes_separate_a_shift_that_the_next_day_left_uncounted(
    shop, cashier, merge_periods, close_periods, list_closed_figures
):
    merge_periods(MORNING, NOON)
    open_shift(cashier, shop.branch)

    close_periods(NOON, MORNING, EVENING)

    assert list_closed_figures() == SEPARATED_SHIFTS


def test_shared_shift_is_separated_after_its_close(
    shop, admin, merge_periods, close_periods, list_closed_figures
):
    admin.patch(f"/branches/{shop.branch.id}", json={"sharedDrawer": True}).raise_for_status()
    merge_periods(MORNING, NOON)

    close_periods(EVENING, NOON, MORNING)

    assert list_closed_figures() == SEPARATED_SHIFTS


def test_separation_resolves_the_difference_of_the_merged_shift(shop, merge_periods, close_periods):
    merge_periods(MORNING)
    close_periods(EVENING)
    assert "drawer_difference" in list_flag_types(shop)

    close_periods(MORNING)

    assert "drawer_difference" not in list_flag_types(shop)


def test_two_openings_with_one_close_stay_one_shift(
    merge_periods, close_periods, list_closed_figures
):
    merge_periods(MORNING, NOON)

    close_periods(NOON)

    assert list_closed_figures() == [(70_000, 3_000, 81_000)]


def test_close_recorded_from_review_separates_its_shift(
    admin, evening_shift, merge_periods, record_entry, list_closed_figures, get_past_time
):
    merge_periods(MORNING)
    count = {"countedCash": MORNING.counted_cash, "closedAt": get_past_time(MORNING.closing_hour)}

    record_entry("close_shift", {"shiftId": evening_shift["id"]} | count)

    assert list_closed_figures() == SEPARATED_SHIFTS[:1]
    assert get_shift(admin, evening_shift)["status"] == "open"


def test_entry_recorded_after_two_separations_reaches_its_own_shift(
    evening_shift,
    merge_opening,
    merge_periods,
    close_periods,
    record_entry,
    list_closed_figures,
    get_past_time,
):
    merge_opening(MORNING)
    merge_periods(NOON)
    close_periods(EVENING, NOON, MORNING)
    movement = build_cash_movement(amount=MORNING.cash_out, createdAt=get_past_time(8))

    record_entry("cash_movement", movement | {"shiftId": evening_shift["id"]})

    assert list_closed_figures("adjustedSummary") == SEPARATED_SHIFTS


def test_separation_keeps_a_recount(
    evening_shift, merge_periods, close_periods, record_entry, list_closed_figures, get_past_time
):
    merge_periods(MORNING)
    close_periods(EVENING)
    recount = {"countedCash": EVENING.counted_cash + 500, "closedAt": get_past_time(18)}
    record_entry("close_shift", {"shiftId": evening_shift["id"]} | recount)

    close_periods(MORNING)

    assert list_closed_figures("adjustedSummary")[-1] == (300_000, 4_000, 500)


def test_entry_from_a_slow_clock_stays_in_the_open_shift(
    cashier, evening_shift, merge_periods, close_periods, get_past_time
):
    merge_periods(MORNING)
    close_periods(MORNING)

    movement = record_cash_movement(cashier, evening_shift, createdAt=get_past_time(14))

    assert movement["shiftId"] == evening_shift["id"]


def test_close_from_a_slow_clock_closes_the_open_shift(
    merge_periods, close_periods, list_closed_figures
):
    merge_periods(MORNING)
    close_periods(MORNING)

    close_periods(replace(EVENING, closing_hour=14))

    assert list_closed_figures() == [(70_000, 1_000, 0), (300_000, 4_000, 0)]


def test_database_function_does_not_reopen_a_shift_without_merged_openings(
    cashier, evening_shift, close_periods
):
    close_periods(EVENING)

    with cashier.open_sql_session() as session:
        session.execute(select(func.reopen_merged_shift(UUID(evening_shift["id"]))))

        assert session.scalars(select(Shift.status)).all() == ["closed"]
