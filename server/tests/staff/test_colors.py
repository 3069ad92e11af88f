import pytest

from tests.support.auth import generate_email, invite_staff
from tests.support.responses import get_success_body, list_error_fields


def add_staff(shop, **fields):
    body = {"name": "Wulan", "branchIds": [shop.branch.id]} | fields
    return get_success_body(shop.admin.post("/staff", json=body))


def test_no_color_repeats_until_all_12_are_used(shop):
    colors = [add_staff(shop)["color"] for _ in range(13)]

    assert colors == [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 0, 1]


def test_invitee_gets_the_least_used_color(shop):
    assert invite_staff(shop, generate_email()).json()["color"] == 1


def test_chosen_color_is_kept(shop):
    assert add_staff(shop, color=0)["color"] == 0


def test_unused_color_precedes_that_of_a_deactivated_person(shop, admin):
    admin.patch(f"/staff/{add_staff(shop)['id']}", json={"active": False}).raise_for_status()

    assert add_staff(shop)["color"] == 2


def test_color_of_a_deactivated_person_precedes_an_active_one(shop, admin):
    team = [add_staff(shop) for _ in range(11)]
    admin.patch(f"/staff/{team[4]['id']}", json={"active": False})

    assert add_staff(shop)["color"] == team[4]["color"]


@pytest.mark.parametrize("color", [-1, 12, None, "blue"])
def test_color_outside_the_palette_is_rejected(admin, barber, color):
    assert list_error_fields(admin.patch(f"/staff/{barber.id}", json={"color": color})) == ["color"]
