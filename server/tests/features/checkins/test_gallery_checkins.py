import asyncio
import json
import os
from datetime import datetime, timedelta
from pathlib import Path

import pytest

from dev.jpeg import create_jpeg
from hereabouts.core.schemas import Position
from tests.features.checkins.support import get_detail, post_checkin, post_gallery_checkin
from tests.support import FLORENCE, START_TIME, offset_position, read_error, read_json

OLDEST_TIME = START_TIME - timedelta(days=365)
VALID_PHOTO = create_jpeg(position=offset_position(north_m=199), captured_at=OLDEST_TIME)


@pytest.fixture
async def place(alice):
    return await alice.create_place()


async def test_gallery_checkin_marks_the_place_as_been(bob, place):
    checkin = read_json(await post_gallery_checkin(bob, place, VALID_PHOTO))

    detail = await get_detail(bob, place)
    assert (detail["saveKind"], detail["galleryPhotoKey"]) == ("been", checkin["photoKey"])


@pytest.mark.parametrize(
    ("position", "captured_at", "expected_code"),
    [
        (None, None, "photo_location_missing"),
        (Position(lat=0, lng=0), START_TIME, "photo_location_missing"),
        (offset_position(north_m=201), None, "photo_distance_exceeded"),
        (FLORENCE, None, "photo_date_missing"),
        (FLORENCE, OLDEST_TIME - timedelta(seconds=1), "photo_age_exceeded"),
    ],
)
async def test_refusal_names_the_first_failed_rule(
    bob, place, position, captured_at, expected_code
):
    file = create_jpeg(position=position, captured_at=captured_at)

    assert read_error(await post_gallery_checkin(bob, place, file)) == (422, expected_code)


async def test_photo_age_is_measured_from_the_creation_of_the_place(bob, place, clock):
    clock.advance(days=10)

    assert (await post_gallery_checkin(bob, place, VALID_PHOTO)).status_code == 201


async def test_concurrent_gallery_checkins_count_once(bob, place):
    responses = await asyncio.gather(
        *(post_gallery_checkin(bob, place, VALID_PHOTO) for _ in range(5))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_gallery_checkin_does_not_use_up_the_day(bob, place):
    await post_gallery_checkin(bob, place, VALID_PHOTO)

    assert (await post_checkin(bob, place)).status_code == 201


async def test_gallery_photo_stays_private(alice, bob, place):
    checkin = read_json(await post_gallery_checkin(bob, place, VALID_PHOTO))

    assert (await alice.get(f"/photos/{checkin['photoKey']}")).status_code == 404
    assert read_json(await alice.get(f"/places/{place['id']}/visitor-photos"))["items"] == []
    detail = await get_detail(alice, place)
    assert (detail["galleryPhotoKey"], detail["lastCheckinDate"]) == (None, None)


@pytest.mark.skipif(
    "CAMERA_SAMPLE_DIRECTORY" not in os.environ, reason="CAMERA_SAMPLE_DIRECTORY is not set"
)
@pytest.mark.parametrize(
    "file_name",
    [
        "iphone-7-offset.heic",
        "pixel-8a-motion-ultra-hdr.jpg",
        "sony-a7r3-sydney-offset.jpg",
        "montevideo-south-west.jpg",
    ],
)
async def test_camera_file_is_accepted_where_it_was_taken(create_user, clock, file_name):
    directory = Path(os.environ["CAMERA_SAMPLE_DIRECTORY"])
    samples = json.loads((directory / "expected.json").read_text())
    sample = next(sample for sample in samples if sample["file"] == file_name)
    clock.time = datetime.strptime(f"{sample['date_time_original']}Z", "%Y:%m:%d %H:%M:%S%z")
    user = await create_user("alice")
    place = await user.create_place(position=Position.model_validate(sample))

    response = await post_gallery_checkin(user, place, (directory / file_name).read_bytes())

    assert response.status_code == 201
