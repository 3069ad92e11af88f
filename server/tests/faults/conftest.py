"""Moves the shared fixtures to a private cluster, one per test module."""

import pytest

from dev.databases import migrate_database
from dev.main import build_dev_settings
from klimis.main import create_app
from tests.faults.cluster import create_cluster_template, run_cluster
from tests.support.client import open_client
from tests.support.mailer import RecordingMailer


@pytest.fixture(scope="session")
def cluster_template():
    with create_cluster_template() as directory:
        yield directory


@pytest.fixture(scope="module")
def cluster(cluster_template):
    with run_cluster(cluster_template) as private_cluster:
        yield private_cluster


@pytest.fixture(scope="module")
def database_url(cluster):
    url = cluster.create_database("klimis", owner_attributes="CREATEROLE")
    migrate_database(url)
    return url


@pytest.fixture(scope="module")
def client(database_url):
    app = create_app(build_dev_settings(database_url), RecordingMailer())
    with open_client(app) as app_client:
        yield app_client


@pytest.fixture
def create_backup(cluster, database_url):
    return lambda: cluster.run_program("pg_dump", "--format=custom", "--file=backup", database_url)


@pytest.fixture
def restore_backup(cluster, database_url):
    options = ["--clean", "--single-transaction", "--dbname", database_url]
    return lambda: cluster.run_program("pg_restore", *options, "backup")
