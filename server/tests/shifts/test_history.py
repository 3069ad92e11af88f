from datetime import timedelta

from klimis.clock import get_current_time
from tests.support.sales import close_shift, open_shift


def list_shift_ids(member, **params):
    return [shift["id"] for shift in member.get("/shifts", params=params).json()["items"]]


def test_admin_sees_every_shift_newest_first(shop, admin, shift):
    later_shift = open_shift(admin, shop.branch)

    assert list_shift_ids(admin) == [later_shift["id"], shift["id"]]


def test_cashier_sees_only_their_own_shifts(shop, admin, cashier, shift):
    open_shift(admin, shop.branch)

    assert list_shift_ids(cashier) == [shift["id"]]


def test_history_includes_the_stored_summary(admin, cashier, shift):
    summary = close_shift(cashier, shift)["summary"]

    assert admin.get("/shifts").json()["items"][0]["summary"] == summary


def test_history_filters_by_status(shop, admin, shift):
    close_shift(admin, open_shift(admin, shop.branch))

    assert list_shift_ids(admin, status="open") == [shift["id"]]


def test_history_filters_by_branch(shop, admin, shift):
    open_shift(admin, shop.add_branch())

    assert list_shift_ids(admin, branch=shift["branchId"]) == [shift["id"]]


def test_history_filters_by_opening_date(shop, admin, shift):
    open_shift(admin, shop.branch, openedAt=get_current_time() - timedelta(days=2))

    assert list_shift_ids(admin, **{"from": shift["businessDate"]}) == [shift["id"]]
