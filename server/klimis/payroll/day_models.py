"""The state of the pay that is earned per date: base pay, allowance and top-up."""

from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from klimis.database.base import Base, build_foreign_key


class DailyPayKind(StrEnum):
    BASE_PAY = auto()
    ALLOWANCE = auto()


class PaidDay(Base):
    """A date whose base pay or allowance is paid. The primary key prevents a second payment."""

    __tablename__ = "paid_days"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        build_foreign_key("payslip_id", "payslips"),
        Index(None, "business_id", "payslip_id"),
    )

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[DailyPayKind] = mapped_column(primary_key=True)
    business_date: Mapped[date] = mapped_column(primary_key=True)
    payslip_id: Mapped[UUID]


class StaffDay(Base):
    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    business_date: Mapped[date] = mapped_column(primary_key=True)


class PaidTopUp(StaffDay):
    """What payslips have paid so far towards a date's minimum, and that minimum."""

    __tablename__ = "paid_top_ups"
    __table_args__ = (build_foreign_key("staff_id", "staff"),)

    daily_minimum: Mapped[int]
    amount: Mapped[int]


class ChangedDay(StaffDay):
    """A date whose attendance has changed since a payslip last covered it.

    The trigger `mark_changed_day` adds the rows and a payment deletes them, so a payslip finds late
    attendance without reading the person's history.
    """

    __tablename__ = "changed_days"
    __table_args__ = (build_foreign_key("staff_id", "staff"),)
