from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from klimis.limits import MAX_LINE_QUANTITY, MAX_SALE_LINE_COUNT
from klimis.schemas import Amount, ApiModel, Reason
from klimis.transactions.models import PaymentMethod, TransactionStatus


class TransactionLineCreate(ApiModel):
    service_id: UUID
    unit_price: Amount
    qty: Annotated[int, Field(strict=True, ge=1, le=MAX_LINE_QUANTITY)]
    barber_id: UUID | None = None

    @property
    def amount(self) -> int:
        return self.unit_price * self.qty


class TransactionCreate(ApiModel):
    client_id: UUID
    shift_id: UUID
    lines: list[TransactionLineCreate] = Field(min_length=1, max_length=MAX_SALE_LINE_COUNT)
    total: Amount
    method: PaymentMethod
    amount_paid: Amount
    customer_id: UUID | None = None
    manual_discount: Amount = 0
    voucher_id: UUID | None = None
    points_redeemed: Amount = 0
    split_cash_amount: Amount = 0
    tip_amount: Amount = 0
    tip_barber_id: UUID | None = None
    queue_ticket_ids: list[UUID] = Field(default=[], max_length=MAX_SALE_LINE_COUNT)
    created_at: AwareDatetime | None = None

    @property
    def subtotal(self) -> int:
        return sum(line.amount for line in self.lines)

    @property
    def amount_due(self) -> int:
        return self.total + self.tip_amount


class TransactionVoid(ApiModel):
    reason: Reason


class TransactionLineRead(ApiModel):
    id: UUID
    transaction_id: UUID
    service_id: UUID
    name: str
    unit_price: int
    qty: int
    barber_id: UUID | None
    barber_name: str | None
    net_amount: int
    commission_amount: int


class TransactionRead(ApiModel):
    id: UUID
    client_id: UUID
    reference: str
    receipt_no: str
    branch_id: UUID
    shift_id: UUID
    cashier_id: UUID
    cashier_name: str
    customer_id: UUID | None
    customer_name: str | None
    walk_in: bool
    lines: list[TransactionLineRead]

    subtotal: int
    manual_discount: int
    voucher_id: UUID | None
    voucher_code: str | None
    voucher_discount: int
    points_redeemed: int
    points_discount: int
    total: int
    points_earned: int
    points_balance_after: int | None

    method: PaymentMethod
    amount_paid: int
    change: int
    split_cash_amount: int
    tip_amount: int
    tip_barber_id: UUID | None
    tip_barber_name: str | None

    status: TransactionStatus
    void_reason: str | None
    voided_at: datetime | None
    voided_by_name: str | None
    is_adjustment: bool
    business_date: date
    created_at: datetime
