from io import BytesIO
from random import Random
from uuid import uuid4

from PIL import Image
from sqlalchemy import select

from klimis.pictures.models import Picture
from tests.support.responses import get_success_body


def build_picture_file(image=None, image_format="PNG", **options):
    """By default, a red 60x40 PNG."""
    buffer = BytesIO()
    (image or Image.new("RGB", (60, 40), "red")).save(buffer, image_format, **options)
    return buffer.getvalue()


def put_picture(sender, kind, content=None, *, picture_id=None, **options):
    files = {"file": ("picture", build_picture_file() if content is None else content)}
    path = f"/pictures/{picture_id or uuid4()}"
    return sender.put(path, data={"kind": kind}, files=files, **options)


def upload_picture(admin, kind, content=None):
    """Return the new picture's id."""
    return get_success_body(put_picture(admin, kind, content))["id"]


def build_noise_image(size):
    """Return random RGBA pixels, which no format can compress."""
    return Image.frombytes("RGBA", size, Random(1).randbytes(size[0] * size[1] * 4))


def set_logo(admin, content=None):
    """Return the new logo's id."""
    logo_id = upload_picture(admin, "logo", content)
    admin.patch("/business", json={"logoId": logo_id}).raise_for_status()
    return logo_id


def list_picture_ids(shop):
    with shop.begin_write() as session:
        query = select(Picture.id).filter_by(business_id=shop.id)
        return [str(picture_id) for picture_id in session.scalars(query)]
