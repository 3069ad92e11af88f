from dataclasses import dataclass

from klimis.errors import ConflictError, InvalidInputError, NotFoundError


class UnreadablePictureError(InvalidInputError):
    code = "picture_unreadable"


@dataclass
class TooManyPixelsError(InvalidInputError):
    code = "picture_too_many_pixels"

    max_megapixels: int
    max_side: int


@dataclass
class PictureStorageFullError(ConflictError):
    code = "picture_storage_full"

    max_count: int
    max_megabytes: int


class PictureNotFoundError(NotFoundError):
    code = "picture_not_found"


class WrongPictureKindError(InvalidInputError):
    code = "wrong_picture_kind"
