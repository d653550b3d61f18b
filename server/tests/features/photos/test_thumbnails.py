import io
from base64 import b64decode
from uuid import UUID, uuid4

import pytest
from PIL import Image

from hereabouts.gateways.photo_storage import PhotoSize
from tests.support import read_error, read_json


async def get_thumbnails(user, *keys):
    return read_json(await user.get("/thumbnails", params={"key": keys}))


def open_thumbnail(thumbnail):
    return Image.open(io.BytesIO(b64decode(thumbnail["content"], validate=True)))


async def test_thumbnail_is_a_small_webp(alice, bob):
    [thumbnail] = await get_thumbnails(bob, (await alice.create_place())["photoKey"])

    assert (thumbnail["format"], open_thumbnail(thumbnail).format) == ("webp", "WEBP")


async def test_photo_without_a_webp_file_gets_its_jpeg(alice, context):
    key = (await alice.create_place())["photoKey"]
    context.gateways.photo_storage.get_path(UUID(key), PhotoSize.THUMBNAIL).unlink()

    [thumbnail] = await get_thumbnails(alice, key)

    assert (thumbnail["format"], open_thumbnail(thumbnail).format) == ("jpeg", "JPEG")


async def test_batch_holds_only_what_the_viewer_may_see(alice, bob):
    public_key = (await alice.create_place())["photoKey"]
    private_key = (await alice.create_place(visibility="private"))["photoKey"]
    unattached_key = await alice.upload_photo()

    thumbnails = await get_thumbnails(bob, private_key, public_key, unattached_key, str(uuid4()))

    assert [thumbnail["key"] for thumbnail in thumbnails] == [public_key]


@pytest.mark.parametrize("is_viewer_blocker", [True, False])
async def test_block_applies_to_the_next_batch(alice, bob, is_viewer_blocker):
    key = (await alice.create_place())["photoKey"]
    assert await get_thumbnails(bob, key)
    blocker, blocked = (bob, alice) if is_viewer_blocker else (alice, bob)

    await blocker.put(f"/users/{blocked.id}/block")

    assert await get_thumbnails(bob, key) == []


async def test_avatar_of_a_blocked_user_is_omitted(alice, bob):
    key = await alice.upload_photo(purpose="avatar")
    await alice.patch("/me", json={"photoKey": key})
    assert await get_thumbnails(bob, key)

    await alice.put(f"/users/{bob.id}/block")

    assert await get_thumbnails(bob, key) == []


async def test_more_than_100_keys_are_refused(alice):
    response = await alice.get("/thumbnails", params={"key": [str(uuid4()) for _ in range(101)]})

    assert read_error(response) == (422, "invalid_input")
