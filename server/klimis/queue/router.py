from uuid import UUID

from fastapi import APIRouter, Response, status

from klimis.http.dependencies import ADMIN_OR_CASHIER, ANY_ROLE, Database
from klimis.pagination import Page, PageQuery
from klimis.queue import service
from klimis.queue.models import QueueTicket
from klimis.queue.schemas import QueueTicketCreate, QueueTicketRead, QueueTicketUpdate

router = APIRouter(prefix="/queue", tags=["queue"])


@router.get("")
def list_queue_tickets(branch: UUID, page: PageQuery, database: Database) -> Page[QueueTicketRead]:
    with database.begin_read(ANY_ROLE) as context:
        return service.list_tickets(context, branch_id=branch, page=page)


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    responses={status.HTTP_200_OK: {"model": QueueTicketRead, "description": "A repeated id"}},
)
def create_queue_ticket(
    body: QueueTicketCreate, database: Database, response: Response
) -> QueueTicketRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify=False) as context:
        if existing_ticket := context.find_record(QueueTicket, body.id):
            response.status_code = status.HTTP_200_OK
            return QueueTicketRead.model_validate(existing_ticket)
        return QueueTicketRead.model_validate(service.create_ticket(context, values=body))


@router.patch("/{ticket_id}")
def update_queue_ticket(
    ticket_id: UUID, body: QueueTicketUpdate, database: Database
) -> QueueTicketRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify=False) as context:
        ticket = service.update_ticket(context, ticket_id=ticket_id, changes=body)
        return QueueTicketRead.model_validate(ticket)
