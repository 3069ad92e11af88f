from datetime import timedelta

import pytest

from tests.support.attendance import OPENING_TIME, list_records, post_clock, record_work_period
from tests.support.responses import get_error

HOUR = timedelta(hours=1)


def post_correction(admin, record, **fields):
    body = {"clockIn": record["clockIn"], "clockOut": record["clockOut"], "reason": "Phone died"}
    return admin.post(f"/attendance/{record['id']}/corrections", json=body | fields)


@pytest.fixture
def closed_record(barber, branch, clock):
    """Lasts 4 hours from `OPENING_TIME`. The clock is then 12 hours past `OPENING_TIME`."""
    record = record_work_period(barber, branch, clock, hours=4)
    clock.shift(8 * HOUR)
    return record


def test_correction_changes_the_worked_minutes(admin, closed_record):
    response = post_correction(admin, closed_record, clockOut=OPENING_TIME + 9 * HOUR)

    assert (response.status_code, response.json()["workedMinutes"]) == (201, 540)


def test_barber_sees_the_original_times_reason_and_author(admin, barber, closed_record):
    post_correction(admin, closed_record, clockIn=OPENING_TIME - HOUR, clockOut=OPENING_TIME + HOUR)

    [correction] = list_records(barber)[0]["corrections"]

    assert correction["previousClockIn"] == closed_record["clockIn"]
    assert correction["previousClockOut"] == closed_record["clockOut"]
    assert (correction["reason"], correction["correctedById"]) == ("Phone died", str(admin.id))


def test_second_correction_keeps_the_first(admin, closed_record, clock):
    post_correction(admin, closed_record, reason="First")
    clock.shift(HOUR)

    record = post_correction(admin, closed_record, reason="Second").json()

    assert [correction["reason"] for correction in record["corrections"]] == ["First", "Second"]


def test_retried_correction_is_stored_once(admin, closed_record):
    post_correction(admin, closed_record, clockOut=OPENING_TIME + HOUR)

    record = post_correction(admin, closed_record, clockOut=OPENING_TIME + HOUR).json()

    assert len(record["corrections"]) == 1


def test_correction_gives_hours_to_a_missing_clock_out(admin, barber, branch, clock):
    forgotten_record = post_clock(barber, "in", branch).json()
    clock.shift(24 * HOUR)
    post_clock(barber, "in", branch)

    record = post_correction(admin, forgotten_record, clockOut=OPENING_TIME + 8 * HOUR).json()

    assert (record["status"], record["workedMinutes"]) == ("closed", 480)


def test_corrected_clock_in_leaves_an_open_record_open(admin, barber, branch, clock):
    record = post_clock(barber, "in", branch).json()

    assert post_correction(admin, record, clockIn=OPENING_TIME - HOUR).json()["status"] == "open"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"reason": " "}, "invalid_input"),
        ({"clockIn": "2025-03-03T09:00:00"}, "invalid_input"),
        ({"clockIn": "0001-01-01T00:00:00+07:00"}, "invalid_input"),
        ({"clockIn": OPENING_TIME - 10 * HOUR}, "invalid_clock_in"),
        ({"clockIn": OPENING_TIME + 13 * HOUR}, "invalid_clock_in"),
        ({"clockOut": None}, "clock_out_required"),
        ({"clockOut": OPENING_TIME - HOUR}, "invalid_attendance_duration"),
        ({"clockOut": OPENING_TIME + 25 * HOUR}, "invalid_attendance_duration"),
        ({"clockOut": OPENING_TIME + 13 * HOUR}, "future_clock_out"),
    ],
)
def test_invalid_correction_is_rejected_at_its_field(admin, closed_record, fields, expected_code):
    error = post_correction(admin, closed_record, **fields).json()

    assert (error["code"], list(error["details"]["fields"])) == (expected_code, list(fields))


def test_correction_cannot_overlap_another_record(admin, barber, branch, clock):
    morning_record = record_work_period(barber, branch, clock, hours=3)
    record_work_period(barber, branch, clock, hours=3)

    response = post_correction(admin, morning_record, clockOut=OPENING_TIME + 4 * HOUR)

    assert get_error(response) == (409, "attendance_overlap")


def test_correction_cannot_overlap_a_record_of_the_next_day(admin, barber, branch, clock):
    first_record = record_work_period(barber, branch, clock, hours=3)
    clock.shift(19 * HOUR)
    record_work_period(barber, branch, clock, hours=3)

    response = post_correction(admin, first_record, clockOut=OPENING_TIME + 23 * HOUR)

    assert get_error(response) == (409, "attendance_overlap")
