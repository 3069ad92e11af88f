"""Applies the changes that devices send from their outboxes, possibly late and more than once."""

from enum import StrEnum, auto
from uuid import UUID

from klimis.database.context import RequestContext
from klimis.queue.errors import ChangeOvertakenError
from klimis.queue.models import QueueTicket, TicketStatus
from klimis.queue.schemas import QueueTicketChange
from klimis.queue.service import assign_barber
from klimis.queue.transitions import ACTIVE_STATUSES, apply_transition
from klimis.staff.models import Staff

STATUS_ORDER = (
    TicketStatus.WAITING,
    TicketStatus.CALLED,
    TicketStatus.IN_SERVICE,
    TicketStatus.DONE,
)


class ChangeOutcome(StrEnum):
    APPLICABLE = auto()
    REDUNDANT = auto()
    OVERTAKEN = auto()


def has_reached_status(ticket: QueueTicket, status: TicketStatus) -> bool:
    if TicketStatus.CANCELLED in (ticket.status, status):
        return ticket.status == status
    return STATUS_ORDER.index(ticket.status) >= STATUS_ORDER.index(status)


def classify_change(ticket: QueueTicket, change: QueueTicketChange) -> ChangeOutcome:
    """The app has the same rule, and both run `test-cases/ticket-change-cases.json`."""
    needs_barber_change = change.barber_id not in (change.expected_barber_id, ticket.barber_id)
    if has_reached_status(ticket, change.status) and not needs_barber_change:
        return ChangeOutcome.REDUNDANT

    if change.status != change.expected_status:
        is_applicable = ticket.status == change.expected_status
    else:
        # A call leaves the choice of the barber open, while a start settles it.
        is_applicable = (
            ticket.barber_id == change.expected_barber_id
            and ticket.status in ACTIVE_STATUSES
            and ticket.status in (change.expected_status, TicketStatus.CALLED)
        )
    return ChangeOutcome.APPLICABLE if is_applicable else ChangeOutcome.OVERTAKEN


def apply_step(context: RequestContext, ticket: QueueTicket, change: QueueTicketChange) -> None:
    """The step has already happened, so it keeps a barber who has become unavailable since."""
    apply_transition(ticket, change.status, change.changed_at)
    ticket.finish_reason = change.reason
    barber = context.find_record(Staff, change.barber_id) if change.barber_id else None
    if barber and barber.id != change.expected_barber_id:
        ticket.barber_id = barber.id


def apply_change(
    context: RequestContext, *, ticket_id: UUID, change: QueueTicketChange
) -> QueueTicket:
    ticket = context.get_record(QueueTicket, ticket_id)
    outcome = classify_change(ticket, change)
    if change.id in ticket.change_ids or outcome is ChangeOutcome.REDUNDANT:
        return ticket
    if outcome is ChangeOutcome.OVERTAKEN:
        raise ChangeOvertakenError(number=ticket.number)

    if change.status == change.expected_status:
        assign_barber(context, ticket=ticket, barber_id=change.barber_id)
    else:
        apply_step(context, ticket, change)
    ticket.change_ids = [*ticket.change_ids, change.id]
    context.session.flush()
    return ticket
