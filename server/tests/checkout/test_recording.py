from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from klimis.catalog.models import Service
from klimis.clock import get_current_time
from klimis.roles import Role
from klimis.staff.models import Staff
from klimis.transactions.models import ReceiptCounter
from tests.support.responses import get_error
from tests.support.sales import (
    backdate_shift,
    build_line,
    close_shift,
    list_sales,
    open_shift,
    record_sale,
    void_sale,
)


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


def test_acceptance_check_2_change_is_worked_out(post_sale):
    response = post_sale(amountPaid=100_000)

    assert (response.status_code, response.json()["change"]) == (201, 50_000)


def test_acceptance_check_8_a_repeated_sale_is_recorded_once(cashier, build_haircut_sale):
    body = build_haircut_sale()

    first, second = (cashier.post("/transactions", json=body) for _ in range(2))

    assert (first.status_code, second.status_code) == (201, 200)
    assert list_sales(cashier) == [first.json()] == [second.json()]


def test_repeat_succeeds_after_the_shift_closed(cashier, shift, create_sale, post_sale):
    sale = create_sale()
    close_shift(cashier, shift)

    assert post_sale(clientId=sale["clientId"]).status_code == 200


def test_repeat_succeeds_days_after_a_change_of_branch(shop, cashier, create_sale, post_sale):
    sale = create_sale(createdAt=get_current_time() - timedelta(days=3))
    shop.update_record(Staff, cashier.id, branch_ids=[shop.add_branch().id])

    assert post_sale(clientId=sale["clientId"]).status_code == 200


def test_client_id_of_a_hidden_sale_is_a_conflict(shop, admin, haircut, barber, post_sale):
    admin_shift = open_shift(admin, shop.add_branch())
    hidden_sale = record_sale(admin, admin_shift, [build_line(haircut, barber)])

    assert get_error(post_sale(clientId=hidden_sale["clientId"])) == (409, "entry_id_taken")


def test_closed_shift_rejects_a_new_sale(cashier, shift, post_sale):
    close_shift(cashier, shift)

    assert get_error(post_sale()) == (409, "shift_closed")


def test_sale_needs_a_known_shift(post_sale):
    assert get_error(post_sale(shiftId=uuid4())) == (404, "shift_not_found")


def test_admin_cannot_sell_in_a_cashiers_shift(admin, build_haircut_sale):
    response = admin.post("/transactions", json=build_haircut_sale())

    assert get_error(response) == (403, "shift_not_owned")


def test_cashier_cannot_sell_after_leaving_the_branch(shop, cashier, post_sale):
    shop.update_record(Staff, cashier.id, branch_ids=[shop.add_branch().id])

    assert get_error(post_sale()) == (403, "branch_forbidden")


def test_lines_keep_their_order_and_share_the_discount(shop, haircut, barber, create_sale):
    lines = [build_line(shop.add_product(price=85_000)), build_line(haircut, barber)]

    sale = create_sale(lines=lines, manualDiscount=20_000, total=115_000)

    assert [
        (line["name"], line["netAmount"], line["commissionAmount"]) for line in sale["lines"]
    ] == [
        ("Pomade", 72_407, 0),
        ("Haircut", 42_593, 17_037),
    ]


@pytest.mark.parametrize(("override_pct", "expected"), [(50, 25_000), (0, 0), (None, 20_000)])
def test_commission_prefers_the_barbers_override(shop, barber, create_sale, override_pct, expected):
    shop.update_record(Staff, barber.id, commission_pct=override_pct)

    assert create_sale()["lines"][0]["commissionAmount"] == expected


def test_later_edits_do_not_change_a_sale(shop, admin, haircut, barber, create_sale):
    sale = create_sale()

    shop.update_record(Service, haircut.id, name="Premium cut", price=90_000, commission_pct=10)
    shop.update_record(Staff, barber.id, name="Dimas Pratama")

    assert admin.get(f"/transactions/{sale['id']}").json() == sale


def test_receipt_number_has_the_date_in_the_branchs_time_zone(shop, admin, haircut, barber):
    branch = shop.add_branch(code="JYP", time_zone="Asia/Jayapura")

    with time_machine.travel(datetime(2025, 2, 28, 15, 30, tzinfo=UTC)):
        sale = record_sale(admin, open_shift(admin, branch), [build_line(haircut, barber)])

    assert (sale["receiptNo"], sale["businessDate"]) == ("JYP-20250301-0001", "2025-03-01")


def test_each_branch_has_its_own_receipt_counter(shop, admin, haircut, barber, create_sale):
    create_sale()

    sale = record_sale(admin, open_shift(admin, shop.add_branch()), [build_line(haircut, barber)])

    assert sale["receiptNo"].endswith("-0001")


def test_receipt_counter_continues_across_days(create_sale):
    create_sale(createdAt=get_current_time() - timedelta(days=1))

    assert create_sale()["receiptNo"].endswith("-0002")


def test_receipt_counter_grows_past_four_digits(shop, create_sale):
    shop.insert_record(ReceiptCounter, branch_id=shop.branch.id, last_number=9_999)

    assert create_sale()["receiptNo"].endswith("-10000")


def test_rejected_sale_takes_no_receipt_number(post_sale, create_sale):
    post_sale(total=1)

    assert create_sale()["receiptNo"].endswith("-0001")


def test_voided_sale_keeps_its_receipt_number(admin, create_sale):
    void_sale(admin, create_sale())

    assert create_sale()["receiptNo"].endswith("-0002")


def test_offline_sale_keeps_its_device_time(create_sale):
    device_time = get_current_time() - timedelta(days=1)

    sale = create_sale(createdAt=device_time)

    assert datetime.fromisoformat(sale["createdAt"]) == device_time


@pytest.mark.parametrize("clock_error", [timedelta(days=1), timedelta(days=-365 * 30)])
def test_wrong_device_time_is_replaced_by_the_servers(create_sale, clock_error):
    now = get_current_time().replace(microsecond=0)

    with time_machine.travel(now, tick=False):
        sale = create_sale(createdAt=now + clock_error)

    assert datetime.fromisoformat(sale["createdAt"]) == now


def test_barber_cannot_record_a_sale(shop, cashier, post_sale):
    shop.update_record(Staff, cashier.id, role=Role.BARBER, performs_services=True)

    assert get_error(post_sale()) == (403, "forbidden")
