"""A review shows the cause that the server finds, in the reader's language."""

from uuid import uuid4

import pytest

from klimis.reviews.causes import translate_error_code
from tests.support.queue import add_ticket
from tests.support.responses import get_error
from tests.support.reviews import build_review, list_reviews, upload_review
from tests.support.sales import build_cash_movement, build_line, close_shift, get_shift, list_sales

INDONESIAN = {"Accept-Language": "id"}


@pytest.fixture
def mispriced_review(shop, cashier, haircut, barber, build_haircut_sale):
    sale = build_haircut_sale([build_line(haircut, barber, unitPrice=900_000)])
    claim = {"errorCode": "timeout", "errorMessage": "Network problem, safe to record."}
    return upload_review(cashier, shop.branch, "sale", sale, **claim)


def test_uploaded_cause_is_replaced_by_the_servers(mispriced_review):
    assert mispriced_review == mispriced_review | {
        "errorCode": "price_mismatch",
        "errorMessage": "Rp900.000 is not the price of Haircut.",
    }


def test_cause_comes_in_every_language(mispriced_review):
    assert mispriced_review["cause"] == {
        "en": "Rp900.000 is not the price of Haircut.",
        "id": "Rp900.000 bukan harga Haircut.",
    }


@pytest.mark.parametrize(("path", "field_name"), [("/reviews", "items"), ("/sync", "reviews")])
def test_error_message_follows_the_readers_language(admin, mispriced_review, path, field_name):
    [review] = admin.get(path, headers=INDONESIAN).json()[field_name]

    assert review["errorMessage"] == "Rp900.000 bukan harga Haircut."


def test_acceptable_entry_awaits_review_without_being_stored(cashier, upload_entry, valid_entry):
    entry_type, path, body = valid_entry

    review = upload_entry(entry_type, body)

    assert review["status"] == "pending"
    assert cashier.post(path, json=body).status_code == 201


def test_upload_of_a_close_leaves_the_shift_open(cashier, shift, upload_entry):
    upload_entry("close_shift", {"shiftId": shift["id"], "countedCash": 90_000})

    assert get_shift(cashier, shift)["status"] == "open"


def test_upload_uses_no_receipt_number(upload_sale, create_sale):
    upload_sale()

    assert create_sale()["receiptNo"].endswith("-0001")


@pytest.mark.parametrize(
    ("entry_type", "fields"),
    [("cash_movement", build_cash_movement()), ("close_shift", {"countedCash": 5_000})],
)
def test_closed_shift_is_the_cause(cashier, shift, upload_entry, entry_type, fields):
    close_shift(cashier, shift)

    assert (
        upload_entry(entry_type, fields | {"shiftId": shift["id"]})["errorCode"] == "shift_closed"
    )


def test_unknown_shift_is_the_cause(upload_sale):
    assert (
        upload_sale(shiftId=uuid4())["errorMessage"]
        == "Its shift has not been opened on the server."
    )


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({}, "no_error"),
        ({"active": False}, "author_inactive"),
        ({"role": "barber"}, "forbidden"),
    ],
)
def test_upload_by_an_admin_gets_the_authors_cause(
    shop, admin, cashier, build_haircut_sale, changes, expected_code
):
    admin.patch(f"/staff/{cashier.id}", json=changes).raise_for_status()
    body = build_review(cashier, shop.branch, "sale", build_haircut_sale())

    assert admin.post("/reviews", json=body).json()["errorCode"] == expected_code


def test_cause_speaks_of_the_author_in_the_third_person(shop, admin, cashier, upload_sale):
    admin.patch(f"/staff/{cashier.id}", json={"branchIds": [shop.add_branch().id]})

    assert upload_sale()["errorMessage"] == "The cashier is no longer assigned to this branch."


def test_paid_ticket_outranks_other_causes(shop, cashier, shift, create_sale, upload_sale):
    ticket_ids = [add_ticket(cashier, shop.branch)["id"]]
    create_sale(queueTicketIds=ticket_ids)
    close_shift(cashier, shift)

    assert upload_sale(queueTicketIds=ticket_ids)["errorCode"] == "ticket_already_paid"


def test_recording_can_reject_a_ticket_that_was_paid_since_the_upload(
    shop, admin, cashier, upload_sale
):
    ticket_ids = [add_ticket(cashier, shop.branch)["id"]]
    reviews = [upload_sale(queueTicketIds=ticket_ids) for _ in range(2)]

    _, second = (
        admin.post(f"/reviews/{review['id']}/record?rejectDuplicate=true") for review in reviews
    )

    assert get_error(second) == (409, "ticket_already_paid")
    assert (len(list_sales(admin)), list_reviews(admin, status="pending")) == (1, [reviews[1]])


@pytest.mark.parametrize(
    ("error_code", "expected"),
    [
        ("shift_closed", "This shift is already closed."),
        ("voucher_expired", "The voucher had expired."),
        ("left_on_device", "This entry was left on a phone without being sent."),
        ("Safe to record", "The server did not accept this entry."),
        ("ticket_finished", "The server did not accept this entry."),
    ],
)
def test_code_stored_by_release_1_0_is_worded_without_its_values(error_code, expected):
    assert translate_error_code(error_code)["en"] == expected
