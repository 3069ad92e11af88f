from dataclasses import dataclass
from uuid import UUID

from klimis.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class ShiftNotFoundError(NotFoundError):
    code = "shift_not_found"


@dataclass
class ShiftAlreadyOpenError(ConflictError):
    code = "shift_already_open"

    shift_id: UUID
    opening_cash: int


class ShiftClosedError(ConflictError):
    code = "shift_closed"


class ShiftBranchArchivedError(ConflictError):
    code = "shift_branch_archived"


@dataclass
class ShiftNotOwnedError(ForbiddenError):
    code = "shift_not_owned"

    cashier_name: str


@dataclass
class CloseReasonRequiredError(InvalidInputError):
    code = "close_reason_required"
    input_field = "reason"

    cashier_name: str
