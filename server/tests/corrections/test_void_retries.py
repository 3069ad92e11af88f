import pytest

from tests.support.responses import get_error
from tests.support.sales import build_line, void_sale


@pytest.fixture
def product_sale(shop, create_sale):
    return create_sale(lines=[build_line(shop.add_product(track_stock=True))])


@pytest.mark.parametrize("restock", [True, False])
def test_retry_with_the_same_restock_returns_the_stored_void(admin, product_sale, restock):
    expected = void_sale(admin, product_sale, restock=restock)

    assert void_sale(admin, product_sale, restock=restock)["voidedAt"] == expected["voidedAt"]


@pytest.mark.parametrize(
    ("restock", "expected_code"), [(True, "voided_with_restock"), (False, "voided_without_restock")]
)
def test_retry_with_another_restock_names_the_stored_one(
    admin, product_sale, restock, expected_code
):
    void_sale(admin, product_sale, restock=restock)

    body = {"reason": "Wrong customer", "restock": not restock}
    response = admin.post(f"/transactions/{product_sale['id']}/void", json=body)

    assert get_error(response) == (409, expected_code)
