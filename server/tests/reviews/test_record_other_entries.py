from uuid import uuid4

from klimis.staff.models import Staff
from tests.support.reviews import record_review
from tests.support.sales import build_cash_movement, build_shift_opening, close_shift, get_shift


def test_opening_is_recorded_for_a_cashier_who_left_the_branch(shop, admin, cashier, upload_entry):
    shop.update_record(Staff, cashier.id, branch_ids=[shop.add_branch().id])
    opening = build_shift_opening(shop.branch, opening_cash=70_000)

    record_review(admin, upload_entry("open_shift", opening))

    shift = get_shift(admin, opening)
    assert (shift["status"], shift["cashierName"], shift["openingCash"]) == ("open", "Sari", 70_000)


def test_opening_beside_an_open_shift_is_recorded_without_a_count(shop, admin, shift, upload_entry):
    opening = build_shift_opening(shop.branch)

    record_review(admin, upload_entry("open_shift", opening))

    recorded_shift = get_shift(admin, opening)
    assert (recorded_shift["status"], recorded_shift["countedCash"]) == ("uncounted", None)
    assert get_shift(admin, shift)["status"] == "open"


def test_customer_is_recorded_without_an_invalid_phone(admin, upload_entry):
    payload = {"id": uuid4(), "name": "Yoga", "phone": "12"}

    record_review(admin, upload_entry("create_customer", payload))

    customer = admin.get(f"/customers/{payload['id']}").json()
    assert (customer["name"], customer["phone"]) == ("Yoga", None)


def test_movement_of_an_open_shift_enters_expected_cash(admin, cashier, shift, upload_entry):
    payload = build_cash_movement(shiftId=shift["id"], amount=20_000)

    record_review(admin, upload_entry("cash_movement", payload))

    assert get_shift(cashier, shift)["summary"]["expectedCash"] == 80_000


def test_movement_of_a_closed_shift_is_only_an_adjustment(admin, cashier, shift, upload_entry):
    review = upload_entry("cash_movement", build_cash_movement(shiftId=shift["id"], amount=20_000))
    close_shift(cashier, shift)

    record_review(admin, review)

    stored_shift = get_shift(cashier, shift)
    [adjustment] = stored_shift["adjustments"]
    assert (adjustment["kind"], adjustment["cashAmount"]) == ("cash_movement", -20_000)
    assert stored_shift["cashMovements"] == []


def test_close_of_an_open_shift_stores_its_summary(admin, shift, upload_entry):
    payload = {"shiftId": shift["id"], "countedCash": 90_000}

    record_review(admin, upload_entry("close_shift", payload))

    stored_shift = get_shift(admin, shift)
    assert (stored_shift["summary"]["cashDifference"], stored_shift["adjustments"]) == (-10_000, [])


def test_different_count_of_a_closed_shift_is_an_adjustment(admin, shift, upload_entry):
    close_shift(admin, shift, counted_cash=100_000, reason="Sari went home")
    payload = {"shiftId": shift["id"], "countedCash": 150_000}

    record_review(admin, upload_entry("close_shift", payload))

    stored_shift = get_shift(admin, shift)
    [adjustment] = stored_shift["adjustments"]
    assert (adjustment["kind"], adjustment["countedCash"]) == ("recount", 150_000)
    assert stored_shift["countedCash"] == 100_000
