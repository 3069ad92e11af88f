from sqlalchemy import exists, select

from klimis.accounts.business_creation import create_business
from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import lock_or_create_user, verify_or_create_credentials
from klimis.accounts.errors import AlreadyRegisteredError, EmailTakenError
from klimis.accounts.schemas import RegistrationCreate, SessionRead
from klimis.accounts.sessions import start_session
from klimis.roles import Role
from klimis.staff.models import Staff


def register_business(auth: AuthContext, *, values: RegistrationCreate) -> SessionRead:
    """Create a business and sign in as its Admin.

    An existing account can register with its password, as a barber who opens a shop does. An Admin
    cannot, so a retry after a lost response does not create a second business.
    """
    credentials = verify_or_create_credentials(auth, email=values.email, password=values.password)
    if credentials is None:
        raise EmailTakenError

    with auth.session_factory.begin() as session:
        user = lock_or_create_user(session, credentials)
        is_admin = exists().where(Staff.user_id == user.id, Staff.role == Role.ADMIN, Staff.active)
        if session.scalar(select(is_admin)):
            raise AlreadyRegisteredError
        new_business = create_business(
            session,
            owner=user,
            owner_name=values.name,
            name=values.business_name,
            branch_name=values.branch_name,
            time_zone=values.time_zone,
        )
        return start_session(session, user=user, staff=new_business.admin, settings=auth.settings)
