"""The write lock, and the notifications that tell every server process about a committed write."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from klimis.database.context import RequestContext

CHANGE_CHANNEL = "klimis_changes"


@dataclass(frozen=True)
class Change:
    business_id: UUID
    # None if the change concerns every branch.
    branch_id: UUID | None = None


def parse_change(payload: str) -> Change:
    """Parse `business_id`, which `lock_business` sends, or `business_id:branch_id`."""
    business_id, _, branch_id = payload.partition(":")
    return Change(UUID(business_id), UUID(branch_id) if branch_id else None)


LOCK_STATEMENT = text("""
    UPDATE sync_counters SET version = version + 1 WHERE business_id = :business_id
    RETURNING
        restore_id,
        set_config('klimis.sync_version', version::text, true),
        CASE WHEN :notify THEN pg_notify(:channel, business_id::text) END
""")


def lock_business(session: Session, business_id: UUID, *, notify: bool = True) -> UUID | None:
    """Serialize this transaction with the business's other writes, and take the next version.

    Versions therefore commit in order, which makes the sync cursor exact. The notification is
    delivered on commit to the business's WebSockets in every server process. A write
    that concerns only one branch passes `notify=False` and calls `notify_branch` instead.

    Return the id of the business's latest restore from a backup.
    """
    parameters = {"business_id": business_id, "channel": CHANGE_CHANNEL, "notify": notify}
    restore_id: UUID | None = session.execute(LOCK_STATEMENT, parameters).one().restore_id
    return restore_id


def notify_branch(context: RequestContext, *, branch_id: UUID) -> None:
    """On commit, notify only the WebSockets of the staff who have `branch_id`."""
    payload = f"{context.business_id}:{branch_id}"
    context.session.execute(select(func.pg_notify(CHANGE_CHANNEL, payload)))
