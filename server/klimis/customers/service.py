from uuid import UUID

from sqlalchemy import select

from klimis.customers.models import Customer, PointsLedgerEntry
from klimis.customers.schemas import (
    CustomerCreate,
    CustomerRead,
    CustomerUpdate,
    PointsLedgerEntryRead,
)
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.text import normalize_name


def get_customer(context: RequestContext, *, customer_id: UUID) -> Customer:
    customer = context.get_record(Customer, customer_id)
    if customer.deleted:
        raise NotFoundError
    return customer


def list_customers(context: RequestContext, *, page: PageRequest) -> Page[CustomerRead]:
    return fetch_page(
        context.session,
        select(Customer).where(~Customer.deleted),
        page=page,
        schema=CustomerRead,
        sort_columns=[Customer.normalized_name, Customer.id],
    )


def create_customer(context: RequestContext, *, values: CustomerCreate) -> Customer:
    customer = Customer(
        business_id=context.business_id,
        normalized_name=normalize_name(values.name),
        **values.model_dump(),
    )
    context.session.add(customer)
    context.session.flush()
    return customer


def update_customer(
    context: RequestContext, *, customer_id: UUID, values: CustomerUpdate
) -> Customer:
    customer = get_customer(context, customer_id=customer_id)
    customer.apply_changes(values.model_dump(exclude_unset=True))
    customer.normalized_name = normalize_name(customer.name)
    context.session.flush()
    return customer


def delete_customer(context: RequestContext, *, customer_id: UUID) -> Customer:
    """Archive a customer who has sales, visits or points, and turn any other into a tombstone."""
    customer = get_customer(context, customer_id=customer_id)
    if customer.has_sales or customer.visit_count > 0 or customer.points_balance != 0:
        customer.archived = True
    else:
        customer.deleted = True
    context.session.flush()
    return customer


def list_ledger_entries(
    context: RequestContext, *, customer_id: UUID, page: PageRequest
) -> Page[PointsLedgerEntryRead]:
    customer = get_customer(context, customer_id=customer_id)
    return fetch_page(
        context.session,
        select(PointsLedgerEntry).where(PointsLedgerEntry.customer_id == customer.id),
        page=page,
        schema=PointsLedgerEntryRead,
        sort_columns=[PointsLedgerEntry.created_at, PointsLedgerEntry.id],
        descending=True,
    )
