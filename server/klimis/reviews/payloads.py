"""Reads and cleans an entry's payload, which may be the very input that the API rejected."""

import math
import re
from typing import Any, TypeVar

from pydantic import TypeAdapter, ValidationError
from pydantic_core import PydanticCustomError, to_json

from klimis.reviews.errors import ReviewPayloadInvalidError
from klimis.reviews.models import Review
from klimis.schemas import Amount, ApiModel

# A sale with the maximum line and ticket counts takes 18 KB.
MAX_PAYLOAD_KILOBYTES = 24
MAX_PAYLOAD_DEPTH = 8

# PostgreSQL stores neither U+0000 nor an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")

# The types of Pydantic's errors that no typed-in value can cause.
STRUCTURE_ERROR_TYPE = re.compile(r"missing|enum|.+_type|.+_parsing")

AMOUNT_ADAPTER: TypeAdapter[int] = TypeAdapter(Amount)

ValueT = TypeVar("ValueT")
SchemaT = TypeVar("SchemaT", bound=ApiModel)


def sanitize_text(text: str) -> str:
    return UNSTORABLE_CHARACTER.sub("\N{REPLACEMENT CHARACTER}", text)


def sanitize_json(value: object, depth: int = 0) -> object:
    """Return `value` as JSONB can store it. NaN, infinity and excess nesting become null."""
    if depth > MAX_PAYLOAD_DEPTH:
        return None
    match value:
        case dict():
            return {
                sanitize_text(key): sanitize_json(item, depth + 1) for key, item in value.items()
            }
        case list():
            return [sanitize_json(item, depth + 1) for item in value]
        case str():
            return sanitize_text(value)
        case float() if not math.isfinite(value):
            return None
        case _:
            return value


def sanitize_payload(payload: object) -> object:
    """Return `payload` as a storable JSON object. Any other JSON value is kept under `value`."""
    sanitized_payload = sanitize_json(payload if isinstance(payload, dict) else {"value": payload})
    if len(to_json(sanitized_payload)) > MAX_PAYLOAD_KILOBYTES * 1024:
        raise PydanticCustomError(
            "payload_too_large",
            "payload exceeds {max_kilobytes} KB",
            {"max_kilobytes": MAX_PAYLOAD_KILOBYTES},
        )
    return sanitized_payload


def extract_entry_fields(payload: dict[str, Any], schema: type[ApiModel]) -> dict[str, Any]:
    """Return the fields of `schema` in `payload`, or raise if one is missing or has a wrong type.

    A value that only breaks a limit or a format is kept, as it may be why the entry was rejected.
    """
    field_names = {field.alias for field in schema.model_fields.values()}
    fields = {name: value for name, value in payload.items() if name in field_names}
    try:
        schema.model_validate(fields)
    except ValidationError as error:
        if any(STRUCTURE_ERROR_TYPE.fullmatch(violation["type"]) for violation in error.errors()):
            raise ReviewPayloadInvalidError from error
    return fields


def parse_field(
    payload: dict[str, Any], field_name: str | None, adapter: TypeAdapter[ValueT]
) -> ValueT | None:
    """Return the field's value, or None if it is absent or invalid."""
    if field_name is None:
        return None
    try:
        return adapter.validate_python(payload.get(field_name))
    except ValidationError:
        return None


def parse_amount(payload: dict[str, Any], field_name: str | None) -> int:
    return parse_field(payload, field_name, AMOUNT_ADAPTER) or 0


def parse_payload(review: Review, schema: type[SchemaT], overrides: dict[str, object]) -> SchemaT:
    try:
        return schema.model_validate(review.payload | overrides)
    except ValidationError as error:
        raise ReviewPayloadInvalidError from error
