from datetime import datetime

import pytest
import time_machine

from klimis.roles import Role
from tests.support.sync import pull_page


@pytest.fixture
def pull_intervals(calendar):
    def pull_on_the_booked_day(member):
        with time_machine.travel(datetime.fromisoformat(calendar.get_instant("09:00"))):
            return pull_page(member)["colleagueIntervals"]

    return pull_on_the_booked_day


def test_barber_pulls_only_the_times_of_a_colleagues_time_off(
    calendar, admin, barber, second_barber, pull_intervals
):
    time_off = calendar.add_time_off(admin, second_barber, "10:00", "11:00")

    times = {name: time_off[name] for name in ("id", "staffId", "startsAt", "endsAt")}
    assert pull_intervals(barber) == [times | {"kind": "time_off", "branchId": None}]


def test_barber_pulls_a_colleagues_booking_but_not_their_own(
    calendar, barber, second_barber, pull_intervals
):
    calendar.add_booking("10:00", barberId=barber.id)
    booking = calendar.add_booking("10:00", barberId=second_barber.id)

    assert [(row["id"], row["kind"]) for row in pull_intervals(barber)] == [
        (booking["id"], "booking")
    ]


def test_barber_of_another_branch_pulls_none(shop, calendar, admin, barber, pull_intervals):
    calendar.add_booking("11:00", barberId=barber.id)
    calendar.add_time_off(admin, barber, "10:00", "11:00")
    outsider = shop.add_member(Role.BARBER, name="Made", branch_ids=[shop.add_branch().id])

    assert pull_intervals(outsider) == []
