from dataclasses import dataclass

from klimis.errors import ConflictError, InvalidInputError


class SelfMergeError(InvalidInputError):
    code = "customer_self_merge"
    input_field = "duplicateId"


@dataclass
class CustomerAlreadyMergedError(ConflictError):
    code = "customer_already_merged"

    duplicate_name: str
    survivor_name: str


@dataclass
class MergedNotesTooLongError(InvalidInputError):
    code = "merged_notes_too_long"

    max_length: int
