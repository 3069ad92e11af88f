import pytest

from klimis.roles import Role
from klimis.staff.models import Staff
from tests.support.responses import get_error
from tests.support.reviews import (
    list_reviews,
    post_discard,
    post_record,
)
from tests.support.sales import (
    close_shift,
)


def test_review_of_a_stored_entry_resolves_at_upload(cashier, upload_entry, valid_entry):
    entry_type, path, body = valid_entry
    cashier.post(path, json=body).raise_for_status()

    assert upload_entry(entry_type, body)["status"] == "recorded"


def test_review_resolves_when_its_entry_arrives_later(cashier, upload_entry, valid_entry):
    entry_type, path, body = valid_entry
    upload_entry(entry_type, body)

    cashier.post(path, json=body).raise_for_status()

    assert list_reviews(cashier)[0]["status"] == "recorded"


def test_entry_cannot_resolve_the_review_of_another_entry_type(
    cashier, shift, upload_entry, valid_entry
):
    _, path, body = valid_entry
    upload_entry("close_shift", body | {"shiftId": shift["id"], "countedCash": 0})

    assert get_error(cashier.post(path, json=body)) == (409, "entry_id_taken")


def test_review_stays_pending_when_its_entry_is_rejected_again(cashier, upload_sale, post_sale):
    review = upload_sale(total=1)

    post_sale(clientId=review["clientId"], total=1)

    assert list_reviews(cashier) == [review]


def test_review_of_a_stored_close_resolves_at_upload(cashier, shift, upload_entry):
    close_shift(cashier, shift, counted_cash=90_000)

    review = upload_entry("close_shift", {"shiftId": shift["id"], "countedCash": 90_000})

    assert review["status"] == "recorded"


def test_review_of_a_close_resolves_when_the_close_arrives_later(cashier, shift, upload_entry):
    upload_entry("close_shift", {"shiftId": shift["id"], "countedCash": 90_000})

    close_shift(cashier, shift, counted_cash=90_000)

    assert list_reviews(cashier)[0]["status"] == "recorded"


@pytest.mark.parametrize("post_decision", [post_record, post_discard])
def test_decision_finds_a_sale_that_was_hidden_from_the_uploader(
    shop, admin, cashier, create_sale, upload_sale, post_decision
):
    sale = create_sale()
    shop.update_record(Staff, cashier.id, role=Role.BARBER, performs_services=True)

    review = post_decision(admin, upload_sale(clientId=sale["clientId"])).json()

    assert (review["status"], review["transactionId"]) == ("recorded", sale["id"])
