"""Replaces each input that `openapi.json` declares with each bad value.

A value is first sent in all of a request's inputs at once, since the response names every input
that validation rejects. Only the remaining inputs, which reach the endpoint, need a request each.
"""

import json
from collections.abc import Callable
from dataclasses import dataclass
from urllib.parse import quote
from uuid import uuid4

import pytest

from dev.write_openapi import OPENAPI_PATH
from tests.routes.valid_requests import ROUTE_CASES, build_valid_request

OPENAPI = json.loads(OPENAPI_PATH.read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}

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


def list_body_fields(route):
    content = OPERATIONS[route].get("requestBody", {}).get("content", {})
    schema_names = [media["schema"]["$ref"].rpartition("/")[2] for media in content.values()]
    schemas = OPENAPI["components"]["schemas"]
    return [field for name in schema_names for field in schemas[name]["properties"]]


def replace_parameter(request, name, text):
    if f"{{{name}}}" in request.route:
        request.path_values[name] = quote(text)
    else:
        request.query[name] = text


def replace_body_field(request, name, value):
    request.body[name] = value


def replace_item_field(request, path, value):
    list_name, index, name = path.split(".")
    request.body[list_name][int(index)][name] = value


@dataclass
class InputGroup:
    # As in the `details.fields` of an error, such as "lines.0.qty".
    names: list[str]
    bad_values: tuple
    replace_input: Callable


def list_input_groups(scenario, route):
    parameter_names = [parameter["name"] for parameter in OPERATIONS[route].get("parameters", [])]
    body_values = BAD_TEXTS if ROUTE_CASES[route].files else BAD_JSON_VALUES
    item_paths = [
        f"{list_name}.0.{name}"
        for list_name, items in (build_valid_request(scenario, route).body or {}).items()
        if isinstance(items, list) and isinstance(items[0], dict)
        for name in items[0]
    ]
    groups = [
        InputGroup(parameter_names, BAD_TEXTS, replace_parameter),
        InputGroup(list_body_fields(route), body_values, replace_body_field),
        InputGroup(item_paths, BAD_JSON_VALUES, replace_item_field),
    ]
    return [group for group in groups if group.names]


def get_permitted_caller(scenario, route):
    statuses = ROUTE_CASES[route].statuses_by_caller
    return getattr(scenario, min(statuses, key=statuses.get, default="admin"))


def send_bad_value(scenario, route, group, value):
    """Yield `(input names, response)` for each request that `value` needs."""

    def send_value_in(names):
        request = build_valid_request(scenario, route)
        for name in names:
            group.replace_input(request, name, value)
        return request.send_with(get_permitted_caller(scenario, route).send_request)

    response = send_value_in(group.names)
    yield group.names, response
    if len(group.names) > 1:
        details = response.json()["details"] if response.status_code == 422 else {}
        for name in group.names:
            if name not in details.get("fields", {}):
                yield [name], send_value_in([name])


def has_input(route):
    return "parameters" in OPERATIONS[route] or "requestBody" in OPERATIONS[route]


@pytest.mark.parametrize("route", list(filter(has_input, OPERATIONS)))
def test_bad_input_never_gives_a_server_error(request, route):
    scenario = request.getfixturevalue("shared_scenario" if route.startswith("GET") else "scenario")

    failures = [
        (names, value)
        for group in list_input_groups(scenario, route)
        for value in group.bad_values
        for names, response in send_bad_value(scenario, route, group, value)
        if response.is_server_error
    ]

    assert failures == []
