from contextlib import closing
from typing import Annotated

from fastapi import APIRouter, Query, Response

from klimis.exports.service import ExportType, generate_all_files, open_export
from klimis.exports.streaming import (
    DownloadResponse,
    ExportDatabase,
    ResponseStack,
    manage_export_pool,
)
from klimis.exports.zip_writer import generate_zip
from klimis.http.dependencies import RequestLanguage
from klimis.reports.scope import ScopeQuery, validate_scope
from klimis.roles import ADMIN_ONLY

router = APIRouter(tags=["exports"], lifespan=manage_export_pool)


@router.get(
    "/reports/export.csv",
    # With a media type here, the OpenAPI file would describe the JSON errors as CSV too.
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
def export_csv(
    scope: ScopeQuery,
    database: ExportDatabase,
    response_stack: ResponseStack,
    language: RequestLanguage,
    export_type: Annotated[ExportType, Query(alias="exportType")] = ExportType.SALES,
) -> Response:
    context = response_stack.enter_context(database.begin_read(ADMIN_ONLY))
    validate_scope(context, scope)
    chunks = response_stack.enter_context(
        open_export(context, export_type=export_type, scope=scope, language=language)
    )
    file_name = f"{export_type}_{scope.from_date}_{scope.to_date}.csv"
    return DownloadResponse(chunks, media_type="text/csv", file_name=file_name)


@router.get(
    "/reports/export.zip",
    response_class=Response,
    responses={200: {"content": {"application/zip": {"schema": {"type": "string"}}}}},
)
def export_everything(
    database: ExportDatabase, response_stack: ResponseStack, language: RequestLanguage
) -> Response:
    """Stream every export for all dates, and every record of the business, from one snapshot."""
    context = response_stack.enter_context(database.begin_read(ADMIN_ONLY))
    files = response_stack.enter_context(closing(generate_all_files(context, language=language)))
    chunks = response_stack.enter_context(closing(generate_zip(files)))
    return DownloadResponse(chunks, media_type="application/zip", file_name="klimis.zip")
