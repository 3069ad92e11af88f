from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from klimis.branches.models import MAX_BRANCH_COUNT
from klimis.roles import Role
from klimis.schemas import OMITTED, ApiModel, Name, Percent
from klimis.staff.models import InvitationStatus, Staff

ADMIN_ONLY_FIELDS = (
    "email",
    "user_id",
    "commission_pct",
    "invitation_status",
    "invitation_expires_at",
)


def remove_duplicates(branch_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(branch_ids))


BranchIds = Annotated[
    list[UUID], Field(max_length=MAX_BRANCH_COUNT), AfterValidator(remove_duplicates)
]


class StaffFields(ApiModel):
    name: Name
    role: Role = Role.BARBER
    branch_ids: BranchIds = Field(default_factory=list, description="Optional only for an Admin.")
    performs_services: bool = Field(default=False, description="Always true for a barber.")
    commission_pct: Percent | None = None


class StaffCreate(StaffFields):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry safe.")


class StaffUpdate(ApiModel):
    name: Name = OMITTED
    role: Role = OMITTED
    branch_ids: BranchIds = OMITTED
    performs_services: bool = OMITTED
    commission_pct: Percent | None = None
    active: bool = OMITTED


class StaffRead(ApiModel):
    """`email`, `userId`, `commissionPct` and `invitation*` are null except for an Admin."""

    id: UUID
    business_id: UUID
    name: str
    role: Role
    branch_ids: list[UUID]
    performs_services: bool
    active: bool
    email: str | None
    user_id: UUID | None
    commission_pct: Percent | None
    invitation_status: InvitationStatus | None
    invitation_expires_at: datetime | None


def serialize_staff(staff: Staff | StaffRead, viewer_role: Role) -> StaffRead:
    """Return what a caller with `viewer_role` may see of `staff`."""
    staff_read = StaffRead.model_validate(staff)
    if viewer_role is Role.ADMIN:
        return staff_read
    return staff_read.model_copy(update=dict.fromkeys(ADMIN_ONLY_FIELDS))
