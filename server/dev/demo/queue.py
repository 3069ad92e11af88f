from datetime import datetime

from dev.demo.catalog import FIRST_NAMES
from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import BranchTeam, DemoShop
from dev.demo.times import subtract_within_day
from klimis.checkout.schemas import TransactionCreate
from klimis.queue.models import TicketStatus
from klimis.queue.schemas import QueueTicketCreate, QueueTicketUpdate
from klimis.queue.service import create_ticket, update_ticket

VISIT_MINUTES = 35
# The minutes since each ticket's arrival, and since each of its status changes.
TICKETS: tuple[tuple[int, dict[TicketStatus, int]], ...] = (
    (33, {TicketStatus.CALLED: 25, TicketStatus.IN_SERVICE: 24}),
    (20, {TicketStatus.CALLED: 10, TicketStatus.IN_SERVICE: 8}),
    (12, {TicketStatus.CALLED: 1}),
    (5, {}),
    (1, {}),
)


def add_sale_ticket(
    shop: DemoShop, team: BranchTeam, sale: TransactionCreate, sold_at: datetime
) -> None:
    """Create a ticket that recording `sale` marks as done."""
    customer_names = {customer.id: customer.name for customer in shop.customers}
    walk_in_name = shop.random.choice(FIRST_NAMES.split())
    values = QueueTicketCreate(
        branch_id=team.branch.id,
        name=customer_names[sale.customer_id] if sale.customer_id else walk_in_name,
        customer_id=sale.customer_id,
        barber_id=sale.lines[0].barber_id,
        service_ids=[sale.lines[0].service_id],
    )
    arrived_at = subtract_within_day(sold_at, team.branch, minutes=VISIT_MINUTES)
    with impersonate_staff(shop.session, team.cashier, arrived_at) as context:
        ticket, _ = create_ticket(context, values=values)
    sale.queue_ticket_ids = [ticket.id]


def fill_queue(shop: DemoShop, team: BranchTeam, now: datetime) -> None:
    for index, (age_minutes, statuses) in enumerate(TICKETS):
        customer = shop.customers[index]
        values = QueueTicketCreate(
            branch_id=team.branch.id,
            name=customer.name,
            customer_id=customer.id,
            barber_id=team.barbers[index].id if statuses else None,
            service_ids=[shop.services[index % 2].id],
        )
        arrived_at = subtract_within_day(now, team.branch, minutes=age_minutes)
        with impersonate_staff(shop.session, team.cashier, arrived_at) as context:
            ticket, _ = create_ticket(context, values=values)
        for status, status_age_minutes in statuses.items():
            changed_at = subtract_within_day(now, team.branch, minutes=status_age_minutes)
            with impersonate_staff(shop.session, team.cashier, changed_at) as context:
                update_ticket(context, ticket_id=ticket.id, values=QueueTicketUpdate(status=status))
