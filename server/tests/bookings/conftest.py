import pytest

from klimis.roles import Role
from tests.support.bookings import Calendar


@pytest.fixture
def calendar(shop, cashier, barber, haircut):
    """The cashier's calendar of a branch that opens daily from 10:00 to 12:00, with one barber."""
    branch_calendar = Calendar(cashier, shop.branch, haircut)
    branch_calendar.set_hours(shop.admin, "10:00-12:00")
    return branch_calendar


@pytest.fixture
def second_barber(shop):
    return shop.add_member(Role.BARBER, name="Rizky")
