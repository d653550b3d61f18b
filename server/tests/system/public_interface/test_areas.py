from tests.support import read_json
from tests.system.public_interface.support import (
    create_place_path,
    post_place,
)


async def test_area_has_its_owner_and_required_place_count(alice, bob, position):
    place = read_json(await post_place(alice, position))

    area = read_json(await bob.get(f"/areas/{place['areaId']}"))

    assert (area["owner"]["id"], area["requiredPlaceCount"]) == (alice.id, 2)


async def test_area_without_places_has_no_owner(alice, bob, position):
    place = read_json(await post_place(alice, position))
    await alice.delete(f"/places/{place['id']}")

    area = read_json(await bob.get(f"/areas/{place['areaId']}"))

    assert (area["owner"], area["requiredPlaceCount"]) == (None, 1)


async def test_previous_area_owner_is_notified(alice, bob, position):
    for user in (alice, bob, bob):
        await create_place_path(user, position)

    page = read_json(await alice.get("/notifications"))

    assert ([item["type"] for item in page["items"]], page["nextCursor"]) == (["area_taken"], None)
