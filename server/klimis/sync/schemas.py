from datetime import datetime
from uuid import UUID

from pydantic import Field

from klimis.attendance.schemas import OpenAttendanceRead
from klimis.bookings.colleague_intervals import ColleagueIntervalRead
from klimis.bookings.schemas import BookingRead, TimeOffRead
from klimis.branches.schemas import BranchRead
from klimis.business.schemas import BusinessRead
from klimis.cash_movements.schemas import CashMovementRead
from klimis.catalog.schemas import ServiceRead
from klimis.customers.schemas import CustomerRead
from klimis.devices.schemas import CounterRead
from klimis.payroll.wage_balances import WageBalanceRead
from klimis.queue.schemas import QueueTicketRead
from klimis.reviews.schemas import ReviewRead
from klimis.schemas import ApiModel
from klimis.shifts.schemas import ShiftRead
from klimis.staff.schemas import StaffRead
from klimis.stock.schemas import StockLevelRead
from klimis.transactions.schemas import RefundRead, TransactionRead
from klimis.vouchers.schemas import VoucherRead


class TombstoneRead(ApiModel):
    collection: str
    id: UUID


class RestoreRead(ApiModel):
    id: UUID
    backup_at: datetime = Field(description="The business's last write that the backup holds.")
    restored_at: datetime


class SyncRead(ApiModel):
    cursor: str = Field(description="The `since` of the next request.")
    has_more: bool
    reset: bool = Field(description="Drop the stored snapshot before applying this page.")
    restores: list[RestoreRead] = Field(
        description="The restores from a backup, oldest first. A write whose `X-Restore-Id` header "
        "is not the last one's id, or `none` without any, gets 409 `database_restored`."
    )
    server_time: datetime
    current_staff: StaffRead | None = Field(description="Null only for a counter device.")
    counter: CounterRead | None = Field(description="Null except for a counter device.")
    business: BusinessRead | None = Field(description="Null if unchanged.")
    wage_balances: list[WageBalanceRead] | None = Field(
        default=None, description="Replaces the stored ones. Null if unchanged, or if `hasMore`."
    )
    branches: list[BranchRead]
    staff: list[StaffRead]
    services: list[ServiceRead]
    customers: list[CustomerRead]
    vouchers: list[VoucherRead]
    queue: list[QueueTicketRead]
    bookings: list[BookingRead]
    time_off: list[TimeOffRead]
    shifts: list[ShiftRead]
    transactions: list[TransactionRead]
    cash_movements: list[CashMovementRead]
    voided_cash_movements: list[CashMovementRead]
    refunds: list[RefundRead]
    stock_levels: list[StockLevelRead]
    reviews: list[ReviewRead]
    open_attendance: list[OpenAttendanceRead] | None = Field(
        description="Who is clocked in. Replaces the stored list. Null if nothing has changed."
    )
    colleague_intervals: list[ColleagueIntervalRead] | None = Field(
        default=None,
        description="For a barber, the next day's bookings and time off of their colleagues. "
        "Replaces the stored list. Null if nothing has changed.",
    )
    tombstones: list[TombstoneRead]
