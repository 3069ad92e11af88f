from uuid import uuid4

import pytest

from klimis.limits import MAX_STOCK_QUANTITY
from tests.support.responses import get_error, list_error_fields
from tests.support.sales import void_sale
from tests.support.stock import get_quantity


def test_receipts_add_to_the_level(shop, post_movement):
    post_movement("receive", 12)
    post_movement("receive", 6)

    assert get_quantity(shop) == 18


def test_repeated_receipt_adds_once(shop, post_movement):
    movement_id = uuid4()

    responses = [post_movement("receive", 12, id=movement_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert get_quantity(shop) == 12


def test_count_stores_its_difference_from_the_level(post_movement):
    post_movement("receive", 12)

    movement = post_movement("count", 9).json()

    assert (movement["countedQuantity"], movement["delta"]) == (9, -3)


def test_count_replaces_a_negative_level(shop, post_movement, sell_pomade):
    sell_pomade(2)

    post_movement("count", 0)

    assert get_quantity(shop) == 0


def test_repeated_count_does_not_undo_a_later_sale(shop, post_movement, sell_pomade):
    count = post_movement("count", 10).json()
    sell_pomade(2)

    post_movement("count", 10, id=count["id"])

    assert get_quantity(shop) == 8


def test_count_in_another_branch_leaves_the_level_unchanged(shop, post_movement):
    post_movement("receive", 12)

    movement = post_movement("count", 3, branchId=shop.add_branch().id).json()

    assert movement["delta"] == 3
    assert get_quantity(shop) == 12


def test_history_lists_the_movements_of_one_branch_newest_first(
    shop, admin, pomade, post_movement, sell_pomade
):
    post_movement("receive", 12)
    void_sale(admin, sell_pomade(2))
    post_movement("count", 11)
    post_movement("receive", 5, branchId=shop.add_branch().id)

    params = {"service": pomade.id, "branch": shop.branch.id}
    movements = admin.get("/stock-movements", params=params).json()["items"]

    history = [(movement["reason"], movement["delta"]) for movement in movements]
    assert history == [("count", -1), ("void", 2), ("sale", -2), ("receive", 12)]


def test_untracked_product_is_rejected(shop, post_movement):
    response = post_movement("receive", 1, serviceId=shop.add_product(name="Comb").id)

    assert get_error(response) == (409, "stock_not_tracked")


@pytest.mark.parametrize(
    ("reason", "quantity"), [("receive", 0), ("count", -1), ("count", MAX_STOCK_QUANTITY + 1)]
)
def test_invalid_quantity_is_rejected_at_its_field(post_movement, reason, quantity):
    assert list_error_fields(post_movement(reason, quantity)) == ["quantity"]


def test_product_of_another_business_is_not_found(other_shop, post_movement):
    response = post_movement("receive", 1, serviceId=other_shop.add_product(track_stock=True).id)

    assert response.status_code == 404
