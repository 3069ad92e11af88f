"""Moves the shared fixtures to a private cluster, one per test module."""

import pytest
from fastapi.testclient import TestClient

from dev.databases import migrate_database
from dev.main import build_dev_settings
from klimis.main import create_app
from tests.faults.cluster import run_cluster
from tests.support.mailer import RecordingMailer
from tests.support.server_process import run_server_process


@pytest.fixture(scope="module")
def cluster():
    with run_cluster() as private_cluster:
        yield private_cluster


@pytest.fixture(scope="module")
def database_url(cluster):
    url = cluster.create_database("klimis", owner_attributes="CREATEROLE")
    migrate_database(url)
    return url


@pytest.fixture(scope="module")
def client(database_url):
    app = create_app(build_dev_settings(database_url), RecordingMailer())
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture(scope="module")
def server(database_url):
    with run_server_process(database_url) as server_process:
        yield server_process


@pytest.fixture
def create_backup(cluster, database_url):
    return lambda: cluster.run_program("pg_dump", "--format=custom", "--file=backup", database_url)


@pytest.fixture
def restore_backup(cluster, database_url):
    options = ["--clean", "--single-transaction", "--dbname", database_url]
    return lambda: cluster.run_program("pg_restore", *options, "backup")
