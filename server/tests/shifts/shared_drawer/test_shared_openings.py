from tests.support.sales import (
    build_sale,
    build_shift_opening,
    close_shift,
    get_shift,
    open_shift,
    record_sale,
)
from tests.support.shared_drawer import set_shared_drawer
from tests.support.sync import pull_page


def post_opening(member, branch, **fields):
    return member.post("/shifts/open", json=build_shift_opening(branch, **fields))


def test_second_opening_joins_the_open_shift(shared_branch, cashier, colleague):
    shift = open_shift(cashier, shared_branch)

    error = post_opening(colleague, shared_branch).json()

    assert (error["code"], error["details"]["shiftId"]) == ("shift_already_open", shift["id"])


def test_earlier_offline_opening_sets_the_opening_cash(
    shop, colleague, shared_shift, get_past_time
):
    post_opening(colleague, shop.branch, opening_cash=70_000, openedAt=get_past_time(8))

    assert get_shift(colleague, shared_shift)["openingCash"] == 70_000


def test_opening_from_before_the_count_joins_the_closed_shift(
    shop, cashier, colleague, shared_shift, get_past_time
):
    close_shift(cashier, shared_shift, closedAt=get_past_time(17))

    error = post_opening(colleague, shop.branch, openedAt=get_past_time(10)).json()

    assert error["details"]["shiftId"] == shared_shift["id"]


def test_opening_after_the_count_starts_a_new_shift(
    shop, cashier, colleague, shared_shift, get_past_time
):
    close_shift(cashier, shared_shift, closedAt=get_past_time(17))

    assert post_opening(colleague, shop.branch, openedAt=get_past_time(17)).status_code == 201


def test_opening_on_a_later_date_leaves_the_old_shift_uncounted(shop, colleague, shared_shift):
    open_shift(colleague, shop.branch)

    assert get_shift(colleague, shared_shift)["status"] == "uncounted"


def test_turning_on_sends_the_only_open_shift_with_its_sales(shop, colleague, shift, create_sale):
    sale = create_sale()
    first_page = pull_page(colleague)

    set_shared_drawer(shop, is_shared=True)

    page = pull_page(colleague, first_page)
    assert [(row["id"], row["isShared"]) for row in page["shifts"]] == [(shift["id"], True)]
    assert page["transactions"] == [sale]


def test_turning_on_keeps_two_open_shifts_apart(shop, cashier, colleague, shift, lines):
    open_shift(colleague, shop.branch)

    set_shared_drawer(shop, is_shared=True)

    assert colleague.post("/transactions", json=build_sale(shift, lines)).status_code == 404
    assert cashier.post("/transactions", json=build_sale(shift, lines)).status_code == 201


def test_turning_off_keeps_the_open_shift_shared(shop, colleague, shared_shift, lines):
    set_shared_drawer(shop, is_shared=False)

    assert record_sale(colleague, shared_shift, lines)["shiftId"] == shared_shift["id"]


def test_shift_opened_after_turning_off_is_personal(shop, shared_branch, cashier):
    set_shared_drawer(shop, is_shared=False)

    assert open_shift(cashier, shared_branch)["isShared"] is False


def test_offline_opening_stays_shared_after_turning_off(shop, shared_branch, cashier):
    set_shared_drawer(shop, is_shared=False)

    assert open_shift(cashier, shared_branch, isShared=True)["isShared"] is True


def test_offline_opening_stays_personal_after_turning_on(shared_branch, cashier):
    assert open_shift(cashier, shared_branch, isShared=False)["isShared"] is False


def test_cashier_cannot_share_a_drawer_that_no_admin_has_shared(shop, cashier):
    assert open_shift(cashier, shop.branch, isShared=True)["isShared"] is False
