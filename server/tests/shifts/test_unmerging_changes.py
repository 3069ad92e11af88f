"""An Admin changes a 1.0 phone's morning between its merge into the afternoon and its close."""

import pytest

from klimis.clock import get_current_time
from tests.support.activity import list_activity
from tests.support.corrections import (
    correct_sale,
    get_adjusted_summary,
    refund_items,
    void_cash_movement,
)
from tests.support.responses import get_success_body, pick_fields
from tests.support.sales import (
    build_line,
    build_shift_opening,
    close_shift,
    get_shift,
    open_shift,
    record_cash_movement,
    record_sale,
    void_sale,
)


@pytest.fixture
def afternoon(shop, cashier, get_past_time):
    """Opened with 200,000. A morning that opened with 70,000 is merged into it."""
    shift = open_shift(cashier, shop.branch, opening_cash=200_000, openedAt=get_past_time(12))
    morning = build_shift_opening(shop.branch, opening_cash=70_000, openedAt=get_past_time(9))
    assert cashier.post("/shifts/open", json=morning).status_code == 409
    return shift


@pytest.fixture
def sale(cashier, afternoon, haircut, barber, get_past_time):
    """Two haircuts of 50,000 in the morning, paid in cash."""
    lines = [build_line(haircut, barber, qty=2)]
    return record_sale(cashier, afternoon, lines, createdAt=get_past_time(10))


@pytest.fixture
def close_morning(cashier, afternoon, get_past_time):
    return lambda: close_shift(cashier, afternoon, closedAt=get_past_time(11))


@pytest.fixture
def separate_totals(admin, afternoon, close_morning):
    """Return a function that gives the morning's and the afternoon's sales and expected cash."""

    def separate_shifts():
        summaries = [get_adjusted_summary(admin, shift) for shift in (close_morning(), afternoon)]
        return pick_fields(summaries, "salesTotal", "expectedCash")

    return separate_shifts


def test_void_is_handed_back_by_the_afternoon(admin, sale, separate_totals):
    void_sale(admin, sale)

    assert separate_totals() == [(0, 170_000), (0, 100_000)]


def test_void_after_the_close_gives_the_same_totals(
    admin, afternoon, sale, close_morning, separate_totals
):
    close_morning()

    void_sale(admin, sale, shiftId=afternoon["id"])

    assert separate_totals() == [(0, 170_000), (0, 100_000)]


def test_void_of_a_duplicate_lowers_only_the_morning(admin, sale, separate_totals):
    void_sale(admin, sale, wasMoneyReceived=False)

    assert separate_totals() == [(0, 70_000), (0, 200_000)]


def test_tip_of_a_voided_sale_is_in_neither_shift(
    admin, cashier, afternoon, haircut, barber, close_morning, get_past_time
):
    tip = {"tipAmount": 10_000, "tipBarberId": barber.id, "createdAt": get_past_time(10)}
    void_sale(admin, record_sale(cashier, afternoon, [build_line(haircut, barber)], **tip))

    summaries = [get_adjusted_summary(admin, shift) for shift in (close_morning(), afternoon)]

    assert pick_fields(summaries, "tipTotal", "voidedSaleCash") == [(0, 60_000), (0, -60_000)]


def test_payment_correction_changes_only_the_morning(admin, sale, separate_totals):
    correct_sale(admin, sale, method="qris", splitCashAmount=20_000)

    assert separate_totals() == [(100_000, 90_000), (0, 200_000)]


def test_void_of_a_corrected_sale_hands_back_its_cash_part(admin, sale, separate_totals):
    correct_sale(admin, sale, method="qris", splitCashAmount=20_000)
    void_sale(admin, sale)

    assert separate_totals() == [(0, 90_000), (0, 180_000)]


def test_refund_is_paid_by_the_afternoon(admin, sale, separate_totals):
    refund_items(admin, sale)

    assert separate_totals() == [(100_000, 170_000), (-50_000, 150_000)]


