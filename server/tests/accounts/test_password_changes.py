from functools import partial

import pytest
from sqlalchemy import select

from klimis.accounts.jobs import delete_expired_rows
from klimis.accounts.models import EmailCode
from tests.support.auth import (
    NEW_PASSWORD,
    WRONG_CODE,
    WRONG_PASSWORD,
    accept_invitation,
    build_auth_headers,
    change_password,
    invite_staff,
    read_last_code,
    read_last_long_code,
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


@pytest.mark.parametrize(("minute_count", "expected_status"), [(59, 200), (61, 422)])
def test_reset_code_lasts_an_hour(
    client, barber, code, advance_time, minute_count, expected_status
):
    advance_time(minutes=minute_count)

    assert reset_password(client, barber.email, code).status_code == expected_status


def test_reset_code_locks_after_10_wrong_attempts(client, barber, code):
    for _ in range(10):
        reset_password(client, barber.email, WRONG_CODE)

    assert list_error_fields(reset_password(client, barber.email, code)) == ["resetCode"]


def test_code_survives_5_requests_and_5_guesses_of_a_stranger(client, barber, code):
    for _ in range(5):
        request_password_reset(client, barber.email)
        reset_password(client, barber.email, WRONG_CODE)

    assert reset_password(client, barber.email, code).status_code == 200


def test_long_code_works_for_as_long_as_a_stranger_exhausts_every_limit(
    client, barber, mailer, advance_time
):
    for _ in range(16):
        request_password_reset(client, barber.email)
        reset_password(client, barber.email, WRONG_CODE)
    advance_time(minutes=59)

    assert reset_password(client, barber.email, read_last_long_code(mailer)).status_code == 200


def test_reset_invalidates_the_other_codes(client, barber, mailer, code):
    request_password_reset(client, barber.email)

    reset_password(client, barber.email, read_last_code(mailer))

    assert reset_password(client, barber.email, code).status_code == 422


@pytest.mark.usefixtures("code")
def test_expired_code_is_deleted_with_its_address(app, barber, advance_time):
    advance_time(hours=1)

    delete_expired_rows(app.state.session_factory)

    with app.state.session_factory() as session:
        assert session.scalars(select(EmailCode).filter_by(email=barber.email)).all() == []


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
