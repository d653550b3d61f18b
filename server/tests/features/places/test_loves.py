import asyncio

from tests.support import read_error


async def get_love_count(user, place):
    return (await user.get(f"/places/{place['id']}")).json()["loveCount"]


async def test_concurrent_loves_count_once_per_user(alice, bob, carol):
    place = await alice.create_place()

    await asyncio.gather(*(user.put(f"/places/{place['id']}/love") for user in [bob, carol] * 10))

    assert await get_love_count(alice, place) == 2


async def test_repeated_removal_counts_once(alice, bob):
    place = await alice.create_place()
    await bob.put(f"/places/{place['id']}/love")

    await bob.delete(f"/places/{place['id']}/love")
    await bob.delete(f"/places/{place['id']}/love")

    assert await get_love_count(alice, place) == 0


async def test_owner_cannot_love_their_place(alice):
    place = await alice.create_place()

    assert read_error(await alice.put(f"/places/{place['id']}/love")) == (422, "own_place_love")
