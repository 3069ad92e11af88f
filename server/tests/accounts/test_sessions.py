from uuid import uuid4

import bcrypt
import jwt
import pytest

from klimis.accounts import credentials
from tests.support.auth import WRONG_PASSWORD, build_auth_headers, change_password, sign_in
from tests.support.responses import get_error


def test_sign_in_returns_a_working_token(client, cashier):
    headers = build_auth_headers(sign_in(client, cashier.email))

    assert client.get("/business", headers=headers).json()["name"] == "Pangkas Senja"


def test_sign_in_ignores_case_and_outer_spaces_of_the_email(client, cashier):
    assert sign_in(client, f"  {cashier.email.upper()} ").status_code == 200


def test_cashier_receives_only_their_branches(client, shop, cashier):
    shop.add_branch(name="Denpasar")

    branches = sign_in(client, cashier.email).json()["branches"]

    assert [branch["name"] for branch in branches] == ["Kemang"]


def test_admin_receives_every_branch_that_is_not_archived(client, shop, admin):
    shop.add_branch(name="Denpasar")
    shop.add_branch(name="Bogor", code="B3", archived=True)

    branches = sign_in(client, admin.email).json()["branches"]

    assert [branch["name"] for branch in branches] == ["Kemang", "Denpasar"]


def test_wrong_password_is_rejected(client, cashier):
    response = sign_in(client, cashier.email, WRONG_PASSWORD)

    assert get_error(response) == (401, "invalid_credentials")


def test_unknown_email_is_rejected_like_a_wrong_password(client, cashier, email):
    expected = sign_in(client, cashier.email, WRONG_PASSWORD)

    response = sign_in(client, email)

    assert (response.status_code, response.json()) == (expected.status_code, expected.json())


def test_deactivated_staff_cannot_sign_in(client, admin, cashier):
    admin.patch(f"/staff/{cashier.id}", json={"active": False})

    response = sign_in(client, cashier.email)

    assert get_error(response) == (401, "account_deactivated")


def test_no_connection_is_held_while_bcrypt_runs(app, client, cashier, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(
        bcrypt, "checkpw", lambda *_: connection_counts.append(app.state.engine.pool.checkedout())
    )

    sign_in(client, cashier.email)

    assert connection_counts == [0]


def test_password_changed_during_a_sign_in_issues_no_token(client, cashier, monkeypatch):
    def match_then_change_password(*arguments):
        monkeypatch.undo()
        matched_credentials = credentials.match_password(*arguments)
        change_password(cashier)
        return matched_credentials

    monkeypatch.setattr(credentials, "match_password", match_then_change_password)

    response = sign_in(client, cashier.email)

    assert get_error(response) == (409, "account_changed")


def test_token_signed_with_another_secret_is_rejected(cashier):
    claims = jwt.decode(cashier.access_token, options={"verify_signature": False})
    cashier.access_token = jwt.encode(claims, uuid4().hex)

    assert cashier.get("/business").status_code == 401


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (31, 401)])
def test_token_lasts_30_days(cashier, advance_time, day_count, expected_status):
    advance_time(days=day_count)

    assert cashier.get("/business").status_code == expected_status


def test_refreshed_token_lasts_30_days_from_the_refresh(client, cashier, advance_time):
    advance_time(days=20)
    headers = build_auth_headers(cashier.post("/auth/refresh"))

    advance_time(days=29)

    assert client.get("/business", headers=headers).status_code == 200


def test_lost_refresh_response_leaves_the_earlier_token_valid(cashier):
    cashier.post("/auth/refresh")

    assert cashier.get("/business").status_code == 200


def test_sign_out_revokes_every_token_of_the_device(client, cashier):
    headers = build_auth_headers(cashier.post("/auth/refresh"))

    client.post("/auth/logout", headers=headers)

    assert client.get("/business", headers=headers).status_code == 401
    assert cashier.get("/business").status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client, cashier):
    headers = build_auth_headers(sign_in(client, cashier.email))

    client.post("/auth/logout", headers=headers)

    assert cashier.get("/business").status_code == 200


def test_revoked_token_cannot_be_refreshed(cashier):
    cashier.post("/auth/logout")

    assert cashier.post("/auth/refresh").status_code == 401
