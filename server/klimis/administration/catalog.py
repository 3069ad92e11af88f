from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from klimis.catalog.models import Service
from klimis.catalog.service import get_service
from klimis.database.context import RequestContext
from klimis.transactions.models import TransactionLine


def find_last_sale_date(context: RequestContext, service: Service) -> date | None:
    """Read one index entry. For EXISTS, the planner can choose to scan the table instead."""
    query = select(func.max(TransactionLine.business_date)).where(
        TransactionLine.service_id == service.id
    )
    return context.session.scalar(query)


def delete_service(context: RequestContext, *, service_id: UUID) -> Service:
    """Archive the service if it appears in a sale. Otherwise, leave a tombstone."""
    service = get_service(context, service_id=service_id)
    service.archived = find_last_sale_date(context, service) is not None
    service.deleted = not service.archived
    if service.deleted:
        service.picture_id = None
    context.session.flush()
    return service
