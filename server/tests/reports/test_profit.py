from datetime import timedelta

import pytest

from klimis.clock import get_current_time
from tests.support.corrections import refund_items, void_cash_movement
from tests.support.profit import (
    LINE_NAMES,
    add_expense,
    get_profit,
    put_expense_category,
    set_fee_rates,
)
from tests.support.sales import (
    backdate_shift,
    build_line,
    get_shift,
    record_cash_movement,
    void_sale,
)
from tests.support.terms import update_service


@pytest.fixture
def pomade(shop):
    return shop.add_product(price=85_000, cost=50_000)


def test_profit_is_net_sales_minus_every_cost(shop, haircut, barber, pomade, create_sale):
    set_fee_rates(shop.admin, salesTaxPct=0.5, qrisFeePct=0.7)
    lines = [build_line(haircut, barber), build_line(pomade)]
    create_sale(
        lines=lines, method="qris", splitCashAmount=35_000, tipAmount=9_000, tipBarberId=barber.id
    )
    add_expense(shop, amount=10_000)

    report = get_profit(shop)

    assert [report[name] for name in LINE_NAMES] == [
        135_000,
        20_000,
        50_000,
        10_000,
        675 + 700,
        53_625,
    ]


def test_sale_keeps_the_cost_of_its_time(shop, admin, pomade, create_sale):
    sold_at = get_current_time()
    update_service(admin, pomade, cost=60_000)

    create_sale(lines=[build_line(pomade)], createdAt=sold_at)

    assert get_profit(shop)["productCostTotal"] == 50_000


@pytest.mark.parametrize(("restock", "expected"), [(True, 100_000), (False, 150_000)])
def test_refund_takes_back_the_cost_of_restocked_units(
    shop, pomade, create_sale, restock, expected
):
    sale = create_sale(lines=[build_line(pomade, qty=3)])

    refund_items(shop.admin, sale, restock=restock)

    assert get_profit(shop)["productCostTotal"] == expected


def test_voided_sale_leaves_every_line(shop, pomade, barber, create_sale):
    void_sale(shop.admin, create_sale(lines=[build_line(pomade, barber)]))

    report = get_profit(shop)

    assert {report[name] for name in LINE_NAMES} == {0}


@pytest.mark.parametrize(("was_money_received", "expected"), [(True, 100_000), (False, 0)])
def test_void_keeps_the_cost_of_products_that_a_customer_kept(
    shop, pomade, create_sale, was_money_received, expected
):
    sale = create_sale(lines=[build_line(pomade, qty=2)])

    void_sale(shop.admin, sale, restock=False, wasMoneyReceived=was_money_received)

    assert get_profit(shop)["productCostTotal"] == expected


@pytest.mark.parametrize(
    ("refund_restock", "void_restock", "expected"), [(True, False, 100_000), (False, True, 50_000)]
)
def test_void_after_a_refund_keeps_the_cost_of_unreturned_units(
    shop, pomade, create_sale, refund_restock, void_restock, expected
):
    sale = create_sale(lines=[build_line(pomade, qty=3)])
    refund_items(shop.admin, sale, restock=refund_restock)

    void_sale(shop.admin, sale, restock=void_restock)

    assert get_profit(shop)["productCostTotal"] == expected


def test_product_without_a_cost_is_named(shop, create_sale):
    create_sale(lines=[build_line(shop.add_product(name="Tonic"))])

    [product] = get_profit(shop)["productCosts"]

    assert (product["name"], product["hasCost"]) == ("Tonic", False)


@pytest.mark.parametrize(
    ("category", "expected"),
    [
        ("expense", -20_000),
        ("stock_purchase", 0),
        ("bank_deposit", 0),
        ("tip_payout", 0),
        ("salary_advance", 0),
        ("wage_payout", 0),
    ],
)
def test_only_an_expense_from_the_drawer_reduces_profit(
    shop, cashier, shift, barber, category, expected
):
    record_cash_movement(cashier, shift, category=category, staffId=barber.id)

    assert get_profit(shop)["profit"] == expected


def test_voided_drawer_expense_does_not_count(shop, cashier, shift):
    void_cash_movement(shop.admin, record_cash_movement(cashier, shift))

    assert get_profit(shop)["expenseTotal"] == 0


@pytest.mark.parametrize(
    ("category", "expected"),
    [("wages", []), ("utilities", [{"category": "utilities", "amount": 20_000}])],
)
def test_drawer_expense_counts_under_its_new_category(shop, cashier, shift, category, expected):
    put_expense_category(shop.admin, record_cash_movement(cashier, shift), category)

    assert get_profit(shop)["expenses"] == expected


def test_new_category_leaves_the_drawer_unchanged(admin, cashier, shift):
    put_expense_category(admin, record_cash_movement(cashier, shift), "wages").raise_for_status()

    assert get_shift(cashier, shift)["summary"]["expectedCash"] == 80_000


def test_advance_cannot_become_an_expense(admin, cashier, shift, barber):
    advance = record_cash_movement(cashier, shift, category="salary_advance", staffId=barber.id)

    assert put_expense_category(admin, advance, "other").status_code == 404


def test_new_fee_rate_keeps_the_earlier_dates(shop, admin, shift, create_sale):
    backdate_shift(shop, shift)
    create_sale(createdAt=get_current_time() - timedelta(days=1))
    create_sale()
    set_fee_rates(admin, salesTaxPct=1)

    set_fee_rates(admin, salesTaxPct=10, effectiveFrom=shop.today)

    assert get_profit(shop, shop.today - timedelta(days=1), shop.today)["feeTotal"] == 500 + 5_000


def test_fee_rate_for_all_dates_replaces_every_change(shop, admin, create_sale):
    create_sale()
    set_fee_rates(admin, salesTaxPct=50, effectiveFrom=shop.today)

    set_fee_rates(admin, salesTaxPct=0.5)

    assert get_profit(shop)["feeTotal"] == 250


def test_omitted_fee_rate_keeps_its_value(shop, admin):
    set_fee_rates(admin, salesTaxPct=10, effectiveFrom=shop.today)

    admin.put("/fee-rates", json={"qrisFeePct": 0.3})

    assert admin.get("/fee-rates").json() == {"salesTaxPct": 10, "qrisFeePct": 0.3}
