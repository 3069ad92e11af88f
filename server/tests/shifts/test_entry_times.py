from datetime import datetime, timedelta

from klimis.clock import get_current_time
from tests.support.responses import get_error
from tests.support.reviews import record_sale_review
from tests.support.sales import (
    backdate_shift,
    build_cash_movement,
    build_line,
    get_shift,
    open_shift,
    record_cash_movement,
    record_sale,
)


def test_sale_is_not_dated_before_its_shift(shift, create_sale, get_past_time):
    assert create_sale(createdAt=get_past_time(10))["createdAt"] == shift["openedAt"]


def test_cash_movement_is_not_dated_before_its_shift(cashier, shift, get_past_time):
    movement = record_cash_movement(cashier, shift, createdAt=get_past_time(10))

    assert movement["createdAt"] == shift["openedAt"]


def test_reviewed_sale_is_not_dated_before_its_shift(
    admin, shift, build_haircut_sale, upload_entry, get_past_time
):
    review = upload_entry("sale", build_haircut_sale(createdAt=get_past_time(10)))

    assert record_sale_review(admin, review)["createdAt"] == shift["openedAt"]


def test_reviewed_cash_movement_is_not_dated_before_its_shift(
    cashier, shift, record_entry, get_past_time
):
    expense = build_cash_movement(shiftId=shift["id"], createdAt=get_past_time(10))

    record_entry("cash_movement", expense)

    assert get_shift(cashier, shift)["cashMovements"][0]["createdAt"] == shift["openedAt"]


def test_clock_set_back_cannot_use_an_expired_voucher(shop, post_sale, get_past_time):
    voucher = shop.add_voucher(value=50, valid_to=shop.today - timedelta(days=1))

    response = post_sale(voucherId=voucher.id, total=25_000, createdAt=get_past_time(10))

    assert get_error(response)[1] == "voucher_expired"


def test_sale_over_30_days_old_keeps_its_date(shop, cashier, haircut, barber, get_past_time):
    old_shift = open_shift(cashier, shop.branch, openedAt=get_past_time(9, days_ago=45))
    sold_at = get_past_time(10, days_ago=45)

    sale = record_sale(cashier, old_shift, [build_line(haircut, barber)], createdAt=sold_at)

    assert datetime.fromisoformat(sale["createdAt"]) == sold_at


def test_late_entries_store_when_they_were_received(
    shop, cashier, shift, create_sale, get_past_time
):
    backdate_shift(shop, shift)
    sent_at = get_current_time()

    sale = create_sale(createdAt=get_past_time(10))
    movement = record_cash_movement(cashier, shift, createdAt=get_past_time(10))

    assert datetime.fromisoformat(sale["receivedAt"]) >= sent_at
    assert datetime.fromisoformat(movement["receivedAt"]) >= sent_at


def test_opening_from_a_reset_clock_gets_todays_date(shop, cashier):
    shift = open_shift(cashier, shop.branch, openedAt="1970-01-01T00:05:00Z")

    assert shift["businessDate"] == str(shop.today)
