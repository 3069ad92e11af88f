"""The write lock, and the notifications that tell every server process about a committed write."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

CHANGE_CHANNEL = "klimis_changes"


class Audience(StrEnum):
    """Whose devices need a change now. Every audience includes the Admins."""

    EVERYBODY = ""
    ADMINS = "admins"
    # All staff and counters of a branch.
    BRANCH = "branch"
    # The cashiers and counters of a branch.
    SELLERS = "sellers"
    # One person.
    STAFF = "staff"


@dataclass(frozen=True)
class Change:
    business_id: UUID
    audience: Audience = Audience.EVERYBODY
    # The id of the audience's branch or person.
    target_id: UUID | None = None


def parse_change(payload: str) -> Change:
    """Parse `business_id[:audience[:target_id]]`."""
    business_id, _, rest = payload.partition(":")
    audience, _, target_id = rest.partition(":")
    return Change(UUID(business_id), Audience(audience), UUID(target_id) if target_id else None)


LOCK_STATEMENT = text("""
    UPDATE sync_counters SET version = version + 1 WHERE business_id = :business_id
    RETURNING
        restore_id,
        set_config('klimis.sync_version', version::text, true),
        set_config('klimis.notifies_by_row', (NOT :notify_everybody)::text, true),
        CASE WHEN :notify_everybody THEN pg_notify(:channel, business_id::text) END
""")


def lock_business(
    session: Session, business_id: UUID, *, notify_everybody: bool = True
) -> UUID | None:
    """Serialize this transaction with the business's other writes, and take the next version.

    Versions therefore commit in order, which makes the sync cursor exact. On commit, every server
    process notifies the business's WebSockets. Without `notify_everybody`, the `notify_*` triggers
    choose an `Audience` for each changed row instead.

    Return the id of the business's latest restore from a backup.
    """
    parameters = {
        "business_id": business_id,
        "channel": CHANGE_CHANNEL,
        "notify_everybody": notify_everybody,
    }
    restore_id: UUID | None = session.execute(LOCK_STATEMENT, parameters).one().restore_id
    return restore_id
