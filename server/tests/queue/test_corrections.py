from tests.support.queue import add_ticket


def patch_ticket(member, ticket, **changes):
    return member.patch(f"/queue/{ticket['id']}", json=changes)


def test_update_corrects_name_customer_and_services(shop, cashier, customer, haircut):
    ticket = add_ticket(cashier, shop.branch)
    changes = {"name": "Budi S.", "customerId": str(customer.id), "serviceIds": [str(haircut.id)]}

    assert patch_ticket(cashier, ticket, **changes).json() == ticket | changes


def test_null_removes_the_customer(shop, cashier, customer):
    ticket = add_ticket(cashier, shop.branch, customerId=customer.id)

    assert patch_ticket(cashier, ticket, customerId=None).json()["customerId"] is None


def test_service_of_another_business_is_not_found(shop, cashier, other_shop):
    ticket = add_ticket(cashier, shop.branch)

    response = patch_ticket(cashier, ticket, serviceIds=[other_shop.add_service().id])

    assert response.status_code == 404


def test_finished_ticket_cannot_be_corrected(shop, cashier):
    ticket = add_ticket(cashier, shop.branch)
    patch_ticket(cashier, ticket, status="cancelled")

    assert patch_ticket(cashier, ticket, name="Budi S.").json()["code"] == "ticket_finished"
