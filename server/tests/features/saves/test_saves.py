import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from hereabouts.models.notifications import Notification
from hereabouts.models.places import Place
from hereabouts.models.users import User
from tests.features.checkins.support import post_checkin
from tests.support import read_error, read_json


async def create_places(owner, count):
    return [await owner.create_place(title=f"Place {index}") for index in range(count)]


async def put_save(user, place):
    return await user.put(f"/places/{place['id']}/save")


async def list_titles(user, section, **params):
    page = read_json(await user.get("/me/map", params={"section": section, **params}))
    return [place["title"] for place in page["items"]]


async def execute_statement(context, statement):
    async with context.session_factory.begin() as session:
        return await session.execute(statement)


async def hide_place(context, place):
    statement = update(Place).where(Place.id == place["id"]).values(status="hidden")
    await execute_statement(context, statement)


@pytest.fixture
async def saved_places(alice, bob):
    """Ten places of Alice, which use all of Bob's free saves."""
    places = await create_places(alice, 10)
    for place in places:
        read_json(await put_save(bob, place))
    return places


async def test_eleventh_save_is_refused(alice, bob, saved_places):
    response = await put_save(bob, await alice.create_place())

    assert read_error(response) == (402, "save_limit_reached")
    assert len(await list_titles(bob, "saved")) == 10


async def test_concurrent_saves_stop_at_exactly_ten(alice, bob):
    places = await create_places(alice, 25)

    responses = await asyncio.gather(*(put_save(bob, place) for place in places))

    assert sorted(response.status_code for response in responses) == [200] * 10 + [402] * 15
    assert len(await list_titles(bob, "saved")) == 10


async def test_repeated_save_succeeds_at_the_limit(bob, saved_places):
    assert (await put_save(bob, saved_places[0])).status_code == 200


async def test_premium_account_has_no_limit(alice, bob, saved_places, context):
    await execute_statement(context, update(User).values(is_premium=True))

    await put_save(bob, await alice.create_place())

    assert len(await list_titles(bob, "saved")) == 11


async def test_unsave_frees_a_slot(alice, bob, saved_places):
    await bob.delete(f"/places/{saved_places[0]['id']}/save")

    assert (await put_save(bob, await alice.create_place())).status_code == 200


async def test_checkin_frees_a_slot(alice, bob, saved_places):
    read_json(await post_checkin(bob, saved_places[0]))

    assert (await put_save(bob, await alice.create_place())).status_code == 200


async def test_hidden_place_frees_a_slot(alice, bob, saved_places, context):
    await hide_place(context, saved_places[0])

    assert (await put_save(bob, await alice.create_place())).status_code == 200
    assert "Place 0" not in await list_titles(bob, "saved")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_visited_place_stays_visited(alice, bob, method):
    place = await alice.create_place(title="Visited")
    read_json(await post_checkin(bob, place))

    assert (await bob.request(method, f"/places/{place['id']}/save")).is_success
    assert await list_titles(bob, "been") == ["Visited"]
    assert await list_titles(bob, "saved") == []


async def test_first_save_is_reported_once_per_account(alice, bob):
    place = await alice.create_place()

    first_result = read_json(await put_save(bob, place))
    await bob.delete(f"/places/{place['id']}/save")
    second_result = read_json(await put_save(bob, place))

    assert (first_result, second_result) == ({"isFirstSave": True}, {"isFirstSave": False})


async def test_owner_is_notified_once_per_person_and_place(alice, bob, carol, context):
    place = await alice.create_place()

    for user in (alice, bob, bob, carol):
        await put_save(user, place)
        await user.delete(f"/places/{place['id']}/save")

    rows = await execute_statement(context, select(Notification.user_id, Notification.type))
    assert [(str(row.user_id), row.type) for row in rows] == [(alice.id, "saved_your_place")] * 2


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_private_place_answers_as_a_missing_id(alice, bob, method):
    place = await alice.create_place(visibility="private")

    private_response = await bob.request(method, f"/places/{place['id']}/save")
    missing_response = await bob.request(method, f"/places/{uuid4()}/save")

    assert private_response.status_code == 404
    assert private_response.json() == missing_response.json()


async def test_saves_are_listed_for_their_owner_only(alice, bob):
    await put_save(bob, await alice.create_place())

    assert await list_titles(alice, "saved") == []


async def test_saves_are_paged_newest_first(alice, bob, clock):
    for place in await create_places(alice, 3):
        await put_save(bob, place)
        clock.advance(minutes=1)

    first_page = read_json(await bob.get("/me/map", params={"section": "saved", "limit": 2}))

    assert [place["title"] for place in first_page["items"]] == ["Place 2", "Place 1"]
    assert await list_titles(bob, "saved", cursor=first_page["nextCursor"]) == ["Place 0"]


async def test_private_section_lists_own_private_and_hidden_places(alice, bob, context):
    await alice.create_place(title="Public")
    await alice.create_place(title="Private", visibility="private")
    await hide_place(context, await alice.create_place(title="Hidden"))
    deleted_place = await alice.create_place(title="Deleted", visibility="private")
    await alice.delete(f"/places/{deleted_place['id']}")

    assert sorted(await list_titles(alice, "private")) == ["Hidden", "Private"]
    assert await list_titles(bob, "private") == []
