"""A user's staff rows across businesses. These queries run outside row-level security."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from klimis.accounts.credentials import Credentials, lock_user
from klimis.accounts.errors import AccountChangedError
from klimis.accounts.models import User
from klimis.business.models import Business
from klimis.database.changes import lock_business
from klimis.roles import Role
from klimis.staff.models import Staff

CAN_ADMINISTER = (Staff.role == Role.ADMIN) & Staff.active & Staff.user_id.is_not(None)


def list_staff_rows(session: Session, user: User) -> Sequence[Staff]:
    """Return all of `user`'s rows, including the deactivated ones, oldest first."""
    return session.scalars(
        select(Staff).filter_by(user_id=user.id).order_by(Staff.created_at)
    ).all()


def lock_user_and_businesses(session: Session, credentials: Credentials) -> User:
    """Take the locks that writing the user's staff rows needs, in a deadlock-free order."""
    business_id_query = (
        select(Staff.business_id)
        .join(User)
        .where(User.email == credentials.email)
        .order_by(Staff.business_id)
    )
    business_ids = session.scalars(business_id_query).all()
    for business_id in business_ids:
        lock_business(session, business_id)
    user = lock_user(session, credentials)
    if session.scalars(business_id_query).all() != business_ids:
        raise AccountChangedError
    return user


def has_colleague(session: Session, staff: Staff, *conditions: ColumnElement[bool]) -> bool:
    is_colleague = (Staff.business_id == staff.business_id) & (Staff.id != staff.id)
    return bool(session.scalar(select(exists().where(is_colleague, *conditions))))


def list_last_admin_rows(session: Session, user: User) -> list[Staff]:
    """Return `user`'s rows in the businesses where no other Admin can sign in."""
    return [
        staff
        for staff in list_staff_rows(session, user)
        if staff.can_administer and not has_colleague(session, staff, CAN_ADMINISTER)
    ]


def list_other_admin_ids(session: Session, user: User) -> list[UUID]:
    """Return the staff ids of the other Admins who can sign in to `user`'s businesses."""
    business_ids = [staff.business_id for staff in list_staff_rows(session, user)]
    query = select(Staff.id).where(
        Staff.business_id.in_(business_ids), CAN_ADMINISTER, Staff.user_id != user.id
    )
    return list(session.scalars(query))


def get_business_name(session: Session, staff: Staff) -> str:
    return session.get_one(Business, staff.business_id).name


def find_unverified_registration(session: Session, user: User | None) -> Staff | None:
    """Return the staff row with which `user` registered, unless they have verified their address.

    An unverified user has no other row, because accepting an invitation verifies the address.
    """
    if user is None or user.email_verified:
        return None
    return next(iter(list_staff_rows(session, user)), None)
