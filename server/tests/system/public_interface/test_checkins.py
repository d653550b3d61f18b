from datetime import UTC, datetime, timedelta

import pytest

from dev.jpeg import create_jpeg
from tests.support import offset_position, read_error, read_json
from tests.system.public_interface.support import (
    create_place_path,
    post_photo,
)


async def post_live_checkin(user, place_path, position):
    body = {"source": "live", "accuracyM": 10, **position.model_dump()}
    return await user.post(f"{place_path}/checkins", json=body)


async def post_gallery_checkin(user, place_path, **exif):
    photo_key = read_json(await post_photo(user, "private", create_jpeg(**exif)))["photoKey"]
    body = {"source": "gallery", "photoKey": photo_key}
    return await user.post(f"{place_path}/checkins", json=body)


async def test_live_checkin_is_limited_to_200_m(alice, bob, position):
    path = await create_place_path(alice, position)

    refusal = await post_live_checkin(bob, path, offset_position(position, north_m=201))
    creation = await post_live_checkin(bob, path, offset_position(position, north_m=200))

    assert read_error(refusal) == (422, "checkin_distance_exceeded")
    assert creation.is_success


async def test_second_live_checkin_of_a_day_is_refused(alice, bob, position):
    path = await create_place_path(alice, position)
    read_json(await post_live_checkin(bob, path, position))

    response = await post_live_checkin(bob, path, position)

    assert read_error(response) == (409, "checkin_limit_reached")


async def test_gallery_checkin_accepts_a_dated_photo_of_the_place(alice, bob, position):
    path = await create_place_path(alice, position)

    response = await post_gallery_checkin(
        bob, path, position=position, captured_at=datetime.now(UTC)
    )

    assert response.is_success


@pytest.mark.parametrize(
    ("distance_m", "age_days", "code"),
    [
        (None, None, "photo_location_missing"),
        (210, None, "photo_distance_exceeded"),
        (0, None, "photo_date_missing"),
        (0, 367, "photo_age_exceeded"),
    ],
)
async def test_gallery_checkin_refuses_invalid_exif(
    alice, bob, position, distance_m, age_days, code
):
    path = await create_place_path(alice, position)
    exif = {}
    if distance_m is not None:
        exif["position"] = offset_position(position, north_m=distance_m)
    if age_days is not None:
        exif["captured_at"] = datetime.now(UTC) - timedelta(days=age_days)

    assert read_error(await post_gallery_checkin(bob, path, **exif)) == (422, code)
