"""Reads an uploaded file into upright sRGB pixels."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps

from klimis.limits import MAX_PICTURE_MEGAPIXELS, MAX_PICTURE_SIDE
from klimis.pictures.errors import TooManyPixelsError, UnreadablePictureError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


def reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scale 16-bit gray to 8 bits. `convert` alone would clip it to white."""
    gray_image = image.point(lambda value: value / 256).convert("L")
    gray_image.putalpha(image.convert("LA").getchannel("A"))
    return gray_image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Return an RGBA image. A phone's Display P3 photo would look dull without its profile."""
    rgba_image = image.convert("RGBA")
    profile = image.info.get("icc_profile")
    if not profile:
        return rgba_image
    try:
        transform = ImageCms.buildTransform(
            BytesIO(profile),
            ImageCms.createProfile("sRGB"),
            inMode="CMYK" if image.mode == "CMYK" else "RGBA",
            outMode="RGB" if image.mode == "CMYK" else "RGBA",
        )
    except ImageCms.PyCMSError:  # The profile is corrupt or gray. Viewers then assume sRGB too.
        return rgba_image
    return transform.apply(image if image.mode == "CMYK" else rgba_image).convert("RGBA")


def shrink_image(image: Image.Image, *, max_side: int) -> Image.Image:
    """Unlike `Image.thumbnail`, never round a side down to 0 pixels."""
    scale = min(1, max_side / max(image.size))
    width, height = (max(1, round(side * scale)) for side in image.size)
    # A JPEG then decodes at a fraction of its size.
    image.draft(None, (2 * width, 2 * height))
    return image.resize((width, height), Image.Resampling.LANCZOS)


def read_pixels(image: Image.Image, *, max_side: int) -> Image.Image:
    if image.mode == "I;16":
        image = reduce_bit_depth(image)
    # Pillow cannot interpolate a palette, 1-bit pixels or a transparent color key.
    if image.mode in ("P", "1") or image.has_transparency_data:
        image = image.convert("RGBA")
    image = shrink_image(image, max_side=max_side)
    ImageOps.exif_transpose(image, in_place=True)
    return convert_to_srgb(image)


def has_too_many_pixels(image: Image.Image) -> bool:
    megapixels = image.width * image.height / 1_000_000
    return megapixels > MAX_PICTURE_MEGAPIXELS or max(image.size) > MAX_PICTURE_SIDE


def decode_picture(file: BinaryIO, *, max_side: int) -> Image.Image:
    """Return the first frame of `file` in RGBA, with neither side above `max_side` pixels."""
    try:
        # `open` reads the size from the header, and decodes no pixel.
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if has_too_many_pixels(image):
                raise Image.DecompressionBombError
            return read_pixels(image, max_side=max_side)
    except Image.DecompressionBombError:
        raise TooManyPixelsError(MAX_PICTURE_MEGAPIXELS, MAX_PICTURE_SIDE) from None
    except Exception as error:  # Pillow's parsers raise many built-in types for a corrupt file.
        raise UnreadablePictureError from error
