"""Loads, once, the rows from which a shift's detail and its adjustments are built."""

from collections.abc import Sequence

from sqlalchemy import or_, select

from klimis.cash_movements.models import CashMovement
from klimis.database.context import RequestContext
from klimis.shift_closing.summary import match_until_count
from klimis.shifts.models import Shift
from klimis.transactions.corrections import SaleCorrection
from klimis.transactions.models import Transaction
from klimis.transactions.refunds import Refund

IS_CHANGED_AFTER_CLOSE = or_(
    Transaction.is_adjustment,
    Transaction.voided_after_close,
    Transaction.corrections.any(SaleCorrection.is_adjustment.is_(True)),
)


def list_cash_movements(context: RequestContext, shift: Shift) -> Sequence[CashMovement]:
    query = select(CashMovement).where(CashMovement.shift_id == shift.id)
    return context.session.scalars(query.order_by(CashMovement.created_at, CashMovement.id)).all()


def list_refunds(context: RequestContext, shift: Shift) -> Sequence[Refund]:
    query = select(Refund).where(Refund.shift_id == shift.id)
    return context.session.scalars(query.order_by(Refund.created_at)).all()


def list_adjusting_sales(context: RequestContext, shift: Shift) -> Sequence[Transaction]:
    """Return the sales that were stored or changed after the close, or made after the count."""
    query = select(Transaction).where(
        Transaction.shift_id == shift.id,
        or_(IS_CHANGED_AFTER_CLOSE, ~match_until_count(shift, Transaction.created_at)),
    )
    return context.session.scalars(query).all()
