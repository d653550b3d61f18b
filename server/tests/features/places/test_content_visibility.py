"""Notes, songs and visitor photos share one visibility rule."""

from uuid import UUID

import pytest
from sqlalchemy import update

from hereabouts.models.notes import Note
from hereabouts.models.photos import Photo
from hereabouts.models.songs import Song
from hereabouts.models.users import User
from tests.features.checkins.support import post_checkin
from tests.support import START_TIME, read_error, read_json

COLLECTIONS = ["notes", "songs", "visitor-photos"]


async def add_content(user, place):
    """Returns the paths of the reaction and the heart."""
    path = f"/places/{place['id']}"
    note = read_json(await user.post(f"{path}/notes", json={"text": "Quiet at noon"}))
    song = read_json(await user.post(f"{path}/songs", json={"title": "Bells", "artist": "Trio"}))
    read_json(await post_checkin(user, place, photoKey=await user.upload_photo()))
    user.clock.advance(hours=2)
    return [f"/notes/{note['id']}/reaction", f"/songs/{song['id']}/heart"]


async def list_content(user, place):
    pages = [read_json(await user.get(f"/places/{place['id']}/{name}")) for name in COLLECTIONS]
    return [item for page in pages for item in page["items"]]


async def assert_not_found(user, paths):
    for path in paths:
        assert read_error(await user.put(path, json={"emoji": "👍"})) == (404, "not_found")
        assert read_error(await user.delete(path)) == (404, "not_found")
        assert read_error(await user.delete(path.rpartition("/")[0])) == (404, "not_found")


@pytest.mark.parametrize("is_viewer_blocker", [True, False])
async def test_block_hides_content_in_both_directions(alice, bob, carol, is_viewer_blocker):
    place = await carol.create_place()
    paths = await add_content(bob, place)
    blocker, blocked = (alice, bob) if is_viewer_blocker else (bob, alice)

    assert (await blocker.put(f"/users/{blocked.id}/block")).is_success

    assert await list_content(alice, place) == []
    assert len(await list_content(carol, place)) == 3
    await assert_not_found(alice, paths)


async def test_hidden_content_is_visible_to_its_author_only(alice, bob, context):
    place = await alice.create_place()
    paths = await add_content(bob, place)

    async with context.session_factory.begin() as session:
        for model in (Note, Song, Photo):
            await session.execute(update(model).values(hidden_reason="Spam"))

    assert await list_content(alice, place) == []
    assert [item["hiddenReason"] for item in await list_content(bob, place)] == ["Spam"] * 3
    await assert_not_found(alice, paths)


async def test_suspension_hides_content(alice, bob, context):
    place = await alice.create_place()
    await add_content(bob, place)

    async with context.session_factory.begin() as session:
        await session.execute(
            update(User).where(User.id == UUID(bob.id)).values(suspended_at=START_TIME)
        )

    assert await list_content(alice, place) == []


async def test_content_of_a_private_place_answers_as_missing(alice, bob):
    place = await alice.create_place(visibility="private")
    paths = await add_content(alice, place)
    body = {"text": "Hello", "title": "Bells", "artist": "Trio"}

    for name in [*COLLECTIONS, "checkins/active"]:
        assert read_error(await bob.get(f"/places/{place['id']}/{name}")) == (404, "not_found")
    for name in ["notes", "songs"]:
        response = await bob.post(f"/places/{place['id']}/{name}", json=body)
        assert read_error(response) == (404, "not_found")
    await assert_not_found(bob, paths)
