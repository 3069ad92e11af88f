import pytest

from tests.support.responses import get_error, get_field_errors
from tests.support.sales import close_shift, get_shift, post_cash_movement, record_cash_movement


def test_movement_is_listed_in_its_shift(cashier, shift):
    response = post_cash_movement(cashier, shift, note="Drinking water")

    assert response.status_code == 201
    assert get_shift(cashier, shift)["cashMovements"] == [response.json()]


def test_repeated_movement_counts_once(cashier, shift):
    movement = record_cash_movement(cashier, shift, amount=20_000)

    record_cash_movement(cashier, shift, id=movement["id"], amount=20_000)

    assert get_shift(cashier, shift)["summary"]["expectedCash"] == 80_000


def test_repeat_succeeds_after_the_shift_closed(cashier, shift):
    movement = record_cash_movement(cashier, shift)
    close_shift(cashier, shift)

    response = post_cash_movement(cashier, shift, id=movement["id"])

    assert (response.status_code, response.json()) == (200, movement)


def test_closed_shift_rejects_a_new_movement(cashier, shift):
    close_shift(cashier, shift)

    assert get_error(post_cash_movement(cashier, shift)) == (409, "shift_closed")


def test_admin_cannot_move_cash_in_a_cashiers_shift(admin, shift):
    assert get_error(post_cash_movement(admin, shift)) == (403, "shift_not_owned")


@pytest.mark.parametrize("category", ["tip_payout", "salary_advance"])
def test_payout_needs_a_recipient(cashier, shift, category):
    response = post_cash_movement(cashier, shift, category=category)

    assert get_field_errors(response) == {"staffId": "Choose who receives this cash."}


def test_payout_stores_its_recipient(cashier, shift, barber):
    movement = record_cash_movement(cashier, shift, category="salary_advance", staffId=barber.id)

    assert movement["staffId"] == str(barber.id)


def test_recipient_of_another_business_is_not_found(cashier, shift, other_shop):
    response = post_cash_movement(
        cashier, shift, category="tip_payout", staffId=other_shop.admin.id
    )

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("direction", "category"), [("in", "expense"), ("out", "cash_replenishment")]
)
def test_direction_must_fit_the_category(cashier, shift, direction, category):
    response = post_cash_movement(cashier, shift, direction=direction, category=category)

    assert get_error(response) == (422, "cash_direction_mismatch")


@pytest.mark.parametrize("fields", [{"amount": 0}, {"amount": 1_000_000_001}, {"note": "a" * 501}])
def test_input_past_a_limit_is_rejected_at_its_field(cashier, shift, fields):
    response = post_cash_movement(cashier, shift, **fields)

    assert get_field_errors(response).keys() == fields.keys()
