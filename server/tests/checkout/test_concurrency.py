from collections import Counter
from functools import partial
from uuid import uuid4

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error
from tests.support.sales import (
    close_shift,
    get_customer,
    get_voucher_use_count,
    list_sales,
    void_sale,
)


def test_100_simultaneous_sales_get_gapless_receipt_numbers(create_sale):
    sales = run_concurrently([create_sale] * 100)

    sequences = [int(sale["receiptNo"].split("-")[-1]) for sale in sales]
    assert sorted(sequences) == list(range(1, 101))


def test_32_simultaneous_posts_of_one_client_id_record_one_sale(admin, post_sale):
    responses = run_concurrently([partial(post_sale, clientId=uuid4())] * 32)

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 31}
    assert len(list_sales(admin)) == 1


def test_simultaneous_sales_cannot_share_a_vouchers_last_use(shop, post_sale):
    voucher = shop.add_voucher(max_uses=5, used_count=4)

    responses = run_concurrently([partial(post_sale, voucherId=voucher.id, total=45_000)] * 8)

    assert Counter(map(get_error, responses)) == {(201, None): 1, (422, "voucher_used_up"): 7}


def test_simultaneous_sales_cannot_spend_the_same_points(shop, post_sale):
    customer = shop.add_customer(points_balance=100)
    redeem_points = partial(post_sale, customerId=customer.id, pointsRedeemed=100, total=40_000)

    responses = run_concurrently([redeem_points] * 8)

    assert Counter(map(get_error, responses)) == {(201, None): 1, (422, "points_exceed_balance"): 7}


def test_simultaneous_voids_reverse_once(shop, admin, customer, create_sale):
    voucher = shop.add_voucher(used_count=3)
    sale = create_sale(customerId=customer.id, voucherId=voucher.id, total=45_000)

    run_concurrently([partial(void_sale, admin, sale)] * 8)

    assert get_customer(admin, customer)["pointsBalance"] == 0
    assert get_voucher_use_count(admin, voucher) == 3


def test_close_during_sales_counts_exactly_the_accepted_ones(
    cashier, shift, create_sale, post_sale
):
    create_sale()

    closed_shift, *responses = run_concurrently(
        [partial(close_shift, cashier, shift)] + [post_sale] * 16
    )

    outcomes = Counter(map(get_error, responses))
    assert outcomes[201, None] + outcomes[409, "shift_closed"] == 16
    assert closed_shift["summary"]["salesTotal"] == (1 + outcomes[201, None]) * 50_000
