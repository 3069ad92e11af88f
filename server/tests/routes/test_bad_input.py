"""Replaces each input that `openapi.json` declares with bad values, one at a time."""

import json
from urllib.parse import quote
from uuid import uuid4

import pytest

from dev.write_openapi import OPENAPI_PATH
from tests.routes.valid_requests import IMPORT_ROUTES, build_valid_request

OPENAPI = json.loads(OPENAPI_PATH.read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
CASHIER_ROUTES = {"POST /transactions", "POST /shifts/{shift_id}/cash-movements"}

BAD_TEXTS = (
    "",
    "a\0b",
    "x" * 2_000,
    "NaN",
    "9" * 40,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    str(uuid4()),
)
BAD_NUMBERS = (0, -1, 0.5, 10**9, 2**63, 1e308, float("nan"), float("inf"))
BAD_JSON_VALUES = (*BAD_TEXTS, *BAD_NUMBERS, "\ud800", None, True, [], [None], [str(uuid4())], {})


def list_body_fields(operation):
    content = operation.get("requestBody", {}).get("content", {})
    schema_names = [media["schema"]["$ref"].rpartition("/")[2] for media in content.values()]
    schemas = OPENAPI["components"]["schemas"]
    return [field for name in schema_names for field in schemas[name]["properties"]]


def list_replacements(valid_value):
    """Return each bad value, and for a list of objects, that list with one bad field."""
    replacements = list(BAD_JSON_VALUES)
    if isinstance(valid_value, list) and isinstance(valid_value[0], dict):
        item = valid_value[0]
        replacements += [[item | {key: value}] for key in item for value in BAD_JSON_VALUES]
    return replacements


def generate_bad_requests(scenario, route):
    for parameter in OPERATIONS[route].get("parameters", []):
        for text in BAD_TEXTS:
            request = build_valid_request(scenario, route)
            if parameter["in"] == "path":
                request.path_values[parameter["name"]] = quote(text)
            else:
                request.query[parameter["name"]] = text
            yield request

    for field in list_body_fields(OPERATIONS[route]):
        valid_value = build_valid_request(scenario, route).body.get(field)
        for value in BAD_TEXTS if route in IMPORT_ROUTES else list_replacements(valid_value):
            request = build_valid_request(scenario, route)
            request.body[field] = value
            yield request


def has_input(route):
    return "parameters" in OPERATIONS[route] or "requestBody" in OPERATIONS[route]


@pytest.mark.parametrize("route", list(filter(has_input, OPERATIONS)))
def test_bad_input_never_gives_a_server_error(scenario, route):
    caller = scenario.cashier if route in CASHIER_ROUTES else scenario.admin

    failed_requests = [
        request
        for request in generate_bad_requests(scenario, route)
        if request.send_with(caller.send_request).is_server_error
    ]

    assert failed_requests == []
