from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from klimis.cash_movements.models import CashCategory
from klimis.cash_movements.schemas import CashMovementRead
from klimis.schemas import ApiModel
from klimis.shifts.schemas import ShiftRead, ShiftSummaryRead
from klimis.transactions.payments import PaymentMethod
from klimis.transactions.schemas import RefundRead


class AdjustmentKind(StrEnum):
    SALE = auto()
    VOID = auto()
    CASH_MOVEMENT = auto()
    RECOUNT = auto()
    CORRECTION = auto()
    REFUND = auto()
    REFUND_VOID = auto()
    CASH_MOVEMENT_VOID = auto()
    OPENING = auto()


class ShiftAdjustmentRead(ApiModel):
    """A change that was recorded after the shift closed, or an entry made after its count."""

    id: str
    kind: AdjustmentKind
    created_at: datetime
    sales_amount: int = Field(default=0, description="The signed change to salesTotal.")
    cash_amount: int = Field(default=0, description="The signed change to expectedCash.")
    cash_after_count: int = Field(
        default=0, description="Signed cash that moved after the count, outside expectedCash."
    )
    transaction_id: UUID | None = None
    receipt_no: str | None = None
    item_names: list[str] = Field(default_factory=list)
    method: PaymentMethod | None = None
    tip_amount: int = 0
    cash_movement: CashMovementRead | None = None
    category: CashCategory | None = None
    counted_cash: int | None = None
    is_latest_count: bool = False
    review_id: UUID | None = None
    note: str | None = None


class ShiftDetailRead(ShiftRead):
    summary: ShiftSummaryRead = Field(description="As at closing, or running totals until then.")
    adjusted_summary: ShiftSummaryRead = Field(description="`summary` with the adjustments.")
    cash_movements: list[CashMovementRead] = Field(
        description="Those recorded before closing, voided ones included."
    )
    refunds: list[RefundRead]
    adjustments: list[ShiftAdjustmentRead]
    pending_review_amount: int = Field(description="The total of the sales awaiting review.")
    pending_review_cash: int = Field(
        description="The signed change to expectedCash if every pending review is recorded."
    )
