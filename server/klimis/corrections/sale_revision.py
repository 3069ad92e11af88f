"""The steps that every change to a recorded sale shares."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar
from uuid import UUID

from klimis.corrections.errors import CorrectionIdTakenError, SaleLineNotFoundError, SaleVoidedError
from klimis.database.base import CURRENT_SYNC_VERSION
from klimis.database.context import RequestContext
from klimis.sales_summaries.service import update_summaries
from klimis.shift_closing.summary import update_adjusted_summary
from klimis.shifts.models import Shift
from klimis.transactions.corrections import SaleCorrection
from klimis.transactions.models import Transaction, TransactionLine
from klimis.transactions.refunds import Refund

ChangeT = TypeVar("ChangeT", SaleCorrection, Refund)


@contextmanager
def revise_sale(context: RequestContext, sale: Transaction) -> Iterator[None]:
    """Wrap a change to a paid `sale`, so that reports, closed shifts and devices follow it."""
    if sale.is_voided:
        raise SaleVoidedError
    # The session keeps a row only while it is referenced, and several steps read this one.
    own_shift = context.get_record(Shift, sale.shift_id)
    with update_summaries(context, sale):
        yield
        sale.revision += 1
        for refund in sale.refunds:
            # A change to its lines alone would not stamp the refund.
            refund.apply_changes({"sync_version": CURRENT_SYNC_VERSION})
    for shift_id in {own_shift.id, *(refund.shift_id for refund in sale.refunds)}:
        update_adjusted_summary(context, context.get_record(Shift, shift_id))
    context.session.flush()


def find_stored_change(
    context: RequestContext, model: type[ChangeT], *, change_id: UUID, sale: Transaction
) -> ChangeT | None:
    """Return what an earlier request with `change_id` stored for `sale`."""
    change = context.find_record(model, change_id)
    if change and change.transaction_id != sale.id:
        raise CorrectionIdTakenError
    return change


def get_line(sale: Transaction, line_id: UUID) -> TransactionLine:
    for line in sale.lines:
        if line.id == line_id:
            return line
    raise SaleLineNotFoundError
