from dataclasses import dataclass

import pytest

from tests.support.member import Member
from tests.support.pictures import upload_picture
from tests.support.responses import get_success_body


@dataclass(frozen=True)
class PictureField:
    """The field `name` of the record at `path`, which takes a picture of `kind`."""

    admin: Member
    path: str
    name: str
    kind: str

    def patch_value(self, picture_id):
        return self.admin.patch(self.path, json={self.name: picture_id})

    def get_value(self):
        return get_success_body(self.admin.get(self.path))[self.name]

    def set_new_picture(self):
        picture_id = upload_picture(self.admin, self.kind)
        self.patch_value(picture_id).raise_for_status()
        return picture_id


@pytest.fixture
def picture_fields(shop, admin, haircut, barber):
    return {
        "item": PictureField(admin, f"/services/{haircut.id}", "pictureId", "item"),
        "staff": PictureField(admin, f"/staff/{barber.id}", "pictureId", "staff"),
        "logo": PictureField(admin, "/business", "logoId", "logo"),
        "qris": PictureField(admin, "/business", "qrisPictureId", "qris"),
        "branch": PictureField(admin, f"/branches/{shop.branch.id}", "qrisPictureId", "qris"),
    }


@pytest.fixture(params=["item", "staff", "logo", "qris", "branch"])
def picture_field(request, picture_fields):
    return picture_fields[request.param]
