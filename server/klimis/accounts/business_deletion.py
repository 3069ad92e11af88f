"""Closes a business at once, and lets its Admins cancel that until `erasure` removes its rows."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from klimis.accounts.context import AuthContext
from klimis.accounts.invitations import send_invitation
from klimis.accounts.mail_queue import enqueue_mail
from klimis.accounts.mails import build_mail
from klimis.accounts.memberships import get_business_name
from klimis.accounts.models import AuthSession, BusinessDeletion, CancellationLink, Invitation, User
from klimis.branches.models import DEFAULT_TIME_ZONE
from klimis.business.models import Business
from klimis.clock import get_current_time
from klimis.database.changes import lock_business
from klimis.devices.service import revoke_all_devices
from klimis.roles import Role
from klimis.staff.models import InvitationStatus, Staff

ERASURE_DELAY = timedelta(days=14)
# An Admin cannot silence the others by removing them shortly before deleting the business.
RECENT_REMOVAL_WINDOW = timedelta(days=30)
# The restored business may have no Admin who could resend this invitation.
RESTORATION_INVITATION_LIFETIME = timedelta(days=365)


@dataclass(frozen=True)
class PendingDeletion:
    business_name: str
    deadline: str


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def format_deadline(deletion: BusinessDeletion) -> str:
    return f"{deletion.erase_at.astimezone(ZoneInfo(DEFAULT_TIME_ZONE)):%d/%m/%Y %H:%M %Z}"


def is_current_or_recent_admin(staff: Staff) -> bool:
    if staff.can_administer:
        return True
    removed_at = staff.admin_removed_at
    return removed_at is not None and get_current_time() - removed_at <= RECENT_REMOVAL_WINDOW


def find_server_url(
    session: Session, auth: AuthContext, deletion: BusinessDeletion, *, recipient: Staff
) -> str | None:
    """Without PUBLIC_URL, trust only a Host header that the owner of the mailbox has sent."""
    if auth.settings.public_url:
        return auth.public_url
    user = session.scalar(select(User).filter_by(id=recipient.user_id, email_verified=True))
    if user is None:
        return None
    return auth.public_url if recipient.id == deletion.requester_id else user.server_url or None


def send_cancellation_link(
    session: Session, auth: AuthContext, deletion: BusinessDeletion, *, admin: Staff, email: str
) -> None:
    token = secrets.token_urlsafe()
    session.add(
        CancellationLink(token_hash=hash_token(token), deletion=deletion, staff_id=admin.id)
    )
    if server_url := find_server_url(session, auth, deletion, recipient=admin):
        template = "business_deletion"
        values = {"url": f"{server_url}/cancel-deletion/{token}?lang={auth.language}"}
    else:
        template = "business_deletion_code"
        values = {"code": token}
    mail = build_mail(
        auth.language,
        template,
        recipient=email,
        staff_name=admin.name,
        requester_name=session.get_one(Staff, (admin.business_id, deletion.requester_id)).name,
        business_name=get_business_name(session, admin),
        deadline=format_deadline(deletion),
        operator_email=auth.settings.operator.email,
        **values,
    )
    enqueue_mail(session, mail, settings=auth.settings, expires_at=deletion.erase_at)


def schedule_deletion(session: Session, auth: AuthContext, *, requester: Staff) -> None:
    """End all access to `requester`'s business, whose write lock `session` must hold."""
    business_id = requester.business_id
    members = session.scalars(select(Staff).filter_by(business_id=business_id)).all()
    deletion = BusinessDeletion(
        business_id=business_id,
        requester_id=requester.id,
        requester_email=requester.email,
        active_staff_ids=[staff.id for staff in members if staff.active],
        user_ids=[staff.user_id for staff in members if staff.user_id],
        erase_at=get_current_time() + ERASURE_DELAY,
    )
    session.add(deletion)
    session.execute(delete(AuthSession).filter_by(business_id=business_id))
    session.execute(delete(Invitation).filter_by(business_id=business_id))
    revoke_all_devices(session, business_id=business_id)
    for staff in members:
        if staff.email and is_current_or_recent_admin(staff):
            send_cancellation_link(session, auth, deletion, admin=staff, email=staff.email)
        staff.active = False
        if staff.user_id is None:
            staff.invitation_status = InvitationStatus.NONE


def find_link(session: Session, token: str) -> CancellationLink | None:
    return session.scalar(
        select(CancellationLink)
        .join(BusinessDeletion)
        .where(CancellationLink.token_hash == hash_token(token))
        .where(BusinessDeletion.erase_at > get_current_time())
    )


def find_pending_deletion(auth: AuthContext, *, token: str) -> PendingDeletion | None:
    with auth.session_factory.begin() as session:
        link = find_link(session, token)
        if link is None:
            return None
        business = session.get_one(Business, link.business_id)
        return PendingDeletion(business.name, format_deadline(link.deletion))


def restore_business(session: Session, auth: AuthContext, link: CancellationLink) -> Staff:
    deletion = link.deletion
    session.execute(
        update(Staff)
        .where(Staff.business_id == link.business_id, Staff.id.in_(deletion.active_staff_ids))
        .values(active=True)
    )
    canceller = session.get_one(Staff, (link.business_id, link.staff_id))
    canceller.active = True
    canceller.role = Role.ADMIN

    # The requester returns as well, so that a dismissed Admin cannot take the business alone.
    if deletion.requester_email:
        send_invitation(
            session,
            auth,
            staff=session.get_one(Staff, (link.business_id, deletion.requester_id)),
            email=deletion.requester_email,
            inviter_name=canceller.name,
            template="restoration",
            lifetime=RESTORATION_INVITATION_LIFETIME,
        )
    session.delete(deletion)
    return canceller


def cancel_deletion(auth: AuthContext, *, token: str) -> Staff | None:
    """Return the Admin to whom `token` was mailed, or None if it is no longer valid."""
    with auth.session_factory.begin() as session:
        if link := find_link(session, token):
            lock_business(session, link.business_id)
            # Another link may have been used while this request waited for the lock.
            link = find_link(session, token)
        return restore_business(session, auth, link) if link else None
