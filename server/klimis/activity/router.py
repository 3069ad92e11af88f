from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status

from klimis.activity import service
from klimis.activity.models import ActivityType
from klimis.activity.schemas import ActivityRead, FlagDismissal
from klimis.branches.history_filter import HistoryQuery
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.roles import ADMIN_ONLY

router = APIRouter(prefix="/activity", tags=["activity"])


async def parse_activity_filter(
    history: HistoryQuery,
    staff: UUID | None = None,
    activity_type: Annotated[ActivityType | None, Query(alias="type")] = None,
    flagged_only: Annotated[
        bool, Query(alias="flaggedOnly", description="Only the events that still need a look.")
    ] = False,
) -> service.ActivityFilter:
    return service.ActivityFilter(history, staff, activity_type, flagged_only)


ActivityQuery = Annotated[service.ActivityFilter, Depends(parse_activity_filter)]


@router.get("")
def list_activity(
    activity_filter: ActivityQuery, page: PageQuery, database: Database
) -> Page[ActivityRead]:
    """Return the matching events, newest first."""
    with database.begin_read(ADMIN_ONLY) as context:
        return service.list_activity(context, activity_filter=activity_filter, page=page)


@router.post("/dismissals", status_code=status.HTTP_204_NO_CONTENT)
def dismiss_flags(body: FlagDismissal, database: Database) -> None:
    """Take events off the list that needs a look. They stay in the log, unchanged."""
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        service.dismiss_flags(context, values=body)
