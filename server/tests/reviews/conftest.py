import pytest

from tests.support.reviews import upload_review


@pytest.fixture
def upload_entry(shop, cashier):
    """Return a function that uploads one of the cashier's refused entries."""
    return lambda entry_type, payload: upload_review(cashier, shop.branch, entry_type, payload)


@pytest.fixture
def upload_sale(upload_entry, build_haircut_sale):
    return lambda **fields: upload_entry("sale", build_haircut_sale(**fields))
