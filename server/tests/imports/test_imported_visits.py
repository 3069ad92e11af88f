"""Visits from a file have no sales behind them, and still count."""

import pytest

from tests.support.imports import import_file, list_stored_fields
from tests.support.reports import build_range
from tests.support.sales import void_sale


@pytest.fixture
def customer_id(admin):
    import_file(admin, "name,visits,last visit\nBudi,14,2024-12-28")
    return list_stored_fields(admin, "/customers", "id")[0][0]


def test_void_of_the_first_sale_restores_them(admin, customer_id, create_sale):
    void_sale(admin, create_sale(customerId=customer_id))

    visits = list_stored_fields(admin, "/customers", "visitCount", "lastVisitAt")
    assert visits == [(14, "2024-12-28T05:00:00Z")]


def test_first_sale_is_that_of_a_returning_customer(shop, admin, customer_id, create_sale):
    create_sale(customerId=customer_id)

    response = admin.get("/reports/customers", params=build_range(shop.today))

    assert response.json() == {"newCount": 0, "returningCount": 1, "walkInCount": 0}


def test_customer_is_archived_instead_of_deleted(admin, customer_id):
    admin.delete(f"/customers/{customer_id}")

    assert list_stored_fields(admin, "/customers", "archived") == [(True,)]
