import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.loopback import TIMEOUT_SECONDS
from tests.support.queue import add_ticket
from tests.support.shop import Shop

CHANGED_MESSAGE = {"type": "changed"}


def open_websocket(address):
    return connect(f"ws://{address}/live", open_timeout=TIMEOUT_SECONDS, proxy=None)


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket):
    """Return the server's close code. Fails if a message arrives first."""
    with pytest.raises(ConnectionClosed) as exception_info:
        websocket.recv(TIMEOUT_SECONDS)
    return exception_info.value.rcvd.code


@contextmanager
def connect_member(address, member):
    with open_websocket(address) as websocket:
        websocket.send(json.dumps({"accessToken": member.access_token}))
        assert receive_message(websocket) == {"type": "ready"}
        yield websocket


def drain_notifications(address, client):
    """Wait until the server has handled every earlier write. They arrive in commit order."""
    probe_shop = Shop(client)
    with connect_member(address, probe_shop.admin) as websocket:
        add_ticket(probe_shop.admin, probe_shop.branch)
        receive_message(websocket)
