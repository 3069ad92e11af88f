from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from klimis.cash_movements.models import CashCategory, CashDirection
from klimis.schemas import Amount, ApiModel, BusinessDate, LongText


class CashMovementCreate(ApiModel):
    id: UUID
    direction: CashDirection
    amount: Annotated[Amount, Field(gt=0)]
    category: CashCategory
    note: LongText = ""
    staff_id: UUID | None = None
    wage_date: BusinessDate | None = Field(
        default=None, description="The date that a `wage_payout` pays. By default its own date."
    )
    created_at: AwareDatetime | None = None


class CashMovementRead(ApiModel):
    id: UUID
    shift_id: UUID
    branch_id: UUID
    direction: CashDirection
    amount: int
    category: CashCategory
    note: str
    staff_id: UUID | None
    wage_date: date | None = None
    cashier_id: UUID | None = Field(default=None, description="Who entered the movement.")
    created_at: datetime
    received_at: datetime | None = None
    void_reason: str | None = None
    voided_at: datetime | None = None
    voided_by_name: str | None = None
    payment_purpose: Literal["refund", "voided_sale"] | None = Field(
        default=None, description="Set on the cash of a refund or a voided sale, which a pull adds."
    )
