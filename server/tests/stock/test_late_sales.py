"""A sale that was made offline reaches the server after other changes to the stock."""

import pytest

from klimis.clock import get_current_time
from tests.support.sales import backdate_shift, build_line
from tests.support.stock import get_level, get_quantity


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


@pytest.fixture
def sold_at(shift, post_movement):
    """The time of the offline sale, when 10 are in stock."""
    post_movement("receive", 10)
    return get_current_time()


def list_history(shop, product):
    params = {"service": product.id, "branch": shop.branch.id}
    movements = shop.admin.get("/stock-movements", params=params).json()["items"]
    return [(movement["reason"], movement["delta"]) for movement in reversed(movements)]


def test_count_supersedes_an_earlier_sale(shop, post_movement, sell_pomade, sold_at):
    post_movement("count", 8)

    sell_pomade(2, createdAt=sold_at)

    assert get_quantity(shop) == 8


def test_sale_explains_the_difference_of_the_next_count_only(
    shop, pomade, post_movement, sell_pomade, sold_at
):
    post_movement("count", 8)
    post_movement("count", 7)

    sell_pomade(2, createdAt=sold_at)

    assert list_history(shop, pomade) == [
        ("receive", 10),
        ("sale", -2),
        ("count", 0),
        ("count", -1),
    ]


def test_receipt_does_not_supersede_an_earlier_sale(shop, post_movement, sell_pomade, sold_at):
    post_movement("receive", 5)

    sell_pomade(2, createdAt=sold_at)

    assert get_quantity(shop) == 13


def test_count_in_another_branch_does_not_supersede_a_sale(
    shop, post_movement, sell_pomade, sold_at
):
    post_movement("count", 3, branchId=shop.add_branch().id)

    sell_pomade(2, createdAt=sold_at)

    assert get_quantity(shop) == 8


def test_count_of_one_product_leaves_the_other_to_be_reduced(
    shop, pomade, post_movement, create_sale, sold_at
):
    wax = shop.add_product(name="Wax", track_stock=True)
    post_movement("count", 4, serviceId=wax.id)

    create_sale(lines=[build_line(pomade), build_line(wax)], createdAt=sold_at)

    levels = shop.admin.get("/sync").json()["stockLevels"]
    quantities = {level["serviceId"]: level["quantity"] for level in levels}
    assert quantities == {str(pomade.id): 9, str(wax.id): 4}


def test_sale_made_before_stock_was_tracked_has_no_movement(shop, admin, create_sale, sold_at):
    comb = shop.add_product(name="Comb")
    admin.patch(f"/services/{comb.id}", json={"trackStock": True}).raise_for_status()

    create_sale(lines=[build_line(comb)], createdAt=sold_at)

    assert list_history(shop, comb) == []


def test_level_keeps_the_time_of_its_latest_count(shop, post_movement):
    count = post_movement("count", 8).json()

    post_movement("receive", 5)

    assert get_level(shop)["countedAt"] == count["createdAt"]
