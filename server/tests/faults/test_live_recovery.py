import pytest

from tests.support.live import CHANGED_MESSAGE, connect_member, drain_notifications, receive_message
from tests.support.queue import add_ticket


@pytest.fixture
def websocket(server, client, barber):
    drain_notifications(server.address, client)
    with connect_member(server.address, barber) as barber_websocket:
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


def test_reconnected_socket_receives_changes_after_a_server_kill(server, client, shop, barber):
    server.kill()
    server.start()
    drain_notifications(server.address, client)

    with connect_member(server.address, barber) as websocket:
        add_ticket(shop.admin, shop.branch)

        assert receive_message(websocket) == CHANGED_MESSAGE
