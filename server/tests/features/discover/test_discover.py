import pytest

from hereabouts.core.schemas import Position
from hereabouts.features.discover import candidates
from tests.support import FLORENCE, offset_position, read_error, read_json

TOKYO = Position(lat=35.68, lng=139.76)


async def fetch_feed(user, position=FLORENCE, **params):
    position_params = position.model_dump() if position else {}
    return read_json(await user.get("/discover", params={**position_params, **params}))


async def list_titles(user, position=FLORENCE):
    return [place["title"] for place in (await fetch_feed(user, position))["items"]]


async def test_nearer_place_ranks_first(alice, bob):
    await alice.create_place(title="Tokyo", position=TOKYO)
    await alice.create_place(title="Near", position=offset_position(north_m=100))
    await alice.create_place(title="Far", position=offset_position(north_m=5000))

    assert await list_titles(bob) == ["Near", "Far", "Tokyo"]


@pytest.mark.parametrize("position", [FLORENCE, None])
async def test_newer_place_ranks_first(alice, bob, clock, position):
    await alice.create_place(title="Old")
    clock.advance(days=5)
    await alice.create_place(title="New")

    assert await list_titles(bob, position) == ["New", "Old"]


async def test_love_outranks_a_short_distance(alice, bob, carol):
    await alice.create_place(title="Near")
    place = await alice.create_place(title="Loved", position=offset_position(north_m=300))
    await carol.put(f"/places/{place['id']}/love")

    assert await list_titles(bob) == ["Loved", "Near"]


async def test_own_saved_private_and_blocked_places_are_excluded(alice, bob, carol):
    await alice.create_place(title="Eligible")
    await alice.create_place(title="Private", visibility="private")
    await bob.create_place(title="Own")
    await carol.create_place(title="Blocked")
    await carol.put(f"/users/{bob.id}/block")
    saved_place = await alice.create_place(title="Saved")
    await bob.put(f"/places/{saved_place['id']}/save")

    assert await list_titles(bob) == ["Eligible"]


async def test_pages_neither_repeat_nor_skip_after_a_save_and_a_delay(alice, bob, clock):
    for index in range(5):
        await alice.create_place(title=str(index), position=offset_position(north_m=index * 200))
    first_page = await fetch_feed(bob, limit=2)

    await bob.put(f"/places/{first_page['items'][0]['id']}/save")
    clock.advance(hours=6)
    second_page = await fetch_feed(bob, cursor=first_page["nextCursor"])

    titles = [place["title"] for place in first_page["items"] + second_page["items"]]
    assert titles == ["0", "1", "2", "3", "4"]


async def test_old_nearby_place_is_found_outside_the_top_lists(alice, bob, clock, monkeypatch):
    monkeypatch.setattr(candidates, "TOP_PLACE_COUNT", 1)
    await alice.create_place(title="Across 180", position=Position(lat=-16.8, lng=-179.999))
    clock.advance(days=1)
    await alice.create_place(title="Florence")

    titles = await list_titles(bob, Position(lat=-16.8, lng=179.999))

    assert titles == ["Across 180", "Florence"]


async def test_only_a_followee_is_named_as_loving_a_place(alice, bob, carol):
    place = await alice.create_place()
    await carol.put(f"/places/{place['id']}/love")

    card_before_follow = (await fetch_feed(bob))["items"][0]
    await bob.put(f"/users/{carol.id}/follow")
    card_after_follow = (await fetch_feed(bob))["items"][0]

    assert card_before_follow["lovedBy"] is None
    assert card_after_follow["lovedBy"]["username"] == "carol"


@pytest.mark.parametrize("params", [{"lat": 1}, {"lat": 91, "lng": 0}, {"cursor": "invalid"}])
async def test_invalid_parameters_are_refused(alice, params):
    assert read_error(await alice.get("/discover", params=params)) == (422, "invalid_input")


async def test_category_filter(alice, bob):
    await alice.create_place(category="food")
    cafe = await alice.create_place(category="cafe")

    page = await fetch_feed(bob, category="cafe")

    assert [place["id"] for place in page["items"]] == [cafe["id"]]


async def test_friends_filter_needs_a_mutual_follow(alice, bob, carol):
    for owner in (alice, carol):
        await owner.create_place()
        await bob.put(f"/users/{owner.id}/follow")
    await alice.put(f"/users/{bob.id}/follow")

    page = await fetch_feed(bob, scope="friends")

    assert [place["owner"]["username"] for place in page["items"]] == ["alice"]


async def test_distant_places_are_marked_and_follow_all_nearby_ones(alice, bob, clock):
    await alice.create_place(title="Old", position=offset_position(north_m=49_000))
    clock.advance(days=20)
    await alice.create_place(title="New", position=offset_position(north_m=51_000))

    items = (await fetch_feed(bob))["items"]

    assert [(item["title"], item["isDistant"]) for item in items] == [("Old", False), ("New", True)]
