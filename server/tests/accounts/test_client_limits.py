"""The limits on one client address, and on password hashing."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import bcrypt
import pytest
from fastapi.testclient import TestClient

from klimis.accounts import quotas
from klimis.accounts.credentials import HASHING_LOCK
from tests.support.auth import generate_email, register_business, sign_in
from tests.support.responses import get_error
from tests.support.waiting import wait_until

PASSWORD_ROUTES = [
    "register",
    "login",
    "accept",
    "reset-password",
    "change-password",
    "change-email",
    "claim-email",
    "delete-account",
]


@pytest.fixture(autouse=True)
def _lower_limits(monkeypatch):
    monkeypatch.setattr(quotas, "MAX_CLIENT_REGISTRATION_COUNT", 1)
    monkeypatch.setattr(quotas, "MAX_CLIENT_FAILED_SIGN_IN_COUNT", 2)


def create_client(app, host):
    """Return an in-process client whose requests appear to come from `host`."""
    return TestClient(app, client=(host, 50_000))


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.2", "::ffff:192.0.2.2", 429),
        ("192.0.2.3", "192.0.2.4", 201),
        ("2001:db8:1::1", "2001:db8:1::2", 429),
        ("2001:db8:2::1", "2001:db8:3::1", 201),
        ("127.0.0.1", "127.0.0.1", 201),
    ],
)
def test_registrations_are_limited_per_remote_network(
    app, first_host, second_host, expected_status
):
    register_business(create_client(app, first_host), generate_email())

    response = register_business(create_client(app, second_host), generate_email())

    assert response.status_code == expected_status


def test_failed_sign_ins_with_distinct_addresses_are_limited(app):
    remote_client = create_client(app, "192.0.2.9")

    responses = [sign_in(remote_client, generate_email()) for _ in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


def test_one_client_has_54_of_120_simultaneous_sign_ins_admitted(app, client, monkeypatch):
    monkeypatch.setattr(app.state.request_slots.address_requests, "rejection_delay_seconds", 0)

    with ThreadPoolExecutor(120) as executor, HASHING_LOCK:
        sign_ins = [executor.submit(sign_in, client, generate_email()) for _ in range(120)]
        wait_until(lambda: sum(future.done() for future in sign_ins) >= 66)

    assert Counter(future.result().status_code for future in sign_ins) == {401: 54, 429: 66}


@pytest.mark.parametrize("route", PASSWORD_ROUTES)
def test_full_queue_rejects_each_route_that_hashes(app, admin, monkeypatch, route):
    monkeypatch.setattr(app.state.password_slots, "slot_count", 0)
    monkeypatch.setattr(app.state.password_slots, "max_waiting_count", 0)

    assert get_error(admin.post(f"/auth/{route}", json={})) == (429, "password_queue_full")


def test_password_is_checked_under_the_hashing_lock(client, cashier, monkeypatch):
    lock_states = []
    monkeypatch.setattr(bcrypt, "checkpw", lambda *_: lock_states.append(HASHING_LOCK.locked()))

    sign_in(client, cashier.email)

    assert lock_states == [True]
