"""Exports of whole tables, with their ids and their voided and deleted rows."""

from collections.abc import Iterator
from typing import Any

from sqlalchemy import (
    ARRAY,
    Column,
    ColumnElement,
    DateTime,
    Float,
    Integer,
    Text,
    cast,
    func,
    select,
)

from klimis.database.base import Base
from klimis.exports.source import ExportSource

# Maps each exported table to its file name.
RECORD_FILE_NAMES = {
    "businesses": "business",
    "branches": "branches",
    "pictures": "pictures",
    "staff": "staff",
    "devices": "counter_devices",
    "customers": "customers",
    "points_ledger": "points",
    "vouchers": "vouchers",
    "services": "services",
    "service_prices": "price_history",
    "stock_levels": "stock",
    "stock_movements": "stock_movements",
    "queue_tickets": "tickets",
    "bookings": "bookings",
    "time_off": "time_off",
    "attendance": "attendance",
    "attendance_corrections": "attendance_corrections",
    "pay_settings": "pay_settings",
    "pay_rate_changes": "pay_rates",
    "payslips": "payslips",
    "payslip_adjustments": "payslip_adjustments",
    "pay_corrections": "pay_corrections",
    "paid_days": "paid_days",
    "paid_top_ups": "paid_top_ups",
    "advances": "advances",
    "tips": "tips",
    "expenses": "expenses",
    "drawer_expense_categories": "drawer_expense_categories",
    "fee_rate_changes": "fee_rates",
    "shifts": "shifts",
    "cash_movements": "cash_movements",
    "transactions": "transactions",
    "transaction_lines": "transaction_lines",
    "payments": "payments",
    "refunds": "refunds",
    "refund_lines": "refund_lines",
    "sale_corrections": "sale_corrections",
    "reviews": "reviews",
    "activity_events": "activity",
    "activity_flags": "activity_flags",
}
# Tokens that open a customer's page, pictures' bytes, and values that only the server uses.
OMITTED_COLUMN_NAMES = frozenset(
    {
        "public_token",
        "content",
        "business_id",
        "user_id",
        "sync_version",
        "created_version",
        "change_ids",
        "normalized_name",
        "later_summaries",
        "import_key",
        "imported_notes",
        "imported_last_visit_at",
    }
)
# An id of one of these tables is followed by that row's name.
NAMED_TABLE_NAMES = frozenset({"branches", "staff", "customers", "services"})


def format_column(column: Column[Any]) -> ColumnElement[Any]:
    """PostgreSQL writes the text, which is several times faster than building Python values."""
    match column.type:
        case Integer() | Float():
            return column
        case DateTime():
            return func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS"Z"')
        case ARRAY():
            return func.array_to_string(column, " ")
        case _:
            return cast(column, Text)


def generate_columns(column: Column[Any]) -> Iterator[ColumnElement[Any]]:
    """Yield `column`, then the name that it refers to, unless its table has a copy of that."""
    yield format_column(column).label(column.name)
    label = f"{column.name.removesuffix('_id')}_name"
    for foreign_key in column.foreign_keys:
        if foreign_key.column.table.name in NAMED_TABLE_NAMES and label not in column.table.c:
            named_table = foreign_key.column.table.alias()
            yield select(named_table.c.name).where(named_table.c.id == column).label(label)


def build_records_source(table_name: str) -> ExportSource:
    """The rows have no order, since a sort would stall the download on a large table."""
    table = Base.metadata.tables[table_name]
    columns = (column for column in table.c if column.name not in OMITTED_COLUMN_NAMES)
    expressions = (expression for column in columns for expression in generate_columns(column))
    return ExportSource.from_query(select(*expressions).select_from(table))
