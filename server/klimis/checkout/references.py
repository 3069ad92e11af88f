"""Loads every row that a sale refers to."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import lazyload, load_only

from klimis.branches.models import Branch
from klimis.business.models import Business
from klimis.catalog.models import Service, ServicePrice
from klimis.catalog.price_history import PriceHistory
from klimis.checkout.schemas import TransactionCreate
from klimis.customers.lookup import resolve_customer
from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.database.history import LAST_REPLACED_AT
from klimis.shifts.errors import ShiftNotFoundError
from klimis.shifts.models import Shift
from klimis.staff.models import Staff
from klimis.vouchers.models import Voucher


@dataclass(frozen=True)
class Seller:
    """Who made a sale. In a shared shift, that need not be the person who opened it."""

    id: UUID
    name: str


@dataclass(frozen=True)
class SaleReferences:
    """Archived, deleted and deactivated rows are included. Unknown ids are absent or None."""

    business: Business
    branch: Branch
    shift: Shift
    seller: Seller
    customer: Customer | None
    voucher: Voucher | None
    barbers: dict[UUID, Staff]
    services: dict[UUID, Service]
    price_histories: dict[UUID, PriceHistory]
    # The business's latest change of any name, rate or rule that has a history.
    terms_changed_at: datetime | None


SHIFT_QUERY = (
    select(Shift, Branch, Business, LAST_REPLACED_AT)
    .join(Branch, Branch.id == Shift.branch_id)
    .join(Business, Business.id == Shift.business_id)
    .where(Shift.id == bindparam("shift_id"))
    .options(
        load_only(Branch.code, Branch.time_zone),
        load_only(Business.points_per_amount, Business.point_value),
    )
)
# Every service has at least its base price.
SERVICE_PRICES_QUERY = (
    select(Service, ServicePrice)
    .join(ServicePrice, ServicePrice.service_id == Service.id)
    .where(
        Service.id.in_(bindparam("service_ids")),
        or_(ServicePrice.branch_id.is_(None), ServicePrice.branch_id == bindparam("branch_id")),
    )
    .options(lazyload(Service.price_overrides))
)


def load_references(
    context: RequestContext, values: TransactionCreate, seller: Seller
) -> SaleReferences:
    shift_row = context.session.execute(SHIFT_QUERY, {"shift_id": values.shift_id}).one_or_none()
    if shift_row is None:
        raise ShiftNotFoundError
    shift, branch, business, terms_changed_at = shift_row

    services, price_histories = load_priced_services(context, values.service_ids, branch)
    return SaleReferences(
        business=business,
        branch=branch,
        shift=shift,
        seller=seller,
        customer=resolve_customer(context, values.customer_id) if values.customer_id else None,
        voucher=context.find_record(Voucher, values.voucher_id) if values.voucher_id else None,
        barbers=context.find_records(Staff, values.barber_ids),
        services=services,
        price_histories=price_histories,
        terms_changed_at=terms_changed_at,
    )


def load_priced_services(
    context: RequestContext, service_ids: Collection[UUID], branch: Branch
) -> tuple[dict[UUID, Service], dict[UUID, PriceHistory]]:
    parameters = {"service_ids": list(service_ids), "branch_id": branch.id}
    services = {}
    histories = {service_id: PriceHistory([]) for service_id in service_ids}
    for service, price in context.session.execute(SERVICE_PRICES_QUERY, parameters):
        services[service.id] = service
        histories[service.id].rows.append(price)
    return services, histories
