import struct
import zlib
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image, ImageCms
from PIL.PngImagePlugin import PngInfo

from klimis.pictures.encoding import MAX_LOGO_BYTES, encode_picture
from klimis.pictures.errors import TooManyPixelsError, UnreadablePictureError
from klimis.pictures.models import PictureKind
from tests.support.pictures import build_noise_image, build_picture_file

FORMATS = ["JPEG", "PNG", "WEBP"]
SIZE = (60, 40)
RED = (255, 0, 0, 255)
BLUE = (0, 0, 255, 255)
WHITE = (255, 255, 255, 255)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
ROTATE_CLOCKWISE = 6


def encode_file(content, kind=PictureKind.ITEM):
    return encode_picture(BytesIO(content), kind=kind)


def reencode_file(content, kind=PictureKind.ITEM):
    return Image.open(BytesIO(encode_file(content, kind).content))


def get_color(image, point=(10, 10)):
    """Allows for JPEG's rounding."""
    return pytest.approx(image.convert("RGBA").getpixel(point), abs=4)


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif


def build_png_with_declared_size(width, height):
    """Return a PNG that has too few pixels for its header, so decoding it would fail."""
    content = build_picture_file()
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.mark.parametrize("image_format", FORMATS)
def test_accepted_format_keeps_its_color(image_format):
    assert get_color(reencode_file(build_picture_file(None, image_format))) == RED


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", *(build_picture_file(None, name) for name in ("GIF", "BMP", "TIFF", "PDF"))],
    ids=["empty", "svg", "gif", "bmp", "tiff", "pdf"],
)
def test_other_format_is_rejected(content):
    with pytest.raises(UnreadablePictureError):
        encode_file(content)


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_file_is_rejected(image_format):
    content = build_picture_file(build_noise_image(SIZE).convert("RGB"), image_format)

    with pytest.raises(UnreadablePictureError):
        encode_file(content[: len(content) // 2])


@pytest.mark.parametrize("size", [(5_001, 5_000), (1, 16_001), (60_000, 60_000)])
def test_too_many_pixels_are_rejected_before_decoding(size):
    with pytest.raises(TooManyPixelsError):
        encode_file(build_png_with_declared_size(*size))


def test_picture_at_the_pixel_limit_is_accepted():
    content = build_picture_file(Image.new("L", (5_000, 5_000)), "JPEG")

    assert reencode_file(content).size == (512, 512)


@pytest.mark.parametrize(
    ("kind", "expected_size"),
    [("item", (512, 256)), ("staff", (512, 256)), ("logo", (400, 200)), ("qris", (2_000, 1_000))],
)
def test_size_is_bounded_by_kind(kind, expected_size):
    content = build_picture_file(Image.new("RGB", (2_400, 1_200)), "JPEG")

    assert reencode_file(content, PictureKind(kind)).size == expected_size


def test_small_picture_is_not_enlarged():
    assert reencode_file(build_picture_file()).size == SIZE


def test_narrow_picture_keeps_a_row_of_pixels():
    assert reencode_file(build_picture_file(Image.new("RGB", (9_000, 1)))).size == (512, 1)


@pytest.mark.parametrize("image_format", FORMATS)
def test_exif_orientation_is_applied(image_format):
    image = Image.new("RGB", (1_024, 512), "red")
    image.paste("blue", (0, 0, 512, 512))
    exif = build_exif({ExifTags.Base.Orientation: ROTATE_CLOCKWISE})

    result = reencode_file(build_picture_file(image, image_format, exif=exif))

    assert result.size == (256, 512)
    assert get_color(result, (200, 10)) == BLUE


@pytest.mark.parametrize("kind", PictureKind)
@pytest.mark.parametrize("image_format", FORMATS)
def test_metadata_changes_no_stored_byte(image_format, kind):
    image = Image.new("RGB", SIZE, "white")
    text_chunks = PngInfo()
    text_chunks.add_text("comment", "Jl. Kemang")
    content = build_picture_file(
        image,
        image_format,
        exif=build_exif({ExifTags.IFD.GPSInfo: {ExifTags.GPS.GPSLatitude: (6.0, 15.0, 38.0)}}),
        comment="Jl. Kemang",
        xmp=b"Jl. Kemang",
        pnginfo=text_chunks,
        icc_profile=SRGB_PROFILE,
        dpi=(300, 300),
    )

    expected = encode_file(build_picture_file(image, image_format), kind)
    assert encode_file(content + b"trailing bytes", kind) == expected


@pytest.mark.parametrize(
    ("image", "image_format", "expected_color"),
    [
        (Image.new("CMYK", SIZE, (0, 255, 255, 0)), "JPEG", RED),
        (Image.new("L", SIZE, 128), "JPEG", (128, 128, 128, 255)),
        (Image.new("RGB", SIZE, "red").quantize(), "PNG", RED),
        (Image.new("1", SIZE, 1), "PNG", WHITE),
        (Image.new("I;16", SIZE, 32_768), "PNG", (128, 128, 128, 255)),
    ],
    ids=["cmyk", "gray", "palette", "1-bit", "16-bit"],
)
def test_color_mode_is_converted(image, image_format, expected_color):
    assert get_color(reencode_file(build_picture_file(image, image_format))) == expected_color


def test_color_profile_is_applied():
    swapped_profile = (
        SRGB_PROFILE.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    assert get_color(reencode_file(build_picture_file(icc_profile=swapped_profile))) == BLUE


def test_corrupt_color_profile_is_ignored():
    assert get_color(reencode_file(build_picture_file(icc_profile=b"corrupt"))) == RED


TRANSPARENT_FILES = {
    "alpha": build_picture_file(Image.new("RGBA", SIZE)),
    "gray alpha": build_picture_file(Image.new("LA", SIZE)),
    "webp": build_picture_file(Image.new("RGBA", SIZE), "WEBP"),
    "palette": build_picture_file(Image.new("P", SIZE), transparency=0),
    "color key": build_picture_file(Image.new("RGB", SIZE), transparency=(0, 0, 0)),
    "16-bit key": build_picture_file(Image.new("I;16", SIZE, 999), transparency=999),
}


@pytest.mark.parametrize("name", TRANSPARENT_FILES)
def test_logo_keeps_transparency(name):
    logo = reencode_file(TRANSPARENT_FILES[name], PictureKind.LOGO)

    assert logo.getchannel("A").getextrema() == (0, 0)


@pytest.mark.parametrize("name", TRANSPARENT_FILES)
def test_transparency_of_a_qris_picture_becomes_white(name):
    assert get_color(reencode_file(TRANSPARENT_FILES[name], PictureKind.QRIS)) == WHITE


def test_detailed_logo_fits_its_budget_and_keeps_transparency():
    image = build_noise_image((320, 320))
    image.paste((0, 0, 0, 0), (0, 0, 40, 40))

    logo = encode_file(build_picture_file(image), PictureKind.LOGO)

    assert len(logo.content) <= MAX_LOGO_BYTES
    assert Image.open(BytesIO(logo.content)).convert("RGBA").getpixel((10, 10))[3] == 0


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "MPO"])
def test_file_with_several_frames_becomes_its_first(image_format):
    later_frames = [Image.new("RGB", SIZE, "blue")]
    content = build_picture_file(None, image_format, save_all=True, append_images=later_frames)

    logo = reencode_file(content, PictureKind.LOGO)

    assert (logo.n_frames, get_color(logo)) == (1, RED)


def test_qris_photo_keeps_every_module_of_a_dense_code():
    """A code of version 20 has 97 modules a side. Here it fills a third of the photo's width."""
    modules = Image.frombytes("L", (97, 97), bytes(Random(1).choices((0, 255), k=97 * 97)))
    photo = Image.new("L", (3_000, 4_000), 255)
    photo.paste(modules.resize((970, 970), Image.Resampling.NEAREST), (1_001, 1_001))

    result = reencode_file(build_picture_file(photo, "JPEG"), PictureKind.QRIS)

    centers = result.resize((97, 97), Image.Resampling.NEAREST, box=(500.5, 500.5, 985.5, 985.5))
    scanned_modules = centers.convert("1", dither=Image.Dither.NONE).convert("L")
    assert scanned_modules.tobytes() == modules.tobytes()
