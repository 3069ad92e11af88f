from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from klimis.branches.opening_hours import Interval
from klimis.clock import get_current_time
from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key, build_sparse_index


class BookingStatus(StrEnum):
    BOOKED = auto()
    ARRIVED = auto()
    NO_SHOW = auto()
    CANCELLED = auto()


class Booking(SyncedMixin, TenantModel):
    __tablename__ = "bookings"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("barber_id", "staff"),
        build_sparse_index("customer_id"),
        build_sparse_index("public_token"),
        UniqueConstraint("business_id", "ticket_id"),
        Index(None, "business_id", "sync_version", "id"),
        Index(None, "business_id", "ends_at"),
        # The upper limit bounds the index scan of `list_busy_intervals`.
        CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'",
            name="duration_is_in_range",
        ),
    )

    branch_id: Mapped[UUID]
    # The date whose opening hours include the start, which can be after its midnight.
    opening_date: Mapped[date]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    customer_id: Mapped[UUID | None]
    name: Mapped[str]
    phone: Mapped[str | None]
    note: Mapped[str] = mapped_column(default="")
    barber_id: Mapped[UUID]
    # Their devices still have the booking, and get a tombstone for it.
    former_barber_ids: Mapped[list[UUID]] = mapped_column(default=list)
    service_ids: Mapped[list[UUID]]
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.BOOKED)
    # Assigned before the ticket exists, so that offline devices all create the same ticket.
    ticket_id: Mapped[UUID] = mapped_column(default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Addresses the private page of a booking that a visitor made. Null if staff made it.
    public_token: Mapped[UUID | None] = mapped_column(server_default=func.get_visitor_token())

    @property
    def is_online(self) -> bool:
        return self.public_token is not None

    @property
    def interval(self) -> Interval:
        return Interval(self.starts_at, self.ends_at)


class TimeOff(SyncedMixin, TenantModel):
    """Applies in all of the person's branches."""

    __tablename__ = "time_off"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        Index(None, "business_id", "sync_version", "id"),
        Index(None, "business_id", "ends_at"),
        CheckConstraint("ends_at > starts_at", name="duration_is_positive"),
    )

    staff_id: Mapped[UUID]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    label: Mapped[str] = mapped_column(default="")
    deleted: Mapped[bool] = mapped_column(default=False)
