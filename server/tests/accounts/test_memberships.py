import pytest

from tests.support.auth import build_auth_headers, sign_in


@pytest.fixture
def second_staff_id(second_sign_in):
    return second_sign_in.json()["staff"]["id"]


@pytest.fixture
def deactivated_staff_id(other_shop, second_staff_id):
    other_shop.admin.patch(f"/staff/{second_staff_id}", json={"active": False})
    return second_staff_id


def test_memberships_list_each_business_with_its_role(barber, second_staff_id):
    assert barber.get("/auth/memberships").json()["items"] == [
        {"staffId": second_staff_id, "businessName": "Cukur Pagi", "role": "cashier"},
        {"staffId": str(barber.id), "businessName": "Pangkas Senja", "role": "barber"},
    ]


@pytest.mark.usefixtures("deactivated_staff_id")
def test_memberships_omit_a_deactivated_one(barber):
    memberships = barber.get("/auth/memberships").json()["items"]

    assert [membership["businessName"] for membership in memberships] == ["Pangkas Senja"]


def test_switch_returns_a_token_for_the_other_business(client, barber, second_staff_id):
    headers = build_auth_headers(barber.post("/auth/switch", json={"staffId": second_staff_id}))

    assert client.get("/business", headers=headers).json()["name"] == "Cukur Pagi"


def test_switch_to_another_users_staff_row_is_not_found(admin, barber):
    assert barber.post("/auth/switch", json={"staffId": admin.id}).status_code == 404


def test_switch_to_a_deactivated_membership_is_not_found(barber, deactivated_staff_id):
    assert barber.post("/auth/switch", json={"staffId": deactivated_staff_id}).status_code == 404


@pytest.mark.usefixtures("second_sign_in")
def test_sign_in_takes_the_business_that_was_just_joined(client, barber):
    assert sign_in(client, barber.email).json()["business"]["name"] == "Cukur Pagi"


def test_sign_in_takes_the_business_of_the_last_switch(client, barber, second_sign_in):
    headers = build_auth_headers(second_sign_in)
    client.post("/auth/switch", json={"staffId": str(barber.id)}, headers=headers)

    assert sign_in(client, barber.email).json()["business"]["name"] == "Pangkas Senja"


@pytest.mark.usefixtures("deactivated_staff_id")
def test_sign_in_skips_a_deactivated_membership(client, barber):
    assert sign_in(client, barber.email).json()["business"]["name"] == "Pangkas Senja"
