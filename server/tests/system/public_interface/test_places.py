from datetime import UTC, datetime, timedelta

import pytest

from tests.support import offset_position, read_error, read_json
from tests.system.public_interface.support import (
    create_place_path,
    list_markers,
    post_place,
)


async def test_place_detail_has_the_documented_fields(alice, bob, position):
    path = await create_place_path(alice, position)

    assert {"id", "photoKey", "areaId", "cityName"} <= read_json(await bob.get(path)).keys()


async def test_marker_has_the_place_id_count_and_position(alice, bob, position):
    place = read_json(await post_place(alice, position))

    [marker] = await list_markers(bob, position)

    assert (marker["placeId"], marker["placeCount"]) == (place["id"], 1)
    assert (marker["lat"], marker["lng"]) == pytest.approx((position.lat, position.lng))


async def test_markers_are_filtered_by_category(alice, bob, position):
    await create_place_path(alice, position)

    assert len(await list_markers(bob, position, category="cafe")) == 1
    assert await list_markers(bob, position, category="food") == []


async def test_deleted_place_is_not_found(alice, position):
    path = await create_place_path(alice, position)

    assert (await alice.delete(path)).is_success

    assert (await alice.get(path)).status_code == 404


async def test_blank_title_is_refused(alice, position):
    assert (await post_place(alice, position, title=" ")).status_code == 422


async def test_private_place_is_visible_only_to_its_owner(alice, bob, position):
    path = await create_place_path(alice, position, visibility="private")

    assert [(await user.get(path)).status_code for user in (alice, bob)] == [200, 404]


async def test_eleventh_save_is_refused_until_one_is_removed(alice, bob, position):
    *paths, last_path = [
        await create_place_path(alice, offset_position(position, east_m=30 * index))
        for index in range(11)
    ]
    for path in paths:
        assert (await bob.put(f"{path}/save")).is_success

    assert read_error(await bob.put(f"{last_path}/save")) == (402, "save_limit_reached")
    assert (await bob.delete(f"{paths[0]}/save")).is_success
    assert (await bob.put(f"{last_path}/save")).is_success


async def test_love_can_be_added_and_removed(alice, bob, position):
    path = await create_place_path(alice, position)

    assert (await bob.put(f"{path}/love")).is_success
    assert (await bob.delete(f"{path}/love")).is_success


async def test_fourth_song_is_refused(alice, position):
    path = f"{await create_place_path(alice, position)}/songs"

    responses = [await alice.post(path, json={"title": x, "artist": "Mina"}) for x in "abcd"]

    assert all(response.is_success for response in responses[:3])
    assert read_error(responses[3]) == (409, "song_limit_reached")


async def test_created_meetup_is_listed_nearby(alice, bob, position):
    place = read_json(await post_place(alice, position))
    starts_at = (datetime.now(UTC) + timedelta(days=1)).isoformat()
    body = {"placeId": place["id"], "title": "Walk", "startsAt": starts_at}

    meetup = read_json(await alice.post("/meetups", json=body))

    page = read_json(await bob.get("/meetups", params=position.model_dump()))
    assert ([item["id"] for item in page["items"]], page["nextCursor"]) == ([meetup["id"]], None)
