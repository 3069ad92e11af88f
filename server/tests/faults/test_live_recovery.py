import pytest

from dev.main import build_dev_settings
from klimis.main import create_app
from tests.support.live import CHANGED_MESSAGE, connect_member, drain_notifications, receive_message
from tests.support.queue import add_ticket
from tests.support.server_thread import run_server_thread


@pytest.fixture(scope="module")
def address(database_url):
    with run_server_thread(create_app(build_dev_settings(database_url))) as server_address:
        yield server_address


@pytest.fixture
def websocket(address, client, barber):
    drain_notifications(address, client)
    with connect_member(address, barber) as barber_websocket:
        yield barber_websocket


def test_open_socket_is_told_to_pull_after_a_database_crash(cluster, websocket):
    cluster.crash()
    cluster.start()

    assert receive_message(websocket) == CHANGED_MESSAGE


def test_open_socket_receives_changes_made_after_a_database_crash(cluster, shop, websocket):
    cluster.crash()
    cluster.start()
    receive_message(websocket)

    add_ticket(shop.admin, shop.branch)

    assert receive_message(websocket) == CHANGED_MESSAGE
