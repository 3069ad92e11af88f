from uuid import uuid4

import pytest

from klimis.queue.changes import classify_change
from klimis.queue.models import QueueTicket
from klimis.queue.schemas import QueueTicketChange
from klimis.staff.models import Staff
from tests.support.cases import load_cases, parametrize_cases
from tests.support.queue import add_ticket, change_ticket, post_change
from tests.support.responses import get_error

ARRIVAL_TIME = "2025-03-03T03:00:00Z"


@pytest.fixture
def ticket(shop, cashier):
    return add_ticket(cashier, shop.branch, createdAt=ARRIVAL_TIME)


@parametrize_cases(load_cases("ticket-change-cases.json"))
def test_shared_case(case):
    ticket = QueueTicket(status=case["ticket"]["status"], barber_id=case["ticket"]["barberId"])
    change = QueueTicketChange.model_construct(**case["change"])

    assert classify_change(ticket, change) == case["expected"]


def test_steps_keep_the_times_of_the_device(cashier, ticket):
    called = change_ticket(cashier, ticket, status="called", changedAt="2025-03-03T03:10:00Z")
    started = change_ticket(cashier, called, status="in_service", changedAt="2025-03-03T03:12:00Z")

    assert started["calledAt"] == "2025-03-03T03:10:00Z"
    assert started["startedAt"] == "2025-03-03T03:12:00Z"


def test_step_is_never_dated_before_the_previous_one(cashier, ticket):
    called = change_ticket(cashier, ticket, status="called", changedAt="2025-03-03T02:00:00Z")

    assert called["calledAt"] == ARRIVAL_TIME


def test_retry_of_a_step_returns_the_ticket_unchanged(cashier, ticket):
    change_id = uuid4()
    called = change_ticket(cashier, ticket, id=change_id, status="called")

    assert change_ticket(cashier, ticket, id=change_id, status="called") == called


def test_retry_does_not_undo_a_later_barber_change(admin, cashier, barber, ticket):
    change_id = uuid4()
    assigned = change_ticket(cashier, ticket, id=change_id, barberId=barber.id)
    change_ticket(admin, assigned, barberId=None)

    assert change_ticket(cashier, ticket, id=change_id, barberId=barber.id)["barberId"] is None


def test_overtaken_cancellation_returns_409(admin, cashier, ticket):
    change_ticket(admin, ticket, status="called")

    response = post_change(cashier, ticket, status="cancelled")

    assert get_error(response) == (409, "ticket_change_overtaken")


def test_call_keeps_the_barber_that_another_device_chose(admin, cashier, barber, ticket):
    change_ticket(admin, ticket, barberId=barber.id)

    assert change_ticket(cashier, ticket, status="called")["barberId"] == str(barber.id)


def test_change_cannot_skip_a_status(cashier, ticket):
    response = post_change(cashier, ticket, status="in_service")

    assert get_error(response) == (409, "invalid_ticket_transition")


def test_start_keeps_a_barber_who_was_deactivated_since(shop, cashier, barber, ticket):
    called = change_ticket(cashier, ticket, status="called")
    shop.update_record(Staff, barber.id, active=False)

    started = change_ticket(cashier, called, status="in_service", barberId=barber.id)

    assert (started["status"], started["barberId"]) == ("in_service", str(barber.id))


def test_change_to_a_deactivated_barber_is_rejected(shop, cashier, barber, ticket):
    shop.update_record(Staff, barber.id, active=False)

    response = post_change(cashier, ticket, barberId=barber.id)

    assert get_error(response) == (422, "ticket_barber_unavailable")
