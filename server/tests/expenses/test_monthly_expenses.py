from datetime import timedelta

import pytest

from tests.support.profit import add_expense, get_profit, list_expenses
from tests.support.responses import get_error, list_values


@pytest.fixture
def rent(shop):
    return add_expense(shop, date="2025-01-31", amount=100, repeatsMonthly=True)


def list_months(shop, field_name="amount"):
    """Return a field of the expenses of January to April, oldest first."""
    return list_values(list_expenses(shop, "2025-01-01", "2025-04-30"), field_name)[::-1]


def patch_expense(shop, expense, from_date, **changes):
    return shop.admin.patch(f"/expenses/{expense['id']}", params={"from": from_date}, json=changes)


def test_shorter_month_uses_its_last_day(shop, rent):
    assert list_months(shop, "date") == ["2025-01-31", "2025-02-28", "2025-03-31", "2025-04-30"]


def test_repeat_counts_only_once_its_date_has_come(shop):
    add_expense(shop, amount=100, repeatsMonthly=True)

    assert get_profit(shop, shop.today, shop.today + timedelta(days=90))["expenseTotal"] == 100


def test_change_keeps_the_earlier_months(shop, rent):
    patch_expense(shop, rent, "2025-03-31", amount=120)

    assert list_months(shop) == [100, 100, 120, 120]


def test_change_in_a_short_month_keeps_the_day(shop, rent):
    patch_expense(shop, rent, "2025-02-28", amount=120)

    assert list_months(shop, "date")[2] == "2025-03-31"


def test_repeated_change_adds_no_expense(shop, rent):
    for _ in range(2):
        patch_expense(shop, rent, "2025-03-31", amount=120).raise_for_status()

    assert list_months(shop) == [100, 100, 120, 120]


def test_change_reaches_past_a_later_change(shop, rent):
    patch_expense(shop, rent, "2025-04-30", amount=120)

    patch_expense(shop, rent, "2025-02-28", note="Ruko")

    assert (list_months(shop), list_months(shop, "note")) == (
        [100, 100, 100, 120],
        ["", "Ruko", "Ruko", "Ruko"],
    )


def test_turning_repeats_off_keeps_that_month(shop, rent):
    patch_expense(shop, rent, "2025-04-30", amount=120)

    patch_expense(shop, rent, "2025-02-28", repeatsMonthly=False)

    assert list_months(shop) == [100, 100]


def test_deletion_keeps_only_the_earlier_months(shop, admin, rent):
    patch_expense(shop, rent, "2025-04-30", amount=120)

    admin.delete(f"/expenses/{rent['id']}", params={"from": "2025-03-31"}).raise_for_status()

    assert list_months(shop) == [100, 100]


def test_later_month_cannot_move(shop, rent):
    response = patch_expense(shop, rent, "2025-03-31", date="2025-02-10")

    assert get_error(response) == (422, "expense_date_fixed")
