"""Devices that sell at once, and resend an unacknowledged sale as the app's outbox does."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import httpx2
from pydantic_core import to_jsonable_python

from tests.support.loopback import create_http_client
from tests.support.waiting import wait_until

DEVICE_COUNT = 8
MAX_SALES_PER_DEVICE = 200
# The outcome of a request that got no status code.
CONNECTION_LOST = "connection lost"


class SalesLoad:
    def __init__(self, build_sale):
        self.acknowledged_sales = []
        self.outcomes = []
        self.stop_event = Event()
        self._build_sale = build_sale

    def run_device(self, address, cashier):
        sync_params = {}
        with create_http_client(address, cashier) as http_client:
            for _ in range(MAX_SALES_PER_DEVICE):
                if self.stop_event.is_set():
                    return
                self._push_sale(http_client, to_jsonable_python(self._build_sale()))
                if page := self._send_request(http_client, "GET", "/sync", params=sync_params):
                    sync_params = {"since": page["cursor"]}

    def wait_for_sales(self, sale_count):
        expected_count = len(self.acknowledged_sales) + sale_count
        wait_until(lambda: len(self.acknowledged_sales) >= expected_count)

    def _push_sale(self, http_client, body):
        def try_push():
            sale = self._send_request(http_client, "POST", "/transactions", json=body)
            if sale:
                self.acknowledged_sales.append(sale)
            return sale

        wait_until(try_push)

    def _send_request(self, http_client, method, path, **options):
        """Record the outcome, and return the body of a success or None."""
        try:
            response = http_client.request(method, path, **options)
        except httpx2.TransportError:
            self.outcomes.append(CONNECTION_LOST)
            return None
        self.outcomes.append(response.status_code)
        return response.json() if response.is_success else None


@contextmanager
def run_sales_load(address, cashier, build_sale):
    """Sell until the block exits. Every sale that was sent is acknowledged by then."""
    load = SalesLoad(build_sale)
    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        devices = [executor.submit(load.run_device, address, cashier) for _ in range(DEVICE_COUNT)]
        try:
            yield load
        finally:
            load.stop_event.set()
    for device in devices:
        device.result()
