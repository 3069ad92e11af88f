from collections import Counter
from collections.abc import Iterator
from itertools import chain, islice

from klimis.imports.fields import REQUIRED_FIELDS
from klimis.imports.parsing import ParsedFile, SkippedRow, create_excerpt
from klimis.imports.schemas import (
    ImportColumnRead,
    ImportFieldRead,
    ImportPreviewRead,
    ImportResultRead,
    ImportRowRead,
    SkippedRowRead,
)
from klimis.imports.table import Table
from klimis.imports.targets import Change, ImportAction
from klimis.localization import Language, translate_message

PREVIEW_ROW_COUNT = 100


def serialize_skipped_row(row: SkippedRow, language: Language) -> SkippedRowRead:
    message = translate_message(language, f"import_row.{row.code}", **row.message_values)
    return SkippedRowRead(row_number=row.number, code=row.code, message=message)


def serialize_column(table: Table, index: int) -> ImportColumnRead:
    cells = (row.get_cell(index) for row in table.rows[:PREVIEW_ROW_COUNT])
    return ImportColumnRead(
        header=create_excerpt(table.headers[index]),
        example=create_excerpt(next(filter(None, cells), "")),
    )


def build_result(
    parsed_file: ParsedFile, action_counts: Counter[ImportAction], language: Language
) -> ImportResultRead:
    return ImportResultRead(
        created_count=action_counts[ImportAction.CREATE],
        updated_count=action_counts[ImportAction.UPDATE],
        unchanged_count=action_counts[ImportAction.KEEP],
        skipped_rows=[serialize_skipped_row(row, language) for row in parsed_file.skipped_rows],
    )


def build_preview(
    parsed_file: ParsedFile, changes: Iterator[Change], language: Language
) -> ImportPreviewRead:
    first_changes = list(islice(changes, PREVIEW_ROW_COUNT))
    action_counts = Counter(change.action for change in chain(first_changes, changes))
    table = parsed_file.table
    return ImportPreviewRead(
        **dict(build_result(parsed_file, action_counts, language)),
        sheet_name=table.sheet_name,
        row_count=len(table.rows),
        columns=[serialize_column(table, index) for index in range(len(table.headers))],
        fields=[
            ImportFieldRead(
                field=field,
                column_index=parsed_file.column_indexes.get(field),
                is_required=field in REQUIRED_FIELDS,
            )
            for field in parsed_file.target.fields
        ],
        rows=[
            ImportRowRead(row_number=change.row_number, action=change.action, **change.values)
            for change in first_changes
        ],
    )
