from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from klimis.clock import get_current_time
from klimis.database.base import TenantModel, build_foreign_key, build_sparse_index

# A record that stays open for longer is missing its clock-out.
MAX_OPEN_DURATION = timedelta(hours=16)
# Records whose business dates are further apart cannot overlap, whatever their time zones.
OVERLAP_SEARCH_RANGE = timedelta(days=3)


class AttendanceStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()
    MISSING_CLOCK_OUT = auto()


class Attendance(TenantModel):
    __tablename__ = "attendance"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("added_by_id", "staff"),
        Index(
            "uq_attendance_one_open",
            "business_id",
            "staff_id",
            unique=True,
            postgresql_where=text("clock_out IS NULL AND NOT missing_clock_out"),
        ),
        Index(None, "business_id", "business_date", "clock_in", "id"),
        Index(None, "business_id", "staff_id", "business_date"),
        build_sparse_index("clock_out_id"),
        CheckConstraint("clock_out >= clock_in", name="times_are_ordered"),
    )

    staff_id: Mapped[UUID]
    branch_id: Mapped[UUID]
    business_date: Mapped[date]
    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime | None]
    # Set by the next clock-in, which releases this record from `uq_attendance_one_open`.
    missing_clock_out: Mapped[bool] = mapped_column(default=False)
    # The id of the device's entry, which identifies a retry.
    clock_out_id: Mapped[UUID | None]
    # Set only if the entry was sent late, so that its time rests on the device's clock.
    clock_in_received_at: Mapped[datetime | None]
    clock_out_received_at: Mapped[datetime | None]
    # A clock-in has a position. A day that an Admin added has its author and reason instead.
    in_lat: Mapped[float | None]
    in_lng: Mapped[float | None]
    distance_m: Mapped[int | None]
    added_by_id: Mapped[UUID | None]
    reason: Mapped[str | None]

    corrections: Mapped[list["AttendanceCorrection"]] = relationship(
        order_by="AttendanceCorrection.created_at"
    )

    @property
    def status(self) -> AttendanceStatus:
        if self.clock_out:
            return AttendanceStatus.CLOSED
        if self.missing_clock_out or get_current_time() - self.clock_in > MAX_OPEN_DURATION:
            return AttendanceStatus.MISSING_CLOCK_OUT
        return AttendanceStatus.OPEN

    @property
    def is_sent_late(self) -> bool:
        return self.clock_in_received_at is not None or self.clock_out_received_at is not None

    @property
    def end_time(self) -> datetime:
        """The last instant at which the person is known to have been at work."""
        if self.status is AttendanceStatus.OPEN:
            return get_current_time()
        return self.clock_out or self.clock_in

    @property
    def worked_minutes(self) -> int:
        """Ignores seconds, so that it equals the difference between the displayed times."""
        if self.clock_out is None:
            return 0
        start_time = self.clock_in.replace(second=0, microsecond=0)
        return (self.clock_out - start_time) // timedelta(minutes=1)


class AttendanceCorrection(TenantModel):
    """The times that an attendance record had before an Admin changed them."""

    __tablename__ = "attendance_corrections"
    __table_args__ = (
        build_foreign_key("attendance_id", "attendance"),
        build_foreign_key("corrected_by_id", "staff"),
        Index(None, "business_id", "attendance_id"),
    )

    attendance_id: Mapped[UUID]
    previous_clock_in: Mapped[datetime]
    previous_clock_out: Mapped[datetime | None]
    reason: Mapped[str]
    corrected_by_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
