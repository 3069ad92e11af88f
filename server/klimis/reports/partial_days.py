"""Sums part of a day from the sales themselves, since the summary tables stop at whole hours."""

from collections import defaultdict
from collections.abc import Callable, Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Label, and_, cast, func, or_, select

from klimis.database.context import RequestContext
from klimis.reports.aggregates import ReportRow, fetch_rows
from klimis.reports.comparison import Comparison
from klimis.sales_summaries.models import HourlySales
from klimis.transactions.models import IS_PAID, Transaction, TransactionLine
from klimis.transactions.refunds import IS_REFUND_PAID, Refund, RefundLine

DatedModel = type[Transaction] | type[Refund]


def match_by_branch(
    model: DatedModel | type[HourlySales],
    local_times: Mapping[UUID, datetime],
    build_condition: Callable[[datetime], ColumnElement[bool]],
) -> ColumnElement[bool]:
    """Match the rows of `model` that satisfy `build_condition` for their branch's local time."""
    branch_ids_by_zone = defaultdict(list)
    for branch_id, local_time in local_times.items():
        branch_ids_by_zone[local_time.tzinfo].append(branch_id)
    return or_(
        *(
            and_(model.branch_id.in_(branch_ids), build_condition(local_times[branch_ids[0]]))
            for branch_ids in branch_ids_by_zone.values()
        )
    )


def label_amount(name: str, total: ColumnElement[Any]) -> Label[int]:
    return cast(func.coalesce(total, 0), BigInteger).label(name)


def sum_partial_hour(context: RequestContext, cutoffs: Mapping[UUID, datetime]) -> int:
    """Return the net sales from the start of each cutoff's hour until the cutoff."""

    def match_partial_hour(model: DatedModel) -> ColumnElement[bool]:
        return match_by_branch(
            model,
            cutoffs,
            lambda cutoff: and_(
                model.business_date == cutoff.date(),
                model.created_at.between(cutoff.replace(minute=0, second=0, microsecond=0), cutoff),
            ),
        )

    sales = select(label_amount("total", func.sum(Transaction.total))).where(
        match_partial_hour(Transaction), IS_PAID
    )
    refunds = select(label_amount("total", func.sum(Refund.amount))).where(
        match_partial_hour(Refund), IS_REFUND_PAID
    )
    query = select(sales.scalar_subquery() - refunds.scalar_subquery())
    return int(context.session.scalars(query).one())


def sum_after_cutoffs(context: RequestContext, comparison: Comparison) -> ReportRow:
    """Return the part of each total of `PeriodTotalsRead` that came after the branch's cutoff."""

    def match_remainder(model: DatedModel) -> ColumnElement[bool]:
        return match_by_branch(
            model,
            comparison.cutoffs,
            lambda cutoff: and_(
                model.business_date.between(cutoff.date(), comparison.scope.to_date),
                model.business_date >= comparison.scope.from_date,
                model.created_at > cutoff,
            ),
        )

    sales = sum_sales(context, match_remainder(Transaction))
    refunds = sum_refunds(context, match_remainder(Refund))
    net_totals = {
        "sales_total": sales["sales_total"] - refunds["refund_total"],
        "commission_total": sales["commission_total"] - refunds["commission_total"],
    }
    return sales | refunds | net_totals


def sum_sales(context: RequestContext, condition: ColumnElement[bool]) -> ReportRow:
    commission = select(func.sum(TransactionLine.commission_amount)).where(
        TransactionLine.transaction_id == Transaction.id
    )
    paid_amounts: dict[str, Any] = {
        "sales_total": Transaction.total,
        "discount_total": Transaction.subtotal - Transaction.total,
        "tip_total": Transaction.tip_amount,
        "commission_total": commission.scalar_subquery(),
    }
    query = select(
        func.count().filter(IS_PAID).label("transaction_count"),
        label_amount("void_total", func.sum(Transaction.total).filter(~IS_PAID)),
        *(
            label_amount(name, func.sum(amount).filter(IS_PAID))
            for name, amount in paid_amounts.items()
        ),
    )
    return fetch_rows(context, query.where(condition))[0]


def sum_refunds(context: RequestContext, condition: ColumnElement[bool]) -> ReportRow:
    commission = select(func.sum(RefundLine.commission_amount)).where(
        RefundLine.refund_id == Refund.id
    )
    query = select(
        func.count().label("refund_count"),
        label_amount("refund_total", func.sum(Refund.amount)),
        label_amount("commission_total", func.sum(commission.scalar_subquery())),
    )
    return fetch_rows(context, query.where(condition, IS_REFUND_PAID))[0]
