import pytest

from tests.aggregates import get_area
from tests.support import FLORENCE, read_json


async def read_public_state(viewer, owner):
    area_path = f"/areas/{(await get_area(viewer))['id']}"
    city = read_json(await viewer.get("/cities/nearest", params=FLORENCE.model_dump()))
    viewport = "west=11&south=43&east=12&north=44"
    paths = [
        area_path,
        f"{area_path}/ranking",
        f"{area_path}/places",
        f"/areas?{viewport}",
        f"/places?{viewport}&zoom=10",
        "/rankings/week",
        "/rankings/places",
        "/rankings/areas",
        f"/rankings/cities/{city['id']}",
        f"/users/{owner.id}",
        f"/users/{owner.id}/areas",
        f"/users/{owner.id}/badges",
        "/notifications",
    ]
    return {path: read_json(await viewer.get(path)) for path in paths}


@pytest.mark.parametrize("is_area_owned", [False, True])
async def test_private_place_changes_nothing_that_another_user_sees(alice, bob, is_area_owned):
    if is_area_owned:
        await bob.create_place()
    expected = await read_public_state(bob, alice)

    places = [await alice.create_place(visibility="private") for _ in range(2)]
    for place in places:
        photo_key = await alice.upload_photo(purpose="private")
        body = {"source": "gallery", "photoKey": photo_key}
        read_json(await alice.post(f"/places/{place['id']}/checkins", json=body))
    state_after_creation = await read_public_state(bob, alice)
    await alice.delete(f"/places/{places[0]['id']}")

    assert state_after_creation == expected
    assert await read_public_state(bob, alice) == expected
