from uuid import uuid4

import pytest

from klimis.catalog.models import Service
from klimis.clock import get_current_time
from klimis.customers.models import Customer
from klimis.staff.models import Staff
from tests.support.queue import add_ticket

EVENING = "2025-03-03T16:50:00Z"  # 23:50 in the branch


@pytest.fixture
def send_ticket(shop, cashier):
    def send(**fields):
        return add_ticket(cashier, shop.branch, **{"createdAt": EVENING} | fields)

    return send


def test_free_number_is_kept(send_ticket):
    assert send_ticket(number=7)["number"] == 7


def test_taken_number_is_replaced_with_the_next(send_ticket):
    send_ticket(number=1)

    assert send_ticket(number=1)["number"] == 2


def test_renumbering_spares_the_later_tickets_of_the_device(send_ticket):
    send_ticket(number=1)

    numbers = [send_ticket(number=number, lastIssuedNumber=3)["number"] for number in (1, 2, 3)]

    assert numbers == [4, 2, 3]


def test_retry_of_a_renumbered_ticket_returns_it_unchanged(send_ticket):
    send_ticket(number=1)
    ticket = send_ticket(number=1)

    assert send_ticket(id=ticket["id"], number=1) == ticket


def test_ticket_keeps_the_date_on_which_it_was_made(send_ticket):
    ticket = send_ticket(number=41)

    assert (ticket["date"], ticket["createdAt"]) == ("2025-03-03", EVENING)


def test_late_ticket_does_not_advance_the_numbers_of_today(shop, cashier, send_ticket):
    send_ticket(number=41)

    assert add_ticket(cashier, shop.branch)["number"] == 1


def test_ticket_from_the_future_is_dated_today(shop, send_ticket):
    assert send_ticket(createdAt="2999-01-01T00:00:00Z")["date"] == shop.today.isoformat()


def test_start_now_passes_through_called(send_ticket, barber):
    ticket = send_ticket(barberId=barber.id, startsNow=True)

    assert ticket["status"] == "in_service"
    assert (ticket["calledAt"], ticket["startedAt"]) == (EVENING, EVENING)


def test_name_is_optional(shop, cashier):
    response = cashier.post(
        "/queue", json={"branchId": shop.branch.id}, headers={"Accept-Language": "id"}
    )

    assert response.json()["name"] == "Tamu"


def test_ticket_survives_the_removal_of_what_it_names(shop, send_ticket, barber, haircut, customer):
    shop.update_record(Staff, barber.id, active=False)
    shop.update_record(Service, haircut.id, deleted=True)
    shop.update_record(Customer, customer.id, deleted=True)

    ticket = send_ticket(barberId=barber.id, serviceIds=[haircut.id], customerId=customer.id)

    assert (ticket["status"], ticket["barberId"]) == ("waiting", str(barber.id))


def test_unknown_references_are_omitted(send_ticket, haircut):
    ticket = send_ticket(barberId=uuid4(), customerId=uuid4(), serviceIds=[uuid4(), haircut.id])

    assert (ticket["barberId"], ticket["customerId"]) == (None, None)
    assert ticket["serviceIds"] == [str(haircut.id)]


def test_ticket_that_arrives_after_its_sale_is_done(send_ticket, create_sale):
    ticket_id = uuid4()
    create_sale(queueTicketIds=[ticket_id])

    ticket = send_ticket(id=ticket_id, createdAt=get_current_time().isoformat())

    assert ticket["status"] == "done"
