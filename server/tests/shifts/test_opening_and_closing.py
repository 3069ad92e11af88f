from collections import Counter
from datetime import timedelta
from functools import partial

from sqlalchemy import update

from klimis.clock import get_current_time
from klimis.roles import Role
from klimis.shifts.models import Shift
from klimis.staff.models import Staff
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_field_errors
from tests.support.sales import build_shift_opening, close_shift


def post_opening(member, branch, **fields):
    return member.post("/shifts/open", json=build_shift_opening(branch, **fields))


def post_close(member, shift, counted_cash=100_000):
    return member.post("/shifts/close", json={"shiftId": shift["id"], "countedCash": counted_cash})


def test_opening_creates_a_shift_for_the_caller(shop, cashier):
    response = post_opening(cashier, shop.branch, opening_cash=0)

    shift = response.json()
    assert (response.status_code, shift["status"], shift["cashierName"]) == (201, "open", "Sari")


def test_opening_cash_cannot_be_negative(shop, cashier):
    response = post_opening(cashier, shop.branch, opening_cash=-1)

    assert get_field_errors(response) == {"openingCash": "The minimum is 0."}


def test_repeated_opening_returns_the_shift_even_after_it_closed(shop, cashier, shift):
    closed_shift = close_shift(cashier, shift)

    response = post_opening(cashier, shop.branch, id=shift["id"])

    assert (response.status_code, response.json()) == (200, closed_shift)


def test_second_device_is_told_which_shift_is_open(shop, cashier, shift):
    response = post_opening(cashier, shop.branch, opening_cash=70_000)

    assert get_error(response) == (409, "shift_already_open")
    assert response.json()["details"] == {"shiftId": shift["id"], "openingCash": 100_000}


def test_simultaneous_openings_leave_one_open_shift(shop, cashier):
    responses = run_concurrently([partial(post_opening, cashier, shop.branch)] * 8)

    assert Counter(map(get_error, responses)) == {(201, None): 1, (409, "shift_already_open"): 7}


def test_one_person_can_have_a_shift_open_in_each_branch(shop, admin):
    post_opening(admin, shop.branch)

    assert post_opening(admin, shop.add_branch()).status_code == 201


def test_cashier_cannot_open_in_another_branch(shop, cashier):
    assert get_error(post_opening(cashier, shop.add_branch())) == (403, "branch_forbidden")


def test_archived_branch_rejects_a_shift(shop, admin):
    response = post_opening(admin, shop.add_branch(archived=True))

    assert get_error(response) == (409, "shift_branch_archived")


def test_id_of_a_colleagues_shift_is_a_conflict(shop, shift):
    colleague = shop.add_member(Role.CASHIER, name="Wulan")

    response = post_opening(colleague, shop.branch, id=shift["id"])

    assert get_error(response) == (409, "entry_id_taken")


def test_repeated_close_returns_the_stored_shift(cashier, shift):
    first_result = close_shift(cashier, shift, counted_cash=90_000)

    assert close_shift(cashier, shift, counted_cash=90_000) == first_result


def test_closed_shift_rejects_a_different_count(cashier, shift):
    close_shift(cashier, shift, counted_cash=90_000)

    assert get_error(post_close(cashier, shift, 100_000)) == (409, "shift_closed")


def test_cashier_can_close_after_leaving_the_branch(shop, cashier, shift):
    shop.update_record(Staff, cashier.id, branch_ids=[shop.add_branch().id])

    assert close_shift(cashier, shift)["status"] == "closed"


def test_closing_time_is_never_before_the_opening_time(cashier, shift):
    closed_shift = close_shift(cashier, shift, closedAt=get_current_time() - timedelta(days=1))

    assert closed_shift["closedAt"] == shift["openedAt"]


def test_admin_needs_a_reason_to_close_a_cashiers_shift(admin, shift):
    response = post_close(admin, shift)

    assert get_field_errors(response) == {"reason": "Give a reason for closing Sari's shift."}


def test_admin_closes_a_cashiers_shift_with_a_reason(admin, shift):
    assert close_shift(admin, shift, reason="Sari went home")["closeReason"] == "Sari went home"


def test_cashier_cannot_close_a_colleagues_shift(shop, shift):
    colleague = shop.add_member(Role.CASHIER, name="Wulan")

    assert get_error(post_close(colleague, shift)) == (404, "shift_not_found")


def test_policy_prevents_any_update_of_a_closed_shift(admin, cashier, shift):
    close_shift(cashier, shift)

    with admin.open_sql_session() as session:
        result = session.execute(update(Shift).values(counted_cash=0, sync_version=0))

    assert result.rowcount == 0