def test_void_of_a_refunded_sale_hands_back_the_rest(admin, sale, separate_totals):
    refund_items(admin, sale)
    void_sale(admin, sale)

    assert separate_totals() == [(0, 170_000), (0, 100_000)]


def test_each_payout_stays_in_the_shift_that_paid_it(
    cashier, barber, afternoon, separate_totals, get_past_time
):
    for hour, amount in [(10, 10_000), (13, 30_000)]:
        payout = {"category": "salary_advance", "staffId": barber.id, "amount": amount}
        record_cash_movement(cashier, afternoon, createdAt=get_past_time(hour), **payout)

    assert separate_totals() == [(0, 60_000), (0, 170_000)]


def test_voided_cash_out_is_in_neither_shift(
    admin, cashier, afternoon, separate_totals, get_past_time
):
    void_cash_movement(admin, record_cash_movement(cashier, afternoon, createdAt=get_past_time(10)))

    assert separate_totals() == [(0, 70_000), (0, 200_000)]


def test_flag_of_a_large_cash_out_leads_to_the_morning(
    shop, cashier, afternoon, close_morning, get_past_time
):
    record_cash_movement(cashier, afternoon, amount=300_000, createdAt=get_past_time(10))

    morning = close_morning()

    [event] = [event for event in list_activity(shop) if event["type"] == "large_cash_out"]
    assert event["shiftId"] == morning["id"]


def test_other_phone_pulls_what_left_its_shift(admin, cashier, afternoon, sale, close_morning):
    void_sale(admin, sale)
    cursor = get_success_body(cashier.get("/sync"))["cursor"]

    morning = close_morning()

    pull = get_success_body(cashier.get("/sync", params={"since": cursor}))
    moved_rows = pull["transactions"] + pull["cashMovements"]
    assert [row["shiftId"] for row in moved_rows] == [morning["id"]] * 2


def test_void_of_an_afternoon_sale_moves_no_cash(admin, cashier, afternoon, haircut, barber):
    void_sale(admin, record_sale(cashier, afternoon, [build_line(haircut, barber)]))

    assert get_success_body(cashier.get("/sync"))["cashMovements"] == []


def test_changes_after_the_afternoons_close_are_in_the_mornings_closing_figures(
    admin, cashier, afternoon, sale, close_morning, get_past_time
):
    close_shift(cashier, afternoon, closedAt=get_past_time(17))
    correct_sale(admin, sale, method="qris")
    void_sale(admin, sale)

    morning = close_morning()

    assert [get_shift(admin, shift)["adjustments"] for shift in (morning, afternoon)] == [[], []]


def test_refund_paid_before_a_later_opening_moves_with_its_shift(
    shop, admin, cashier, shift, create_sale
):
    refund = refund_items(admin, create_sale())
    closed_at = get_current_time()
    later_opening = build_shift_opening(shop.branch, openedAt=get_current_time())
    assert cashier.post("/shifts/open", json=later_opening).status_code == 409

    earlier_shift = close_shift(cashier, shift, closedAt=closed_at)

    assert [row["id"] for row in earlier_shift["refunds"]] == [refund["id"]]
    assert get_shift(cashier, shift)["refunds"] == []


@pytest.mark.parametrize("request_count", [1, 2], ids=["once", "retried"])
def test_void_before_the_later_opening_arrives_is_handed_back_by_the_later_shift(
    shop, admin, cashier, haircut, barber, get_past_time, request_count
):
    shift = open_shift(cashier, shop.branch, opening_cash=70_000, openedAt=get_past_time(9))
    lines = [build_line(haircut, barber)]
    void_sale(admin, record_sale(cashier, shift, lines, createdAt=get_past_time(10)))
    opening = build_shift_opening(shop.branch, opening_cash=200_000, openedAt=get_past_time(12))
    for _ in range(request_count):
        cashier.post("/shifts/open", json=opening)

    morning = close_shift(cashier, shift, closedAt=get_past_time(11))

    summaries = [get_adjusted_summary(admin, each) for each in (morning, shift)]
    assert pick_fields(summaries, "salesTotal", "expectedCash") == [(0, 120_000), (0, 150_000)]
