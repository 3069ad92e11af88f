from datetime import timedelta

import pytest

from tests.support.reports import build_range, list_export_rows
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
        "cashierSales": [],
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


@pytest.mark.usefixtures("adjusted_shift")
def test_export_has_the_adjusted_and_the_closing_figures(shop):
    expected = {
        "Net sales": ("180000", "50000"),
        "Commission": ("72000", "20000"),
        "Cash tips": ("10000", "0"),
        "Cash out": ("15000", "0"),
        "Expected cash": ("195000", "150000"),
        "Counted cash": ("195000", "195000"),
        "Difference": ("0", "45000"),
    }

    [row] = list_export_rows(shop, "shifts", **build_range(shop.today - timedelta(days=1)))

    assert {name: (row[name], row[f"{name} at closing"]) for name in expected} == expected
