"""The report, the exports and the shifts of a generated month agree with its individual sales."""

from collections import Counter
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.support.month import FIRST_OPENING, generate_month
from tests.support.reports import build_range, get_report, list_export_rows, sum_field

MARCH = build_range("2025-03-01", "2025-03-31")


@pytest.fixture(scope="module")
def month(client):
    with time_machine.travel(FIRST_OPENING) as clock:
        yield generate_month(client, clock)


@pytest.fixture(scope="module")
def report(month):
    return get_report(month.shop, **MARCH)


@pytest.fixture
def list_rows(month):
    return lambda export_type: list_export_rows(month.shop, export_type, **MARCH)


def sum_by_key(rows, key_name, field_name):
    sums = Counter()
    for row in rows:
        sums[row[key_name]] += int(row[field_name])
    return sums


def list_local_sales(month):
    """Return the paid sales with a date and hour derived here from `createdAt`."""
    local_sales = []
    for sale in month.list_sales():
        is_in_jakarta = sale["branchId"] == str(month.shop.branch.id)
        time_zone = ZoneInfo("Asia/Jakarta" if is_in_jakarta else "Asia/Makassar")
        local_time = datetime.fromisoformat(sale["createdAt"]).astimezone(time_zone)
        local_sales.append(sale | {"startDate": str(local_time.date()), "hour": local_time.hour})
    return local_sales


def list_adjustments(month):
    return [adjustment for shift in month.shifts for adjustment in shift["adjustments"]]


def test_month_has_every_kind_of_monetary_adjustment(month):
    kinds = {adjustment["kind"] for adjustment in list_adjustments(month)}

    assert kinds == {"sale", "void", "cash_movement"}


def test_totals_equal_the_sales(month, report):
    sales = month.list_sales()
    expected = {
        "salesTotal": sum_field(sales, "total"),
        "transactionCount": len(sales),
        "discountTotal": sum_field(sales, "subtotal") - sum_field(sales, "total"),
        "commissionTotal": sum_field(month.list_paid_lines(), "commissionAmount"),
        "tipTotal": sum_field(sales, "tipAmount"),
        "voidTotal": sum_field(month.list_sales("void"), "total"),
    }

    assert {name: report[name] for name in expected} == expected


@pytest.mark.parametrize(
    ("breakdown", "key_name"),
    [
        ("salesOverTime", "startDate"),
        ("salesByHour", "hour"),
        ("salesByBranch", "branchId"),
        ("salesByCashier", "cashierId"),
    ],
)
def test_breakdown_equals_the_sales(month, report, breakdown, key_name):
    expected = sum_by_key(list_local_sales(month), key_name, "total")

    assert sum_by_key(report[breakdown], key_name, "salesTotal") == expected


@pytest.mark.parametrize(
    ("breakdown", "key_name", "report_field", "line_field"),
    [
        ("topServices", "serviceId", "salesTotal", "netAmount"),
        ("topServices", "serviceId", "qty", "qty"),
        ("salesByBarber", "barberId", "salesTotal", "netAmount"),
        ("salesByBarber", "barberId", "commissionTotal", "commissionAmount"),
    ],
)
def test_breakdown_equals_the_lines(month, report, breakdown, key_name, report_field, line_field):
    expected = sum_by_key(month.list_paid_lines(), key_name, line_field)

    assert sum_by_key(report[breakdown], key_name, report_field) == expected


def test_tips_by_barber_equal_the_sales(month, report):
    expected = sum_by_key(month.list_sales(), "tipBarberId", "tipAmount")

    assert sum_by_key(report["salesByBarber"], "barberId", "tipTotal") == expected


@pytest.mark.parametrize(
    ("report_field", "status", "sale_field"),
    [("manualDiscountTotal", "paid", "manualDiscount"), ("voidTotal", "void", "total")],
)
def test_cashier_figures_equal_the_sales(month, report, report_field, status, sale_field):
    expected = sum_by_key(month.list_sales(status), "cashierId", sale_field)

    assert sum_by_key(report["salesByCashier"], "cashierId", report_field) == expected


def test_payment_methods_sum_to_the_total(report):
    assert sum_field(report["salesByMethod"], "salesTotal") == report["salesTotal"]


def test_shift_summaries_plus_adjustments_equal_the_report(month, report):
    summarized_total = sum(shift["summary"]["salesTotal"] for shift in month.shifts)

    adjusted_total = summarized_total + sum_field(list_adjustments(month), "salesAmount")

    assert adjusted_total == report["salesTotal"]


@pytest.mark.parametrize(
    ("export_type", "header"),
    [("sales", "Total"), ("sale_lines", "Net sales"), ("daily_totals", "Net sales")],
)
def test_export_equals_the_report_on_each_date(report, list_rows, export_type, header):
    expected = sum_by_key(report["salesOverTime"], "startDate", "salesTotal")

    assert sum_by_key(list_rows(export_type), "Date", header) == expected


@pytest.mark.parametrize("export_type", ["sales", "daily_totals"])
def test_export_equals_the_report_for_each_method(report, list_rows, export_type):
    rows = list_rows(export_type)

    totals = {header.lower(): sum_field(rows, header) for header in ("Cash", "Transfer", "QRIS")}

    assert totals == sum_by_key(report["salesByMethod"], "method", "salesTotal")


@pytest.mark.parametrize(
    ("export_type", "header", "report_field"),
    [
        ("sale_lines", "Commission", "commissionTotal"),
        ("commission", "Commission", "commissionTotal"),
        ("commission", "Tips", "tipTotal"),
    ],
)
def test_export_equals_the_report_for_each_barber(
    report, list_rows, export_type, header, report_field
):
    expected = sum_by_key(report["salesByBarber"], "name", report_field)

    assert sum_by_key(list_rows(export_type), "Barber", header) == expected


def test_shift_export_equals_the_report(report, list_rows):
    assert sum_field(list_rows("shifts"), "Net sales") == report["salesTotal"]


def test_shift_export_has_the_drawer_of_each_shift(month, list_rows):
    expected = [
        (shift["adjustedSummary"]["expectedCash"], sum_field(shift["adjustments"], "cashAmount"))
        for shift in month.shifts
    ]

    drawers = [
        (int(row["Expected cash"]), int(row["Cash adjustments"])) for row in list_rows("shifts")
    ]

    assert sorted(drawers) == sorted(expected)


def test_cash_movement_export_equals_the_report(report, list_rows):
    amounts = sum_by_key(report["cashMovements"], "category", "amount")

    assert sum_by_key(list_rows("cash_movements"), "Category", "Amount") == {
        "Expense": -amounts["expense"],
        "Cash top-up": amounts["cash_replenishment"],
    }
