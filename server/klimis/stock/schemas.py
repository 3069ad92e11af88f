from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from klimis.limits import MAX_STOCK_QUANTITY
from klimis.schemas import ApiModel, LongText
from klimis.stock.models import StockReason


class StockLevelRead(ApiModel):
    id: UUID
    service_id: UUID
    branch_id: UUID
    quantity: int
    counted_at: datetime | None


class StockMovementCreate(ApiModel):
    id: UUID
    service_id: UUID
    branch_id: UUID
    reason: Literal["receive", "count"]
    quantity: int = Field(
        strict=True, ge=0, le=MAX_STOCK_QUANTITY, description="Units received, or units counted."
    )
    note: LongText = ""


class StockMovementRead(ApiModel):
    id: UUID
    service_id: UUID
    branch_id: UUID
    reason: StockReason
    delta: int
    counted_quantity: int | None
    note: str
    transaction_id: UUID | None
    staff_id: UUID
    created_at: datetime
