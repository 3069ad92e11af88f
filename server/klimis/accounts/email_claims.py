"""Gives an address to whoever controls its mailbox, after someone else has registered it."""

from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import Credentials, find_user, hash_password, lock_or_create_user
from klimis.accounts.email_codes import verify_email_code
from klimis.accounts.errors import InvalidResetCodeError
from klimis.accounts.invitations import verify_invitation_code
from klimis.accounts.memberships import list_staff_rows, lock_user_and_businesses
from klimis.accounts.models import CodePurpose
from klimis.accounts.schemas import EmailClaim


def claim_email(auth: AuthContext, *, values: EmailClaim) -> None:
    """Move `values.email` from an unverified account to a new one that has no business.

    The earlier account keeps its business and its signed-in devices, since its holder may be an
    owner who mistyped their address. The code stays valid, for a retry or to accept its invitation.
    """
    email, code = values.email, values.code
    if not (
        verify_invitation_code(auth, email=email, code=code)
        or verify_email_code(auth, CodePurpose.PASSWORD_RESET, email=email, code=code)
    ):
        raise InvalidResetCodeError
    credentials = Credentials(email, hash_password(values.password, auth.settings))

    with auth.session_factory.begin() as session:
        if holder := find_user(session, email):
            if holder.email_verified:
                return
            lock_user_and_businesses(session, Credentials(email, holder.password_hash))
            for staff in list_staff_rows(session, holder):
                staff.email = None
            holder.release_email()
            session.flush()
        lock_or_create_user(session, credentials).email_verified = True
