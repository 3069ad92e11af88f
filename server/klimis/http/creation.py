"""A POST with a client-generated id returns 201, and a duplicate 200 with the stored record."""

from http import HTTPStatus
from typing import Any

from klimis.schemas import ApiModel


def get_creation_status(is_created: bool) -> HTTPStatus:
    return HTTPStatus.CREATED if is_created else HTTPStatus.OK


def build_duplicate_response_spec(schema: type[ApiModel]) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entry of a duplicate request."""
    return {HTTPStatus.OK.value: {"model": schema, "description": "Already recorded"}}
