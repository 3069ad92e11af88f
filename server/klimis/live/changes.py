"""The notifications that tell every server process about a committed write."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from klimis.database.context import CHANGE_CHANNEL, RequestContext


@dataclass(frozen=True)
class Change:
    business_id: UUID
    # None if the change concerns every branch.
    branch_id: UUID | None = None


def parse_change(payload: str) -> Change:
    """Parse `business_id`, which `lock_business` sends, or `business_id:branch_id`."""
    business_id, _, branch_id = payload.partition(":")
    return Change(UUID(business_id), UUID(branch_id) if branch_id else None)


def notify_branch(context: RequestContext, *, branch_id: UUID) -> None:
    """On commit, wake only the WebSockets of the staff who have `branch_id`."""
    payload = f"{context.business_id}:{branch_id}"
    context.session.execute(select(func.pg_notify(CHANGE_CHANNEL, payload)))
