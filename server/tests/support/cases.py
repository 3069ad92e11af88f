import json

import pytest

from dev.databases import SERVER_DIRECTORY

CASES_DIRECTORY = SERVER_DIRECTORY.parent / "test-cases"


def load_cases(file_name):
    """Return the cases that the app's tests also run."""
    return json.loads((CASES_DIRECTORY / file_name).read_bytes())


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])
