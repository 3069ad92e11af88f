from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, UniqueConstraint, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key
from klimis.roles import Role


class InvitationStatus(StrEnum):
    NONE = auto()
    SENDING = auto()
    SENT = auto()
    FAILED = auto()
    ACCEPTED = auto()


class Staff(SyncedMixin, TenantModel):
    __tablename__ = "staff"
    __table_args__ = (
        UniqueConstraint("user_id", "business_id"),
        UniqueConstraint("business_id", "email"),
        build_foreign_key("picture_id", "pictures"),
        CheckConstraint("role <> 'barber' OR performs_services", name="barber_performs_services"),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    email: Mapped[str | None]
    role: Mapped[Role]
    # Ignored for an Admin, who has every branch.
    branch_ids: Mapped[list[UUID]]
    # Overrides the service's rate when not null, even at 0.
    commission_pct: Mapped[Decimal | None]
    override_applies_to_products: Mapped[bool] = mapped_column(default=True, server_default=true())
    performs_services: Mapped[bool]
    # The weekdays on which this person takes no bookings. 1 is Monday.
    days_off: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=list, server_default="{}"
    )
    picture_id: Mapped[UUID | None]
    # An index into the app's palette.
    color: Mapped[int] = mapped_column(default=0, server_default="0")
    active: Mapped[bool] = mapped_column(default=True)
    invitation_status: Mapped[InvitationStatus] = mapped_column(default=InvitationStatus.NONE)
    # When this person was last demoted or deactivated while they could sign in as an Admin.
    admin_removed_at: Mapped[datetime | None]
    # A copy of the invitation's expiry, which devices pull with this row.
    invitation_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def can_administer(self) -> bool:
        return self.role is Role.ADMIN and self.active and self.user_id is not None
