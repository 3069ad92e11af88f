"""Carries the demo shop from one transaction to the next."""

from datetime import datetime
from random import Random
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.shop import BranchTeam, DemoShop
from klimis.branches.models import Branch
from klimis.catalog.models import Service
from klimis.customers.models import Customer
from klimis.database.context import RecordT
from klimis.staff.models import Staff
from klimis.vouchers.models import Voucher


class TeamIds(BaseModel):
    branch_id: UUID
    cashier_id: UUID
    barber_ids: list[UUID]


class ShopIds(BaseModel):
    """Identifies a `DemoShop` in a later transaction, whatever has been renamed since."""

    business_id: UUID
    created_at: datetime
    admin_id: UUID
    teams: list[TeamIds]
    service_ids: list[UUID]
    product_ids: list[UUID]
    customer_ids: list[UUID]
    voucher_ids: list[UUID]


def get_shop_ids(shop: DemoShop) -> ShopIds:
    return ShopIds(
        business_id=shop.admin.business_id,
        created_at=shop.created_at,
        admin_id=shop.admin.id,
        teams=[
            TeamIds(
                branch_id=team.branch.id,
                cashier_id=team.cashier.id,
                barber_ids=[barber.id for barber in team.barbers],
            )
            for team in shop.teams
        ],
        service_ids=[service.id for service in shop.services],
        product_ids=[product.id for product in shop.products],
        customer_ids=[customer.id for customer in shop.customers],
        voucher_ids=[voucher.id for voucher in shop.vouchers],
    )


def load_shop(session: Session, ids: ShopIds, random: Random) -> DemoShop:
    def load_records(model: type[RecordT], record_ids: list[UUID]) -> list[RecordT]:
        query = select(model).where(model.business_id == ids.business_id, model.id.in_(record_ids))
        records = {record.id: record for record in session.scalars(query)}
        return [records[record_id] for record_id in record_ids]

    return DemoShop(
        session=session,
        random=random,
        created_at=ids.created_at,
        admin=session.get_one(Staff, (ids.business_id, ids.admin_id)),
        teams=[
            BranchTeam(
                branch=session.get_one(Branch, (ids.business_id, team.branch_id)),
                cashier=session.get_one(Staff, (ids.business_id, team.cashier_id)),
                barbers=load_records(Staff, team.barber_ids),
            )
            for team in ids.teams
        ],
        services=load_records(Service, ids.service_ids),
        products=load_records(Service, ids.product_ids),
        customers=load_records(Customer, ids.customer_ids),
        vouchers=load_records(Voucher, ids.voucher_ids),
    )
