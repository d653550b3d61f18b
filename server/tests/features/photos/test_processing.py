import io
import json
import os
import random
import struct
import zlib
from datetime import datetime
from pathlib import Path

import pillow_heif
import pytest
from PIL import Image
from PIL.ExifTags import GPS, IFD, Base
from PIL.TiffImagePlugin import IFDRational

from dev.jpeg import build_exif, create_jpeg
from hereabouts.core.schemas import Position
from hereabouts.features.photos.decoder import photo_decoder
from hereabouts.features.photos.results import DecodeRefusal
from tests.support import FLORENCE

pillow_heif.register_heif_opener()

SAMPLE_DIRECTORY = os.environ.get("CAMERA_SAMPLE_DIRECTORY")
SAMPLES = (
    json.loads(Path(SAMPLE_DIRECTORY, "expected.json").read_bytes()) if SAMPLE_DIRECTORY else []
)


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def process_bytes(content):
    return photo_decoder.run_process(io.BytesIO(content))


def open_output(photo, size="large"):
    return Image.open(io.BytesIO(photo.files[size]))


def test_photo_is_stored_in_three_sizes():
    photo = process_bytes(create_jpeg(Image.new("RGB", (3000, 4000))))

    assert [open_output(photo, size).height for size in photo.files] == [1600, 640, 160, 160]


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "CMYK"),
        ("JPEG", "L"),
        ("PNG", "RGBA"),
        ("PNG", "P"),
        ("PNG", "1"),
        ("PNG", "LA"),
        ("WEBP", "RGB"),
        ("AVIF", "RGB"),
        ("AVIF", "RGBA"),
        ("HEIF", "RGB"),
        ("HEIF", "RGBA"),
        ("HEIF", "L"),
    ],
)
def test_format_becomes_an_rgb_jpeg_and_keeps_its_position(image_format, mode):
    content = encode_image(
        Image.new(mode, (40, 30)), image_format, exif=build_exif(position=FLORENCE)
    )

    photo = process_bytes(content)

    assert (open_output(photo).format, open_output(photo).mode) == ("JPEG", "RGB")
    assert photo.metadata.position.lat == pytest.approx(FLORENCE.lat)


def test_multi_picture_jpeg_gives_its_first_picture():
    pictures = [Image.new("RGB", (40, 30)), Image.new("RGB", (8, 8))]
    content = encode_image(pictures[0], "MPO", save_all=True, append_images=pictures[1:])

    assert open_output(process_bytes(content)).size == (40, 30)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF"])
def test_orientation_is_applied(image_format):
    exif = Image.Exif()
    exif[Base.Orientation] = 6

    image = Image.new("RGB", (80, 64))
    image.paste("white", (0, 0, 40, 64))

    output = open_output(process_bytes(encode_image(image, image_format, exif=exif.tobytes())))

    assert output.size == (64, 80)
    assert output.convert("L").getpixel((32, 10)) > 240


def test_16_bit_grayscale_keeps_its_brightness():
    photo = process_bytes(encode_image(Image.new("I;16", (40, 30), 0x4040), "PNG"))

    assert open_output(photo).getpixel((20, 15)) == pytest.approx((64, 64, 64), abs=2)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "AVIF", "HEIF"])
def test_transparency_becomes_white(image_format):
    photo = process_bytes(encode_image(Image.new("RGBA", (64, 64), (255, 0, 0, 0)), image_format))

    assert open_output(photo).getpixel((20, 15)) == pytest.approx((255, 255, 255), abs=2)


def test_strips_are_joined_without_a_gap():
    gradient = Image.linear_gradient("L").resize((700, 4999))

    output = open_output(process_bytes(encode_image(gradient, "PNG"))).convert("L")

    column = [output.getpixel((100, y)) for y in range(1600)]
    assert column == pytest.approx([y * 255 / 1599 for y in range(1600)], abs=3)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((1, 1), (1, 1)), ((65_535, 1), (1600, 1)), ((1, 65_535), (1, 1600))],
)
def test_extreme_aspect_ratio_is_accepted(size, expected_size):
    photo = process_bytes(encode_image(Image.new("L", size), "PNG"))

    assert open_output(photo).size == expected_size


def test_200_megapixel_jpeg_is_accepted():
    photo = process_bytes(encode_image(Image.new("L", (16_320, 12_240))))

    assert open_output(photo).size == (1600, 1200)


