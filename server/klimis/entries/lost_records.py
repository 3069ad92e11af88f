"""Finds a substitute for an item, a person or a branch that a restore from a backup has lost.

The substitute is the record of the same name, which an Admin may have added again. If there is
none, it is created archived or deactivated, so that no device offers it.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select

from klimis.branches.models import Branch
from klimis.branches.schemas import BranchCreate
from klimis.branches.service import create_branch
from klimis.business.models import Restore
from klimis.catalog.models import Service, ServiceType
from klimis.catalog.prices import record_base_prices
from klimis.catalog.service import save_service
from klimis.checkout.schemas import TransactionLineCreate
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.reviews.models import Review
from klimis.roles import Role
from klimis.staff.models import Staff
from klimis.text import normalize_name

NamedT = TypeVar("NamedT", Branch, Staff)


def find_backup_time(context: RequestContext) -> datetime | None:
    """Return None if the business has never been restored."""
    return context.session.scalar(select(func.min(Restore.backup_at)))


def filter_lost_ids(context: RequestContext, record_ids: set[UUID]) -> set[UUID]:
    """Without a restore, an unknown id is an error of the client, and has no substitute."""
    if find_backup_time(context) is None:
        return set()
    for model in (Branch, Service, Staff):
        record_ids = record_ids - set(
            context.session.scalars(select(model.id).where(model.id.in_(record_ids)))
        )
    return record_ids


def get_lost_name(context: RequestContext, record_id: UUID) -> str:
    """A cash movement's review, or one from a 1.0 phone, lacks the name that another may hold."""
    name = Review.lost_names[str(record_id)].astext
    query = select(name).where(name.is_not(None)).order_by(Review.created_at).limit(1)
    return context.session.scalar(query) or f"#{record_id.hex[:8].upper()}"


def find_by_name(context: RequestContext, model: type[NamedT], name: str) -> NamedT | None:
    """A record that the backup holds is another one, although it has the same name."""
    query = select(model).where(model.created_at > find_backup_time(context))
    records: Sequence[NamedT] = context.session.scalars(query.order_by(model.created_at)).all()
    return next((row for row in records if normalize_name(row.name) == normalize_name(name)), None)


def require_creation_permission(context: RequestContext) -> None:
    """Only an Admin can create a substitute. To anyone else, the record is unknown."""
    if not context.caller.is_admin:
        raise NotFoundError


def get_substitute_branch(context: RequestContext, *, name: str) -> Branch:
    if branch := find_by_name(context, Branch, name):
        return branch
    require_creation_permission(context)
    time_zone = context.session.scalar(select(Branch.time_zone).order_by(Branch.created_at))
    branch, _ = create_branch(context, values=BranchCreate(name=name, time_zone=time_zone))
    branch.archived = True
    return branch


def get_substitute_staff(
    context: RequestContext, *, name: str, role: Role, branch_id: UUID
) -> Staff:
    if staff := find_by_name(context, Staff, name):
        return staff
    require_creation_permission(context)
    staff = Staff(
        business_id=context.business_id,
        name=name,
        role=role,
        branch_ids=[branch_id],
        performs_services=True,
        active=False,
    )
    context.session.add(staff)
    context.session.flush()
    return staff


def get_substitute_barber(context: RequestContext, review: Review, lost_id: UUID) -> Staff:
    name = get_lost_name(context, lost_id)
    return get_substitute_staff(context, name=name, role=Role.BARBER, branch_id=review.branch_id)


def get_substitute_service(context: RequestContext, line: TransactionLineCreate) -> Service:
    name = get_lost_name(context, line.service_id)
    query = select(Service).filter_by(normalized_name=normalize_name(name), deleted=False)
    if service := context.session.scalar(query.order_by(Service.archived)):
        return service
    service = Service(
        business_id=context.business_id,
        name=name,
        type=ServiceType.SERVICE if line.barber_id else ServiceType.PRODUCT,
        price=line.unit_price,
        duration_min=0,
        commission_pct=0,
        archived=True,
    )
    save_service(context, service)
    record_base_prices(context, prices={service.id: service.price})
    return service
