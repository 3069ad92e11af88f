from base64 import urlsafe_b64encode
from json import dumps
from uuid import uuid4

from klimis.clock import get_current_time
from tests.support.profit import add_expense, build_expense, get_profit, list_expenses
from tests.support.reports import build_range
from tests.support.responses import get_error, get_success_body, list_values
from tests.support.sales import record_cash_movement


def test_retry_stores_one_expense(shop, admin):
    body = build_expense(shop)

    statuses = [admin.post("/expenses", json=body).status_code for _ in range(2)]

    assert (statuses, get_profit(shop)["expenseTotal"]) == ([201, 200], 3_000_000)


def test_late_retry_does_not_bring_back_a_deleted_expense(shop, admin):
    expense = add_expense(shop)
    admin.delete(f"/expenses/{expense['id']}").raise_for_status()

    add_expense(shop, id=expense["id"])

    assert list_expenses(shop) == []


def test_expense_moves_to_another_date(shop, admin):
    expense = add_expense(shop, date="2025-03-31")

    admin.patch(f"/expenses/{expense['id']}", json={"date": "2025-04-02"}).raise_for_status()

    assert list_values(list_expenses(shop, "2025-01-01", "2025-12-31"), "date") == ["2025-04-02"]


def test_unknown_branch_is_rejected(shop, admin):
    assert admin.post("/expenses", json=build_expense(shop, branchId=uuid4())).status_code == 404


def test_pages_hold_each_entered_and_drawer_expense_once_newest_first(shop, admin, cashier, shift):
    for amount in (1, 2, 3):
        add_expense(shop, amount=amount)
        record_cash_movement(cashier, shift, amount=amount * 10, createdAt=get_current_time())
    params = build_range(shop.today) | {"limit": 4}

    first_page = get_success_body(admin.get("/expenses", params=params))
    last_page = get_success_body(
        admin.get("/expenses", params=params | {"cursor": first_page["nextCursor"]})
    )

    amounts = list_values(first_page["items"] + last_page["items"], "amount")
    assert (amounts, last_page["nextCursor"]) == ([30, 3, 20, 2, 10, 1], None)


def test_cash_out_that_syncs_late_is_listed_at_its_own_time(shop, cashier, shift):
    paid_at = get_current_time()
    add_expense(shop, amount=1)

    record_cash_movement(cashier, shift, amount=2, createdAt=paid_at)

    assert list_values(list_expenses(shop), "amount") == [1, 2]


def test_expense_entered_for_an_earlier_date_is_listed_under_that_date(shop):
    add_expense(shop, date="2025-03-02", amount=1)
    add_expense(shop, date="2025-03-01", amount=2)

    assert list_values(list_expenses(shop, "2025-03-01", "2025-03-02"), "amount") == [1, 2]


def test_change_of_a_later_month_keeps_the_order(shop, admin):
    rent = add_expense(shop, date="2025-03-01", repeatsMonthly=True)
    add_expense(shop, date="2025-04-01", amount=1)

    admin.patch(f"/expenses/{rent['id']}", params={"from": "2025-04-01"}, json={"amount": 2})

    assert list_values(list_expenses(shop, "2025-04-01"), "amount") == [1, 2]


def test_cursor_with_a_time_without_a_zone_is_rejected(shop, admin):
    add_expense(shop)
    sort_values = dumps([str(shop.today), "2025-03-01T09:00:00", str(uuid4())])
    cursor = urlsafe_b64encode(sort_values.encode()).decode()

    response = admin.get("/expenses", params=build_range(shop.today) | {"cursor": cursor})

    assert get_error(response) == (422, "invalid_cursor")
