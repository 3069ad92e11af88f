import pytest

from klimis.catalog.models import Service
from tests.support.responses import get_error

SLOT_UNAVAILABLE = (409, "slot_unavailable")


def test_booking_can_move_onto_part_of_its_own_time(calendar):
    booking = calendar.add_booking("10:00")

    moved = calendar.update_booking(booking, startsAt=calendar.get_instant("10:15"))

    assert calendar.format_time(moved["endsAt"]) == "10:45"


def test_booking_cannot_move_onto_another(calendar):
    calendar.add_booking("11:00")
    booking = calendar.add_booking("10:00")

    response = calendar.patch_booking(booking, startsAt=calendar.get_instant("10:45"))

    assert get_error(response) == SLOT_UNAVAILABLE


def test_added_service_cannot_extend_into_the_next_booking(shop, calendar, haircut):
    booking = calendar.add_booking("10:00")
    calendar.add_booking("10:30")
    service_ids = [haircut.id, shop.add_service(name="Shave").id]

    assert get_error(calendar.patch_booking(booking, serviceIds=service_ids)) == SLOT_UNAVAILABLE


def test_booking_cannot_pass_to_a_busy_barber(calendar, barber, second_barber):
    calendar.add_booking("10:00", barberId=barber.id)
    booking = calendar.add_booking("10:00", barberId=second_barber.id)

    assert get_error(calendar.patch_booking(booking, barberId=barber.id)) == SLOT_UNAVAILABLE


def test_any_barber_keeps_the_current_one_while_free(calendar, second_barber):
    booking = calendar.add_booking("10:00", barberId=second_barber.id)

    assert calendar.update_booking(booking, barberId=None)["barberId"] == str(second_barber.id)


def test_details_can_change_after_the_hours_have(calendar, admin):
    booking = calendar.add_booking("10:00")
    calendar.set_hours(admin, "11:00-12:00")

    changed = calendar.update_booking(booking, note="Low fade", startsAt=booking["startsAt"])

    assert changed["note"] == "Low fade"


def test_moved_booking_keeps_an_archived_service_and_its_duration(shop, calendar, haircut):
    booking = calendar.add_booking("10:00")
    shop.update_record(Service, haircut.id, archived=True, duration_min=60)

    moved = calendar.update_booking(booking, startsAt=calendar.get_instant("11:00"))

    assert calendar.format_time(moved["endsAt"]) == "11:30"


@pytest.mark.parametrize("status", ["cancelled", "no_show"])
def test_status_frees_the_time(calendar, status):
    calendar.update_booking(calendar.add_booking("10:00"), status=status)

    assert calendar.post_booking("10:00").status_code == 201


def test_reinstated_booking_holds_its_time_again(calendar):
    booking = calendar.update_booking(calendar.add_booking("10:00"), status="cancelled")

    calendar.update_booking(booking, status="booked")

    assert "10:00" not in calendar.list_free_times()


def test_booking_cannot_be_reinstated_once_its_time_is_taken(calendar):
    booking = calendar.update_booking(calendar.add_booking("10:00"), status="cancelled")
    calendar.add_booking("10:15")

    assert get_error(calendar.patch_booking(booking, status="booked")) == SLOT_UNAVAILABLE


def test_branch_cannot_change(shop, calendar):
    response = calendar.patch_booking(calendar.add_booking("10:00"), branchId=shop.add_branch().id)

    assert get_error(response) == (422, "booking_branch_fixed")
