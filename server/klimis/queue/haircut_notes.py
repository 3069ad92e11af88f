"""The haircut notes of a barber's own tickets.

Row-level security hides every customer from a barber. Two SQL functions expose the note alone,
and check the owner's permission and the ticket's barber themselves.
"""

from uuid import UUID

from sqlalchemy import func, select

from klimis.database.context import RequestContext
from klimis.errors import ForbiddenError
from klimis.queue.models import QueueTicket
from klimis.queue.schemas import HaircutNoteRead


def list_own_notes(context: RequestContext) -> list[HaircutNoteRead]:
    notes = func.list_own_haircut_notes().table_valued("ticket_id", "notes")
    return [HaircutNoteRead.model_validate(row) for row in context.session.execute(select(notes))]


def update_own_note(context: RequestContext, *, ticket_id: UUID, notes: str) -> HaircutNoteRead:
    ticket = context.get_record(QueueTicket, ticket_id)
    if not context.session.scalar(select(func.update_own_haircut_note(ticket.id, notes))):
        raise ForbiddenError
    return HaircutNoteRead(ticket_id=ticket.id, notes=notes)
