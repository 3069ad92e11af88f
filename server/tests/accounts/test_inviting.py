from uuid import UUID

import pytest
from sqlalchemy import select

from klimis.accounts.models import Invitation
from klimis.staff.models import Staff
from tests.support.auth import accept_invitation, generate_email, invite_staff, read_last_code
from tests.support.responses import get_error, get_field_errors, list_error_fields

pytestmark = pytest.mark.usefixtures("mailer")


def get_invitation_status(shop, staff_id):
    return shop.admin.get(f"/staff/{staff_id}").json()["invitationStatus"]


def test_invitation_creates_staff_without_an_account(shop, email):
    response = invite_staff(shop, email.upper())

    staff = response.json()
    assert response.status_code == 201
    assert (staff["email"], staff["role"], staff["userId"]) == (email, "cashier", None)


def test_mail_names_the_inviter_and_the_business(shop, mailer, email):
    invite_staff(shop, email)

    [mail] = mailer.sent_mails
    assert mail.recipient == email
    assert "Raka has invited you to join Pangkas Senja" in mail.body


def test_mail_is_in_the_language_of_the_request(shop, mailer, email):
    invite_staff(shop, email, headers={"Accept-Language": "id"})

    assert mailer.sent_mails[0].subject == "Undangan Anda ke Klimis"


def test_line_breaks_in_a_name_add_no_line_to_the_mail(shop, mailer, email):
    invite_staff(shop, email, name="Wulan\r\nBCDFGHJK\u2028{code}")

    assert mailer.sent_mails[0].body.startswith("Hello Wulan BCDFGHJK {code},\n")


def test_code_is_stored_hashed(shop, mailer, email):
    invite_staff(shop, email)

    with shop.admin.open_sql_session() as session:
        assert read_last_code(mailer) not in session.scalar(select(Invitation.code_hash)).upper()


@pytest.mark.parametrize(("is_reachable", "expected"), [(True, "sent"), (False, "failed")])
def test_delivery_result_is_stored_on_the_staff_row(shop, mailer, email, is_reachable, expected):
    mailer.is_reachable = is_reachable

    staff = invite_staff(shop, email).json()

    assert get_invitation_status(shop, staff["id"]) == expected


def test_known_and_unknown_addresses_get_the_same_response(shop, other_shop, email):
    expected = invite_staff(shop, email).json()

    staff = invite_staff(shop, other_shop.admin.email).json()

    own_fields = dict.fromkeys(["id", "color", "email", "invitationExpiresAt"])
    assert staff | own_fields == expected | own_fields


def test_barber_added_by_name_is_invited_with_their_override_kept(shop, admin, email):
    body = {"name": "Agus", "branchIds": [shop.branch.id], "commissionPct": 45}
    staff_id = admin.post("/staff", json=body).json()["id"]

    staff = invite_staff(shop, email, staffId=staff_id, name="Agus", role="barber").json()

    assert (staff["id"], staff["email"], staff["commissionPct"]) == (staff_id, email, 45)


def test_resend_invalidates_the_earlier_code(client, shop, mailer, email):
    staff_id = invite_staff(shop, email).json()["id"]
    earlier_code = read_last_code(mailer)

    invite_staff(shop, email, staffId=staff_id)

    assert accept_invitation(client, email, earlier_code).status_code == 422


def test_corrected_address_invalidates_the_code_of_the_mistyped_one(client, shop, mailer, email):
    staff_id = invite_staff(shop, email).json()["id"]
    earlier_code = read_last_code(mailer)

    invite_staff(shop, generate_email(), staffId=staff_id)

    assert accept_invitation(client, email, earlier_code).status_code == 422


def test_repeated_invitation_adds_no_second_staff_row(shop, email):
    expected_id = invite_staff(shop, email).json()["id"]

    assert invite_staff(shop, email).json()["id"] == expected_id


def test_repeated_invitation_sends_a_working_code(client, shop, mailer, email):
    invite_staff(shop, email)

    invite_staff(shop, email)

    assert len(mailer.sent_mails) == 2
    assert accept_invitation(client, email, read_last_code(mailer)).status_code == 200


def test_repeated_invitation_keeps_the_override_and_branches(shop, email):
    branch_ids = [str(shop.branch.id), str(shop.add_branch().id)]
    invite_staff(shop, email, branchIds=branch_ids, commissionPct=45)

    staff = invite_staff(shop, email, branchIds=branch_ids[:1], commissionPct=None).json()

    assert (staff["branchIds"], staff["commissionPct"]) == (branch_ids, 45)


def test_address_of_a_colleague_is_rejected(shop, barber):
    response = invite_staff(shop, barber.email)

    assert response.status_code == 409
    assert get_field_errors(response) == {"email": "Dimas already uses this e-mail."}


def test_staff_with_an_account_cannot_be_invited_at_another_address(shop, barber, email):
    response = invite_staff(shop, email, staffId=barber.id)

    assert get_error(response) == (409, "invitation_accepted")


def test_deactivated_staff_cannot_be_invited(shop, email):
    staff_id = invite_staff(shop, email).json()["id"]
    shop.update_record(Staff, UUID(staff_id), active=False)

    response = invite_staff(shop, email, staffId=staff_id)

    assert get_error(response) == (409, "invitee_deactivated")


def test_invited_cashier_needs_a_branch(shop, email):
    assert list_error_fields(invite_staff(shop, email, branchIds=[])) == ["branchIds"]


def test_staff_of_another_business_is_not_found(shop, other_shop, email):
    assert invite_staff(shop, email, staffId=other_shop.admin.id).status_code == 404


def test_cashier_cannot_invite(cashier, mailer, email):
    response = cashier.post("/auth/invite", json={"email": email, "name": "Wulan", "role": "admin"})

    assert (response.status_code, mailer.sent_mails) == (403, [])
