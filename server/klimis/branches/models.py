from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import Base, SyncedMixin, TenantModel, build_foreign_key

DEFAULT_ATTENDANCE_RADIUS_M = 150
DEFAULT_TIME_ZONE = "Asia/Jakarta"
# The most branches that one request can name.
MAX_BRANCH_COUNT = 200


class Branch(SyncedMixin, TenantModel):
    __tablename__ = "branches"
    __table_args__ = (
        UniqueConstraint("business_id", "code"),
        build_foreign_key("qris_picture_id", "pictures"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates_are_paired"),
    )

    name: Mapped[str]
    code: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    attendance_radius_m: Mapped[int] = mapped_column(default=DEFAULT_ATTENDANCE_RADIUS_M)
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    shared_drawer: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Set when `shared_drawer` is turned off, which an offline device may not know yet.
    was_drawer_shared: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Each item is an `OpeningPeriod`. A branch without any takes no bookings.
    opening_hours: Mapped[list[dict[str, Any]]] = mapped_column(
        JSONB, default=list, server_default="[]"
    )
    # The address of the customer pages, across all businesses. Null until they are published.
    public_slug: Mapped[str | None] = mapped_column(unique=True)
    allows_online_booking: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Overrides the business's.
    qris_picture_id: Mapped[UUID | None]
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class BranchSlug(Base):
    """A current or former `public_slug` of a branch. The `claim_slug` trigger writes these."""

    __tablename__ = "branch_slugs"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        Index(None, "business_id", "branch_id"),
    )

    slug: Mapped[str] = mapped_column(primary_key=True)
    business_id: Mapped[UUID]
    branch_id: Mapped[UUID]
    claimed_at: Mapped[datetime]
