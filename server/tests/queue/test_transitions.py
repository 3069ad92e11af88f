from functools import partial
from itertools import product

import pytest

from klimis.queue.models import QueueTicket
from tests.support.concurrency import run_concurrently
from tests.support.queue import add_ticket
from tests.support.responses import get_error

STATUSES = ["waiting", "called", "in_service", "done", "cancelled"]
LEGAL_TRANSITIONS = [
    ("waiting", "called"),
    ("called", "in_service"),
    ("in_service", "done"),
    ("waiting", "cancelled"),
    ("called", "cancelled"),
    ("in_service", "cancelled"),
]
ILLEGAL_TRANSITIONS = [
    pair for pair in product(STATUSES, STATUSES) if pair not in LEGAL_TRANSITIONS
]


@pytest.fixture
def create_ticket_path(shop, admin):
    def create_path(status, **fields):
        ticket_id = add_ticket(admin, shop.branch, **fields)["id"]
        shop.update_record(QueueTicket, ticket_id, status=status)
        return f"/queue/{ticket_id}"

    return create_path


@pytest.mark.parametrize(("status", "next_status"), LEGAL_TRANSITIONS)
def test_legal_transition_changes_the_status(cashier, create_ticket_path, status, next_status):
    response = cashier.patch(create_ticket_path(status), json={"status": next_status})

    assert (response.status_code, response.json()["status"]) == (200, next_status)


@pytest.mark.parametrize(("status", "next_status"), ILLEGAL_TRANSITIONS)
def test_illegal_transition_returns_409(cashier, create_ticket_path, status, next_status):
    response = cashier.patch(create_ticket_path(status), json={"status": next_status})

    assert get_error(response) == (409, "invalid_ticket_transition")


@pytest.mark.parametrize(
    ("status", "next_status", "expected_field"),
    [
        ("waiting", "called", "calledAt"),
        ("called", "in_service", "startedAt"),
        ("in_service", "done", "finishedAt"),
        ("waiting", "cancelled", "finishedAt"),
    ],
)
def test_transition_records_its_time(
    cashier, create_ticket_path, status, next_status, expected_field
):
    ticket = cashier.patch(create_ticket_path(status), json={"status": next_status}).json()

    set_fields = [field for field in ("calledAt", "startedAt", "finishedAt") if ticket[field]]
    assert set_fields == [expected_field]


def test_only_one_of_two_simultaneous_calls_succeeds(cashier, create_ticket_path):
    call_ticket = partial(cashier.patch, create_ticket_path("waiting"), json={"status": "called"})

    responses = run_concurrently([call_ticket] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_one_request_assigns_a_barber_and_starts(cashier, barber, create_ticket_path):
    changes = {"status": "in_service", "barberId": barber.id}

    ticket = cashier.patch(create_ticket_path("called"), json=changes).json()

    assert (ticket["status"], ticket["barberId"]) == ("in_service", str(barber.id))


def test_null_barber_id_clears_the_barber(cashier, barber, create_ticket_path):
    path = create_ticket_path("waiting", barberId=barber.id)

    assert cashier.patch(path, json={"barberId": None}).json()["barberId"] is None


def test_status_change_keeps_the_barber(cashier, barber, create_ticket_path):
    path = create_ticket_path("waiting", barberId=barber.id)

    assert cashier.patch(path, json={"status": "called"}).json()["barberId"] == str(barber.id)


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_finished_ticket_rejects_a_barber_change(cashier, barber, create_ticket_path, status):
    response = cashier.patch(create_ticket_path(status), json={"barberId": barber.id})

    assert get_error(response) == (409, "ticket_finished")
