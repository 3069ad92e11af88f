"""Registration and the change of address say that an address is taken, so their failures count."""

from fastapi.testclient import TestClient

from klimis.accounts.quotas import MAX_REJECTED_ADDRESS_COUNT
from tests.support.auth import PASSWORD, generate_email, register_business
from tests.support.responses import get_error


def exhaust_attempts(client, taken_email):
    for _ in range(MAX_REJECTED_ADDRESS_COUNT):
        assert register_business(client, taken_email, password="A wrong guess").status_code == 409


def test_client_learns_nothing_after_five_taken_addresses(app, cashier):
    client = TestClient(app, client=("198.51.100.1", 50_000))
    exhaust_attempts(client, cashier.email)

    errors = [
        get_error(register_business(client, email)) for email in (cashier.email, generate_email())
    ]

    assert errors == [(429, "too_many_taken_addresses")] * 2


def test_another_client_still_registers(app, cashier):
    exhaust_attempts(TestClient(app, client=("198.51.100.2", 50_000)), cashier.email)

    response = register_business(TestClient(app, client=("198.51.100.3", 50_000)), generate_email())

    assert response.status_code == 201


def test_successful_registrations_do_not_count(app):
    client = TestClient(app, client=("198.51.100.4", 50_000))

    responses = [
        register_business(client, generate_email()) for _ in range(MAX_REJECTED_ADDRESS_COUNT + 1)
    ]

    assert {response.status_code for response in responses} == {201}


def test_user_learns_nothing_after_five_changes_to_a_taken_address(client, cashier):
    token = register_business(client, generate_email()).json()["accessToken"]
    headers = {"Authorization": f"Bearer {token}"}
    body = {"email": cashier.email, "password": PASSWORD}

    responses = [client.post("/auth/change-email", json=body, headers=headers) for _ in range(6)]

    assert [response.status_code for response in responses] == [409] * 5 + [429]
