from datetime import timedelta

import pytest

from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support.payroll import get_pay_summary, pay_period
from tests.support.sales import build_line, close_shift, open_shift, record_sale


@pytest.fixture
def other_barber(shop):
    return shop.add_member(Role.BARBER, name="Rizky", commission_pct=50)


@pytest.fixture
def other_cashier(shop):
    return shop.add_member(Role.CASHIER, name="Ayu")


@pytest.fixture
def other_shift(shop, other_cashier):
    """Another cashier's open shift, with 100,000 opening cash."""
    return open_shift(other_cashier, shop.branch)


@pytest.fixture
def past_sale(shop, haircut, barber):
    """Two haircuts for 100,000 in cash, sold two days ago in a shift that closed balanced."""
    past_cashier = shop.add_member(Role.CASHIER, name="Wati")
    sold_at = get_current_time() - timedelta(days=2)
    shift = open_shift(past_cashier, shop.branch, openedAt=sold_at)
    sale = record_sale(past_cashier, shift, [build_line(haircut, barber, qty=2)], createdAt=sold_at)
    close_shift(past_cashier, shift, counted_cash=200_000, closedAt=sold_at)
    return sale


@pytest.fixture
def past_shift(past_sale):
    return {"id": past_sale["shiftId"]}


@pytest.fixture
def pay_today(shop, admin):
    return lambda payee: pay_period(admin, payee, (shop.today, shop.today))


@pytest.fixture
def list_pay_balances(admin):
    return lambda *payees: [get_pay_summary(admin, payee)["netBalance"] for payee in payees]
