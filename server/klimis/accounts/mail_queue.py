"""Stores mail in the transaction that causes it, and delivers it afterwards, at least once."""

import hmac
import json
from base64 import urlsafe_b64encode
from dataclasses import asdict
from datetime import datetime, timedelta

from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session, sessionmaker

from klimis.accounts.models import Invitation, QueuedMail
from klimis.clock import get_current_time
from klimis.database.changes import lock_business
from klimis.logs import logger
from klimis.mail import DeliveryResult, Mail, Mailer, try_send_mail
from klimis.settings import Settings
from klimis.staff.models import InvitationStatus, Staff

# Longer than an SMTP session in which every command takes until its timeout.
LEASE_DURATION = timedelta(minutes=3)
# By attempt. The last one repeats until the mail expires.
RETRY_DELAYS_SECONDS = (10, 30, 60, 120, 300, 600)


def build_cipher(settings: Settings) -> Fernet:
    key = hmac.digest(settings.jwt_secret.get_secret_value().encode(), b"mail queue", "sha256")
    return Fernet(urlsafe_b64encode(key))


def enqueue_mail(
    session: Session,
    mail: Mail,
    *,
    settings: Settings,
    expires_at: datetime,
    invitation: Invitation | None = None,
) -> None:
    queued_mail = QueuedMail(
        encrypted_content=build_cipher(settings).encrypt(json.dumps(asdict(mail)).encode()),
        expires_at=expires_at,
    )
    if invitation:
        queued_mail.business_id = invitation.business_id
        queued_mail.invitation_id = invitation.id
    session.add(queued_mail)


def lease_next_mail(session: Session) -> QueuedMail | None:
    """Return the mail that has been due the longest, and hide it from the other processes."""
    now = get_current_time()
    queued_mail = session.scalar(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= now)
        .order_by(QueuedMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if queued_mail:
        queued_mail.attempt_count += 1
        queued_mail.next_attempt_at = now + LEASE_DURATION
    return queued_mail


def attempt_delivery(queued_mail: QueuedMail, settings: Settings, mailer: Mailer) -> DeliveryResult:
    if queued_mail.expires_at <= get_current_time():
        logger.error("mail expired undelivered: mail_id=%s", queued_mail.id)
        return DeliveryResult.PERMANENT_FAILURE
    try:
        content = build_cipher(settings).decrypt(queued_mail.encrypted_content)
    except InvalidToken:
        logger.error("mail was queued under another JWT_SECRET: mail_id=%s", queued_mail.id)
        return DeliveryResult.PERMANENT_FAILURE
    return try_send_mail(mailer, Mail(**json.loads(content)))


def finish_attempt(session: Session, queued_mail: QueuedMail, result: DeliveryResult) -> None:
    if result is not DeliveryResult.TEMPORARY_FAILURE:
        session.execute(delete(QueuedMail).filter_by(id=queued_mail.id))
        return
    delay_index = min(queued_mail.attempt_count, len(RETRY_DELAYS_SECONDS)) - 1
    retry_at = get_current_time() + timedelta(seconds=RETRY_DELAYS_SECONDS[delay_index])
    session.execute(
        update(QueuedMail).filter_by(id=queued_mail.id).values(next_attempt_at=retry_at)
    )


def update_invitation_status(
    session: Session, queued_mail: QueuedMail, result: DeliveryResult
) -> None:
    """Show `result` on the invitee's row, unless the invitation was accepted or replaced."""
    status = InvitationStatus.SENT if result is DeliveryResult.SENT else InvitationStatus.FAILED
    outdated_invitee_query = (
        select(Staff)
        .join(Invitation)
        .where(
            Invitation.business_id == queued_mail.business_id,
            Invitation.id == queued_mail.invitation_id,
            Staff.invitation_status != status,
        )
    )
    # Taking the lock makes every device sync, so a repeated failure does not take it.
    if invitee := session.scalar(outdated_invitee_query):
        lock_business(session, invitee.business_id)
        if session.scalar(outdated_invitee_query):
            invitee.invitation_status = status


def deliver_next_mail(
    session_factory: sessionmaker[Session], settings: Settings, mailer: Mailer
) -> bool:
    """Attempt one delivery, with no connection held during SMTP. Return False if none is due."""
    with session_factory.begin() as session:
        queued_mail = lease_next_mail(session)
    if queued_mail is None:
        return False

    result = attempt_delivery(queued_mail, settings, mailer)

    with session_factory.begin() as session:
        finish_attempt(session, queued_mail, result)
    # A separate transaction, so that a timeout on the business's lock cannot repeat the mail.
    if queued_mail.invitation_id:
        with session_factory.begin() as session:
            update_invitation_status(session, queued_mail, result)
    return True
