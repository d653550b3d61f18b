import asyncio

import pytest

from tests.chat_support import block_user, open_chat, post_message, send_texts
from tests.support import read_error, read_json


@pytest.fixture
async def chat_id(alice, bob):
    """Alice's request to bob, with one message."""
    chat_id = await open_chat(alice, bob)
    await send_texts(alice, chat_id, "Hello")
    return chat_id


async def list_ids(user, path, **params):
    return [item["id"] for item in read_json(await user.get(path, params=params))["items"]]


async def test_request_holds_three_messages(alice, chat_id):
    responses = await asyncio.gather(*(post_message(alice, chat_id, text="Hi") for _ in range(3)))

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(409, "chat_reply_required")]
    assert read_json(await alice.get(f"/chats/{chat_id}"))["sendRestriction"] == "awaiting_reply"


@pytest.mark.parametrize("is_reply", [True, False])
async def test_reply_or_follow_lifts_the_limit(alice, bob, chat_id, is_reply):
    await send_texts(alice, chat_id, "Two", "Three")

    await (send_texts(bob, chat_id, "Hi") if is_reply else bob.put(f"/users/{alice.id}/follow"))

    assert (await post_message(alice, chat_id, text="Four")).is_success


async def test_user_starts_20_requests_a_day(alice, bob, carol, create_user, chat_id, clock):
    for index in range(19):
        await send_texts(alice, await open_chat(alice, await create_user(f"user_{index}")), "Hi")
    last_chat_id = await open_chat(alice, carol)

    response = await post_message(alice, last_chat_id, text="Hi")

    assert read_error(response) == (429, "chat_request_limit_reached")
    assert (await post_message(alice, chat_id, text="Not a new request")).is_success
    clock.advance(days=1)
    assert (await post_message(alice, last_chat_id, text="Hi")).is_success


async def test_request_is_new_until_read(bob, chat_id):
    counts_before = read_json(await bob.get("/me/chat-counts"))
    await bob.put(f"/chats/{chat_id}/read", json={"sequence": 1})
    counts_after = read_json(await bob.get("/me/chat-counts"))

    assert (counts_before["requestCount"], counts_before["newRequestCount"]) == (1, 1)
    assert (counts_after["requestCount"], counts_after["newRequestCount"]) == (1, 0)


async def test_dismissed_request_stays_hidden_and_the_sender_sees_no_change(alice, bob, chat_id):
    senders_view = read_json(await alice.get(f"/chats/{chat_id}"))

    await bob.put(f"/chats/{chat_id}/dismissal")
    assert read_json(await alice.get(f"/chats/{chat_id}")) == senders_view
    await send_texts(alice, chat_id, "Hello again")

    assert await list_ids(bob, "/chats", scope="requests") == []
    assert await list_ids(bob, "/chats") == []
    assert read_json(await bob.get("/me/chat-counts"))["requestCount"] == 0


async def test_reply_returns_a_dismissed_request_to_the_inbox(bob, chat_id):
    await bob.put(f"/chats/{chat_id}/dismissal")

    await send_texts(bob, chat_id, "Hi")

    assert await list_ids(bob, "/chats") == [chat_id]


async def test_followed_only_setting_refuses_a_stranger(alice, bob, chat_id):
    await bob.patch("/me", json={"hasFollowedOnlyMessages": True})

    assert read_error(await post_message(alice, chat_id, text="Hi")) == (403, "chat_followed_only")
    assert read_json(await alice.get(f"/chats/{chat_id}"))["sendRestriction"] == "followed_only"
    await bob.put(f"/users/{alice.id}/follow")
    assert (await post_message(alice, chat_id, text="Hi")).is_success


async def test_followed_only_setting_admits_a_reply(alice, bob, chat_id):
    await alice.patch("/me", json={"hasFollowedOnlyMessages": True})

    assert (await post_message(bob, chat_id, text="Hi")).is_success


async def test_closed_chat_is_listed_until_blocked_back(alice, bob, chat_id):
    await block_user(alice, bob)

    [closed_chat] = read_json(await bob.get("/me/closed-chats"))["items"]
    assert (closed_chat["peerId"], closed_chat["text"]) == (alice.id, "Hello")
    await block_user(bob, alice)
    assert await list_ids(bob, "/me/closed-chats") == []


async def test_sender_of_an_unanswered_request_learns_of_no_block(alice, bob, chat_id):
    await block_user(bob, alice)

    assert await list_ids(alice, "/me/closed-chats") == []
