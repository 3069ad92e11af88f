"""Estimates waits as the app does. Both run `test-cases/wait-estimate-cases.json`.

Times are whole minutes from now.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID, uuid4

from klimis.bookings.availability import DEFAULT_DURATION_MIN
from klimis.bookings.models import BookingStatus
from klimis.queue.models import TicketStatus
from klimis.schemas import ApiModel

# A ticket in service holds its barber at least this much longer, also when it runs late.
MIN_REMAINING_MINUTES = 5
GRACE_PERIOD_MINUTES = 15


class Ticket(ApiModel):
    id: UUID
    status: TicketStatus
    barber_id: UUID | None
    service_ids: list[UUID]
    started_at: datetime | None = None
    booked_at: datetime | None = None


class BookedTime(ApiModel):
    barber_id: UUID
    status: BookingStatus
    starts_at: datetime
    ends_at: datetime


@dataclass(frozen=True)
class QueueState:
    # In order of arrival.
    tickets: Sequence[Ticket]
    bookings: Sequence[BookedTime]
    service_minutes: dict[UUID, int]
    barber_ids: list[UUID]
    clocked_in_barber_ids: list[UUID]
    # Those who have a day off or time off now.
    off_duty_barber_ids: list[UUID]
    now: datetime


class WaitEstimates(NamedTuple):
    """A ticket has no wait if it names no barber and none is working."""

    wait_minutes: dict[UUID, int]
    next_wait_minutes: int | None


@dataclass(frozen=True)
class Reservation:
    """The time that a booked customer needs. `ticket_id` is None until they arrive."""

    barber_id: UUID | None
    start: int
    duration: int
    ticket_id: UUID | None = None


@dataclass
class Timeline:
    free_at: int = 0
    reservations: list[Reservation] = field(default_factory=list)


class Placement(NamedTuple):
    timeline: Timeline
    start: int
    # With their actual starts.
    preceding_reservations: list[Reservation]


def count_minutes(start: datetime, end: datetime) -> int:
    """Ignore seconds, so that the result equals the difference of the displayed times."""
    return int(end.timestamp() // 60 - start.timestamp() // 60)


def count_remaining_minutes(ticket: Ticket, queue: QueueState) -> int:
    service_minutes = (
        queue.service_minutes.get(service_id, 0) for service_id in ticket.service_ids
    )
    duration = sum(service_minutes) or DEFAULT_DURATION_MIN
    if ticket.started_at is None:
        return duration
    return max(duration - count_minutes(ticket.started_at, queue.now), MIN_REMAINING_MINUTES)


def sort_for_scheduling(tickets: Sequence[Ticket]) -> list[Ticket]:
    """Tickets that hold a named barber come first, so that the others take a barber who is free."""
    in_service, called, waiting = (
        [ticket for ticket in tickets if ticket.status is status]
        for status in (TicketStatus.IN_SERVICE, TicketStatus.CALLED, TicketStatus.WAITING)
    )
    return sorted(in_service + called, key=lambda ticket: ticket.barber_id is None) + waiting


def list_reservations(queue: QueueState) -> list[Reservation]:
    arrived = [
        Reservation(
            ticket.barber_id,
            start=count_minutes(queue.now, ticket.booked_at),
            duration=count_remaining_minutes(ticket, queue),
            ticket_id=ticket.id,
        )
        for ticket in queue.tickets
        if ticket.booked_at and ticket.status is TicketStatus.WAITING
    ]
    expected = [
        Reservation(
            booking.barber_id,
            start=count_minutes(queue.now, booking.starts_at),
            duration=count_minutes(booking.starts_at, booking.ends_at),
        )
        for booking in queue.bookings
        if booking.status is BookingStatus.BOOKED
        and count_minutes(booking.starts_at, queue.now) < GRACE_PERIOD_MINUTES
    ]
    return sorted(arrived + expected, key=attrgetter("start"))


def find_placement(timeline: Timeline, ticket: Ticket, duration: int) -> Placement:
    """Find the first start that delays no reservation, apart from those after the ticket's own."""
    preceding_reservations = []
    start = timeline.free_at
    for reservation in timeline.reservations if ticket.status is TicketStatus.WAITING else []:
        if reservation.ticket_id == ticket.id or start + duration <= reservation.start:
            break
        reservation_start = max(start, reservation.start)
        preceding_reservations.append(replace(reservation, start=reservation_start))
        start = reservation_start + reservation.duration
    return Placement(timeline, start, preceding_reservations)


def occupy_timeline(placement: Placement, ticket: Ticket, duration: int) -> dict[UUID, int]:
    """Return the waits that this settles: the ticket's, and those of booked tickets before it."""
    timeline, start, preceding_reservations = placement
    later_reservations = timeline.reservations[len(preceding_reservations) :]
    timeline.free_at = start + duration
    timeline.reservations = [item for item in later_reservations if item.ticket_id != ticket.id]
    waits = {item.ticket_id: item.start for item in preceding_reservations if item.ticket_id}
    return waits | {ticket.id: start}


def list_working_barber_ids(queue: QueueState) -> list[UUID]:
    present_ids = [each for each in queue.barber_ids if each in queue.clocked_in_barber_ids]
    scheduled_ids = [each for each in queue.barber_ids if each not in queue.off_duty_barber_ids]
    return present_ids or scheduled_ids


def estimate_waits(queue: QueueState) -> WaitEstimates:
    """Assign each ticket to its barber, or else to the working barber who can start first."""
    working_ids = list_working_barber_ids(queue)
    timelines: defaultdict[UUID | None, Timeline] = defaultdict(Timeline)
    for reservation in list_reservations(queue):
        timelines[reservation.barber_id].reservations.append(reservation)

    next_walk_in = Ticket(id=uuid4(), status=TicketStatus.WAITING, barber_id=None, service_ids=[])
    wait_minutes: dict[UUID, int] = {}
    for ticket in [*sort_for_scheduling(queue.tickets), next_walk_in]:
        barber_ids = [ticket.barber_id] if ticket.barber_id else working_ids
        if ticket.id in wait_minutes or not barber_ids:
            continue
        duration = count_remaining_minutes(ticket, queue)
        placements = (
            find_placement(timelines[barber_id], ticket, duration) for barber_id in barber_ids
        )
        wait_minutes |= occupy_timeline(min(placements, key=attrgetter("start")), ticket, duration)

    next_wait_minutes = wait_minutes.pop(next_walk_in.id, None)
    return WaitEstimates(wait_minutes, next_wait_minutes)
