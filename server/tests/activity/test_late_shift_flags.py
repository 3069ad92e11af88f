from datetime import timedelta
from uuid import uuid4

import pytest

from klimis.clock import get_current_time
from tests.support import reviews
from tests.support.activity import list_flag_types, list_flags
from tests.support.sales import backdate_shift, close_shift, open_shift

LATE_DELAY = timedelta(hours=25)
DELAY_CASES = [(timedelta(hours=23), []), (LATE_DELAY, ["late_entry"])]


@pytest.mark.parametrize(("delay", "expected"), DELAY_CASES)
def test_opening_is_flagged_after_a_day(shop, cashier, delay, expected):
    open_shift(cashier, shop.branch, openedAt=get_current_time() - delay)

    assert list_flag_types(shop) == expected


@pytest.mark.parametrize(("delay", "expected"), DELAY_CASES)
def test_closing_is_flagged_after_a_day(shop, cashier, shift, delay, expected):
    backdate_shift(shop, shift)

    close_shift(cashier, shift, closedAt=get_current_time() - delay)

    assert list_flag_types(shop) == expected


def test_opening_recorded_from_review_is_not_flagged(shop, admin, cashier):
    opening = {
        "id": uuid4(),
        "branchId": shop.branch.id,
        "openingCash": 100_000,
        "openedAt": get_current_time() - LATE_DELAY,
    }

    reviews.record_review(admin, reviews.upload_review(cashier, shop.branch, "open_shift", opening))

    assert list_flags(shop) == []


def test_closing_recorded_from_review_is_not_flagged(shop, admin, cashier, shift):
    backdate_shift(shop, shift)
    closing = {
        "shiftId": shift["id"],
        "countedCash": 100_000,
        "closedAt": get_current_time() - LATE_DELAY,
    }
    review = reviews.upload_review(cashier, shop.branch, "close_shift", closing)

    reviews.record_review(admin, review)

    assert list_flags(shop) == []
