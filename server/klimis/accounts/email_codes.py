"""Mails and checks the codes of password resets and address verifications."""

from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from klimis.accounts.codes import assign_codes, verify_code
from klimis.accounts.context import AuthContext
from klimis.accounts.mail_queue import enqueue_mail
from klimis.accounts.mails import build_mail
from klimis.accounts.models import CodePurpose, EmailCode
from klimis.accounts.quotas import RECIPIENT_WINDOW
from klimis.clock import get_current_time

LIFETIMES = {
    # An address that has reached its limit of reset mails therefore always holds a valid code.
    CodePurpose.PASSWORD_RESET: RECIPIENT_WINDOW,
    CodePurpose.VERIFICATION: timedelta(days=1),
}


def send_email_code(
    session: Session,
    auth: AuthContext,
    purpose: CodePurpose,
    *,
    email: str,
    template: str,
    **template_values: str,
) -> None:
    """Queue a new code. Earlier ones stay valid, so a stranger's request invalidates nothing."""
    record = EmailCode(email=email, purpose=purpose)
    codes = assign_codes(record, LIFETIMES[purpose], auth.settings)
    session.add(record)
    mail = build_mail(auth.language, template, recipient=email, **asdict(codes), **template_values)
    enqueue_mail(session, mail, settings=auth.settings, expires_at=record.expires_at)


def verify_email_code(
    auth: AuthContext, purpose: CodePurpose, *, email: str, code: str
) -> EmailCode | None:
    query = select(EmailCode).filter_by(email=email, purpose=purpose).order_by(EmailCode.code_hash)
    return verify_code(auth, query, code=code)


def delete_email_codes(session: Session, purpose: CodePurpose, *, email: str) -> None:
    session.execute(delete(EmailCode).filter_by(email=email, purpose=purpose))


def delete_expired_codes(session: Session) -> None:
    session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time()))
