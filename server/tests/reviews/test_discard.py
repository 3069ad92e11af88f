from tests.support.responses import get_error
from tests.support.reviews import (
    post_discard,
    post_record,
    record_review,
)
from tests.support.sales import (
    list_sales,
)


def test_discarded_entry_is_rejected_afterwards(admin, cashier, upload_entry, valid_entry):
    entry_type, path, body = valid_entry
    post_discard(admin, upload_entry(entry_type, body))

    assert get_error(cashier.post(path, json=body)) == (409, "entry_discarded")


def test_discard_stores_the_reason_and_no_sale(admin, upload_sale):
    review = post_discard(admin, upload_sale(), reason="Entered twice").json()

    assert (review["status"], review["resolutionReason"]) == ("discarded", "Entered twice")
    assert list_sales(admin) == []


def test_discard_needs_a_reason(admin, upload_sale):
    assert post_discard(admin, upload_sale(), reason=" ").status_code == 422


def test_repeated_discard_keeps_the_first_reason(admin, upload_sale):
    review = post_discard(admin, upload_sale()).json()

    assert post_discard(admin, review, reason="Sent again").json() == review


def test_discarded_review_cannot_be_recorded(admin, upload_sale):
    review = post_discard(admin, upload_sale()).json()

    assert get_error(post_record(admin, review)) == (409, "entry_discarded")


def test_recorded_review_cannot_be_discarded(admin, upload_sale):
    review = record_review(admin, upload_sale())

    assert get_error(post_discard(admin, review)) == (409, "review_already_recorded")
