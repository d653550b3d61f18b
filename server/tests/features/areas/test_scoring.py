import asyncio
from uuid import UUID

import pytest
from sqlalchemy import select

from hereabouts.models.notifications import Notification, NotificationType
from tests.aggregates import create_places, get_area, set_hidden_state
from tests.support import FLORENCE, read_json


async def list_area_notifications(context, user):
    async with context.session_factory() as session:
        rows = await session.scalars(
            select(Notification).where(
                Notification.user_id == UUID(user.id),
                Notification.type == NotificationType.AREA_TAKEN,
            )
        )
        return rows.all()


async def test_three_places_take_an_area_from_a_score_of_20(context, alice, bob):
    await create_places(alice, 2)

    places = await create_places(bob, 3)

    assert (await get_area(alice))["owner"]["id"] == bob.id
    [notification] = await list_area_notifications(context, alice)
    assert (str(notification.place_id), notification.area_id) == (
        places[2]["id"],
        places[2]["areaId"],
    )


async def test_current_owner_keeps_a_tie(alice, bob):
    await create_places(alice, 1)
    bob_places = await create_places(bob, 2)

    await bob.delete(f"/places/{bob_places[1]['id']}")

    assert (await get_area(alice))["owner"]["id"] == bob.id


async def test_earliest_place_wins_a_tie_between_challengers(alice, bob, carol):
    [alice_place] = await create_places(alice, 1)
    await create_places(carol, 1)
    await create_places(bob, 1)

    await alice.delete(f"/places/{alice_place['id']}")

    assert (await get_area(alice))["owner"]["id"] == carol.id


async def test_love_breaks_a_tie(alice, bob, carol):
    await create_places(alice, 1)
    [place] = await create_places(bob, 1)

    await carol.put(f"/places/{place['id']}/love")

    area = await get_area(bob)
    assert (area["owner"]["id"], area["viewerScore"], area["leadPoints"]) == (bob.id, 11, 1)


async def test_area_lost_through_a_deletion_names_no_place(context, alice, bob):
    [place] = await create_places(alice, 1)
    await create_places(bob, 1)

    await alice.delete(f"/places/{place['id']}")

    [notification] = await list_area_notifications(context, alice)
    assert (notification.place_id, notification.area_id) == (None, place["areaId"])


async def test_area_has_no_owner_after_its_last_place_is_deleted(alice):
    place = await alice.create_place()

    await alice.delete(f"/places/{place['id']}")

    area = await get_area(alice)
    assert (area["owner"], area["ownedSince"], area["requiredPlaceCount"]) == (None, None, 1)


async def test_hiding_a_place_is_reversible(context, alice, bob):
    place = await alice.create_place()
    await bob.put(f"/places/{place['id']}/love")

    await set_hidden_state(context, place, is_hidden=True)
    hidden_score = (await get_area(alice))["viewerScore"]
    await set_hidden_state(context, place, is_hidden=False)

    assert (hidden_score, (await get_area(alice))["viewerScore"]) == (0, 11)


@pytest.mark.parametrize("is_concurrent", [False, True])
async def test_retried_creation_is_one_place_and_10_points(alice, is_concurrent):
    body = await alice.build_place_body()

    if is_concurrent:
        responses = await asyncio.gather(*(alice.post("/places", json=body) for _ in range(2)))
    else:
        responses = [await alice.post("/places", json=body) for _ in range(2)]

    assert [read_json(response)["id"] for response in responses] == [body["id"]] * 2
    area = await get_area(alice)
    assert (area["placeCount"], area["viewerScore"]) == (1, 10)


async def test_deleted_account_is_subtracted_from_scores_and_counts(
    context, clock, alice, bob, carol
):
    await create_places(alice, 2)
    await create_places(bob, 1)
    [carol_place] = await create_places(carol, 1)
    await alice.put(f"/places/{carol_place['id']}/love")
    checkin = {"source": "live", "accuracyM": 8, **FLORENCE.model_dump()}
    read_json(await alice.post(f"/places/{carol_place['id']}/checkins", json=checkin))

    assert (await alice.delete("/me")).status_code == 204

    area = await get_area(bob)
    assert (area["owner"]["id"], area["placeCount"], area["loveCount"]) == (bob.id, 2, 0)
    assert read_json(await bob.get(f"/users/{bob.id}/badges"))["ownedAreaCount"] == 1
    assert read_json(await bob.get(f"/places/{carol_place['id']}"))["checkinCount"] == 0
