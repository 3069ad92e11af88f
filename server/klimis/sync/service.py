from sqlalchemy import Text, bindparam, literal_column, select

from klimis.business.models import Business, SyncCounter
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.staff.models import Staff
from klimis.staff.schemas import serialize_staff
from klimis.sync.collections import Pull
from klimis.sync.cursor import SyncCursor, calculate_scope, decode_sync_cursor, encode_sync_cursor
from klimis.sync.pages import ChangePage, fetch_change_page
from klimis.sync.schemas import SyncRead

# After a restore, versions are issued a second time, so earlier cursors must stop matching.
# Restoring a dump creates or truncates the table, which changes its file path, and restoring
# files or promoting a replica changes the start time.
DATABASE_EPOCH = literal_column(
    "concat(pg_relation_filepath('sync_counters'), ' ', pg_postmaster_start_time())", Text
)

HEADER_QUERY = (
    select(Staff, Business, SyncCounter.version, DATABASE_EPOCH)
    .select_from(Staff)
    .join(Business)
    .join(SyncCounter)
    .where(Staff.id == bindparam("staff_id"))
)


def pull_changes(context: RequestContext, *, since: str) -> SyncRead:
    """Return one page of the changes after the cursor `since`. Needs a single-snapshot read."""
    caller = context.caller
    current_staff, business, current_version, database_epoch = context.session.execute(
        HEADER_QUERY, {"staff_id": caller.staff_id}
    ).one()
    scope = calculate_scope(caller, database_epoch)
    cursor = decode_sync_cursor(since, scope=scope, current_version=current_version)

    start_version = cursor.position.start_version if cursor.position else current_version
    pull = Pull(context, since_version=cursor.version, start_version=start_version)
    is_unchanged = cursor.version == current_version
    page = ChangePage() if is_unchanged else fetch_change_page(pull, cursor.position)

    next_version = cursor.version if page.next_position else start_version
    next_cursor = SyncCursor(scope=scope, version=next_version, position=page.next_position)
    is_first_page = cursor.position is None
    is_business_changed = cursor.version is None or business.sync_version > cursor.version
    return SyncRead.model_validate(
        {
            **page.rows,
            "staff": [serialize_staff(staff, caller.role) for staff in page.rows["staff"]],
            "tombstones": page.tombstones,
            "business": business if is_first_page and is_business_changed else None,
            "current_staff": serialize_staff(current_staff, caller.role),
            "cursor": encode_sync_cursor(next_cursor),
            "has_more": page.next_position is not None,
            "reset": is_first_page and cursor.version is None,
            "server_time": get_current_time(),
        }
    )
