"""The query parameters that narrow the list of sales, besides its dates and branch.

The app's `matchesSaleFilter` has the same rules, and both run `test-cases/sale-filter-cases.json`.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, and_, func, or_, select

from klimis.database.context import RequestContext
from klimis.schemas import ShortText
from klimis.transactions.models import Transaction, TransactionLine, TransactionStatus
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose
from klimis.transactions.search import build_search_condition

MAX_LISTED_LINE_COUNT = 1_000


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
    """Few sales are fetched by id. With many, the newest ones soon fill a page."""
    is_own_line = TransactionLine.barber_id == barber_id
    newest_lines = context.session.execute(
        select(TransactionLine.transaction_id, TransactionLine.business_date)
        .where(is_own_line)
        .order_by(TransactionLine.business_date.desc())
        .limit(MAX_LISTED_LINE_COUNT + 1)
    ).all()
    if len(newest_lines) <= MAX_LISTED_LINE_COUNT:
        return Transaction.id.in_([line.transaction_id for line in newest_lines])

    # PostgreSQL would make EXISTS a join, which reads and sorts every sale of the barber.
    line_count = select(func.count()).where(
        TransactionLine.transaction_id == Transaction.id, is_own_line
    )
    # The date is redundant, but skips the history since a barber left.
    return and_(
        Transaction.business_date <= newest_lines[0].business_date, line_count.scalar_subquery() > 0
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
