from datetime import datetime
from uuid import UUID

from sqlalchemy import text

from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.schemas import ApiModel


class LastClosingRead(ApiModel):
    left_cash: int
    closed_at: datetime
    cashier_name: str


def find_last_closing(context: RequestContext, *, branch_id: UUID) -> LastClosingRead | None:
    """Return the closing from which the caller's opening starts, even if it is a colleague's."""
    context.caller.require_branch(context.get_record(Branch, branch_id).id)
    query = text("SELECT * FROM find_last_closing(:branch_id)")
    row = context.session.execute(query, {"branch_id": branch_id}).one_or_none()
    return LastClosingRead.model_validate(row) if row else None
