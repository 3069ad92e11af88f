from datetime import timedelta

import pytest

from klimis.catalog.models import Service, ServicePrice
from klimis.clock import get_current_time
from klimis.customers.models import Customer
from klimis.limits import MAX_AMOUNT
from klimis.roles import Role
from klimis.staff.models import Staff
from tests.support.responses import get_error, get_field_errors, list_error_fields
from tests.support.sales import build_line


def test_total_that_differs_from_the_recomputed_one_is_rejected(post_sale):
    response = post_sale(total=49_999)

    assert get_error(response) == (422, "total_mismatch")
    assert response.json()["details"]["expectedTotal"] == 50_000


def test_manual_discount_is_capped_at_the_subtotal(create_sale):
    sale = create_sale(manualDiscount=60_000, total=0)

    assert (sale["manualDiscount"], sale["total"]) == (50_000, 0)


def test_price_that_the_service_never_had_is_rejected(haircut, barber, post_sale):
    response = post_sale(lines=[build_line(haircut, barber, unitPrice=1_000)])

    assert get_error(response) == (422, "price_mismatch")


def test_sale_keeps_a_price_that_was_raised_before_sync(admin, haircut, create_sale):
    admin.patch(f"/services/{haircut.id}", json={"price": 60_000}).raise_for_status()

    assert create_sale()["total"] == 50_000


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 201), (31, 422)])
def test_replaced_price_is_accepted_for_30_days(
    shop, haircut, barber, post_sale, age_days, expected_status
):
    replaced_at = get_current_time() - timedelta(days=age_days)
    shop.insert_record(ServicePrice, service_id=haircut.id, price=45_000, replaced_at=replaced_at)

    response = post_sale(lines=[build_line(haircut, barber, unitPrice=45_000)])

    assert response.status_code == expected_status


def test_branch_price_is_accepted_in_its_branch(shop, haircut, barber, post_sale):
    shop.insert_record(ServicePrice, service_id=haircut.id, branch_id=shop.branch.id, price=65_000)

    assert post_sale(lines=[build_line(haircut, barber, unitPrice=65_000)]).status_code == 201


def test_price_of_another_branch_is_rejected(shop, haircut, barber, post_sale):
    other_branch = shop.add_branch()
    shop.insert_record(ServicePrice, service_id=haircut.id, branch_id=other_branch.id, price=35_000)

    response = post_sale(lines=[build_line(haircut, barber, unitPrice=35_000)])

    assert get_error(response) == (422, "price_mismatch")


@pytest.mark.parametrize("flag", ["archived", "deleted"])
def test_sale_of_a_removed_service_is_recorded(shop, haircut, post_sale, flag):
    shop.update_record(Service, haircut.id, **{flag: True})

    assert post_sale().status_code == 201


@pytest.mark.parametrize("flag", ["archived", "deleted"])
def test_sale_to_a_removed_customer_is_recorded(shop, customer, create_sale, flag):
    shop.update_record(Customer, customer.id, **{flag: True})

    assert create_sale(customerId=customer.id)["customerName"] == "Budi Santoso"


def test_sale_by_a_barber_deactivated_before_sync_is_recorded(shop, barber, create_sale):
    shop.update_record(Staff, barber.id, active=False)

    assert create_sale()["lines"][0]["commissionAmount"] == 20_000


def test_service_line_needs_a_barber(haircut, post_sale):
    assert get_error(post_sale(lines=[build_line(haircut)])) == (422, "barber_required")


def test_line_rejects_staff_who_do_not_perform_services(haircut, cashier, post_sale):
    response = post_sale(lines=[build_line(haircut, cashier)])

    assert get_error(response) == (422, "sale_barber_ineligible")


def test_service_of_another_business_is_not_found(other_shop, barber, post_sale):
    response = post_sale(lines=[build_line(other_shop.add_service(), barber)])

    assert get_error(response) == (404, "sale_service_not_found")


def test_barber_of_another_business_is_not_found(other_shop, haircut, post_sale):
    other_barber = other_shop.add_member(Role.BARBER, name="Eko")

    response = post_sale(lines=[build_line(haircut, other_barber)])

    assert get_error(response) == (404, "sale_barber_not_found")


def test_customer_of_another_business_is_not_found(other_shop, post_sale):
    response = post_sale(customerId=other_shop.add_customer().id)

    assert get_error(response) == (404, "sale_customer_not_found")


def test_voucher_of_another_business_is_not_found(other_shop, post_sale):
    response = post_sale(voucherId=other_shop.add_voucher().id, total=45_000)

    assert get_error(response) == (404, "voucher_not_found")


@pytest.mark.parametrize(
    ("payment", "expected_code"),
    [
        ({"amountPaid": 49_999}, "cash_insufficient"),
        ({"method": "qris", "amountPaid": 50_001}, "amount_paid_mismatch"),
        ({"method": "transfer", "amountPaid": 49_999}, "amount_paid_mismatch"),
        ({"method": "qris", "splitCashAmount": 50_000}, "split_out_of_range"),
        ({"method": "cash", "splitCashAmount": 20_000}, "split_out_of_range"),
        ({"tipAmount": 5_000}, "tip_barber_required"),
    ],
)
def test_invalid_payment_is_rejected(post_sale, payment, expected_code):
    assert get_error(post_sale(**payment)) == (422, expected_code)


def test_cash_must_also_cover_the_tip(barber, post_sale):
    response = post_sale(tipAmount=5_000, tipBarberId=barber.id, amountPaid=50_000)

    assert get_error(response) == (422, "cash_insufficient")


@pytest.mark.parametrize(
    ("line_count", "expected_message"), [(0, "Add at least 1."), (101, "The limit is 100 items.")]
)
def test_line_count_outside_the_limits_is_rejected(
    haircut, barber, post_sale, line_count, expected_message
):
    response = post_sale(lines=[build_line(haircut, barber)] * line_count)

    assert get_field_errors(response) == {"lines": expected_message}


@pytest.mark.parametrize(("qty", "expected_status"), [(0, 422), (999, 201), (1_000, 422)])
def test_quantity_is_limited(haircut, barber, post_sale, qty, expected_status):
    assert post_sale(lines=[build_line(haircut, barber, qty=qty)]).status_code == expected_status


@pytest.mark.parametrize("amount_paid", [MAX_AMOUNT + 1, 50_000.5, "50000", -1])
def test_amount_must_be_an_integer_within_the_limit(post_sale, amount_paid):
    assert list_error_fields(post_sale(amountPaid=amount_paid)) == ["amountPaid"]


def test_subtotal_past_the_limit_is_rejected(shop, post_sale):
    line = build_line(shop.add_product(price=MAX_AMOUNT), qty=2)

    response = post_sale(lines=[line], manualDiscount=MAX_AMOUNT, total=MAX_AMOUNT)

    assert response.json()["message"] == "A sale can be at most Rp1.000.000.000."
