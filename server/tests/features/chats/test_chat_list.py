import asyncio

from tests.chat_support import create_group_chat, open_chat, send_texts
from tests.support import read_error, read_json


async def list_chat_ids(user, scope="inbox"):
    page = read_json(await user.get("/chats", params={"scope": scope}))
    return [chat["id"] for chat in page["items"]]


async def get_counts(user):
    counts = read_json(await user.get("/me/chat-counts"))
    return counts["unreadChatCount"], counts["requestCount"]


async def get_unread_count(user, chat_id):
    return read_json(await user.get(f"/chats/{chat_id}"))["unreadCount"]


async def test_two_users_opening_at_once_get_one_chat(alice, bob):
    first_id, second_id = await asyncio.gather(open_chat(alice, bob), open_chat(bob, alice))
    assert first_id == second_id


async def test_chat_with_oneself_is_refused(alice):
    response = await alice.post("/chats", json={"userId": alice.id})
    assert read_error(response) == (422, "invalid_input")


async def test_direct_chat_without_messages_is_not_listed(alice, bob):
    await open_chat(alice, bob)
    assert await list_chat_ids(bob) == await list_chat_ids(bob, "requests") == []
    assert await get_counts(bob) == (0, 0)


async def test_chat_from_unfollowed_user_is_a_request_outside_the_unread_count(alice, bob):
    chat_id = await open_chat(alice, bob)
    await send_texts(alice, chat_id, "Hello")
    assert (await list_chat_ids(bob), await list_chat_ids(bob, "requests")) == ([], [chat_id])
    assert await get_counts(bob) == (0, 1)
    assert await list_chat_ids(alice) == [chat_id]


async def test_reply_moves_a_request_to_the_inbox(alice, bob):
    chat_id = await open_chat(alice, bob)
    await send_texts(alice, chat_id, "Hello")
    await send_texts(bob, chat_id, "Hi")
    assert (await list_chat_ids(bob), await list_chat_ids(bob, "requests")) == ([chat_id], [])


async def test_chat_from_followed_user_counts_as_unread(alice, bob):
    await bob.put(f"/users/{alice.id}/follow")
    await send_texts(alice, await open_chat(alice, bob), "Hello", "Are you there?")
    assert (await get_counts(bob), await get_counts(alice)) == ((1, 0), (0, 0))


async def test_latest_activity_is_listed_first(context, clock, alice, bob, carol):
    direct_id = await open_chat(alice, bob)
    await send_texts(alice, direct_id, "Hello")
    clock.advance(minutes=1)
    group_id = await create_group_chat(context, alice, bob, carol)
    assert await list_chat_ids(alice) == [group_id, direct_id]
    clock.advance(minutes=1)
    await send_texts(bob, direct_id, "Hi")
    assert await list_chat_ids(alice) == [direct_id, group_id]


async def test_summary_names_the_peer_and_last_message(alice, bob):
    chat_id = await open_chat(alice, bob)
    await send_texts(alice, chat_id, "one", "two")
    [chat] = read_json(await alice.get("/chats"))["items"]
    assert (chat["peer"]["username"], chat["lastMessage"]["text"]) == ("bob", "two")
    assert (chat["memberCount"], chat["unreadCount"]) == (2, 0)


async def test_read_position_never_moves_backward(alice, bob):
    chat_id = await open_chat(alice, bob)
    await send_texts(alice, chat_id, "one", "two", "three")
    await bob.put(f"/chats/{chat_id}/read", json={"sequence": 2})
    await bob.put(f"/chats/{chat_id}/read", json={"sequence": 1})
    assert await get_unread_count(bob, chat_id) == 1


async def test_read_position_cannot_cover_future_messages(alice, bob):
    chat_id = await open_chat(alice, bob)
    await bob.put(f"/chats/{chat_id}/read", json={"sequence": 99})
    await send_texts(alice, chat_id, "Hello")
    assert await get_unread_count(bob, chat_id) == 1
