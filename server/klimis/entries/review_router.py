from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.entries import review_service
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.reviews.models import ReviewStatus
from klimis.reviews.schemas import ReviewCreate, ReviewDiscard, ReviewRead
from klimis.roles import ADMIN_ONLY, ANY_ROLE

router = APIRouter(prefix="/reviews", tags=["reviews"])


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(ReviewRead)
)
def create_review(body: ReviewCreate, response: Response, database: Database) -> ReviewRead:
    """Upload a rejected entry. Any role may, since a change of role is one cause of a rejection."""
    with database.begin_write(ANY_ROLE) as context:
        review, is_created = review_service.create_review(context, values=body)
        response.status_code = get_creation_status(is_created)
        return ReviewRead.model_validate(review)


@router.get("")
def list_reviews(
    page: PageQuery, database: Database, status: ReviewStatus | None = None
) -> Page[ReviewRead]:
    with database.begin_read(ANY_ROLE) as context:
        return review_service.list_reviews(context, status=status, page=page)


@router.post("/{review_id}/record")
def record_review(review_id: UUID, database: Database) -> ReviewRead:
    with database.begin_write(ADMIN_ONLY) as context:
        return ReviewRead.model_validate(review_service.record_review(context, review_id=review_id))


@router.post("/{review_id}/discard")
def discard_review(review_id: UUID, body: ReviewDiscard, database: Database) -> ReviewRead:
    with database.begin_write(ADMIN_ONLY) as context:
        review = review_service.discard_review(context, review_id=review_id, reason=body.reason)
        return ReviewRead.model_validate(review)
