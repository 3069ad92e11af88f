"""Changes a password, given either the current one or a mailed reset code."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from klimis.accounts.codes import consume_code, generate_code, hash_code, verify_code
from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import Credentials, hash_password, lock_user, verify_credentials
from klimis.accounts.errors import InvalidResetCodeError, WrongCurrentPasswordError
from klimis.accounts.mail_queue import enqueue_mail
from klimis.accounts.mails import build_mail
from klimis.accounts.models import AuthSession, PasswordReset, User
from klimis.accounts.rate_limits import build_sign_in_limit, reserve_mail
from klimis.accounts.schemas import PasswordResetConfirm, PasswordUpdate, SessionRead
from klimis.accounts.sessions import lock_token_holder, start_most_recent_session, start_session
from klimis.staff.models import Staff

RESET_CODE_LIFETIME = timedelta(minutes=30)


def replace_password(session: Session, *, user: User, password_hash: str) -> None:
    """Store `password_hash`, and revoke the user's reset code and tokens in every business."""
    user.password_hash = password_hash
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    session.execute(
        delete(AuthSession).where(
            AuthSession.business_id == Staff.business_id,
            AuthSession.staff_id == Staff.id,
            Staff.user_id == user.id,
        )
    )


def create_password_reset(auth: AuthContext, *, email: str) -> None:
    """Replace the reset code and queue its mail, if `email` has an account."""
    with reserve_mail(auth, recipient=email), auth.session_factory.begin() as session:
        user_id = session.scalar(select(User.id).where(User.email == email).with_for_update())
        if user_id is None:
            return
        code = generate_code()
        reset = session.get(PasswordReset, user_id) or PasswordReset(user_id=user_id)
        reset.replace_code(hash_code(code, auth.settings), RESET_CODE_LIFETIME)
        session.add(reset)
        mail = build_mail(auth.language, "password_reset", recipient=email, code=code)
        enqueue_mail(session, mail, settings=auth.settings, expires_at=reset.expires_at)


def reset_password(auth: AuthContext, *, values: PasswordResetConfirm) -> SessionRead:
    user_id = select(User.id).where(User.email == values.email).scalar_subquery()
    reset_query = select(PasswordReset).where(PasswordReset.user_id == user_id)
    reset = verify_code(auth, reset_query, code=values.reset_code)
    if reset is None:
        raise InvalidResetCodeError
    password_hash = hash_password(values.password, auth.settings)

    # Committed before the sign-in, which fails for a user who is active nowhere. That user still
    # needs the new password to accept another business's invitation.
    with auth.session_factory.begin() as session:
        user = session.get_one(User, reset.user_id, with_for_update=True)
        if not consume_code(session, reset):
            raise InvalidResetCodeError
        replace_password(session, user=user, password_hash=password_hash)
        build_sign_in_limit(user.email, auth.client_address).clear_events(session)
    return start_most_recent_session(auth, Credentials(user.email, password_hash))


def change_password(
    auth: AuthContext, *, auth_session_id: UUID, values: PasswordUpdate
) -> SessionRead:
    with auth.session_factory.begin() as session:
        user, staff = lock_token_holder(session, auth_session_id)

    credentials = verify_credentials(auth, email=user.email, password=values.current_password)
    if credentials is None:
        raise WrongCurrentPasswordError
    password_hash = hash_password(values.new_password, auth.settings)

    with auth.session_factory.begin() as session:
        user = lock_user(session, credentials)
        replace_password(session, user=user, password_hash=password_hash)
        return start_session(session, user=user, staff=staff, settings=auth.settings)
