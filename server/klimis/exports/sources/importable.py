"""Exports of the whole business, whatever the scope, with headers that the importer detects."""

from sqlalchemy import select

from klimis.catalog.models import Service
from klimis.customers.models import Customer
from klimis.customers.phone import format_phone
from klimis.exports.source import ExportRow, ExportSource


def list_customer_cells(row: ExportRow) -> list[object]:
    """The hyphens of a formatted phone make a spreadsheet keep it as text, with its zero."""
    name, phone, *cells = row
    return [name, phone and format_phone(phone), *cells]


def build_customers_source() -> ExportSource:
    query = (
        select(
            Customer.name,
            Customer.phone,
            Customer.points_balance,
            Customer.visit_count,
            Customer.notes,
            Customer.archived,
        )
        .where(~Customer.deleted)
        .order_by(Customer.normalized_name, Customer.id)
    )
    return ExportSource(query, query.selected_columns.keys(), list_customer_cells)


def build_services_source() -> ExportSource:
    query = (
        select(
            Service.name,
            Service.category,
            Service.type,
            Service.price,
            Service.duration_min,
            Service.commission_pct,
            Service.archived,
        )
        .where(~Service.deleted)
        .order_by(Service.normalized_name, Service.id)
    )
    return ExportSource.from_query(query)
