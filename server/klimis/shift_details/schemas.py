from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from klimis.cash_movements.models import CashCategory
from klimis.cash_movements.schemas import CashMovementRead
from klimis.schemas import ApiModel
from klimis.shifts.schemas import ShiftRead, ShiftSummaryRead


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


class ShiftDetailRead(ShiftRead):
    summary: ShiftSummaryRead
    cash_movements: list[CashMovementRead] = Field(description="Those that the summary counts.")
    adjustments: list[ShiftAdjustmentRead]
    pending_review_amount: int = Field(description="The total of the sales awaiting review.")
