"""Phones update late, so the API only grows."""

import json
from dataclasses import dataclass, field

import pytest

from dev.write_openapi import OPENAPI_PATH
from tests.support.release import load_release_file


@dataclass
class Fields:
    """Dotted paths, such as `body.lines.qty`. An enum value is a path too: `body.method=cash`."""

    paths: set = field(default_factory=set)
    required_paths: set = field(default_factory=set)

    def add_field(self, document, path, schema, *, is_required):
        self.paths.add(path)
        if is_required:
            self.required_paths.add(path)
        self.add_children(document, path, schema)

    def add_children(self, document, path, schema):
        if "$ref" in schema:
            schema = document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
        self.paths.update(f"{path}={value}" for value in schema.get("enum", []))
        for name, child in schema.get("properties", {}).items():
            is_required = name in schema.get("required", [])
            self.add_field(document, f"{path}.{name}", child, is_required=is_required)
        for variant in schema.get("anyOf", []):
            self.add_children(document, path, variant)
        if "items" in schema:
            self.add_children(document, path, schema["items"])


RELEASED = load_release_file("openapi.json")
CURRENT = json.loads(OPENAPI_PATH.read_bytes())

for_each_released_route = pytest.mark.parametrize(
    ("method", "path"),
    [(method, path) for path, operations in RELEASED["paths"].items() for method in operations],
)


def collect_request_fields(document, method, path):
    operation = document["paths"][path][method]
    fields = Fields(paths={"path", "query", "header"})
    for parameter in operation.get("parameters", []):
        name = f"{parameter['in']}.{parameter['name']}"
        fields.add_field(document, name, parameter["schema"], is_required=parameter["required"])
    for media in operation.get("requestBody", {}).get("content", {}).values():
        fields.add_field(document, "body", media["schema"], is_required=True)
    return fields


def collect_response_fields(document, method, path):
    fields = Fields()
    for status, response in document["paths"][path][method]["responses"].items():
        for media in response.get("content", {}).values():
            fields.add_field(document, status, media["schema"], is_required=True)
    return fields


@for_each_released_route
def test_request_accepts_every_released_field(method, path):
    released = collect_request_fields(RELEASED, method, path)

    assert released.paths - collect_request_fields(CURRENT, method, path).paths == set()


@for_each_released_route
def test_request_requires_no_new_field(method, path):
    released = collect_request_fields(RELEASED, method, path)
    current = collect_request_fields(CURRENT, method, path)

    # A field may be required inside a new, optional object.
    parent_paths = {
        field_path.rpartition(".")[0]
        for field_path in current.required_paths - released.required_paths
    }

    assert parent_paths & {"", *released.paths} == set()


@for_each_released_route
def test_response_keeps_every_released_field(method, path):
    released = collect_response_fields(RELEASED, method, path)

    assert released.paths - collect_response_fields(CURRENT, method, path).paths == set()
