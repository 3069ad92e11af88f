"""One person's commission: the lines that they sold, minus the units that were refunded."""

from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, and_, func, select, union_all

from klimis.database.context import RequestContext
from klimis.pagination import Page, PageRequest, encode_cursor
from klimis.payroll.periods import Period
from klimis.payroll.queries import fetch_newest_page, list_sort_columns
from klimis.payroll.schemas import (
    CommissionDayRead,
    CommissionLineRead,
    CommissionSummaryRead,
    RefundedCommissionRead,
)
from klimis.staff.models import Staff
from klimis.transactions.models import TransactionLine
from klimis.transactions.refunds import RefundLine


def match_lines(
    model: type[TransactionLine | RefundLine], staff_id: UUID, period: Period
) -> ColumnElement[bool]:
    return and_(
        model.barber_id == staff_id,
        model.business_date.between(period.first_date, period.last_date),
        ~model.voided,
    )


def select_net_lines(staff_id: UUID, period: Period) -> Subquery:
    sold = select(
        TransactionLine.business_date, TransactionLine.commission_amount, TransactionLine.qty
    ).where(match_lines(TransactionLine, staff_id, period))
    refunded = select(
        RefundLine.business_date, -RefundLine.commission_amount, -RefundLine.qty
    ).where(match_lines(RefundLine, staff_id, period))
    return union_all(sold, refunded).subquery()


def summarize_commission(
    context: RequestContext, *, payee: Staff, period: Period
) -> CommissionSummaryRead:
    lines = select_net_lines(payee.id, period)
    query = (
        select(
            lines.c.business_date,
            func.sum(lines.c.commission_amount).label("amount"),
            func.sum(lines.c.qty).label("item_count"),
        )
        .group_by(lines.c.business_date)
        .order_by(lines.c.business_date)
    )
    days = [CommissionDayRead.model_validate(row) for row in context.session.execute(query)]
    return CommissionSummaryRead(
        amount=sum(day.amount for day in days),
        item_count=sum(day.item_count for day in days),
        days=days,
    )


def list_commission_lines(
    context: RequestContext, *, payee: Staff, period: Period, page: PageRequest
) -> Page[CommissionLineRead]:
    """Merge a page of sold lines with a page of refunded ones. One cursor continues both."""
    is_sold = match_lines(TransactionLine, payee.id, period)
    is_refunded = match_lines(RefundLine, payee.id, period)
    sold = fetch_newest_page(
        context, TransactionLine, is_sold, schema=CommissionLineRead, page=page
    )
    refunded = fetch_newest_page(
        context, RefundLine, is_refunded, schema=RefundedCommissionRead, page=page
    )
    lines = sorted(
        [*sold.items, *refunded.items],
        key=lambda line: (line.business_date, line.created_at, line.id),
        reverse=True,
    )
    items = lines[: page.limit]
    has_more = len(lines) > page.limit or sold.next_cursor or refunded.next_cursor
    next_cursor = encode_cursor(items[-1], list_sort_columns(RefundLine)) if has_more else None
    return Page(items=items, next_cursor=next_cursor)
