import re
from datetime import timedelta
from functools import partial

import pytest
from pydantic import HttpUrl
from sqlalchemy import update

from klimis.accounts.models import User
from klimis.clock import get_current_time
from klimis.roles import Role
from klimis.staff.models import Staff
from tests.support.auth import PASSWORD, accept_invitation, invite_staff, read_last_code, sign_in
from tests.support.concurrency import run_concurrently
from tests.support.deletion import delete_business, read_cancellation_url
from tests.support.responses import get_error


@pytest.fixture
def second_admin(client, shop):
    member = shop.add_member(Role.ADMIN, name="Eko")
    sign_in(client, member.email).raise_for_status()
    return member


@pytest.fixture
def cancellation_url(shop, admin, cashier, mailer):
    delete_business(shop)
    return read_cancellation_url(mailer, admin.email)


@pytest.fixture
def removed_admin_url(shop, admin, second_admin, mailer):
    admin.patch(f"/staff/{second_admin.id}", json={"role": "barber", "active": False})
    delete_business(shop)
    return read_cancellation_url(mailer, second_admin.email)


@pytest.fixture
def unknown_server_mail(shop, admin, mailer):
    """The mail to a removed Admin who has not signed in since the upgrade from release 1.0."""
    member = shop.add_member(Role.ADMIN, name="Eko")
    admin.patch(f"/staff/{member.id}", json={"active": False})
    delete_business(shop)
    [mail] = [mail for mail in mailer.sent_mails if mail.recipient == member.email]
    return mail


def list_recipients(mailer):
    return sorted(mail.recipient for mail in mailer.sent_mails)


def test_access_ends_at_once(client, shop, cashier):
    delete_business(shop)

    assert cashier.get("/business").status_code == 401
    assert get_error(sign_in(client, cashier.email)) == (401, "business_deleted")


def test_pending_invitation_ends(client, shop, mailer, email):
    invite_staff(shop, email)
    code = read_last_code(mailer)

    delete_business(shop)

    assert accept_invitation(client, email, code).status_code == 422


@pytest.mark.usefixtures("cashier")
@pytest.mark.parametrize("removal", [{"active": False}, {"role": "cashier"}])
def test_current_and_recent_admins_are_mailed(shop, admin, second_admin, mailer, removal):
    admin.patch(f"/staff/{second_admin.id}", json=removal)

    delete_business(shop)

    assert list_recipients(mailer) == sorted([admin.email, second_admin.email])


def test_admin_removed_over_30_days_ago_is_not_mailed(shop, admin, second_admin, mailer):
    removed_at = get_current_time() - timedelta(days=31)
    shop.update_record(Staff, second_admin.id, active=False, admin_removed_at=removed_at)

    delete_business(shop)

    assert list_recipients(mailer) == [admin.email]


def test_link_starts_with_the_public_url(app, shop, admin, mailer, monkeypatch):
    monkeypatch.setattr(app.state.settings, "public_url", HttpUrl("https://klimis.example.com"))

    delete_business(shop)

    url = read_cancellation_url(mailer, admin.email)
    assert url.startswith("https://klimis.example.com/cancel-deletion/")


def test_host_header_does_not_change_another_admins_link(shop, admin, second_admin, mailer):
    admin.patch(f"/staff/{second_admin.id}", json={"active": False})
    body = {"password": PASSWORD, "businessName": shop.business.name}

    admin.post("/auth/delete-account", json=body, headers={"Host": "other.invalid"})

    url = read_cancellation_url(mailer, second_admin.email)
    assert url.startswith("http://testserver/cancel-deletion/")


def test_mail_has_no_link_if_the_server_url_is_unknown(unknown_server_mail):
    assert "/cancel-deletion" not in unknown_server_mail.body


def test_code_of_a_mail_without_a_link_cancels_the_deletion(client, cashier, unknown_server_mail):
    code = re.search(r"^[\w-]{43}$", unknown_server_mail.body, re.MULTILINE).group()

    form_page = client.get("/cancel-deletion", params={"code": f" {code} "})
    client.post(form_page.url)

    assert sign_in(client, cashier.email).status_code == 200


@pytest.mark.parametrize("code", ["", "unknown", "//other.invalid"])
def test_unknown_code_gets_an_explanation(client, code):
    response = client.get("/cancel-deletion", params={"code": code})

    assert (response.status_code, response.history) == (404, [])


def test_host_header_of_an_unverified_user_is_in_no_mail(shop, admin, mailer):
    """Anyone can register another person's address."""
    with shop.begin_write() as session:
        session.execute(update(User).filter_by(email=admin.email).values(email_verified=False))
    body = {"password": PASSWORD, "businessName": shop.business.name}

    admin.post("/auth/delete-account", json=body, headers={"Host": "other.invalid"})

    [mail] = mailer.sent_mails
    assert "other.invalid" not in mail.body


def test_opening_the_link_cancels_nothing(client, cashier, cancellation_url):
    assert client.get(cancellation_url).status_code == 200
    assert sign_in(client, cashier.email).status_code == 401


def test_team_signs_in_after_a_cancellation(client, cashier, cancellation_url):
    client.post(cancellation_url)

    assert sign_in(client, cashier.email).status_code == 200


def test_cancellation_does_not_reactivate_former_staff(client, shop, admin, barber, mailer):
    admin.patch(f"/staff/{barber.id}", json={"active": False})
    delete_business(shop)

    client.post(read_cancellation_url(mailer, admin.email))

    assert sign_in(client, barber.email).status_code == 401


@pytest.mark.parametrize("url_fixture", ["cancellation_url", "removed_admin_url"])
def test_any_cancellation_invites_the_requester_back(request, client, admin, mailer, url_fixture):
    client.post(request.getfixturevalue(url_fixture))

    staff = accept_invitation(client, admin.email, read_last_code(mailer)).json()["staff"]

    assert (staff["id"], staff["role"], staff["active"]) == (str(admin.id), "admin", True)


def test_removed_admin_who_cancels_is_an_admin_again(client, second_admin, removed_admin_url):
    client.post(removed_admin_url)

    assert sign_in(client, second_admin.email).json()["staff"]["role"] == "admin"


def test_link_works_once_even_for_concurrent_requests(client, cancellation_url):
    responses = run_concurrently([partial(client.post, cancellation_url)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 404, 404]


@pytest.mark.parametrize(("day_count", "expected_status"), [(13, 200), (14, 404)])
def test_link_lasts_14_days(client, cancellation_url, advance_time, day_count, expected_status):
    advance_time(days=day_count)

    assert client.post(cancellation_url).status_code == expected_status
