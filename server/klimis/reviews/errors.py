from dataclasses import dataclass

from klimis.errors import ConflictError, ForbiddenError, InvalidInputError


class AuthorInactiveError(ForbiddenError):
    code = "author_inactive"


class EntryDiscardedError(ConflictError):
    code = "entry_discarded"


class EntryIdTakenError(ConflictError):
    code = "entry_id_taken"


class ReviewAlreadyRecordedError(ConflictError):
    code = "review_already_recorded"


@dataclass
class TooManyReviewsError(ConflictError):
    """Not a 429, which would end the device's sync run before it pulls the Admin's decisions."""

    code = "too_many_reviews"

    max_count: int


class ReviewPayloadInvalidError(InvalidInputError):
    code = "review_payload_invalid"
