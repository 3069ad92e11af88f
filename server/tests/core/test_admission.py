"""Thirty phones of one business retry while its write lock is held."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from tests.support.waiting import wait_until

PHONE_COUNT = 30
BLOCKED_COUNT_QUERY = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


def post_customer(shop):
    return shop.admin.post("/customers", json={"name": "Budi"})


def count_blocked_connections(app):
    with app.state.engine.connect() as connection:
        return connection.scalar(BLOCKED_COUNT_QUERY)


@pytest.fixture
def _block_writes(app, shop):
    with ThreadPoolExecutor(PHONE_COUNT) as executor, shop.begin_write():
        writes = [executor.submit(post_customer, shop) for _ in range(PHONE_COUNT)]
        wait_until(lambda: count_blocked_connections(app) > 0)
        yield
    assert {write.result().status_code for write in writes} == {201}


@pytest.mark.usefixtures("_block_writes")
def test_another_business_writes_and_one_connection_is_blocked(app, other_shop):
    assert post_customer(other_shop).status_code == 201
    assert count_blocked_connections(app) == 1


@pytest.mark.usefixtures("_block_writes")
def test_same_business_still_reads(admin):
    assert admin.get("/sync").status_code == 200
