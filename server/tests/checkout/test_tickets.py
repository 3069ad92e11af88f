"""A ticket is charged once."""

from datetime import timedelta
from functools import partial

import pytest

from klimis.queue.models import QueueTicket, TicketStatus
from klimis.roles import Role
from klimis.transactions.models import Transaction
from tests.support.concurrency import run_concurrently
from tests.support.queue import add_ticket
from tests.support.responses import get_error
from tests.support.reviews import record_sale_review, upload_review
from tests.support.sales import list_sales, open_shift, void_sale


@pytest.fixture
def ticket_ids(shop, cashier):
    return [add_ticket(cashier, shop.branch)["id"]]


@pytest.fixture
def first_sale(create_sale, ticket_ids):
    return create_sale(queueTicketIds=ticket_ids)


@pytest.fixture
def second_review(shop, cashier, first_sale, ticket_ids, build_haircut_sale):
    return upload_review(
        cashier, shop.branch, "sale", build_haircut_sale(queueTicketIds=ticket_ids)
    )


def test_second_sale_of_a_ticket_is_rejected(first_sale, ticket_ids, post_sale):
    response = post_sale(queueTicketIds=ticket_ids)

    assert get_error(response) == (409, "ticket_already_paid")
    assert response.json()["details"] == {"number": 1, "receiptNo": first_sale["receiptNo"]}


def test_paid_ticket_beside_an_unpaid_one_is_rejected(
    shop, cashier, first_sale, ticket_ids, post_sale
):
    unpaid_ticket = add_ticket(cashier, shop.branch)

    response = post_sale(queueTicketIds=[unpaid_ticket["id"], *ticket_ids])

    assert get_error(response) == (409, "ticket_already_paid")


def test_retry_of_the_first_sale_returns_it(first_sale, ticket_ids, post_sale):
    assert (
        post_sale(clientId=first_sale["clientId"], queueTicketIds=ticket_ids).json() == first_sale
    )


def test_simultaneous_sales_of_a_ticket_store_one(admin, ticket_ids, post_sale):
    run_concurrently([partial(post_sale, queueTicketIds=ticket_ids)] * 4)

    assert len(list_sales(admin)) == 1


@pytest.mark.parametrize("status", [TicketStatus.DONE, TicketStatus.CANCELLED])
def test_ticket_finished_without_a_sale_is_charged_once(shop, ticket_ids, post_sale, status):
    shop.update_record(QueueTicket, ticket_ids[0], status=status)

    responses = [post_sale(queueTicketIds=ticket_ids) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 409]


def test_sale_that_the_cashier_cannot_read_also_counts(
    shop, first_sale, ticket_ids, build_haircut_sale
):
    shop.update_record(Transaction, first_sale["id"], business_date=shop.today - timedelta(days=1))
    colleague = shop.add_member(Role.CASHIER, name="Wulan")
    shift_id = open_shift(colleague, shop.branch)["id"]

    body = build_haircut_sale(shiftId=shift_id, queueTicketIds=ticket_ids)

    assert get_error(colleague.post("/transactions", json=body)) == (409, "ticket_already_paid")


def test_ticket_of_a_voided_sale_is_charged_once_more(admin, first_sale, post_sale):
    voided_sale = void_sale(admin, first_sale)

    responses = [post_sale(queueTicketIds=voided_sale["queueTicketIds"]) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 409]


def test_admin_can_record_the_second_sale_from_review(admin, second_review):
    assert record_sale_review(admin, second_review)["status"] == "paid"


def test_recorded_second_sale_keeps_the_ticket_paid_after_a_void_of_the_first(
    admin, first_sale, second_review, ticket_ids, post_sale
):
    record_sale_review(admin, second_review)

    void_sale(admin, first_sale)

    assert get_error(post_sale(queueTicketIds=ticket_ids)) == (409, "ticket_already_paid")
