"""Draws the demo shop's logo, product pictures and a QRIS sample that encodes nothing."""

from collections.abc import Callable
from datetime import datetime
from io import BytesIO
from itertools import product
from random import Random
from uuid import UUID, uuid4

from PIL import Image, ImageDraw

from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import DemoShop
from klimis.business.models import Business
from klimis.database.context import RequestContext
from klimis.pictures.encoding import encode_picture
from klimis.pictures.models import PictureKind
from klimis.pictures.service import create_picture

NAVY = "#1b2350"
ORANGE = "#f28b30"
CREAM = "#fbf1df"
# Twice the stored size or more, since reducing a drawing smooths its edges.
CANVAS_SIZE = (1_000, 1_000)
QR_MODULE_COUNT = 33


def draw_label(draw: ImageDraw.ImageDraw, text: str, y: int, size: int, color: str) -> None:
    draw.text((500, y), text, color, anchor="mm", font_size=size, stroke_width=size // 40)


def draw_logo() -> Image.Image:
    """A setting sun over the teeth of a comb."""
    image = Image.new("RGBA", CANVAS_SIZE)
    draw = ImageDraw.Draw(image)
    draw.circle((500, 500), 495, NAVY)
    draw.pieslice((230, 210, 770, 750), 180, 360, ORANGE)
    draw.rounded_rectangle((200, 520, 800, 600), 30, CREAM)
    for x in range(200, 800, 91):
        draw.rounded_rectangle((x, 540, x + 54, 760), 27, CREAM)
    return image


def draw_pomade() -> Image.Image:
    image = Image.new("RGB", CANVAS_SIZE, "#e9d3b0")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((240, 400, 760, 690), 60, NAVY)
    draw.rounded_rectangle((220, 310, 780, 430), 30, "#a9712f")
    draw_label(draw, "POMADE", 555, 92, CREAM)
    return image


def draw_tonic() -> Image.Image:
    image = Image.new("RGB", CANVAS_SIZE, "#c9e4d6")
    draw = ImageDraw.Draw(image)
    draw.rectangle((455, 300, 545, 400), "#7a4318")
    draw.rounded_rectangle((440, 240, 560, 320), 16, NAVY)
    draw.rounded_rectangle((350, 370, 650, 770), 70, "#7a4318")
    draw.rectangle((350, 490, 650, 670), CREAM)
    draw_label(draw, "TONIC", 580, 76, NAVY)
    return image


def draw_qr_modules() -> Image.Image:
    """Return one pixel per module: random ones, and the three finder patterns."""
    image = Image.new("RGB", (QR_MODULE_COUNT, QR_MODULE_COUNT))
    draw = ImageDraw.Draw(image)
    random = Random(1)
    for point in product(range(QR_MODULE_COUNT), repeat=2):
        draw.point(point, random.choice(("black", "white")))
    for x, y in ((3, 3), (QR_MODULE_COUNT - 4, 3), (3, QR_MODULE_COUNT - 4)):
        for radius, color in ((4, "white"), (3, "black"), (2, "white"), (1, "black")):
            draw.rectangle((x - radius, y - radius, x + radius, y + radius), color)
    return image


def draw_qris() -> Image.Image:
    image = Image.new("RGB", (1_000, 1_350), "white")
    draw = ImageDraw.Draw(image)
    draw_label(draw, "QRIS", 120, 110, "black")
    draw_label(draw, "PANGKAS SENJA", 250, 60, "black")
    image.paste(draw_qr_modules().resize((792, 792), Image.Resampling.NEAREST), (104, 340))
    draw.rectangle((0, 1_220, 1_000, 1_350), "#c8202f")
    draw_label(draw, "CONTOH, TIDAK BISA DIBAYAR", 1_285, 48, "white")
    return image


PRODUCT_DRAWINGS: dict[str, Callable[[], Image.Image]] = {
    "Matte pomade": draw_pomade,
    "Hair tonic": draw_tonic,
}


def store_drawing(context: RequestContext, image: Image.Image, kind: PictureKind) -> UUID:
    file = BytesIO()
    image.save(file, "PNG", compress_level=0)
    values = encode_picture(file, kind=kind)
    picture, _ = create_picture(context, picture_id=uuid4(), kind=kind, values=values)
    return picture.id


def add_pictures_and_bank_account(shop: DemoShop, created_at: datetime) -> None:
    with impersonate_staff(shop.session, shop.admin, created_at) as context:
        for item in shop.products:
            drawing = PRODUCT_DRAWINGS[item.name]()
            item.picture_id = store_drawing(context, drawing, PictureKind.ITEM)
        context.session.get_one(Business, context.business_id).apply_changes(
            {
                "logo_id": store_drawing(context, draw_logo(), PictureKind.LOGO),
                "qris_picture_id": store_drawing(context, draw_qris(), PictureKind.QRIS),
                "bank_name": "BCA",
                "bank_account_number": "0000123456",
                "bank_account_holder": "Pangkas Senja",
            }
        )
