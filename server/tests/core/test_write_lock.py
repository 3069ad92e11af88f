"""A server host that loses power leaves its transaction, and so a business's write lock, open."""

from fastapi.testclient import TestClient

from dev.main import build_dev_settings
from klimis.database import engine
from klimis.database.changes import lock_business
from klimis.main import create_app
from tests.support.responses import get_error
from tests.support.shop import Shop


def test_write_that_cannot_get_the_lock_returns_503(database_url, monkeypatch):
    monkeypatch.setitem(engine.SESSION_SETTINGS, "lock_timeout", "100ms")
    with TestClient(create_app(build_dev_settings(database_url))) as client:
        shop = Shop(client)

        with shop.begin_write():
            response = shop.admin.post("/customers", json={"name": "Budi"})

    assert get_error(response) == (503, "database_unavailable")


def test_abandoned_transaction_releases_the_lock(database_url, shop, monkeypatch):
    monkeypatch.setitem(engine.SESSION_SETTINGS, "idle_in_transaction_session_timeout", "1s")
    failed_host_engine = engine.create_database_engine(build_dev_settings(database_url))
    abandoned_session = engine.create_session_factory(failed_host_engine)()
    lock_business(abandoned_session, shop.id)

    response = shop.admin.post("/customers", json={"name": "Budi"})
    abandoned_session.invalidate()

    assert response.status_code == 201
