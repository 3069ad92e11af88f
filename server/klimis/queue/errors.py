from dataclasses import dataclass

from klimis.errors import ConflictError, InvalidInputError
from klimis.queue.models import TicketStatus


@dataclass
class InvalidTransitionError(ConflictError):
    code = "invalid_ticket_transition"

    number: int
    current_status: TicketStatus
    requested_status: TicketStatus


@dataclass
class TicketFinishedError(ConflictError):
    code = "ticket_finished"

    number: int


@dataclass
class TicketBarberUnavailableError(InvalidInputError):
    code = "ticket_barber_unavailable"
    input_field = "barberId"

    barber_name: str


@dataclass
class ChangeOvertakenError(ConflictError):
    code = "ticket_change_overtaken"

    number: int
