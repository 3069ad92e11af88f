import os
import subprocess
import sys
from contextlib import contextmanager

import httpx2
import pytest

from dev.databases import SERVER_DIRECTORY
from tests.support.live import (
    CHANGED_MESSAGE,
    TIMEOUT_SECONDS,
    bind_loopback_socket,
    connect_member,
    drain_notifications,
    get_address,
    receive_message,
)


@contextmanager
def run_server_process(database_url):
    with bind_loopback_socket() as server_socket:
        descriptor = server_socket.fileno()
        arguments = ["--factory", "dev.main:create_dev_app", "--fd", str(descriptor)]
        with subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"DATABASE_URL": database_url},
            pass_fds=[descriptor],
        ) as process:
            try:
                yield get_address(server_socket)
            finally:
                process.terminate()


@pytest.fixture(scope="module")
def addresses(database_url):
    with run_server_process(database_url) as first, run_server_process(database_url) as second:
        yield first, second


def add_ticket_through(address, shop):
    httpx2.post(
        f"http://{address}/queue",
        json={"branchId": str(shop.branch.id), "name": "Yoga"},
        headers={"Authorization": f"Bearer {shop.admin.access_token}"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ).raise_for_status()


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
