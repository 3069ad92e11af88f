from functools import partial

import pytest

from tests.support.auth import (
    NEW_PASSWORD,
    WRONG_CODE,
    WRONG_PASSWORD,
    accept_invitation,
    build_auth_headers,
    change_password,
    invite_staff,
    read_last_code,
    request_password_reset,
    reset_password,
    sign_in,
)
from tests.support.concurrency import run_concurrently
from tests.support.responses import list_error_fields


@pytest.fixture
def code(client, barber, mailer):
    request_password_reset(client, barber.email)
    return read_last_code(mailer)


def test_known_and_unknown_addresses_get_the_same_response(client, barber, email):
    responses = [request_password_reset(client, address) for address in (barber.email, email)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_unknown_address_gets_no_mail(client, mailer, email):
    request_password_reset(client, email)

    assert mailer.sent_mails == []


def test_mail_failure_does_not_reveal_the_account(client, barber, mailer):
    mailer.is_reachable = False

    assert request_password_reset(client, barber.email).status_code == 204


def test_reset_mail_is_in_the_language_of_the_request(client, barber, mailer):
    request_password_reset(client, barber.email, headers={"Accept-Language": "id"})

    assert mailer.sent_mails[0].subject == "Atur ulang kata sandi Klimis Anda"


def test_reset_replaces_the_password(client, barber, code):
    reset_password(client, barber.email, code)

    assert sign_in(client, barber.email).status_code == 401
    assert sign_in(client, barber.email, NEW_PASSWORD).status_code == 200


def test_reset_leaves_only_the_new_token_valid(client, barber, code):
    headers = build_auth_headers(reset_password(client, barber.email, code))

    assert barber.get("/business").status_code == 401
    assert client.get("/business", headers=headers).status_code == 200


def test_reset_code_works_once_even_for_concurrent_requests(client, barber, code):
    responses = run_concurrently([partial(reset_password, client, barber.email, code)] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [422] * 5


@pytest.mark.parametrize(("minute_count", "expected_status"), [(29, 200), (31, 422)])
def test_reset_code_lasts_30_minutes(
    client, barber, code, advance_time, minute_count, expected_status
):
    advance_time(minutes=minute_count)

    assert reset_password(client, barber.email, code).status_code == expected_status


def test_reset_code_is_invalid_after_5_wrong_attempts(client, barber, code):
    for _ in range(5):
        reset_password(client, barber.email, WRONG_CODE)

    assert list_error_fields(reset_password(client, barber.email, code)) == ["resetCode"]


def test_new_request_invalidates_the_earlier_code(client, barber, code):
    request_password_reset(client, barber.email)

    assert reset_password(client, barber.email, code).status_code == 422


def test_reset_code_does_not_work_for_another_account(client, admin, code):
    assert reset_password(client, admin.email, code).status_code == 422


def test_deactivated_user_resets_the_password_to_join_another_business(
    client, admin, barber, other_shop, mailer, code
):
    admin.patch(f"/staff/{barber.id}", json={"active": False})
    invite_staff(other_shop, barber.email)

    reset_password(client, barber.email, code)

    response = accept_invitation(client, barber.email, read_last_code(mailer), NEW_PASSWORD)
    assert response.status_code == 200


def test_change_replaces_the_password(client, barber):
    change_password(barber)

    assert sign_in(client, barber.email).status_code == 401
    assert sign_in(client, barber.email, NEW_PASSWORD).status_code == 200


def test_change_returns_a_working_token(client, barber):
    headers = build_auth_headers(change_password(barber))

    assert client.get("/business", headers=headers).status_code == 200


def test_change_revokes_earlier_tokens_in_every_business(client, barber, second_sign_in):
    change_password(barber)

    assert barber.get("/business").status_code == 401
    assert client.get("/business", headers=build_auth_headers(second_sign_in)).status_code == 401


def test_change_leaves_colleagues_signed_in(barber, cashier):
    change_password(barber)

    assert cashier.get("/business").status_code == 200


def test_change_invalidates_a_reset_code(client, barber, code):
    change_password(barber)

    assert reset_password(client, barber.email, code).status_code == 422


def test_wrong_current_password_is_rejected_at_its_field(barber):
    response = change_password(barber, WRONG_PASSWORD)

    assert (response.status_code, list_error_fields(response)) == (422, ["currentPassword"])
