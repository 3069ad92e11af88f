from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Form, Request

from klimis.http.admission import get_tenant_key
from klimis.http.dependencies import AppSettings, CallerDatabase, Database, RequestLanguage
from klimis.http.slots import Slots
from klimis.imports.child_process import run_in_child_process
from klimis.imports.errors import TooManyImportsError
from klimis.imports.jobs import ImportJob
from klimis.imports.options import ImportOptions
from klimis.imports.schemas import ImportPreviewRead, ImportResultRead, ImportUpload
from klimis.localization import Language
from klimis.roles import ADMIN_ONLY
from klimis.settings import Settings

WORKER_IMPORT_COUNT = 2
MAX_WAITING_COUNT = 8
SLOT_TIMEOUT_SECONDS = 30

UploadForm = Annotated[ImportUpload, Form(media_type="multipart/form-data")]


def create_import_slots(slot_count: int) -> Slots:
    return Slots(slot_count, MAX_WAITING_COUNT, SLOT_TIMEOUT_SECONDS, TooManyImportsError)


@asynccontextmanager
async def manage_import_slots(app: FastAPI) -> AsyncIterator[None]:
    app.state.business_import_slots = create_import_slots(1)
    app.state.worker_import_slots = create_import_slots(WORKER_IMPORT_COUNT)
    yield


async def reserve_import_slot(request: Request) -> AsyncIterator[None]:
    async with (
        request.app.state.business_import_slots.acquire_slot(get_tenant_key(request)),
        request.app.state.worker_import_slots.acquire_slot(),
    ):
        yield


router = APIRouter(
    prefix="/imports",
    tags=["imports"],
    lifespan=manage_import_slots,
    dependencies=[Depends(reserve_import_slot, scope="function")],
)


def build_job(
    upload: ImportUpload, database: CallerDatabase, settings: Settings, language: Language
) -> ImportJob:
    """Only an Admin's file reaches the parser."""
    database.authorize_caller(ADMIN_ONLY)
    return ImportJob(
        settings=settings,
        auth_session_id=database.auth_session_id,
        language=language,
        content=upload.file.file.read(),
        options=ImportOptions.model_construct(**dict(upload)),
    )


@router.post("/preview")
def preview_import(
    upload: UploadForm, database: Database, settings: AppSettings, language: RequestLanguage
) -> ImportPreviewRead:
    """Report what `POST /imports` would do with the same form, and write nothing."""
    return run_in_child_process(build_job(upload, database, settings, language).preview_file)


@router.post("")
def import_file(
    upload: UploadForm, database: Database, settings: AppSettings, language: RequestLanguage
) -> ImportResultRead:
    """Write every valid row in one transaction. A duplicate request changes nothing."""
    return run_in_child_process(build_job(upload, database, settings, language).import_file)
