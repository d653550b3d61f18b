from uuid import uuid4

import pytest

from hereabouts.core.limits import MAX_PRIVATE_NOTE_LENGTH
from hereabouts.features.places import writes
from tests.support import FLORENCE, offset_position, read_error, read_json

VENICE = {"lat": 45.44, "lng": 12.33}


async def post_private_place(user, **fields):
    body = {"id": str(uuid4()), "title": "Hotel", "category": "other", "visibility": "private"}
    return await user.post("/places", json=body | FLORENCE.model_dump() | fields)


async def put_note(user, place, text):
    return await user.put(f"/places/{place['id']}/private-note", json={"text": text})


async def get_note(user, place):
    return read_json(await user.get(f"/places/{place['id']}"))["privateNote"]


async def test_private_place_needs_no_photo(alice, bob):
    place = read_json(await post_private_place(alice, privateNote="Room 12 #trip", **VENICE))

    assert (place["photoKey"], place["capturedAt"], place["cityName"]) == (None, None, "Venice")
    assert place["privateNote"] == "Room 12 #trip"
    assert read_error(await bob.get(f"/places/{place['id']}")) == (404, "not_found")


async def test_public_place_needs_a_photo(alice):
    assert read_error(await post_private_place(alice, visibility="public")) == (
        422,
        "invalid_input",
    )


async def test_moving_updates_the_city_and_time_zone(alice):
    place = read_json(await post_private_place(alice))

    moved = read_json(await alice.patch(f"/places/{place['id']}", json={"lat": 51.5, "lng": -0.12}))

    assert (moved["lat"], moved["cityName"], moved["timeZone"]) == (51.5, "London", "Europe/London")
    nearby = read_json(await alice.get("/places/duplicates", params={"lat": 51.5, "lng": -0.12}))
    assert [item["id"] for item in nearby] == [place["id"]]


@pytest.mark.parametrize(
    ("visibility", "body", "code"),
    [("public", VENICE, "place_not_movable"), ("private", {"lat": 45.44}, "invalid_input")],
)
async def test_invalid_move_is_refused(alice, visibility, body, code):
    place = await alice.create_place(visibility=visibility)

    assert read_error(await alice.patch(f"/places/{place['id']}", json=body)) == (422, code)


async def test_limit_counts_private_places_that_still_exist(alice, monkeypatch):
    monkeypatch.setattr(writes, "MAX_PRIVATE_PLACE_COUNT", 1)
    await alice.create_place()
    place = read_json(await post_private_place(alice))

    assert read_error(await post_private_place(alice)) == (422, "private_place_limit_reached")
    assert (await post_private_place(alice, id=place["id"])).status_code == 201
    await alice.delete(f"/places/{place['id']}")
    assert (await post_private_place(alice)).status_code == 201


async def test_each_user_reads_only_their_own_note(alice, bob, carol):
    place = await alice.create_place()

    await put_note(alice, place, "Mine")
    await put_note(bob, place, "First")
    await put_note(bob, place, "Second")

    assert [await get_note(user, place) for user in (alice, bob, carol)] == ["Mine", "Second", None]


async def test_empty_text_deletes_the_note(alice):
    place = read_json(await post_private_place(alice, privateNote="Room 12"))

    assert (await put_note(alice, place, " ")).status_code == 204
    assert await get_note(alice, place) is None


async def test_long_note_is_refused(alice):
    place = read_json(await post_private_place(alice))

    response = await put_note(alice, place, "a" * (MAX_PRIVATE_NOTE_LENGTH + 1))

    assert read_error(response) == (422, "invalid_input")


async def test_note_is_announced_only_to_its_author(alice, bob, open_socket):
    place = await alice.create_place()
    owner_socket, author_socket = await open_socket(alice), await open_socket(bob)

    await put_note(bob, place, "Quiet")

    assert ("place", place["id"]) in await author_socket.list_changes()
    assert not await owner_socket.list_changes()


async def test_noted_section_finds_places_that_are_not_saved(alice, bob):
    noted_place, _ = await alice.create_place(), await alice.create_place()
    await put_note(bob, noted_place, "Quiet")
    await put_note(bob, await bob.create_place(visibility="private"), "Under Private already")

    page = read_json(await bob.get("/me/offline/places", params={"section": "noted"}))

    assert [(item["id"], item["privateNote"]) for item in page["items"]] == [
        (noted_place["id"], "Quiet")
    ]


async def test_own_private_place_can_be_a_plan_stop(alice, bob):
    for index in range(3):
        await bob.create_place(position=offset_position(east_m=200 * index))
    own_place, other_place = (
        read_json(await post_private_place(alice)),
        read_json(await post_private_place(bob)),
    )
    request = {"text": "1 day", **FLORENCE.model_dump()}
    plan = read_json(await alice.post("/assistant/search", json=request))["plan"]
    stop_path = f"/plans/{plan['id']}/stops/{plan['days'][0]['stops'][0]['id']}"

    alternatives = read_json(await alice.get(f"{stop_path}/alternatives"))
    refusal = await alice.put(stop_path, json={"placeId": other_place["id"]})
    read_json(await alice.put(stop_path, json={"placeId": own_place["id"]}))

    assert own_place["id"] in [place["id"] for place in alternatives]
    assert read_error(refusal) == (404, "not_found")
    stops = read_json(await alice.get(f"/plans/{plan['id']}"))["days"][0]["stops"]
    assert stops[0]["place"]["title"] == "Hotel"
