"""Edits a staff member, and ends the access of one who is deactivated."""

from uuid import UUID

from sqlalchemy import delete, exists, select

from klimis.accounts.models import AuthSession, Invitation
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.devices.pins import delete_pin
from klimis.payroll.employment import end_employment, resume_employment
from klimis.pictures.models import PictureKind
from klimis.pictures.service import validate_picture_id
from klimis.roles import Role
from klimis.staff.errors import LastAdminError
from klimis.staff.models import InvitationStatus, Staff
from klimis.staff.schemas import StaffUpdate
from klimis.staff.service import apply_role_rules


def require_remaining_admin(context: RequestContext) -> None:
    """Raise unless an Admin can sign in. One who has not accepted their invitation cannot."""
    has_admin = exists().where(Staff.role == Role.ADMIN, Staff.active, Staff.user_id.is_not(None))
    if not context.session.scalar(select(has_admin)):
        raise LastAdminError


def revoke_access(context: RequestContext, staff: Staff) -> None:
    """Delete the tokens, invitation and PIN of `staff`, so that reactivation restores none."""
    context.session.execute(delete(AuthSession).where(AuthSession.staff_id == staff.id))
    context.session.execute(delete(Invitation).where(Invitation.staff_id == staff.id))
    delete_pin(context.session, staff)
    if staff.user_id is None:
        staff.invitation_status = InvitationStatus.NONE


def update_staff(context: RequestContext, *, staff_id: UUID, values: StaffUpdate) -> Staff:
    staff = context.get_record(Staff, staff_id)
    validate_picture_id(context, values.picture_id, kind=PictureKind.STAFF)
    was_admin = staff.can_administer
    was_active = staff.active
    staff.apply_changes(values.model_dump(exclude_unset=True))
    apply_role_rules(context, staff)
    if was_active and not staff.active:
        end_employment(context.session, staff)
    if staff.active and not was_active:
        resume_employment(context, staff)
    if was_admin and not staff.can_administer:
        staff.admin_removed_at = get_current_time()
    if not staff.active:
        revoke_access(context, staff)
    context.session.flush()
    require_remaining_admin(context)
    return staff
