from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import CURRENT_SYNC_VERSION, TenantModel, build_foreign_key


class Device(TenantModel):
    """A phone or tablet that the staff of one branch share as their counter."""

    __tablename__ = "devices"
    __table_args__ = (build_foreign_key("branch_id", "branches"),)

    branch_id: Mapped[UUID]
    name: Mapped[str]
    # Null if the device locks only on request.
    idle_lock_minutes: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Policies hide the shifts and reviews that had ended before this version.
    created_version: Mapped[int] = mapped_column(default=CURRENT_SYNC_VERSION)
    # The row is kept, so that its id, and with it its token, can never become valid again.
    revoked_at: Mapped[datetime | None]
    last_synced_at: Mapped[datetime | None]
    # As the device reported it at `last_synced_at`.
    unsent_count: Mapped[int] = mapped_column(default=0)


class StaffPin(TenantModel):
    """Has the id of its staff member. It is apart from `staff`, which every role reads."""

    __tablename__ = "staff_pins"
    __table_args__ = (build_foreign_key("id", "staff"),)

    pin_hash: Mapped[str]
