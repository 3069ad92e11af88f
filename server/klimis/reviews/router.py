from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.http.creation import describe_repeat, get_creation_status
from klimis.http.dependencies import ADMIN_ONLY, ANY_ROLE, Database
from klimis.pagination import Page, PageQuery
from klimis.reviews import service
from klimis.reviews.models import ReviewStatus
from klimis.reviews.schemas import ReviewCreate, ReviewDiscard, ReviewRead

router = APIRouter(prefix="/reviews", tags=["reviews"])


@router.post("", status_code=HTTPStatus.CREATED, responses=describe_repeat(ReviewRead))
def create_review(body: ReviewCreate, response: Response, database: Database) -> ReviewRead:
    """Upload a refused entry. Any role may, since a change of role is one cause of a refusal."""
    with database.begin_write(ANY_ROLE) as context:
        review, is_created = service.create_review(context, values=body)
        response.status_code = get_creation_status(is_created)
        return ReviewRead.model_validate(review)


@router.get("")
def list_reviews(
    page: PageQuery, database: Database, status: ReviewStatus | None = None
) -> Page[ReviewRead]:
    with database.begin_read(ANY_ROLE) as context:
        return service.list_reviews(context, status=status, page=page)


@router.post("/{review_id}/record")
def record_review(review_id: UUID, database: Database) -> ReviewRead:
    with database.begin_write(ADMIN_ONLY) as context:
        return ReviewRead.model_validate(service.record_review(context, review_id=review_id))


@router.post("/{review_id}/discard")
def discard_review(review_id: UUID, body: ReviewDiscard, database: Database) -> ReviewRead:
    with database.begin_write(ADMIN_ONLY) as context:
        review = service.discard_review(context, review_id=review_id, reason=body.reason)
        return ReviewRead.model_validate(review)
