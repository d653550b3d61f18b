from tests.aggregates import create_places
from tests.support import read_json


async def list_takers(user):
    entries = read_json(await user.get("/notifications"))["items"]
    return [
        entry["actor"] and entry["actor"]["username"]
        for entry in entries
        if entry["type"] == "area_taken"
    ]


async def test_love_toggles_send_one_entry_per_area_and_day(alice, bob, carol, clock):
    places = [*await create_places(alice, 1), *await create_places(bob, 1)]

    async def toggle_loves():
        for place in reversed(places * 3):
            await carol.put(f"/places/{place['id']}/love")
            await carol.delete(f"/places/{place['id']}/love")

    await toggle_loves()
    assert await list_takers(alice) == ["bob"]
    clock.advance(days=1)
    await toggle_loves()
    assert await list_takers(alice) == ["bob", "bob"]


async def test_entry_names_no_taker_when_the_owner_lost_points(alice, bob):
    [place] = await create_places(alice, 1)
    await create_places(bob, 1)

    await alice.delete(f"/places/{place['id']}")

    assert await list_takers(alice) == [None]


async def test_entry_stays_when_the_winning_place_is_deleted(alice, bob):
    await create_places(alice, 1)
    _, winning_place = await create_places(bob, 2)

    await bob.delete(f"/places/{winning_place['id']}")

    assert await list_takers(alice) == ["bob"]


async def test_entry_stays_without_a_taker_whose_account_is_deleted(alice, bob):
    await create_places(alice, 1)
    await create_places(bob, 2)

    await bob.delete("/me")

    assert await list_takers(alice) == [None]
