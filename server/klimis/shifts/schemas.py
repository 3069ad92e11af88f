from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import AwareDatetime, Field

from klimis.cash_movements.models import CashCategory
from klimis.cash_movements.schemas import CashMovementRead
from klimis.schemas import Amount, ApiModel, LongText
from klimis.shifts.models import ShiftStatus


class ShiftOpen(ApiModel):
    id: UUID
    branch_id: UUID
    opening_cash: Amount
    opened_at: AwareDatetime | None = None


class ShiftClose(ApiModel):
    shift_id: UUID
    counted_cash: Amount
    closed_at: AwareDatetime | None = None
    reason: LongText | None = None


class CommissionTotalRead(ApiModel):
    barber_id: UUID
    name: str
    amount: int


class ShiftSummaryRead(ApiModel):
    transaction_count: int
    sales_total: int
    cash_total: int
    transfer_total: int
    qris_total: int
    tip_total: int
    cash_tip_total: int
    cash_in_total: int
    cash_out_total: int
    expected_cash: int
    cash_difference: int | None = Field(description="Null while the shift is open.")
    commissions: list[CommissionTotalRead]


class AdjustmentKind(StrEnum):
    SALE = auto()
    VOID = auto()
    CASH_MOVEMENT = auto()
    RECOUNT = auto()


class ShiftAdjustmentRead(ApiModel):
    """A change that was recorded after the shift closed, and is not in its summary."""

    id: str
    kind: AdjustmentKind
    created_at: datetime
    sales_amount: int = Field(default=0, description="The signed change to salesTotal.")
    cash_amount: int = Field(default=0, description="The signed change to expectedCash.")
    transaction_id: UUID | None = None
    receipt_no: str | None = None
    category: CashCategory | None = None
    counted_cash: int | None = None
    note: str | None = None


class ShiftRead(ApiModel):
    id: UUID
    branch_id: UUID
    cashier_id: UUID
    cashier_name: str
    status: ShiftStatus
    business_date: date
    opened_at: datetime
    opening_cash: int
    closed_at: datetime | None
    counted_cash: int | None
    close_reason: str | None
    summary: ShiftSummaryRead | None = Field(
        validation_alias="closing_summary", description="Null while the shift is open."
    )


class ShiftDetailRead(ShiftRead):
    summary: ShiftSummaryRead
    cash_movements: list[CashMovementRead] = Field(description="Those that the summary counts.")
    adjustments: list[ShiftAdjustmentRead]
    pending_review_amount: int = Field(description="The total of the sales awaiting review.")
