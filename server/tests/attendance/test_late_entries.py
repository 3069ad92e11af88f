from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from klimis.roles import Role
from tests.support.attendance import OPENING_TIME, list_records, post_clock
from tests.support.sync import pull_page

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def post_entry(barber, branch):
    """Return a function that sends the barber's entry from `hours_ago` hours before now."""

    def post(action, *, hours_ago=0, **fields):
        created_at = OPENING_TIME - timedelta(hours=hours_ago)
        return post_clock(barber, action, branch, createdAt=created_at, **fields)

    return post


def test_late_entries_keep_their_times_and_date(post_entry):
    post_entry("in", hours_ago=48)

    record = post_entry("out", hours_ago=40).json()

    assert (record["businessDate"], record["workedMinutes"]) == ("2025-03-01", 480)


def test_prompt_entry_is_not_marked(post_entry):
    assert post_entry("in").json()["isSentLate"] is False


@pytest.mark.parametrize("hours_ago", [0.02, 2, -2])
def test_time_that_the_server_cannot_confirm_is_marked_with_its_arrival(post_entry, hours_ago):
    record = post_entry("in", hours_ago=hours_ago).json()

    assert record["isSentLate"] is True
    assert datetime.fromisoformat(record["clockInReceivedAt"]) == OPENING_TIME


def test_late_clock_in_is_checked_for_distance(post_entry):
    response = post_entry("in", hours_ago=2, distance_m=500)

    assert response.json()["code"] == "outside_attendance_radius"


def test_repeated_clock_in_returns_its_record(post_entry):
    record = post_entry("in", hours_ago=2).json()

    response = post_entry("in", hours_ago=2, id=record["id"])

    assert (response.status_code, response.json()) == (200, record)


def test_repeated_clock_out_leaves_a_later_record_open(barber, post_entry):
    entry_id = uuid4()
    post_entry("in", hours_ago=2)
    post_entry("out", id=entry_id)
    post_entry("in")

    assert post_entry("out", id=entry_id).status_code == 200
    assert [record["status"] for record in list_records(barber)] == ["open", "closed"]


def test_colleagues_id_is_rejected(cashier, branch, post_entry):
    record = post_clock(cashier, "in", branch).json()

    assert post_entry("in", id=record["id"]).json()["code"] == "attendance_id_taken"


def test_late_clock_in_on_the_next_morning_starts_a_new_day(barber, post_entry):
    post_entry("in", hours_ago=13)

    post_entry("in", hours_ago=1)

    assert [record["status"] for record in list_records(barber)] == ["open", "missing_clock_out"]


def test_earlier_day_that_arrives_after_todays_clock_in_is_stored_whole(barber, post_entry):
    post_entry("in")

    post_entry("in", hours_ago=24)
    post_entry("out", hours_ago=16)

    assert [record["status"] for record in list_records(barber)] == ["open", "closed"]


def test_late_clock_in_within_a_closed_record_is_rejected(post_entry):
    post_entry("in", hours_ago=24)
    post_entry("out", hours_ago=16)

    assert post_entry("in", hours_ago=20).json()["code"] == "already_clocked_in"


def test_late_clock_out_over_16_hours_after_its_clock_in_is_rejected(post_entry):
    post_entry("in", hours_ago=24)

    assert post_entry("out", hours_ago=7).json()["code"] == "not_clocked_in"


def test_pull_has_the_callers_open_record(barber, post_entry):
    record = post_entry("in").json()

    [open_record] = pull_page(barber)["openAttendance"]

    assert record == record | open_record


def test_pull_names_a_clocked_in_barber_without_the_time(cashier, barber, post_entry):
    post_entry("in")

    [open_record] = pull_page(cashier)["openAttendance"]

    assert (open_record["staffId"], open_record["clockIn"]) == (str(barber.id), None)


def test_pull_omits_other_branches_and_businesses(shop, other_shop, second_branch, post_entry):
    other_cashier = shop.add_member(Role.CASHIER, name="Nina", branch_ids=[second_branch.id])

    post_entry("in")

    assert pull_page(other_cashier)["openAttendance"] == []
    assert pull_page(other_shop.admin)["openAttendance"] == []


def test_pull_after_a_clock_out_empties_the_list(cashier, post_entry):
    post_entry("in")
    first_page = pull_page(cashier)

    post_entry("out")

    assert pull_page(cashier, first_page)["openAttendance"] == []


def test_counter_pulls_an_operators_record_with_its_time(shop, cashier, branch):
    counter = shop.add_counter()
    record = post_clock(counter.select_operator(cashier), "in", branch).json()

    [open_record] = pull_page(counter)["openAttendance"]

    assert record == record | open_record
