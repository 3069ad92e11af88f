from http import HTTPStatus

from klimis.errors import ApiError


class TooManyExportsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_exports"
