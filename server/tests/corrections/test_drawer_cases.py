"""The cases in which the app, given what it pulls, must reach the same summary as the server."""

from tests.support.cases import load_cases, parametrize_cases
from tests.support.corrections import get_adjusted_summary, refund_items, void_refund
from tests.support.sales import build_line, void_sale
from tests.support.sync import pull_page


def sum_movements(movements):
    return sum(row["amount"] if row["direction"] == "in" else -row["amount"] for row in movements)


def calculate_expected_cash_of_release_1_0(page):
    sales_cash = sum(
        sale["amountPaid"] - sale["change"] if sale["method"] == "cash" else sale["splitCashAmount"]
        for sale in page["transactions"]
        if sale["status"] == "paid"
    )
    return page["shifts"][0]["openingCash"] + sales_cash + sum_movements(page["cashMovements"])


@parametrize_cases(load_cases("refund-drawer-cases.json"))
def test_drawer_case(shop, admin, cashier, shift, create_sale, case):
    sale_fields, refund_fields = case["input"]["sale"], case["input"]["refund"]
    prices = [refund_fields["amount"], sale_fields["total"] - refund_fields["amount"]]
    lines = [build_line(shop.add_product(price=price)) for price in prices]
    sale = create_sale(lines=lines, **sale_fields)

    refund = refund_items(admin, sale, method=refund_fields["method"])
    if refund_fields["status"] == "void":
        void_refund(admin, refund)
    if refund_fields["status"] == "sale_voided":
        sale = void_sale(admin, sale)

    summary = get_adjusted_summary(cashier, shift)
    assert summary == summary | case["expected"]["summary"]
    assert sale["handBackCashAmount"] == case["expected"]["handBackCashAmount"]
    assert calculate_expected_cash_of_release_1_0(pull_page(cashier)) == summary["expectedCash"]
