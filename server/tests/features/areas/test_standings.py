import pytest

from hereabouts.features.areas import standings
from tests.aggregates import create_places, get_area
from tests.support import FLORENCE, offset_position, read_json

VIEWPORT = {"west": 11, "south": 43, "east": 12, "north": 44}


async def get_standings(user, position=FLORENCE):
    return read_json(await user.get("/me/area-standings", params=position.model_dump()))


async def list_contests(user):
    """The contest of the one area, from its detail, the map and the standings."""
    [map_area] = read_json(await user.get("/areas", params=VIEWPORT))["areas"]
    lists = await get_standings(user)
    contested_areas = lists["withinReach"]["areas"] + lists["atRisk"]["areas"]
    return [
        (await get_area(user))["contest"],
        map_area["contest"],
        next((area["contest"] for area in contested_areas), None),
    ]


@pytest.mark.parametrize(
    ("love_count", "expected"), [(0, (None, None)), (1, ("at_risk", "within_reach"))]
)
async def test_area_is_contested_below_a_lead_of_10(alice, bob, carol, love_count, expected):
    await create_places(alice, 2)
    place = await bob.create_place()
    if love_count:
        await carol.put(f"/places/{place['id']}/love")

    assert await list_contests(alice) == [expected[0]] * 3
    assert await list_contests(bob) == [expected[1]] * 3
    assert await list_contests(carol) == [None] * 3


async def test_one_place_takes_a_tied_area(alice, bob):
    await alice.create_place()
    await bob.create_place()
    assert (await get_area(bob))["contest"] == "within_reach"

    await bob.create_place()

    area = await get_area(bob)
    assert (area["owner"]["username"], area["contest"]) == ("bob", None)


async def test_empty_area_is_not_contested(alice):
    assert (await get_area(alice))["contest"] is None


async def test_lists_hold_the_nearest_areas_and_count_all(monkeypatch, alice):
    monkeypatch.setattr(standings, "MAX_LISTED_AREA_COUNT", 2)
    for north_km in (9, 3, 6):
        position = offset_position(north_m=1000 * north_km)
        await alice.create_place(title=f"{north_km} km", position=position)

    owned = (await get_standings(alice))["owned"]

    assert owned["count"] == 3
    assert [area["placeTitle"] for area in owned["areas"]] == ["3 km", "6 km"]


async def test_blocked_owner_is_anonymous(alice, bob):
    await alice.create_place()
    await bob.create_place()
    await alice.put(f"/users/{bob.id}/block")

    [area] = (await get_standings(bob))["withinReach"]["areas"]

    assert (area["owner"], area["scoreDifference"]) == (None, 0)
