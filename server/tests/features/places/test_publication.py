"""Delayed publication, and making a public place private."""

import asyncio

import pytest

from hereabouts.scheduler import run_all_jobs
from tests.aggregates import create_places, get_area, list_ranks, set_hidden_state
from tests.features.checkins.support import get_detail
from tests.support import offset_position, read_error, read_json


async def get_status_code(viewer, place):
    return (await viewer.get(f"/places/{place['id']}")).status_code


async def advance_and_run_jobs(context, **duration):
    context.gateways.clock.advance(**duration)
    await run_all_jobs(context)


async def set_visibility(user, place, visibility):
    return await user.patch(f"/places/{place['id']}", json={"visibility": visibility})


async def test_delayed_place_is_invisible_and_unscored_for_two_hours(alice, bob, context):
    place = await alice.create_place(publishDelayMin=120)

    await advance_and_run_jobs(context, minutes=119)

    assert (place["status"], place["publishAt"]) == ("scheduled", "2027-01-13T14:00:00Z")
    assert [await get_status_code(user, place) for user in (alice, bob)] == [200, 404]
    assert (await bob.get(f"/photos/{place['photoKey']}")).status_code == 404
    assert (await get_area(alice))["owner"] is None


async def test_published_place_scores_and_is_dated_by_its_publication(alice, bob, context):
    place = await alice.create_place(publishDelayMin=120)
    context.gateways.clock.advance(minutes=121)

    await asyncio.gather(run_all_jobs(context), run_all_jobs(context))

    detail = await get_detail(bob, place)
    assert (detail["createdAt"], detail["publishAt"]) == ("2027-01-13T14:00:00Z", None)
    assert (await get_area(bob))["leaderScore"] == 10


async def test_place_counts_in_the_week_of_its_publication(alice, clock, context):
    # Sunday, 23:00 in Florence.
    clock.advance(days=4, hours=10)
    await alice.create_place(publishDelayMin=120)

    await advance_and_run_jobs(context, hours=2)

    assert await list_ranks(alice, "/rankings/week", timeZone="Europe/Rome") == [(1, "alice", 1)]


async def test_delayed_place_is_proved_at_upload(alice):
    body = await alice.build_place_body(publishDelayMin=120)

    response = await alice.post("/places", json=body | offset_position(north_m=80).model_dump())

    assert read_error(response) == (422, "photo_distance_exceeded")


async def test_other_delay_is_refused(alice):
    response = await alice.post("/places", json=await alice.build_place_body(publishDelayMin=5))

    assert read_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("method", ["DELETE", "PATCH"])
async def test_withdrawn_place_is_never_published(alice, bob, context, method):
    place = await alice.create_place(publishDelayMin=120)
    await alice.request(method, f"/places/{place['id']}", json={"visibility": "private"})

    await advance_and_run_jobs(context, hours=2)

    assert await get_status_code(bob, place) == 404
    assert (await get_area(bob))["placeCount"] == 0


async def test_suspended_owners_place_is_not_published(alice, bob, context, run_command):
    await alice.create_place(publishDelayMin=120)
    await run_command("suspend", "alice")

    await advance_and_run_jobs(context, hours=2)

    assert (await get_area(bob))["placeCount"] == 0


async def test_place_made_private_keeps_the_owners_records_only(alice, bob):
    place = await alice.create_place(note="Go early")
    path = f"/places/{place['id']}"
    await bob.put(f"{path}/love")
    await bob.post(f"{path}/notes", json={"text": "Quiet"})

    detail = read_json(await set_visibility(alice, place, "private"))

    assert (detail["visibility"], detail["status"], detail["loveCount"]) == ("private", "active", 0)
    assert [note["text"] for note in read_json(await alice.get(f"{path}/notes"))["items"]] == [
        "Go early"
    ]
    assert (await alice.get(f"/photos/{place['photoKey']}")).status_code == 200


async def test_place_made_private_scores_nothing(alice, bob):
    await create_places(bob, 1)
    for place in await create_places(alice, 2):
        await set_visibility(alice, place, "private")

    assert (await get_area(bob))["owner"]["username"] == "bob"


async def test_hidden_place_stays_hidden_when_made_private(alice, context):
    place = await alice.create_place()
    await set_hidden_state(context, place, is_hidden=True)

    assert read_json(await set_visibility(alice, place, "private"))["hiddenReason"] == "Spam"


async def test_only_the_owner_makes_a_place_private(alice, bob):
    place = await alice.create_place()

    assert read_error(await set_visibility(bob, place, "private")) == (403, "forbidden")


async def test_private_place_cannot_become_public(alice):
    place = await alice.create_place()
    await set_visibility(alice, place, "private")

    response = await set_visibility(alice, place, "public")

    assert read_error(response) == (422, "place_not_publishable")
