from datetime import timedelta

import pytest

from klimis.business.models import Business
from klimis.clock import get_current_time
from tests.support.responses import get_error
from tests.support.sales import (
    backdate_shift,
    build_line,
    get_customer,
    get_voucher_use_count,
    list_ledger_entries,
)

ONE_DAY = timedelta(days=1)


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


def test_acceptance_check_3_discounts_stack_in_order(shop, barber, create_sale):
    line = build_line(shop.add_service(price=80_000), barber)
    voucher = shop.add_voucher(value=10, min_spend=50_000)

    sale = create_sale(lines=[line], manualDiscount=10_000, voucherId=voucher.id, total=63_000)

    assert (sale["manualDiscount"], sale["voucherDiscount"], sale["total"]) == (
        10_000,
        7_000,
        63_000,
    )


def test_acceptance_check_4_voucher_needs_its_minimum_spend(shop, barber, post_sale):
    line = build_line(shop.add_service(price=40_000), barber)
    voucher = shop.add_voucher(value=10, min_spend=50_000)

    response = post_sale(lines=[line], voucherId=voucher.id, total=36_000)

    assert response.status_code == 422
    assert response.json()["message"] == "This voucher needs a minimum spend of Rp50.000."


def test_acceptance_check_5_points_are_earned(shop, admin, barber, customer, create_sale):
    create_sale(lines=[build_line(shop.add_service(price=55_000), barber)], customerId=customer.id)

    stored_customer = get_customer(admin, customer)
    assert (stored_customer["pointsBalance"], stored_customer["visitCount"]) == (5, 1)


def test_sale_counts_one_voucher_use(shop, admin, create_sale):
    voucher = shop.add_voucher()

    create_sale(voucherId=voucher.id, total=45_000)

    assert get_voucher_use_count(admin, voucher) == 1


def test_repeat_succeeds_after_it_took_the_vouchers_last_use(shop, create_sale, post_sale):
    voucher = shop.add_voucher(max_uses=1)
    sale = create_sale(voucherId=voucher.id, total=45_000)

    response = post_sale(clientId=sale["clientId"], voucherId=voucher.id, total=45_000)

    assert response.status_code == 200


def test_voucher_is_judged_on_the_sales_business_date(shop, post_sale):
    voucher = shop.add_voucher(valid_to=shop.today - ONE_DAY)

    response = post_sale(voucherId=voucher.id, total=45_000, createdAt=get_current_time() - ONE_DAY)

    assert response.status_code == 201


def test_expired_voucher_is_rejected_with_its_last_date(shop, post_sale):
    voucher = shop.add_voucher(valid_to=shop.today - ONE_DAY)

    response = post_sale(voucherId=voucher.id, total=45_000)

    assert (
        response.json()["message"] == f"This voucher was valid until {voucher.valid_to:%d/%m/%Y}."
    )


def test_deleted_voucher_is_rejected(shop, post_sale):
    response = post_sale(voucherId=shop.add_voucher(deleted=True).id, total=45_000)

    assert get_error(response) == (422, "voucher_inactive")


def test_walk_in_earns_no_points(create_sale):
    sale = create_sale()

    assert (sale["walkIn"], sale["pointsEarned"], sale["pointsBalanceAfter"]) == (True, 0, None)


def test_redeeming_and_earning_each_have_a_ledger_entry(shop, admin, create_sale):
    customer = shop.add_customer(points_balance=24)

    create_sale(customerId=customer.id, pointsRedeemed=20, total=48_000)

    deltas = {entry["reason"]: entry["delta"] for entry in list_ledger_entries(admin, customer)}
    assert deltas == {"opening_balance": 24, "redeem": -20, "earn": 4}


def test_sale_stores_the_balance_after_it(shop, create_sale):
    customer = shop.add_customer(points_balance=24)

    sale = create_sale(customerId=customer.id, pointsRedeemed=20, total=48_000)

    assert sale["pointsBalanceAfter"] == 8


def test_repeat_earns_no_second_points(admin, customer, create_sale):
    sale = create_sale(customerId=customer.id)

    create_sale(clientId=sale["clientId"], customerId=customer.id)

    assert get_customer(admin, customer)["pointsBalance"] == 5


@pytest.mark.parametrize(
    ("point_value", "point_count", "expected_code"),
    [
        (100, 25, "points_exceed_balance"),
        (5_000, 11, "points_exceed_total"),
        (0, 1, "points_disabled"),
    ],
)
def test_invalid_redemption_is_rejected(shop, post_sale, point_value, point_count, expected_code):
    shop.update_record(Business, shop.id, point_value=point_value)
    customer = shop.add_customer(points_balance=24)

    response = post_sale(customerId=customer.id, pointsRedeemed=point_count)

    assert get_error(response) == (422, expected_code)


def test_late_offline_sale_does_not_move_the_last_visit_back(admin, customer, create_sale):
    latest_sale = create_sale(customerId=customer.id)

    create_sale(customerId=customer.id, createdAt=get_current_time() - ONE_DAY)

    assert get_customer(admin, customer)["lastVisitAt"] == latest_sale["createdAt"]
