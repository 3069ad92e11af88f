from datetime import datetime, timedelta

from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import BranchTeam, DemoShop
from klimis.queue.models import TicketStatus
from klimis.queue.schemas import QueueTicketCreate, QueueTicketUpdate
from klimis.queue.service import create_ticket, update_ticket

# The minutes since each ticket's last change, and the statuses that it has moved through.
TICKETS = (
    (24, (TicketStatus.CALLED, TicketStatus.IN_SERVICE)),
    (8, (TicketStatus.CALLED, TicketStatus.IN_SERVICE)),
    (3, (TicketStatus.CALLED,)),
    (2, ()),
    (1, ()),
)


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
        changed_at = now - timedelta(minutes=age_minutes)
        with impersonate_staff(shop.session, team.cashier, changed_at) as context:
            ticket, _ = create_ticket(context, values=values)
            for status in statuses:
                update_ticket(context, ticket_id=ticket.id, values=QueueTicketUpdate(status=status))
