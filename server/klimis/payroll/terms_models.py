"""Separate from `Staff`, whose rows every colleague can read."""

from datetime import date
from uuid import UUID

from sqlalchemy import false
from sqlalchemy.orm import Mapped, mapped_column

from klimis.database.base import Base, build_foreign_key

# The earliest `BusinessDate`, so rates that take effect on it apply to all dates.
EARLIEST_DATE = date(1970, 1, 1)


class PaySettings(Base):
    __tablename__ = "pay_settings"
    __table_args__ = (build_foreign_key("staff_id", "staff"),)

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    is_paid_daily: Mapped[bool] = mapped_column(server_default=false())
    employed_from: Mapped[date | None]
    employed_to: Mapped[date | None]
    advance_instalment: Mapped[int | None]


class PayRateChange(Base):
    """Sets each rate that is not null, from `effective_from` until that rate's next change."""

    __tablename__ = "pay_rate_changes"
    __table_args__ = (build_foreign_key("staff_id", "staff"),)

    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    effective_from: Mapped[date] = mapped_column(primary_key=True)
    monthly_base_pay: Mapped[int | None]
    daily_allowance: Mapped[int | None]
    daily_minimum: Mapped[int | None]
