from collections.abc import Callable, Iterator
from contextlib import contextmanager
from enum import StrEnum, auto

from klimis.database.context import RequestContext
from klimis.exports.csv_writer import generate_csv
from klimis.exports.source import ExportSource
from klimis.exports.sources import attendance, importable, sales, shifts, totals
from klimis.localization import Language
from klimis.reports.scope import ReportScope, validate_scope

BATCH_ROW_COUNT = 500


class ExportType(StrEnum):
    SALES = auto()
    SALE_LINES = auto()
    DAILY_TOTALS = auto()
    SHIFTS = auto()
    CASH_MOVEMENTS = auto()
    COMMISSION = auto()
    ATTENDANCE = auto()
    CUSTOMERS = auto()
    SERVICES = auto()


def build_source(
    context: RequestContext, export_type: ExportType, scope: ReportScope
) -> ExportSource:
    builders: dict[ExportType, Callable[[], ExportSource]] = {
        ExportType.SALES: lambda: sales.build_sales_source(scope),
        ExportType.SALE_LINES: lambda: sales.build_sale_lines_source(scope),
        ExportType.DAILY_TOTALS: lambda: totals.build_daily_totals_source(scope),
        ExportType.SHIFTS: lambda: shifts.build_shifts_source(context, scope),
        ExportType.CASH_MOVEMENTS: lambda: shifts.build_cash_movements_source(scope),
        ExportType.COMMISSION: lambda: totals.build_commission_source(scope),
        ExportType.ATTENDANCE: lambda: attendance.build_attendance_source(scope),
        ExportType.CUSTOMERS: importable.build_customers_source,
        ExportType.SERVICES: importable.build_services_source,
    }
    return builders[export_type]()


@contextmanager
def open_export(
    context: RequestContext, *, export_type: ExportType, scope: ReportScope, language: Language
) -> Iterator[Iterator[str]]:
    """Open a server-side cursor, and yield an iterator that reads one batch per CSV chunk."""
    validate_scope(context, scope)
    source = build_source(context, export_type, scope)
    query = source.query.execution_options(yield_per=BATCH_ROW_COUNT)
    with context.session.execute(query) as result:
        row_batches = (map(source.list_cells, rows) for rows in result.partitions())
        yield generate_csv(source.column_names, row_batches, language)
