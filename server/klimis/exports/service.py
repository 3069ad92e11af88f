from collections.abc import Callable, Generator, Iterable, Iterator, Sequence
from contextlib import AbstractContextManager, contextmanager
from datetime import date
from enum import StrEnum, auto

from sqlalchemy import select

from klimis.database.context import RequestContext
from klimis.exports.csv_writer import generate_csv, translate_headers
from klimis.exports.source import ExportSource
from klimis.exports.sources import attendance, importable, records, sales, shifts, totals
from klimis.localization import Language
from klimis.pictures.models import Picture
from klimis.reports.scope import ReportScope

BATCH_ROW_COUNT = 500
UNLIMITED_SCOPE = ReportScope(from_date=date.min, to_date=date.max, branch_id=None)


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
def open_csv(
    context: RequestContext, source: ExportSource, *, headers: Sequence[str], language: Language
) -> Iterator[Iterator[str]]:
    """Open a server-side cursor, and yield an iterator that reads one batch per CSV chunk."""
    query = source.query.execution_options(yield_per=BATCH_ROW_COUNT)
    with context.session.execute(query) as result:
        row_batches = (map(source.list_cells, rows) for rows in result.partitions())
        yield generate_csv(headers, row_batches, language)


def open_export(
    context: RequestContext, *, export_type: ExportType, scope: ReportScope, language: Language
) -> AbstractContextManager[Iterator[str]]:
    source = build_source(context, export_type, scope)
    headers = translate_headers(source.column_names, language)
    return open_csv(context, source, headers=headers, language=language)


def generate_picture_files(context: RequestContext) -> Iterator[tuple[str, list[bytes]]]:
    """Hold one picture in memory at a time."""
    for picture_id, media_type in context.session.execute(select(Picture.id, Picture.media_type)):
        content = context.session.scalars(select(Picture.content).filter_by(id=picture_id)).one()
        yield f"pictures/{picture_id}.{media_type.removeprefix('image/')}", [content]


def generate_all_files(
    context: RequestContext, *, language: Language
) -> Generator[tuple[str, Iterable[str | bytes]], None, None]:
    """Yield each file's name and chunks. Its cursor stays open until the next file or `close`."""
    for export_type in ExportType:
        with open_export(
            context, export_type=export_type, scope=UNLIMITED_SCOPE, language=language
        ) as chunks:
            yield f"{export_type}.csv", chunks
    for table_name, file_name in records.RECORD_FILE_NAMES.items():
        source = records.build_records_source(table_name)
        with open_csv(context, source, headers=source.column_names, language=language) as chunks:
            yield f"records/{file_name}.csv", chunks
    yield from generate_picture_files(context)
