from sqlalchemy import text

from tests.support.attendance import list_records, post_clock, record_work_period


def test_cashier_reads_no_record_of_a_colleague(cashier, barber, branch):
    post_clock(barber, "in", branch)

    assert list_records(cashier, staff=barber.id) == []


def test_barber_cannot_clock_in_at_another_branch(barber, second_branch):
    assert post_clock(barber, "in", second_branch).json()["code"] == "branch_forbidden"


def test_branch_of_another_business_is_not_found(other_shop, branch):
    assert post_clock(other_shop.admin, "in", branch).status_code == 404


def test_policy_keeps_a_barber_from_changing_their_closed_record(barber, branch, clock):
    record_work_period(barber, branch, clock, hours=1)

    with barber.open_sql_session() as session:
        row_count = session.execute(text("UPDATE attendance SET clock_out = now()")).rowcount

    assert row_count == 0
