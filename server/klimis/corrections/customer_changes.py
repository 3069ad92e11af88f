"""Moves a sale's visit and points to another customer."""

from uuid import UUID

from klimis.checkout import errors as checkout_errors
from klimis.checkout.loyalty import add_points, count_visit, reverse_visit
from klimis.checkout.pricing import calculate_points_earned
from klimis.checkout.terms import load_sale_terms
from klimis.corrections.proration import prorate_points
from klimis.customers.lookup import resolve_customer
from klimis.customers.models import Customer, PointsReason
from klimis.database.context import RequestContext
from klimis.transactions.corrections import CorrectedField
from klimis.transactions.models import Transaction
from klimis.transactions.schemas import SaleChangeRead


def change_customer(
    context: RequestContext, sale: Transaction, *, customer_id: UUID | None
) -> list[SaleChangeRead]:
    customer = get_new_customer(context, customer_id) if customer_id else None
    new_id = customer.id if customer else None
    if new_id == sale.customer_id:
        return []
    validate_redemption(sale, customer)

    old_name = sale.customer_name
    reverse_visit(context, sale, reason=PointsReason.CORRECTION)
    sale.customer_id = new_id
    sale.customer_name = customer.name if customer else None
    recalculate_points(context, sale)
    if customer:
        count_visit(customer, sale)
        deltas = [-sale.net_points_redeemed, sale.net_points_earned]
        add_points(context, sale, reason=PointsReason.CORRECTION, deltas=deltas)
    sale.points_balance_after = customer.points_balance if customer else None
    return [
        SaleChangeRead(
            field=CorrectedField.CUSTOMER, old_value=old_name, new_value=sale.customer_name
        )
    ]


def get_new_customer(context: RequestContext, customer_id: UUID) -> Customer:
    customer = resolve_customer(context, customer_id)
    if customer is None or customer.deleted:
        raise checkout_errors.SaleCustomerNotFoundError
    return customer


def validate_redemption(sale: Transaction, customer: Customer | None) -> None:
    """The sale keeps its points discount, so `customer` has to pay for it."""
    if sale.points_redeemed == 0:
        return
    if customer is None:
        raise checkout_errors.PointsRequireCustomerError
    if sale.net_points_redeemed > max(customer.points_balance, 0):
        raise checkout_errors.PointsExceedBalanceError(
            points_redeemed=sale.net_points_redeemed, points_balance=customer.points_balance
        )


def recalculate_points(context: RequestContext, sale: Transaction) -> None:
    terms = load_sale_terms(context, services=[], barbers=[], sold_at=sale.created_at)
    sale.points_earned = calculate_points_earned(
        sale.total,
        points_per_amount=terms.loyalty.points_per_amount,
        has_customer=sale.customer_id is not None,
    )
    refunds = sale.paid_refunds
    for index, refund in enumerate(refunds):
        prorate_points(refund, sale=sale, earlier_refunds=refunds[:index])
