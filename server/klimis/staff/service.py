from klimis.branches.service import require_known_branches
from klimis.database.context import RequestContext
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


def create_staff(context: RequestContext, *, values: StaffCreate) -> tuple[Staff, bool]:
    """Return the staff member with `values.id`, and whether this call created it."""
    if stored_staff := context.find_record(Staff, values.id):
        return stored_staff, False

    staff = Staff(business_id=context.business_id, **values.model_dump())
    apply_role_rules(context, staff)
    context.session.add(staff)
    context.session.flush()
    return staff, True
