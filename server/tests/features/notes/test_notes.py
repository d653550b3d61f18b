import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from hereabouts.models.notifications import Notification
from tests.support import read_error, read_json


@pytest.fixture
async def path(alice):
    place = await alice.create_place(note="Take the left wall")
    return f"/places/{place['id']}/notes"


async def get_first_note(user, path):
    return read_json(await user.get(path))["items"][0]


async def set_reaction(user, note, emoji):
    return await user.put(f"/notes/{note['id']}/reaction", json={"emoji": emoji})


async def test_initial_note_precedes_the_newest_across_pages(bob, path, clock):
    for text in ["First", "Second"]:
        clock.advance(minutes=1)
        await bob.post(path, json={"text": text})

    first_page = read_json(await bob.get(path, params={"limit": 1}))
    last_page = read_json(await bob.get(path, params={"cursor": first_page["nextCursor"]}))

    texts = [note["text"] for note in first_page["items"] + last_page["items"]]
    assert texts == ["Take the left wall", "Second", "First"]


async def test_limit_counts_code_points(bob, path):
    assert read_json(await bob.post(path, json={"text": "🌅" * 280}))["text"] == "🌅" * 280


@pytest.mark.parametrize("text", ["", " \u200b ", "a" * 281, "a\x00b"])
async def test_invalid_text_is_refused(bob, path, text):
    assert read_error(await bob.post(path, json={"text": text})) == (422, "invalid_input")


async def test_retries_create_one_note(bob, path):
    body = {"id": str(uuid4()), "text": "Quiet at noon"}

    responses = await asyncio.gather(*(bob.post(path, json=body) for _ in range(5)))

    assert {response.status_code for response in responses} == {201}
    assert len(read_json(await bob.get(path))["items"]) == 2


async def test_id_of_another_author_conflicts(bob, path):
    body = {"id": (await get_first_note(bob, path))["id"], "text": "Mine now"}

    assert read_error(await bob.post(path, json=body)) == (409, "id_conflict")


async def test_only_the_author_deletes_a_note(alice, bob, path):
    note = await get_first_note(bob, path)
    await set_reaction(bob, note, "👍")

    assert read_error(await bob.delete(f"/notes/{note['id']}")) == (403, "forbidden")
    await alice.delete(f"/notes/{note['id']}")
    assert read_json(await bob.get(path))["items"] == []


async def test_new_reaction_replaces_the_previous_one(bob, carol, path):
    note = await get_first_note(bob, path)
    await set_reaction(bob, note, "👍")
    await set_reaction(carol, note, "❤️")

    await set_reaction(bob, note, "❤️")

    note = await get_first_note(bob, path)
    assert (note["reactions"], note["ownReaction"]) == ([{"emoji": "❤️", "count": 2}], "❤️")


async def test_removal_keeps_the_reactions_of_others(bob, carol, path):
    note = await get_first_note(bob, path)
    await set_reaction(bob, note, "👍")
    await set_reaction(carol, note, "👍")

    await bob.delete(f"/notes/{note['id']}/reaction")

    note = await get_first_note(bob, path)
    assert (note["reactions"], note["ownReaction"]) == ([{"emoji": "👍", "count": 1}], None)


async def test_emoji_outside_the_set_is_refused(bob, path):
    note = await get_first_note(bob, path)

    assert read_error(await set_reaction(bob, note, "💩")) == (422, "invalid_input")


async def test_author_is_notified_once_per_other_user(alice, bob, path, context):
    note = await get_first_note(bob, path)

    for user, emoji in [(alice, "👍"), (bob, "👍"), (bob, "❤️")]:
        await set_reaction(user, note, emoji)

    async with context.session_factory() as session:
        [notification] = await session.scalars(select(Notification))
    assert (str(notification.user_id), notification.type) == (alice.id, "note_reaction")
