from collections import Counter

from sqlalchemy import select

from klimis.branches.service import require_known_branches
from klimis.database.context import RequestContext
from klimis.limits import MAX_STAFF_COLOR
from klimis.pictures.models import PictureKind
from klimis.pictures.service import validate_picture_id
from klimis.roles import Role
from klimis.staff.errors import StaffBranchRequiredError
from klimis.staff.models import Staff
from klimis.staff.schemas import StaffCreate


def apply_role_rules(context: RequestContext, staff: Staff) -> None:
    if staff.role is Role.BARBER:
        staff.performs_services = True
    if staff.role is not Role.ADMIN and not staff.branch_ids:
        raise StaffBranchRequiredError
    require_known_branches(context, branch_ids=staff.branch_ids)


def find_least_used_color(context: RequestContext) -> int:
    """A deactivated person's color is reused only when no other is free."""
    rows = context.session.execute(select(Staff.color, Staff.active)).all()
    active_counts = Counter(row.color for row in rows if row.active)
    total_counts = Counter(row.color for row in rows)
    colors = range(MAX_STAFF_COLOR + 1)
    return min(colors, key=lambda color: (active_counts[color], total_counts[color]))


def create_staff(context: RequestContext, *, values: StaffCreate) -> tuple[Staff, bool]:
    """Return the staff member with `values.id`, and whether this call created it."""
    if stored_staff := context.find_record(Staff, values.id):
        return stored_staff, False

    validate_picture_id(context, values.picture_id, kind=PictureKind.STAFF)
    color = find_least_used_color(context) if values.color is None else values.color
    staff = Staff(business_id=context.business_id, **values.model_dump() | {"color": color})
    apply_role_rules(context, staff)
    context.session.add(staff)
    context.session.flush()
    return staff, True
