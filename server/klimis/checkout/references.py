"""Loads every row that a sale refers to."""

from dataclasses import dataclass
from uuid import UUID

from klimis.branches.models import Branch
from klimis.catalog.models import Service
from klimis.catalog.price_history import PriceHistory, load_price_histories
from klimis.checkout.schemas import TransactionCreate
from klimis.customers.lookup import resolve_customer
from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift
from klimis.shifts.service import get_shift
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

    branch: Branch
    shift: Shift
    seller: Seller
    customer: Customer | None
    voucher: Voucher | None
    barbers: dict[UUID, Staff]
    services: dict[UUID, Service]
    price_histories: dict[UUID, PriceHistory]


def load_references(
    context: RequestContext, values: TransactionCreate, seller: Seller
) -> SaleReferences:
    shift = get_shift(context, shift_id=values.shift_id)
    return SaleReferences(
        branch=context.get_record(Branch, shift.branch_id),
        shift=shift,
        seller=seller,
        customer=resolve_customer(context, values.customer_id) if values.customer_id else None,
        voucher=context.find_record(Voucher, values.voucher_id) if values.voucher_id else None,
        barbers=context.find_records(Staff, values.barber_ids),
        services=context.find_records(Service, values.service_ids),
        price_histories=load_price_histories(
            context, service_ids=values.service_ids, branch_id=shift.branch_id
        ),
    )
