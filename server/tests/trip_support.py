"""A list that alice owns and bob is a member of."""

from tests.support import create_friendship, offset_position, read_json


async def create_trip(alice, bob, place_count=0):
    """Returns the list's detail, and alice's places in it from south to north, 200 m apart."""
    await create_friendship(alice, bob)
    path = f"/lists/{read_json(await alice.post('/lists', json={'name': 'Florence'}))['id']}"
    (await alice.put(f"{path}/members/{bob.id}")).raise_for_status()
    places = [
        await alice.create_place(
            title=f"Place {index}", category="photo", position=offset_position(north_m=200 * index)
        )
        for index in range(place_count)
    ]
    if places:
        body = {"placeIds": [place["id"] for place in places]}
        (await alice.post(f"{path}/places", json=body)).raise_for_status()
    return read_json(await alice.get(path)), places


async def create_list_plan(user, shared_list, day_count=1):
    path = f"/lists/{shared_list['id']}/plan"
    return read_json(await user.post(path, json={"dayCount": day_count}))


async def get_plan(user, plan):
    return read_json(await user.get(f"/plans/{plan['id']}"))


def list_day_titles(plan):
    return [
        [stop["place"] and stop["place"]["title"] for stop in day["stops"]] for day in plan["days"]
    ]
