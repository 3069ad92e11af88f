"""PostgreSQL's processes are suspended, so its sockets stay open and nothing responds."""

import pytest
from fastapi.testclient import TestClient

from dev.main import build_dev_settings
from klimis.database import watchdog
from klimis.main import create_app
from tests.support.responses import get_error
from tests.support.shop import Shop
from tests.support.waiting import wait_until


@pytest.fixture
def watched_client(database_url, monkeypatch):
    monkeypatch.setattr(watchdog, "PROBE_INTERVAL_SECONDS", 0.2)
    with TestClient(create_app(build_dev_settings(database_url))) as client:
        yield client


def test_requests_fail_with_503(cluster, watched_client):
    admin = Shop(watched_client).admin

    with cluster.suspend_processes():
        responses = [admin.post("/customers", json={"name": "Budi"}), watched_client.get("/health")]

    assert list(map(get_error, responses)) == [(503, "database_unavailable")] * 2


def test_requests_succeed_again_afterwards(cluster, watched_client):
    admin = Shop(watched_client).admin
    with cluster.suspend_processes():
        watched_client.get("/health")

    wait_until(lambda: watched_client.get("/health").is_success)

    assert admin.post("/customers", json={"name": "Budi"}).status_code == 201
