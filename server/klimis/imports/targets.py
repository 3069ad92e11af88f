"""What differs between writing customers and writing items."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass

from klimis.catalog.models import Service
from klimis.customers.models import Customer
from klimis.database.bulk import ColumnValues
from klimis.database.context import RequestContext
from klimis.imports.changes import Change
from klimis.imports.customers import planning as customer_planning
from klimis.imports.fields import ImportType
from klimis.imports.items import planning as item_planning
from klimis.imports.items import writing as item_writing
from klimis.imports.parsing import ParsedFile


@dataclass(frozen=True)
class ImportTarget:
    model: type[Customer] | type[Service]
    updatable_columns: tuple[str, ...]
    plan_changes: Callable[[RequestContext, ParsedFile], Iterator[Change]]
    build_row: Callable[[ColumnValues], ColumnValues]
    write_related_rows: Callable[[RequestContext, Sequence[Change]], None]


IMPORT_TARGETS = {
    ImportType.CUSTOMERS: ImportTarget(
        model=Customer,
        updatable_columns=customer_planning.UPDATABLE_COLUMNS,
        plan_changes=customer_planning.plan_changes,
        build_row=dict,
        write_related_rows=customer_planning.record_opening_balances,
    ),
    ImportType.SERVICES: ImportTarget(
        model=Service,
        updatable_columns=item_planning.UPDATABLE_COLUMNS,
        plan_changes=item_planning.plan_changes,
        build_row=item_writing.build_item_row,
        write_related_rows=item_writing.write_related_rows,
    ),
}
