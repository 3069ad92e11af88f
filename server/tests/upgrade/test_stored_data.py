"""After the upgrade, a database of release 1.0 gives the responses that 1.0 gave."""

import csv
from hashlib import sha256

import pytest

from dev.databases import SERVER_DIRECTORY
from tests.support.release import (
    ADMIN_HEADERS,
    load_release_file,
    remove_added_fields,
)
from tests.support.responses import get_success_body

RESPONSES = load_release_file("responses.json")
EXPORTS = load_release_file("exports.json")
RELEASED_MIGRATIONS_HASH = "4006241ea5dbae9b3f2615e73c796269e546dfb3cfd6f9c4709ca5a18c9b2078"


def parse_csv(text):
    return list(csv.DictReader(text.splitlines()))


@pytest.mark.parametrize("path", RESPONSES)
def test_response_keeps_its_values(shared_client, path):
    body = get_success_body(shared_client.get(path, headers=ADMIN_HEADERS))

    assert remove_added_fields(body, RESPONSES[path]) == RESPONSES[path]


@pytest.mark.parametrize("path", EXPORTS)
def test_export_keeps_its_cells(shared_client, path):
    expected = parse_csv(EXPORTS[path])

    content = shared_client.get(path, headers=ADMIN_HEADERS).content

    assert remove_added_fields(parse_csv(content.decode("utf-8-sig")), expected) == expected


def test_released_migrations_are_unchanged():
    directory = SERVER_DIRECTORY / "migrations" / "versions"
    paths = sorted([*directory.glob("000[12]_*.py"), *directory.glob("0002_*/*.sql")])

    content = b"".join(path.read_bytes() for path in paths)

    assert sha256(content).hexdigest() == RELEASED_MIGRATIONS_HASH
