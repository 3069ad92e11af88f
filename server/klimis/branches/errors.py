from dataclasses import dataclass

from klimis.errors import ConflictError, InvalidInputError


@dataclass
class BranchCodeTakenError(ConflictError):
    code = "branch_code_taken"
    input_field = "code"

    branch_name: str


class BranchCodeFixedError(ConflictError):
    code = "branch_code_fixed"
    input_field = "code"


class SlugTakenError(ConflictError):
    code = "slug_taken"
    input_field = "publicSlug"


class UnpairedCoordinatesError(InvalidInputError):
    code = "unpaired_coordinates"


class BranchArchivedError(ConflictError):
    code = "branch_archived"


class LastBranchError(ConflictError):
    code = "last_branch"


@dataclass
class BranchHasOpenShiftError(ConflictError):
    code = "branch_has_open_shift"

    cashier_name: str
