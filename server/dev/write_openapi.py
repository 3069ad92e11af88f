"""Writes `openapi.json`, from which the app's API types are generated."""

import json

from dev.databases import SERVER_DIRECTORY
from dev.main import create_dev_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_dev_app().openapi(), indent=2) + "\n")
