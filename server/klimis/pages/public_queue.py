"""A branch's queue as visitors see it: numbers, barbers and waits."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from operator import attrgetter
from uuid import UUID

from sqlalchemy import func, select, text

from klimis.attendance.queries import list_clocked_in_barbers
from klimis.catalog.models import Service
from klimis.pages.shop import Shop
from klimis.pages.visitor import VisitorContext
from klimis.pages.wait_estimates import BookedTime, QueueState, Ticket, estimate_waits
from klimis.queue.models import TicketStatus
from klimis.staff.models import Staff

# Twice the interval at which a phone's syncs are recorded.
MAX_SYNC_AGE = timedelta(minutes=10)
# From this time of day, the customer of an earlier date's ticket is taken to have left.
CARRY_OVER_DURATION = timedelta(hours=6)
BOOKING_HORIZON = timedelta(days=1)
# With this many tickets ahead, a customer is unlikely to be called within the next minute.
DISTANT_TICKET_COUNT = 10

TICKETS_QUERY = text(
    "SELECT * FROM list_public_tickets() ORDER BY business_date, created_at, number"
)
BOOKINGS_QUERY = text("SELECT * FROM list_public_bookings(:start, :end) ORDER BY starts_at")


class PublicTicket(Ticket):
    business_date: date
    number: int
    called_at: datetime | None
    is_own: bool


@dataclass(frozen=True)
class PublicQueue:
    tickets: list[PublicTicket]
    own_ticket: PublicTicket | None
    # False if the branch's devices may hold changes that the server lacks. No wait is known then.
    is_current: bool
    wait_minutes: dict[UUID, int]
    next_wait_minutes: int | None

    def filter_tickets(self, status: TicketStatus) -> list[PublicTicket]:
        return [ticket for ticket in self.tickets if ticket.status is status]

    @cached_property
    def waiting(self) -> list[PublicTicket]:
        """In the order in which they are expected to start."""
        tickets = self.filter_tickets(TicketStatus.WAITING)
        return sorted(tickets, key=lambda ticket: self.wait_minutes.get(ticket.id, 0))

    @property
    def waiting_ids(self) -> list[UUID]:
        return [ticket.id for ticket in self.waiting]

    @property
    def called(self) -> list[PublicTicket]:
        """The latest call first."""
        tickets = self.filter_tickets(TicketStatus.CALLED)
        return sorted(tickets, key=attrgetter("called_at"), reverse=True)

    @property
    def in_service(self) -> list[PublicTicket]:
        return self.filter_tickets(TicketStatus.IN_SERVICE)

    @property
    def is_own_turn_distant(self) -> bool:
        ticket = self.own_ticket
        if ticket is None or ticket.id not in self.waiting_ids:
            return False
        return self.count_tickets_ahead(ticket) >= DISTANT_TICKET_COUNT

    def count_tickets_ahead(self, ticket: PublicTicket) -> int:
        """If `ticket` names a barber, leave out those who wait for another one."""
        earlier_tickets = self.waiting[: self.waiting_ids.index(ticket.id)]
        return sum(
            ticket.barber_id is None or earlier.barber_id in (None, ticket.barber_id)
            for earlier in earlier_tickets
        )


def list_off_duty_barber_ids(context: VisitorContext, shop: Shop) -> list[UUID]:
    weekday = (shop.schedule.find_opening_date(shop.now) or shop.today).isoweekday()
    time_off_ids = set(context.session.scalars(select(func.list_staff_on_time_off(shop.now))))
    barbers = context.session.execute(select(Staff.id, Staff.days_off))
    return [each.id for each in barbers if weekday in each.days_off or each.id in time_off_ids]


def load_queue_state(
    context: VisitorContext, shop: Shop, tickets: list[PublicTicket]
) -> QueueState:
    window = {"start": shop.now - BOOKING_HORIZON, "end": shop.now + BOOKING_HORIZON}
    bookings = context.session.execute(BOOKINGS_QUERY, window)
    services = context.session.execute(select(Service.id, Service.duration_min))
    return QueueState(
        tickets=tickets,
        bookings=[BookedTime.model_validate(row) for row in bookings],
        service_minutes={service.id: service.duration_min for service in services},
        barber_ids=list(shop.barber_names),
        clocked_in_barber_ids=list_clocked_in_barbers(context, branch_id=shop.branch.id),
        off_duty_barber_ids=list_off_duty_barber_ids(context, shop),
        now=shop.now,
    )


def load_queue(context: VisitorContext, shop: Shop) -> PublicQueue:
    all_tickets = list(map(PublicTicket.model_validate, context.session.execute(TICKETS_QUERY)))
    own_ticket = next((ticket for ticket in all_tickets if ticket.is_own), None)
    first_date = shop.localize_time(shop.now - CARRY_OVER_DURATION).date()
    tickets = [ticket for ticket in all_tickets if ticket.business_date >= first_date]

    synced_at = context.session.scalar(select(func.get_public_sync_time()))
    if synced_at is None or shop.now - synced_at > MAX_SYNC_AGE:
        return PublicQueue(
            tickets, own_ticket, is_current=False, wait_minutes={}, next_wait_minutes=None
        )
    estimates = estimate_waits(load_queue_state(context, shop, tickets))
    return PublicQueue(tickets, own_ticket, is_current=True, **estimates._asdict())
