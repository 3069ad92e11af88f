from functools import partial
from uuid import uuid4

import pytest

from tests.support.bookings import build_arrival
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_success_body, pick_fields


@pytest.fixture
def booking(calendar, customer):
    return calendar.add_booking("10:00", customerId=customer.id)


@pytest.fixture
def send_arrival(cashier):
    """Sends the outbox entry of a device that showed the given version of a booking."""
    return lambda booking: get_success_body(
        cashier.post("/bookings/arrivals", json=build_arrival(booking))
    )


@pytest.fixture
def list_tickets(shop, cashier):
    return lambda: cashier.get("/queue", params={"branch": shop.branch.id}).json()["items"]


def test_booking_is_not_in_the_queue(booking, list_tickets):
    assert list_tickets() == []


def test_arrived_status_creates_the_ticket(calendar, booking, list_tickets):
    calendar.update_booking(booking, status="arrived")

    names = ("name", "customerId", "barberId", "serviceIds")
    assert pick_fields(list_tickets(), "id", "bookedAt", *names) == pick_fields(
        [booking], "ticketId", "startsAt", *names
    )


def test_simultaneous_arrivals_create_one_ticket(calendar, booking, send_arrival, list_tickets):
    mark_arrived = partial(calendar.update_booking, booking, status="arrived")

    run_concurrently([mark_arrived, partial(send_arrival, booking)] * 3)

    assert len(list_tickets()) == 1


def test_arrival_entry_marks_the_booking(calendar, booking, send_arrival):
    send_arrival(booking)

    assert calendar.get_booking(booking)["status"] == "arrived"


def test_arrived_booking_keeps_its_time(calendar, booking, send_arrival):
    send_arrival(booking)

    assert "10:00" not in calendar.list_free_times()


def test_arrived_booking_cannot_change(calendar, booking, send_arrival):
    send_arrival(booking)

    assert get_error(calendar.patch_booking(booking, status="no_show")) == (409, "booking_arrived")


def test_cancelled_booking_cannot_be_set_to_arrived(calendar, booking):
    calendar.update_booking(booking, status="cancelled")

    response = calendar.patch_booking(booking, status="arrived")

    assert get_error(response) == (409, "booking_cancelled")


@pytest.mark.parametrize("status", ["cancelled", "no_show"])
def test_late_arrival_entry_overrides_the_status(calendar, booking, send_arrival, status):
    calendar.update_booking(booking, status=status)

    send_arrival(booking)

    assert calendar.get_booking(booking)["status"] == "arrived"


def test_customer_whose_time_was_given_away_waits_as_a_walk_in(calendar, booking, send_arrival):
    calendar.update_booking(booking, status="no_show")
    calendar.add_booking("10:00")

    ticket = send_arrival(booking)

    assert (ticket["bookedAt"], calendar.get_booking(booking)["status"]) == (None, "cancelled")


def test_ticket_has_the_time_to_which_the_booking_moved_that_day(calendar, booking, send_arrival):
    moved = calendar.update_booking(booking, startsAt=calendar.get_instant("11:00"))

    assert send_arrival(booking)["bookedAt"] == moved["startsAt"]


def test_booking_that_moved_to_another_date_stays_booked(calendar, booking, send_arrival):
    calendar.update_booking(booking, startsAt=calendar.get_instant("10:00", days_ahead=2))

    send_arrival(booking)

    assert calendar.get_booking(booking)["status"] == "booked"


def test_reinstated_booking_can_arrive_after_its_customer_waited_as_a_walk_in(
    calendar, booking, send_arrival
):
    calendar.update_booking(booking, status="cancelled")
    calendar.add_booking("10:00")
    send_arrival(booking)
    calendar.update_booking(booking, status="booked", startsAt=calendar.get_instant("11:00"))

    assert calendar.update_booking(booking, status="arrived")["status"] == "arrived"


def test_arrival_for_a_booking_that_a_restore_lost_creates_the_ticket(booking, send_arrival):
    ticket = send_arrival(booking | {"ticketId": uuid4()})

    assert ticket["bookedAt"] == booking["startsAt"]


def test_booking_of_a_deactivated_barber_can_arrive(calendar, booking, admin, barber):
    admin.patch(f"/staff/{barber.id}", json={"active": False})

    assert calendar.update_booking(booking, status="arrived")["status"] == "arrived"
