"""`registrant` is a stranger, who has registered Pangkas Baru under someone else's `email`."""

import pytest

from tests.support.auth import (
    NEW_PASSWORD,
    WRONG_CODE,
    accept_invitation,
    change_password,
    delete_account,
    generate_email,
    get_account,
    invite_staff,
    read_last_code,
    register_business,
    request_password_reset,
    reset_password,
    sign_in,
)
from tests.support.responses import get_error
from tests.support.shop import PASSWORD

pytestmark = pytest.mark.usefixtures("registrant")


def claim_email(client, email, code):
    return client.post(
        "/auth/claim-email", json={"email": email, "code": code, "password": NEW_PASSWORD}
    )


@pytest.fixture
def code(client, registrant, mailer, email):
    request_password_reset(client, email)
    return read_last_code(mailer)


@pytest.mark.usefixtures("code")
def test_reset_mail_asks_about_the_business(mailer, email):
    assert f"Pangkas Baru was registered with {email}.\nIs it yours?" in mailer.sent_mails[-1].body


def test_reset_asks_before_entering_the_business(client, email, code):
    response = reset_password(client, email, code, businessConfirmed=False)

    assert get_error(response) == (409, "business_unconfirmed")
    assert response.json()["details"] == {"unverifiedBusinessName": "Pangkas Baru"}


def test_code_enters_the_business_after_the_confirmation(client, email, code):
    reset_password(client, email, code, businessConfirmed=False)

    response = reset_password(client, email, code, businessConfirmed=True)

    assert response.json()["business"]["name"] == "Pangkas Baru"


def test_app_that_cannot_ask_enters_a_business_that_nobody_else_can_access(client, email, code):
    assert reset_password(client, email, code).status_code == 200


def test_app_that_cannot_ask_never_enters_a_shared_business(client, registrant, email, code):
    registrant.post(
        "/auth/invite", json={"email": generate_email(), "name": "Eko", "role": "admin"}
    )

    assert get_error(reset_password(client, email, code)) == (409, "business_unconfirmed")


def test_claimed_address_has_no_business(client, email, code):
    claim_email(client, email, code)

    assert get_error(sign_in(client, email, NEW_PASSWORD)) == (401, "no_business")


def test_claimed_address_registers_its_own_business(client, email, code):
    claim_email(client, email, code)

    assert register_business(client, email, password=NEW_PASSWORD).status_code == 201


def test_stranger_cannot_sign_in_with_the_claimed_address(client, email, code):
    claim_email(client, email, code)

    assert get_error(sign_in(client, email)) == (401, "invalid_credentials")


def test_registrant_stays_signed_in_without_an_address(client, registrant, email, code):
    claim_email(client, email, code)

    assert get_account(registrant)["email"] is None


def test_registrant_adds_their_own_address_after_a_claim(client, registrant, email, code):
    own_email = generate_email()
    claim_email(client, email, code)

    registrant.post("/auth/change-email", json={"email": own_email, "password": PASSWORD})

    assert sign_in(client, own_email).json()["business"]["name"] == "Pangkas Baru"


def test_repeated_claim_succeeds(client, email, code):
    claim_email(client, email, code)

    assert claim_email(client, email, code).status_code == 204


@pytest.mark.usefixtures("code")
def test_claim_needs_a_mailed_code(client, email):
    assert claim_email(client, email, WRONG_CODE).status_code == 422


def test_claim_leaves_a_verified_account_unchanged(client, barber, other_shop, mailer):
    invite_staff(other_shop, barber.email)

    claim_email(client, barber.email, read_last_code(mailer))

    assert sign_in(client, barber.email).status_code == 200


def test_stranger_cannot_revoke_the_code_by_a_password_change(client, registrant, email, code):
    change_password(registrant).raise_for_status()

    assert claim_email(client, email, code).status_code == 204


def test_stranger_cannot_revoke_the_code_by_registering_again(client, registrant, email, code):
    delete_account(registrant, businessName="Pangkas Baru").raise_for_status()
    register_business(client, email).raise_for_status()

    assert claim_email(client, email, code).status_code == 204


def test_invitee_learns_which_business_uses_their_address(client, shop, mailer, email):
    invite_staff(shop, email)

    response = accept_invitation(client, email, read_last_code(mailer), NEW_PASSWORD)

    assert response.json()["details"]["unverifiedBusinessName"] == "Pangkas Baru"


def test_invitee_claims_the_address_and_accepts_with_one_code(client, shop, mailer, email):
    invite_staff(shop, email)
    claim_email(client, email, read_last_code(mailer))

    response = accept_invitation(client, email, read_last_code(mailer), NEW_PASSWORD)

    assert response.json()["business"]["name"] == "Pangkas Senja"
