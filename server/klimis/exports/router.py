from typing import Annotated

from fastapi import APIRouter, Query, Response

from klimis.exports.service import ExportType, open_export
from klimis.exports.streaming import CsvResponse, ExportDatabase, ResponseStack, manage_export_pool
from klimis.http.dependencies import RequestLanguage
from klimis.reports.scope import ScopeQuery
from klimis.roles import ADMIN_ONLY

router = APIRouter(tags=["exports"], lifespan=manage_export_pool)


@router.get(
    "/reports/export.csv",
    # With CsvResponse here, the OpenAPI file would describe the JSON errors as CSV too.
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
    chunks = response_stack.enter_context(
        open_export(context, export_type=export_type, scope=scope, language=language)
    )
    file_name = f"{export_type}_{scope.from_date}_{scope.to_date}.csv"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return CsvResponse(chunks, headers=headers)
