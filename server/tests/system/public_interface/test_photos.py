import io
from datetime import UTC, datetime, timedelta

from PIL import Image

from dev.jpeg import create_jpeg
from tests.support import offset_position, read_error, read_json
from tests.system.public_interface.support import (
    post_capture,
    post_photo,
)


async def test_capture_without_exif_position_is_refused(alice, position):
    response = await post_capture(alice, position, create_jpeg())

    assert read_error(response) == (422, "photo_location_missing")


async def test_capture_with_distant_exif_position_is_refused(alice, position):
    content = create_jpeg(position=offset_position(position, north_m=60))

    response = await post_capture(alice, position, content)

    assert read_error(response) == (422, "photo_distance_exceeded")


async def test_expired_capture_is_refused(alice, position):
    captured_at = datetime.now(UTC) - timedelta(minutes=6)

    response = await post_capture(alice, position, capturedAt=captured_at.isoformat())

    assert read_error(response) == (422, "photo_capture_expired")


async def test_inaccurate_capture_is_refused(alice, position):
    response = await post_capture(alice, position, accuracyM=51)

    assert read_error(response) == (422, "location_inaccurate")


async def test_file_that_is_no_image_is_refused(alice, position):
    assert read_error(await post_capture(alice, position, b"text")) == (422, "photo_unreadable")


async def test_photo_is_served_in_three_jpeg_sizes(alice):
    content = create_jpeg(Image.new("RGB", (2_000, 1_000)))
    path = f"/photos/{read_json(await post_photo(alice, 'avatar', content))['photoKey']}"

    responses = [
        await alice.get(path + query)
        for query in ("?size=small", "?size=medium", "?size=large", "")
    ]

    images = [Image.open(io.BytesIO(response.content)) for response in responses]
    assert {image.format for image in images} == {"JPEG"}
    assert images[0].width < images[1].width < images[2].width == images[3].width
