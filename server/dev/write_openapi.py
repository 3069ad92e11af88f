"""Writes `openapi.json`, from which the app's API types, enums and limits are generated."""

import json
from typing import Any

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from dev.databases import SERVER_DIRECTORY
from dev.main import create_dev_app
from klimis import limits

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    input_limits = {
        to_camel(name.lower()): value
        for name, value in vars(limits).items()
        if name.startswith(("MIN_", "MAX_"))
    }
    return app.openapi() | {"x-limits": input_limits}


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(create_dev_app()), indent=2) + "\n")
