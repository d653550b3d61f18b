from hereabouts.core.schemas import Position
from hereabouts.features.social import similar_users
from tests.features.social.support import list_usernames
from tests.support import FLORENCE, read_json

TOKYO = Position(lat=35.68, lng=139.76)


async def love_places(user, places):
    for place in places:
        await user.put(f"/places/{place['id']}/love")


async def get_overlaps(user):
    items = read_json(await user.get("/me/similar-users"))
    return [(item["username"], item["commonPlaceCount"]) for item in items]


async def test_similarity_is_the_overlap_of_loves_and_public_places(alice, bob, carol, create_user):
    carol_places = [await carol.create_place() for _ in range(3)]
    alice_place = await alice.create_place()
    await love_places(alice, carol_places[:2])
    await love_places(bob, [*carol_places, alice_place])
    await love_places(await create_user("dave"), carol_places[2:])

    assert await get_overlaps(alice) == [("bob", 3), ("carol", 2)]


async def test_overlap_is_exact_beyond_the_sample(alice, bob, monkeypatch):
    monkeypatch.setattr(similar_users, "SAMPLED_PLACE_COUNT", 1)

    await love_places(alice, [await bob.create_place() for _ in range(3)])

    assert await get_overlaps(alice) == [("bob", 3)]


async def test_followed_users_are_not_offered(alice, bob):
    await love_places(alice, [await bob.create_place()])

    await alice.put(f"/users/{bob.id}/follow")

    assert await get_overlaps(alice) == []
    assert await list_usernames(alice, "/me/suggested-users") == []


async def test_nearby_contributors_come_before_global_ones(alice, bob, carol):
    await bob.create_place(position=TOKYO)
    await bob.create_place(position=TOKYO)
    await carol.create_place(position=FLORENCE)

    items = read_json(await alice.get("/me/suggested-users", params=FLORENCE.model_dump()))

    assert [(item["username"], item["isNearby"]) for item in items] == [
        ("carol", True),
        ("bob", False),
    ]


async def test_without_a_position_the_most_active_come_first(alice, bob, carol):
    for user in (bob, carol, carol):
        await user.create_place()

    assert await list_usernames(alice, "/me/suggested-users") == ["carol", "bob"]


async def test_private_places_make_no_contributor(alice, bob):
    await bob.create_place(visibility="private")

    assert await list_usernames(alice, "/me/suggested-users", **FLORENCE.model_dump()) == []


async def test_preview_holds_public_photos_most_loved_first(alice, bob, carol):
    await bob.create_place(visibility="private")
    other_place, loved_place = await bob.create_place(), await bob.create_place()
    await love_places(carol, [loved_place])

    [item] = read_json(await alice.get("/me/suggested-users"))

    assert item["placePhotoKeys"] == [loved_place["photoKey"], other_place["photoKey"]]


async def test_preview_names_the_city_of_most_public_places(alice, bob):
    for position in (FLORENCE, FLORENCE, TOKYO):
        await bob.create_place(position=position)
        await bob.create_place(position=TOKYO, visibility="private")

    [item] = read_json(await alice.get("/me/suggested-users"))

    assert item["cityName"] == "Florence"
