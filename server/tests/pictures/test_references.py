from uuid import uuid4

import pytest

from tests.support.activity import get_changes, list_activity
from tests.support.auth import generate_email, invite_staff
from tests.support.counter import put_pin
from tests.support.imports import get_counts, import_file
from tests.support.pictures import upload_picture
from tests.support.responses import get_error, get_success_body, list_error_fields, pick_fields
from tests.support.sync import pull_page

# The path, the other fields of the body, and the picture's field and kind.
CREATIONS = [
    ("/services", {"name": "Shave", "price": 30_000}, "pictureId", "item"),
    ("/staff", {"name": "Wulan", "role": "admin"}, "pictureId", "staff"),
    ("/branches", {"name": "Depok"}, "qrisPictureId", "qris"),
]


def test_patch_sets_the_picture(picture_field):
    picture_id = picture_field.set_new_picture()

    assert picture_field.get_value() == picture_id


def test_null_clears_the_picture(picture_field):
    picture_field.set_new_picture()

    picture_field.patch_value(None)

    assert picture_field.get_value() is None


def test_patch_without_the_field_keeps_the_picture(admin, picture_field):
    picture_id = picture_field.set_new_picture()

    admin.patch(picture_field.path, json={"name": "Renamed"}).raise_for_status()

    assert picture_field.get_value() == picture_id


def test_picture_of_another_business_is_rejected(other_shop, picture_field):
    picture_id = upload_picture(other_shop.admin, picture_field.kind)

    assert get_error(picture_field.patch_value(picture_id)) == (404, "picture_not_found")


def test_picture_of_another_kind_is_rejected(admin, picture_field):
    picture_id = upload_picture(admin, "staff" if picture_field.kind == "logo" else "logo")

    assert get_error(picture_field.patch_value(picture_id)) == (422, "wrong_picture_kind")


@pytest.mark.parametrize(("path", "body", "field_name", "kind"), CREATIONS)
def test_creation_sets_the_picture(admin, path, body, field_name, kind):
    picture_id = upload_picture(admin, kind)

    assert admin.post(path, json=body | {field_name: picture_id}).json()[field_name] == picture_id


@pytest.mark.parametrize(("path", "body", "field_name", "kind"), CREATIONS)
def test_creation_rejects_an_unknown_picture(admin, path, body, field_name, kind):
    response = admin.post(path, json=body | {field_name: uuid4()})

    assert get_error(response) == (404, "picture_not_found")


def test_locked_counter_pulls_every_new_picture(shop, barber, picture_fields):
    counter = shop.add_counter()
    first_page = pull_page(counter)
    expected = {name: field.set_new_picture() for name, field in picture_fields.items()}

    page = pull_page(counter, first_page)

    assert expected == {
        "item": page["services"][0]["pictureId"],
        "staff": page["staff"][0]["pictureId"],
        "logo": page["business"]["logoId"],
        "qris": page["business"]["qrisPictureId"],
        "branch": page["branches"][0]["qrisPictureId"],
    }


def test_operator_has_a_picture_and_a_color(shop, admin, barber):
    look = {"pictureId": upload_picture(admin, "staff"), "color": 7}
    admin.patch(f"/staff/{barber.id}", json=look)
    put_pin(admin, barber)

    operators = pull_page(shop.add_counter())["counter"]["operators"]

    assert pick_fields(operators, *look) == [tuple(look.values())]


def test_invitation_with_null_values_keeps_the_picture_and_the_color(shop, admin):
    look = {"pictureId": upload_picture(admin, "staff"), "color": 7}
    staff = admin.post("/staff", json={"name": "Wulan", "role": "admin"} | look).json()

    response = invite_staff(shop, generate_email(), staffId=staff["id"], pictureId=None, color=None)

    assert get_success_body(response).items() >= look.items()


def test_import_keeps_the_look_of_an_item(admin, haircut):
    look = {"pictureId": upload_picture(admin, "item"), "glyph": "content-cut", "color": "blue"}
    admin.patch(f"/services/{haircut.id}", json=look)

    response = import_file(admin, "name,price\nHaircut,60000\n", "services")

    assert get_counts(response) == (0, 1, 0)
    assert admin.get(f"/services/{haircut.id}").json().items() >= look.items()


@pytest.mark.parametrize("field_name", ["glyph", "color"])
@pytest.mark.parametrize("value", ["", "two words", "<b>", "a" * 51])
def test_glyph_and_color_must_be_identifiers(admin, haircut, field_name, value):
    response = admin.patch(f"/services/{haircut.id}", json={field_name: value})

    assert list_error_fields(response) == [field_name]


@pytest.mark.parametrize("owner", ["qris", "branch"])
def test_replaced_qris_picture_is_logged(shop, picture_fields, owner):
    old_id = picture_fields[owner].set_new_picture()

    new_id = picture_fields[owner].set_new_picture()

    event = list_activity(shop)[0]
    assert (event["staffName"], get_changes(event)) == ("Raka", {"qrisPictureId": (old_id, new_id)})