def test_metadata_is_removed_from_every_size():
    exif = build_exif(position=FLORENCE)
    exif[Base.Artist] = "SECRET"
    content = encode_image(Image.new("RGB", (40, 30)), exif=exif, comment="SECRET", xmp=b"SECRET")

    photo = process_bytes(content + b"SECRET")

    assert not any(b"SECRET" in jpeg or b"Exif" in jpeg for jpeg in photo.files.values())


@pytest.mark.parametrize(("lat", "lng"), [(-18.5, -70.3333), (0, 32.5), (51.4769, 0)])
def test_position_keeps_its_hemispheres(lat, lng):
    position = process_bytes(create_jpeg(position=Position(lat=lat, lng=lng))).metadata.position

    assert (position.lat, position.lng) == pytest.approx((lat, lng))


@pytest.mark.parametrize("value", [IFDRational(0, 0), IFDRational(0, 1)])
def test_redacted_gps_is_no_position(value):
    exif = build_exif(position=FLORENCE)
    exif[IFD.GPSInfo] = exif[IFD.GPSInfo] | {
        GPS.GPSLatitude: (value,) * 3,
        GPS.GPSLongitude: (value,) * 3,
    }

    assert (
        process_bytes(encode_image(Image.new("RGB", (8, 8)), exif=exif)).metadata.position is None
    )


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not an image", id="text"),
        pytest.param(create_jpeg(Image.linear_gradient("L"))[:-600], id="truncated"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="tiff"),
    ],
)
def test_unreadable_file_is_refused(content):
    assert process_bytes(content) == DecodeRefusal.UNREADABLE


def test_corrupted_heic_is_decoded_or_refused_without_a_crash(caplog):
    content, generator = encode_image(Image.new("RGB", (64, 64)), "HEIF"), random.Random(1)
    results = []
    for _ in range(30):
        corrupted_content = bytearray(content)
        for _ in range(3):
            corrupted_content[generator.randrange(12, len(content))] = generator.randrange(256)
        results.append(process_bytes(corrupted_content))

    assert DecodeRefusal.UNREADABLE in results
    assert caplog.messages == []


def create_png_header(width, height):
    content = encode_image(Image.new("1", (1, 1)), "PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + content[33:]


def create_webp_header(width, height):
    content = encode_image(Image.new("RGBA", (1, 1)), "WEBP", lossless=True)
    return content[:21] + struct.pack("<I", width - 1 | height - 1 << 14 | 1 << 28) + content[25:]


def create_jpeg_header(width, height, *, is_progressive=False):
    content = encode_image(Image.new("L", (257, 258)), progressive=is_progressive)
    return content.replace(struct.pack(">HH", 258, 257), struct.pack(">HH", height, width), 1)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_png_header(10_000, 6_501), id="png"),
        pytest.param(create_png_header(65_536, 1), id="side"),
        pytest.param(create_webp_header(12_000, 9_000), id="webp"),
        pytest.param(create_jpeg_header(21_000, 10_001), id="jpeg"),
        pytest.param(create_jpeg_header(10_000, 5_101, is_progressive=True), id="progressive"),
    ],
)
def test_image_past_its_pixel_limit_is_refused(content):
    assert process_bytes(content) == DecodeRefusal.TOO_LARGE


@pytest.fixture(scope="module", params=SAMPLES, ids=lambda sample: sample["file"])
def camera_sample(request):
    """A real camera file with exiftool's reading. Skipped without CAMERA_SAMPLE_DIRECTORY."""
    return request.param, process_bytes(Path(SAMPLE_DIRECTORY, request.param["file"]).read_bytes())


def test_camera_sample_position(camera_sample):
    expected, photo = camera_sample

    if expected["gps_state"] == "valid":
        position = photo.metadata.position
        assert (position.lat, position.lng) == pytest.approx((expected["lat"], expected["lng"]))
    else:
        assert photo.metadata.position is None


def test_camera_sample_time(camera_sample):
    expected, photo = camera_sample
    local_time, offset = expected["date_time_original"], expected["offset_time_original"]

    if local_time:
        iso_time = local_time.replace(":", "-", 2) + (offset or "Z")
        assert photo.metadata.captured_at == datetime.fromisoformat(iso_time)
    else:
        assert photo.metadata.captured_at is None


def test_camera_sample_is_upright(camera_sample):
    expected, photo = camera_sample
    ratio = expected["width"] / expected["height"]
    image = open_output(photo)

    expected_ratio = 1 / ratio if expected["orientation"] in (6, 8) else ratio
    assert image.width / image.height == pytest.approx(expected_ratio, rel=0.01)
