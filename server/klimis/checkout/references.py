"""Loads every row that a sale refers to."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from klimis.branches.models import Branch
from klimis.business.models import Business
from klimis.catalog.models import Service, ServicePrice
from klimis.catalog.prices import list_recent_prices
from klimis.checkout.schemas import TransactionCreate
from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift
from klimis.shifts.service import get_shift
from klimis.staff.models import Staff
from klimis.vouchers.models import Voucher


@dataclass(frozen=True)
class SaleReferences:
    """Archived, deleted and deactivated rows are included. Unknown ids are absent or None."""

    business: Business
    branch: Branch
    shift: Shift
    customer: Customer | None
    voucher: Voucher | None
    barbers: dict[UUID, Staff]
    services: dict[UUID, Service]
    recent_prices: Sequence[ServicePrice]


def load_references(context: RequestContext, values: TransactionCreate) -> SaleReferences:
    shift = get_shift(context, shift_id=values.shift_id)
    return SaleReferences(
        business=context.session.get_one(Business, context.business_id),
        branch=context.get_record(Branch, shift.branch_id),
        shift=shift,
        customer=context.find_record(Customer, values.customer_id) if values.customer_id else None,
        voucher=context.find_record(Voucher, values.voucher_id) if values.voucher_id else None,
        barbers=context.find_records(Staff, values.barber_ids),
        services=context.find_records(Service, values.service_ids),
        recent_prices=list_recent_prices(
            context, service_ids=values.service_ids, branch_id=shift.branch_id
        ),
    )
