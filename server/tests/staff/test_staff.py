from functools import partial
from uuid import uuid4

import pytest

from klimis.roles import Role
from tests.support.auth import generate_email, invite_staff, sign_in
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, list_error_fields

HIDDEN_FIELDS = {"email": None, "userId": None, "commissionPct": None, "invitationStatus": None}


def post_staff(shop, **fields):
    return shop.admin.post("/staff", json={"name": "Agus", "branchIds": [shop.branch.id]} | fields)


def update_staff(caller, member, **changes):
    return caller.patch(f"/staff/{member.id}", json=changes)


def test_barber_is_added_by_name_alone(shop):
    response = post_staff(shop)

    staff = response.json()
    assert response.status_code == 201
    assert (staff["role"], staff["userId"], staff["invitationStatus"]) == ("barber", None, "none")


def test_repeated_id_returns_the_stored_staff(shop):
    staff_id = uuid4()
    expected = post_staff(shop, id=staff_id).json()

    response = post_staff(shop, id=staff_id)

    assert (response.status_code, response.json()) == (200, expected)


def test_barber_always_performs_services(admin, barber):
    assert update_staff(admin, barber, performsServices=False).json()["performsServices"] is True


def test_admin_can_also_perform_services(admin):
    assert update_staff(admin, admin, performsServices=True).json()["performsServices"] is True


@pytest.mark.parametrize("commission_pct", [0, 12.5, None])
def test_commission_override_is_replaced(admin, barber, commission_pct):
    update_staff(admin, barber, commissionPct=50)

    update_staff(admin, barber, commissionPct=commission_pct)

    assert admin.get(f"/staff/{barber.id}").json()["commissionPct"] == commission_pct


def test_cashier_needs_a_branch(admin, cashier):
    assert list_error_fields(update_staff(admin, cashier, branchIds=[])) == ["branchIds"]


def test_admin_needs_no_branch(shop):
    assert post_staff(shop, role="admin", branchIds=[]).status_code == 201


def test_repeated_branch_is_stored_once(shop):
    staff = post_staff(shop, branchIds=[shop.branch.id] * 2).json()

    assert staff["branchIds"] == [str(shop.branch.id)]


def test_branch_of_another_business_is_not_found(shop, other_shop):
    assert post_staff(shop, branchIds=[other_shop.branch.id]).status_code == 404


def test_role_change_applies_to_an_existing_token(admin, cashier):
    update_staff(admin, cashier, role="admin")

    assert cashier.patch("/business", json={"name": "Sari's"}).status_code == 200


def test_cashier_cannot_promote_themselves(cashier):
    assert update_staff(cashier, cashier, role="admin").status_code == 403


def test_deactivation_revokes_tokens(admin, cashier):
    update_staff(admin, cashier, active=False)

    assert cashier.get("/business").status_code == 401


def test_reactivated_staff_must_sign_in_again(client, admin, cashier):
    update_staff(admin, cashier, active=False)

    update_staff(admin, cashier, active=True)

    assert cashier.get("/business").status_code == 401
    assert sign_in(client, cashier.email).status_code == 200


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "cashier"}, {"role": "barber"}])
def test_last_admin_cannot_be_demoted_or_deactivated(admin, changes):
    assert get_error(update_staff(admin, admin, **changes)) == (409, "last_admin")


def test_admin_who_has_not_accepted_does_not_replace_the_last_admin(shop, admin):
    invite_staff(shop, generate_email(), role="admin")

    assert get_error(update_staff(admin, admin, active=False)) == (409, "last_admin")


def test_one_admin_remains_when_two_resign_concurrently(shop, admin):
    admins = [admin, shop.add_member(Role.ADMIN, name="Wulan")]

    responses = run_concurrently(
        [partial(update_staff, member, member, role="cashier") for member in admins]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("role", [Role.CASHIER, Role.BARBER])
def test_list_hides_addresses_and_overrides_from_other_roles(shop, role):
    viewer = shop.add_member(role, name="Wulan", commission_pct=45)

    items = viewer.get("/staff").json()["items"]

    assert [{name: staff[name] for name in HIDDEN_FIELDS} for staff in items] == [HIDDEN_FIELDS] * 2


def test_detail_hides_address_and_override_from_a_cashier(shop, cashier):
    barber = shop.add_member(Role.BARBER, name="Agus", commission_pct=45)

    staff = cashier.get(f"/staff/{barber.id}").json()

    assert {name: staff[name] for name in HIDDEN_FIELDS} == HIDDEN_FIELDS
