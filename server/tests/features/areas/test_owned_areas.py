from hereabouts.core.schemas import Position
from hereabouts.features.areas import owned_areas
from tests.aggregates import create_places, get_area
from tests.support import offset_position, read_error, read_json

WORLD = {"west": -180, "south": -90, "east": 180, "north": 90}
TOKYO = Position(lat=35.68, lng=139.69)


async def list_area_ids(user, **bounds):
    return {area["id"] for area in read_json(await user.get("/areas", params=bounds))["areas"]}


async def test_viewport_lists_its_owned_areas_with_their_colors(alice, bob):
    place = await alice.create_place()
    await alice.create_place(position=TOKYO)

    result = read_json(
        await bob.get("/areas", params={"west": 11, "south": 43, "east": 12, "north": 44})
    )

    [area] = result["areas"]
    assert (area["id"], area["owner"]["color"]) == (place["areaId"], place["owner"]["color"])
    assert not result["isSampled"]


async def test_viewport_in_a_corner_of_an_area_includes_it(alice):
    place = await alice.create_place()
    bounds = (await get_area(alice))["bounds"]
    west, south = bounds["west"], bounds["south"]

    area_ids = await list_area_ids(alice, west=west, south=south, east=west, north=south)

    assert area_ids == {place["areaId"]}


async def test_viewport_across_the_antimeridian_has_both_sides(alice):
    places = [
        await alice.create_place(position=Position(lat=-16.8, lng=lng)) for lng in (179.5, -179.5)
    ]

    area_ids = await list_area_ids(alice, west=179, south=-17, east=-179, north=-16)

    assert area_ids == {place["areaId"] for place in places}


async def test_dense_city_does_not_empty_the_rest_of_the_viewport(monkeypatch, alice):
    monkeypatch.setattr(owned_areas, "MAX_MAP_AREA_COUNT", 4)
    for index in range(5):
        await alice.create_place(position=offset_position(north_m=2000 * index))
    remote_place = await alice.create_place(position=Position(lat=-33.87, lng=151.21))

    result = read_json(await alice.get("/areas", params=WORLD))

    assert result["isSampled"]
    assert len(result["areas"]) == 2
    assert remote_place["areaId"] in {area["id"] for area in result["areas"]}


async def test_inverted_viewport_is_refused(alice):
    response = await alice.get("/areas", params=WORLD | {"south": 10, "north": 0})

    assert read_error(response) == (422, "invalid_input")


async def test_user_areas_are_paged_most_recent_first(alice, bob):
    [first_place] = await create_places(alice, 1)
    [second_place] = await create_places(alice, 1, position=TOKYO)
    path = f"/users/{alice.id}/areas"

    first_page = read_json(await bob.get(path, params={"limit": 1}))
    second_page = read_json(await bob.get(path, params={"cursor": first_page["nextCursor"]}))

    areas = first_page["items"] + second_page["items"]
    assert [area["id"] for area in areas] == [second_place["areaId"], first_place["areaId"]]
