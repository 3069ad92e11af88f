from fastapi import APIRouter

from klimis.http.dependencies import Database, RequestLanguage
from klimis.localization import Language
from klimis.roles import ANY_ROLE
from klimis.sync import service
from klimis.sync.restores import UnrecordedRestoreError
from klimis.sync.schemas import SyncRead

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("")
def pull_changes(database: Database, language: RequestLanguage, since: str = "") -> SyncRead:
    """Return the records that changed after the cursor `since`, or all of them without it."""
    try:
        return read_page(database, since, language)
    except UnrecordedRestoreError:
        with database.begin_write(ANY_ROLE):
            pass  # Taking the write lock records the restore.
        return read_page(database, since, language)


def read_page(database: Database, since: str, language: Language) -> SyncRead:
    with database.begin_read(ANY_ROLE) as context:
        return service.pull_changes(context, since=since, language=language)
