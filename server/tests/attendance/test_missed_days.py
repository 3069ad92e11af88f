from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.attendance import build_missed_day, list_records, post_clock
from tests.support.responses import get_error


@pytest.fixture
def post_missed_day(admin, barber, branch):
    return lambda **fields: admin.post(
        "/attendance", json=build_missed_day(barber, branch, **fields)
    )


def test_missed_day_counts_as_a_day_with_its_hours(barber, post_missed_day):
    post_missed_day()

    summary = barber.get("/attendance/summary?from=2025-03-01&to=2025-03-31").json()

    assert (summary["dayCount"], summary["workedMinutes"]) == (1, 480)


def test_staff_member_reads_who_added_the_day_and_why(admin, barber, post_missed_day):
    post_missed_day()

    [record] = list_records(barber)

    assert (record["addedById"], record["reason"]) == (str(admin.id), "Phone was broken")


def test_missed_day_has_no_distance(post_missed_day):
    assert post_missed_day().json()["distanceM"] is None


def test_missed_day_has_the_business_date_of_its_branch(post_missed_day):
    record = post_missed_day(clockIn="2025-03-01T23:00:00Z").json()

    assert record["businessDate"] == "2025-03-02"


def test_retry_returns_the_stored_record(post_missed_day):
    record_id = uuid4()

    first, second = post_missed_day(id=record_id), post_missed_day(id=record_id)

    assert (first.status_code, second.status_code) == (201, 200)
    assert second.json() == first.json()


def test_same_day_from_a_second_admin_overlaps(post_missed_day):
    post_missed_day()

    assert get_error(post_missed_day()) == (409, "attendance_overlap")


def test_hours_within_an_open_record_overlap(barber, branch, post_missed_day, clock):
    post_clock(barber, "in", branch)
    clock.shift(timedelta(hours=5))

    response = post_missed_day(
        clockIn="2025-03-03T10:00:00+07:00", clockOut="2025-03-03T12:00:00+07:00"
    )

    assert get_error(response) == (409, "attendance_overlap")


@pytest.mark.usefixtures("clock")
@pytest.mark.parametrize(
    ("clock_in", "clock_out", "expected_code"),
    [
        ("03-04T09:00", "03-04T17:00", "future_clock_in"),
        ("03-03T08:00", "03-03T17:00", "future_clock_out"),
        ("03-02T17:00", "03-02T09:00", "invalid_attendance_duration"),
        ("03-01T09:00", "03-02T09:01", "invalid_attendance_duration"),
    ],
)
def test_impossible_times_are_rejected(post_missed_day, clock_in, clock_out, expected_code):
    response = post_missed_day(clockIn=f"2025-{clock_in}+07:00", clockOut=f"2025-{clock_out}+07:00")

    assert get_error(response) == (422, expected_code)


def test_missed_day_needs_a_reason(post_missed_day):
    assert post_missed_day(reason=" ").json()["details"]["fields"].keys() == {"reason"}
