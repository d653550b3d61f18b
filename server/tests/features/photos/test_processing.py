import io
import json
import os
from datetime import datetime
from pathlib import Path

import pytest
from PIL import Image
from PIL.ExifTags import GPS, IFD, Base
from PIL.TiffImagePlugin import IFDRational

from dev.jpeg import build_exif, create_jpeg
from hereabouts.core.schemas import Position
from hereabouts.features.photos.errors import PhotoTooLargeError, PhotoUnreadableError
from hereabouts.features.photos.processing import process_photo
from tests.support import FLORENCE

SAMPLE_DIRECTORY = os.environ.get("CAMERA_SAMPLE_DIRECTORY")
SAMPLES = (
    json.loads(Path(SAMPLE_DIRECTORY, "expected.json").read_bytes()) if SAMPLE_DIRECTORY else []
)


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def process_bytes(content):
    return process_photo(io.BytesIO(content))


def open_output(photo, size="large"):
    return Image.open(io.BytesIO(photo.jpegs[size]))


def test_photo_is_stored_in_three_sizes():
    photo = process_bytes(create_jpeg(Image.new("RGB", (3000, 4000))))

    assert [open_output(photo, size).height for size in photo.jpegs] == [1600, 640, 160]


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")],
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


def test_orientation_is_applied():
    exif = Image.Exif()
    exif[Base.Orientation] = 6

    photo = process_bytes(encode_image(Image.new("RGB", (40, 30)), exif=exif))

    assert open_output(photo).size == (30, 40)


def test_metadata_is_removed_from_every_size():
    exif = build_exif(position=FLORENCE)
    exif[Base.Artist] = "SECRET"
    content = encode_image(Image.new("RGB", (40, 30)), exif=exif, comment="SECRET", xmp=b"SECRET")

    photo = process_bytes(content + b"SECRET")

    assert not any(b"SECRET" in jpeg or b"Exif" in jpeg for jpeg in photo.jpegs.values())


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
    with pytest.raises(PhotoUnreadableError):
        process_bytes(content)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_image_past_the_pixel_limit_is_refused():
    with pytest.raises(PhotoTooLargeError):
        process_bytes(encode_image(Image.new("1", (11_000, 10_001)), "PNG"))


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
