from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from klimis.schemas import ApiModel, RecordRead
from klimis.transactions.corrections import CorrectedField
from klimis.transactions.models import TransactionStatus
from klimis.transactions.payments import PaymentMethod
from klimis.transactions.refunds import RefundStatus


class TransactionLineRead(RecordRead):
    id: UUID
    transaction_id: UUID
    service_id: UUID
    name: str
    unit_price: int
    missed_price: int | None
    qty: int
    barber_id: UUID | None
    barber_name: str | None
    net_amount: int
    commission_amount: int


class SaleChangeRead(ApiModel):
    """A value is a name, a payment method or an amount. Null means no barber, or a walk-in."""

    field: CorrectedField
    item_name: str | None = None
    old_value: str | None
    new_value: str | None


class SaleCorrectionRead(ApiModel):
    id: UUID
    changes: list[SaleChangeRead]
    reason: str
    created_at: datetime
    created_by_name: str


class RefundLineRead(ApiModel):
    line_id: UUID
    name: str
    qty: int
    net_amount: int
    barber_id: UUID | None
    barber_name: str | None
    commission_amount: int


class RefundRead(ApiModel):
    id: UUID
    transaction_id: UUID
    receipt_no: str = Field(description="The sale's number.")
    branch_id: UUID
    shift_id: UUID
    cashier_id: UUID = Field(description="The shift's cashier, or the sale's in a shared shift.")
    cashier_name: str
    lines: list[RefundLineRead]
    amount: int
    method: PaymentMethod
    points_reversed: int = Field(description="Earned points that the customer loses.")
    points_returned: int = Field(description="Redeemed points that the customer gets back.")
    restock: bool
    reason: str
    business_date: date
    created_at: datetime
    created_by_name: str

    status: RefundStatus
    void_reason: str | None
    voided_at: datetime | None
    voided_by_name: str | None


class TransactionRead(RecordRead):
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
    queue_ticket_ids: list[UUID]
    lines: list[TransactionLineRead]

    subtotal: int
    manual_discount: int
    discount_reason: str | None = None
    voucher_id: UUID | None
    voucher_code: str | None
    voucher_discount: int
    points_redeemed: int
    points_discount: int
    total: int
    points_earned: int
    points_balance_after: int | None
    has_outdated_price: bool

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
    was_money_received: bool
    hand_back_cash_amount: int = Field(description="The cash that the void paid to the customer.")
    hand_back_cashier_name: str | None
    corrections: list[SaleCorrectionRead]
    refunds: list[RefundRead]
    revision: int = Field(description="Incremented by each correction, refund and void.")
    is_adjustment: bool
    business_date: date
    created_at: datetime
    received_at: datetime | None = None


class VisitLineRead(ApiModel):
    service_id: UUID
    name: str
    qty: int
    barber_id: UUID | None
    barber_name: str | None


class VisitRead(ApiModel):
    """The part of a paid sale that a cashier of any branch may see."""

    id: UUID
    created_at: datetime
    business_date: date
    branch_name: str
    lines: list[VisitLineRead]
    total: int
    refund_total: int
    points_earned: int
    points_redeemed: int
