from dataclasses import asdict
from uuid import UUID

from sqlalchemy import func, select

from klimis.database.context import RequestContext
from klimis.limits import MAX_PICTURE_COUNT, MAX_PICTURE_STORAGE_BYTES, MEGABYTE
from klimis.pictures.encoding import EncodedPicture
from klimis.pictures.errors import (
    PictureNotFoundError,
    PictureStorageFullError,
    WrongPictureKindError,
)
from klimis.pictures.models import Picture, PictureKind


def require_free_storage(context: RequestContext, *, byte_count: int) -> None:
    """PostgreSQL knows a value's length without reading the value."""
    query = select(func.count(), func.coalesce(func.sum(func.octet_length(Picture.content)), 0))
    picture_count, used_bytes = context.session.execute(query).one()
    if picture_count >= MAX_PICTURE_COUNT or used_bytes + byte_count > MAX_PICTURE_STORAGE_BYTES:
        raise PictureStorageFullError(
            max_count=MAX_PICTURE_COUNT, max_megabytes=MAX_PICTURE_STORAGE_BYTES // MEGABYTE
        )


def create_picture(
    context: RequestContext, *, picture_id: UUID, kind: PictureKind, values: EncodedPicture
) -> tuple[Picture, bool]:
    """Return the picture with `picture_id`, and whether this call created it."""
    if stored_picture := context.find_record(Picture, picture_id):
        return stored_picture, False

    require_free_storage(context, byte_count=len(values.content))
    picture = Picture(business_id=context.business_id, id=picture_id, kind=kind, **asdict(values))
    context.session.add(picture)
    context.session.flush()
    return picture, True


def validate_picture_id(
    context: RequestContext, picture_id: UUID | None, *, kind: PictureKind
) -> None:
    """Raise unless `picture_id` is None, or names a picture of `kind` in the caller's business."""
    if picture_id is None:
        return
    picture = context.find_record(Picture, picture_id)
    if picture is None:
        raise PictureNotFoundError
    if picture.kind is not kind:
        raise WrongPictureKindError
