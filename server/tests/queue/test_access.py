from sqlalchemy import text

from tests.support.queue import add_ticket, post_ticket


def test_barber_reads_the_queue_of_their_branch(shop, admin, barber):
    ticket = add_ticket(admin, shop.branch)

    assert barber.get(f"/queue?branch={shop.branch.id}").json()["items"] == [ticket]


def test_policy_keeps_a_barber_from_updating_tickets(shop, admin, barber):
    add_ticket(admin, shop.branch, barberId=barber.id)

    with barber.open_sql_session() as session:
        row_count = session.execute(text("UPDATE queue_tickets SET status = 'done'")).rowcount

    assert row_count == 0


def test_cashier_cannot_add_to_another_branch(shop, cashier):
    assert post_ticket(cashier, shop.add_branch()).json()["code"] == "branch_forbidden"


def test_ticket_of_another_branch_is_hidden_from_a_cashier(shop, admin, cashier):
    ticket = add_ticket(admin, shop.add_branch())

    assert cashier.patch(f"/queue/{ticket['id']}", json={"status": "called"}).status_code == 404


def test_id_of_a_hidden_ticket_cannot_be_reused(shop, admin, cashier):
    ticket = add_ticket(admin, shop.add_branch())

    assert post_ticket(cashier, shop.branch, id=ticket["id"]).status_code == 403


def test_branch_of_another_business_is_not_found(admin, other_shop):
    assert post_ticket(admin, other_shop.branch).status_code == 404


def test_customer_of_another_business_is_not_found(other_shop, customer):
    assert (
        post_ticket(other_shop.admin, other_shop.branch, customerId=customer.id).status_code == 404
    )


def test_barber_of_another_business_is_not_found(other_shop, barber):
    assert post_ticket(other_shop.admin, other_shop.branch, barberId=barber.id).status_code == 404


def test_service_of_another_business_is_not_found(other_shop, haircut):
    response = post_ticket(other_shop.admin, other_shop.branch, serviceIds=[haircut.id])

    assert response.status_code == 404


def test_archived_branch_takes_no_ticket(shop, admin):
    assert post_ticket(admin, shop.add_branch(archived=True)).json()["code"] == "branch_archived"
