from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from klimis.activity.schemas import ActivityRead
from klimis.activity.service import MAX_FLAG_COUNT
from klimis.reports.schemas import BranchSalesRead, SalesRead
from klimis.schemas import ApiModel


class TodayHourRead(ApiModel):
    hour: int
    sales_total: int
    last_week_sales_total: int


class PresentStaffRead(ApiModel):
    staff_id: UUID
    name: str
    performs_services: bool
    clock_in: datetime


class BranchTodayRead(BranchSalesRead):
    present_staff: list[PresentStaffRead]
    waiting_count: int
    in_service_count: int
    last_synced_at: datetime | None
    is_sync_old: bool = Field(description="The branch's devices may hold sales that are not here.")


class TodayRead(SalesRead):
    as_of: datetime
    business_date: date = Field(description="Of the first branch. Each branch counts its own date.")
    last_week_sales_total: int = Field(description="Seven days ago, until the same local time.")
    hours: list[TodayHourRead] = Field(description="By each branch's local hour.")
    branches: list[BranchTodayRead]
    flag_count: int = Field(description=f"Counted up to {MAX_FLAG_COUNT}.")
    latest_flags: list[ActivityRead]
