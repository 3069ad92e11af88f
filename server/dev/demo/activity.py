"""Events for the activity log that the random days do not produce."""

from datetime import datetime, timedelta

from sqlalchemy import func, select

from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import BranchTeam, DemoShop
from dev.demo.times import subtract_within_day
from klimis.activity.models import IS_FLAG_OPEN, ActivityFlag
from klimis.activity.schemas import FlagDismissal
from klimis.activity.service import dismiss_flags
from klimis.catalog.schemas import ServiceUpdate
from klimis.catalog.service import update_service
from klimis.queue.models import TicketStatus
from klimis.queue.schemas import QueueTicketCreate, QueueTicketUpdate
from klimis.queue.service import create_ticket, update_ticket
from klimis.shifts.models import Shift, ShiftStatus
from klimis.staff.last_sync import record_staff_sync


def serve_without_sale(shop: DemoShop, team: BranchTeam, finished_at: datetime) -> None:
    values = QueueTicketCreate(
        branch_id=team.branch.id,
        barber_id=team.barbers[-1].id,
        service_ids=[shop.services[0].id],
        starts_now=True,
    )
    started_at = subtract_within_day(finished_at, team.branch, minutes=30)
    with impersonate_staff(shop.session, team.cashier, started_at) as context:
        ticket, _ = create_ticket(context, values=values)
    with impersonate_staff(shop.session, team.cashier, finished_at) as context:
        change = QueueTicketUpdate(status=TicketStatus.DONE, reason="Free redo")
        update_ticket(context, ticket_id=ticket.id, values=change)


def raise_product_price(shop: DemoShop, changed_at: datetime) -> None:
    product = shop.products[-1]
    with impersonate_staff(shop.session, shop.admin, changed_at) as context:
        values = ServiceUpdate(price=product.price + 5_000)
        update_service(context, service_id=product.id, values=values)


def dismiss_old_flags(shop: DemoShop, now: datetime) -> None:
    """Leave only the flags of the open shifts, as an owner who checks every evening would."""
    first_opening = select(func.min(Shift.opened_at)).where(Shift.status == ShiftStatus.OPEN)
    query = select(ActivityFlag.id).where(
        IS_FLAG_OPEN, ActivityFlag.created_at < first_opening.scalar_subquery()
    )
    with impersonate_staff(shop.session, shop.admin, now) as context:
        for flag_id in context.session.scalars(query).all():
            dismiss_flags(context, values=FlagDismissal(ids=[flag_id]))


def fill_activity(shop: DemoShop, team: BranchTeam, now: datetime) -> None:
    serve_without_sale(shop, team, subtract_within_day(now, team.branch, minutes=50))
    raise_product_price(shop, now)
    dismiss_old_flags(shop, now)
    last_sync_time = now - timedelta(minutes=40)
    with impersonate_staff(shop.session, shop.teams[-1].cashier, last_sync_time) as context:
        record_staff_sync(context)
