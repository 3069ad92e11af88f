import pytest


@pytest.fixture
def list_conflicts(calendar, admin):
    """Book 10:00 and 11:00, and return a function that lists `(time, reason)` of each conflict."""
    calendar.add_booking("10:00")
    calendar.add_booking("11:00")

    def list_times_and_reasons(**query):
        items = admin.get("/bookings/conflicts", params=query).json()["items"]
        return [(calendar.format_time(i["booking"]["startsAt"]), i["reason"]) for i in items]

    return list_times_and_reasons


def test_shorter_hours_affect_the_bookings_outside_them(calendar, admin, list_conflicts):
    calendar.set_hours(admin, "10:00-11:15")

    assert list_conflicts() == [("11:00", "branch_closed")]


def test_time_off_affects_the_bookings_that_it_overlaps(calendar, admin, barber, list_conflicts):
    calendar.add_time_off(admin, barber, "10:15", "11:00")

    assert list_conflicts() == [("10:00", "time_off")]


def test_new_day_off_affects_that_days_bookings(calendar, admin, barber, list_conflicts):
    admin.patch(f"/staff/{barber.id}", json={"daysOff": [calendar.get_date().isoweekday()]})

    assert list_conflicts() == [("10:00", "day_off"), ("11:00", "day_off")]


def test_deactivation_affects_all_of_the_barbers_bookings(admin, barber, list_conflicts):
    admin.patch(f"/staff/{barber.id}", json={"active": False})

    assert list_conflicts() == [("10:00", "barber_unavailable"), ("11:00", "barber_unavailable")]


def test_conflicts_can_be_filtered_by_barber(calendar, admin, list_conflicts):
    calendar.set_hours(admin)

    assert list_conflicts(barberId=admin.id) == []


def test_cancelled_booking_is_no_conflict(calendar, admin):
    calendar.update_booking(calendar.add_booking("10:00"), status="cancelled")
    calendar.set_hours(admin)

    assert admin.get("/bookings/conflicts").json()["items"] == []
