"""Records each account deletion in the log, which a restore from a backup does not undo."""

import re
from collections.abc import Iterable
from uuid import UUID

from klimis.logs import logger

DELETION_PATTERN = re.compile(r"account deleted: user_id=([0-9a-f-]{36})$")


def log_deletion(user_id: UUID) -> None:
    logger.warning("account deleted: user_id=%s", user_id)


def parse_deleted_user_ids(log_lines: Iterable[str]) -> list[UUID]:
    return [UUID(match[1]) for line in log_lines if (match := DELETION_PATTERN.search(line))]
