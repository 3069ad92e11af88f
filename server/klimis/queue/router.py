from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.queue import service
from klimis.queue.schemas import QueueTicketCreate, QueueTicketRead, QueueTicketUpdate
from klimis.roles import ADMIN_OR_CASHIER, ANY_ROLE

router = APIRouter(prefix="/queue", tags=["queue"])


@router.get("")
def list_queue_tickets(branch: UUID, page: PageQuery, database: Database) -> Page[QueueTicketRead]:
    with database.begin_read(ANY_ROLE) as context:
        return service.list_tickets(context, branch_id=branch, page=page)


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(QueueTicketRead)
)
def create_queue_ticket(
    body: QueueTicketCreate, database: Database, response: Response
) -> QueueTicketRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify=False) as context:
        ticket, is_created = service.create_ticket(context, values=body)
        response.status_code = get_creation_status(is_created)
        return QueueTicketRead.model_validate(ticket)


@router.patch("/{ticket_id}")
def update_queue_ticket(
    ticket_id: UUID, body: QueueTicketUpdate, database: Database
) -> QueueTicketRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify=False) as context:
        ticket = service.update_ticket(context, ticket_id=ticket_id, values=body)
        return QueueTicketRead.model_validate(ticket)
