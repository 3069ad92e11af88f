from datetime import datetime

import time_machine

from klimis.staff.models import Staff
from tests.support.bookings import Calendar
from tests.support.responses import get_error


def test_whole_booking_fits_before_closing(calendar):
    expected = ["10:00", "10:15", "10:30", "10:45", "11:00", "11:15", "11:30"]

    assert calendar.list_free_times() == expected


def test_branch_without_hours_has_no_free_times(calendar, admin):
    calendar.set_hours(admin)

    assert calendar.list_free_times() == []


def test_no_booking_spans_a_break(calendar, admin):
    calendar.set_hours(admin, "11:00-11:45", "13:00-13:30")

    assert calendar.list_free_times() == ["11:00", "11:15", "13:00"]


def test_times_stay_on_the_grid_when_the_hours_do_not(calendar, admin):
    calendar.set_hours(admin, "10:10-11:05")

    assert calendar.list_free_times() == ["10:15", "10:30"]


def test_branch_can_close_at_midnight(calendar, admin):
    calendar.set_hours(admin, "23:00-00:00")

    assert calendar.list_free_times() == ["23:00", "23:15", "23:30"]


def test_times_after_midnight_belong_to_the_day_that_opened(calendar, admin):
    calendar.set_hours(admin, "23:30-00:45", weekdays=[calendar.get_date().isoweekday()])

    assert calendar.list_free_times() == ["23:30", "23:45", "00:00", "00:15"]


def test_services_durations_are_added(shop, calendar, haircut):
    colour = shop.add_service(name="Hair colour", duration_min=75)

    assert calendar.list_free_times(serviceId=[haircut.id, colour.id]) == ["10:00", "10:15"]


def test_service_without_a_duration_takes_30_minutes(shop, calendar):
    consultation = shop.add_service(name="Consultation", duration_min=0)

    assert calendar.list_free_times(serviceId=consultation.id)[-1] == "11:30"


def test_booking_blocks_only_the_times_that_overlap_it(calendar):
    calendar.add_booking("10:45")

    assert calendar.list_free_times() == ["10:00", "10:15", "11:15", "11:30"]


def test_edited_booking_does_not_block_itself(calendar):
    booking = calendar.add_booking("10:45")

    assert "10:45" in calendar.list_free_times(bookingId=booking["id"])


def test_time_is_free_while_any_barber_is(calendar, barber, second_barber):
    calendar.add_booking("10:00", barberId=barber.id)

    assert calendar.list_free_times()[0] == "10:00"
    assert calendar.list_free_times(barberId=barber.id)[0] == "10:30"


def test_weekly_day_off_has_no_free_times(calendar, admin, barber):
    admin.patch(f"/staff/{barber.id}", json={"daysOff": [calendar.get_date().isoweekday()]})

    assert calendar.list_free_times() == []
    assert calendar.list_free_times(days_ahead=2) != []


def test_time_off_blocks_its_times(calendar, admin, barber):
    calendar.add_time_off(admin, barber, "10:30", "11:30")

    assert calendar.list_free_times() == ["10:00", "11:30"]


def test_deleted_time_off_frees_its_times(calendar, admin, barber):
    time_off = calendar.add_time_off(admin, barber, "10:00", "12:00")

    admin.delete(f"/time-off/{time_off['id']}")

    assert calendar.list_free_times()[0] == "10:00"


def test_time_off_must_end_after_its_start(calendar, admin, barber):
    response = admin.post("/time-off", json=calendar.build_time_off(barber, "11:00", "11:00"))

    assert get_error(response) == (422, "time_off_order")


def test_inactive_barber_has_no_free_times(shop, calendar, barber):
    shop.update_record(Staff, barber.id, active=False)

    assert calendar.list_free_times() == []


def test_past_times_are_not_free(calendar):
    with time_machine.travel(datetime.fromisoformat(calendar.get_instant("11:01"))):
        assert calendar.list_free_times(days_ahead=0) == ["11:15", "11:30"]


def test_free_times_end_60_days_ahead(calendar):
    assert calendar.list_free_times(days_ahead=60) != []
    assert calendar.list_free_times(days_ahead=61) == []


def test_booking_in_a_hidden_branch_of_another_zone_blocks_the_same_instant(
    shop, calendar, barber, haircut
):
    denpasar = Calendar(shop.admin, shop.add_branch(time_zone="Asia/Makassar"), haircut)
    denpasar.set_hours(shop.admin, "10:00-12:00")
    shop.update_record(Staff, barber.id, branch_ids=[shop.branch.id, denpasar.branch.id])

    booking = denpasar.add_booking("11:00", startsAt=calendar.get_instant("10:00"))

    assert denpasar.format_time(booking["startsAt"]) == "11:00"
    assert calendar.list_free_times()[0] == "10:30"
