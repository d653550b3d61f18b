import asyncio
from uuid import uuid4

import pytest

from tests.support import read_error, read_json


@pytest.fixture
async def path(alice):
    return f"/places/{(await alice.create_place())['id']}/notes"


async def post_note(user, path, **fields):
    return await user.post(path, json={"text": "Quiet", **fields})


async def test_sixth_note_is_refused(bob, carol, path):
    responses = await asyncio.gather(*(post_note(bob, path) for _ in range(6)))

    assert [read_error(item) for item in responses if item.is_error] == [
        (409, "note_limit_reached")
    ]
    assert (await post_note(carol, path)).status_code == 201


async def test_retry_of_the_fifth_note_passes(bob, path):
    note_ids = [str(uuid4()) for _ in range(5)]

    responses = [await post_note(bob, path, id=note_id) for note_id in [*note_ids, note_ids[-1]]]

    assert {response.status_code for response in responses} == {201}


async def test_owner_of_the_place_removes_a_note(alice, bob, carol, path):
    note_path = f"/notes/{read_json(await post_note(bob, path))['id']}"

    assert [(await user.delete(note_path)).status_code for user in (carol, alice)] == [403, 204]
    assert read_json(await bob.get(path))["items"] == []


async def test_note_whose_author_blocks_the_owner_leaves_the_place(alice, bob, carol, path):
    await post_note(bob, path)

    await bob.put(f"/users/{alice.id}/block")

    assert read_json(await carol.get(path))["items"] == []
