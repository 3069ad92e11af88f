from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from klimis.clock import get_current_time
from klimis.database.base import Base, TenantModel, build_foreign_key

# RFC 2606 reserves `.invalid`, and no request body admits an address in it.
RELEASED_EMAIL_SUFFIX = "@released.invalid"


class User(Base):
    """A sign-in identity, with one Staff row per business. The request role cannot read it."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str]
    # The user's Staff rows, the most recently used first.
    recent_staff_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # The server's address in the user's own latest sign-in or token renewal. Empty before that.
    server_url: Mapped[str] = mapped_column(server_default="")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def has_email(self) -> bool:
        return not self.email.endswith(RELEASED_EMAIL_SUFFIX)

    def release_email(self) -> None:
        self.email = f"{self.id}{RELEASED_EMAIL_SUFFIX}"


class AuthSession(Base):
    """One device's sign-in as one staff member."""

    __tablename__ = "auth_sessions"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        Index(None, "business_id", "staff_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    business_id: Mapped[UUID]
    staff_id: Mapped[UUID]
    expires_at: Mapped[datetime]


class OneTimeCodeMixin:
    code_hash: Mapped[str]
    long_code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)


class Invitation(OneTimeCodeMixin, TenantModel):
    __tablename__ = "invitations"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        UniqueConstraint("business_id", "staff_id"),
    )

    staff_id: Mapped[UUID]
    email: Mapped[str] = mapped_column(index=True)


class CodePurpose(StrEnum):
    PASSWORD_RESET = auto()
    VERIFICATION = auto()


class EmailCode(OneTimeCodeMixin, Base):
    """Belongs to an address, not a user, so that a stranger who uses it cannot revoke the code."""

    __tablename__ = "email_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[CodePurpose]


class RateLimitEvent(Base):
    """One counted attempt, such as a failed sign-in or a sent mail."""

    __tablename__ = "rate_limit_events"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class QueuedMail(Base):
    """A mail that the SMTP server has not accepted yet. The request role can only insert it."""

    __tablename__ = "queued_mails"
    __table_args__ = (
        ForeignKeyConstraint(
            ["business_id", "invitation_id"],
            ["invitations.business_id", "invitations.id"],
            ondelete="CASCADE",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Encrypted, so that neither the database nor a backup holds a readable code.
    encrypted_content: Mapped[bytes]
    # Both are set only for an invitation's mail.
    business_id: Mapped[UUID | None]
    invitation_id: Mapped[UUID | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    expires_at: Mapped[datetime]


class BusinessDeletion(Base):
    """A closed business that awaits erasure, with what a cancellation restores."""

    __tablename__ = "business_deletions"

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"), primary_key=True)
    # Not a foreign key, because the staff rows are erased before this one.
    requester_id: Mapped[UUID]
    requester_email: Mapped[str | None]
    active_staff_ids: Mapped[list[UUID]]
    # The accounts to erase with the business, unless they have another one.
    user_ids: Mapped[list[UUID]]
    erase_at: Mapped[datetime]


class CancellationLink(Base):
    """The link that was mailed to one Admin of a deleted business."""

    __tablename__ = "cancellation_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    business_id: Mapped[UUID] = mapped_column(
        ForeignKey("business_deletions.business_id", ondelete="CASCADE")
    )
    staff_id: Mapped[UUID]

    deletion: Mapped[BusinessDeletion] = relationship()
