"""Changes a password, given either the current one or a mailed reset code."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from klimis.accounts.codes import consume_code
from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import (
    Credentials,
    find_user,
    hash_password,
    lock_user,
    verify_credentials,
)
from klimis.accounts.email_codes import delete_email_codes, send_email_code, verify_email_code
from klimis.accounts.errors import (
    BusinessUnconfirmedError,
    InvalidResetCodeError,
    TooManyMailsError,
    WrongCurrentPasswordError,
)
from klimis.accounts.memberships import (
    find_unverified_registration,
    get_business_name,
    has_colleague,
)
from klimis.accounts.models import AuthSession, CodePurpose, User
from klimis.accounts.quotas import build_recipient_limit, build_sign_in_limit
from klimis.accounts.rate_limits import consume_capacity
from klimis.accounts.schemas import PasswordResetConfirm, PasswordUpdate, SessionRead
from klimis.accounts.sessions import get_token_holder, start_most_recent_session, start_session
from klimis.staff.models import Staff

PURPOSE = CodePurpose.PASSWORD_RESET


def revoke_tokens_and_reset_codes(session: Session, user: User) -> None:
    session.execute(
        delete(AuthSession).where(
            AuthSession.business_id == Staff.business_id,
            AuthSession.staff_id == Staff.id,
            Staff.user_id == user.id,
        )
    )
    # An unverified user may be a stranger, who must not revoke the mailbox owner's codes.
    if user.email_verified:
        delete_email_codes(session, PURPOSE, email=user.email)
        build_recipient_limit(PURPOSE, user.email).clear_events(session)


def send_reset_code(session: Session, auth: AuthContext, user: User) -> None:
    consume_capacity(session, [build_recipient_limit(PURPOSE, user.email)])
    if founder := find_unverified_registration(session, user):
        send_email_code(
            session,
            auth,
            PURPOSE,
            email=user.email,
            template="unverified_password_reset",
            business_name=get_business_name(session, founder),
        )
    else:
        send_email_code(session, auth, PURPOSE, email=user.email, template="password_reset")


def create_password_reset(auth: AuthContext, *, email: str) -> None:
    """Mail a code if `email` has an account. Past the limit, the mailbox holds valid ones."""
    with suppress(TooManyMailsError), auth.session_factory.begin() as session:
        if user := find_user(session, email):
            send_reset_code(session, auth, user)


def require_confirmed_business(session: Session, user: User, is_confirmed: bool | None) -> None:
    """Raise if the reset could put the mailbox's owner into a stranger's business unasked."""
    founder = find_unverified_registration(session, user)
    if founder is None or is_confirmed:
        return
    # For an app that cannot ask, the mail's question suffices while nobody else has access.
    if is_confirmed is None and not has_colleague(session, founder, Staff.email.is_not(None)):
        return
    raise BusinessUnconfirmedError(get_business_name(session, founder))


def reset_password(auth: AuthContext, *, values: PasswordResetConfirm) -> SessionRead:
    reset = verify_email_code(auth, PURPOSE, email=values.email, code=values.reset_code)
    if reset is None:
        raise InvalidResetCodeError
    password_hash = hash_password(values.password, auth.settings)

    # Committed before the sign-in, which fails for a user who is active nowhere. That user still
    # needs the new password to accept another business's invitation.
    with auth.session_factory.begin() as session:
        user = session.scalar(select(User).filter_by(email=values.email).with_for_update())
        if user is None or not consume_code(session, reset):
            raise InvalidResetCodeError
        require_confirmed_business(session, user, values.business_confirmed)
        user.email_verified = True
        user.password_hash = password_hash
        revoke_tokens_and_reset_codes(session, user)
        build_sign_in_limit(user.email, auth.client).clear_events(session)
    return start_most_recent_session(auth, Credentials(user.email, password_hash))


def change_password(
    auth: AuthContext, *, auth_session_id: UUID, values: PasswordUpdate
) -> SessionRead:
    user, staff = get_token_holder(auth, auth_session_id)
    credentials = verify_credentials(auth, email=user.email, password=values.current_password)
    if credentials is None:
        raise WrongCurrentPasswordError
    password_hash = hash_password(values.new_password, auth.settings)

    with auth.session_factory.begin() as session:
        user = lock_user(session, credentials)
        user.password_hash = password_hash
        revoke_tokens_and_reset_codes(session, user)
        return start_session(session, auth, user=user, staff=staff)
