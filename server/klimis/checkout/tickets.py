"""Ties a sale to the queue tickets that it pays."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, literal, select

from klimis.checkout.errors import TicketAlreadyPaidError
from klimis.database.context import RequestContext
from klimis.queue.models import QueueTicket, TicketStatus
from klimis.queue.transitions import ACTIVE_STATUSES
from klimis.transactions.models import Transaction


def reject_paid_tickets(
    context: RequestContext, *, ticket_ids: Sequence[UUID], branch_id: UUID
) -> None:
    """Raise if one of the tickets has a sale that is not void."""
    if not ticket_ids:
        return
    payments = func.list_ticket_payments(branch_id, literal(ticket_ids, ARRAY(Uuid))).table_valued(
        "ticket_id", "receipt_no"
    )
    query = (
        select(QueueTicket.number, payments.c.receipt_no)
        .join(payments, payments.c.ticket_id == QueueTicket.id)
        .where(QueueTicket.id.in_(ticket_ids))
        .order_by(QueueTicket.number, payments.c.receipt_no)
    )
    if payment := context.session.execute(query).first():
        raise TicketAlreadyPaidError(number=payment.number, receipt_no=payment.receipt_no)


def complete_tickets(context: RequestContext, sale: Transaction) -> None:
    """A cancelled ticket stays cancelled, and an unknown one is skipped: the sale is paid."""
    if not sale.queue_ticket_ids:
        return
    query = select(QueueTicket).where(
        QueueTicket.id.in_(sale.queue_ticket_ids), QueueTicket.branch_id == sale.branch_id
    )
    for ticket in context.session.scalars(query):
        ticket.transaction_id = sale.id
        if ticket.status in ACTIVE_STATUSES:
            ticket.status = TicketStatus.DONE
            ticket.finished_at = max(sale.created_at, ticket.started_at or ticket.created_at)
