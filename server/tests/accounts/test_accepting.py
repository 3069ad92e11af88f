from functools import partial

import pytest
from sqlalchemy import select

from klimis.accounts.models import Invitation
from tests.support.auth import (
    NEW_PASSWORD,
    WRONG_CODE,
    accept_invitation,
    generate_email,
    invite_staff,
    read_last_code,
    read_last_long_code,
    sign_in,
)
from tests.support.concurrency import run_concurrently
from tests.support.responses import list_error_fields


@pytest.fixture
def invitee(shop, mailer, email):
    return invite_staff(shop, email).json()


@pytest.fixture
def code(invitee, mailer):
    return read_last_code(mailer)


def test_accepting_signs_in_as_the_invited_staff(client, invitee, email, code):
    body = accept_invitation(client, email, code).json()

    assert body["staff"]["id"] == invitee["id"]
    assert [branch["name"] for branch in body["branches"]] == ["Kemang"]


def test_accepting_sets_the_password_of_a_new_account(client, email, code):
    accept_invitation(client, email, code, NEW_PASSWORD)

    assert sign_in(client, email, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("separator", ["", " ", "-", "\u00a0"])
def test_code_is_accepted_in_any_case_and_spacing(client, email, code, separator):
    typed_code = f" {code[:4].lower()}{separator}{code[4:]}\n"

    assert accept_invitation(client, email, typed_code).status_code == 200


@pytest.mark.usefixtures("invitee")
def test_wrong_code_is_rejected_at_its_field(client, email):
    response = accept_invitation(client, email, WRONG_CODE)

    assert (response.status_code, list_error_fields(response)) == (422, ["invitationCode"])


def test_code_works_only_with_the_invited_address(client, code):
    assert accept_invitation(client, generate_email(), code).status_code == 422


def test_code_works_once_even_for_concurrent_requests(client, email, code):
    responses = run_concurrently([partial(accept_invitation, client, email, code)] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [422] * 5


@pytest.mark.parametrize(("hour_count", "expected_status"), [(167, 200), (169, 422)])
def test_code_lasts_7_days(client, email, code, advance_time, hour_count, expected_status):
    advance_time(hours=hour_count)

    assert accept_invitation(client, email, code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(9, 200), (10, 422)])
def test_short_code_locks_after_10_wrong_attempts(
    client, email, code, attempt_count, expected_status
):
    for _ in range(attempt_count):
        accept_invitation(client, email, WRONG_CODE)

    assert accept_invitation(client, email, code).status_code == expected_status


@pytest.mark.usefixtures("invitee")
def test_long_code_works_after_the_short_one_has_locked(client, mailer, email):
    for _ in range(12):
        accept_invitation(client, email, WRONG_CODE)

    assert accept_invitation(client, email, read_last_long_code(mailer)).status_code == 200


@pytest.mark.usefixtures("invitee")
def test_every_concurrent_attempt_is_counted(client, admin, email):
    run_concurrently([partial(accept_invitation, client, email, WRONG_CODE)] * 12)

    with admin.open_sql_session() as session:
        assert session.scalar(select(Invitation.failed_attempt_count)) == 12


def test_resent_code_works_after_10_wrong_attempts(client, shop, mailer, invitee, email):
    for _ in range(10):
        accept_invitation(client, email, WRONG_CODE)

    invite_staff(shop, email, staffId=invitee["id"])

    assert accept_invitation(client, email, read_last_code(mailer)).status_code == 200


def test_deactivation_invalidates_the_code(client, admin, invitee, email, code):
    admin.patch(f"/staff/{invitee['id']}", json={"active": False})

    assert accept_invitation(client, email, code).status_code == 422


def test_code_selects_among_invitations_of_two_businesses(client, other_shop, email, code):
    invite_staff(other_shop, email)

    assert accept_invitation(client, email, code).json()["business"]["name"] == "Pangkas Senja"


class TestWithAnExistingAccount:
    @pytest.fixture
    def email(self, other_shop):
        return other_shop.admin.email

    def test_another_password_is_rejected(self, client, email, code):
        response = accept_invitation(client, email, code, NEW_PASSWORD)

        assert (response.status_code, list_error_fields(response)) == (422, ["password"])

    def test_password_is_never_replaced(self, client, email, code):
        accept_invitation(client, email, code, NEW_PASSWORD)

        assert sign_in(client, email).status_code == 200

    def test_code_still_works_after_a_wrong_password(self, client, email, code):
        accept_invitation(client, email, code, NEW_PASSWORD)

        assert accept_invitation(client, email, code).status_code == 200
