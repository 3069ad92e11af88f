from uuid import uuid4

from tests.support.activity import get_changes, list_activity, list_flags
from tests.support.sales import record_cash_movement


def test_expense_edit_has_both_amounts(shop, admin):
    expense = {"id": uuid4(), "date": shop.today, "category": "rent", "amount": 3_000_000}
    admin.post("/expenses", json=expense).raise_for_status()

    admin.patch(f"/expenses/{expense['id']}", json={"amount": 3_500_000}).raise_for_status()

    latest_event = list_activity(shop, type="expense_change")[0]
    assert get_changes(latest_event) == {"amount": (3_000_000, 3_500_000)}


def test_fee_change_is_logged_once_with_the_rate_that_it_replaces(shop, admin):
    for tax_pct in (1, 2, 2):
        admin.put("/fee-rates", json={"salesTaxPct": tax_pct, "qrisFeePct": 0}).raise_for_status()

    assert [get_changes(event) for event in list_activity(shop)] == [
        {"salesTaxPct": (1, 2)},
        {"salesTaxPct": (0, 1)},
    ]


def test_recategorizing_as_wages_is_logged_and_resolves_the_cash_out(shop, admin, cashier, shift):
    movement = record_cash_movement(cashier, shift, amount=900_000)

    path = f"/cash-movements/{movement['id']}/expense-category"
    admin.put(path, json={"category": "wages"}).raise_for_status()

    assert get_changes(list_activity(shop)[0]) == {"category": ("expense", "wages")}
    assert list_flags(shop) == []
