from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from klimis.limits import MAX_LINE_QUANTITY, MAX_SALE_LINE_COUNT
from klimis.schemas import Amount, ApiModel, LongText
from klimis.transactions.payments import PaymentMethod
from klimis.transactions.receipt_numbers import RECEIPT_NUMBER_PATTERN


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
    discount_reason: LongText | None = None
    voucher_id: UUID | None = None
    points_redeemed: Amount = 0
    split_cash_amount: Amount = 0
    tip_amount: Amount = 0
    tip_barber_id: UUID | None = None
    queue_ticket_ids: list[UUID] = Field(default=[], max_length=MAX_SALE_LINE_COUNT)
    created_at: AwareDatetime | None = None
    receipt_no: str | None = Field(
        default=None,
        pattern=RECEIPT_NUMBER_PATTERN,
        description="The number of a sale that is resent. Kept only if a restore skipped it.",
    )

    @property
    def subtotal(self) -> int:
        return sum(line.amount for line in self.lines)

    @property
    def amount_due(self) -> int:
        return self.total + self.tip_amount

    @property
    def service_ids(self) -> set[UUID]:
        return {line.service_id for line in self.lines}

    @property
    def barber_ids(self) -> set[UUID]:
        barber_ids = [self.tip_barber_id, *(line.barber_id for line in self.lines)]
        return {barber_id for barber_id in barber_ids if barber_id}
