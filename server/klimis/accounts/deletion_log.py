"""Records each account deletion in the log, which a restore from a backup does not undo."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from klimis.logs import logger

# Unanchored, because a log collector can wrap the message, for example in JSON.
DELETION_PATTERN = re.compile(
    r"account deleted: user_id=(?P<user_id>[0-9a-f-]{36})"
    r" is_business_closed=(?P<is_business_closed>True|False)"
    r" remaining_admin_ids=(?P<remaining_admin_ids>[0-9a-f,-]*)"
)


@dataclass(frozen=True)
class LoggedDeletion:
    user_id: UUID
    is_business_closed: bool
    # The staff ids of those who could still administer the user's businesses.
    remaining_admin_ids: list[UUID]


def log_deletion(deletion: LoggedDeletion) -> None:
    logger.warning(
        "account deleted: user_id=%s is_business_closed=%s remaining_admin_ids=%s",
        deletion.user_id,
        deletion.is_business_closed,
        ",".join(str(staff_id) for staff_id in deletion.remaining_admin_ids),
    )


def parse_deletions(log_lines: Iterable[str]) -> list[LoggedDeletion]:
    """Return the deletions in the order of `log_lines`."""
    return [
        LoggedDeletion(
            user_id=UUID(match["user_id"]),
            is_business_closed=match["is_business_closed"] == "True",
            remaining_admin_ids=[
                UUID(staff_id) for staff_id in match["remaining_admin_ids"].split(",") if staff_id
            ],
        )
        for line in log_lines
        for match in DELETION_PATTERN.finditer(line)
    ]
