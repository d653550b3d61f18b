from hereabouts.core.schemas import Position
from tests.support import FLORENCE, offset_position, read_json

WORLD = {"west": -180, "south": -85, "east": 180, "north": 85}


async def list_titles(user, center=FLORENCE, **params):
    page = read_json(await user.get("/meetups", params=center.model_dump() | params))
    return [meetup["title"] for meetup in page["items"]]


async def list_markers(user, bounds=WORLD):
    markers = read_json(await user.get("/meetups/markers", params=bounds))
    return sorted((marker["title"], marker["meetupCount"]) for marker in markers)


async def test_radius_includes_exactly_100_km(bob, post_meetup):
    for distance_m in (80_000, 100_000, 100_001, 120_000):
        await post_meetup(position=offset_position(north_m=distance_m), title=str(distance_m))

    assert set(await list_titles(bob)) == {"80000", "100000"}


async def test_corner_of_the_bounding_box_is_outside(bob, post_meetup):
    read_json(await post_meetup(position=offset_position(north_m=90_000, east_m=90_000)))

    assert await list_titles(bob) == []


async def test_antimeridian_hides_nothing(bob, post_meetup):
    await post_meetup(position=Position(lat=-16.8, lng=-179.9), title="East")
    await post_meetup(position=Position(lat=-16.8, lng=179.8), title="West")

    assert set(await list_titles(bob, Position(lat=-16.8, lng=179.9))) == {"East", "West"}
    bounds = {"west": 179, "south": -18, "east": -179, "north": -16}
    assert await list_markers(bob, bounds) == [("East", 1), ("West", 1)]


async def test_pages_are_earliest_first(bob, post_meetup):
    await post_meetup(title="Later", startsAt="2027-01-15T09:00:00Z")
    await post_meetup(title="Sooner")

    first_page = read_json(await bob.get("/meetups", params=FLORENCE.model_dump() | {"limit": 1}))

    assert first_page["items"][0]["title"] == "Sooner"
    assert await list_titles(bob, cursor=first_page["nextCursor"]) == ["Later"]


async def test_meetup_is_listed_until_it_ends(bob, meetup, clock):
    clock.advance(hours=6, minutes=59)
    assert await list_titles(bob) == ["Photo walk"]

    clock.advance(minutes=1)
    assert (await list_titles(bob), await list_markers(bob)) == ([], [])


async def test_cancelled_meetup_is_not_listed(alice, bob, meetup_path):
    await alice.delete(meetup_path)

    assert (await list_titles(bob), await list_markers(bob)) == ([], [])


async def test_marker_counts_its_cell_and_names_the_earliest(bob, post_meetup):
    await post_meetup(title="Later", startsAt="2027-01-15T09:00:00Z")
    await post_meetup(title="Sooner")
    await post_meetup(title="Tokyo", position=Position(lat=35.68, lng=139.76))

    assert await list_markers(bob) == [("Sooner", 2), ("Tokyo", 1)]


async def test_block_hides_the_hosts_meetup(alice, bob, carol, post_meetup):
    meetup = read_json(await post_meetup(placeId=(await carol.create_place())["id"]))

    await alice.put(f"/users/{bob.id}/block")

    assert (await list_titles(bob), await list_markers(bob)) == ([], [])
    assert (await bob.put(f"/meetups/{meetup['id']}/attendance")).status_code == 404


async def test_markers_filter_by_the_category_of_the_place(alice, bob, post_meetup):
    cafe = await alice.create_place(category="cafe")
    await post_meetup(placeId=cafe["id"], title="Coffee")

    assert await list_markers(bob, WORLD | {"category": "cafe"}) == [("Coffee", 1)]
    assert await list_markers(bob, WORLD | {"category": "food"}) == []


async def test_markers_filter_by_the_relationship_with_the_host(alice, bob, meetup):
    await bob.put(f"/users/{alice.id}/follow")

    assert await list_markers(bob, WORLD | {"scope": "following"}) == [("Photo walk", 1)]
    assert await list_markers(bob, WORLD | {"scope": "friends"}) == []


async def test_marker_has_the_place_and_its_local_start(bob, meetup):
    [marker] = read_json(await bob.get("/meetups/markers", params=WORLD))

    assert (marker["placeId"], marker["startsAt"]) == (meetup["place"]["id"], meetup["startsAt"])
