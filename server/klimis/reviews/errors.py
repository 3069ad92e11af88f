from klimis.errors import ConflictError, InvalidInputError


class EntryDiscardedError(ConflictError):
    code = "entry_discarded"


class EntryIdTakenError(ConflictError):
    code = "entry_id_taken"


class ReviewAlreadyRecordedError(ConflictError):
    code = "review_already_recorded"


class ReviewPayloadInvalidError(InvalidInputError):
    code = "review_payload_invalid"
