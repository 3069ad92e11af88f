"""Exports of the whole business, whatever the scope, with headers that the importer detects."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    Select,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from klimis.branches.models import Branch
from klimis.catalog.models import Service, ServicePrice
from klimis.customers.models import Customer
from klimis.customers.phone import format_phone
from klimis.exports.source import ExportRow, ExportSource, select_branch_time
from klimis.imports.service import BRANCH_ORDER
from klimis.staff.models import Staff
from klimis.stock.models import StockLevel


def list_customer_cells(row: ExportRow) -> list[object]:
    """The hyphens of a formatted phone make a spreadsheet keep it as text, with its zero."""
    name, phone, *cells = row
    return [name, phone and format_phone(phone), *cells]


def build_customers_source() -> ExportSource:
    first_branch_id = select(Branch.id).order_by(*BRANCH_ORDER).limit(1).correlate(None)
    query = (
        select(
            Customer.name,
            Customer.phone,
            Customer.points_balance,
            Customer.visit_count,
            Customer.notes,
            Customer.archived,
            select_branch_time(Customer.last_visit_at, "last_visit_at"),
            Customer.total_spent,
            select_branch_time(Customer.created_at, "customer_since"),
            select_branch_time(Customer.last_messaged_at, "last_messaged_at"),
        )
        .join_from(Customer, Branch, Branch.id == first_branch_id.scalar_subquery())
        .where(~Customer.deleted)
        .order_by(Customer.normalized_name, Customer.id)
    )
    return ExportSource(query, query.selected_columns.keys(), list_customer_cells)


def select_named_amounts(
    name: SQLColumnExpression[str], amount: SQLColumnExpression[Any]
) -> Select[Any]:
    """Aggregate rows into one text, such as "Dimas: 60000; Rizky: 70000"."""
    entry = func.concat(name, ": ", amount)
    return select(func.string_agg(entry, aggregate_order_by(literal("; "), name)))


def select_price_overrides(owner: type[Branch | Staff]) -> Select[Any]:
    return (
        select_named_amounts(owner.name, ServicePrice.price)
        .join_from(ServicePrice, owner)
        .where(ServicePrice.service_id == Service.id, ServicePrice.replaced_at.is_(None))
    )


def build_services_source() -> ExportSource:
    # A lookup by the whole unique key stays fast when an import has outdated the statistics.
    level = (
        select(StockLevel.quantity)
        .where(StockLevel.branch_id == Branch.id, StockLevel.service_id == Service.id)
        .correlate(Branch, Service)
        .scalar_subquery()
    )
    stock = select(cast(func.coalesce(func.sum(level), 0), BigInteger)).select_from(Branch)
    branch_count = select(func.count(Branch.id)).correlate(None).scalar_subquery()
    branch_stock = select_named_amounts(Branch.name, level).where(
        Service.track_stock, branch_count > 1, level != 0
    )
    commission = Service.barber_commissions[cast(Staff.id, Text)].astext
    commissions = select_named_amounts(Staff.name, commission).where(commission.is_not(None))
    query = (
        select(
            Service.name,
            Service.category,
            Service.type,
            Service.price,
            Service.duration_min,
            Service.commission_pct,
            Service.archived,
            Service.commission_amount,
            Service.is_open_price,
            Service.cost,
            Service.track_stock,
            case((Service.track_stock, stock.scalar_subquery())).label("stock"),
            case((Service.track_stock, Service.low_stock_threshold)).label("low_stock_threshold"),
            branch_stock.label("branch_stock"),
            select_price_overrides(Branch).label("branch_prices"),
            select_price_overrides(Staff).label("barber_prices"),
            commissions.label("barber_commissions"),
        )
        .where(~Service.deleted)
        .order_by(Service.normalized_name, Service.id)
    )
    return ExportSource.from_query(query)
