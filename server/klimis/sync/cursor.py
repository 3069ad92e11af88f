"""The opaque `since` value: what a device already has, and where a paged pull continues."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, NonNegativeInt
from pydantic_core import to_json

from klimis.database.context import Caller

SCOPE_LENGTH = 16


class PagePosition(BaseModel):
    """The last row that an unfinished pull has sent."""

    # The business's version at the first page. Later writes belong to the next pull.
    start_version: NonNegativeInt
    collection_index: NonNegativeInt
    row_version: NonNegativeInt
    row_id: UUID


class SyncCursor(BaseModel):
    scope: str
    # When the PostgreSQL process that issued the cursor started.
    startup_time: AwareDatetime
    # The device has every change up to this version. None until its first pull has finished.
    version: NonNegativeInt | None = None
    position: PagePosition | None = None

    @property
    def highest_version(self) -> int:
        if self.position is None:
            return self.version or 0
        return max(self.version or 0, self.position.start_version, self.position.row_version)


@dataclass(frozen=True)
class VersionHistory:
    current_version: int
    # When PostgreSQL started, and the business's version at that time.
    startup_time: datetime
    startup_version: int

    def includes_cursor(self, cursor: SyncCursor) -> bool:
        """False if PostgreSQL started from files that are older than `cursor`."""
        is_same_process = cursor.startup_time == self.startup_time
        max_version = self.current_version if is_same_process else self.startup_version
        return cursor.highest_version <= max_version


def calculate_scope(caller: Caller, database_epoch: str) -> str:
    """Hash everything, apart from the version, on which a device's snapshot depends."""
    branch_ids = [] if caller.is_admin else sorted(caller.branch_ids)
    owner_id = caller.device_id or caller.staff_id
    scope = [database_epoch, caller.business_id, owner_id, caller.role, branch_ids]
    return sha256(to_json(scope)).hexdigest()[:SCOPE_LENGTH]


def encode_sync_cursor(cursor: SyncCursor) -> str:
    return urlsafe_b64encode(to_json(cursor, exclude_none=True)).decode()


def decode_sync_cursor(text: str, *, scope: str, history: VersionHistory) -> SyncCursor:
    """Return the cursor in `text`, or one that starts a full reset if that cannot be trusted."""
    reset_cursor = SyncCursor(scope=scope, startup_time=history.startup_time)
    try:
        cursor = SyncCursor.model_validate_json(urlsafe_b64decode(text))
    except ValueError:
        return reset_cursor
    return cursor if cursor.scope == scope and history.includes_cursor(cursor) else reset_cursor
