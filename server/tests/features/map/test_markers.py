from hereabouts.core.schemas import Position
from tests.support import offset_position, read_error, read_json

FLORENCE_VIEWPORT = {"west": 11.24, "south": 43.76, "east": 11.27, "north": 43.78, "zoom": 15}
WORLD_VIEWPORT = {"west": -180, "south": -85, "east": 180, "north": 85, "zoom": 2}


async def list_markers(user, viewport=FLORENCE_VIEWPORT, **params):
    return read_json(await user.get("/places", params=viewport | params))["markers"]


async def test_distant_places_get_separate_markers(alice, bob):
    places = [await alice.create_place(position=offset_position(north_m=m)) for m in (0, 600)]

    markers = await list_markers(bob)

    assert {marker["placeId"] for marker in markers} == {place["id"] for place in places}


async def test_cluster_shows_its_count_and_most_loved_place(alice, bob):
    places = [await alice.create_place() for _ in range(3)]
    await bob.put(f"/places/{places[1]['id']}/love")

    [marker] = await list_markers(bob, WORLD_VIEWPORT)

    assert (marker["placeCount"], marker["placeId"]) == (3, places[1]["id"])


async def test_private_place_has_no_marker(alice, bob):
    await alice.create_place(visibility="private")

    assert await list_markers(bob) == []


async def test_category_filter(alice):
    await alice.create_place(category="food")
    cafe = await alice.create_place(category="cafe")

    [marker] = await list_markers(alice, category="cafe")

    assert (marker["placeCount"], marker["placeId"]) == (1, cafe["id"])


async def test_viewport_across_the_antimeridian_shows_both_sides(alice):
    for lng in (179.5, -179.5, 170):
        await alice.create_place(position=Position(lat=-17, lng=lng))

    markers = await list_markers(alice, west=179, east=-179, south=-18, north=-16, zoom=8)

    assert sorted(marker["lng"] for marker in markers) == [-179.5, 179.5]


async def test_oversized_viewport_gets_coarser_cells_and_every_place(alice):
    await alice.create_place()
    await alice.create_place(position=Position(lat=-34.9, lng=-56.2))

    assert len(await list_markers(alice, WORLD_VIEWPORT, zoom=20)) == 2


async def test_stacked_places_are_listed_page_by_page(alice):
    places = [await alice.create_place() for _ in range(3)]
    result = read_json(await alice.get("/places", params=FLORENCE_VIEWPORT))
    params = {"level": result["level"], "cell": result["markers"][0]["cell"], "limit": 2}

    first_page = read_json(await alice.get("/map/cell-places", params=params))
    params["cursor"] = first_page["nextCursor"]
    last_page = read_json(await alice.get("/map/cell-places", params=params))

    listed_ids = [place["id"] for place in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(place["id"] for place in places)
    assert last_page["nextCursor"] is None


async def test_malformed_cursor_is_refused(alice):
    response = await alice.get("/map/cell-places", params={"level": 0, "cell": 0, "cursor": "é!"})

    assert read_error(response) == (422, "invalid_input")


async def test_marker_has_the_save_of_the_viewer_only(alice, bob):
    place = await alice.create_place()
    await bob.put(f"/places/{place['id']}/save")

    kinds = [(await list_markers(user))[0]["saveKind"] for user in (alice, bob)]

    assert kinds == [None, "saved"]
