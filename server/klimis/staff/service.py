from uuid import UUID

from sqlalchemy import delete, exists, select

from klimis.auth.models import AuthSession, Invitation
from klimis.branches.service import require_known_branches
from klimis.database.context import RequestContext
from klimis.staff.errors import LastAdminError, StaffBranchRequiredError
from klimis.staff.models import InvitationStatus, Role, Staff
from klimis.staff.schemas import StaffCreate, StaffUpdate


def apply_role_rules(context: RequestContext, staff: Staff) -> None:
    if staff.role is Role.BARBER:
        staff.performs_services = True
    if staff.role is not Role.ADMIN and not staff.branch_ids:
        raise StaffBranchRequiredError
    require_known_branches(context, branch_ids=staff.branch_ids)


def require_remaining_admin(context: RequestContext) -> None:
    """Raise unless an Admin can sign in. One who has not accepted their invitation cannot."""
    has_admin = exists().where(Staff.role == Role.ADMIN, Staff.active, Staff.user_id.is_not(None))
    if not context.session.scalar(select(has_admin)):
        raise LastAdminError


def revoke_access(context: RequestContext, staff: Staff) -> None:
    """Delete the tokens and the invitation of `staff`, so that reactivation restores neither."""
    context.session.execute(delete(AuthSession).where(AuthSession.staff_id == staff.id))
    context.session.execute(delete(Invitation).where(Invitation.staff_id == staff.id))
    if staff.user_id is None:
        staff.invitation_status = InvitationStatus.NONE


def create_staff(context: RequestContext, *, values: StaffCreate) -> tuple[Staff, bool]:
    """Return the staff member with `values.id`, and whether this call created it."""
    if stored_staff := context.find_record(Staff, values.id):
        return stored_staff, False

    staff = Staff(business_id=context.business_id, **values.model_dump())
    apply_role_rules(context, staff)
    context.session.add(staff)
    context.session.flush()
    return staff, True


def update_staff(context: RequestContext, *, staff_id: UUID, values: StaffUpdate) -> Staff:
    staff = context.get_record(Staff, staff_id)
    staff.apply_changes(values.model_dump(exclude_unset=True))
    apply_role_rules(context, staff)
    if not staff.active:
        revoke_access(context, staff)
    context.session.flush()
    require_remaining_admin(context)
    return staff
