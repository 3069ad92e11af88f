"""When each person's phone last pulled, which tells the owner how current a branch's sales are."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped

from klimis.clock import get_current_time
from klimis.database.base import TenantModel, build_foreign_key
from klimis.database.context import Caller, RequestContext
from klimis.roles import ADMIN_OR_CASHIER

# Most pulls fall within this interval of the recorded one, and stay read-only.
RECORDING_INTERVAL = timedelta(minutes=5)


class StaffSync(TenantModel):
    """Has the id of its staff member. It is apart from `staff`, whose changes devices pull."""

    __tablename__ = "staff_syncs"
    __table_args__ = (build_foreign_key("id", "staff"),)

    synced_at: Mapped[datetime]


def is_staff_sync_outdated(caller: Caller, last_sync: StaffSync | None) -> bool:
    if caller.is_counter or caller.role not in ADMIN_OR_CASHIER:
        return False
    return last_sync is None or get_current_time() - last_sync.synced_at > RECORDING_INTERVAL


def record_staff_sync(context: RequestContext) -> None:
    values = {"synced_at": get_current_time()}
    context.session.execute(
        insert(StaffSync)
        .values(business_id=context.business_id, id=context.caller.staff_id, **values)
        .on_conflict_do_update(index_elements=["business_id", "id"], set_=values)
    )
