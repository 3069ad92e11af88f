from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from klimis.branches.models import MAX_BRANCH_COUNT
from klimis.limits import MAX_STAFF_COLOR
from klimis.roles import Role
from klimis.schemas import OMITTED, ApiModel, Name, Percent, Weekday
from klimis.staff.models import InvitationStatus, Staff

COMMISSION_FIELDS = ("commission_pct", "override_applies_to_products")
ADMIN_ONLY_FIELDS = (
    "email",
    "user_id",
    *COMMISSION_FIELDS,
    "invitation_status",
    "invitation_expires_at",
)


def remove_duplicates(branch_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(branch_ids))


BranchIds = Annotated[
    list[UUID], Field(max_length=MAX_BRANCH_COUNT), AfterValidator(remove_duplicates)
]
StaffColor = Annotated[int, Field(strict=True, ge=0, le=MAX_STAFF_COLOR)]


class StaffFields(ApiModel):
    name: Name
    role: Role = Role.BARBER
    branch_ids: BranchIds = Field(default_factory=list, description="Optional only for an Admin.")
    performs_services: bool = Field(default=False, description="Always true for a barber.")
    commission_pct: Percent | None = None
    override_applies_to_products: bool = True
    picture_id: UUID | None = None
    color: StaffColor | None = Field(default=None, description="By default, the least used.")


class StaffCreate(StaffFields):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry safe.")


class StaffUpdate(ApiModel):
    name: Name = OMITTED
    role: Role = OMITTED
    branch_ids: BranchIds = OMITTED
    performs_services: bool = OMITTED
    days_off: list[Weekday] = Field(default=OMITTED, max_length=7)
    commission_pct: Percent | None = None
    override_applies_to_products: bool = OMITTED
    picture_id: UUID | None = None
    color: StaffColor = OMITTED
    active: bool = OMITTED


class StaffRead(ApiModel):
    """`email`, `userId`, the commission terms and `invitation*` are null except for an Admin.

    `GET /sync` also gives a cashier the commission terms of those who share a branch.
    """

    id: UUID
    business_id: UUID
    name: str
    role: Role
    branch_ids: list[UUID]
    performs_services: bool
    days_off: list[Weekday]
    picture_id: UUID | None = None
    color: int = Field(default=0, description="An index into the app's palette.")
    active: bool
    email: str | None
    user_id: UUID | None
    commission_pct: Percent | None
    override_applies_to_products: bool | None
    invitation_status: InvitationStatus | None
    invitation_expires_at: datetime | None


def serialize_staff(staff: Staff | StaffRead, viewer_role: Role) -> StaffRead:
    """Return what a caller with `viewer_role` may see of `staff`."""
    staff_read = StaffRead.model_validate(staff)
    if viewer_role is Role.ADMIN:
        return staff_read
    return staff_read.model_copy(update=dict.fromkeys(ADMIN_ONLY_FIELDS))
