"""What differs between importing customers and importing services."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import uuid4

from klimis.catalog.models import Service, ServiceType
from klimis.catalog.prices import record_base_prices
from klimis.customers.models import Customer, PointsLedgerEntry, PointsReason
from klimis.database.bulk import ColumnValues, build_bulk_insert
from klimis.database.context import RequestContext
from klimis.imports.fields import ImportField


class ImportType(StrEnum):
    CUSTOMERS = auto()
    SERVICES = auto()


class ImportAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    KEEP = auto()


class Change(NamedTuple):
    """What importing one valid row does. `stored_values` is empty for a new record."""

    row_number: int
    action: ImportAction
    values: ColumnValues
    stored_values: ColumnValues


@dataclass(frozen=True)
class ImportTarget:
    model: type[Customer] | type[Service]
    fields: tuple[ImportField, ...]
    # A row matches a stored record on its normalized name and this column.
    match_column: str
    # On a match, filled cells replace these columns. The others apply only on creation.
    updatable_columns: tuple[str, ...]
    defaults: ColumnValues
    write_related_rows: Callable[[RequestContext, Sequence[Change]], None]


def record_opening_balances(context: RequestContext, changes: Sequence[Change]) -> None:
    entries = [
        {
            "id": uuid4(),
            "customer_id": change.values["id"],
            "delta": change.values["points_balance"],
            "reason": PointsReason.OPENING_BALANCE,
        }
        for change in changes
        if change.action is ImportAction.CREATE and change.values["points_balance"] != 0
    ]
    if entries:
        context.session.execute(build_bulk_insert(context, PointsLedgerEntry, entries))


def record_changed_prices(context: RequestContext, changes: Sequence[Change]) -> None:
    prices = {
        change.values["id"]: change.values["price"]
        for change in changes
        if change.values["price"] != change.stored_values.get("price")
    }
    record_base_prices(context, prices=prices)


IMPORT_TARGETS = {
    ImportType.CUSTOMERS: ImportTarget(
        model=Customer,
        fields=(
            ImportField.NAME,
            ImportField.MIDDLE_NAME,
            ImportField.LAST_NAME,
            ImportField.PHONE,
            ImportField.POINTS_BALANCE,
            ImportField.NOTES,
            ImportField.ARCHIVED,
        ),
        match_column="phone",
        updatable_columns=("notes",),
        defaults={"phone": None, "points_balance": 0, "notes": "", "archived": False},
        write_related_rows=record_opening_balances,
    ),
    ImportType.SERVICES: ImportTarget(
        model=Service,
        fields=(
            ImportField.NAME,
            ImportField.PRICE,
            ImportField.CATEGORY,
            ImportField.TYPE,
            ImportField.DURATION_MIN,
            ImportField.COMMISSION_PCT,
            ImportField.ARCHIVED,
        ),
        match_column="type",
        updatable_columns=("price", "category", "duration_min", "commission_pct"),
        defaults={
            "category": "",
            "type": ServiceType.SERVICE,
            "duration_min": 0,
            "commission_pct": 0,
            "archived": False,
        },
        write_related_rows=record_changed_prices,
    ),
}
