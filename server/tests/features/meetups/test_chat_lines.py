import pytest

from tests.chat_support import list_messages
from tests.support import read_json, send_request


@pytest.fixture
async def joined_meetup(alice, bob, carol):
    body = {"placeId": (await carol.create_place())["id"], "startsAt": "2027-02-01T12:00:00Z"}
    meetup = await send_request(alice, "POST", "/meetups", title="Walk", **body)
    return await send_request(bob, "PUT", f"/meetups/{meetup['id']}/attendance")


async def test_move_adds_a_line_with_the_local_time(alice, bob, joined_meetup):
    path = f"/meetups/{joined_meetup['id']}"

    await send_request(alice, "PATCH", path, localStartsAt="2027-02-02T18:00:00")

    [line] = await list_messages(bob, joined_meetup["chatId"])
    assert (line["kind"], line["sender"]["id"]) == ("meetup_moved", alice.id)
    assert line["meetupTime"]["startsAt"] == "2027-02-02T18:00:00+01:00"


async def test_unchanged_time_adds_no_line(alice, bob, joined_meetup):
    path = f"/meetups/{joined_meetup['id']}"

    await send_request(alice, "PATCH", path, title="Run", startsAt=joined_meetup["startsAt"])

    assert await list_messages(bob, joined_meetup["chatId"]) == []


async def test_cancellation_is_unread_for_attendees_alone(alice, bob, joined_meetup):
    await send_request(alice, "DELETE", f"/meetups/{joined_meetup['id']}")

    chats = [
        read_json(await user.get(f"/chats/{joined_meetup['chatId']}")) for user in (alice, bob)
    ]
    assert [chat["unreadCount"] for chat in chats] == [0, 1]


async def test_deleting_the_place_notifies_the_host_too(alice, carol, joined_meetup):
    await send_request(carol, "DELETE", f"/places/{joined_meetup['place']['id']}")

    chat = read_json(await alice.get(f"/chats/{joined_meetup['chatId']}"))
    assert (chat["lastMessage"]["kind"], chat["lastMessage"]["sender"]) == (
        "meetup_cancelled",
        None,
    )
    assert chat["unreadCount"] == 1
