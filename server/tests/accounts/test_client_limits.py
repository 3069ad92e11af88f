"""The limits on one client address, and on password hashing."""

import asyncio
from collections import Counter

import bcrypt
import pytest
from fastapi.testclient import TestClient

from klimis.accounts import password_queue, quotas
from klimis.accounts.client import parse_client
from klimis.accounts.credentials import HASHING_LOCK
from klimis.accounts.errors import PasswordQueueFullError
from klimis.accounts.password_queue import PasswordQueue
from tests.support.auth import generate_email, register_business, sign_in
from tests.support.responses import get_error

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
    monkeypatch.setattr(password_queue, "REJECTION_DELAY_SECONDS", 0)
    monkeypatch.setattr(quotas, "MAX_CLIENT_REGISTRATION_COUNT", 1)
    monkeypatch.setattr(quotas, "MAX_CLIENT_FAILED_SIGN_IN_COUNT", 2)


def create_client(app, host):
    """Return an in-process client whose requests appear to come from `host`."""
    return TestClient(app, client=(host, 50_000))


async def count_request_states(hosts):
    """Start one request per item of `hosts`, none of which finishes."""
    queue = PasswordQueue()
    states = ["waiting"] * len(hosts)

    async def run_request(index):
        try:
            async with queue.admit_request(parse_client(hosts[index])):
                states[index] = "running"
                await asyncio.Event().wait()
        except PasswordQueueFullError:
            states[index] = "rejected"

    tasks = [asyncio.create_task(run_request(index)) for index in range(len(hosts))]
    await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    return Counter(states)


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


def test_one_client_has_16_of_120_requests_admitted():
    states = asyncio.run(count_request_states(["192.0.2.1"] * 120))

    assert states == {"running": 4, "waiting": 12, "rejected": 104}


def test_many_clients_have_40_of_120_requests_admitted():
    states = asyncio.run(count_request_states([f"192.0.2.{index}" for index in range(120)]))

    assert states == {"running": 4, "waiting": 36, "rejected": 80}


@pytest.mark.parametrize("route", PASSWORD_ROUTES)
def test_full_queue_rejects_each_route_that_hashes(admin, monkeypatch, route):
    monkeypatch.setattr(password_queue, "MAX_PENDING_REQUEST_COUNT", 0)

    assert get_error(admin.post(f"/auth/{route}", json={})) == (429, "password_queue_full")


def test_password_is_checked_under_the_hashing_lock(client, cashier, monkeypatch):
    lock_states = []
    monkeypatch.setattr(bcrypt, "checkpw", lambda *_: lock_states.append(HASHING_LOCK.locked()))

    sign_in(client, cashier.email)

    assert lock_states == [True]
