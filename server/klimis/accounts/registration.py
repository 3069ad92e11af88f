from contextlib import suppress

from sqlalchemy.orm import Session

from klimis.accounts.business_creation import create_business
from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import lock_or_create_user, verify_or_create_credentials
from klimis.accounts.errors import AlreadyRegisteredError, EmailTakenError, RateLimitError
from klimis.accounts.memberships import (
    find_unverified_registration,
    get_business_name,
    list_staff_rows,
)
from klimis.accounts.models import User
from klimis.accounts.quotas import list_registration_limits, list_rejected_address_limits
from klimis.accounts.rate_limits import count_failure, reserve_capacity
from klimis.accounts.schemas import RegistrationCreate, SessionRead
from klimis.accounts.sessions import start_session
from klimis.accounts.verification import send_verification_code
from klimis.text import normalize_name


def manages_business(session: Session, user: User, business_name: str) -> bool:
    return any(
        normalize_name(get_business_name(session, staff)) == normalize_name(business_name)
        for staff in list_staff_rows(session, user)
        if staff.can_administer
    )


def save_registration(auth: AuthContext, values: RegistrationCreate) -> SessionRead:
    credentials = verify_or_create_credentials(auth, email=values.email, password=values.password)
    if credentials is None:
        raise EmailTakenError

    with auth.session_factory.begin() as session:
        user = lock_or_create_user(session, credentials)
        is_retry = manages_business(session, user, values.business_name)
        if is_retry or find_unverified_registration(session, user):
            raise AlreadyRegisteredError
        new_business = create_business(
            session,
            owner=user,
            owner_name=values.name,
            name=values.business_name,
            branch_name=values.branch_name,
            time_zone=values.time_zone,
        )
        if not user.email_verified:
            with suppress(RateLimitError):
                send_verification_code(session, auth, user)
        return start_session(session, auth, user=user, staff=new_business.admin)


def register_business(auth: AuthContext, *, values: RegistrationCreate) -> SessionRead:
    """Create a business and sign in as its Admin.

    A verified account can register with its password, as a barber who opens a shop does.
    """
    with (
        reserve_capacity(auth, list_registration_limits(auth.client)),
        count_failure(auth, list_rejected_address_limits(auth.client)),
    ):
        return save_registration(auth, values)
