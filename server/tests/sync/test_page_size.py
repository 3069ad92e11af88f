from uuid import uuid4

import pytest

from klimis.clock import get_current_time
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.sync.pages import PAGE_BYTE_COUNT
from tests.support.sync import pull_all_pages

PAYLOAD_BYTE_COUNT = 50_000


@pytest.fixture
def insert_large_reviews(shop, cashier):
    """Return a function that stores reviews of a size that release 1.0 accepted."""

    def insert_reviews(review_count, status):
        reviews = [
            Review(
                business_id=shop.id,
                client_id=uuid4(),
                entry_type=EntryType.SALE,
                staff_id=cashier.id,
                staff_name=cashier.name,
                branch_id=shop.branch.id,
                payload={"note": "a" * PAYLOAD_BYTE_COUNT},
                amount=0,
                error_code="shift_closed",
                error_message="",
                status=status,
                created_at=get_current_time(),
            )
            for _ in range(review_count)
        ]
        with shop.begin_write() as session:
            session.add_all(reviews)
        return sorted(str(review.id) for review in reviews)

    return insert_reviews


@pytest.mark.parametrize("status", [ReviewStatus.PENDING, ReviewStatus.DISCARDED])
def test_300_large_reviews_leave_the_first_page_small(admin, insert_large_reviews, status):
    insert_large_reviews(300, status)

    assert len(admin.get("/sync").content) < PAGE_BYTE_COUNT + 2 * PAYLOAD_BYTE_COUNT


def test_pages_limited_by_bytes_have_no_gaps_or_repeats(admin, insert_large_reviews):
    review_ids = insert_large_reviews(25, ReviewStatus.PENDING)

    pages = pull_all_pages(admin)

    assert len(pages) == 3
    assert [review["id"] for page in pages for review in page["reviews"]] == review_ids
