from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import Base, TenantModel, build_foreign_key


class User(Base):
    """A sign-in identity, with one Staff row per business. The request role cannot read it."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # The user's Staff rows, the most recently used first.
    recent_staff_ids: Mapped[list[UUID]] = mapped_column(default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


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
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)

    def replace_code(self, code_hash: str, lifetime: timedelta) -> None:
        self.code_hash = code_hash
        self.expires_at = get_current_time() + lifetime
        self.failed_attempt_count = 0


class Invitation(OneTimeCodeMixin, TenantModel):
    __tablename__ = "invitations"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        UniqueConstraint("business_id", "staff_id"),
    )

    staff_id: Mapped[UUID]
    email: Mapped[str] = mapped_column(index=True)


class PasswordReset(OneTimeCodeMixin, Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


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
