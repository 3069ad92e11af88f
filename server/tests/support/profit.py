from datetime import datetime
from uuid import uuid4

from klimis.staff.models import Staff
from tests.support.reports import build_range
from tests.support.responses import get_success_body

LINE_NAMES = (
    "salesTotal",
    "teamPayTotal",
    "productCostTotal",
    "expenseTotal",
    "feeTotal",
    "profit",
)


def get_profit(shop, *dates, **params):
    """Return the profit from the first of `dates` to the last: by default, of today."""
    params = build_range(*dates or [shop.today]) | params
    return get_success_body(shop.admin.get("/reports/profit", params=params))


def backdate_member(shop, member, created_at="2025-01-01T09:00+07:00"):
    shop.update_record(Staff, member.id, created_at=datetime.fromisoformat(created_at))
    return member


def build_expense(shop, **fields):
    return {"id": uuid4(), "date": shop.today, "category": "rent", "amount": 3_000_000} | fields


def add_expense(shop, **fields):
    return get_success_body(shop.admin.post("/expenses", json=build_expense(shop, **fields)))


def list_expenses(shop, *dates):
    params = build_range(*dates or [shop.today])
    return get_success_body(shop.admin.get("/expenses", params=params))["items"]


def put_expense_category(admin, movement, category):
    return admin.put(
        f"/cash-movements/{movement['id']}/expense-category", json={"category": category}
    )


def set_fee_rates(admin, **fields):
    get_success_body(admin.put("/fee-rates", json={"salesTaxPct": 0, "qrisFeePct": 0} | fields))
