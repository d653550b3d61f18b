from uuid import uuid4

import pytest

from tests.chat_support import list_texts, send_texts
from tests.support import FLORENCE, create_friendship, list_inbox_entries, read_error, read_json
from tests.system.operations import BOUNDS


async def list_disclosing_paths(user, meetup):
    queries = {
        f"/meetups/{meetup['id']}": {},
        "/meetups": FLORENCE.model_dump(),
        "/meetups/markers": BOUNDS,
        f"/places/{meetup['place']['id']}/meetups": {},
    }
    return [
        path
        for path, query in queries.items()
        if meetup["id"] in (await user.get(path, params=query)).text
    ]


@pytest.mark.parametrize(
    ("audience", "expected_usernames"),
    [
        ("public", ["alice", "invitee", "bob", "carol"]),
        ("friends", ["alice", "invitee", "bob"]),
        ("invited", ["alice", "invitee"]),
    ],
)
async def test_only_the_audience_sees_a_meetup(
    alice, bob, carol, create_user, post_meetup, audience, expected_usernames
):
    invitee = await create_user("invitee")
    for friend in (invitee, bob):
        await create_friendship(alice, friend)
    await carol.put(f"/users/{alice.id}/follow")

    meetup = read_json(await post_meetup(audience=audience, inviteeIds=[invitee.id]))

    for user in (alice, invitee, bob, carol):
        expected_count = 4 if user.username in expected_usernames else 0
        assert len(await list_disclosing_paths(user, meetup)) == expected_count, user.username


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PUT", "/attendance"), ("DELETE", "/attendance"), ("GET", "/attendees"), ("DELETE", "")],
)
async def test_private_meetup_answers_as_a_missing_one(bob, post_meetup, method, suffix):
    place = await bob.create_place()
    meetup = read_json(await post_meetup(audience="invited", placeId=place["id"]))

    for meetup_id in (meetup["id"], uuid4()):
        response = await bob.request(method, f"/meetups/{meetup_id}{suffix}")
        assert read_error(response) == (404, "not_found")


async def test_attendee_keeps_a_meetup_whose_audience_narrows(alice, bob, meetup, meetup_path):
    await bob.put(f"{meetup_path}/attendance")

    await alice.patch(meetup_path, json={"audience": "invited"})

    assert len(await list_disclosing_paths(bob, meetup)) == 4


async def test_public_chat_is_read_from_joining(alice, bob, meetup, meetup_path):
    await send_texts(alice, meetup["chatId"], "We are staying at the Ritz")

    await bob.put(f"{meetup_path}/attendance")
    assert "Ritz" not in (await bob.get("/chats")).text
    await send_texts(alice, meetup["chatId"], "Welcome")

    assert await list_texts(bob, meetup["chatId"]) == ["Welcome"]
    assert len(await list_texts(alice, meetup["chatId"])) == 2


async def test_replay_starts_at_joining(alice, bob, meetup, meetup_path, open_socket):
    await send_texts(alice, meetup["chatId"], "Earlier")
    await bob.put(f"{meetup_path}/attendance")
    await send_texts(alice, meetup["chatId"], "Later")
    host_socket, guest_socket = await open_socket(alice), await open_socket(bob)

    await host_socket.join_chat(meetup["chatId"], since=0)
    await guest_socket.join_chat(meetup["chatId"], since=0)

    assert await host_socket.receive_texts(2) == ["Earlier", "Later"]
    assert await guest_socket.receive_texts(1) == ["Later"]


async def test_invitee_reads_the_history(alice, bob, post_meetup):
    await create_friendship(alice, bob)
    meetup = read_json(await post_meetup(audience="invited", inviteeIds=[bob.id]))
    await send_texts(alice, meetup["chatId"], "Table for two")

    await bob.put(f"/meetups/{meetup['id']}/attendance")

    assert await list_texts(bob, meetup["chatId"]) == ["Table for two"]


async def test_wider_audience_does_not_read_the_earlier_history(alice, bob, post_meetup):
    await create_friendship(alice, bob)
    meetup = read_json(await post_meetup(audience="invited"))
    await send_texts(alice, meetup["chatId"], "For invitees")
    await alice.patch(f"/meetups/{meetup['id']}", json={"audience": "friends"})

    await bob.put(f"/meetups/{meetup['id']}/attendance")

    assert await list_texts(bob, meetup["chatId"]) == []


@pytest.mark.parametrize(("audience", "expected_count"), [("public", 1), ("friends", 0)])
async def test_owner_is_notified_of_a_public_meetup_only(
    bob, post_meetup, audience, expected_count
):
    await post_meetup(audience=audience, placeId=(await bob.create_place())["id"])

    assert len(await list_inbox_entries(bob, "meetup_at_your_place")) == expected_count
