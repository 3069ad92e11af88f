from dataclasses import dataclass

from sqlalchemy.orm import Session

from klimis.accounts.models import User
from klimis.branches.models import Branch
from klimis.business.models import Business, SyncCounter
from klimis.database.changes import lock_business
from klimis.roles import Role
from klimis.staff.models import InvitationStatus, Staff

FIRST_BRANCH_CODE = "B1"


@dataclass(frozen=True)
class NewBusiness:
    business: Business
    branch: Branch
    admin: Staff


def create_business(
    session: Session, *, owner: User, owner_name: str, name: str, branch_name: str, time_zone: str
) -> NewBusiness:
    """Create a business with its first branch, and make `owner` its Admin.

    No caller exists yet, so this runs outside row-level security.
    """
    business = Business(name=name, sync_version=0)
    session.add(business)
    session.flush()
    session.add(SyncCounter(business_id=business.id))
    session.flush()
    lock_business(session, business.id)

    branch = Branch(
        business_id=business.id, name=branch_name, code=FIRST_BRANCH_CODE, time_zone=time_zone
    )
    session.add(branch)
    session.flush()
    admin = Staff(
        business_id=business.id,
        user_id=owner.id,
        name=owner_name,
        email=owner.email,
        role=Role.ADMIN,
        branch_ids=[branch.id],
        performs_services=False,
        invitation_status=InvitationStatus.ACCEPTED,
    )
    session.add(admin)
    session.flush()
    return NewBusiness(business=business, branch=branch, admin=admin)
