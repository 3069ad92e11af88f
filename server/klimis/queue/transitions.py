"""The state machine of a ticket."""

from datetime import datetime

from klimis.clock import resolve_device_time
from klimis.queue.errors import InvalidTransitionError
from klimis.queue.models import QueueTicket, TicketStatus

# A status without an entry is final.
NEXT_STATUSES = {
    TicketStatus.WAITING: {TicketStatus.CALLED, TicketStatus.CANCELLED},
    TicketStatus.CALLED: {TicketStatus.IN_SERVICE, TicketStatus.CANCELLED},
    TicketStatus.IN_SERVICE: {TicketStatus.DONE, TicketStatus.CANCELLED},
}
ACTIVE_STATUSES = tuple(NEXT_STATUSES)

TIMESTAMP_ATTRIBUTES = {
    TicketStatus.CALLED: "called_at",
    TicketStatus.IN_SERVICE: "started_at",
    TicketStatus.DONE: "finished_at",
    TicketStatus.CANCELLED: "finished_at",
}


def apply_transition(
    ticket: QueueTicket, status: TicketStatus, device_time: datetime | None = None
) -> None:
    """Date the step by `device_time` or else now, but never before the ticket's previous step."""
    if status not in NEXT_STATUSES.get(ticket.status, set()):
        raise InvalidTransitionError(
            number=ticket.number, current_status=ticket.status, requested_status=status
        )
    previous_step_time = ticket.started_at or ticket.called_at or ticket.created_at
    step_time = max(resolve_device_time(device_time), previous_step_time)
    ticket.apply_changes({"status": status, TIMESTAMP_ATTRIBUTES[status]: step_time})
