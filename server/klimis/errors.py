"""Errors that the API returns as `{code, message, details}`."""

from dataclasses import asdict, astuple, dataclass
from http import HTTPStatus
from typing import ClassVar, Self


@dataclass
class ApiError(Exception):
    """A rejected request. A subclass declares its values as dataclass fields.

    The fields become the response's `details`, and fill the placeholders of the user's message,
    which the catalogs in `locales/` hold under `code`.
    """

    status_code: ClassVar[int]
    code: ClassVar[str]
    # The camelCase request field at which a form shows the message, if there is one.
    input_field: ClassVar[str | None] = None

    def __reduce__(self) -> tuple[type[Self], tuple[object, ...]]:
        """Pickle the fields, so that a child process can raise the error."""
        return type(self), astuple(self)

    def __str__(self) -> str:
        values = ", ".join(f"{name}={value}" for name, value in asdict(self).items())
        return f"{self.code}({values})"


class UnauthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class BranchForbiddenError(ForbiddenError):
    code = "branch_forbidden"


class CounterForbiddenError(ForbiddenError):
    code = "counter_forbidden"


class OperatorRequiredError(ForbiddenError):
    code = "operator_required"


class OperatorRejectedError(ForbiddenError):
    """Not a 401, which tells a counter that its own token is revoked."""

    code = "operator_rejected"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class DatabaseRestoredError(ConflictError):
    code = "database_restored"


@dataclass
class BodyTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "body_too_large"

    max_megabytes: int


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"


class InternalError(ApiError):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"


class DatabaseUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"
