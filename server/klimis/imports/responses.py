from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import asdict
from itertools import islice
from operator import attrgetter

from klimis.imports.changes import Change, ImportAction
from klimis.imports.differences import generate_differences
from klimis.imports.fields import FIELDS_BY_TYPE, REQUIRED_FIELDS
from klimis.imports.findings import Findings, RowMessage, UncertainMatch
from klimis.imports.parsing import ParsedFile
from klimis.imports.schemas import (
    ImportCategoryRead,
    ImportDifferenceRead,
    ImportFieldRead,
    ImportPreviewRead,
    ImportResultRead,
    ImportRowRead,
    MatchCandidateRead,
    SkippedRowRead,
    UncertainMatchRead,
)
from klimis.localization import Language, translate_message

PREVIEW_ROW_COUNT = 100
# Of warnings, updated rows, uncertain matches and categories. Skipped rows are all listed.
MAX_LISTED_COUNT = 1_000


def serialize_messages(rows: Iterable[RowMessage], language: Language) -> Iterator[SkippedRowRead]:
    for row in sorted(rows, key=attrgetter("number")):
        message = translate_message(language, f"import_row.{row.code}", **row.message_values)
        yield SkippedRowRead(row_number=row.number, code=row.code, message=message)


def serialize_change(change: Change) -> ImportRowRead:
    differences = list(map(ImportDifferenceRead.model_validate, generate_differences(change)))
    return ImportRowRead(
        row_number=change.row_number, action=change.action, differences=differences, **change.values
    )


def serialize_match(match: UncertainMatch) -> UncertainMatchRead:
    candidates = list(map(MatchCandidateRead.model_validate, match.candidates))
    return UncertainMatchRead(row_number=match.row_number, candidates=candidates, **match.values)


def serialize_categories(findings: Findings) -> list[ImportCategoryRead]:
    categories = (
        ImportCategoryRead(name=name, **asdict(gaps))
        for name, gaps in findings.categories.items()
        if gaps.untyped_count or gaps.no_commission_count
    )
    return list(islice(categories, MAX_LISTED_COUNT))


def build_result(
    parsed_file: ParsedFile, action_counts: Counter[ImportAction], language: Language
) -> ImportResultRead:
    findings = parsed_file.findings
    skipped_numbers = {row.number for row in findings.skipped_rows}
    warnings = [row for row in findings.warnings if row.number not in skipped_numbers]
    return ImportResultRead(
        created_count=action_counts[ImportAction.CREATE],
        updated_count=action_counts[ImportAction.UPDATE],
        unchanged_count=action_counts[ImportAction.KEEP],
        skipped_rows=list(serialize_messages(findings.skipped_rows, language)),
        warnings=list(islice(serialize_messages(warnings, language), MAX_LISTED_COUNT)),
        warning_count=len(warnings),
    )


def build_preview(
    parsed_file: ParsedFile, changes: Iterator[Change], language: Language
) -> ImportPreviewRead:
    action_counts: Counter[ImportAction] = Counter()
    rows: list[ImportRowRead] = []
    updated_rows: list[ImportRowRead] = []
    has_stock = False
    for change in changes:
        action_counts[change.action] += 1
        has_stock = has_stock or "opening_stock" in change.values
        if len(rows) < PREVIEW_ROW_COUNT:
            rows.append(serialize_change(change))
        if change.action is ImportAction.UPDATE and len(updated_rows) < MAX_LISTED_COUNT:
            updated_rows.append(serialize_change(change))

    layout, findings = parsed_file.layout, parsed_file.findings
    return ImportPreviewRead(
        **dict(build_result(parsed_file, action_counts, language)),
        sheet_name=layout.sheet_name,
        sheet_names=layout.sheet_names,
        header_row_numbers=layout.header_row_numbers,
        header_candidates=layout.header_candidates,
        row_count=layout.row_count,
        columns=layout.columns,
        unused_columns=layout.unused_columns,
        fields=[
            ImportFieldRead(
                field=field,
                column_index=layout.column_indexes.get(field),
                is_required=field in REQUIRED_FIELDS,
            )
            for field in FIELDS_BY_TYPE[parsed_file.options.import_type]
        ],
        rows=rows,
        updated_rows=updated_rows,
        stock_branch_id=parsed_file.branch.id if has_stock else None,
        ambiguous_date=findings.ambiguous_date,
        categories=serialize_categories(findings),
        uncertain_matches=list(map(serialize_match, findings.uncertain_matches[:MAX_LISTED_COUNT])),
        uncertain_count=len(findings.uncertain_matches),
    )
