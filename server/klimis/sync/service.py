from datetime import datetime

from sqlalchemy import bindparam, func, select

from klimis.attendance.queries import list_open_attendance
from klimis.bookings.colleague_intervals import list_colleague_intervals
from klimis.business.models import Business, SyncCounter
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.devices.service import serialize_counter
from klimis.localization import Language
from klimis.payroll.wage_balances import list_wage_balances
from klimis.staff.last_sync import StaffSync, is_staff_sync_outdated
from klimis.staff.models import Staff
from klimis.staff.schemas import serialize_staff
from klimis.sync.collections import Pull
from klimis.sync.cursor import (
    SyncCursor,
    VersionHistory,
    calculate_scope,
    decode_sync_cursor,
    encode_sync_cursor,
)
from klimis.sync.pages import ChangePage, fetch_change_page
from klimis.sync.restores import UnrecordedRestoreError, list_restores
from klimis.sync.schemas import SyncRead

HEADER_QUERY = (
    select(
        Staff,
        Business,
        SyncCounter,
        func.get_database_identity(),
        func.pg_postmaster_start_time(),
        StaffSync,
    )
    .select_from(Business)
    .join(SyncCounter)
    .outerjoin(Staff, Staff.id == bindparam("staff_id"))
    .outerjoin(StaffSync, StaffSync.id == Staff.id)
)


def build_history(counter: SyncCounter, startup_time: datetime) -> VersionHistory:
    has_write_since_startup = counter.startup_time == startup_time
    return VersionHistory(
        current_version=counter.version,
        startup_time=startup_time,
        startup_version=counter.startup_version if has_write_since_startup else counter.version,
    )


def pull_changes(
    context: RequestContext, *, since: str, language: Language
) -> tuple[SyncRead, bool]:
    """Return one page of the changes after the cursor `since`, and whether to record this sync.

    Needs a single-snapshot read.
    """
    caller = context.caller
    header = context.session.execute(HEADER_QUERY, {"staff_id": caller.staff_id}).one()
    current_staff, business, counter, database_identity, startup_time, last_sync = header
    if counter.database_identity != database_identity:
        raise UnrecordedRestoreError
    # After a restore, versions are issued a second time, so earlier cursors must stop matching.
    scope = calculate_scope(caller, f"{database_identity} {counter.restore_id}")
    cursor = decode_sync_cursor(since, scope=scope, history=build_history(counter, startup_time))
    current_version = counter.version

    start_version = cursor.position.start_version if cursor.position else current_version
    pull = Pull(
        context, since_version=cursor.version, start_version=start_version, language=language
    )
    is_unchanged = cursor.version == current_version
    page = ChangePage() if is_unchanged else fetch_change_page(pull, cursor.position)

    next_version = cursor.version if page.next_position else start_version
    next_cursor = SyncCursor(
        scope=scope, startup_time=startup_time, version=next_version, position=page.next_position
    )
    is_first_page = cursor.position is None
    is_business_changed = cursor.version is None or business.sync_version > cursor.version
    sends_wage_balances = not is_unchanged and page.next_position is None
    response = SyncRead.model_validate(
        {
            **page.rows,
            "cash_movements": page.rows["cash_movements"] + page.rows["drawer_payments"],
            "wage_balances": list_wage_balances(context) if sends_wage_balances else None,
            "open_attendance": None if is_unchanged else list_open_attendance(context),
            "colleague_intervals": None if is_unchanged else list_colleague_intervals(context),
            "tombstones": page.tombstones,
            "business": business if is_first_page and is_business_changed else None,
            "current_staff": current_staff and serialize_staff(current_staff, caller.role),
            "counter": serialize_counter(context),
            "cursor": encode_sync_cursor(next_cursor),
            "has_more": page.next_position is not None,
            "reset": is_first_page and cursor.version is None,
            "restores": list_restores(context.session) if counter.restore_id else [],
            "server_time": get_current_time(),
        }
    )
    return response, is_staff_sync_outdated(caller, last_sync)
