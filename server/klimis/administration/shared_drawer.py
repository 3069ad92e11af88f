"""What turning a branch's shared drawer on or off does to its open shifts."""

from sqlalchemy import select, update

from klimis.branches.models import Branch
from klimis.database.base import CURRENT_SYNC_VERSION
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift, ShiftStatus

SHIFT_TABLE_NAMES = ("cash_movements", "payments", "refunds", "reviews", "transactions")


def set_shared_drawer(context: RequestContext, branch: Branch, *, is_shared: bool) -> None:
    """Several open shifts stay personal, and a shared one stays shared: each needs its count."""
    branch.shared_drawer = is_shared
    if not is_shared:
        branch.was_drawer_shared = True
        return
    query = select(Shift).filter_by(branch_id=branch.id, status=ShiftStatus.OPEN)
    open_shifts = context.session.scalars(query).all()
    if len(open_shifts) == 1:
        share_shift(context, open_shifts[0])


def share_shift(context: RequestContext, shift: Shift) -> None:
    """Give the shift's rows a new version, so that the colleagues' next pulls include them."""
    shift.is_shared = True
    for table_name in SHIFT_TABLE_NAMES:
        table = Shift.metadata.tables[table_name]
        statement = update(table).filter_by(shift_id=shift.id)
        context.session.execute(statement.values(sync_version=CURRENT_SYNC_VERSION))
