from typing import Annotated

from fastapi import APIRouter, Query

from klimis.devices.service import record_sync
from klimis.http.dependencies import Database, RequestLanguage
from klimis.http.responses import ModelResponse
from klimis.localization import Language
from klimis.roles import ANY_ROLE
from klimis.staff.last_sync import record_staff_sync
from klimis.sync import service
from klimis.sync.restores import UnrecordedRestoreError
from klimis.sync.schemas import SyncRead

router = APIRouter(prefix="/sync", tags=["sync"])

UnsentCount = Annotated[
    int,
    Query(
        alias="unsentCount",
        ge=0,
        le=1_000_000,
        description="How many entries a counter device has not sent. `GET /devices` shows it.",
    ),
]


@router.get("", response_model=SyncRead)
def pull_changes(
    database: Database, language: RequestLanguage, since: str = "", unsent_count: UnsentCount = 0
) -> ModelResponse:
    """Return the records that changed after the cursor `since`, or all of them without it."""
    page = read_page_after_any_restore(database, since, language)
    if page.counter and not page.has_more:
        with database.begin_unlocked_write(ANY_ROLE) as context:
            record_sync(context, unsent_count=unsent_count)
    return ModelResponse(page)


def read_page_after_any_restore(database: Database, since: str, language: Language) -> SyncRead:
    try:
        return read_page(database, since, language)
    except UnrecordedRestoreError:
        with database.begin_write(ANY_ROLE):
            pass  # Taking the write lock records the restore.
        return read_page(database, since, language)


def read_page(database: Database, since: str, language: Language) -> SyncRead:
    with database.begin_read(ANY_ROLE) as context:
        page, is_sync_outdated = service.pull_changes(context, since=since, language=language)
    if is_sync_outdated:
        with database.begin_unlocked_write(ANY_ROLE) as context:
            record_staff_sync(context)
    return page
