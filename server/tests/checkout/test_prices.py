"""A sale's prices are checked against those that applied in its branch."""

import pytest

from klimis.clock import get_current_time
from tests.support.responses import get_error, get_success_body
from tests.support.reviews import record_sale_review, upload_review
from tests.support.sales import backdate_shift, build_line, list_sales


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


@pytest.fixture
def change_prices(shop, admin, haircut, shift):
    def send_prices(*, base_price=50_000, branch_price=None):
        overrides = [{"branchId": shop.branch.id, "price": branch_price}] if branch_price else []
        body = {"price": base_price, "branchPrices": overrides}
        admin.patch(f"/services/{haircut.id}", json=body).raise_for_status()

    return send_prices


def get_mark(sale):
    return sale["hasOutdatedPrice"], sale["lines"][0]["missedPrice"]


def test_base_price_is_rejected_where_an_override_always_applied(shop, admin, barber, post_sale):
    overrides = [{"branchId": shop.branch.id, "price": 90_000}]
    body = {"name": "Perm", "price": 50_000, "branchPrices": overrides}
    perm = get_success_body(admin.post("/services", json=body))

    line = {"serviceId": perm["id"], "unitPrice": 50_000, "qty": 1, "barberId": barber.id}

    assert get_error(post_sale(lines=[line])) == (422, "price_mismatch")


def test_base_price_set_together_with_an_override_is_rejected(
    haircut, barber, change_prices, post_sale
):
    change_prices(base_price=60_000, branch_price=90_000)

    response = post_sale(lines=[build_line(haircut, barber, unitPrice=60_000)])

    assert get_error(response) == (422, "price_mismatch")


@pytest.mark.parametrize("change", [{"base_price": 90_000}, {"branch_price": 90_000}])
def test_sale_at_a_replaced_price_is_recorded_as_paid_and_marked(
    change_prices, create_sale, change
):
    change_prices(**change)

    sale = create_sale()

    assert (sale["total"], *get_mark(sale)) == (50_000, True, 90_000)


def test_sale_made_before_a_price_change_is_not_marked(change_prices, create_sale):
    sold_at = get_current_time()
    change_prices(base_price=60_000)

    assert get_mark(create_sale(createdAt=sold_at)) == (False, None)


def test_sale_at_a_price_that_applies_again_is_not_marked(change_prices, create_sale):
    change_prices(branch_price=90_000)
    change_prices(branch_price=None)

    assert get_mark(create_sale()) == (False, None)


def test_new_price_on_a_device_with_a_slow_clock_is_not_marked(
    haircut, barber, change_prices, create_sale
):
    device_time = get_current_time()
    change_prices(base_price=60_000)

    sale = create_sale(lines=[build_line(haircut, barber, unitPrice=60_000)], createdAt=device_time)

    assert get_mark(sale) == (False, None)


def test_reviewed_sale_at_a_price_that_never_applied_is_marked(
    shop, admin, cashier, haircut, barber, build_haircut_sale
):
    payload = build_haircut_sale([build_line(haircut, barber, unitPrice=1_000)])
    review = upload_review(cashier, shop.branch, "sale", payload)

    assert get_mark(record_sale_review(admin, review)) == (True, 50_000)


def test_list_can_show_only_the_marked_sales(admin, change_prices, create_sale):
    create_sale()
    change_prices(base_price=60_000)
    marked_sale = create_sale()

    assert list_sales(admin, outdatedPriceOnly=True) == [marked_sale]
