"""Who is at each branch now, its queue, and when its devices last synced."""

from collections import Counter, defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, text, union_all

from klimis.attendance.models import MAX_OPEN_DURATION, Attendance
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.devices.models import Device
from klimis.queue.models import IS_ACTIVE, QueueTicket, TicketStatus
from klimis.reports.today_schemas import PresentStaffRead
from klimis.roles import Role
from klimis.shifts.models import Shift
from klimis.staff.last_sync import StaffSync
from klimis.staff.models import Staff

MAX_SYNC_AGE = timedelta(minutes=30)
# An older ticket that is still active was forgotten.
MAX_TICKET_AGE = timedelta(hours=12)
# A bound status would keep a prepared statement from using the partial index.
IS_SHIFT_OPEN = Shift.status == text("'open'")


@dataclass(frozen=True)
class BranchSync:
    synced_at: datetime
    has_open_shift: bool

    def is_old(self, *, has_sales_today: bool) -> bool:
        """A branch that has sold and closed its drawers has nothing left to send."""
        has_closed = has_sales_today and not self.has_open_shift
        return not has_closed and get_current_time() - self.synced_at > MAX_SYNC_AGE


def list_present_staff(context: RequestContext) -> Mapping[UUID, list[PresentStaffRead]]:
    query = (
        select(
            Attendance.branch_id,
            Attendance.staff_id,
            Attendance.clock_in,
            Staff.name,
            Staff.performs_services,
        )
        .join(Staff, Staff.id == Attendance.staff_id)
        .where(Attendance.clock_out.is_(None), ~Attendance.missing_clock_out, Staff.active)
        .where(Attendance.clock_in >= get_current_time() - MAX_OPEN_DURATION)
        .order_by(Staff.name)
    )
    staff_by_branch = defaultdict(list)
    for row in context.session.execute(query):
        staff_by_branch[row.branch_id].append(PresentStaffRead.model_validate(row))
    return staff_by_branch


def count_active_tickets(context: RequestContext) -> Counter[tuple[UUID, TicketStatus]]:
    query = select(QueueTicket.branch_id, QueueTicket.status).where(
        IS_ACTIVE, QueueTicket.created_at >= get_current_time() - MAX_TICKET_AGE
    )
    return Counter((row.branch_id, row.status) for row in context.session.execute(query))


def find_branch_syncs(context: RequestContext) -> dict[UUID, BranchSync]:
    """Return the oldest sync among a branch's open drawers, or else its sellers' latest one."""
    counters = select(Device.branch_id, Device.last_synced_at.label("synced_at")).where(
        Device.revoked_at.is_(None)
    )
    cashiers = (
        select(func.unnest(Staff.branch_ids), StaffSync.synced_at)
        .join(StaffSync, StaffSync.id == Staff.id)
        .where(Staff.role == Role.CASHIER, Staff.active)
    )
    sellers = union_all(counters, cashiers).subquery()
    latest_syncs = select(sellers.c.branch_id, func.max(sellers.c.synced_at)).group_by(
        sellers.c.branch_id
    )

    counter_sync = select(func.max(Device.last_synced_at)).where(
        Device.branch_id == Shift.branch_id
    )
    drawer_sync = func.greatest(StaffSync.synced_at, counter_sync.scalar_subquery())
    drawer_syncs = (
        select(Shift.branch_id, func.min(drawer_sync))
        .outerjoin(StaffSync, StaffSync.id == Shift.cashier_id)
        .where(IS_SHIFT_OPEN)
        .group_by(Shift.branch_id)
    )

    return {
        branch_id: BranchSync(synced_at, has_open_shift)
        for query, has_open_shift in ((latest_syncs, False), (drawer_syncs, True))
        for branch_id, synced_at in context.session.execute(query)
        if synced_at
    }
