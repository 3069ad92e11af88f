"""The corrections, refunds and voids that a closed shift's stored summary does not reflect."""

from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select

from klimis.cash_movements.models import CashMovement
from klimis.cash_movements.schemas import CashMovementRead
from klimis.database.context import RequestContext
from klimis.shift_closing.summary import match_until_count
from klimis.shift_details.schemas import AdjustmentKind, ShiftAdjustmentRead
from klimis.shifts.models import Shift
from klimis.shifts.voiding import VoidableMixin
from klimis.transactions.models import Transaction
from klimis.transactions.payments import Payment, PaymentMethod
from klimis.transactions.refunds import Refund, RefundStatus

Adjustments = Iterator[ShiftAdjustmentRead]
VoidableT = TypeVar("VoidableT", bound=VoidableMixin)


def filter_voided_after_close(records: Iterable[VoidableT]) -> list[VoidableT]:
    return [record for record in records if record.voided_after_close]


def build_cash_fields(shift: Shift, amount: int, *, moved_at: datetime) -> dict[str, int]:
    return {"cash_after_count" if shift.is_after_count(moved_at) else "cash_amount": amount}


def find_readable_sale_id(context: RequestContext, transaction_id: UUID) -> UUID | None:
    """A cashier's shift can pay the refund of a sale that the cashier cannot open."""
    return context.session.scalar(select(Transaction.id).filter_by(id=transaction_id))


def generate_sale_corrections(shift: Shift, sales: Iterable[Transaction]) -> Adjustments:
    for sale in sales:
        for correction in sale.corrections:
            if correction.is_adjustment:
                yield ShiftAdjustmentRead(
                    id=f"correction:{correction.id}",
                    kind=AdjustmentKind.CORRECTION,
                    created_at=correction.created_at,
                    transaction_id=sale.id,
                    receipt_no=sale.receipt_no,
                    note=correction.reason,
                    **build_cash_fields(shift, correction.cash_amount, moved_at=sale.created_at),
                )


def generate_sale_voids(shift: Shift, sales: Iterable[Transaction]) -> Adjustments:
    """Cash that was received stays in this shift, whichever shift hands it back."""
    for sale in filter_voided_after_close(sales):
        cash_amount = 0 if sale.was_money_received else -sale.drawer_amount
        yield ShiftAdjustmentRead(
            id=f"void:{sale.id}",
            kind=AdjustmentKind.VOID,
            created_at=sale.voided_at,
            sales_amount=-sale.total,
            transaction_id=sale.id,
            receipt_no=sale.receipt_no,
            note=sale.void_reason,
            **build_cash_fields(shift, cash_amount, moved_at=sale.created_at),
        )


def generate_refund_voids(
    context: RequestContext, shift: Shift, refunds: Iterable[Refund]
) -> Adjustments:
    for refund in filter_voided_after_close(refunds):
        cash_amount = refund.cash_amount if refund.status is RefundStatus.VOID else 0
        yield ShiftAdjustmentRead(
            id=f"refund_void:{refund.id}",
            kind=AdjustmentKind.REFUND_VOID,
            created_at=refund.voided_at,
            sales_amount=refund.amount,
            transaction_id=find_readable_sale_id(context, refund.transaction_id),
            receipt_no=refund.receipt_no,
            note=refund.void_reason,
            **build_cash_fields(shift, cash_amount, moved_at=refund.created_at),
        )


def generate_movement_voids(shift: Shift, movements: Iterable[CashMovement]) -> Adjustments:
    for movement in filter_voided_after_close(movements):
        yield ShiftAdjustmentRead(
            id=f"cash_movement_void:{movement.id}",
            kind=AdjustmentKind.CASH_MOVEMENT_VOID,
            created_at=movement.voided_at,
            cash_movement=CashMovementRead.model_validate(movement),
            category=movement.category,
            note=movement.void_reason,
            **build_cash_fields(shift, -movement.signed_amount, moved_at=movement.created_at),
        )


def generate_refunds_after_count(context: RequestContext, shift: Shift) -> Adjustments:
    """An Admin can pay from a shift between its offline count and the arrival of its close."""
    if shift.counted_at is None:
        return
    cash_amount = func.sum(Payment.amount)
    query = (
        select(Payment.transaction_id, Payment.moved_at, func.max(Payment.receipt_no), cash_amount)
        .filter_by(shift_id=shift.id, method=PaymentMethod.CASH)
        .where(~match_until_count(shift, Payment.moved_at))
        .group_by(Payment.transaction_id, Payment.moved_at)
        .having(cash_amount < 0)
    )
    for transaction_id, moved_at, receipt_no, amount in context.session.execute(query):
        yield ShiftAdjustmentRead(
            id=f"refund:{transaction_id}:{moved_at.isoformat()}",
            kind=AdjustmentKind.REFUND,
            created_at=moved_at,
            cash_after_count=amount,
            transaction_id=find_readable_sale_id(context, transaction_id),
            receipt_no=receipt_no,
        )
