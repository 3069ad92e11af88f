import pytest

from tests.support.responses import get_success_body
from tests.support.sales import (
    build_cash_movement,
    build_line,
    close_shift,
    get_shift,
    open_shift,
    void_sale,
)


@pytest.fixture
def shift(shop, cashier, get_past_time):
    return open_shift(cashier, shop.branch, openedAt=get_past_time(9))


@pytest.fixture
def adjusted_shift(
    shop, admin, shift, barber, create_sale, build_haircut_sale, record_entry, get_past_time
):
    """A shift that an Admin closed at 195,000 before three offline entries arrived."""
    create_sale(createdAt=get_past_time(10))
    close_shift(admin, shift, counted_cash=195_000, reason="Sari went home")
    tip = {"tipAmount": 10_000, "tipBarberId": barber.id}
    colour_lines = [build_line(shop.add_service(name="Hair colour", price=80_000), barber)]
    record_entry("sale", build_haircut_sale(createdAt=get_past_time(11), **tip))
    record_entry(
        "sale", build_haircut_sale(colour_lines, method="qris", createdAt=get_past_time(12))
    )
    expense = build_cash_movement(shiftId=shift["id"], amount=15_000, createdAt=get_past_time(13))
    record_entry("cash_movement", expense)
    return get_shift(admin, shift)


def test_adjusted_summary_includes_the_recorded_reviews(adjusted_shift, barber):
    assert adjusted_shift["adjustedSummary"] == {
        "transactionCount": 3,
        "salesTotal": 180_000,
        "cashTotal": 100_000,
        "transferTotal": 0,
        "qrisTotal": 80_000,
        "refundTotal": 0,
        "cashRefundTotal": 0,
        "voidedSaleCash": 0,
        "tipTotal": 10_000,
        "cashTipTotal": 10_000,
        "cashInTotal": 0,
        "cashOutTotal": 15_000,
        "expectedCash": 195_000,
        "cashDifference": 0,
        "commissions": [{"barberId": str(barber.id), "name": "Dimas", "amount": 72_000}],
    }


def test_closing_summary_excludes_the_recorded_reviews(adjusted_shift):
    summary = adjusted_shift["summary"]

    assert (summary["salesTotal"], summary["cashDifference"]) == (50_000, 45_000)


def test_each_adjustment_has_its_effect_on_the_drawer(adjusted_shift):
    assert [(row["itemNames"], row["cashAmount"]) for row in adjusted_shift["adjustments"]] == [
        (["Haircut"], 60_000),
        (["Hair colour"], 0),
        ([], -15_000),
    ]


def test_history_has_the_adjusted_summary(cashier, adjusted_shift):
    [listed_shift] = get_success_body(cashier.get("/shifts"))["items"]

    assert listed_shift["adjustedSummary"] == adjusted_shift["adjustedSummary"]


def test_pull_resends_a_closed_shift_after_an_adjustment(admin, cashier, shift, create_sale):
    sale = create_sale()
    close_shift(cashier, shift)
    cursor = get_success_body(cashier.get("/sync"))["cursor"]

    void_sale(admin, sale)

    [pulled_shift] = get_success_body(cashier.get("/sync", params={"since": cursor}))["shifts"]
    assert pulled_shift["adjustedSummary"]["salesTotal"] == 0


def test_summaries_are_equal_without_adjustments(cashier, shift, create_sale):
    create_sale()

    closed_shift = close_shift(cashier, shift)

    assert closed_shift["adjustedSummary"] == closed_shift["summary"]


def test_void_after_closing_keeps_the_counted_cash_expected(admin, cashier, shift, create_sale):
    sale = create_sale()
    close_shift(cashier, shift, counted_cash=150_000)

    void_sale(admin, sale)

    summary = get_shift(admin, shift)["adjustedSummary"]
    assert (summary["salesTotal"], summary["cashDifference"]) == (0, 0)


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
