from datetime import timedelta

import pytest

from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support.responses import get_error
from tests.support.sales import (
    backdate_shift,
    build_line,
    close_shift,
    list_sales,
    open_shift,
    record_sale,
    void_sale,
)


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


@pytest.fixture
def create_past_sale(create_sale):
    return lambda age_days: create_sale(createdAt=get_current_time() - timedelta(days=age_days))


@pytest.fixture
def other_branch_sale(shop, admin, haircut, barber):
    return record_sale(admin, open_shift(admin, shop.add_branch()), [build_line(haircut, barber)])


def test_list_pages_from_newest_to_oldest(admin, create_past_sale):
    middle, oldest, newest = map(create_past_sale, [1, 2, 0])

    first_page = admin.get("/transactions", params={"limit": 2}).json()
    second_page = admin.get("/transactions", params={"cursor": first_page["nextCursor"]}).json()

    assert first_page["items"] == [newest, middle]
    assert second_page == {"items": [oldest], "nextCursor": None}


def test_date_filter_includes_both_ends(admin, create_past_sale):
    _, last, first, _ = map(create_past_sale, range(4))

    sales = list_sales(admin, **{"from": first["businessDate"], "to": last["businessDate"]})

    assert sales == [last, first]


def test_list_filters_by_branch(admin, create_sale, other_branch_sale):
    create_sale()

    assert list_sales(admin, branch=other_branch_sale["branchId"]) == [other_branch_sale]


def test_list_filters_by_method(admin, create_sale):
    create_sale()
    qris_sale = create_sale(method="qris")

    assert list_sales(admin, method="qris") == [qris_sale]


def test_list_filters_by_status(admin, create_sale):
    create_sale()
    voided_sale = void_sale(admin, create_sale())

    assert list_sales(admin, status="void") == [voided_sale]


def test_search_tells_branches_with_the_same_sequence_apart(admin, create_sale, other_branch_sale):
    create_sale()

    assert list_sales(admin, search=other_branch_sale["receiptNo"]) == [other_branch_sale]


def test_search_by_branch_code_and_date_finds_that_day(shop, admin, create_past_sale):
    _, todays_sale = map(create_past_sale, [1, 0])

    assert list_sales(admin, search=f"B1-{shop.today:%Y%m%d}") == [todays_sale]


def test_cashier_sees_only_todays_sales_of_a_colleague(shop, create_past_sale):
    _, todays_sale = map(create_past_sale, [1, 0])

    assert list_sales(shop.add_member(Role.CASHIER, name="Wulan")) == [todays_sale]


def test_cashier_sees_earlier_sales_of_their_open_shift(cashier, create_past_sale):
    sale = create_past_sale(1)

    assert list_sales(cashier) == [sale]


def test_cashier_does_not_see_earlier_sales_of_a_closed_shift(cashier, shift, create_past_sale):
    create_past_sale(1)
    close_shift(cashier, shift)

    assert list_sales(cashier) == []


def test_cashier_cannot_read_a_sale_of_another_branch(cashier, other_branch_sale):
    assert cashier.get(f"/transactions/{other_branch_sale['id']}").status_code == 404


def test_cashier_cannot_filter_by_another_branch(cashier, other_branch_sale):
    response = cashier.get("/transactions", params={"branch": other_branch_sale["branchId"]})

    assert get_error(response) == (403, "branch_forbidden")
