import pytest
from fastapi.testclient import TestClient

from dev.databases import build_database_url
from dev.main import build_dev_settings
from klimis.main import create_app
from tests.support.responses import get_error


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_returns_204(client, method):
    assert client.request(method, "/health").status_code == 204


def test_health_returns_503_without_a_database():
    app = create_app(build_dev_settings(build_database_url("klimis_missing_database")))

    response = TestClient(app).get("/health")

    assert get_error(response) == (503, "database_unavailable")
