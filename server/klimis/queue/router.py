from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database, RequestLanguage
from klimis.localization import translate_message
from klimis.pagination import Page, PageQuery
from klimis.queue import changes, haircut_notes, service
from klimis.queue.schemas import (
    HaircutNoteList,
    HaircutNoteRead,
    HaircutNoteUpdate,
    QueueTicketChange,
    QueueTicketCreate,
    QueueTicketRead,
    QueueTicketUpdate,
)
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
    body: QueueTicketCreate, database: Database, language: RequestLanguage, response: Response
) -> QueueTicketRead:
    body.name = body.name or translate_message(language, "ticket_default_name")
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        ticket, is_created = service.create_ticket(context, values=body)
        response.status_code = get_creation_status(is_created)
        return QueueTicketRead.model_validate(ticket)


@router.patch("/{ticket_id}")
def update_queue_ticket(
    ticket_id: UUID, body: QueueTicketUpdate, database: Database
) -> QueueTicketRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        ticket = service.update_ticket(context, ticket_id=ticket_id, values=body)
        return QueueTicketRead.model_validate(ticket)


@router.post("/{ticket_id}/changes")
def change_queue_ticket(
    ticket_id: UUID, body: QueueTicketChange, database: Database
) -> QueueTicketRead:
    """Apply an outbox entry once. 409 means that another device has overtaken it."""
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        ticket = changes.apply_change(context, ticket_id=ticket_id, change=body)
        return QueueTicketRead.model_validate(ticket)


@router.get("/notes")
def list_haircut_notes(database: Database) -> HaircutNoteList:
    """Return the notes on the caller's own tickets, if the business shares notes with barbers."""
    with database.begin_read(ANY_ROLE) as context:
        return HaircutNoteList(items=haircut_notes.list_own_notes(context))


@router.put("/{ticket_id}/note")
def update_haircut_note(
    ticket_id: UUID, body: HaircutNoteUpdate, database: Database
) -> HaircutNoteRead:
    with database.begin_write(ANY_ROLE, notify_everybody=False) as context:
        return haircut_notes.update_own_note(context, ticket_id=ticket_id, notes=body.notes)
