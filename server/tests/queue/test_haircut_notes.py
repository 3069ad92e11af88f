from datetime import timedelta

import pytest
from sqlalchemy import select

from klimis.clock import get_current_time
from klimis.customers.models import Customer
from klimis.queue.models import QueueTicket
from klimis.roles import Role
from tests.support.queue import add_ticket, change_ticket
from tests.support.responses import get_success_body
from tests.support.sync import pull_page


@pytest.fixture
def ticket(shop, admin, barber):
    admin.patch("/business", json={"sharesNotesWithBarbers": True}).raise_for_status()
    customer = shop.add_customer(notes="Low fade", phone="+6281234567890")
    return add_ticket(admin, shop.branch, customerId=customer.id, barberId=barber.id)


def list_notes(member):
    return get_success_body(member.get("/queue/notes"))["items"]


def put_note(member, ticket):
    return member.put(f"/queue/{ticket['id']}/note", json={"notes": "Guard 2"})


def assert_no_access(member, ticket):
    assert list_notes(member) == []
    assert put_note(member, ticket).status_code == 403


def test_barber_receives_only_the_note_of_their_ticket(barber, ticket):
    assert list_notes(barber) == [{"ticketId": ticket["id"], "notes": "Low fade"}]


def test_edited_note_reaches_the_cashier(cashier, barber, ticket):
    page = pull_page(cashier)

    put_note(barber, ticket).raise_for_status()

    assert [item["notes"] for item in pull_page(cashier, page)["customers"]] == ["Guard 2"]


def test_notes_are_not_shared_by_default(shop, admin, barber, customer):
    ticket = add_ticket(admin, shop.branch, customerId=customer.id, barberId=barber.id)

    assert_no_access(barber, ticket)


def test_colleague_has_no_access(shop, ticket):
    assert_no_access(shop.add_member(Role.BARBER, name="Rizky"), ticket)


@pytest.mark.parametrize("changes", [{"barberId": None}, {"status": "cancelled"}])
def test_access_ends_when_the_barber_loses_the_ticket(admin, barber, ticket, changes):
    change_ticket(admin, ticket, **changes)

    assert_no_access(barber, ticket)


def test_note_can_be_written_after_the_sale(barber, ticket, create_sale):
    create_sale(queueTicketIds=[ticket["id"]])

    assert put_note(barber, ticket).status_code == 200


def test_access_ends_12_hours_after_the_sale(shop, barber, ticket):
    finished_at = get_current_time() - timedelta(hours=12, minutes=1)
    shop.update_record(QueueTicket, ticket["id"], status="done", finished_at=finished_at)

    assert_no_access(barber, ticket)


@pytest.mark.usefixtures("ticket")
def test_policy_still_hides_the_customer_row(barber):
    with barber.open_sql_session() as session:
        assert session.scalars(select(Customer.phone)).all() == []
