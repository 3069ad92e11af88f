from pydantic_core import to_json

from klimis.localization import Language
from klimis.reviews.models import Review, ReviewStatus
from klimis.reviews.schemas import ReviewRead

# About the size of the review's other fields. It holds a sale of four lines.
MAX_RESOLVED_PAYLOAD_BYTES = 1024


def serialize_review(review: Review, language: Language) -> ReviewRead:
    review_read = ReviewRead.model_validate(review)
    if review.cause_messages:
        review_read.error_message = review.cause_messages[language]
    return review_read


def serialize_listed_review(review: Review, language: Language) -> ReviewRead:
    """Leave out a large payload that no decision depends on any more."""
    review_read = serialize_review(review, language)
    is_resolved = review.status is not ReviewStatus.PENDING
    if is_resolved and len(to_json(review.payload)) > MAX_RESOLVED_PAYLOAD_BYTES:
        review_read.payload = {}
    return review_read
