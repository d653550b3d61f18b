from datetime import timedelta
from uuid import uuid4

import pytest

from dev.jpeg import create_jpeg
from tests.features.checkins.support import disclose_checkins, post_checkin, post_gallery_checkin
from tests.support import FLORENCE, START_TIME, read_json


async def list_visits(user, path="/me/visits"):
    return read_json(await user.get(path))["items"]


@pytest.mark.parametrize("path", ["/me/visits", "/me/offline/visits"])
async def test_history_merges_every_source_latest_first(alice, bob, context, path):
    place = await alice.create_place()
    own_place = await bob.create_place()
    context.gateways.clock.advance(days=1)
    checkin = read_json(await post_checkin(bob, place))
    file = create_jpeg(position=FLORENCE, captured_at=START_TIME - timedelta(days=3))
    gallery_checkin = read_json(await post_gallery_checkin(bob, place, file))

    visits = await list_visits(bob, path)

    assert [(visit["id"], visit["source"], visit["localDate"]) for visit in visits] == [
        (item["id"], source, str(START_TIME.date() + timedelta(days=day_offset)))
        for item, source, day_offset in [
            (checkin, "live", 1),
            (own_place, "place", 0),
            (gallery_checkin, "gallery", -3),
        ]
    ]


async def test_own_place_is_dated_in_its_time_zone(alice, context):
    context.gateways.clock.advance(hours=23 - START_TIME.hour, minutes=30)

    await alice.create_place()

    [visit] = await list_visits(alice)
    assert visit["localDate"] == str(START_TIME.date() + timedelta(days=1))


async def test_delayed_place_keeps_the_date_of_its_photo(alice, context):
    context.gateways.clock.advance(hours=22 - START_TIME.hour)
    await alice.create_place(publishDelayMin=120)

    await disclose_checkins(context)

    [visit] = await list_visits(alice)
    assert (visit["localDate"], visit["place"]["publishAt"]) == (str(START_TIME.date()), None)


async def test_place_without_a_photo_is_no_visit(alice):
    body = {"id": str(uuid4()), "title": "Hotel", "category": "other", "visibility": "private"}
    read_json(await alice.post("/places", json=body | FLORENCE.model_dump()))

    assert await list_visits(alice) == []


async def test_history_holds_nothing_of_another_user(alice, bob, carol):
    await post_checkin(bob, await alice.create_place())

    assert await list_visits(carol, "/me/offline/visits") == []


async def test_pages_cover_the_history_once(alice):
    for _ in range(2):
        await post_checkin(alice, await alice.create_place())

    first = read_json(await alice.get("/me/visits", params={"limit": 3}))
    second = read_json(await alice.get("/me/visits", params={"cursor": first["nextCursor"]}))

    assert first["items"] + second["items"] == await list_visits(alice)
