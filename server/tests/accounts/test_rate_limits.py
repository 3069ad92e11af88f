from collections import Counter
from functools import partial

import pytest
from fastapi.testclient import TestClient

from klimis.accounts import quotas
from klimis.roles import Role
from tests.support.auth import (
    NEW_PASSWORD,
    WRONG_PASSWORD,
    change_password,
    generate_email,
    invite_staff,
    read_last_code,
    request_password_reset,
    reset_password,
    sign_in,
)
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error


def fail_sign_ins(client, email, attempt_count=10):
    for _ in range(attempt_count):
        sign_in(client, email, WRONG_PASSWORD)


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(9, 200), (10, 429)])
def test_10_failures_block_the_correct_password(client, cashier, attempt_count, expected_status):
    fail_sign_ins(client, cashier.email, attempt_count)

    assert sign_in(client, cashier.email).status_code == expected_status


def test_rejection_names_the_limit_and_the_wait(client, cashier, advance_time):
    fail_sign_ins(client, cashier.email)
    advance_time(minutes=5)

    response = sign_in(client, cashier.email)

    assert response.json()["details"] == {"maxCount": 10, "retryAfterMinutes": 10}


def test_sign_in_limit_ends_after_15_minutes(client, cashier, advance_time):
    fail_sign_ins(client, cashier.email)

    advance_time(minutes=15)

    assert sign_in(client, cashier.email).status_code == 200


def test_sign_in_limit_applies_to_an_unknown_address(client, email):
    fail_sign_ins(client, email)

    assert sign_in(client, email).status_code == 429


def test_sign_in_limit_does_not_affect_a_colleague(client, cashier, barber):
    fail_sign_ins(client, cashier.email)

    assert sign_in(client, barber.email).status_code == 200


def test_sign_in_limit_does_not_affect_another_client_address(app, client, cashier):
    fail_sign_ins(TestClient(app, client=("127.0.0.2", 50_000)), cashier.email)

    assert sign_in(client, cashier.email).status_code == 200


def test_only_10_concurrent_failures_learn_their_result(client, cashier):
    responses = run_concurrently([partial(sign_in, client, cashier.email, WRONG_PASSWORD)] * 16)

    assert count_statuses(responses) == {401: 10, 429: 6}


def test_concurrent_correct_sign_ins_are_not_limited(client, cashier):
    responses = run_concurrently([partial(sign_in, client, cashier.email)] * 16)

    assert count_statuses(responses) == {200: 16}


def test_wrong_current_passwords_count_as_failed_sign_ins(cashier):
    responses = [change_password(cashier, WRONG_PASSWORD) for _ in range(11)]

    assert count_statuses(responses) == {422: 10, 429: 1}


def test_password_reset_lifts_the_sign_in_limit(client, cashier, mailer):
    fail_sign_ins(client, cashier.email)
    request_password_reset(client, cashier.email)

    reset_password(client, cashier.email, read_last_code(mailer))

    assert sign_in(client, cashier.email, NEW_PASSWORD).status_code == 200


def test_only_5_concurrent_invitations_of_one_address_succeed(shop, email):
    responses = run_concurrently([partial(invite_staff, shop, email)] * 8)

    assert count_statuses(responses) == {201: 5, 429: 3}


def test_reset_requests_past_the_limit_succeed_without_a_mail(client, cashier, mailer):
    responses = [request_password_reset(client, cashier.email) for _ in range(6)]

    assert (count_statuses(responses), len(mailer.sent_mails)) == ({204: 6}, 5)


def test_reset_mail_limit_ends_after_an_hour(client, cashier, mailer, advance_time):
    for _ in range(5):
        request_password_reset(client, cashier.email)
    advance_time(hours=1)

    request_password_reset(client, cashier.email)

    assert len(mailer.sent_mails) == 6


def test_another_business_cannot_use_up_the_invitations_of_an_address(shop, other_shop, email):
    for _ in range(5):
        invite_staff(other_shop, email)

    assert invite_staff(shop, email).status_code == 201


def test_admins_share_the_invitation_limit_of_their_business(shop, email, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_INVITATION_COUNT", 1)
    invite_staff(shop, generate_email())
    shop.admin = shop.add_member(Role.ADMIN, name="Eko")

    assert get_error(invite_staff(shop, email)) == (429, "too_many_daily_mails")


def test_rejected_invitations_do_not_count_as_mails(shop, email):
    for _ in range(5):
        invite_staff(shop, email, branchIds=[])

    assert invite_staff(shop, email).status_code == 201
