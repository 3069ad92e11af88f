import pytest

from tests.support import corrections
from tests.support.responses import get_success_body
from tests.support.sales import build_line, get_customer, void_sale


@pytest.fixture
def post_voucher_sale(shop, post_sale):
    """Return a function that sells with one voucher, which is limited to once per customer."""
    voucher = shop.add_voucher(value=10, once_per_customer=True)
    return lambda customer_id: post_sale(voucherId=voucher.id, total=45_000, customerId=customer_id)


def test_total_spent_is_net_of_refunds(admin, customer, haircut, barber, create_sale):
    sale = create_sale(lines=[build_line(haircut, barber, qty=3)], customerId=customer.id)

    corrections.refund_items(admin, sale)
    corrections.void_refund(admin, corrections.refund_items(admin, sale))

    assert get_customer(admin, customer)["totalSpent"] == 100_000


def test_void_of_a_refunded_sale_leaves_nothing_spent(admin, customer, create_sale):
    sale = create_sale(customerId=customer.id)
    corrections.refund_items(admin, sale)

    void_sale(admin, sale)

    assert get_customer(admin, customer)["totalSpent"] == 0


def test_correction_moves_the_spending(shop, admin, customer, create_sale):
    other_customer = shop.add_customer(name="Fajar")
    sale = create_sale(customerId=customer.id)

    corrections.correct_sale(admin, sale, customerId=other_customer.id)

    totals = [get_customer(admin, each)["totalSpent"] for each in (customer, other_customer)]
    assert totals == [0, 50_000]


def test_message_is_remembered_for_colleagues(admin, cashier, customer):
    messaged = get_success_body(cashier.post(f"/customers/{customer.id}/messages"))

    assert messaged["lastMessagedAt"] is not None
    assert get_customer(admin, customer)["lastMessagedAt"] == messaged["lastMessagedAt"]


def test_customer_cannot_use_the_voucher_twice(customer, post_voucher_sale):
    post_voucher_sale(customer.id).raise_for_status()

    assert post_voucher_sale(customer.id).json()["code"] == "voucher_already_used"


def test_another_customer_can_use_the_voucher(shop, customer, post_voucher_sale):
    post_voucher_sale(customer.id).raise_for_status()

    assert post_voucher_sale(shop.add_customer(name="Fajar").id).status_code == 201


def test_walk_in_cannot_use_the_voucher(post_voucher_sale):
    assert post_voucher_sale(None).json()["code"] == "voucher_requires_customer"


def test_void_gives_the_customer_their_use_back(admin, customer, post_voucher_sale):
    void_sale(admin, post_voucher_sale(customer.id).json())

    assert post_voucher_sale(customer.id).status_code == 201


def test_merge_keeps_the_duplicates_use_and_spending(shop, admin, customer, post_voucher_sale):
    duplicate = shop.add_customer(name="Budi S")
    post_voucher_sale(duplicate.id).raise_for_status()

    admin.post(f"/customers/{customer.id}/merge", json={"duplicateId": duplicate.id})

    assert post_voucher_sale(customer.id).json()["code"] == "voucher_already_used"
    assert get_customer(admin, customer)["totalSpent"] == 45_000
