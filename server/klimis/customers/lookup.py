from uuid import UUID

from klimis.customers.models import Customer
from klimis.database.context import RequestContext


def follow_merges(context: RequestContext, customer: Customer) -> Customer:
    """Return the survivor of the merges that `customer` went through, or `customer` if none."""
    while customer.merged_into_id:
        customer = context.get_record(Customer, customer.merged_into_id)
    return customer


def resolve_customer(context: RequestContext, customer_id: UUID) -> Customer | None:
    """Return the customer whom `customer_id` identifies after any merges, even a deleted one."""
    customer = context.find_record(Customer, customer_id)
    return follow_merges(context, customer) if customer else None
