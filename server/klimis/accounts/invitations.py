"""Invites a staff member by e-mail, and links their account when they accept."""

from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from klimis.accounts.codes import assign_codes, consume_code, verify_code
from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import find_user, lock_or_create_user, verify_or_create_credentials
from klimis.accounts.errors import (
    InvalidInvitationCodeError,
    InvitationAcceptedError,
    InviteeDeactivatedError,
    StaffEmailTakenError,
    WrongAccountPasswordError,
)
from klimis.accounts.mail_queue import enqueue_mail
from klimis.accounts.mails import build_mail
from klimis.accounts.memberships import find_unverified_registration, get_business_name
from klimis.accounts.models import Invitation
from klimis.accounts.schemas import InvitationAccept, InvitationCreate, SessionRead
from klimis.accounts.sessions import start_session
from klimis.accounts.staff_changes import update_staff
from klimis.database.changes import lock_business
from klimis.database.context import RequestContext
from klimis.staff.models import InvitationStatus, Staff
from klimis.staff.schemas import StaffCreate, StaffUpdate
from klimis.staff.service import create_staff
from klimis.text import normalize_name

INVITATION_LIFETIME = timedelta(days=7)


def find_invitee(context: RequestContext, values: InvitationCreate) -> Staff | None:
    """Return the existing staff member that `values` invites, or None for a new one.

    Without `staff_id`, the same e-mail address and name repeat an earlier invitation.
    """
    email_holder = context.session.scalar(select(Staff).where(Staff.email == values.email))
    if values.staff_id:
        invitee = context.get_record(Staff, values.staff_id)
    elif email_holder and normalize_name(email_holder.name) == normalize_name(values.name):
        invitee = email_holder
    else:
        invitee = None
    if email_holder and email_holder is not invitee:
        raise StaffEmailTakenError(staff_name=email_holder.name)
    return invitee


def save_invitee(context: RequestContext, values: InvitationCreate) -> Staff:
    staff_fields = values.model_dump(exclude={"id", "email", "staff_id"}, exclude_unset=True)
    invitee = find_invitee(context, values)
    if invitee is None:
        staff, _ = create_staff(context, values=StaffCreate(id=values.id, **staff_fields))
        return staff
    if invitee.user_id:
        raise InvitationAcceptedError(staff_name=invitee.name)
    if not invitee.active:
        raise InviteeDeactivatedError(staff_name=invitee.name)
    # In a creation's body, null means that the form chose none.
    for name in ("picture_id", "color"):
        if getattr(values, name) is None:
            staff_fields.pop(name, None)
    if values.staff_id is None:
        # The request comes from a blank form, whose defaults must not replace stored terms.
        if invitee.commission_pct is not None:
            staff_fields.pop("commission_pct", None)
            staff_fields.pop("override_applies_to_products", None)
        if invitee.branch_ids:
            staff_fields.pop("branch_ids", None)
    return update_staff(context, staff_id=invitee.id, values=StaffUpdate(**staff_fields))


def send_invitation(
    session: Session,
    auth: AuthContext,
    *,
    staff: Staff,
    email: str,
    inviter_name: str,
    template: str = "invitation",
    lifetime: timedelta = INVITATION_LIFETIME,
) -> None:
    """Queue a mail whose codes replace any earlier invitation of `staff`."""
    staff.email = email
    staff.invitation_status = InvitationStatus.SENDING

    session.execute(delete(Invitation).filter_by(business_id=staff.business_id, staff_id=staff.id))
    invitation = Invitation(business_id=staff.business_id, staff_id=staff.id, email=email)
    codes = assign_codes(invitation, lifetime, auth.settings)
    staff.invitation_expires_at = invitation.expires_at
    session.add(invitation)
    session.flush()

    mail = build_mail(
        auth.language,
        template,
        recipient=email,
        staff_name=staff.name,
        inviter_name=inviter_name,
        business_name=get_business_name(session, staff),
        **asdict(codes),
    )
    enqueue_mail(
        session,
        mail,
        settings=auth.settings,
        expires_at=invitation.expires_at,
        invitation=invitation,
    )


def create_invitation(
    context: RequestContext, *, auth: AuthContext, values: InvitationCreate
) -> tuple[Staff, bool]:
    """Return the invitee, and whether this call invited them. A stored `values.id` is a retry."""
    if stored_staff := context.find_record(Staff, values.id):
        return stored_staff, False

    staff = save_invitee(context, values)
    send_invitation(
        context.session, auth, staff=staff, email=values.email, inviter_name=context.caller.name
    )
    return staff, True


def verify_invitation_code(auth: AuthContext, *, email: str, code: str) -> Invitation | None:
    query = select(Invitation).filter_by(email=email).order_by(Invitation.id)
    return verify_code(auth, query, code=code)


def find_unverified_business_name(auth: AuthContext, email: str) -> str | None:
    with auth.session_factory.begin() as session:
        founder = find_unverified_registration(session, find_user(session, email))
        return get_business_name(session, founder) if founder else None


def accept_invitation(auth: AuthContext, *, values: InvitationAccept) -> SessionRead:
    invitation = verify_invitation_code(auth, email=values.email, code=values.invitation_code)
    if invitation is None:
        raise InvalidInvitationCodeError
    credentials = verify_or_create_credentials(auth, email=values.email, password=values.password)
    if credentials is None:
        raise WrongAccountPasswordError(find_unverified_business_name(auth, values.email))

    with auth.session_factory.begin() as session:
        lock_business(session, invitation.business_id)
        if not consume_code(session, invitation):
            raise InvalidInvitationCodeError
        user = lock_or_create_user(session, credentials)
        user.email_verified = True
        staff = session.get_one(Staff, (invitation.business_id, invitation.staff_id))
        staff.user_id = user.id
        staff.invitation_status = InvitationStatus.ACCEPTED
        return start_session(session, auth, user=user, staff=staff)
