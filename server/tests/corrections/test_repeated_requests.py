from functools import partial
from uuid import uuid4

from klimis.roles import Role
from tests.support.concurrency import run_concurrently
from tests.support.corrections import (
    correct_sale,
    list_expected_cash,
    post_correction,
    post_refund,
    refund_items,
    void_refund,
)
from tests.support.responses import get_error
from tests.support.sales import close_shift, void_sale


def test_retried_correction_does_not_undo_a_later_one(admin, create_sale):
    correction_id = uuid4()
    sale = correct_sale(admin, create_sale(), id=correction_id, method="qris")
    correct_sale(admin, sale, method="transfer")

    response = post_correction(admin, sale, id=correction_id, method="qris")

    assert (response.status_code, response.json()["method"]) == (200, "transfer")


def test_retried_refund_is_returned_even_after_its_shift_closed(admin, cashier, shift, create_sale):
    sale = create_sale()
    refund = refund_items(admin, sale)
    close_shift(cashier, shift)

    response = post_refund(admin, sale, id=refund["id"])

    assert (response.status_code, response.json()) == (200, refund)


def test_id_of_another_sales_refund_is_rejected(admin, create_sale):
    refund = refund_items(admin, create_sale())

    response = post_refund(admin, create_sale(), id=refund["id"])

    assert get_error(response) == (409, "correction_id_taken")


def test_repeated_refund_void_returns_the_cash_once(admin, shift, create_sale):
    refund = refund_items(admin, create_sale())

    for _ in range(2):
        void_refund(admin, refund)

    assert list_expected_cash(admin, shift) == [150_000]


def test_two_admins_cannot_refund_one_unit_twice(shop, admin, create_sale):
    admins = [admin, shop.add_member(Role.ADMIN, name="Hendra")]
    sale = create_sale()

    responses = run_concurrently([partial(post_refund, each, sale) for each in admins])

    assert set(map(get_error, responses)) == {(201, None), (422, "refund_exceeds_quantity")}


def test_simultaneous_refund_and_void_pay_the_customer_once(shop, admin, shift, past_sale):
    other_admin = shop.add_member(Role.ADMIN, name="Hendra")

    run_concurrently(
        [
            partial(post_refund, admin, past_sale, shiftId=shift["id"]),
            partial(void_sale, other_admin, past_sale, shiftId=shift["id"]),
        ]
    )

    assert list_expected_cash(admin, shift) == [0]
