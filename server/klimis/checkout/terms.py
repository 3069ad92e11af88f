"""The names, rates and rules that were in force when a sale was made.

Each field of the three models is a column that its table's `keep_history` trigger tracks.
"""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel

from klimis.business.models import Business
from klimis.catalog.models import Service, ServiceType
from klimis.checkout.commission import CommissionRate
from klimis.database.context import RequestContext
from klimis.database.history import Snapshot, load_snapshot
from klimis.staff.models import Staff


class ServiceTerms(BaseModel):
    name: str
    type: ServiceType
    is_open_price: bool
    cost: int | None
    commission_pct: Decimal
    commission_amount: int | None
    barber_commissions: dict[UUID, int]
    track_stock: bool


class BarberTerms(BaseModel):
    name: str
    commission_pct: Decimal | None
    override_applies_to_products: bool


class LoyaltyTerms(BaseModel):
    points_per_amount: int
    point_value: int


@dataclass(frozen=True)
class LineTerms:
    name: str
    unit_cost: int | None
    barber_name: str | None
    commission_rate: CommissionRate


@dataclass(frozen=True)
class SaleTerms:
    loyalty: LoyaltyTerms
    services: dict[UUID, ServiceTerms]
    barbers: dict[UUID, BarberTerms]
    # By line index, the commissions whose terms a restore has lost.
    commission_amounts: dict[int, int] = field(default_factory=dict)

    def get_line_terms(self, *, service_id: UUID, barber_id: UUID | None) -> LineTerms:
        service = self.services[service_id]
        if barber_id is None:
            return LineTerms(service.name, service.cost, None, CommissionRate())
        rate = self.select_commission_rate(service_id=service_id, barber_id=barber_id)
        return LineTerms(service.name, service.cost, self.barbers[barber_id].name, rate)

    def select_commission_rate(self, *, service_id: UUID, barber_id: UUID) -> CommissionRate:
        service, barber = self.services[service_id], self.barbers[barber_id]
        if barber_id in service.barber_commissions:
            return CommissionRate(amount_per_unit=service.barber_commissions[barber_id])
        is_covered = service.type is ServiceType.SERVICE or barber.override_applies_to_products
        if barber.commission_pct is not None and is_covered:
            return CommissionRate(percent=barber.commission_pct)
        if service.commission_amount is not None:
            return CommissionRate(amount_per_unit=service.commission_amount)
        return CommissionRate(percent=service.commission_pct)


def load_sale_terms(
    context: RequestContext,
    *,
    services: Collection[Service],
    barbers: Collection[Staff],
    sold_at: datetime,
) -> SaleTerms:
    business = context.session.get_one(Business, context.business_id)
    record_ids = [business.id, *(row.id for row in services), *(row.id for row in barbers)]
    snapshot = load_snapshot(context, record_ids=record_ids, instant=sold_at)
    return build_sale_terms(snapshot, business=business, services=services, barbers=barbers)


def build_sale_terms(
    snapshot: Snapshot,
    *,
    business: Business,
    services: Collection[Service],
    barbers: Collection[Staff],
) -> SaleTerms:
    return SaleTerms(
        loyalty=snapshot.get_terms(business, LoyaltyTerms),
        services={service.id: snapshot.get_terms(service, ServiceTerms) for service in services},
        barbers={barber.id: snapshot.get_terms(barber, BarberTerms) for barber in barbers},
    )


def load_line_terms(
    context: RequestContext, *, service_id: UUID, barber_id: UUID | None, sold_at: datetime
) -> LineTerms:
    """Return what a line of `service_id` by `barber_id` would have stored at `sold_at`."""
    terms = load_sale_terms(
        context,
        services=[context.get_record(Service, service_id)],
        barbers=[context.get_record(Staff, barber_id)] if barber_id else [],
        sold_at=sold_at,
    )
    return terms.get_line_terms(service_id=service_id, barber_id=barber_id)
