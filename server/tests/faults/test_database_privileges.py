"""A database owner without CREATEROLE. The owner in the other modules here has it."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.exc import ProgrammingError

from dev.databases import migrate_database
from dev.main import build_dev_settings
from klimis.main import create_app
from tests.faults.cluster import run_cluster
from tests.support.shop import Shop


@pytest.fixture
def cluster(cluster_template):
    """Roles belong to the cluster, so each test needs a new one."""
    with run_cluster(cluster_template) as private_cluster:
        yield private_cluster


def test_migration_names_the_grant_that_the_owner_lacks(cluster):
    database_url = cluster.create_database("klimis")

    with pytest.raises(ProgrammingError, match="GRANT klimis_request TO klimis;"):
        migrate_database(database_url)


def test_migration_names_the_visitor_role_too(cluster):
    database_url = cluster.create_database("klimis")
    cluster.execute_sql("CREATE ROLE klimis_request; GRANT klimis_request TO klimis")

    with pytest.raises(ProgrammingError, match="GRANT klimis_visitor TO klimis;"):
        migrate_database(database_url)


def test_owner_that_was_granted_both_roles_serves_requests(cluster):
    database_url = cluster.create_database("klimis")
    cluster.execute_sql("CREATE ROLE klimis_request; GRANT klimis_request TO klimis")
    cluster.execute_sql("CREATE ROLE klimis_visitor; GRANT klimis_visitor TO klimis")

    migrate_database(database_url)

    with TestClient(create_app(build_dev_settings(database_url))) as client:
        assert Shop(client).admin.post("/customers", json={"name": "Budi"}).status_code == 201
