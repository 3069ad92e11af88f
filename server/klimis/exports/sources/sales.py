"""Exports with a row per paid sale and refund, or per line of one. A refund's row is negative."""

from enum import StrEnum, auto

from sqlalchemy import BigInteger, Enum, Label, Text, case, cast, literal, null, select, union_all

from klimis.branches.models import Branch
from klimis.exports.source import BRANCH_NAME, ExportQuery, ExportSource, select_branch_time
from klimis.reports.aggregates import sum_column
from klimis.reports.scope import ReportScope
from klimis.transactions.models import IS_PAID, Transaction, TransactionLine
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose
from klimis.transactions.refunds import IS_REFUND_PAID, Refund, RefundLine

# Starts the name of a column that orders the rows and is not exported.
SORT_PREFIX = "sort_"
# PostgreSQL merges two ordered queries only if their column types are identical.
ZERO = cast(0, BigInteger)
NO_TEXT = cast(null(), Text)


class RowType(StrEnum):
    SALE = auto()
    REFUND = auto()


def select_records(scope: ReportScope, model: type[Transaction | Refund]) -> ExportQuery:
    return (
        select(
            model.business_date.label("sort_date"),
            model.created_at.label("sort_time"),
            model.id.label("sort_id"),
            model.receipt_no,
            model.business_date,
            select_branch_time(model.created_at, "created_at"),
            BRANCH_NAME,
        )
        .join_from(model, Branch)
        .where(scope.build_filter(model), IS_PAID if model is Transaction else IS_REFUND_PAID)
    )


def merge_queries(*, sales: ExportQuery, refunds: ExportQuery) -> ExportSource:
    """Each query is ordered too, so that PostgreSQL merges them without sorting every row."""
    column_names = sales.selected_columns.keys()
    sort_names = [name for name in column_names if name.startswith(SORT_PREFIX)]
    rows = union_all(
        sales.add_columns(select_row_type(RowType.SALE)).order_by(*sort_names),
        refunds.add_columns(select_row_type(RowType.REFUND)).order_by(*sort_names),
    ).subquery()
    columns = [column for column in rows.c if column.name not in sort_names]
    return ExportSource.from_query(select(*columns).order_by(*rows.c[*sort_names]))


def select_row_type(row_type: RowType) -> Label[str]:
    return literal(row_type, Enum(RowType, native_enum=False)).label("type")


def select_method_total(method: PaymentMethod) -> Label[int]:
    """Return the part of a sale's total that was paid by `method`."""
    return (
        select(sum_column(Payment.amount))
        .where(Payment.transaction_id == Transaction.id)
        .where(Payment.method == method, Payment.purpose == PaymentPurpose.SALE)
        .label(f"{method}_total")
    )


def build_sales_source(scope: ReportScope) -> ExportSource:
    sales = select_records(scope, Transaction).add_columns(
        Transaction.cashier_name,
        Transaction.customer_name,
        Transaction.subtotal,
        Transaction.manual_discount,
        Transaction.voucher_code,
        Transaction.voucher_discount,
        Transaction.points_discount,
        Transaction.total,
        Transaction.method,
        *map(select_method_total, PaymentMethod),
        Transaction.tip_amount,
        Transaction.tip_barber_name,
    )
    refunds = (
        select_records(scope, Refund)
        .join_from(Refund, Transaction)
        .add_columns(
            Refund.cashier_name,
            Transaction.customer_name,
            (-Refund.amount).label("subtotal"),
            ZERO.label("manual_discount"),
            NO_TEXT.label("voucher_code"),
            ZERO.label("voucher_discount"),
            ZERO.label("points_discount"),
            (-Refund.amount).label("total"),
            Refund.method,
            *(case((Refund.method == method, -Refund.amount), else_=0) for method in PaymentMethod),
            ZERO.label("tip_amount"),
            NO_TEXT.label("tip_barber_name"),
        )
    )
    return merge_queries(sales=sales, refunds=refunds)


def build_sale_lines_source(scope: ReportScope) -> ExportSource:
    sales = select_records(scope, Transaction).join(Transaction.lines)
    refunds = select_records(scope, Refund).join(Refund.lines)
    return merge_queries(
        sales=add_line_columns(sales, TransactionLine, sign=1),
        refunds=add_line_columns(refunds, RefundLine, sign=-1),
    )


def add_line_columns(
    query: ExportQuery, model: type[TransactionLine | RefundLine], *, sign: int
) -> ExportQuery:
    return query.add_columns(
        model.line_index.label("sort_line"),
        model.name.label("item_name"),
        model.unit_price,
        (model.qty * sign).label("qty"),
        (model.net_amount * sign).label("sales_total"),
        model.barber_name,
        case((model.commission_per_unit.is_(None), model.commission_pct)).label("commission_pct"),
        (model.commission_amount * sign).label("commission_total"),
    )
