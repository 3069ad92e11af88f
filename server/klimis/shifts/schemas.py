from datetime import date, datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from klimis.schemas import Amount, ApiModel, LongText
from klimis.shifts.models import ShiftStatus


class ShiftOpen(ApiModel):
    id: UUID
    branch_id: UUID
    opening_cash: Amount
    opened_at: AwareDatetime | None = None
    closed_at: AwareDatetime | None = Field(
        default=None, description="The time of the shift's close, if the device has queued one."
    )
    is_shared: bool | None = Field(
        default=None,
        description="The branch's `sharedDrawer` as the device knew it. By default, as it is now.",
    )


class ShiftClose(ApiModel):
    shift_id: UUID
    counted_cash: Amount
    left_cash: Amount | None = Field(
        default=None, description="What stays in the drawer. It is capped at `countedCash`."
    )
    closed_at: AwareDatetime | None = None
    reason: LongText | None = None


class CommissionTotalRead(ApiModel):
    barber_id: UUID
    name: str
    amount: int


class CashierTotalRead(ApiModel):
    cashier_id: UUID
    name: str
    transaction_count: int
    sales_total: int = Field(description="Net of the shift's refunds of this person's sales.")


class ShiftSummaryRead(ApiModel):
    transaction_count: int
    sales_total: int = Field(description="Net of refunds, like the three totals by method.")
    cash_total: int
    transfer_total: int
    qris_total: int
    # The stored summaries of release 1.0 lack these three.
    refund_total: int = 0
    cash_refund_total: int = 0
    voided_sale_cash: int = Field(
        default=0, description="Cash received minus cash paid back, for sales that are now void."
    )
    tip_total: int
    cash_tip_total: int
    cash_in_total: int
    cash_out_total: int
    expected_cash: int = Field(description="Excludes the cash that moved after the count.")
    cash_difference: int | None = Field(description="Null until the drawer is counted.")
    commissions: list[CommissionTotalRead]
    cashier_sales: list[CashierTotalRead] = Field(
        default_factory=list, description="Highest first. Empty unless the shift is shared."
    )


class ShiftRead(ApiModel):
    id: UUID
    branch_id: UUID
    cashier_id: UUID = Field(description="Who opened it. A pull can name its caller instead.")
    cashier_name: str
    is_shared: bool
    status: ShiftStatus
    business_date: date
    opened_at: datetime
    opening_cash: int
    closed_at: datetime | None
    closed_by_id: UUID | None
    counted_cash: int | None
    left_cash: int | None = None
    close_reason: str | None
    summary: ShiftSummaryRead | None = Field(
        validation_alias="closing_summary", description="As at closing. Null until then."
    )
    adjusted_summary: ShiftSummaryRead | None = Field(
        validation_alias="latest_summary",
        description="`summary` with every change since closing. Null until the shift is closed.",
    )
