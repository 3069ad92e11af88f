"""A whole offline shift arrives as reviews, while the cashier has today's shift open."""

from datetime import datetime
from itertools import permutations

import pytest

from tests.support.reviews import post_discard, record_review, record_sale_review
from tests.support.sales import build_shift_opening, close_shift, get_shift


@pytest.fixture
def opening(shop, get_past_time):
    return build_shift_opening(shop.branch, opening_cash=100_000, openedAt=get_past_time(9))


@pytest.fixture
def reviews(opening, build_haircut_sale, upload_entry, get_past_time):
    """By entry type, the reviews of a shift that was 50,000 short."""
    shift_id = opening["id"]
    payloads = {
        "open_shift": opening,
        "sale": build_haircut_sale(shiftId=shift_id, createdAt=get_past_time(10)),
        "close_shift": {"shiftId": shift_id, "countedCash": 100_000, "closedAt": get_past_time(17)},
    }
    return {entry_type: upload_entry(entry_type, body) for entry_type, body in payloads.items()}


def test_closing_record_has_the_real_count(admin, opening, reviews):
    for review in reviews.values():
        record_review(admin, review)

    shift = get_shift(admin, opening)
    assert (shift["countedCash"], shift["summary"]["cashDifference"]) == (100_000, -50_000)


@pytest.mark.parametrize("entry_types", list(permutations(["open_shift", "sale", "close_shift"])))
def test_adjusted_difference_is_the_same_in_any_order(admin, opening, reviews, entry_types):
    for entry_type in entry_types:
        record_review(admin, reviews[entry_type])

    assert get_shift(admin, opening)["adjustedSummary"]["cashDifference"] == -50_000


def test_shift_has_no_count_until_its_close_is_recorded(admin, opening, reviews):
    record_review(admin, reviews["sale"])

    shift = get_shift(admin, opening)
    assert (shift["countedCash"], shift["adjustedSummary"]["cashDifference"]) == (None, None)


def test_admin_enters_a_missing_count(admin, opening, reviews):
    record_review(admin, reviews["sale"])

    shift = close_shift(admin, opening, counted_cash=150_000, reason="Counted the envelope")

    assert (shift["status"], shift["summary"]["cashDifference"]) == ("closed", 0)


def test_sale_behind_a_discarded_opening_keeps_its_time(admin, reviews, get_past_time):
    post_discard(admin, reviews["open_shift"])
    record_review(admin, reviews["close_shift"])

    sale = record_sale_review(admin, reviews["sale"])

    assert datetime.fromisoformat(sale["createdAt"]) == get_past_time(10)
