from functools import partial

import pytest
import time_machine

from tests.support.attendance import OPENING_TIME, add_day
from tests.support.sales import record_cash_movement


@pytest.fixture(autouse=True)
def clock():
    """Start each test on 3 March 2025, at 09:00 in the branch."""
    with time_machine.travel(OPENING_TIME.timestamp()) as traveller:
        yield traveller


@pytest.fixture
def record_advance(cashier, shift, barber):
    return partial(
        record_cash_movement, cashier, shift, category="salary_advance", staffId=barber.id
    )


@pytest.fixture
def record_tip_payout(cashier, shift, barber):
    return partial(record_cash_movement, cashier, shift, category="tip_payout", staffId=barber.id)


@pytest.fixture
def create_tipped_sale(create_sale, barber):
    """Record a haircut that earns the barber 20,000 commission and a 10,000 tip."""
    return partial(create_sale, tipAmount=10_000, tipBarberId=barber.id)


@pytest.fixture
def record_wage_payout(cashier, shift, barber):
    return partial(record_cash_movement, cashier, shift, category="wage_payout", staffId=barber.id)


@pytest.fixture
def attend_day(shop, admin, barber):
    return partial(add_day, admin, barber, shop.branch)
