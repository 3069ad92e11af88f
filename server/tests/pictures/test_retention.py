from io import BytesIO
from zipfile import ZipFile

import time_machine
from sqlalchemy import select

from klimis.accounts.business_deletion import ERASURE_DELAY
from klimis.accounts.erasure import erase_next_batch
from klimis.business.models import Business
from klimis.clock import get_current_time
from klimis.pictures.cleanup import GRACE_PERIOD, delete_unused_pictures
from klimis.pictures.models import Picture
from tests.support.auth import delete_account
from tests.support.deletion import delete_business
from tests.support.pictures import list_picture_ids, put_picture, upload_picture


def run_job(app, run_step, delay):
    with time_machine.travel((get_current_time() + delay).timestamp()):
        while run_step(app.state.session_factory):
            pass


def test_unused_picture_stays_during_the_grace_period(app, shop, admin):
    picture_id = upload_picture(admin, "item")

    run_job(app, delete_unused_pictures, GRACE_PERIOD * 0.9)

    assert list_picture_ids(shop) == [picture_id]


def test_only_the_replaced_picture_is_deleted(app, shop, picture_field):
    picture_field.set_new_picture()
    current_id = picture_field.set_new_picture()

    run_job(app, delete_unused_pictures, GRACE_PERIOD)

    assert list_picture_ids(shop) == [current_id]


def test_same_id_in_another_business_keeps_no_picture(app, other_shop, picture_field):
    picture_id = picture_field.set_new_picture()
    put_picture(other_shop.admin, picture_field.kind, picture_id=picture_id).raise_for_status()

    run_job(app, delete_unused_pictures, GRACE_PERIOD)

    assert list_picture_ids(other_shop) == []


def test_picture_of_a_deleted_item_is_deleted(app, shop, admin, haircut, picture_fields):
    picture_fields["item"].set_new_picture()
    admin.delete(f"/services/{haircut.id}").raise_for_status()

    run_job(app, delete_unused_pictures, GRACE_PERIOD)

    assert list_picture_ids(shop) == []


def test_account_deletion_deletes_the_photo_at_once(shop, barber, picture_fields):
    picture_fields["staff"].set_new_picture()
    logo_id = picture_fields["logo"].set_new_picture()

    delete_account(barber).raise_for_status()

    assert list_picture_ids(shop) == [logo_id]


def test_account_deletion_keeps_a_picture_that_a_colleague_has(
    shop, admin, barber, cashier, picture_fields
):
    picture_id = picture_fields["staff"].set_new_picture()
    admin.patch(f"/staff/{cashier.id}", json={"pictureId": picture_id})

    delete_account(barber).raise_for_status()

    assert list_picture_ids(shop) == [picture_id]


def test_erasure_deletes_the_business_with_its_pictures(app, shop, picture_fields):
    for field in picture_fields.values():
        field.set_new_picture()
    delete_business(shop)

    run_job(app, erase_next_batch, ERASURE_DELAY)

    with app.state.session_factory() as session:
        assert session.scalars(select(Picture.id).filter_by(business_id=shop.id)).all() == []
        assert session.get(Business, shop.id) is None


def test_export_holds_the_pictures_of_its_own_business(admin, other_shop):
    extensions = {upload_picture(admin, "logo"): "png", upload_picture(admin, "item"): "jpeg"}
    upload_picture(other_shop.admin, "item")

    with ZipFile(BytesIO(admin.get("/reports/export.zip").content)) as archive:
        names = [name for name in archive.namelist() if name.startswith("pictures/")]
        files = {name: archive.read(name) for name in names}

    assert files == {
        f"pictures/{picture_id}.{extension}": admin.get(f"/pictures/{picture_id}").content
        for picture_id, extension in extensions.items()
    }
