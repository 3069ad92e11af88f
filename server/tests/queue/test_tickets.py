from datetime import UTC, datetime
from functools import partial
from zoneinfo import ZoneInfo

import pytest
import time_machine

from klimis.roles import Role
from tests.support.concurrency import run_concurrently
from tests.support.queue import add_ticket, post_ticket
from tests.support.responses import get_error, get_field_errors


def test_new_ticket_waits_with_number_1(shop, cashier):
    response = post_ticket(cashier, shop.branch)

    ticket = response.json()
    assert response.status_code == 201
    assert (ticket["number"], ticket["status"], ticket["date"]) == (1, "waiting", str(shop.today))


def test_ticket_stores_customer_barber_and_services(shop, cashier, customer, barber, haircut):
    ticket = add_ticket(
        cashier, shop.branch, customerId=customer.id, barberId=barber.id, serviceIds=[haircut.id]
    )

    assert ticket["customerId"] == str(customer.id)
    assert ticket["barberId"] == str(barber.id)
    assert ticket["serviceIds"] == [str(haircut.id)]


def test_repeated_id_returns_the_stored_ticket(shop, cashier):
    ticket = add_ticket(cashier, shop.branch)

    response = post_ticket(cashier, shop.branch, id=ticket["id"])

    assert (response.status_code, response.json()) == (200, ticket)


def test_simultaneous_tickets_get_distinct_consecutive_numbers(shop, cashier):
    tickets = run_concurrently([partial(add_ticket, cashier, shop.branch)] * 20)

    assert sorted(ticket["number"] for ticket in tickets) == list(range(1, 21))


def test_each_branch_has_its_own_numbers(shop, admin):
    add_ticket(admin, shop.branch)

    assert add_ticket(admin, shop.add_branch())["number"] == 1


@pytest.mark.parametrize("server_zone", ["UTC", "America/Los_Angeles", "Pacific/Kiritimati"])
def test_numbers_restart_at_the_branch_midnight(shop, admin, server_zone):
    branch = shop.add_branch(time_zone="Asia/Jayapura")
    last_second = datetime(2025, 3, 1, 23, 59, 59, tzinfo=ZoneInfo(branch.time_zone))

    with time_machine.travel(last_second.astimezone(ZoneInfo(server_zone)), tick=False) as clock:
        add_ticket(admin, branch)
        clock.shift(1)
        ticket = add_ticket(admin, branch)

    assert (ticket["date"], ticket["number"]) == ("2025-03-02", 1)


def test_numbers_continue_past_midnight_in_utc(shop, admin):
    with time_machine.travel(datetime(2025, 3, 1, 23, 59, 59, tzinfo=UTC), tick=False) as clock:
        add_ticket(admin, shop.branch)
        clock.shift(1)
        ticket = add_ticket(admin, shop.branch)

    assert ticket["number"] == 2


def test_list_is_ordered_by_number(shop, cashier):
    add_ticket(cashier, shop.branch, name="Yoga")
    add_ticket(cashier, shop.branch, name="Andi")

    tickets = cashier.get(f"/queue?branch={shop.branch.id}").json()["items"]

    assert [ticket["name"] for ticket in tickets] == ["Yoga", "Andi"]


@pytest.mark.parametrize(
    ("role", "values"),
    [(Role.BARBER, {"active": False}), (Role.BARBER, {"branch_ids": []}), (Role.CASHIER, {})],
    ids=["deactivated", "not in the branch", "performs no services"],
)
def test_unavailable_barber_is_rejected(shop, admin, role, values):
    staff = shop.add_member(role, name="Agus", **values)

    response = post_ticket(admin, shop.branch, barberId=staff.id)

    assert get_error(response) == (422, "ticket_barber_unavailable")


def test_admin_who_performs_services_is_available_in_every_branch(shop):
    owner = shop.add_member(Role.ADMIN, name="Bayu", performs_services=True, branch_ids=[])

    assert post_ticket(owner, shop.branch, barberId=owner.id).status_code == 201


def test_more_than_20_services_are_rejected(shop, cashier, haircut):
    response = post_ticket(cashier, shop.branch, serviceIds=[haircut.id] * 21)

    assert get_field_errors(response) == {"serviceIds": "The limit is 20 items."}
