from datetime import timedelta
from functools import partial

from tests.support.attendance import list_records, post_clock, record_work_period
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error


def test_clock_in_opens_a_record_with_the_distance(barber, branch):
    response = post_clock(barber, "in", branch, distance_m=40)

    record = response.json()
    assert (response.status_code, record["status"], record["distanceM"]) == (201, "open", 40)


def test_acceptance_check_10_clock_in_500_m_away_is_rejected_with_the_distance(barber, branch):
    response = post_clock(barber, "in", branch, distance_m=500)

    assert (response.status_code, response.json()["details"]["distanceM"]) == (422, 500)
    assert list_records(barber) == []


def test_clock_in_at_exactly_the_radius_passes(barber, branch):
    assert post_clock(barber, "in", branch, distance_m=150).status_code == 201


def test_clock_in_one_meter_past_the_radius_is_rejected(barber, branch):
    message = post_clock(barber, "in", branch, distance_m=151).json()["message"]

    assert message == "You are 151 m from Kemang. Move within 150 m to clock in."


def test_branch_without_coordinates_rejects_clock_in(shop, barber):
    assert post_clock(barber, "in", shop.branch).json()["code"] == "branch_location_missing"


def test_clock_in_needs_a_position(barber, branch):
    response = barber.post("/attendance/clock", json={"action": "in", "branchId": branch.id})

    assert get_error(response) == (422, "position_required")


def test_record_has_the_business_date_of_its_branch(barber, branch, clock):
    clock.move_to("2025-03-03T17:00:00+00:00")

    assert post_clock(barber, "in", branch).json()["businessDate"] == "2025-03-04"


def test_simultaneous_clock_ins_leave_one_open_record(barber, branch):
    responses = run_concurrently([partial(post_clock, barber, "in", branch)] * 10)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert len(list_records(barber)) == 1


def test_open_record_blocks_clock_in_at_another_branch(admin, branch, second_branch):
    post_clock(admin, "in", branch)

    assert post_clock(admin, "in", second_branch).json()["code"] == "already_clocked_in"


def test_clock_out_closes_the_record_with_its_minutes(barber, branch, clock):
    record = record_work_period(barber, branch, clock, hours=8.5)

    assert (record["status"], record["workedMinutes"]) == ("closed", 510)


def test_worked_minutes_ignore_seconds(barber, branch, clock):
    clock.move_to("2025-03-03T09:00:50+07:00")
    post_clock(barber, "in", branch)
    clock.move_to("2025-03-03T10:00:10+07:00")

    assert post_clock(barber, "out", branch).json()["workedMinutes"] == 60


def test_distance_never_blocks_clock_out(barber, branch):
    post_clock(barber, "in", branch)

    assert post_clock(barber, "out", branch, distance_m=9_000).status_code == 200


def test_clock_out_needs_no_position(barber, branch):
    post_clock(barber, "in", branch)

    response = barber.post("/attendance/clock", json={"action": "out", "branchId": branch.id})

    assert response.status_code == 200


def test_clock_out_without_an_open_record_returns_409(barber, branch):
    response = post_clock(barber, "out", branch)

    assert get_error(response) == (409, "not_clocked_in")


def test_record_is_still_open_after_exactly_16_hours(barber, branch, clock):
    assert record_work_period(barber, branch, clock, hours=16)["workedMinutes"] == 960


def test_clock_out_after_more_than_16_hours_is_rejected(barber, branch, clock):
    post_clock(barber, "in", branch)
    clock.shift(timedelta(hours=16, seconds=1))

    assert post_clock(barber, "out", branch).json()["code"] == "not_clocked_in"


def test_next_clock_in_closes_a_forgotten_record_without_hours(barber, branch, clock):
    post_clock(barber, "in", branch)
    clock.shift(timedelta(days=1))

    post_clock(barber, "in", branch)

    records = [(record["status"], record["workedMinutes"]) for record in list_records(barber)]
    assert records == [("open", 0), ("missing_clock_out", 0)]


def test_clock_in_the_next_morning_marks_the_evening_record_missing(barber, branch, clock):
    clock.move_to("2025-03-03T17:00:00+07:00")
    post_clock(barber, "in", branch)
    clock.move_to("2025-03-04T08:30:00+07:00")

    post_clock(barber, "in", branch)

    records = [(record["status"], record["workedMinutes"]) for record in list_records(barber)]
    assert records == [("open", 0), ("missing_clock_out", 0)]


def test_night_shift_clocks_out_after_midnight(barber, branch, clock):
    clock.move_to("2025-03-03T20:00:00+07:00")

    record = record_work_period(barber, branch, clock, hours=6)

    assert (record["businessDate"], record["workedMinutes"]) == ("2025-03-03", 360)


def test_clock_in_retried_across_midnight_adds_no_second_day(barber, branch, clock):
    clock.move_to("2025-03-03T23:59:50+07:00")
    post_clock(barber, "in", branch)
    clock.shift(timedelta(seconds=30))

    assert get_error(post_clock(barber, "in", branch)) == (409, "already_clocked_in")
