import asyncio
from uuid import uuid4

import pytest

from tests.support import read_error, read_json


@pytest.fixture
async def path(alice):
    return f"/places/{(await alice.create_place())['id']}/songs"


async def post_song(user, path, title="Evening Bells", **fields):
    return await user.post(path, json={"title": title, "artist": "River Trio", **fields})


async def add_songs(user, path, count):
    return [read_json(await post_song(user, path, f"Song {index}")) for index in range(count)]


async def list_songs(user, path):
    return read_json(await user.get(path))["items"]


async def test_fourth_song_is_refused(bob, path):
    await add_songs(bob, path, 3)

    assert read_error(await post_song(bob, path)) == (409, "song_limit_reached")
    assert read_json(await bob.get(path.removesuffix("/songs")))["ownSongCount"] == 3


async def test_concurrent_requests_add_3_songs_per_user(bob, carol, path):
    responses = await asyncio.gather(*(post_song(user, path) for user in [bob, carol] * 10))

    assert sorted(response.status_code for response in responses) == [201] * 6 + [409] * 14
    usernames = [song["addedBy"]["username"] for song in await list_songs(bob, path)]
    assert usernames == ["bob"] * 3 + ["carol"] * 3


async def test_limit_is_per_place(alice, bob, path):
    await add_songs(bob, path, 3)
    other_place = await alice.create_place()

    assert (await post_song(bob, f"/places/{other_place['id']}/songs")).status_code == 201


async def test_deletion_frees_a_slot(bob, path):
    songs = await add_songs(bob, path, 3)

    await bob.delete(f"/songs/{songs[0]['id']}")

    assert (await post_song(bob, path)).status_code == 201


async def test_retry_of_the_third_song_returns_it(bob, path):
    await add_songs(bob, path, 2)
    song_id = str(uuid4())
    await post_song(bob, path, id=song_id)

    assert read_json(await post_song(bob, path, id=song_id))["id"] == song_id


async def test_id_of_another_user_conflicts(bob, carol, path):
    [song] = await add_songs(bob, path, 1)

    assert read_error(await post_song(carol, path, id=song["id"])) == (409, "id_conflict")


async def test_only_the_user_who_added_a_song_deletes_it(alice, bob, path):
    [song] = await add_songs(bob, path, 1)

    assert read_error(await alice.delete(f"/songs/{song['id']}")) == (403, "forbidden")


async def test_concurrent_hearts_count_once_per_user(alice, bob, carol, path):
    [song] = await add_songs(alice, path, 1)

    await asyncio.gather(*(user.put(f"/songs/{song['id']}/heart") for user in [bob, carol] * 5))
    await carol.delete(f"/songs/{song['id']}/heart")

    [for_bob], [for_carol] = await list_songs(bob, path), await list_songs(carol, path)
    assert (for_bob["heartCount"], for_bob["isHearted"], for_carol["isHearted"]) == (1, True, False)


async def test_own_songs_precede_the_most_hearted_across_pages(alice, bob, path, clock):
    [hearted_song] = await add_songs(alice, path, 1)
    await bob.put(f"/songs/{hearted_song['id']}/heart")
    await post_song(bob, path, "Own")
    clock.advance(minutes=1)
    await post_song(alice, path, "Newest")

    titles, params = [], {"limit": 1}
    for _ in range(3):
        page = read_json(await bob.get(path, params=params))
        titles += [song["title"] for song in page["items"]]
        params["cursor"] = page["nextCursor"]

    assert titles == ["Own", "Song 0", "Newest"]


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"artist": "a" * 201},
        {"previewUrl": "http://music.example/a.mp3"},
        {"previewUrl": "javascript:alert(1)"},
        {"previewUrl": "https://music.example@other.example/"},
        {"previewUrl": "https://music.example/" + "a" * 2048},
    ],
)
async def test_invalid_song_is_refused(bob, path, fields):
    assert read_error(await post_song(bob, path, **fields)) == (422, "invalid_input")


async def test_link_is_stored_with_an_ascii_host(bob, path):
    song = read_json(await post_song(bob, path, previewUrl="HTTPS://Müsic.example\\a.mp3"))

    assert song["previewUrl"] == "https://xn--msic-0ra.example/a.mp3"
