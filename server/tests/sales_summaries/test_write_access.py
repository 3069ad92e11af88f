"""The function that writes the summaries bypasses the policies, so it checks the caller itself."""

from uuid import UUID

import pytest
from sqlalchemy.exc import ProgrammingError

from klimis.database.context import enter_staff_context
from klimis.roles import Role
from klimis.sales_summaries.service import add_sale_to_summaries
from klimis.transactions.models import Transaction
from tests.support.reports import get_report


@pytest.fixture
def add_sale_again(app, shop, create_sale):
    with app.state.session_factory() as owner_session:
        sale = owner_session.get_one(Transaction, (shop.id, UUID(create_sale()["id"])))

    def add_sale_as(member, business_id=shop.id):
        with app.state.session_factory.begin() as session:
            context = enter_staff_context(session, business_id=business_id, staff_id=member.id)
            add_sale_to_summaries(context, sale)

    return add_sale_as


def test_cashier_adds_to_their_branch(shop, cashier, add_sale_again):
    add_sale_again(cashier)

    assert get_report(shop)["salesTotal"] == 100_000


def test_cashier_cannot_add_to_another_branch(shop, add_sale_again):
    cashier = shop.add_member(Role.CASHIER, name="Ayu", branch_ids=[shop.add_branch().id])

    with pytest.raises(ProgrammingError, match="cannot sell"):
        add_sale_again(cashier)


def test_barber_cannot_add(barber, add_sale_again):
    with pytest.raises(ProgrammingError, match="cannot sell"):
        add_sale_again(barber)


def test_admin_cannot_add_to_another_business(other_shop, add_sale_again):
    with pytest.raises(ProgrammingError, match="cannot sell"):
        add_sale_again(other_shop.admin, business_id=other_shop.id)
