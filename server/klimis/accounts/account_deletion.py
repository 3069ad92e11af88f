"""Deletes a user's personal data. Their businesses keep the staff row, sales and payslips."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from klimis.accounts.business_deletion import schedule_deletion
from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import Credentials
from klimis.accounts.deletion_log import LoggedDeletion, log_deletion
from klimis.accounts.email_codes import delete_email_codes
from klimis.accounts.errors import BusinessNameRequiredError
from klimis.accounts.memberships import (
    CAN_ADMINISTER,
    get_business_name,
    has_colleague,
    list_last_admin_rows,
    list_other_admin_ids,
    list_staff_rows,
    lock_user_and_businesses,
)
from klimis.accounts.models import CodePurpose, User
from klimis.accounts.password_changes import revoke_tokens_and_reset_codes
from klimis.accounts.schemas import AccountDelete
from klimis.accounts.sessions import confirm_password
from klimis.attendance.models import Attendance
from klimis.devices.pins import delete_pin
from klimis.payroll.employment import end_employment
from klimis.pictures.cleanup import delete_if_unreferenced
from klimis.staff.models import InvitationStatus, Staff
from klimis.text import normalize_name

# iOS replaces a typed quotation mark with a typographic one.
PLAIN_QUOTES = str.maketrans("\u2018\u2019\u201c\u201d", "''\"\"")


def normalize_typed_name(name: str) -> str:
    return normalize_name(name.translate(PLAIN_QUOTES))


def require_business_names(session: Session, last_admin_rows: list[Staff], typed_name: str) -> None:
    expected_name = ", ".join(get_business_name(session, staff) for staff in last_admin_rows)
    if last_admin_rows and normalize_typed_name(typed_name) != normalize_typed_name(expected_name):
        raise BusinessNameRequiredError(business_name=expected_name)


def delete_photo(session: Session, staff: Staff) -> None:
    if picture_id := staff.picture_id:
        staff.picture_id = None
        session.flush()
        delete_if_unreferenced(session, business_id=staff.business_id, picture_id=picture_id)


def detach_staff(session: Session, staff: Staff) -> None:
    if staff.active:
        end_employment(session, staff)
    staff.user_id = None
    staff.email = None
    staff.active = False
    staff.invitation_status = InvitationStatus.NONE
    delete_pin(session, staff)
    delete_photo(session, staff)
    session.execute(
        update(Attendance)
        .filter_by(business_id=staff.business_id, staff_id=staff.id)
        .values(in_lat=None, in_lng=None)
    )


def delete_user(session: Session, user: User) -> None:
    revoke_tokens_and_reset_codes(session, user)
    delete_email_codes(session, CodePurpose.VERIFICATION, email=user.email)
    for staff in list_staff_rows(session, user):
        detach_staff(session, staff)
    session.flush()
    session.delete(user)


def delete_account(
    auth: AuthContext, credentials: Credentials, *, business_name: str | None
) -> None:
    """Delete the user, and the businesses that would be left without an Admin."""
    with auth.session_factory.begin() as session:
        user = lock_user_and_businesses(session, credentials)
        last_admin_rows = list_last_admin_rows(session, user)
        require_business_names(session, last_admin_rows, business_name or "")
        deletion = LoggedDeletion(
            user_id=user.id,
            is_business_closed=bool(last_admin_rows),
            remaining_admin_ids=list_other_admin_ids(session, user),
        )
        for admin in last_admin_rows:
            schedule_deletion(session, auth, requester=admin)
        delete_user(session, user)
    log_deletion(deletion)


def has_remaining_admins(session: Session, user: User, deletion: LoggedDeletion) -> bool:
    """Whether each business that `user` administers has an Admin to whom `deletion` left it.

    A restore can undo the promotion of such an Admin, and the dismissal of another.
    """
    is_remaining_admin = CAN_ADMINISTER & Staff.id.in_(deletion.remaining_admin_ids)
    return all(
        has_colleague(session, staff, is_remaining_admin)
        for staff in list_staff_rows(session, user)
        if staff.can_administer
    )


def delete_own_account(auth: AuthContext, *, auth_session_id: UUID, values: AccountDelete) -> None:
    credentials = confirm_password(auth, auth_session_id=auth_session_id, password=values.password)
    delete_account(auth, credentials, business_name=values.business_name)
