from datetime import datetime, timedelta

import pytest
import time_machine

from tests.support.queue import add_ticket
from tests.support.responses import get_success_body
from tests.support.sync import pull_page


@pytest.fixture
def clock():
    evening = datetime.fromisoformat("2025-03-03T23:50:00+07:00")
    with time_machine.travel(evening.timestamp(), tick=False) as traveller:
        yield traveller


@pytest.fixture
def ticket(shop, cashier, clock):
    """A ticket that has been waiting since before midnight."""
    ticket = add_ticket(cashier, shop.branch)
    clock.shift(timedelta(minutes=20))
    return ticket


def list_tickets(member, branch):
    return get_success_body(member.get("/queue", params={"branch": branch.id}))["items"]


def cancel_ticket(member, ticket):
    return get_success_body(member.patch(f"/queue/{ticket['id']}", json={"status": "cancelled"}))


@pytest.mark.usefixtures("ticket")
def test_active_ticket_stays_ahead_of_the_restarted_numbers(shop, cashier):
    add_ticket(cashier, shop.branch)

    tickets = [(item["date"], item["number"]) for item in list_tickets(cashier, shop.branch)]

    assert tickets == [("2025-03-03", 1), ("2025-03-04", 1)]


def test_finished_ticket_of_an_earlier_date_leaves_the_list(shop, cashier, ticket):
    cancel_ticket(cashier, ticket)

    assert list_tickets(cashier, shop.branch) == []


def test_first_pull_has_an_active_ticket_of_an_earlier_date(barber, ticket):
    assert pull_page(barber)["queue"] == [ticket]


def test_first_pull_omits_a_finished_ticket_of_an_earlier_date(cashier, barber, ticket):
    cancel_ticket(cashier, ticket)

    assert pull_page(barber)["queue"] == []


def test_pull_after_midnight_has_a_ticket_added_before_it(shop, cashier, barber, clock):
    page = pull_page(barber)
    ticket = add_ticket(cashier, shop.branch)
    clock.shift(timedelta(hours=9))

    assert pull_page(barber, page)["queue"] == [ticket]


def test_pull_days_later_reports_the_end_of_the_ticket(cashier, barber, ticket, clock):
    page = pull_page(barber)
    cancelled_ticket = cancel_ticket(cashier, ticket)
    clock.shift(timedelta(days=3))

    assert pull_page(barber, page)["queue"] == [cancelled_ticket]


def test_sale_after_midnight_completes_the_ticket(barber, create_sale, ticket):
    page = pull_page(barber)

    create_sale(queueTicketIds=[ticket["id"]])

    assert [item["status"] for item in pull_page(barber, page)["queue"]] == ["done"]
