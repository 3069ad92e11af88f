"""The query parameters that narrow the list of sales, besides its dates and branch.

The app's `matchesSaleFilter` has the same rules, and both run `test-cases/sale-filter-cases.json`.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, and_, exists, false, func, or_, select

from klimis.database.context import RequestContext
from klimis.schemas import ShortText
from klimis.transactions.models import Transaction, TransactionLine, TransactionStatus
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose
from klimis.transactions.search import build_search_condition


@dataclass(frozen=True)
class SaleFilter:
    method: PaymentMethod | None = None
    status: TransactionStatus | None = None
    cashier: UUID | None = None
    barber: UUID | None = None
    discounted: bool = False
    outdated_price_only: Annotated[bool, Query(alias="outdatedPriceOnly")] = False
    search: ShortText = ""


SaleQuery = Annotated[SaleFilter, Depends()]


def match_method(method: PaymentMethod) -> ColumnElement[bool]:
    """A split sale matches both its own method and cash."""
    if method is not PaymentMethod.CASH:
        return Transaction.method == method
    cash_amount = select(func.sum(Payment.amount)).where(
        Payment.transaction_id == Transaction.id,
        Payment.method == PaymentMethod.CASH,
        Payment.purpose == PaymentPurpose.SALE,
        ~Payment.is_void_reversal,
    )
    return or_(Transaction.method == method, cash_amount.scalar_subquery() > 0)


def match_barber(context: RequestContext, barber_id: UUID) -> ColumnElement[bool]:
    is_own_line = TransactionLine.barber_id == barber_id
    line_date = TransactionLine.business_date
    first_date, last_date = context.session.execute(
        select(func.min(line_date), func.max(line_date)).where(is_own_line)
    ).one()
    if first_date is None:
        return false()
    # The dates are redundant, but skip the history before a barber joined and after they left.
    return and_(
        Transaction.business_date.between(first_date, last_date),
        exists().where(TransactionLine.transaction_id == Transaction.id, is_own_line),
    )


def generate_conditions(
    context: RequestContext, sale_filter: SaleFilter
) -> Iterator[ColumnElement[bool]]:
    if sale_filter.method:
        yield match_method(sale_filter.method)
    if sale_filter.status:
        yield Transaction.status == sale_filter.status
    if sale_filter.cashier:
        yield Transaction.cashier_id == sale_filter.cashier
    if sale_filter.barber:
        yield match_barber(context, sale_filter.barber)
    if sale_filter.discounted:
        yield Transaction.total < Transaction.subtotal
    if sale_filter.outdated_price_only:
        yield Transaction.has_outdated_price.expression
    if sale_filter.search:
        yield build_search_condition(context, sale_filter.search)
