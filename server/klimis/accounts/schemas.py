from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from klimis.branches.models import DEFAULT_TIME_ZONE
from klimis.branches.schemas import BranchRead, TimeZone
from klimis.business.schemas import BusinessRead
from klimis.limits import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from klimis.roles import Role
from klimis.schemas import ApiModel, LongText, Name, ShortText
from klimis.staff.schemas import StaffCreate, StaffRead

# Starts an RFC 2047 encoded word, which a mail header would decode into another address.
ENCODED_WORD_PREFIX = "=?"


def normalize_email(text: str) -> str:
    try:
        # `test_environment` skips the DNS lookup and admits a staging server's `.test` domains.
        address = validate_email(text, test_environment=True).ascii_email
    except EmailNotValidError:
        address = None
    if address is None or ENCODED_WORD_PREFIX in address:
        raise PydanticCustomError("email", "email must be an address with an ASCII local part")
    return address.lower()


def reject_oversized_password(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise PydanticCustomError(
            "password_size",
            "password must be at most {max_bytes} bytes",
            {"max_bytes": MAX_PASSWORD_BYTES},
        )
    return password


Email = Annotated[LongText, AfterValidator(normalize_email)]
Password = Annotated[str, AfterValidator(reject_oversized_password)]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH),
    AfterValidator(reject_oversized_password),
]


class RegistrationCreate(ApiModel):
    email: Email
    password: NewPassword
    name: Name
    business_name: Name
    branch_name: Name
    time_zone: TimeZone = DEFAULT_TIME_ZONE


class SessionCreate(ApiModel):
    email: Email
    password: Password


class SessionSwitch(ApiModel):
    staff_id: UUID


class SessionRead(ApiModel):
    access_token: str
    staff: StaffRead
    business: BusinessRead
    branches: list[BranchRead] = Field(description="The branches in which `staff` can work.")


class MembershipRead(ApiModel):
    staff_id: UUID
    business_name: str
    role: Role


class InvitationCreate(StaffCreate):
    email: Email
    staff_id: UUID | None = Field(default=None, description="Invites this existing staff member.")


class InvitationAccept(ApiModel):
    email: Email
    invitation_code: ShortText
    password: NewPassword


class PasswordResetCreate(ApiModel):
    email: Email


class PasswordResetConfirm(ApiModel):
    email: Email
    reset_code: ShortText
    password: NewPassword
    business_confirmed: bool | None = Field(
        default=None,
        description="Whether the user has said that they registered the business of an "
        "unverified account. If false, such an account gets `business_unconfirmed`.",
    )


class PasswordUpdate(ApiModel):
    current_password: Password
    new_password: NewPassword


class AccountRead(ApiModel):
    email: str | None = Field(description="Null after the mailbox's owner has claimed it.")
    email_verified: bool
    last_admin_business_names: list[str] = Field(description="Deleted along with the account.")


class AccountDelete(ApiModel):
    password: Password
    business_name: str | None = Field(
        default=None, description="`lastAdminBusinessNames`, joined by a comma and a space."
    )


class EmailVerify(ApiModel):
    verification_code: ShortText


class EmailUpdate(ApiModel):
    email: Email
    password: Password


class EmailClaim(ApiModel):
    email: Email
    code: ShortText = Field(description="A reset code or an invitation code for `email`.")
    password: NewPassword
