import pytest

from hereabouts.features.offline import service
from tests.chat_support import block_user
from tests.features.checkins.support import post_checkin
from tests.import_support import import_file
from tests.support import read_json, send_request

PRIVATE_PATH = "/me/offline/places?section=private"
SAVED_PATH = "/me/offline/places?section=saved"
NOTED_PATH = "/me/offline/places?section=noted"
PUBLIC_PATH = "/me/offline/places?section=public"
VISITS_PATH = "/me/offline/visits"


async def revalidate_response(user, previous_response):
    headers = {"If-None-Match": previous_response.headers["ETag"]}
    return await user.get(previous_response.url, headers=headers)


async def list_changed_values(user, previous_response, field):
    page = read_json(await revalidate_response(user, previous_response))
    return [item[field] for item in page["items"]]


async def put_note(user, place, text):
    await send_request(user, "PUT", f"/places/{place['id']}/private-note", text=text)


@pytest.fixture
async def private_place(alice):
    return await alice.create_place(title="Hotel", visibility="private")


@pytest.fixture
async def saved_place(alice, bob):
    place = await bob.create_place(title="Gilli")
    await send_request(alice, "PUT", f"/places/{place['id']}/save")
    return place


@pytest.mark.parametrize("path", [PRIVATE_PATH, SAVED_PATH, NOTED_PATH, PUBLIC_PATH, VISITS_PATH])
async def test_unchanged_collection_has_no_body(alice, private_place, saved_place, path):
    await alice.create_place()
    await put_note(alice, saved_place, "Go early")

    response = await revalidate_response(alice, await alice.get(path))

    assert (response.status_code, response.content) == (304, b"")


async def test_deletion_changes_the_etag(alice, private_place):
    response = await alice.get(PRIVATE_PATH)

    await alice.delete(f"/places/{private_place['id']}")

    assert await list_changed_values(alice, response, "id") == []


async def test_private_note_changes_the_etag(alice, private_place):
    response = await alice.get(PRIVATE_PATH)

    await put_note(alice, private_place, "Room 12")

    assert await list_changed_values(alice, response, "privateNote") == ["Room 12"]


async def test_import_changes_the_etag(alice):
    response = await alice.get(PRIVATE_PATH)

    await import_file(alice, b"name,lat,lng\nHostel,43.77,11.25")

    assert await list_changed_values(alice, response, "title") == ["Hostel"]


async def test_unannounced_love_changes_the_etag(alice, carol, saved_place):
    response = await alice.get(SAVED_PATH)

    await send_request(carol, "PUT", f"/places/{saved_place['id']}/love")

    assert await list_changed_values(alice, response, "loveCount") == [1]


async def test_block_changes_the_etag(alice, bob, saved_place):
    response = await alice.get(SAVED_PATH)

    await block_user(bob, alice)

    assert await list_changed_values(alice, response, "id") == []


async def test_new_order_changes_the_etag(alice, bob, saved_place, clock):
    other_place = await bob.create_place(title="Rivoire")
    clock.advance(minutes=1)
    await send_request(alice, "PUT", f"/places/{other_place['id']}/save")
    response = await alice.get(SAVED_PATH)

    clock.advance(minutes=1)
    await alice.delete(f"/places/{saved_place['id']}/save")
    await send_request(alice, "PUT", f"/places/{saved_place['id']}/save")

    assert await list_changed_values(alice, response, "title") == ["Gilli", "Rivoire"]


async def test_place_that_is_no_longer_new_changes_the_etag(alice, saved_place, clock):
    response = await alice.get(SAVED_PATH)

    clock.advance(hours=24)

    [created_at] = await list_changed_values(alice, response, "createdAt")
    assert "T00:00:00" in created_at


async def test_withheld_checkin_keeps_the_etag(alice, carol, saved_place):
    response = await alice.get(SAVED_PATH)

    read_json(await post_checkin(carol, saved_place))

    assert (await revalidate_response(alice, response)).status_code == 304


async def test_deletion_of_a_visited_place_changes_the_etag(alice, bob, saved_place):
    read_json(await post_checkin(alice, saved_place))
    response = await alice.get(VISITS_PATH)

    await bob.delete(f"/places/{saved_place['id']}")

    assert await list_changed_values(alice, response, "place") == [None]


async def test_body_matches_its_etag_despite_a_concurrent_write(alice, private_place, monkeypatch):
    list_places = service.list_places

    async def list_places_after_write(*arguments, **options):
        await put_note(alice, private_place, "Room 12")
        return await list_places(*arguments, **options)

    monkeypatch.setattr(service, "list_places", list_places_after_write)

    [place] = read_json(await alice.get(PRIVATE_PATH))["items"]

    assert place["privateNote"] is None
