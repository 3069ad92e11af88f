"""What a cashier's device pulls, so that it can compute its shift's summary."""

from tests.support.corrections import change_barber, correct_sale, refund_items, void_cash_movement
from tests.support.responses import pick_fields
from tests.support.sales import close_shift, record_cash_movement, void_sale
from tests.support.sync import pull_page


def test_paying_cashier_pulls_the_refund_of_a_hidden_sale(admin, cashier, shift, past_sale):
    first_page = pull_page(cashier)

    refund = refund_items(admin, past_sale, shiftId=shift["id"])

    page = pull_page(cashier, first_page)
    assert (page["refunds"], page["transactions"]) == ([refund], [])


def test_refund_is_pulled_again_after_its_barber_changes(
    admin, cashier, shift, past_sale, other_barber
):
    refund_items(admin, past_sale, shiftId=shift["id"])
    first_page = pull_page(cashier)

    change_barber(admin, past_sale, other_barber)

    [refund] = pull_page(cashier, first_page)["refunds"]
    assert refund["lines"][0]["barberName"] == "Rizky"


def test_hand_back_arrives_as_a_refund_movement(admin, cashier, shift, past_sale):
    void_sale(admin, past_sale, shiftId=shift["id"])

    movements = pull_page(cashier)["cashMovements"]
    assert pick_fields(movements, "category", "direction", "amount", "note") == [
        ("refund", "out", 100_000, past_sale["receiptNo"])
    ]


def test_void_in_the_sales_own_shift_adds_no_movement(admin, cashier, create_sale):
    void_sale(admin, create_sale())

    assert pull_page(cashier)["cashMovements"] == []


def test_voided_movement_arrives_as_a_tombstone(admin, cashier, shift):
    movement = record_cash_movement(cashier, shift)
    first_page = pull_page(cashier)

    void_cash_movement(admin, movement)

    assert pull_page(cashier, first_page)["tombstones"] == [
        {"collection": "cashMovements", "id": movement["id"]}
    ]


def test_voided_movement_arrives_apart_from_the_counted_ones(admin, cashier, shift):
    record_cash_movement(cashier, shift)
    movement = record_cash_movement(cashier, shift)

    void_cash_movement(admin, movement)

    assert [each["id"] for each in pull_page(cashier)["voidedCashMovements"]] == [movement["id"]]


def test_correction_reaches_the_receipt_of_a_closed_shift(admin, cashier, shift, create_sale):
    sale = create_sale()
    close_shift(cashier, shift)
    first_page = pull_page(cashier)

    corrected = correct_sale(admin, sale, method="qris")

    assert pull_page(cashier, first_page)["transactions"] == [corrected]
