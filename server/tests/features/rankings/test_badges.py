from tests.aggregates import create_places, list_ranks, set_hidden_state
from tests.features.checkins.support import disclose_checkins
from tests.support import FLORENCE, read_error, read_json

LIVE_CHECKIN = {"source": "live", "accuracyM": 8, **FLORENCE.model_dump()}


async def get_badges(user):
    return read_json(await user.get(f"/users/{user.id}/badges"))


async def create_checkin(user, place, body):
    read_json(await user.post(f"/places/{place['id']}/checkins", json=body))


async def create_gallery_checkin(user, place):
    photo_key = await user.upload_photo(purpose="private")
    await create_checkin(user, place, {"source": "gallery", "photoKey": photo_key})


async def test_five_photo_checkins_make_a_level(alice, bob, context):
    places = await create_places(alice, 5)
    for place in places:
        await create_gallery_checkin(bob, place)
    await create_checkin(bob, places[0], LIVE_CHECKIN | {"photoKey": await bob.upload_photo()})
    await disclose_checkins(context)

    badges = await get_badges(bob)

    assert (badges["placesLevel"], badges["requiredPhotoCount"]) == (1, 4)
    assert await list_ranks(bob, "/rankings/places") == [(1, "bob", 6)]


async def test_checkin_without_a_photo_does_not_count(alice, bob):
    await create_checkin(bob, await alice.create_place(), LIVE_CHECKIN)

    assert (await get_badges(bob))["photoCheckinCount"] == 0


async def test_checkin_at_a_hidden_place_does_not_count(context, alice, bob):
    places = await create_places(alice, 2)
    for place in places:
        await create_gallery_checkin(bob, place)

    await set_hidden_state(context, places[0], is_hidden=True)

    assert (await get_badges(bob))["photoCheckinCount"] == 1


async def test_areas_badge_has_a_rank_once_an_area_is_owned(alice, bob):
    await alice.create_place()

    alice_badges, bob_badges = await get_badges(alice), await get_badges(bob)

    assert (alice_badges["ownedAreaCount"], alice_badges["areasRank"]) == (1, 1)
    assert (bob_badges["ownedAreaCount"], bob_badges["areasRank"]) == (0, None)


async def test_badges_of_a_blocked_user_are_not_found(alice, bob):
    await alice.put(f"/users/{bob.id}/block")

    assert read_error(await bob.get(f"/users/{alice.id}/badges")) == (404, "not_found")
