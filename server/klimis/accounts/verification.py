"""Verifies the address of a signed-in user, or corrects one that was mistyped."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from klimis.accounts.context import AuthContext
from klimis.accounts.email_codes import delete_email_codes, send_email_code, verify_email_code
from klimis.accounts.errors import (
    EmailInUseError,
    EmailVerifiedError,
    InvalidVerificationCodeError,
)
from klimis.accounts.memberships import (
    get_business_name,
    list_last_admin_rows,
    list_staff_rows,
    lock_user_and_businesses,
)
from klimis.accounts.models import CodePurpose, User
from klimis.accounts.quotas import list_rejected_address_limits, list_verification_limits
from klimis.accounts.rate_limits import consume_capacity, count_failure
from klimis.accounts.schemas import AccountRead, EmailUpdate
from klimis.accounts.sessions import confirm_password, get_token_holder, lock_token_holder


def get_account(auth: AuthContext, *, auth_session_id: UUID) -> AccountRead:
    with auth.session_factory.begin() as session:
        user, _ = lock_token_holder(session, auth_session_id)
        return AccountRead(
            email=user.email if user.has_email else None,
            email_verified=user.email_verified,
            last_admin_business_names=[
                get_business_name(session, staff) for staff in list_last_admin_rows(session, user)
            ],
        )


def send_verification_code(session: Session, auth: AuthContext, user: User) -> None:
    consume_capacity(session, list_verification_limits(user))
    send_email_code(
        session, auth, CodePurpose.VERIFICATION, email=user.email, template="verification"
    )


def resend_verification_code(auth: AuthContext, *, auth_session_id: UUID) -> None:
    with auth.session_factory.begin() as session:
        user, _ = lock_token_holder(session, auth_session_id)
        if user.has_email and not user.email_verified:
            send_verification_code(session, auth, user)


def verify_email(auth: AuthContext, *, auth_session_id: UUID, code: str) -> None:
    user, _ = get_token_holder(auth, auth_session_id)
    if user.email_verified:
        return
    if not verify_email_code(auth, CodePurpose.VERIFICATION, email=user.email, code=code):
        raise InvalidVerificationCodeError
    with auth.session_factory.begin() as session:
        session.execute(
            update(User).filter_by(id=user.id, email=user.email).values(email_verified=True)
        )
        delete_email_codes(session, CodePurpose.VERIFICATION, email=user.email)


def change_email(auth: AuthContext, *, auth_session_id: UUID, values: EmailUpdate) -> None:
    credentials = confirm_password(auth, auth_session_id=auth_session_id, password=values.password)
    token_holder, _ = get_token_holder(auth, auth_session_id)
    limits = list_rejected_address_limits(auth.client, token_holder)
    with count_failure(auth, limits), auth.session_factory.begin() as session:
        user = lock_user_and_businesses(session, credentials)
        if user.email_verified:
            raise EmailVerifiedError
        for staff in list_staff_rows(session, user):
            staff.email = values.email
        user.email = values.email
        try:
            session.flush()
        except IntegrityError as error:
            raise EmailInUseError from error
        send_verification_code(session, auth, user)
