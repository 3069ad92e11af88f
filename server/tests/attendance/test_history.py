from datetime import timedelta

from tests.support.attendance import list_records, post_clock, record_work_period

MARCH_SUMMARY_PATH = "/attendance/summary?from=2025-03-01&to=2025-03-31"


def test_log_filters_by_business_date(admin, barber, branch, clock):
    for _ in range(3):
        post_clock(barber, "in", branch)
        clock.shift(timedelta(days=1))

    records = list_records(admin, **{"from": "2025-03-04", "to": "2025-03-04"})

    assert [record["businessDate"] for record in records] == ["2025-03-04"]


def test_log_filters_by_branch(admin, barber, branch, second_branch):
    post_clock(admin, "in", second_branch)
    record = post_clock(barber, "in", branch).json()

    assert list_records(admin, branch=branch.id) == [record]


def test_log_filters_by_staff(admin, barber, branch):
    post_clock(barber, "in", branch)
    record = post_clock(admin, "in", branch).json()

    assert list_records(admin, staff=admin.id) == [record]


def test_open_only_leaves_out_closed_and_forgotten_records(admin, cashier, barber, branch, clock):
    post_clock(admin, "in", branch)
    clock.shift(timedelta(days=1))
    record_work_period(cashier, branch, clock, hours=1)
    open_record = post_clock(barber, "in", branch).json()

    assert list_records(admin, openOnly=True) == [open_record]


def test_log_pages_from_newest_to_oldest(admin, barber, branch, clock):
    older, newer = [record_work_period(barber, branch, clock, hours=1) for _ in range(2)]

    first_page = admin.get("/attendance?limit=1").json()

    assert first_page["items"] == [newer]
    assert list_records(admin, cursor=first_page["nextCursor"]) == [older]


def test_summary_counts_two_records_of_one_date_as_one_day(barber, branch, clock):
    record_work_period(barber, branch, clock, hours=3)
    record_work_period(barber, branch, clock, hours=4)

    summary = barber.get(MARCH_SUMMARY_PATH).json()

    assert summary == {"openRecord": None, "dayCount": 1, "workedMinutes": 420}


def test_summary_of_an_admin_counts_only_their_own_records(admin, barber, branch, clock):
    record_work_period(barber, branch, clock, hours=3)

    assert admin.get(MARCH_SUMMARY_PATH).json()["dayCount"] == 0


def test_summary_has_the_open_record_of_the_previous_month(barber, branch, clock):
    clock.move_to("2025-02-28T22:00:00+07:00")
    record = post_clock(barber, "in", branch).json()
    clock.shift(timedelta(hours=3))

    summary = barber.get(MARCH_SUMMARY_PATH).json()

    assert summary == {"openRecord": record, "dayCount": 0, "workedMinutes": 0}
