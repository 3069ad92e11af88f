import pytest

from tests.support.corrections import (
    correct_sale,
    list_expected_cash,
    post_correction,
    post_refund,
    post_refund_void,
    refund_items,
)
from tests.support.reports import get_report, list_export_rows
from tests.support.responses import get_error, pick_fields
from tests.support.sales import (
    build_line,
    close_shift,
    get_customer,
    get_shift,
    record_cash_movement,
    void_sale,
)


@pytest.fixture
def sell_two_haircuts(haircut, barber, create_sale):
    return lambda **fields: create_sale(lines=[build_line(haircut, barber, qty=2)], **fields)


def test_duplicate_lowers_only_its_closed_shift(admin, shift, past_sale, past_shift):
    void_sale(admin, past_sale, wasMoneyReceived=False)

    assert list_expected_cash(admin, past_shift, shift) == [100_000, 100_000]


def test_duplicate_lists_its_effect_on_the_drawer(admin, past_sale, past_shift):
    void_sale(admin, past_sale, wasMoneyReceived=False)

    adjustments = get_shift(admin, past_shift)["adjustments"]
    assert pick_fields(adjustments, "kind", "cashAmount") == [("void", -100_000)]


def test_only_the_shift_that_hands_back_changes_once(admin, shift, past_sale, past_shift):
    for _ in range(2):
        void_sale(admin, past_sale, shiftId=shift["id"])

    assert list_expected_cash(admin, past_shift, shift) == [200_000, 0]


def test_void_and_refund_movement_of_release_1_0_pay_once(
    admin, cashier, shift, past_sale, past_shift
):
    void_sale(admin, past_sale)
    record_cash_movement(cashier, shift, category="refund", amount=100_000)

    assert list_expected_cash(admin, past_shift, shift) == [200_000, 0]


def test_shifts_export_explains_the_hand_back(shop, admin, shift, past_sale):
    void_sale(admin, past_sale, shiftId=shift["id"])

    rows = list_export_rows(shop, "shifts")
    assert pick_fields(rows, "Cash of voided sales", "Expected cash") == [("-100000", "0")]


def test_qris_sale_can_be_handed_back_in_cash(admin, shift, create_sale):
    void_sale(admin, create_sale(method="qris"), method="cash")

    assert list_expected_cash(admin, shift) == [50_000]


def test_voided_sale_still_shows_its_corrected_payment(admin, create_sale):
    sale = correct_sale(admin, create_sale(), method="qris", splitCashAmount=20_000)

    assert void_sale(admin, sale)["splitCashAmount"] == 20_000


def test_open_sale_with_a_refund_from_a_closed_shift(
    admin, shift, other_cashier, other_shift, sell_two_haircuts
):
    sale = sell_two_haircuts()
    refund_items(admin, sale, shiftId=other_shift["id"])
    close_shift(other_cashier, other_shift, counted_cash=50_000)

    void_sale(admin, sale)

    assert list_expected_cash(admin, shift, other_shift) == [150_000, 50_000]


def test_closed_sale_with_a_refund_from_an_open_shift(admin, shift, past_sale, past_shift):
    refund_items(admin, past_sale, shiftId=shift["id"])

    sale = void_sale(admin, past_sale, shiftId=shift["id"])

    assert sale["handBackCashAmount"] == 50_000
    assert list_expected_cash(admin, past_shift, shift) == [200_000, 0]


def test_refund_of_a_duplicate_stays_paid_out(admin, shift, past_sale, past_shift):
    refund_items(admin, past_sale, shiftId=shift["id"])

    void_sale(admin, past_sale, wasMoneyReceived=False)

    assert list_expected_cash(admin, past_shift, shift) == [100_000, 50_000]


def test_void_removes_the_refunds_from_reports(shop, admin, shift, past_sale):
    refund_items(admin, past_sale, shiftId=shift["id"])

    void_sale(admin, past_sale)

    report = get_report(shop)
    assert (report["salesTotal"], report["refundTotal"], report["commissionTotal"]) == (0, 0, 0)


def test_void_reverses_only_the_unrefunded_points(shop, admin, sell_two_haircuts):
    customer = shop.add_customer(points_balance=25)
    sale = sell_two_haircuts(customerId=customer.id, pointsRedeemed=25, total=97_500)
    refund_items(admin, sale)

    void_sale(admin, sale)

    assert get_customer(admin, customer)["pointsBalance"] == 25


def test_void_takes_back_only_the_commission_that_was_paid(
    admin, barber, sell_two_haircuts, pay_today, list_pay_balances
):
    sale = sell_two_haircuts()
    refund_items(admin, sale)
    pay_today(barber)

    void_sale(admin, sale)

    assert list_pay_balances(barber) == [-20_000]


def test_voided_sale_accepts_no_change(admin, sell_two_haircuts):
    sale = sell_two_haircuts()
    refund = refund_items(admin, sale)
    void_sale(admin, sale)

    responses = [
        post_correction(admin, sale, method="qris"),
        post_refund(admin, sale),
        post_refund_void(admin, refund),
    ]

    assert set(map(get_error, responses)) == {(409, "sale_voided")}


def test_closed_shift_cannot_hand_back(admin, past_sale):
    body = {"reason": "Complaint", "shiftId": past_sale["shiftId"]}

    response = admin.post(f"/transactions/{past_sale['id']}/void", json=body)

    assert get_error(response) == (409, "shift_closed")
