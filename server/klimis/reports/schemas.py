from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from klimis.cash_movements.models import CashCategory, CashDirection
from klimis.schemas import ApiModel
from klimis.transactions.payments import PaymentMethod


class BucketSize(StrEnum):
    HOUR = auto()
    DAY = auto()
    MONTH = auto()


class SalesRead(ApiModel):
    sales_total: int = Field(description="Net of refunds, so it can be negative.")
    transaction_count: int


class TimeBucketRead(SalesRead):
    start_date: date
    hour: int | None = Field(description="Null unless bucketSize is `hour`.")


class HourSalesRead(SalesRead):
    hour: int


class BranchSalesRead(SalesRead):
    branch_id: UUID
    name: str


class CashierSalesRead(SalesRead):
    cashier_id: UUID
    name: str
    manual_discount_count: int
    manual_discount_total: int
    void_count: int
    void_total: int


class ServiceSalesRead(ApiModel):
    service_id: UUID
    name: str
    qty: int
    sales_total: int


class BarberSalesRead(ApiModel):
    barber_id: UUID | None = Field(description="Null, like `name`, for lines without a barber.")
    name: str | None
    sales_total: int
    commission_total: int
    tip_total: int


class MethodSalesRead(ApiModel):
    method: PaymentMethod
    sales_total: int


class CashCategoryTotalRead(ApiModel):
    category: CashCategory
    direction: CashDirection
    movement_count: int
    amount: int


class PeriodTotalsRead(SalesRead):
    from_date: date
    to_date: date
    average_sale: int
    discount_total: int
    commission_total: int
    tip_total: int
    void_total: int
    refund_count: int
    refund_total: int


class ReportRead(PeriodTotalsRead):
    previous_period: PeriodTotalsRead
    is_previous_period_partial: bool = Field(
        default=False, description="`previousPeriod` ends at the current time of day."
    )
    bucket_size: BucketSize
    sales_over_time: list[TimeBucketRead]
    sales_by_hour: list[HourSalesRead]
    top_services: list[ServiceSalesRead]
    sales_by_barber: list[BarberSalesRead]
    sales_by_branch: list[BranchSalesRead]
    sales_by_method: list[MethodSalesRead]
    sales_by_cashier: list[CashierSalesRead]
    cash_movements: list[CashCategoryTotalRead]


class CustomerMixRead(ApiModel):
    new_count: int = Field(description="Customers whose first sale is in the range.")
    returning_count: int = Field(description="Customers with a sale in the range and before it.")
    walk_in_count: int = Field(description="Sales without a customer.")
