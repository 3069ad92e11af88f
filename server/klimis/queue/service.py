from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, literal, or_, select
from sqlalchemy.exc import IntegrityError

from klimis.branches.lookup import get_active_branch
from klimis.branches.models import Branch
from klimis.catalog.models import Service
from klimis.clock import get_business_date, get_current_time, resolve_device_time
from klimis.customers.lookup import follow_merges, resolve_customer
from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.errors import BranchForbiddenError
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.queue.errors import TicketBarberUnavailableError, TicketFinishedError
from klimis.queue.models import IS_ACTIVE, QueueTicket, TicketStatus
from klimis.queue.schemas import QueueTicketCreate, QueueTicketRead, QueueTicketUpdate
from klimis.queue.transitions import ACTIVE_STATUSES, apply_transition
from klimis.roles import Role
from klimis.staff.models import Staff


def list_tickets(
    context: RequestContext, *, branch_id: UUID, page: PageRequest
) -> Page[QueueTicketRead]:
    """Return today's tickets and the active ones of earlier dates, in order of arrival."""
    branch = get_active_branch(context, branch_id=branch_id)
    today = get_business_date(get_current_time(), branch.time_zone)
    query = select(QueueTicket).where(
        QueueTicket.branch_id == branch.id, or_(QueueTicket.business_date == today, IS_ACTIVE)
    )
    return fetch_page(
        context.session,
        query,
        page=page,
        schema=QueueTicketRead,
        sort_columns=[QueueTicket.business_date, QueueTicket.number],
    )


def require_available_barber(context: RequestContext, *, barber_id: UUID, branch_id: UUID) -> None:
    barber = context.get_record(Staff, barber_id)
    has_branch = barber.role is Role.ADMIN or branch_id in barber.branch_ids
    if not (barber.active and barber.performs_services and has_branch):
        raise TicketBarberUnavailableError(barber_name=barber.name)


def require_known_services(context: RequestContext, *, service_ids: list[UUID]) -> None:
    for service_id in service_ids:
        context.get_record(Service, service_id)


def require_active_ticket(ticket: QueueTicket) -> None:
    if ticket.status not in ACTIVE_STATUSES:
        raise TicketFinishedError(number=ticket.number)


def resolve_customer_id(context: RequestContext, *, customer_id: UUID | None) -> UUID | None:
    if customer_id is None:
        return None
    return follow_merges(context, context.get_record(Customer, customer_id)).id


def choose_number(
    context: RequestContext, *, values: QueueTicketCreate, business_date: date
) -> int:
    """The business's write lock keeps two requests from choosing the same number."""
    query = select(QueueTicket.number).where(
        QueueTicket.branch_id == values.branch_id, QueueTicket.business_date == business_date
    )
    taken_numbers = set(context.session.scalars(query))
    if values.number and values.number not in taken_numbers:
        return values.number
    # Taking a number that the device has issued would renumber each of its later tickets too.
    return max([*taken_numbers, values.last_issued_number or 0]) + 1


def require_valid_references(context: RequestContext, values: QueueTicketCreate) -> None:
    if values.barber_id:
        require_available_barber(context, barber_id=values.barber_id, branch_id=values.branch_id)
    require_known_services(context, service_ids=values.service_ids)
    if values.customer_id:
        context.get_record(Customer, values.customer_id)


def build_ticket(
    context: RequestContext, *, values: QueueTicketCreate, branch: Branch
) -> QueueTicket:
    """Omit a barber, service or customer that does not exist, such as one that a restore lost."""
    created_at = resolve_device_time(values.created_at)
    business_date = get_business_date(created_at, branch.time_zone)
    barber = context.find_record(Staff, values.barber_id) if values.barber_id else None
    customer = resolve_customer(context, values.customer_id) if values.customer_id else None
    services = context.find_records(Service, values.service_ids)
    return QueueTicket(
        business_id=context.business_id,
        id=values.id,
        branch_id=branch.id,
        business_date=business_date,
        number=choose_number(context, values=values, business_date=business_date),
        name=values.name,
        customer_id=customer.id if customer else None,
        barber_id=barber.id if barber else None,
        service_ids=[service_id for service_id in values.service_ids if service_id in services],
        status=TicketStatus.WAITING,
        created_at=created_at,
        public_token=values.public_token,
    )


def is_ticket_paid(context: RequestContext, ticket: QueueTicket) -> bool:
    payments = func.list_ticket_payments(ticket.branch_id, literal([ticket.id], ARRAY(Uuid)))
    return context.session.execute(select(payments)).first() is not None


def create_ticket(
    context: RequestContext, *, values: QueueTicketCreate
) -> tuple[QueueTicket, bool]:
    """Return the ticket with `values.id`, and whether this call created it."""
    if stored_ticket := context.find_record(QueueTicket, values.id):
        return stored_ticket, False

    branch = get_active_branch(context, branch_id=values.branch_id)
    is_already_issued = values.created_at is not None
    if not is_already_issued:
        require_valid_references(context, values)

    ticket = build_ticket(context, values=values, branch=branch)
    if values.starts_now:
        apply_transition(ticket, TicketStatus.CALLED, ticket.created_at)
        apply_transition(ticket, TicketStatus.IN_SERVICE, ticket.created_at)
    # After a restore, another device can resend the ticket's sale first.
    if is_already_issued and is_ticket_paid(context, ticket):
        ticket.apply_changes({"status": TicketStatus.DONE, "finished_at": get_current_time()})
    context.session.add(ticket)
    try:
        context.session.flush()
    except IntegrityError as error:  # `values.id` is a ticket of a branch that the caller lacks.
        raise BranchForbiddenError from error
    return ticket, True


def assign_barber(context: RequestContext, *, ticket: QueueTicket, barber_id: UUID | None) -> None:
    if barber_id:
        require_available_barber(context, barber_id=barber_id, branch_id=ticket.branch_id)
    ticket.barber_id = barber_id


def update_ticket(
    context: RequestContext, *, ticket_id: UUID, values: QueueTicketUpdate
) -> QueueTicket:
    ticket = context.get_record(QueueTicket, ticket_id)
    if values.model_fields_set - {"status", "reason"}:
        require_active_ticket(ticket)
    if "name" in values.model_fields_set:
        ticket.name = values.name
    if "customer_id" in values.model_fields_set:
        ticket.customer_id = resolve_customer_id(context, customer_id=values.customer_id)
    if "service_ids" in values.model_fields_set:
        require_known_services(context, service_ids=values.service_ids)
        ticket.service_ids = values.service_ids
    if "barber_id" in values.model_fields_set:
        assign_barber(context, ticket=ticket, barber_id=values.barber_id)
    if "status" in values.model_fields_set:
        apply_transition(ticket, values.status)
        ticket.finish_reason = values.reason
    context.session.flush()
    return ticket
