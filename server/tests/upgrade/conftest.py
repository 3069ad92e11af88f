"""The rows of release 1.0 are migrated once, and the tests run on copies of the result."""

from contextlib import contextmanager
from uuid import uuid4

import pytest
from sqlalchemy import make_url

from dev.databases import build_database_url, connect_to_server, drop_database
from dev.main import build_dev_settings
from klimis.main import create_app
from tests.support.client import open_client
from tests.support.mailer import RecordingMailer
from tests.support.release import create_upgraded_database, travel_to_dump_time


@contextmanager
def serve_database_copy(template_name):
    database_name = f"klimis_upgrade_{uuid4().hex}"
    with connect_to_server() as connection:
        connection.execute(f"CREATE DATABASE {database_name} TEMPLATE {template_name}")
    try:
        settings = build_dev_settings(build_database_url(database_name))
        with open_client(create_app(settings, RecordingMailer())) as client:
            yield client
    finally:
        drop_database(database_name)


@pytest.fixture(autouse=True)
def _travel_to_dump_time():
    with travel_to_dump_time():
        yield


@pytest.fixture(scope="session")
def template_name():
    with create_upgraded_database("klimis_upgrade_template") as database_url:
        yield make_url(database_url).database


@pytest.fixture(scope="session")
def shared_client(template_name):
    """For tests that change nothing."""
    with serve_database_copy(template_name) as client:
        yield client


@pytest.fixture
def upgraded_client(template_name):
    with serve_database_copy(template_name) as client:
        yield client
