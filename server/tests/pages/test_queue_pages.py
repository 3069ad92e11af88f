from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from klimis.bookings.models import TimeOff
from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support.queue import add_ticket, change_ticket
from tests.support.sync import pull_page


@pytest.fixture
def clock():
    """Stops the clock at 10:00 in the branch."""
    instant = get_current_time().replace(hour=3, minute=0, second=0, microsecond=0)
    with time_machine.travel(instant, tick=False) as traveller:
        yield traveller


@pytest.fixture
def add_walk_in(shop, cashier, clock):
    return lambda **fields: add_ticket(cashier, shop.branch, **fields)


def test_ticket_page_shows_number_wait_and_position(site, add_walk_in):
    add_walk_in()

    assert "Your number 2 About 30 min 1 ahead of you" in site.get_ticket_text(add_walk_in())


@pytest.mark.parametrize(("ahead_count", "expected_seconds"), [(9, 20), (10, 60)])
def test_distant_ticket_refreshes_less_often(site, add_walk_in, ahead_count, expected_seconds):
    *_, ticket = [add_walk_in() for _ in range(ahead_count + 1)]

    page = site.get_page(f"/ticket/{ticket['publicToken']}")

    assert f'data-refresh-seconds="{expected_seconds}"' in page.text


def test_position_leaves_out_those_who_wait_for_another_barber(shop, site, barber, add_walk_in):
    add_walk_in(barberId=shop.add_member(Role.BARBER, name="Rizky").id)

    assert "You are next" in site.get_ticket_text(add_walk_in(barberId=barber.id))


@pytest.mark.parametrize(
    ("status", "expected"),
    [("called", "It is your turn"), ("cancelled", "This ticket was cancelled")],
)
def test_ticket_page_follows_the_status(site, cashier, add_walk_in, status, expected):
    ticket = change_ticket(cashier, add_walk_in(), status=status)

    assert expected in site.get_ticket_text(ticket)


def test_link_of_an_offline_ticket_works_once_the_ticket_arrives(site, add_walk_in):
    token = uuid4()
    assert "has not sent this ticket yet" in site.get_text(f"/ticket/{token}")

    add_walk_in(publicToken=token, number=7)

    assert "Your number 7" in site.get_text(f"/ticket/{token}")


def test_ticket_of_another_branch_is_not_shown(shop, admin, site):
    ticket = add_ticket(admin, shop.add_branch())

    assert "Your number" not in site.get_ticket_text(ticket)


def test_abandoned_ticket_has_no_wait(site, add_walk_in, clock):
    ticket = add_walk_in()
    clock.shift(timedelta(days=1))
    add_walk_in()

    assert "Your number 1 Wait unknown" in site.get_ticket_text(ticket)


def test_display_shows_numbers_and_barbers(site, cashier, barber, add_walk_in):
    add_walk_in(barberId=barber.id, startsNow=True)
    change_ticket(cashier, add_walk_in(), status="called")
    add_walk_in()

    assert "Now calling 2 In the chair 1 Dimas Next 3 ~60 min" in site.get_text("/display")


def test_no_page_names_a_customer(site, customer, add_walk_in):
    ticket = add_walk_in(name=customer.name, customerId=customer.id, startsNow=True)

    for suffix in ("", "/display", f"/ticket/{ticket['publicToken']}"):
        assert "Budi" not in site.get_page(suffix).text


@pytest.mark.usefixtures("clock")
def test_walk_in_wait_leaves_room_for_a_booking(site, cashier):
    site.calendar.add_booking("10:15", days_ahead=0)
    pull_page(cashier)

    assert "Walk in now About 45 min" in site.get_text()


def test_wait_leaves_out_a_barber_with_a_day_off(shop, site, add_walk_in):
    shop.add_member(Role.BARBER, name="Rizky", days_off=[shop.today.isoweekday()])

    add_walk_in()

    assert "Walk in now About 30 min" in site.get_text()


def test_wait_leaves_out_a_barber_with_time_off(shop, site, add_walk_in):
    rizky = shop.add_member(Role.BARBER, name="Rizky")
    now = get_current_time()
    shop.insert_record(TimeOff, staff_id=rizky.id, starts_at=now, ends_at=now + timedelta(hours=2))

    add_walk_in()

    assert "Walk in now About 30 min" in site.get_text()


def test_wait_is_unknown_once_the_devices_stop_syncing(site, cashier, clock):
    pull_page(cashier)
    assert "Walk in now No wait" in site.get_text()

    clock.shift(timedelta(minutes=11))

    assert "Walk in now Wait unknown" in site.get_text()


def test_sync_of_an_admin_without_a_shift_does_not_count(site, admin):
    pull_page(admin)

    assert "Walk in now Wait unknown" in site.get_text()
