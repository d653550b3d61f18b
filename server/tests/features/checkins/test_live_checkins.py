import asyncio
from datetime import datetime

import pytest

from hereabouts.core.schemas import Position
from tests.features.checkins.support import get_detail, post_checkin
from tests.support import offset_position, read_error, read_json

TOKYO = Position(lat=35.6595, lng=139.7005)


@pytest.fixture
async def place(alice):
    return await alice.create_place()


@pytest.mark.parametrize("north_m", [0, 150, 200])
async def test_checkin_within_200_m_marks_the_place_as_been(bob, place, north_m):
    assert (await post_checkin(bob, place, north_m=north_m)).status_code == 201

    detail = await get_detail(bob, place)
    assert (detail["saveKind"], detail["checkinCount"]) == ("been", 1)


@pytest.mark.parametrize("north_m", [200.1, 350])
async def test_checkin_beyond_200_m_changes_nothing(bob, place, north_m):
    response = await post_checkin(bob, place, north_m=north_m)

    assert read_error(response) == (422, "checkin_distance_exceeded")
    detail = await get_detail(bob, place)
    assert (detail["saveKind"], detail["checkinCount"]) == (None, 0)


@pytest.mark.parametrize("fields", [{"accuracyM": 201}, {"isMocked": True}])
async def test_unreliable_fix_is_refused(bob, place, fields):
    assert read_error(await post_checkin(bob, place, **fields)) == (422, "location_inaccurate")


async def test_checkin_works_across_the_antimeridian(alice, bob):
    place = await alice.create_place(position=Position(lat=-16.8, lng=179.9995))

    assert (await post_checkin(bob, place, lng=-179.9995)).status_code == 201


async def test_checkin_turns_a_save_into_been(bob, place):
    assert (await bob.put(f"/places/{place['id']}/save")).is_success

    await post_checkin(bob, place)

    assert (await get_detail(bob, place))["saveKind"] == "been"


async def test_concurrent_checkins_count_once_per_user(alice, bob, carol, place, clock):
    responses = await asyncio.gather(*(post_checkin(user, place) for user in [bob, carol] * 10))
    clock.advance(hours=2)

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 18
    assert (await get_detail(alice, place))["checkinCount"] == 2


@pytest.mark.parametrize(
    ("first_time", "second_time", "expected_status"),
    [
        ("2027-01-14T23:50+09:00", "2027-01-15T00:10+09:00", 201),
        ("2027-01-15T08:50+09:00", "2027-01-15T09:10+09:00", 409),
    ],
)
async def test_day_is_the_date_in_the_place_time_zone(
    alice, bob, clock, first_time, second_time, expected_status
):
    place = await alice.create_place(position=TOKYO)
    clock.time = datetime.fromisoformat(first_time)
    read_json(await post_checkin(bob, place))
    clock.time = datetime.fromisoformat(second_time)

    assert (await post_checkin(bob, place)).status_code == expected_status


async def test_retry_with_the_same_photo_reports_the_daily_limit(bob, place):
    photo_key = await bob.upload_photo()
    await post_checkin(bob, place, photoKey=photo_key)

    response = await post_checkin(bob, place, photoKey=photo_key)

    assert read_error(response) == (409, "checkin_limit_reached")


async def test_distant_photo_does_not_use_up_the_day(bob, place):
    photo_key = await bob.upload_photo(position=offset_position(north_m=210))

    response = await post_checkin(bob, place, photoKey=photo_key)

    assert read_error(response) == (422, "photo_distance_exceeded")
    assert (await post_checkin(bob, place)).status_code == 201


async def test_private_photo_cannot_become_a_visitor_photo(bob, place):
    response = await post_checkin(bob, place, photoKey=await bob.upload_photo(purpose="private"))

    assert read_error(response) == (422, "photo_unavailable")


async def test_response_holds_no_position(bob, place):
    checkin = read_json(await post_checkin(bob, place))

    assert set(checkin) == {"id", "source", "photoKey", "localDate"}


async def test_only_the_owner_checks_in_at_a_private_place(alice, bob):
    place = await alice.create_place(visibility="private")

    assert read_error(await post_checkin(bob, place)) == (404, "not_found")
    assert (await post_checkin(alice, place)).status_code == 201
