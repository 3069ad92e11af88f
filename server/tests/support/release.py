"""Opens the database that release 1.0 wrote. The files in `RELEASE_DIRECTORY` never change."""

import json
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path

import psycopg
import time_machine

from dev.databases import create_temporary_database, migrate_database
from dev.main import build_dev_settings
from klimis.main import create_app
from tests.support.client import open_client
from tests.support.mailer import RecordingMailer

RELEASE_DIRECTORY = Path(__file__).parents[1] / "upgrade" / "release_1_0"
RELEASE_REVISION = "0002"
TABLES_WITH_SUMMARY_TRIGGERS = ("transactions", "transaction_lines")


def load_release_file(file_name):
    return json.loads((RELEASE_DIRECTORY / file_name).read_bytes())


DEVICES = load_release_file("devices.json")
ADMIN_HEADERS = {"Authorization": f"Bearer {DEVICES['adminAccessToken']}"}
CASHIER_HEADERS = {"Authorization": f"Bearer {DEVICES['cashierAccessToken']}"}


def travel_to_dump_time():
    return time_machine.travel(datetime.fromisoformat(DEVICES["capturedAt"]).timestamp())


def insert_release_rows(database_url, extra_sql=""):
    """The dump already holds the summary rows, so the triggers must not add them again."""
    with psycopg.connect(database_url) as connection:
        for table_name in TABLES_WITH_SUMMARY_TRIGGERS:
            connection.execute(f"ALTER TABLE {table_name} DISABLE TRIGGER USER")
        connection.execute((RELEASE_DIRECTORY / "rows.sql").read_text())
        connection.execute(extra_sql)
        for table_name in TABLES_WITH_SUMMARY_TRIGGERS:
            connection.execute(f"ALTER TABLE {table_name} ENABLE TRIGGER USER")


@contextmanager
def create_upgraded_database(name_prefix, *, extra_sql=""):
    with create_temporary_database(name_prefix, revision=RELEASE_REVISION) as database_url:
        with travel_to_dump_time():
            insert_release_rows(database_url, extra_sql)
            migrate_database(database_url)
        yield database_url


@contextmanager
def serve_upgraded_database(*, extra_sql=""):
    """Run `extra_sql` on the rows of release 1.0, upgrade them, and yield a client.

    The tokens in `DEVICES` are valid only within `travel_to_dump_time`.
    """
    with (
        create_upgraded_database("klimis_upgrade", extra_sql=extra_sql) as database_url,
        open_client(create_app(build_dev_settings(database_url), RecordingMailer())) as client,
    ):
        yield client


def remove_added_fields(actual, expected):
    """Return the JSON value `actual` without the object fields that `expected` lacks."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {
            name: remove_added_fields(value, expected[name])
            for name, value in actual.items()
            if name in expected
        }
    if isinstance(actual, list) and isinstance(expected, list) and len(actual) == len(expected):
        return list(map(remove_added_fields, actual, expected))
    return actual
