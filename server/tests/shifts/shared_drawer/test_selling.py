from uuid import uuid4

from tests.support.cases import load_cases, parametrize_cases
from tests.support.reports import build_range
from tests.support.reviews import record_sale_review, upload_review
from tests.support.sales import (
    build_line,
    build_sale,
    close_shift,
    get_shift,
    record_cash_movement,
    record_sale,
    void_sale,
)


def refund_sale(admin, sale):
    body = {
        "id": uuid4(),
        "reason": "Returned",
        "shiftId": sale["shiftId"],
        "method": "cash",
        "lines": [{"id": line["id"], "qty": 1} for line in sale["lines"]],
    }
    admin.post(f"/transactions/{sale['id']}/refunds", json=body).raise_for_status()


def test_sale_names_who_made_it(colleague, shared_shift, lines):
    sale = record_sale(colleague, shared_shift, lines)

    assert (sale["cashierId"], sale["cashierName"]) == (str(colleague.id), "Wulan")


def test_cash_movement_names_who_made_it(colleague, shared_shift):
    assert record_cash_movement(colleague, shared_shift)["cashierId"] == str(colleague.id)


def test_report_credits_the_seller(shop, admin, colleague, shared_shift, lines):
    record_sale(colleague, shared_shift, lines)

    cashiers = admin.get("/reports", params=build_range(shop.today)).json()["salesByCashier"]

    assert [(row["name"], row["salesTotal"]) for row in cashiers] == [("Wulan", 50_000)]


def test_export_names_who_made_a_cash_movement(shop, admin, colleague, shared_shift):
    record_cash_movement(colleague, shared_shift)

    params = build_range(shop.today) | {"exportType": "cash_movements"}

    assert "Wulan" in admin.get("/reports/export.csv", params=params).text


def test_colleague_closes_with_everyones_cash_of_an_earlier_date(
    cashier, colleague, shared_shift, lines, get_past_time
):
    record_sale(cashier, shared_shift, lines, createdAt=get_past_time(10))
    record_cash_movement(cashier, shared_shift, amount=20_000, createdAt=get_past_time(11))

    summary = close_shift(colleague, shared_shift, counted_cash=130_000)["summary"]

    assert (summary["transactionCount"], summary["cashDifference"]) == (1, 0)
    assert [row["amount"] for row in summary["commissions"]] == [20_000]


def test_cash_of_a_colleagues_rejected_sale_is_shown_as_awaiting_review(
    shop, cashier, colleague, shared_shift, lines, get_past_time
):
    close_shift(cashier, shared_shift, counted_cash=150_000)
    late_sale = build_sale(shared_shift, lines, createdAt=get_past_time(10))

    upload_review(colleague, shop.branch, "sale", late_sale)

    assert get_shift(cashier, shared_shift)["pendingReviewCash"] == 50_000


def test_sale_pending_at_the_close_balances_the_drawer_under_its_sellers_name(
    shop, cashier, colleague, shared_shift, lines, get_past_time
):
    close_shift(cashier, shared_shift, counted_cash=150_000)
    late_sale = build_sale(shared_shift, lines, createdAt=get_past_time(10))

    record_sale_review(shop.admin, upload_review(colleague, shop.branch, "sale", late_sale))

    summary = get_shift(cashier, shared_shift)["adjustedSummary"]
    assert summary["cashDifference"] == 0
    assert [row["name"] for row in summary["cashierSales"]] == ["Wulan"]


def test_cashier_cannot_resolve_a_colleagues_review(shop, cashier, colleague, shared_shift, lines):
    sale = build_sale(shared_shift, lines)
    upload_review(colleague, shop.branch, "sale", sale)

    assert cashier.post("/transactions", json=sale).json()["code"] == "entry_id_taken"


@parametrize_cases(load_cases("cashier-sales-cases.json"))
def test_cashier_sales_case(shop, admin, cashier, shared_shift, case):
    sellers = {"Raka": admin, "Sari": cashier}
    for case_sale in case["sales"]:
        lines = [build_line(shop.add_product(price=case_sale["total"]))]
        sale = record_sale(sellers[case_sale["cashier"]], shared_shift, lines)
        if case_sale.get("isVoided"):
            void_sale(admin, sale)
        if case_sale.get("isRefunded"):
            refund_sale(admin, sale)

    assert get_shift(cashier, shared_shift)["summary"]["cashierSales"] == [
        row | {"cashierId": str(sellers[row["name"]].id)} for row in case["expected"]
    ]
