"""Who may have an entry in review, and how many."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select

from klimis.database.context import RequestContext
from klimis.database.history import list_all_terms
from klimis.errors import BranchForbiddenError, ForbiddenError
from klimis.limits import MAX_PENDING_REVIEW_COUNT
from klimis.reviews.errors import TooManyReviewsError
from klimis.reviews.models import Review, ReviewStatus
from klimis.roles import ADMIN_OR_CASHIER, Role
from klimis.staff.models import Staff


class Assignment(BaseModel):
    role: Role
    branch_ids: list[UUID]

    def has_branch(self, branch_id: UUID) -> bool:
        return self.role is Role.ADMIN or branch_id in self.branch_ids


def require_past_assignment(context: RequestContext, author: Staff, *, branch_id: UUID) -> None:
    """Raise unless `author` has been allowed to sell in the branch.

    The entry's time is not compared, since an offline device keeps selling after a change.
    """
    assignments = list_all_terms(context, author, Assignment)
    selling_assignments = [each for each in assignments if each.role in ADMIN_OR_CASHIER]
    if not selling_assignments:
        raise ForbiddenError
    if not any(assignment.has_branch(branch_id) for assignment in selling_assignments):
        raise BranchForbiddenError


def require_review_quota(context: RequestContext, author: Staff) -> None:
    query = select(func.count()).where(
        Review.staff_id == author.id, Review.status == ReviewStatus.PENDING
    )
    if context.session.scalars(query).one() >= MAX_PENDING_REVIEW_COUNT:
        raise TooManyReviewsError(max_count=MAX_PENDING_REVIEW_COUNT)
