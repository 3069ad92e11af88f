from datetime import date
from uuid import UUID

from sqlalchemy import select

from klimis.branches.models import Branch
from klimis.clock import get_business_date, get_current_time
from klimis.database.context import RequestContext


def list_branch_dates(context: RequestContext) -> dict[UUID, date]:
    """Map the id of each of the caller's branches to today's date in that branch."""
    query = select(Branch.id, Branch.time_zone)
    if not context.caller.is_admin:
        query = query.where(Branch.id.in_(context.caller.branch_ids))
    now = get_current_time()
    return {row.id: get_business_date(now, row.time_zone) for row in context.session.execute(query)}
