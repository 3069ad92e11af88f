import pytest

from tests.support.auth import (
    WRONG_CODE,
    WRONG_PASSWORD,
    accept_invitation,
    generate_email,
    get_account,
    invite_staff,
    read_last_code,
    register_business,
    reset_password,
    sign_in,
)
from tests.support.responses import get_error, list_error_fields
from tests.support.shop import PASSWORD


def verify_email(member, code):
    return member.post("/auth/verify-email", json={"verificationCode": code})


def change_email(member, email, password=PASSWORD):
    return member.post("/auth/change-email", json={"email": email, "password": password})


def invite_admin(member):
    return member.post(
        "/auth/invite", json={"email": generate_email(), "name": "Eko", "role": "admin"}
    )


@pytest.fixture
def code(registrant, mailer):
    return read_last_code(mailer)


def test_registration_leaves_the_address_unverified(registrant):
    assert get_account(registrant)["emailVerified"] is False


def test_code_from_the_registration_mail_verifies_the_address(registrant, code):
    verify_email(registrant, code)

    assert get_account(registrant)["emailVerified"] is True


def test_repeated_verification_succeeds(registrant, code):
    verify_email(registrant, code)

    assert verify_email(registrant, code).status_code == 204


def test_wrong_code_is_rejected_at_its_field(registrant):
    assert list_error_fields(verify_email(registrant, WRONG_CODE)) == ["verificationCode"]


def test_resent_code_works_after_the_first_has_expired(registrant, mailer, code, advance_time):
    advance_time(hours=25)

    registrant.post("/auth/send-verification")

    assert verify_email(registrant, code).status_code == 422
    assert verify_email(registrant, read_last_code(mailer)).status_code == 204


def test_address_receives_5_verification_mails_an_hour(registrant, mailer):
    for _ in range(6):
        registrant.post("/auth/send-verification")

    assert len(mailer.sent_mails) == 5


def test_verification_code_resets_no_password(client, email, code):
    assert reset_password(client, email, code).status_code == 422


def test_accepting_an_invitation_verifies_the_address(client, registrant, shop, mailer, email):
    invite_staff(shop, email)

    accept_invitation(client, email, read_last_code(mailer))

    assert get_account(registrant)["emailVerified"] is True


def test_sixth_invitation_needs_a_verified_address(registrant):
    responses = [invite_admin(registrant) for _ in range(6)]

    assert list(map(get_error, responses)) == [(201, None)] * 5 + [(429, "verification_required")]


def test_verification_lifts_the_invitation_limit(registrant, code):
    for _ in range(5):
        invite_admin(registrant)

    verify_email(registrant, code)

    assert invite_admin(registrant).status_code == 201


@pytest.mark.usefixtures("registrant")
def test_unverified_admin_cannot_register_another_business(client, email):
    response = register_business(client, email, businessName="Cukur Kilat")

    assert get_error(response) == (409, "already_registered")


def test_verified_admin_registers_another_business(client, admin):
    assert register_business(client, admin.email, businessName="Cukur Kilat").status_code == 201


def test_retry_of_a_verified_admin_creates_no_second_business(client, admin):
    register_business(client, admin.email)

    assert get_error(register_business(client, admin.email)) == (409, "already_registered")


def test_corrected_address_signs_in(client, registrant):
    new_email = generate_email()

    change_email(registrant, new_email)

    assert sign_in(client, new_email).json()["staff"]["email"] == new_email


def test_only_its_own_code_verifies_a_corrected_address(registrant, mailer, code):
    change_email(registrant, generate_email())

    assert verify_email(registrant, code).status_code == 422
    assert verify_email(registrant, read_last_code(mailer)).status_code == 204


def test_user_causes_10_verification_mails_a_day(registrant, mailer):
    for _ in range(11):
        change_email(registrant, generate_email())

    assert len(mailer.sent_mails) == 10


def test_correction_needs_the_password(registrant):
    response = change_email(registrant, generate_email(), WRONG_PASSWORD)

    assert list_error_fields(response) == ["password"]


def test_correction_cannot_take_the_address_of_another_account(registrant, admin):
    assert get_error(change_email(registrant, admin.email)) == (409, "email_in_use")


def test_verified_address_cannot_be_changed(admin, email):
    assert get_error(change_email(admin, email)) == (409, "email_verified")
