from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error

SLOT_UNAVAILABLE = (409, "slot_unavailable")


def test_booking_lasts_its_services_durations(shop, calendar, haircut):
    shave = shop.add_service(name="Shave", duration_min=20)

    booking = calendar.add_booking("10:00", serviceIds=[haircut.id, shave.id])

    assert (booking["status"], calendar.format_time(booking["endsAt"])) == ("booked", "10:50")


def test_phone_is_normalized(calendar):
    assert calendar.add_booking("10:00", phone="0812-0000-0001")["phone"] == "+6281200000001"


def test_booking_after_midnight_has_the_date_that_opened(calendar, admin):
    calendar.set_hours(admin, "18:00-02:00")

    assert calendar.add_booking("01:00", days_ahead=2)["date"] == str(calendar.get_date(1))


@pytest.mark.parametrize(
    ("time_of_day", "days_ahead"),
    [("09:45", 1), ("11:45", 1), ("10:05", 1), ("10:00", -1), ("10:00", 61)],
    ids=["before opening", "past closing", "off the grid", "in the past", "too far ahead"],
)
def test_time_that_is_not_offered_is_rejected(calendar, time_of_day, days_ahead):
    assert get_error(calendar.post_booking(time_of_day, days_ahead=days_ahead)) == SLOT_UNAVAILABLE


def test_overlapping_booking_is_rejected(calendar):
    calendar.add_booking("10:00")

    assert get_error(calendar.post_booking("10:15")) == SLOT_UNAVAILABLE


def test_simultaneous_requests_book_each_barber_once(calendar, barber, second_barber):
    responses = run_concurrently([partial(calendar.post_booking, "10:00")] * 8)

    barber_ids = [response.json()["barberId"] for response in responses if response.is_success]
    assert sorted(barber_ids) == sorted([str(barber.id), str(second_barber.id)])


def test_any_barber_assigns_the_least_busy_one(calendar, barber, second_barber):
    calendar.add_booking("10:00", barberId=barber.id)

    assert calendar.add_booking("11:00")["barberId"] == str(second_barber.id)


def test_person_who_performs_no_services_cannot_be_booked(calendar, cashier):
    assert get_error(calendar.post_booking("10:00", barberId=cashier.id)) == SLOT_UNAVAILABLE


def test_repeated_id_returns_the_stored_booking(calendar):
    booking = calendar.add_booking("10:00")

    response = calendar.post_booking("10:00", id=booking["id"])

    assert (response.status_code, response.json()) == (200, booking)


def test_product_cannot_be_booked(shop, calendar):
    response = calendar.post_booking("10:00", serviceIds=[shop.add_product().id])

    assert get_error(response) == (422, "service_not_bookable")
