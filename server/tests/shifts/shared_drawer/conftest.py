import pytest

from klimis.roles import Role
from tests.support.sales import build_line, open_shift
from tests.support.shared_drawer import set_shared_drawer


@pytest.fixture
def colleague(shop):
    return shop.add_member(Role.CASHIER, name="Wulan")


@pytest.fixture
def shared_branch(shop):
    set_shared_drawer(shop, is_shared=True)
    return shop.branch


@pytest.fixture
def shared_shift(shared_branch, cashier, get_past_time):
    """The cashier opened it yesterday at 09:00."""
    return open_shift(cashier, shared_branch, openedAt=get_past_time(9))


@pytest.fixture
def lines(haircut, barber):
    return [build_line(haircut, barber)]
