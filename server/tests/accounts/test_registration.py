from functools import partial

import pytest

from klimis.accounts.credentials import find_user
from tests.support.auth import WRONG_PASSWORD, build_auth_headers, register_business, sign_in
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, list_error_fields


def test_registration_creates_a_business_with_a_branch_and_an_admin(client, email):
    response = register_business(client, email)

    body = response.json()
    [branch] = body["branches"]
    assert response.status_code == 201
    assert body["business"]["name"] == "Pangkas Baru"
    assert (body["staff"]["name"], body["staff"]["role"]) == ("Raka", "admin")
    assert (branch["name"], branch["code"], branch["timeZone"]) == ("Tebet", "B1", "Asia/Jakarta")


def test_new_business_has_no_services(client, email):
    headers = build_auth_headers(register_business(client, email))

    assert client.get("/services", headers=headers).json()["items"] == []


def test_first_branch_takes_the_given_time_zone(client, email):
    response = register_business(client, email, timeZone="Asia/Jayapura")

    assert response.json()["branches"][0]["timeZone"] == "Asia/Jayapura"


def test_password_is_stored_as_a_bcrypt_hash(app, client, email):
    register_business(client, email)

    with app.state.session_factory() as session:
        assert find_user(session, email).password_hash.startswith("$2b$")


@pytest.mark.parametrize("password", ["8 chars!", "é" * 36, "  spaces  ", "null\0character"])
def test_password_within_the_limits_signs_in(client, email, password):
    register_business(client, email, password=password)

    assert sign_in(client, email, password).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "raka.example.com"),
        ("email", "raka@example.com\nBcc: sari@example.com"),
        ("email", "=?utf-8?q?sari?=@example.com"),
        ("email", "ráka@example.com"),
        ("password", "7 chars"),
        ("password", "é" * 37),
        ("name", "   "),
        ("businessName", "x" * 101),
        ("timeZone", "WIB"),
    ],
)
def test_invalid_input_is_rejected_at_its_field(client, email, field, value):
    response = register_business(client, email, **{field: value})

    assert response.status_code == 422
    assert list_error_fields(response) == [field]


def test_email_of_another_account_is_rejected_in_any_case(client, barber):
    response = register_business(client, f" {barber.email.upper()} ", password=WRONG_PASSWORD)

    assert get_error(response) == (409, "email_taken")


def test_barber_registers_their_own_business_with_their_password(client, barber):
    register_business(client, barber.email)

    memberships = barber.get("/auth/memberships").json()["items"]
    assert [membership["role"] for membership in memberships] == ["admin", "barber"]


def test_repeated_registration_creates_no_second_business(client, email):
    register_business(client, email)

    response = register_business(client, email)

    assert get_error(response) == (409, "already_registered")


def test_concurrent_registrations_create_one_business(client, email):
    responses = run_concurrently([partial(register_business, client, email)] * 6)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5
