from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from klimis.business.models import Business
from klimis.clock import get_current_time
from klimis.roles import Role
from klimis.staff.models import Staff
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error
from tests.support.reviews import (
    build_review,
    list_reviews,
    post_discard,
    post_record,
    record_review,
    record_sale_review,
    upload_review,
)
from tests.support.sales import (
    backdate_shift,
    build_line,
    build_shift_opening,
    close_shift,
    get_customer,
    get_shift,
    get_voucher_use_count,
    list_sales,
    void_sale,
)


def get_discounts(sale):
    """Return the manual, voucher and points discounts."""
    return sale["manualDiscount"], sale["voucherDiscount"], sale["pointsDiscount"]


def test_record_keeps_the_client_id_cashier_and_shift(admin, cashier, shift, upload_sale):
    review = upload_sale()

    sale = record_sale_review(admin, review)

    assert sale == sale | {
        "clientId": review["clientId"],
        "cashierId": str(cashier.id),
        "shiftId": shift["id"],
        "isAdjustment": False,
    }


def test_record_keeps_the_time_of_a_review_over_30_days_old(shop, admin, shift, upload_sale):
    backdate_shift(shop, shift)
    upload_time = get_current_time() - timedelta(days=20)
    sale_time = upload_time - timedelta(days=20)
    with time_machine.travel(upload_time):
        review = upload_sale(createdAt=sale_time)

    sale = record_sale_review(admin, review)

    assert datetime.fromisoformat(sale["createdAt"]) == sale_time


def test_simultaneous_records_store_one_sale(admin, upload_sale):
    run_concurrently([partial(record_review, admin, upload_sale())] * 8)

    assert len(list_sales(admin)) == 1


def test_rejected_voucher_becomes_a_manual_discount(shop, admin, upload_sale):
    voucher = shop.add_voucher(value=10, max_uses=1, used_count=1)
    review = upload_sale(manualDiscount=10_000, voucherId=voucher.id, total=36_000)

    sale = record_sale_review(admin, review)

    assert get_discounts(sale) == (14_000, 0, 0)
    assert (sale["voucherId"], get_voucher_use_count(admin, voucher)) == (None, 1)


def test_rejected_points_become_a_manual_discount_beside_a_valid_voucher(shop, admin, upload_sale):
    customer = shop.add_customer(points_balance=5)
    voucher = shop.add_voucher(value=10)
    review = upload_sale(
        customerId=customer.id, voucherId=voucher.id, pointsRedeemed=20, total=43_000
    )

    sale = record_sale_review(admin, review)

    assert get_discounts(sale) == (2_000, 5_000, 0)
    assert get_customer(admin, customer)["pointsBalance"] == 5 + sale["pointsEarned"]


@pytest.mark.parametrize(("new_percent", "expected"), [(20, (0, 5_000, 0)), (4, (3_000, 2_000, 0))])
def test_record_keeps_the_total_after_the_voucher_value_changed(
    shop, admin, upload_sale, new_percent, expected
):
    review = upload_sale(voucherId=shop.add_voucher(value=new_percent).id, total=45_000)

    assert get_discounts(record_sale_review(admin, review)) == expected


@pytest.mark.parametrize(
    ("new_point_value", "expected"),
    [(500, (0, 0, 2_000)), (50, (1_000, 0, 1_000)), (0, (2_000, 0, 0))],
)
def test_record_keeps_the_total_of_a_sale_at_a_stale_point_value(
    shop, admin, upload_sale, new_point_value, expected
):
    customer = shop.add_customer(points_balance=20)
    shop.update_record(Business, shop.id, point_value=new_point_value)
    review = upload_sale(customerId=customer.id, pointsRedeemed=20, total=48_000)

    assert get_discounts(record_sale_review(admin, review)) == expected


def test_record_keeps_a_rejected_price(admin, haircut, barber, upload_sale):
    review = upload_sale(lines=[build_line(haircut, barber, unitPrice=70_000)])

    assert record_sale_review(admin, review)["total"] == 70_000


@pytest.mark.parametrize(
    "changes",
    [{"active": False}, {"branch_ids": []}, {"role": Role.BARBER, "performs_services": True}],
)
def test_admin_uploads_and_records_the_sale_of_a_departed_cashier(
    shop, admin, cashier, build_haircut_sale, changes
):
    shop.update_record(Staff, cashier.id, **changes)
    body = build_review(cashier, shop.branch, "sale", build_haircut_sale())

    sale = record_sale_review(admin, admin.post("/reviews", json=body).json())

    assert sale["cashierName"] == "Sari"


def test_sale_of_a_closed_shift_is_an_adjustment(admin, cashier, shift, barber, upload_sale):
    review = upload_sale(tipAmount=5_000, tipBarberId=barber.id, amountPaid=100_000)
    summary = close_shift(cashier, shift)["summary"]

    record_review(admin, review)

    stored_shift = get_shift(cashier, shift)
    [adjustment] = stored_shift["adjustments"]
    assert adjustment == adjustment | {"kind": "sale", "salesAmount": 50_000, "cashAmount": 55_000}
    assert stored_shift["summary"] == summary


def test_voided_adjustment_cancels_out(admin, cashier, shift, upload_sale):
    close_shift(cashier, shift)

    void_sale(admin, record_sale_review(admin, upload_sale()))

    adjustments = get_shift(admin, shift)["adjustments"]
    assert [adjustment["salesAmount"] for adjustment in adjustments] == [50_000, -50_000]


def test_record_also_records_the_pending_opening(
    shop, admin, cashier, shift, upload_entry, upload_sale
):
    close_shift(cashier, shift)
    opening = build_shift_opening(shop.branch, opening_cash=70_000)
    upload_entry("open_shift", opening)

    record_review(admin, upload_sale(shiftId=opening["id"]))

    assert get_shift(cashier, opening)["summary"]["expectedCash"] == 120_000
    assert list_reviews(admin, status="pending") == []


def test_sale_behind_a_discarded_opening_gets_a_shift_without_opening_cash_or_count(
    shop, admin, upload_entry, upload_sale
):
    opening = build_shift_opening(shop.branch, opening_cash=70_000)
    post_discard(admin, upload_entry("open_shift", opening))

    record_review(admin, upload_sale(shiftId=opening["id"]))

    shift = get_shift(admin, opening)
    assert (shift["status"], shift["openingCash"], shift["countedCash"]) == ("uncounted", 0, None)


def test_record_also_records_the_pending_customer(admin, upload_entry, upload_sale):
    customer_review = upload_entry("create_customer", {"id": uuid4(), "name": "Yoga"})

    sale = record_sale_review(admin, upload_sale(customerId=customer_review["clientId"]))

    assert (sale["customerName"], list_reviews(admin, status="pending")) == ("Yoga", [])


def test_sale_of_a_malformed_customer_is_a_walk_in(admin, upload_entry, upload_sale):
    customer_review = upload_entry("create_customer", {"id": uuid4(), "name": ""})

    sale = record_sale_review(admin, upload_sale(customerId=customer_review["clientId"]))

    assert sale["walkIn"]


def test_total_above_the_subtotal_cannot_be_recorded(admin, upload_sale):
    assert get_error(post_record(admin, upload_sale(total=60_000))) == (422, "total_mismatch")


def test_sale_cannot_be_recorded_into_another_cashiers_shift(shop, admin, build_haircut_sale):
    colleague = shop.add_member(Role.CASHIER, name="Wulan")
    review = upload_review(colleague, shop.branch, "sale", build_haircut_sale())

    assert get_error(post_record(admin, review)) == (403, "shift_not_owned")
