"""Other users receive dates only, except for the creation time of a new place."""

import base64

import pytest

from tests.aggregates import create_places, get_area
from tests.features.checkins.support import get_detail
from tests.support import FLORENCE, read_error, read_json

NOON = "2027-01-13T12:00:00Z"
LOCAL_MIDNIGHT = "2027-01-13T00:00:00+01:00"
VIEWPORT = {"west": 11.2, "south": 43.7, "east": 11.3, "north": 43.85, "zoom": 13}


async def get_place_times(viewer, place):
    markers = read_json(await viewer.get("/places", params=VIEWPORT))["markers"]
    page = read_json(await viewer.get(f"/users/{place['owner']['id']}/places"))
    records = [await get_detail(viewer, place), markers[0], page["items"][0]]
    return {record["createdAt"] for record in records}


async def test_place_time_becomes_a_date_when_the_place_is_no_longer_new(alice, bob, clock):
    place = await alice.create_place()

    clock.advance(hours=24, seconds=-1)
    assert await get_place_times(bob, place) == {NOON}
    clock.advance(seconds=1)
    assert await get_place_times(bob, place) == {LOCAL_MIDNIGHT}
    assert await get_place_times(alice, place) == {NOON}


async def test_capture_and_takeover_times_are_dates_for_others(alice, bob):
    place = await alice.create_place()

    for viewer, expected_time in ((alice, NOON), (bob, LOCAL_MIDNIGHT)):
        assert (await get_detail(viewer, place))["capturedAt"] == expected_time
        assert (await get_area(viewer))["ownedSince"] == expected_time


@pytest.mark.parametrize("collection", ["notes", "songs"])
async def test_note_and_song_times_are_dates_for_others(alice, bob, collection):
    path = f"/places/{(await bob.create_place())['id']}/{collection}"
    await alice.post(path, json={"text": "Quiet", "title": "Bells", "artist": "Trio"})

    items = [read_json(await viewer.get(path))["items"][0] for viewer in (alice, bob)]

    assert [item["createdAt"] for item in items] == [NOON, LOCAL_MIDNIGHT]


async def test_old_area_taken_entry_has_the_end_of_its_day(alice, bob, clock):
    await create_places(alice, 1)
    await create_places(bob, 2)
    clock.advance(days=1)

    [entry] = read_json(await alice.get("/notifications"))["items"]
    await alice.put("/notifications/read", json={"until": entry["createdAt"]})

    assert entry["createdAt"] == "2027-01-13T22:59:59.999999Z"
    assert read_json(await alice.get("/notifications"))["items"][0]["isRead"]


async def test_cursor_holds_no_readable_sort_key(alice, bob):
    await create_places(alice, 2)
    path = f"/users/{alice.id}/places"

    first_page = read_json(await bob.get(path, params={"limit": 1}))
    second_page = read_json(await bob.get(path, params={"cursor": first_page["nextCursor"]}))

    assert b"2027-" not in base64.urlsafe_b64decode(first_page["nextCursor"])
    assert len(second_page["items"]) == 1


async def test_forged_cursor_cannot_probe_a_time(alice, bob):
    place = await alice.create_place()
    cursor = base64.urlsafe_b64encode(f'["{NOON}","{place["id"]}"]'.encode()).decode()

    response = await bob.get(f"/users/{alice.id}/places", params={"cursor": cursor})

    assert read_error(response) == (422, "invalid_input")


async def test_recency_filter_tells_only_the_date(alice, bob, clock):
    place = await alice.create_place(category="cafe")
    clock.advance(days=2, hours=3)
    body = {"text": "cafes from the last 2 days", **FLORENCE.model_dump()}

    answer = read_json(await bob.post("/assistant/search", json=body))

    assert ([item["id"] for item in answer["places"]], answer["relaxedFilters"]) == (
        [place["id"]],
        [],
    )
