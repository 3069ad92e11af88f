"""Starts, renews and ends a device's sign-in."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import Credentials, lock_user, verify_credentials
from klimis.accounts.errors import (
    AccountDeactivatedError,
    BusinessDeletedError,
    InvalidCredentialsError,
    NoBusinessError,
    WrongPasswordError,
)
from klimis.accounts.memberships import list_staff_rows
from klimis.accounts.models import AuthSession, BusinessDeletion, User
from klimis.accounts.schemas import MembershipRead, SessionCreate, SessionRead
from klimis.branches.models import Branch
from klimis.branches.schemas import BranchRead
from klimis.business.models import Business
from klimis.business.schemas import BusinessRead
from klimis.clock import get_current_time
from klimis.errors import NotFoundError, UnauthenticatedError
from klimis.http.tokens import encode_access_token
from klimis.roles import Role
from klimis.settings import Settings
from klimis.staff.models import Staff
from klimis.staff.schemas import serialize_staff

TOKEN_LIFETIME = timedelta(days=30)


def encode_session_token(auth_session: AuthSession, settings: Settings) -> str:
    return encode_access_token(
        settings,
        auth_session_id=auth_session.id,
        business_id=auth_session.business_id,
        expires_at=auth_session.expires_at,
    )


def issue_access_token(session: Session, *, staff: Staff, settings: Settings) -> str:
    auth_session = AuthSession(
        id=uuid4(),
        business_id=staff.business_id,
        staff_id=staff.id,
        expires_at=get_current_time() + TOKEN_LIFETIME,
    )
    session.add(auth_session)
    return encode_session_token(auth_session, settings)


def serialize_session(session: Session, *, staff: Staff, access_token: str) -> SessionRead:
    branch_query = (
        select(Branch)
        .where(Branch.business_id == staff.business_id, ~Branch.archived)
        .order_by(Branch.created_at, Branch.id)
    )
    if staff.role is not Role.ADMIN:
        branch_query = branch_query.where(Branch.id.in_(staff.branch_ids))
    return SessionRead(
        access_token=access_token,
        staff=serialize_staff(staff, staff.role),
        business=BusinessRead.model_validate(session.get_one(Business, staff.business_id)),
        branches=[BranchRead.model_validate(branch) for branch in session.scalars(branch_query)],
    )


def start_session(session: Session, auth: AuthContext, *, user: User, staff: Staff) -> SessionRead:
    """Issue a token for `staff`, and make it the membership that `user`'s next sign-in takes."""
    earlier_staff_ids = [staff_id for staff_id in user.recent_staff_ids if staff_id != staff.id]
    user.recent_staff_ids = [staff.id, *earlier_staff_ids]
    user.server_url = auth.public_url
    session.execute(
        delete(AuthSession)
        .filter_by(business_id=staff.business_id, staff_id=staff.id)
        .where(AuthSession.expires_at <= get_current_time())
    )
    access_token = issue_access_token(session, staff=staff, settings=auth.settings)
    return serialize_session(session, staff=staff, access_token=access_token)


def build_no_access_error(session: Session, user: User) -> UnauthenticatedError:
    staff_rows = list_staff_rows(session, user)
    if any(session.get(BusinessDeletion, staff.business_id) for staff in staff_rows):
        return BusinessDeletedError()
    return AccountDeactivatedError() if staff_rows else NoBusinessError()


def start_most_recent_session(auth: AuthContext, credentials: Credentials) -> SessionRead:
    """Sign the user in to their most recently used active membership."""
    with auth.session_factory.begin() as session:
        user = lock_user(session, credentials)
        staff = session.scalars(
            select(Staff)
            .join(User)
            .where(User.id == user.id, Staff.active)
            .order_by(func.array_position(User.recent_staff_ids, Staff.id))
        ).first()
        if staff is None:
            raise build_no_access_error(session, user)
        return start_session(session, auth, user=user, staff=staff)


def sign_in(auth: AuthContext, *, values: SessionCreate) -> SessionRead:
    credentials = verify_credentials(auth, email=values.email, password=values.password)
    if credentials is None:
        raise InvalidCredentialsError
    return start_most_recent_session(auth, credentials)


def lock_token_holder(session: Session, auth_session_id: UUID) -> tuple[User, Staff]:
    """Return the token's user and staff row. The token stays valid until the transaction ends."""
    row = session.execute(
        select(User, Staff)
        .join_from(User, Staff)
        .join(AuthSession)
        .where(AuthSession.id == auth_session_id, Staff.active)
        .with_for_update(of=User)
    ).one_or_none()
    # The second statement sees a revocation that committed while the first waited for its lock.
    if row is None or session.get(AuthSession, auth_session_id, with_for_update=True) is None:
        raise UnauthenticatedError
    user, staff = row
    return user, staff


def get_token_holder(auth: AuthContext, auth_session_id: UUID) -> tuple[User, Staff]:
    with auth.session_factory.begin() as session:
        return lock_token_holder(session, auth_session_id)


def confirm_password(auth: AuthContext, *, auth_session_id: UUID, password: str) -> Credentials:
    user, _ = get_token_holder(auth, auth_session_id)
    credentials = verify_credentials(auth, email=user.email, password=password)
    if credentials is None:
        raise WrongPasswordError
    return credentials


def refresh_session(auth: AuthContext, *, auth_session_id: UUID) -> SessionRead:
    """Extend the session. Its earlier tokens stay valid, in case the response is lost."""
    with auth.session_factory.begin() as session:
        user, staff = lock_token_holder(session, auth_session_id)
        user.server_url = auth.public_url
        auth_session = session.get_one(AuthSession, auth_session_id)
        auth_session.expires_at = get_current_time() + TOKEN_LIFETIME
        access_token = encode_session_token(auth_session, auth.settings)
        return serialize_session(session, staff=staff, access_token=access_token)


def sign_out(auth: AuthContext, *, auth_session_id: UUID) -> None:
    with auth.session_factory.begin() as session:
        session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def list_memberships(auth: AuthContext, *, auth_session_id: UUID) -> list[MembershipRead]:
    with auth.session_factory.begin() as session:
        user, _ = lock_token_holder(session, auth_session_id)
        rows = session.execute(
            select(Staff.id.label("staff_id"), Business.name.label("business_name"), Staff.role)
            .join_from(Staff, Business)
            .where(Staff.user_id == user.id, Staff.active)
            .order_by(Business.name, Staff.id)
        )
        return [MembershipRead.model_validate(row) for row in rows]


def switch_business(auth: AuthContext, *, auth_session_id: UUID, staff_id: UUID) -> SessionRead:
    """Start a session as another of the user's staff rows, and leave the current one valid."""
    with auth.session_factory.begin() as session:
        user, _ = lock_token_holder(session, auth_session_id)
        staff = session.scalar(select(Staff).filter_by(id=staff_id, user_id=user.id, active=True))
        if staff is None:
            raise NotFoundError
        return start_session(session, auth, user=user, staff=staff)
