"""Turns exceptions into `{code, message, details}` responses in the request's language."""

from dataclasses import asdict
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from klimis.errors import ApiError, DatabaseUnavailableError, InvalidInputError, NotFoundError
from klimis.http.dependencies import get_language
from klimis.localization import Language, load_messages, translate_message
from klimis.logs import log_exception
from klimis.schemas import ErrorRead


def build_error_response(
    status_code: int, code: str, message: str, details: dict[str, Any]
) -> JSONResponse:
    body = ErrorRead(code=code, message=message, details=details)
    return JSONResponse(body.model_dump(mode="json"), status_code)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    values = asdict(error)
    message = translate_message(await get_language(request), error.code, **values)
    details = {to_camel(name): value for name, value in values.items()}
    if error.input_field:
        details["fields"] = {error.input_field: message}
    return build_error_response(error.status_code, error.code, message, details)


def translate_violation(language: Language, violation: ErrorDetails) -> str:
    key = f"validation.{violation['type']}"
    if key not in load_messages(language):
        key = "validation.invalid"
    return translate_message(language, key, **violation.get("ctx", {}))


def format_field_path(violation: ErrorDetails) -> str:
    """Return `lines.0.qty` for the location `("body", "lines", 0, "qty")`."""
    source, *path = violation["loc"]
    if not path or violation["type"] == "json_invalid":
        return str(source)
    return ".".join(str(segment) for segment in path)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    language = await get_language(request)
    fields = {
        format_field_path(violation): translate_violation(language, violation)
        for violation in error.errors()
    }
    first_path, first_message = next(iter(fields.items()))
    return build_error_response(
        InvalidInputError.status_code,
        InvalidInputError.code,
        f"{first_message} ({first_path})",
        {"fields": fields},
    )


async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI wraps an error that is raised while it reads the body, such as the size limit's.
    if isinstance(error.__cause__, ApiError):
        return await handle_api_error(request, error.__cause__)
    code = NotFoundError.code if error.status_code == HTTPStatus.NOT_FOUND else "invalid_request"
    message = translate_message(await get_language(request), code)
    response = build_error_response(error.status_code, code, message, {})
    response.headers.update(error.headers or {})
    return response


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    log_exception("database unavailable", error)
    return await handle_api_error(request, DatabaseUnavailableError())


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_framework_error)
    app.exception_handler(OperationalError)(handle_database_outage)
    app.exception_handler(PoolTimeoutError)(handle_database_outage)
