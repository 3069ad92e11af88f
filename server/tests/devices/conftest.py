import pytest


@pytest.fixture
def counter(shop):
    return shop.add_counter()


@pytest.fixture
def operator(counter, cashier):
    """`cashier` at the counter."""
    return counter.select_operator(cashier)
