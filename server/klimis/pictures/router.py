from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Form, Request, Response

from klimis.http.admission import SLOT_TIMEOUT_SECONDS, get_tenant_key
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.http.slots import Slots
from klimis.pictures import service
from klimis.pictures.encoding import encode_picture
from klimis.pictures.models import Picture
from klimis.pictures.responses import build_picture_response
from klimis.pictures.schemas import PictureRead, PictureUpload
from klimis.roles import ADMIN_ONLY, ANY_ROLE

# Each decoding takes a core, and up to a few hundred megabytes.
WORKER_UPLOAD_COUNT = 2
MAX_WAITING_COUNT = 20

UploadForm = Annotated[PictureUpload, Form(media_type="multipart/form-data")]


@asynccontextmanager
async def manage_upload_slots(app: FastAPI) -> AsyncIterator[None]:
    app.state.business_picture_slots = Slots(1, MAX_WAITING_COUNT, SLOT_TIMEOUT_SECONDS)
    app.state.worker_picture_slots = Slots(
        WORKER_UPLOAD_COUNT, MAX_WAITING_COUNT, SLOT_TIMEOUT_SECONDS
    )
    yield


async def reserve_upload_slot(request: Request) -> AsyncIterator[None]:
    async with (
        request.app.state.business_picture_slots.acquire_slot(get_tenant_key(request)),
        request.app.state.worker_picture_slots.acquire_slot(),
    ):
        yield


router = APIRouter(prefix="/pictures", tags=["pictures"], lifespan=manage_upload_slots)


@router.put(
    "/{picture_id}",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(PictureRead),
    dependencies=[Depends(reserve_upload_slot, scope="function")],
)
def upload_picture(
    picture_id: UUID, upload: UploadForm, response: Response, database: Database
) -> PictureRead:
    """A picture to which no record refers is deleted a day after its upload."""
    with database.begin_read(ADMIN_ONLY) as context:
        if stored_picture := context.find_record(Picture, picture_id):
            response.status_code = HTTPStatus.OK
            return PictureRead.model_validate(stored_picture)

    values = encode_picture(upload.file.file, kind=upload.kind)
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        picture, is_created = service.create_picture(
            context, picture_id=picture_id, kind=upload.kind, values=values
        )
        response.status_code = get_creation_status(is_created)
        return PictureRead.model_validate(picture)


@router.get(
    "/{picture_id}",
    response_class=Response,
    responses={200: {"content": {"image/*": {"schema": {"type": "string"}}}}},
)
def get_picture(picture_id: UUID, database: Database) -> Response:
    """A logo is a PNG, and any other picture a JPEG. A counter needs no operator."""
    with database.begin_read(ANY_ROLE) as context:
        return build_picture_response(context.get_record(Picture, picture_id))
