from datetime import timedelta

import pytest
from sqlalchemy import text

from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support.corrections import refund_items
from tests.support.sales import backdate_shift, list_ledger_entries, void_sale

VISITS_QUERY = text("SELECT * FROM get_visit_history(:customer_id, NULL, NULL, 10)")


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


def get_visits(member, customer, **params):
    return member.get(f"/customers/{customer.id}/visits", params=params).json()


def count_visits_by_sql(member, customer):
    with member.open_sql_session() as session:
        return len(session.execute(VISITS_QUERY, {"customer_id": customer.id}).all())


@pytest.fixture
def visit(create_sale, customer):
    return create_sale(customerId=customer.id, createdAt=get_current_time() - timedelta(days=3))


def test_visit_has_only_date_branch_items_barber_total_and_points(
    cashier, barber, haircut, customer, visit
):
    line = {
        "serviceId": str(haircut.id),
        "name": "Haircut",
        "qty": 1,
        "barberId": str(barber.id),
        "barberName": "Dimas",
    }

    assert get_visits(cashier, customer)["items"] == [
        {
            "id": visit["id"],
            "createdAt": visit["createdAt"],
            "businessDate": visit["businessDate"],
            "branchName": "Kemang",
            "lines": [line],
            "total": 50_000,
            "refundTotal": 0,
            "pointsEarned": 5,
            "pointsRedeemed": 0,
        }
    ]


def test_visit_has_its_refunded_amount(admin, cashier, customer, visit):
    refund_items(admin, visit)

    assert get_visits(cashier, customer)["items"][0]["refundTotal"] == 50_000


def test_cashier_sees_a_visit_whose_sale_is_hidden_from_them(shop, customer, visit):
    other_cashier = shop.add_member(Role.CASHIER, name="Ayu", branch_ids=[shop.add_branch().id])

    assert other_cashier.get(f"/transactions/{visit['id']}").status_code == 404
    assert [item["id"] for item in get_visits(other_cashier, customer)["items"]] == [visit["id"]]


def test_voided_sale_is_not_a_visit(admin, customer, visit):
    void_sale(admin, visit)

    assert get_visits(admin, customer)["items"] == []


def test_visits_are_paged_newest_first(cashier, customer, create_sale, visit):
    latest_visit = create_sale(customerId=customer.id)

    first_page = get_visits(cashier, customer, limit=1)
    second_page = get_visits(cashier, customer, limit=1, cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == [latest_visit["id"], visit["id"]]
    assert second_page["nextCursor"] is None


def test_sql_function_returns_visits_to_a_cashier(cashier, customer, visit):
    assert count_visits_by_sql(cashier, customer) == 1


def test_sql_function_returns_nothing_to_a_barber(barber, customer, visit):
    assert count_visits_by_sql(barber, customer) == 0


def test_sql_function_returns_nothing_to_another_business(other_shop, customer, visit):
    assert count_visits_by_sql(other_shop.admin, customer) == 0


def test_ledger_lists_entries_newest_first(admin, cashier, customer, visit):
    void_sale(admin, visit)

    entries = list_ledger_entries(cashier, customer)

    assert [(entry["reason"], entry["delta"]) for entry in entries] == [
        ("void_reversal", -5),
        ("earn", 5),
    ]


def test_customer_whose_only_sale_was_voided_is_archived_on_delete(admin, customer, visit):
    void_sale(admin, visit)

    assert admin.delete(f"/customers/{customer.id}").json()["archived"] is True
