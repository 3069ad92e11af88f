import pytest

from tests.support.live import CHANGED_MESSAGE, connect_member, drain_notifications, receive_message
from tests.support.loopback import create_http_client
from tests.support.server_process import run_server_process


@pytest.fixture(scope="module")
def addresses(database_url):
    with run_server_process(database_url) as first, run_server_process(database_url) as second:
        yield first.address, second.address


def add_ticket_through(address, shop):
    with create_http_client(address, shop.admin) as http_client:
        body = {"branchId": str(shop.branch.id), "name": "Yoga"}
        http_client.post("/queue", json=body).raise_for_status()


def test_change_through_one_process_reaches_a_device_on_the_other(addresses, client, shop, barber):
    write_address, live_address = addresses
    drain_notifications(live_address, client)

    with connect_member(live_address, barber) as websocket:
        add_ticket_through(write_address, shop)

        assert receive_message(websocket) == CHANGED_MESSAGE


def test_change_never_reaches_a_device_of_another_business(addresses, client, shop, other_shop):
    write_address, live_address = addresses
    drain_notifications(live_address, client)

    with connect_member(live_address, other_shop.admin) as websocket:
        add_ticket_through(write_address, shop)
        drain_notifications(live_address, client)

        with pytest.raises(TimeoutError):
            websocket.recv(timeout=0)
