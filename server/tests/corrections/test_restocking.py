from uuid import uuid4

import pytest

from tests.support.corrections import refund_items, void_refund
from tests.support.sales import build_line, void_sale
from tests.support.sync import pull_page


@pytest.fixture
def pomade(shop):
    return shop.add_product(track_stock=True)


@pytest.fixture
def count_stock(shop, admin, pomade):
    def post_count(quantity):
        body = {"id": uuid4(), "serviceId": pomade.id, "branchId": shop.branch.id}
        body |= {"reason": "count", "quantity": quantity}
        admin.post("/stock-movements", json=body).raise_for_status()

    return post_count


@pytest.fixture
def sale(pomade, count_stock, create_sale):
    """A sale of 2 units that leaves 8."""
    count_stock(10)
    return create_sale(lines=[build_line(pomade, qty=2)])


def get_quantity(admin):
    [level] = pull_page(admin)["stockLevels"]
    return level["quantity"]


@pytest.mark.parametrize(("restock", "expected"), [(None, 10), (True, 10), (False, 8)])
def test_void_restocks_unless_told_not_to(admin, sale, restock, expected):
    void_sale(admin, sale, restock=restock)

    assert get_quantity(admin) == expected


@pytest.mark.parametrize(("restock", "expected"), [(None, 8), (True, 10)])
def test_void_after_a_count_restocks_only_if_told_to(admin, sale, count_stock, restock, expected):
    count_stock(8)

    void_sale(admin, sale, restock=restock)

    assert get_quantity(admin) == expected


@pytest.mark.parametrize(("restock", "expected"), [(False, 8), (True, 9)])
def test_refund_restocks_only_if_told_to(admin, sale, restock, expected):
    refund_items(admin, sale, restock=restock)

    assert get_quantity(admin) == expected


def test_void_does_not_restock_a_refunded_unit_again(admin, sale):
    refund_items(admin, sale, restock=True)

    void_sale(admin, sale)

    assert get_quantity(admin) == 10


def test_voided_refund_undoes_its_restock(admin, sale):
    void_refund(admin, refund_items(admin, sale, restock=True))

    assert get_quantity(admin) == 8


def test_voided_refund_keeps_a_later_count(admin, sale, count_stock):
    refund = refund_items(admin, sale, restock=True)
    count_stock(8)

    void_refund(admin, refund)

    assert get_quantity(admin) == 8
