"""A customer's visits, newest first."""

from uuid import UUID

from sqlalchemy import text

from klimis.customers.service import get_customer
from klimis.database.context import RequestContext
from klimis.pagination import Page, PageRequest, decode_cursor, encode_cursor
from klimis.transactions.models import Transaction
from klimis.transactions.schemas import VisitRead

VISIT_SORT_COLUMNS = (Transaction.created_at, Transaction.id)
# PostgreSQL does not inline a SECURITY DEFINER function, so the function applies the cursor.
VISITS_QUERY = text("""
    SELECT * FROM get_visit_history(:customer_id, :before_created_at, :before_id, :row_limit)
""")


def list_visits(
    context: RequestContext, *, customer_id: UUID, page: PageRequest
) -> Page[VisitRead]:
    """Return paid sales of every branch and day, also those that the caller's row policy hides."""
    customer = get_customer(context, customer_id=customer_id)
    before_created_at, before_id = (
        decode_cursor(page.cursor, VISIT_SORT_COLUMNS) if page.cursor else (None, None)
    )
    rows = context.session.execute(
        VISITS_QUERY,
        {
            "customer_id": customer.id,
            "before_created_at": before_created_at,
            "before_id": before_id,
            "row_limit": page.limit + 1,
        },
    ).all()

    visits = [VisitRead.model_validate(row) for row in rows[: page.limit]]
    has_more = len(rows) > page.limit
    next_cursor = encode_cursor(visits[-1], VISIT_SORT_COLUMNS) if has_more else None
    return Page(items=visits, next_cursor=next_cursor)
