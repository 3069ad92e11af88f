"""Re-encodes an upload, so that only its pixels are stored."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image

from klimis.pictures.decoding import decode_picture, shrink_image
from klimis.pictures.models import PictureKind

MAX_SIDES = {
    PictureKind.ITEM: 512,
    PictureKind.STAFF: 512,
    PictureKind.LOGO: 400,
    # A screenshot or a photo of the stand, in which the code can be a third of the width.
    PictureKind.QRIS: 2_000,
}
# What a customer page's budget of 150 KB leaves for the logo.
MAX_LOGO_BYTES = 100_000
LOGO_SHRINK_FACTOR = 0.85
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedPicture:
    width: int
    height: int
    media_type: str
    content: bytes


def save_image(image: Image.Image, image_format: str, **options: int) -> EncodedPicture:
    # Pillow would copy a comment or a color profile from here.
    image.info.clear()
    buffer = BytesIO()
    image.save(buffer, image_format, optimize=True, **options)
    return EncodedPicture(image.width, image.height, Image.MIME[image_format], buffer.getvalue())


def encode_logo(image: Image.Image) -> EncodedPicture:
    """PNG keeps transparency but is lossless, so a detailed logo must lose pixels to fit."""
    logo = save_image(image, "PNG")
    while len(logo.content) > MAX_LOGO_BYTES:
        max_side = int(max(logo.width, logo.height) * LOGO_SHRINK_FACTOR)
        logo = save_image(shrink_image(image, max_side=max_side), "PNG")
    return logo


def encode_photo(image: Image.Image) -> EncodedPicture:
    """Transparency becomes white, which a QR code's black modules need."""
    background = Image.new("RGBA", image.size, "white")
    opaque_image = Image.alpha_composite(background, image).convert("RGB")
    return save_image(opaque_image, "JPEG", quality=JPEG_QUALITY)


def encode_picture(file: BinaryIO, *, kind: PictureKind) -> EncodedPicture:
    image = decode_picture(file, max_side=MAX_SIDES[kind])
    return encode_logo(image) if kind is PictureKind.LOGO else encode_photo(image)
