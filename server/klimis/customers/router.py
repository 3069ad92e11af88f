from uuid import UUID

from fastapi import APIRouter

from klimis.clock import get_current_time
from klimis.customers import service
from klimis.customers.schemas import (
    CustomerRead,
    CustomerUpdate,
    PointsLedgerEntryRead,
)
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.roles import ADMIN_OR_CASHIER

router = APIRouter(prefix="/customers", tags=["customers"])


@router.get("")
def list_customers(page: PageQuery, database: Database) -> Page[CustomerRead]:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return service.list_customers(context, page=page)


@router.get("/{customer_id}")
def get_customer(customer_id: UUID, database: Database) -> CustomerRead:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return CustomerRead.model_validate(service.get_customer(context, customer_id=customer_id))


@router.patch("/{customer_id}")
def update_customer(customer_id: UUID, body: CustomerUpdate, database: Database) -> CustomerRead:
    with database.begin_write(ADMIN_OR_CASHIER) as context:
        customer = service.update_customer(context, customer_id=customer_id, values=body)
        return CustomerRead.model_validate(customer)


@router.delete("/{customer_id}")
def delete_customer(customer_id: UUID, database: Database) -> CustomerRead:
    """Delete a customer. One who has sales or points is archived instead."""
    with database.begin_write(ADMIN_OR_CASHIER) as context:
        customer = service.delete_customer(context, customer_id=customer_id)
        return CustomerRead.model_validate(customer)


@router.post("/{customer_id}/messages")
def record_message(customer_id: UUID, database: Database) -> CustomerRead:
    """Remember that the customer was messaged just now. The phone sends the message itself."""
    with database.begin_write(ADMIN_OR_CASHIER) as context:
        customer = service.get_customer(context, customer_id=customer_id)
        customer.last_messaged_at = get_current_time()
        return CustomerRead.model_validate(customer)


@router.get("/{customer_id}/points-ledger")
def list_points_ledger_entries(
    customer_id: UUID, page: PageQuery, database: Database
) -> Page[PointsLedgerEntryRead]:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return service.list_ledger_entries(context, customer_id=customer_id, page=page)
