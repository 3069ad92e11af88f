import json
from contextlib import ExitStack
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from dev.main import build_dev_settings
from klimis.accounts.sessions import TOKEN_LIFETIME
from klimis.http.dependencies import CallerDatabase
from klimis.live import router
from klimis.live.listener import APPLICATION_NAME
from klimis.live.slots import MAX_TOKEN_SOCKET_COUNT
from klimis.main import create_app
from klimis.staff.models import Staff
from tests.support.live import (
    CHANGED_MESSAGE,
    connect_member,
    drain_notifications,
    open_websocket,
    receive_close_code,
    receive_message,
)
from tests.support.queue import add_ticket
from tests.support.server_thread import run_server_thread


@pytest.fixture(scope="module")
def address(database_url):
    with run_server_thread(create_app(build_dev_settings(database_url))) as server_address:
        yield server_address


@pytest.fixture
def connect_device(address, client):
    with ExitStack() as exit_stack:

        def open_connection(member):
            drain_notifications(address, client)
            return exit_stack.enter_context(connect_member(address, member))

        yield open_connection


def terminate_listener_connections(app):
    """End this test database's LISTEN connections, as a restart of PostgreSQL does."""
    statement = text("""
        SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = :name
    """)
    with app.state.session_factory() as session:
        assert any(session.scalars(statement, {"name": APPLICATION_NAME}).all())


def test_queue_change_notifies_a_barber_of_the_branch(shop, admin, barber, connect_device):
    websocket = connect_device(barber)

    add_ticket(admin, shop.branch)

    assert receive_message(websocket) == CHANGED_MESSAGE


def test_queue_change_in_any_branch_notifies_an_admin(shop, admin, connect_device):
    second_branch = shop.add_branch()
    websocket = connect_device(admin)

    add_ticket(admin, second_branch)

    assert receive_message(websocket) == CHANGED_MESSAGE


def test_queue_change_does_not_notify_another_branch(
    shop, admin, barber, connect_device, address, client
):
    second_branch = shop.add_branch()
    websocket = connect_device(barber)

    add_ticket(admin, second_branch)
    drain_notifications(address, client)

    with pytest.raises(TimeoutError):
        websocket.recv(timeout=0)


def test_socket_follows_a_move_to_another_branch(shop, admin, barber, connect_device):
    second_branch = shop.add_branch()
    websocket = connect_device(barber)
    shop.update_record(Staff, barber.id, branch_ids=[second_branch.id])
    receive_message(websocket)

    add_ticket(admin, second_branch)

    assert receive_message(websocket) == CHANGED_MESSAGE


def test_change_during_a_listener_outage_arrives_afterwards(app, shop, admin, connect_device):
    websocket = connect_device(admin)
    terminate_listener_connections(app)

    add_ticket(admin, shop.branch)

    assert receive_message(websocket) == CHANGED_MESSAGE


def test_database_outage_closes_the_socket_with_try_again_later(address, barber, monkeypatch):
    outage_error = OperationalError(statement=None, params=None, orig=ConnectionRefusedError())
    monkeypatch.setattr(CallerDatabase, "authorize_caller", Mock(side_effect=outage_error))

    with open_websocket(address) as websocket:
        websocket.send(json.dumps({"accessToken": barber.access_token}))

        assert receive_close_code(websocket) == 1013


def test_deactivation_closes_the_socket(shop, barber, connect_device):
    websocket = connect_device(barber)

    shop.update_record(Staff, barber.id, active=False)

    assert receive_close_code(websocket) == 4401


def test_sign_out_closes_the_socket(barber, connect_device):
    websocket = connect_device(barber)

    barber.post("/auth/logout").raise_for_status()

    assert receive_close_code(websocket) == 4401


def test_token_expiry_closes_an_idle_socket(barber, connect_device, monkeypatch):
    monkeypatch.setattr(router, "TOKEN_CHECK_INTERVAL_SECONDS", 0.01)
    websocket = connect_device(barber)

    with time_machine.travel(TOKEN_LIFETIME):
        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    "message", [json.dumps({"accessToken": "invalid"}), "{}", "not JSON", b"binary"]
)
def test_invalid_first_message_closes_the_socket(address, message):
    with open_websocket(address) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_socket_that_never_authenticates_times_out(address, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with open_websocket(address) as websocket:
        assert receive_close_code(websocket) == 4401


def test_socket_past_the_tokens_limit_is_closed(address, barber, connect_device):
    for _ in range(MAX_TOKEN_SOCKET_COUNT):
        connect_device(barber)

    with open_websocket(address) as websocket:
        websocket.send(json.dumps({"accessToken": barber.access_token}))

        assert receive_close_code(websocket) == 1013


def test_counter_is_notified_without_an_operator(shop, cashier, connect_device):
    websocket = connect_device(shop.add_counter())

    add_ticket(cashier, shop.branch)

    assert receive_message(websocket) == CHANGED_MESSAGE


def test_revoking_a_counter_closes_its_socket(shop, connect_device):
    counter = shop.add_counter()
    websocket = connect_device(counter)

    shop.admin.delete(f"/devices/{counter.device['id']}")

    assert receive_close_code(websocket) == router.UNAUTHENTICATED_CLOSE_CODE


def test_counter_is_notified_of_a_sale_in_its_branch(shop, create_sale, connect_device):
    websocket = connect_device(shop.add_counter())

    create_sale()

    assert receive_message(websocket) == CHANGED_MESSAGE
