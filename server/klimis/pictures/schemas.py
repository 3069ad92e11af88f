from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from klimis.pictures.models import PictureKind
from klimis.schemas import ApiModel


class PictureUpload(ApiModel):
    file: UploadFile = Field(description="A JPEG, PNG or WebP file.")
    kind: PictureKind


class PictureRead(ApiModel):
    id: UUID
    kind: PictureKind
    width: int
    height: int
