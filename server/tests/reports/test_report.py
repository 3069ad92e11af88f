from datetime import UTC, datetime, time, timedelta

import pytest

from klimis.catalog.models import Service
from klimis.clock import get_current_time
from tests.support.reports import build_range, get_report
from tests.support.responses import pick_fields
from tests.support.sales import (
    backdate_shift,
    build_line,
    open_shift,
    record_cash_movement,
    record_sale,
    void_sale,
)


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


def test_acceptance_check_9_report_no_longer_counts_a_voided_sale(shop, customer, create_sale):
    sale = create_sale(customerId=customer.id)
    report_before = get_report(shop)

    void_sale(shop.admin, sale)

    report = get_report(shop)
    assert (report_before["salesTotal"], report_before["transactionCount"]) == (50_000, 1)
    assert (report["salesTotal"], report["transactionCount"]) == (0, 0)
    assert report["topServices"] == report["salesByBarber"] == []


def test_repeated_sale_counts_once(shop, create_sale):
    create_sale(clientId=create_sale()["clientId"])

    assert get_report(shop)["salesTotal"] == 50_000


def test_repeated_void_subtracts_once(shop, create_sale):
    create_sale()
    sale = create_sale()

    void_sale(shop.admin, sale)
    void_sale(shop.admin, sale)

    assert get_report(shop)["salesTotal"] == 50_000


def test_average_sale_rounds_half_up(shop, create_sale):
    create_sale()
    create_sale(manualDiscount=3, total=49_997)

    assert get_report(shop)["averageSale"] == 49_999


def test_previous_period_is_as_long_and_ends_the_day_before(shop, create_sale):
    for day_count in (6, 7, 13, 14):
        create_sale(createdAt=get_current_time() - timedelta(days=day_count))

    report = get_report(shop, **build_range(shop.today - timedelta(days=6), shop.today))

    assert (report["salesTotal"], report["previousPeriod"]["salesTotal"]) == (50_000, 100_000)


@pytest.mark.parametrize(
    ("to_date", "expected"),
    [
        ("2025-01-15", ("hour", 24)),
        ("2025-01-16", ("day", 2)),
        ("2025-03-17", ("day", 62)),
        ("2025-03-18", ("month", 3)),
    ],
)
def test_buckets_suit_the_range_and_include_empty_ones(shop, to_date, expected):
    report = get_report(shop, **build_range("2025-01-15", to_date))

    assert (report["bucketSize"], len(report["salesOverTime"])) == expected


def test_month_bucket_holds_the_sales_of_its_month(shop, create_sale):
    create_sale()

    report = get_report(shop, **build_range(shop.today - timedelta(days=90), shop.today))

    last_bucket = pick_fields(report["salesOverTime"], "startDate", "salesTotal")[-1]
    assert last_bucket == (str(shop.today.replace(day=1)), 50_000)


def test_each_branch_counts_by_its_own_date(shop, admin):
    utc_date = shop.today - timedelta(days=3)
    created_at = datetime.combine(utc_date, time(16, 30), UTC)
    lines = [build_line(shop.add_product(price=85_000))]
    for branch in (shop.branch, shop.add_branch(time_zone="Asia/Makassar")):
        shift = open_shift(admin, branch, openedAt=created_at)
        record_sale(admin, shift, lines, createdAt=created_at)

    branches = get_report(shop, **build_range(utc_date))["salesByBranch"]

    assert pick_fields(branches, "name", "salesTotal") == [("Kemang", 85_000), ("Denpasar", 0)]


def test_branch_filter_excludes_other_branches(shop, create_sale):
    create_sale()

    report = get_report(shop, branch=shop.add_branch().id)

    assert (report["salesTotal"], report["commissionTotal"], report["topServices"]) == (0, 0, [])
    assert pick_fields(report["salesByBranch"], "name") == [("Denpasar",)]


def test_archived_branch_without_sales_is_not_listed(shop):
    shop.add_branch(archived=True)

    assert pick_fields(get_report(shop)["salesByBranch"], "name") == [("Kemang",)]


def test_lines_without_a_barber_have_the_last_row(shop, haircut, barber, create_sale):
    create_sale(lines=[build_line(haircut, barber), build_line(shop.add_product(price=85_000))])

    rows = pick_fields(get_report(shop)["salesByBarber"], "name", "salesTotal", "commissionTotal")

    assert rows == [("Dimas", 50_000, 20_000), (None, 85_000, 0)]


def test_renamed_service_stays_one_row(shop, haircut, create_sale):
    create_sale()
    shop.update_record(Service, haircut.id, name="Classic cut")
    create_sale()

    assert pick_fields(get_report(shop)["topServices"], "name", "qty") == [("Classic cut", 2)]


def test_split_payment_counts_under_both_methods(shop, create_sale):
    create_sale(method="qris", splitCashAmount=20_000)

    rows = pick_fields(get_report(shop)["salesByMethod"], "method", "salesTotal")

    assert rows == [("cash", 20_000), ("qris", 30_000), ("transfer", 0)]


def test_tip_stays_out_of_sales(shop, barber, create_sale):
    create_sale(tipAmount=10_000, tipBarberId=barber.id)

    report = get_report(shop)

    assert (report["salesTotal"], report["tipTotal"]) == (50_000, 10_000)


def test_void_counts_for_the_cashier_who_made_the_sale(shop, create_sale):
    void_sale(shop.admin, create_sale())

    rows = pick_fields(get_report(shop)["salesByCashier"], "name", "voidCount", "voidTotal")

    assert rows == [("Sari", 1, 50_000)]


def test_manual_discounts_per_cashier_exclude_vouchers(shop, create_sale):
    create_sale(manualDiscount=8_000, total=42_000)
    create_sale(voucherId=shop.add_voucher().id, total=45_000)

    [row] = get_report(shop)["salesByCashier"]

    assert (row["manualDiscountCount"], row["manualDiscountTotal"]) == (1, 8_000)


def test_cash_movements_are_summed_by_category(shop, cashier, shift):
    record_cash_movement(cashier, shift, category="expense", amount=20_000)
    record_cash_movement(cashier, shift, category="expense", amount=5_000)
    record_cash_movement(cashier, shift, category="bank_deposit", amount=70_000)

    rows = pick_fields(get_report(shop)["cashMovements"], "category", "movementCount", "amount")

    assert rows == [("bank_deposit", 1, 70_000), ("expense", 2, 25_000)]
