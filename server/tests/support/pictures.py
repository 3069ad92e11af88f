from io import BytesIO
from uuid import uuid4

from PIL import Image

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
