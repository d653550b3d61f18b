"""Who is sent `resource:changed` and `area:taken`."""

import pytest

from tests.aggregates import create_places
from tests.chat_support import block_user, open_chat, post_message
from tests.support import FLORENCE, read_json, send_request
from tests.system.scenario import create_plan

MEETUP = {"title": "Walk", "startsAt": "2027-02-01T12:00:00Z"}


@pytest.fixture
async def place(carol):
    return await carol.create_place()


@pytest.fixture
async def list_id(alice, bob, place):
    await send_request(alice, "PUT", f"/users/{bob.id}/follow")
    await send_request(bob, "PUT", f"/users/{alice.id}/follow")
    shared_list = await send_request(alice, "POST", "/lists", name="Trip", placeId=place["id"])
    await send_request(alice, "PUT", f"/lists/{shared_list['id']}/members/{bob.id}")
    return shared_list["id"]


@pytest.fixture
async def meetup(alice, bob, place):
    meetup = await send_request(alice, "POST", "/meetups", placeId=place["id"], **MEETUP)
    return await send_request(bob, "PUT", f"/meetups/{meetup['id']}/attendance")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/places/{place_id}/vote"),
        ("DELETE", "/places/{place_id}"),
        ("DELETE", "/members/{bob_id}"),
        ("DELETE", ""),
    ],
)
async def test_list_edit_reaches_a_member(alice, bob, place, list_id, open_socket, method, path):
    api_socket = await open_socket(bob)

    path = path.format(place_id=place["id"], bob_id=bob.id)
    await send_request(alice, method, f"/lists/{list_id}{path}")

    assert ("list", list_id) in await api_socket.list_changes()


async def test_list_edit_reaches_no_other_user(alice, carol, list_id, open_socket):
    api_socket = await open_socket(carol)

    await send_request(alice, "PATCH", f"/lists/{list_id}", name="Ours")

    assert await api_socket.list_changes() == []


async def test_refused_write_is_not_announced(bob, list_id, open_socket):
    api_socket = await open_socket(bob)

    assert (await bob.patch(f"/lists/{list_id}", json={"name": "Mine"})).status_code == 403

    assert await api_socket.list_changes() == []


async def test_block_reaches_the_member_who_loses_the_list(alice, bob, list_id, open_socket):
    api_socket = await open_socket(bob)

    await block_user(alice, bob)

    assert (await api_socket.list_changes())[:2] == [("blocks", bob.id), ("list", list_id)]


async def test_blocked_user_cannot_send_events_to_the_blocker(alice, bob, open_socket):
    await block_user(alice, bob)
    api_socket = await open_socket(alice)

    await block_user(bob, alice)
    await send_request(bob, "DELETE", f"/users/{alice.id}/block")

    assert await api_socket.list_changes() == []


async def test_removal_reaches_the_removed_attendee(alice, bob, meetup, open_socket):
    api_socket = await open_socket(bob)

    await send_request(alice, "DELETE", f"/meetups/{meetup['id']}/attendees/{bob.id}")

    assert await api_socket.list_changes() == [("meetup", meetup["id"]), ("chat", meetup["chatId"])]


async def test_place_edit_reaches_every_resource_that_shows_it(
    alice, bob, carol, place, list_id, meetup, open_socket
):
    await send_request(bob, "PUT", f"/places/{place['id']}/save")
    plan = await create_plan(bob)
    chat_id = await open_chat(alice, bob)
    read_json(await post_message(alice, chat_id, placeId=place["id"]))
    api_socket = await open_socket(bob)

    await send_request(carol, "PATCH", f"/places/{place['id']}", title="Renamed")

    assert set(await api_socket.list_changes()) >= {
        ("place", place["id"]),
        ("list", list_id),
        ("meetup", meetup["id"]),
        ("plan", plan["id"]),
        ("messages", chat_id),
    }


async def test_account_deletion_reaches_the_other_members(alice, bob, list_id, open_socket):
    api_socket = await open_socket(bob)

    await send_request(alice, "DELETE", "/me")

    assert ("list", list_id) in await api_socket.list_changes()


async def test_own_save_reaches_the_users_other_phone(bob, place, open_socket):
    api_socket = await open_socket(bob)

    await send_request(bob, "PUT", f"/places/{place['id']}/save")

    assert ("saves", bob.id) in await api_socket.list_changes()


async def test_new_inbox_entry_reaches_its_recipient(bob, carol, place, open_socket):
    api_socket = await open_socket(carol)

    await send_request(bob, "PUT", f"/places/{place['id']}/save")

    assert await api_socket.list_changes() == [("inbox", carol.id)]


async def test_area_taken_reaches_the_two_owners_alone(alice, bob, carol, open_socket):
    await alice.create_place()
    sockets = [await open_socket(user) for user in (alice, bob, carol)]

    await create_places(bob, 2)

    received = [await api_socket.list_events("area:taken") for api_socket in sockets]
    assert [[event["isViewerOwner"] for event in events] for events in received] == [
        [False],
        [True],
        [],
    ]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "", {"title": "Hotel"}),
        ("PUT", "/private-note", {"text": "Room 12"}),
        ("POST", "/checkins", {"source": "live", "accuracyM": 8, **FLORENCE.model_dump()}),
        ("DELETE", "", {}),
    ],
)
async def test_change_of_one_own_place_names_it(alice, open_socket, method, path, body):
    place = await alice.create_place(visibility="private")
    api_socket = await open_socket(alice)

    await send_request(alice, method, f"/places/{place['id']}{path}", **body)

    changes = await api_socket.list_changes()
    assert {item for item in changes if item[0] == "own_places"} == {("own_places", place["id"])}
