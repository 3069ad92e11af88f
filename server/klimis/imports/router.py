from typing import Annotated

from fastapi import APIRouter, Form

from klimis.http.dependencies import CallerDatabase, Database, RequestLanguage
from klimis.imports import service
from klimis.imports.parsing import ParsedFile, parse_file
from klimis.imports.responses import build_preview, build_result
from klimis.imports.schemas import ImportPreviewRead, ImportResultRead, ImportUpload
from klimis.imports.targets import IMPORT_TARGETS
from klimis.roles import ADMIN_ONLY

router = APIRouter(prefix="/imports", tags=["imports"])

UploadForm = Annotated[ImportUpload, Form(media_type="multipart/form-data")]


def parse_upload(upload: ImportUpload, database: CallerDatabase) -> ParsedFile:
    """Authorize the caller, then parse while holding neither a connection nor the write lock."""
    database.authorize_caller(ADMIN_ONLY)
    return parse_file(
        upload.file.file.read(),
        target=IMPORT_TARGETS[upload.import_type],
        column_indexes=upload.column_indexes,
        has_header=upload.has_header,
    )


@router.post("/preview")
def preview_import(
    upload: UploadForm, database: Database, language: RequestLanguage
) -> ImportPreviewRead:
    """Report what `POST /imports` would do with the same form, and write nothing."""
    parsed_file = parse_upload(upload, database)
    with database.begin_read(ADMIN_ONLY) as context:
        changes = service.plan_import(context, parsed_file=parsed_file)
    return build_preview(parsed_file, changes, language)


@router.post("")
def import_file(
    upload: UploadForm, database: Database, language: RequestLanguage
) -> ImportResultRead:
    """Write every valid row in one transaction. A duplicate request changes nothing."""
    parsed_file = parse_upload(upload, database)
    with database.begin_write(ADMIN_ONLY) as context:
        action_counts = service.apply_import(context, parsed_file=parsed_file)
    return build_result(parsed_file, action_counts, language)
