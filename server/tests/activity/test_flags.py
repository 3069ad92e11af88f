from datetime import timedelta
from uuid import uuid4

import pytest

from klimis.clock import get_current_time
from tests.support import corrections, payroll, reviews
from tests.support.activity import get_changes, list_flag_types, list_flags, serve_ticket
from tests.support.queue import add_ticket
from tests.support.sales import (
    backdate_shift,
    build_line,
    close_shift,
    open_shift,
    record_cash_movement,
    void_sale,
)


def test_ordinary_day_raises_no_flag(shop, cashier, barber, shift, create_sale):
    ticket = add_ticket(cashier, shop.branch, barberId=barber.id, startsNow=True)
    create_sale(queueTicketIds=[ticket["id"]])
    create_sale(manualDiscount=10_000, total=40_000)
    record_cash_movement(cashier, shift, amount=20_000)
    close_shift(cashier, shift, counted_cash=170_000, leftCash=100_000)

    open_shift(cashier, shop.branch, opening_cash=100_000)

    assert list_flags(shop) == []


def test_ticket_finished_without_a_sale_is_flagged(shop, cashier):
    ticket = serve_ticket(cashier, shop.branch)

    [flag] = list_flags(shop)

    assert (flag["type"], flag["recordId"]) == ("ticket_without_sale", ticket["id"])
    assert flag["staffId"] == str(cashier.id)


def test_ticket_finished_offline_is_flagged_with_its_reason(shop, cashier, barber):
    ticket = add_ticket(cashier, shop.branch, barberId=barber.id, startsNow=True)
    change = {
        "id": uuid4(),
        "expectedStatus": "in_service",
        "expectedBarberId": barber.id,
        "status": "done",
        "barberId": barber.id,
        "changedAt": get_current_time(),
        "reason": "Free redo",
    }

    cashier.post(f"/queue/{ticket['id']}/changes", json=change).raise_for_status()

    assert [flag["reason"] for flag in list_flags(shop)] == ["Free redo"]


@pytest.mark.parametrize(("minutes", "expected"), [(29, []), (31, ["ticket_without_sale"])])
def test_ticket_that_a_barber_finished_waits_for_the_cashier(
    shop, barber, time_machine, minutes, expected
):
    serve_ticket(shop.add_counter().select_operator(barber), shop.branch)

    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    assert list_flag_types(shop) == expected


def test_ticket_cancelled_in_service_is_flagged(shop, cashier):
    serve_ticket(cashier, shop.branch, final_status="cancelled")

    assert list_flag_types(shop) == ["ticket_cancelled_in_service"]


def test_ticket_cancelled_while_waiting_is_not_flagged(shop, cashier):
    ticket = add_ticket(cashier, shop.branch)

    cashier.patch(f"/queue/{ticket['id']}", json={"status": "cancelled"}).raise_for_status()

    assert list_flags(shop) == []


def test_sale_that_syncs_later_resolves_the_ticket(shop, cashier, create_sale):
    ticket = serve_ticket(cashier, shop.branch)

    create_sale(queueTicketIds=[ticket["id"]])

    assert list_flags(shop) == []


@pytest.mark.parametrize(("discount", "expected"), [(25_000, []), (25_001, ["large_discount"])])
def test_discount_is_flagged_above_half(shop, create_sale, discount, expected):
    create_sale(manualDiscount=discount, total=50_000 - discount)

    assert list_flag_types(shop) == expected


def test_discount_above_the_owners_limit_is_flagged_with_its_reason(shop, admin, create_sale):
    admin.patch("/business", json={"discountLimitPct": 10})

    create_sale(manualDiscount=10_000, total=40_000, discountReason="Regular")

    assert [(flag["amount"], flag["reason"]) for flag in list_flags(shop)] == [(10_000, "Regular")]


def test_voucher_for_the_whole_price_is_not_flagged(shop, create_sale):
    create_sale(voucherId=shop.add_voucher(value=100).id, total=0)

    assert list_flags(shop) == []


def test_void_resolves_the_discount(shop, admin, create_sale):
    void_sale(admin, create_sale(manualDiscount=50_000, total=0))

    assert list_flags(shop) == []


@pytest.mark.parametrize("category", ["expense", "refund"])
def test_large_cash_out_is_flagged(shop, cashier, shift, category):
    record_cash_movement(cashier, shift, category=category, amount=300_000)

    assert list_flag_types(shop) == ["large_cash_out"]


@pytest.mark.parametrize("category", ["bank_deposit", "salary_advance", "tip_payout"])
def test_deposit_or_pay_is_not_flagged(shop, cashier, barber, shift, category):
    record_cash_movement(cashier, shift, category=category, amount=900_000, staffId=barber.id)

    assert list_flags(shop) == []


def test_expense_that_pays_a_payslip_is_resolved(
    shop, admin, cashier, barber, haircut, shift, create_sale
):
    create_sale(lines=[build_line(haircut, barber, qty=20)])
    record_cash_movement(cashier, shift, amount=400_000)

    payroll.pay_period(admin, barber, (shop.today, shop.today))

    assert list_flags(shop) == []


def test_void_resolves_the_cash_out(shop, admin, cashier, shift):
    corrections.void_cash_movement(admin, record_cash_movement(cashier, shift, amount=300_000))

    assert list_flags(shop) == []


def test_sale_at_a_replaced_price_is_flagged(shop, admin, haircut, create_sale):
    admin.patch(f"/services/{haircut.id}", json={"price": 60_000})

    create_sale()

    [flag] = list_flags(shop, type="replaced_price")
    assert get_changes(flag) == {"price": (60_000, 50_000)}


@pytest.mark.parametrize(("hours", "expected"), [(23, []), (25, ["late_entry", "late_entry"])])
def test_entries_are_flagged_after_a_day(shop, cashier, shift, create_sale, hours, expected):
    backdate_shift(shop, shift)
    created_at = get_current_time() - timedelta(hours=hours)

    create_sale(createdAt=created_at)
    record_cash_movement(cashier, shift, createdAt=created_at)

    assert list_flag_types(shop) == expected


def test_review_is_flagged_until_it_is_decided(shop, admin, cashier, build_haircut_sale):
    review = reviews.upload_review(cashier, shop.branch, "sale", build_haircut_sale())
    assert list_flag_types(shop) == ["pending_review"]

    reviews.record_review(admin, review)

    assert list_flags(shop) == []
