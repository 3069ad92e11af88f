from datetime import timedelta

from sqlalchemy import func, select

from tests.support.attendance import OPENING_TIME, post_clock, record_work_period


def list_barber_ids(member, branch):
    return member.get(f"/attendance/clocked-in-barbers?branch={branch.id}").json()["barberIds"]


def call_sql_function(member, branch):
    with member.open_sql_session() as session:
        return session.scalars(select(func.list_clocked_in_barbers(branch.id, OPENING_TIME))).all()


def test_cashier_learns_which_barbers_are_clocked_in(cashier, barber, branch):
    post_clock(cashier, "in", branch)
    post_clock(barber, "in", branch)

    assert list_barber_ids(cashier, branch) == [str(barber.id)]


def test_barber_who_clocked_out_is_not_listed(cashier, barber, branch, clock):
    record_work_period(barber, branch, clock, hours=1)

    assert list_barber_ids(cashier, branch) == []


def test_barber_who_forgot_to_clock_out_is_not_listed(cashier, barber, branch, clock):
    post_clock(barber, "in", branch)
    clock.shift(timedelta(days=1))

    assert list_barber_ids(cashier, branch) == []


def test_barber_is_listed_only_in_the_branch_of_the_clock_in(admin, barber, branch, second_branch):
    post_clock(barber, "in", branch)

    assert list_barber_ids(admin, second_branch) == []


def test_sql_function_returns_nothing_to_another_business(other_shop, barber, branch):
    post_clock(barber, "in", branch)

    assert call_sql_function(other_shop.admin, branch) == []


def test_sql_function_returns_nothing_to_another_branch(shop, barber, branch, second_branch):
    other_cashier = shop.add_member("cashier", name="Putu", branch_ids=[second_branch.id])
    post_clock(barber, "in", branch)

    assert call_sql_function(other_cashier, branch) == []
