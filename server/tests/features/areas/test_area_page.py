import pytest

from hereabouts.features.areas import service
from hereabouts.features.areas.standings import calculate_required_place_count
from tests.aggregates import create_places, get_area, list_ranks
from tests.support import FLORENCE, offset_position, read_error, read_json


@pytest.mark.parametrize(
    ("leader_score", "viewer_score", "expected"),
    [(0, 0, 1), (20, 0, 3), (20, 20, 1), (29, 20, 1), (30, 20, 2), (79, 64, 2)],
)
def test_required_place_count(leader_score, viewer_score, expected):
    actual = calculate_required_place_count(
        leader_score=leader_score, challenger_score=viewer_score
    )

    assert actual == expected


async def test_empty_area_has_bounds_a_city_and_no_owner(alice):
    area = await get_area(alice)

    assert area["bounds"]["south"] <= FLORENCE.lat < area["bounds"]["north"]
    assert (area["cityName"], area["owner"], area["requiredPlaceCount"]) == ("Florence", None, 1)
    assert read_json(await alice.get(f"/areas/{area['id']}")) == area


@pytest.mark.parametrize("area_id", ["x", "1_", "01_1", "19980_0", "0_349", "1_1%0A", "9" * 5000])
async def test_id_outside_the_grid_is_not_found(alice, area_id):
    assert read_error(await alice.get(f"/areas/{area_id}")) == (404, "not_found")


async def test_area_counts_every_contributor(alice, bob, carol):
    [place, _] = await create_places(alice, 2)
    await create_places(bob, 1)
    await carol.put(f"/places/{place['id']}/love")

    area = await get_area(bob)

    assert (area["placeCount"], area["loveCount"], area["explorerCount"]) == (3, 1, 2)
    assert (area["leaderScore"], area["viewerScore"], area["requiredPlaceCount"]) == (21, 10, 2)


async def test_owner_needs_no_place_and_sees_the_lead(alice, bob):
    await create_places(alice, 3)
    await create_places(bob, 1)

    area = await get_area(alice)

    assert (area["requiredPlaceCount"], area["leadPoints"]) == (0, 20)


async def test_ranking_puts_the_owner_first_in_a_tie(alice, bob, carol):
    await create_places(alice, 1)
    [place, _] = await create_places(bob, 2)
    await bob.delete(f"/places/{place['id']}")

    ranks = await list_ranks(carol, f"/areas/{place['areaId']}/ranking")

    assert ranks == [(1, "bob", 10), (2, "alice", 10), (None, "carol", 0)]


async def test_ranking_appends_the_viewer_below_the_top_rows(monkeypatch, alice, bob, carol):
    monkeypatch.setattr(service, "RANKING_ROW_COUNT", 1)
    for user in (alice, bob, carol):
        [place] = await create_places(user, 1)

    rows = read_json(await carol.get(f"/areas/{place['areaId']}/ranking"))["rows"]

    assert [(row["rank"], row["placeCount"]) for row in rows] == [(1, 1), (3, 1)]


async def test_places_of_the_area_are_listed_newest_first(alice, bob):
    places = await create_places(alice, 2)
    await alice.create_place(position=offset_position(north_m=2000))

    page = read_json(await bob.get(f"/areas/{places[0]['areaId']}/places"))

    assert [place["id"] for place in page["items"]] == [places[1]["id"], places[0]["id"]]


async def test_blocked_owner_is_anonymous_and_keeps_the_score(alice, bob):
    place = await alice.create_place()
    await alice.put(f"/users/{bob.id}/block")

    area = await get_area(bob)

    assert (area["owner"], area["leaderScore"]) == (None, 10)
    assert area["ownedSince"] is not None
    assert (await list_ranks(bob, f"/areas/{area['id']}/ranking"))[0] == (1, None, 10)
    assert read_json(await bob.get(f"/areas/{place['areaId']}/places"))["items"] == []
    assert read_error(await bob.get(f"/users/{alice.id}/areas")) == (404, "not_found")
