"""Loads every row that a sale refers to, in two statements."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import lazyload

from klimis.branches.models import Branch
from klimis.business.models import Business
from klimis.clock import MAX_OFFLINE_DURATION, get_current_time
from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.reviews.models import Review
from klimis.services.models import Service, ServicePrice
from klimis.shifts.errors import ShiftNotFoundError
from klimis.shifts.models import Shift
from klimis.staff.models import Staff
from klimis.transactions.schemas import TransactionCreate
from klimis.vouchers.models import Voucher


@dataclass(frozen=True)
class SaleReferences:
    """Archived, deleted and deactivated rows are included. Unknown ids are absent or None."""

    business: Business
    branch: Branch
    shift: Shift
    customer: Customer | None
    voucher: Voucher | None
    review: Review | None
    barbers: dict[UUID, Staff]
    services: dict[UUID, Service]
    # By service id: the prices in this branch that a device may still have cached.
    accepted_prices: dict[UUID, set[int]]


# One row per barber. Row-level security confines each table to the caller's business.
REFERENCES_QUERY = (
    select(Shift, Business, Branch, Customer, Voucher, Review, Staff)
    .select_from(Shift)
    .join(Business, Business.id == Shift.business_id)
    .join(Branch, Branch.id == Shift.branch_id)
    .outerjoin(Customer, Customer.id == bindparam("customer_id"))
    .outerjoin(Voucher, Voucher.id == bindparam("voucher_id"))
    .outerjoin(Review, Review.client_id == bindparam("client_id"))
    .outerjoin(Staff, Staff.id == any_(bindparam("barber_ids", type_=ARRAY(Uuid))))
    .where(Shift.id == bindparam("shift_id"))
)

RECENT_PRICES_QUERY = select(func.array_agg(ServicePrice.price)).where(
    ServicePrice.service_id == Service.id,
    or_(ServicePrice.branch_id.is_(None), ServicePrice.branch_id == bindparam("branch_id")),
    or_(ServicePrice.replaced_at.is_(None), ServicePrice.replaced_at >= bindparam("cutoff_time")),
)

SERVICES_QUERY = (
    select(Service, RECENT_PRICES_QUERY.scalar_subquery())
    .where(Service.id == any_(bindparam("service_ids", type_=ARRAY(Uuid))))
    .options(lazyload(Service.branch_prices))
)


def list_barber_ids(values: TransactionCreate) -> list[UUID]:
    barber_ids = [values.tip_barber_id, *(line.barber_id for line in values.lines)]
    return [barber_id for barber_id in barber_ids if barber_id]


def load_references(context: RequestContext, values: TransactionCreate) -> SaleReferences:
    rows = context.session.execute(
        REFERENCES_QUERY,
        {
            "shift_id": values.shift_id,
            "client_id": values.client_id,
            "customer_id": values.customer_id,
            "voucher_id": values.voucher_id,
            "barber_ids": list_barber_ids(values),
        },
    ).all()
    if not rows:
        raise ShiftNotFoundError
    shift, business, branch, customer, voucher, review, _ = rows[0]

    service_rows = context.session.execute(
        SERVICES_QUERY,
        {
            "service_ids": [line.service_id for line in values.lines],
            "branch_id": branch.id,
            "cutoff_time": get_current_time() - MAX_OFFLINE_DURATION,
        },
    ).all()
    return SaleReferences(
        business=business,
        branch=branch,
        shift=shift,
        customer=customer,
        voucher=voucher,
        review=review,
        barbers={row.Staff.id: row.Staff for row in rows if row.Staff},
        services={service.id: service for service, _ in service_rows},
        accepted_prices={
            service.id: {service.price, *(recent_prices or [])}
            for service, recent_prices in service_rows
        },
    )
