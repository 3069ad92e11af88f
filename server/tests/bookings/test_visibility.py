from klimis.roles import Role
from tests.support.responses import list_values


def pull_changes(member, since=""):
    return member.get("/sync", params={"since": since}).json()


def test_cashier_pulls_the_branchs_bookings(calendar, cashier):
    booking = calendar.add_booking("10:00", phone="081200000001")

    assert pull_changes(cashier)["bookings"] == [booking]


def test_cashier_of_another_branch_pulls_none(shop, calendar):
    calendar.add_booking("10:00")
    cashier = shop.add_member(Role.CASHIER, name="Ayu", branch_ids=[shop.add_branch().id])

    assert pull_changes(cashier)["bookings"] == []


def test_barber_pulls_only_their_own_bookings(calendar, barber, second_barber):
    booking = calendar.add_booking("10:00", barberId=barber.id)
    calendar.add_booking("10:00", barberId=second_barber.id)

    assert list_values(pull_changes(barber)["bookings"], "id") == [booking["id"]]


def test_barber_receives_no_phone_number(calendar, barber):
    booking = calendar.add_booking("10:00", phone="081200000001", note="Or call 081200000001")

    for path in ("/sync", f"/bookings/{booking['id']}"):
        text = barber.get(path).text
        assert booking["id"] in text
        assert "81200000001" not in text


def test_former_barber_pulls_a_tombstone(calendar, barber, second_barber):
    booking = calendar.add_booking("10:00", barberId=barber.id)
    cursor = pull_changes(barber)["cursor"]

    calendar.update_booking(booking, barberId=second_barber.id)

    changes = pull_changes(barber, cursor)
    assert changes["bookings"] == []
    assert changes["tombstones"] == [{"collection": "bookings", "id": booking["id"]}]


def test_former_barber_cannot_read_the_booking(calendar, barber, second_barber):
    booking = calendar.add_booking("10:00", barberId=barber.id)

    calendar.update_booking(booking, barberId=second_barber.id)

    assert barber.get(f"/bookings/{booking['id']}").status_code == 404


def test_barber_pulls_only_their_own_time_off(calendar, admin, barber, second_barber):
    time_off = calendar.add_time_off(admin, barber, "10:00", "11:00")
    calendar.add_time_off(admin, second_barber, "10:00", "11:00")

    assert pull_changes(barber)["timeOff"] == [time_off]
