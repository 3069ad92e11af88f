"""A review's payload is an entry of its type, of bounded size."""

import json
from uuid import uuid4

import pytest

from klimis.limits import MAX_AMOUNT, MAX_LINE_QUANTITY, MAX_SALE_LINE_COUNT
from klimis.reviews.models import EntryType, Review
from tests.support.responses import get_error, get_field_errors
from tests.support.reviews import post_discard, post_record
from tests.support.sales import build_cash_movement, build_line
from tests.support.sync import pull_page


@pytest.fixture
def largest_review(haircut, barber, upload_sale):
    line = build_line(haircut, barber, unitPrice=MAX_AMOUNT, qty=MAX_LINE_QUANTITY)
    ticket_ids = [uuid4() for _ in range(MAX_SALE_LINE_COUNT)]
    return upload_sale(
        lines=[line] * MAX_SALE_LINE_COUNT, queueTicketIds=ticket_ids, total=MAX_AMOUNT
    )


@pytest.mark.parametrize("entry_type", EntryType)
def test_empty_payload_is_rejected(post_entry, entry_type):
    assert get_error(post_entry(entry_type, {})) == (422, "review_payload_invalid")


def test_payload_of_another_entry_type_is_rejected(post_entry, build_haircut_sale):
    response = post_entry("cash_movement", build_haircut_sale())

    assert get_error(response) == (422, "review_payload_invalid")


def test_movement_without_a_shift_is_rejected(post_entry):
    response = post_entry("cash_movement", build_cash_movement())

    assert get_error(response) == (422, "review_payload_invalid")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"total": "many"}, id="text as a number"),
        pytest.param({"total": float("nan")}, id="NaN"),
        pytest.param({"shiftId": "7"}, id="malformed id"),
        pytest.param({"method": "cheque"}, id="unknown method"),
        pytest.param({"lines": json.loads("[" * 100 + "]" * 100)}, id="deep nesting"),
    ],
)
def test_field_of_a_wrong_type_is_rejected(post_entry, build_haircut_sale, fields):
    response = post_entry("sale", build_haircut_sale() | fields)

    assert get_error(response) == (422, "review_payload_invalid")


def test_value_past_a_limit_reaches_review_but_cannot_be_recorded(admin, upload_sale):
    review = upload_sale(total=10**30)

    assert get_error(post_record(admin, review)) == (422, "review_payload_invalid")


def test_unstorable_characters_are_replaced(upload_entry):
    review = upload_entry("create_customer", {"id": uuid4(), "name": "Bu\0di \ud83d"})

    assert review["payload"]["name"] == "Bu\ufffddi \ufffd"


def test_unknown_field_is_not_stored(upload_sale):
    assert "padding" not in upload_sale(padding="a" * 20_000)["payload"]


def test_largest_sale_fits(largest_review):
    assert len(largest_review["payload"]["lines"]) == MAX_SALE_LINE_COUNT


def test_oversized_payload_is_rejected_with_the_limit(post_entry, build_haircut_sale):
    response = post_entry("sale", build_haircut_sale(padding="a" * 50_000))

    assert get_field_errors(response) == {"payload": "This is too large. The limit is 24 KB."}


def test_pull_sends_the_payload_of_a_pending_review(admin, largest_review):
    assert pull_page(admin)["reviews"] == [largest_review]


def test_pull_omits_the_large_payload_of_a_resolved_review(admin, largest_review):
    post_discard(admin, largest_review)

    assert pull_page(admin)["reviews"][0]["payload"] == {}


def test_omitted_payload_can_be_fetched(admin, largest_review):
    post_discard(admin, largest_review)

    review = admin.get(f"/reviews/{largest_review['id']}").json()

    assert review["payload"] == largest_review["payload"]


def test_malformed_review_of_release_1_0_can_be_discarded(shop, admin, upload_sale):
    review = upload_sale()
    shop.update_record(Review, review["id"], payload={"lines": 3}, shift_id=None)

    assert post_discard(admin, review).json()["status"] == "discarded"
