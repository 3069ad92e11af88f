"""Runs a real server, because the test client buffers a whole response and never disconnects."""

import tracemalloc
from contextlib import ExitStack
from itertools import cycle

import httpx2
import pytest
from pydantic_core import to_jsonable_python
from sqlalchemy import insert
from sqlalchemy.exc import OperationalError

from dev.main import build_dev_settings
from klimis.customers.models import Customer
from klimis.exports import service, streaming
from klimis.exports.csv_writer import generate_csv
from klimis.main import create_app
from tests.support.loopback import TIMEOUT_SECONDS, create_http_client
from tests.support.reports import EXPORT_PATH, build_range
from tests.support.responses import get_error
from tests.support.server_thread import run_server_thread

EXPORT_PARAMS = build_range("2025-03-01") | {"exportType": "customers"}


@pytest.fixture(scope="module")
def served_app(database_url):
    settings = build_dev_settings(database_url).model_copy(update={"database_pool_size": 1})
    return create_app(settings)


@pytest.fixture(scope="module")
def address(served_app):
    with run_server_thread(served_app) as server_address:
        yield server_address


@pytest.fixture
def http_client(address, admin):
    with create_http_client(address, admin) as client:
        client.headers["Accept-Encoding"] = "identity"
        yield client


@pytest.fixture
def start_slow_export(served_app, http_client, monkeypatch):
    """Return a function that starts an endless, unread download."""
    monkeypatch.setattr(served_app.state.business_export_slots, "timeout_seconds", TIMEOUT_SECONDS)

    with ExitStack() as downloads:

        def start_download():
            with monkeypatch.context() as patch:
                patch.setattr(service, "generate_csv", lambda *_: cycle(["x" * 1_000_000]))
                download = http_client.stream("GET", EXPORT_PATH, params=EXPORT_PARAMS)
                downloads.enter_context(download).raise_for_status()
            return downloads

        yield start_download


def add_customers(shop, row_count):
    row = {"business_id": shop.id, "name": "Budi", "normalized_name": "budi", "notes": "x" * 400}
    with shop.begin_write() as session:
        session.execute(insert(Customer), [row] * row_count)


def measure_export(http_client):
    """Return the export's row count, and this process's peak allocation in bytes meanwhile."""
    tracemalloc.start()
    try:
        with http_client.stream("GET", EXPORT_PATH, params=EXPORT_PARAMS) as response:
            line_count = sum(chunk.count(b"\n") for chunk in response.iter_bytes())
        return line_count - 1, tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


def test_ten_times_the_rows_take_about_the_same_memory(shop, http_client):
    add_customers(shop, 1_500)
    http_client.get(EXPORT_PATH, params=EXPORT_PARAMS)  # Fills the caches of a first request.
    small_row_count, small_peak_bytes = measure_export(http_client)
    add_customers(shop, 13_500)

    large_row_count, large_peak_bytes = measure_export(http_client)

    assert (small_row_count, large_row_count) == (1_500, 15_000)
    assert large_peak_bytes < small_peak_bytes * 2


def test_sale_succeeds_during_an_export(
    http_client, cashier, build_haircut_sale, start_slow_export
):
    start_slow_export()

    response = http_client.post(
        "/transactions",
        json=to_jsonable_python(build_haircut_sale()),
        headers={"Authorization": f"Bearer {cashier.access_token}"},
    )

    assert response.status_code == 201


def test_second_export_of_a_business_is_rejected(
    served_app, http_client, start_slow_export, monkeypatch
):
    start_slow_export()
    monkeypatch.setattr(served_app.state.business_export_slots, "timeout_seconds", 0.01)

    response = http_client.get(EXPORT_PATH, params=EXPORT_PARAMS)

    assert get_error(response) == (429, "too_many_exports")


def test_another_business_exports_during_an_export(address, other_shop, start_slow_export):
    start_slow_export()

    with create_http_client(address, other_shop.admin) as other_client:
        assert other_client.get(EXPORT_PATH, params=EXPORT_PARAMS).status_code == 200


def test_disconnect_releases_the_connection(http_client, start_slow_export):
    downloads = start_slow_export()

    downloads.close()

    assert http_client.get(EXPORT_PATH, params=EXPORT_PARAMS).status_code == 200


def test_client_that_stops_reading_releases_the_connection(
    http_client, start_slow_export, monkeypatch
):
    monkeypatch.setattr(streaming, "SEND_TIMEOUT_SECONDS", 0.5)

    start_slow_export()

    assert http_client.get(EXPORT_PATH, params=EXPORT_PARAMS).status_code == 200


@pytest.mark.parametrize("encoding", ["identity", "gzip"])
def test_failure_midway_breaks_the_transfer(http_client, monkeypatch, encoding):
    def fail_after_header(*arguments):
        yield next(generate_csv(*arguments))
        raise OperationalError("FETCH", None, ConnectionResetError())

    monkeypatch.setattr(service, "generate_csv", fail_after_header)

    with pytest.raises(httpx2.RemoteProtocolError, match="incomplete chunked read"):
        http_client.get(EXPORT_PATH, params=EXPORT_PARAMS, headers={"Accept-Encoding": encoding})
