"""The test's own process handles the writes, and a second one holds the WebSockets."""

import pytest

from tests.support.live import CHANGED_MESSAGE, connect_member, drain_notifications, receive_message
from tests.support.queue import add_ticket
from tests.support.server_process import run_server_process


@pytest.fixture(scope="module")
def address(database_url):
    with run_server_process(database_url) as server:
        yield server.address


def test_change_through_one_process_reaches_a_device_on_the_other(address, client, shop, barber):
    drain_notifications(address, client)

    with connect_member(address, barber) as websocket:
        add_ticket(shop.admin, shop.branch)

        assert receive_message(websocket) == CHANGED_MESSAGE


def test_change_never_reaches_a_device_of_another_business(address, client, shop, other_shop):
    drain_notifications(address, client)

    with connect_member(address, other_shop.admin) as websocket:
        add_ticket(shop.admin, shop.branch)
        drain_notifications(address, client)

        with pytest.raises(TimeoutError):
            websocket.recv(timeout=0)
