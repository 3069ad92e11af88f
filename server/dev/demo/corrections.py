"""An Admin's occasional changes to the demo shop's sales."""

from uuid import uuid4

from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import DemoShop
from klimis.corrections.refunds import refund_items
from klimis.corrections.sale_corrections import correct_sale
from klimis.corrections.sale_voids import void_sale
from klimis.corrections.schemas import (
    RefundCreate,
    RefundLineCreate,
    SaleCorrectionCreate,
    TransactionVoid,
)
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift, ShiftStatus
from klimis.transactions.models import Transaction
from klimis.transactions.payments import PaymentMethod

REVISED_SALE_FRACTION = 0.024


def void_duplicate(context: RequestContext, sale: Transaction) -> None:
    values = TransactionVoid(reason="Entered twice", was_money_received=False)
    void_sale(context, transaction_id=sale.id, values=values)


def refund_last_item(context: RequestContext, sale: Transaction) -> None:
    values = RefundCreate(
        id=uuid4(),
        reason="Customer was not satisfied",
        shift_id=sale.shift_id,
        method=PaymentMethod.CASH,
        lines=[RefundLineCreate(id=sale.lines[-1].id, qty=1)],
    )
    refund_items(context, transaction_id=sale.id, values=values)


def correct_method(context: RequestContext, sale: Transaction) -> None:
    method = PaymentMethod.QRIS if sale.method is PaymentMethod.CASH else PaymentMethod.CASH
    values = SaleCorrectionCreate(id=uuid4(), reason="Wrong tap", method=method)
    correct_sale(context, transaction_id=sale.id, values=values)


def revise_sale_at_random(shop: DemoShop, sale: Transaction, shift: Shift) -> None:
    if shop.random.random() >= REVISED_SALE_FRACTION:
        return
    revisions = [void_duplicate, correct_method]
    # A past shift is not open if someone has opened today's while the history was loading.
    if shift.status is ShiftStatus.OPEN:
        revisions.append(refund_last_item)
    with impersonate_staff(shop.session, shop.admin, sale.created_at) as context:
        revisions[sale.receipt_sequence % len(revisions)](context, sale)
