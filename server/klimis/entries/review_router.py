from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from klimis.entries import review_service, review_upload
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database, RequestLanguage
from klimis.pagination import Page, PageQuery
from klimis.reviews.models import Review, ReviewStatus
from klimis.reviews.schemas import ReviewCreate, ReviewDiscard, ReviewRead
from klimis.reviews.serialization import serialize_review
from klimis.roles import ADMIN_ONLY, ANY_ROLE

router = APIRouter(prefix="/reviews", tags=["reviews"])


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(ReviewRead)
)
def create_review(
    body: ReviewCreate, response: Response, database: Database, language: RequestLanguage
) -> ReviewRead:
    """Upload a rejected entry. A former cashier may too, since a change of role is one cause."""
    with database.begin_write(ANY_ROLE, notify_everybody=False) as context:
        review, is_created = review_upload.create_review(context, values=body)
        response.status_code = get_creation_status(is_created)
        return serialize_review(review, language)


@router.get("")
def list_reviews(
    page: PageQuery,
    database: Database,
    language: RequestLanguage,
    status: ReviewStatus | None = None,
) -> Page[ReviewRead]:
    with database.begin_read(ANY_ROLE) as context:
        return review_service.list_reviews(context, status=status, page=page, language=language)


@router.get("/{review_id}")
def get_review(review_id: UUID, database: Database, language: RequestLanguage) -> ReviewRead:
    with database.begin_read(ADMIN_ONLY) as context:
        return serialize_review(context.get_record(Review, review_id), language)


@router.post("/{review_id}/record")
def record_review(
    review_id: UUID,
    database: Database,
    language: RequestLanguage,
    reject_duplicate: Annotated[bool, Query(alias="rejectDuplicate")] = False,
) -> ReviewRead:
    """With `rejectDuplicate`, a sale whose ticket is already paid is rejected and stays pending."""
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        review = review_service.record_review(
            context, review_id=review_id, reject_duplicate=reject_duplicate
        )
        return serialize_review(review, language)


@router.post("/{review_id}/discard")
def discard_review(
    review_id: UUID, body: ReviewDiscard, database: Database, language: RequestLanguage
) -> ReviewRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        review = review_service.discard_review(context, review_id=review_id, reason=body.reason)
        return serialize_review(review, language)
