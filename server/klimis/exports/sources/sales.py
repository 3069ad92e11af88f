"""Exports with a row per paid sale, or per line of one."""

from sqlalchemy import Label, select

from klimis.branches.models import Branch
from klimis.exports.source import BRANCH_NAME, ExportQuery, ExportSource, select_branch_time
from klimis.reports.aggregates import sum_column
from klimis.reports.scope import ReportScope
from klimis.transactions.models import IS_PAID, Transaction, TransactionLine
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose


def select_paid_sales(scope: ReportScope) -> ExportQuery:
    return (
        select(
            Transaction.receipt_no,
            Transaction.business_date,
            select_branch_time(Transaction.created_at, "created_at"),
            BRANCH_NAME,
        )
        .join_from(Transaction, Branch)
        .where(scope.build_filter(Transaction), IS_PAID)
        .order_by(Transaction.business_date, Transaction.created_at, Transaction.id)
    )


def select_method_total(method: PaymentMethod) -> Label[int]:
    """Return the part of a sale's total that was paid by `method`."""
    return (
        select(sum_column(Payment.amount))
        .where(Payment.transaction_id == Transaction.id)
        .where(Payment.method == method, Payment.purpose == PaymentPurpose.SALE)
        .label(f"{method}_total")
    )


def build_sales_source(scope: ReportScope) -> ExportSource:
    query = select_paid_sales(scope).add_columns(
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
    return ExportSource.from_query(query)


def build_sale_lines_source(scope: ReportScope) -> ExportSource:
    query = (
        select_paid_sales(scope)
        .join(Transaction.lines)
        .add_columns(
            TransactionLine.name.label("item_name"),
            TransactionLine.unit_price,
            TransactionLine.qty,
            TransactionLine.net_amount.label("sales_total"),
            TransactionLine.barber_name,
            TransactionLine.commission_pct,
            TransactionLine.commission_amount.label("commission_total"),
        )
        .order_by(TransactionLine.line_index)
    )
    return ExportSource.from_query(query)
