from datetime import date
from uuid import UUID

from sqlalchemy import SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from klimis.database.base import Base, build_foreign_key


class SummaryModel(Base):
    """Every column outside the primary key is a sum."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-3)
    business_date: Mapped[date] = mapped_column(primary_key=True, sort_order=-2)
    branch_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    sales_total: Mapped[int]


class HourlySales(SummaryModel):
    """One cashier's sales in one hour, net of refunds. Only the void columns count voided sales."""

    __tablename__ = "hourly_sales"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("cashier_id", "staff"),
    )

    business_hour: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    cashier_id: Mapped[UUID] = mapped_column(primary_key=True)
    transaction_count: Mapped[int]
    cash_total: Mapped[int]
    transfer_total: Mapped[int]
    qris_total: Mapped[int]
    discount_total: Mapped[int]
    manual_discount_count: Mapped[int]
    manual_discount_total: Mapped[int]
    tip_total: Mapped[int]
    void_count: Mapped[int]
    void_total: Mapped[int]
    refund_count: Mapped[int]
    refund_total: Mapped[int]


class DailyBarberSales(SummaryModel):
    __tablename__ = "daily_barber_sales"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("barber_id", "staff"),
    )

    barber_id: Mapped[UUID] = mapped_column(primary_key=True)
    qty: Mapped[int]
    commission_total: Mapped[int]
    tip_total: Mapped[int]


class DailyServiceSales(SummaryModel):
    __tablename__ = "daily_service_sales"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("service_id", "services"),
    )

    service_id: Mapped[UUID] = mapped_column(primary_key=True)
    qty: Mapped[int]
    cost_total: Mapped[int] = mapped_column(server_default="0")


SUMMARY_MODELS = (HourlySales, DailyBarberSales, DailyServiceSales)
