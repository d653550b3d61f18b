import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from hereabouts.models.chats import Message
from tests.chat_support import (
    block_user,
    create_group_chat,
    list_messages,
    list_texts,
    open_chat,
    post_message,
    remove_member,
    send_texts,
)
from tests.support import read_error, read_json

NOT_FOUND = (404, "not_found")


@pytest.fixture
async def chat_id(alice, bob):
    return await open_chat(alice, bob)


async def assert_no_access(user, chat_id):
    responses = [
        await user.get(f"/chats/{chat_id}"),
        await user.get(f"/chats/{chat_id}/messages"),
        await user.put(f"/chats/{chat_id}/read", json={"sequence": 1}),
        await post_message(user, chat_id, text="Hello"),
    ]
    assert [read_error(response) for response in responses] == [NOT_FOUND] * 4
    assert read_json(await user.get("/chats"))["items"] == []


async def test_history_is_paged_newest_first(alice, bob, chat_id):
    await send_texts(alice, chat_id, "one", "two", "three")
    path = f"/chats/{chat_id}/messages"
    first = read_json(await bob.get(path, params={"limit": 2}))
    second = read_json(await bob.get(path, params={"limit": 2, "cursor": first["nextCursor"]}))
    assert [item["text"] for item in first["items"] + second["items"]] == ["three", "two", "one"]
    assert second["nextCursor"] is None


async def test_concurrent_resends_store_one_message(alice, chat_id):
    content = {"text": "Hello", "clientMessageId": str(uuid4())}
    responses = await asyncio.gather(*(post_message(alice, chat_id, **content) for _ in range(5)))
    assert {read_json(response)["sequence"] for response in responses} == {1}
    assert await list_texts(alice, chat_id) == ["Hello"]


async def test_client_message_id_of_another_chat_conflicts(alice, carol, chat_id):
    content = {"text": "Hello", "clientMessageId": str(uuid4())}
    await post_message(alice, chat_id, **content)
    response = await post_message(alice, await open_chat(alice, carol), **content)
    assert read_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    "content",
    [
        {},
        {"text": " \u200b"},
        {"text": "a\x00"},
        {"text": "a" * 4001},
        {"text": "a", "placeId": "00000000-0000-0000-0000-000000000001"},
    ],
)
async def test_invalid_content_is_refused(alice, chat_id, content):
    assert read_error(await post_message(alice, chat_id, **content)) == (422, "invalid_input")


async def test_place_message_holds_the_current_place(alice, bob, chat_id):
    place = await alice.create_place()
    await post_message(alice, chat_id, placeId=place["id"])
    await alice.patch(f"/places/{place['id']}", json={"title": "Old bridge"})
    [message] = await list_messages(bob, chat_id)
    assert (message["kind"], message["place"]["title"]) == ("place", "Old bridge")


async def test_deleted_place_is_unavailable(alice, bob, chat_id):
    place = await alice.create_place()
    await post_message(alice, chat_id, placeId=place["id"])
    await alice.delete(f"/places/{place['id']}")
    [message] = await list_messages(bob, chat_id)
    assert (message["kind"], message["place"]) == ("place", None)


async def test_private_place_cannot_be_sent(alice, chat_id):
    place = await alice.create_place(visibility="private")
    assert read_error(await post_message(alice, chat_id, placeId=place["id"])) == NOT_FOUND


async def test_place_of_blocked_user_sent_by_third_user_is_unavailable(alice, bob, carol):
    place = await bob.create_place()
    await block_user(alice, bob)
    chat_id = await open_chat(carol, alice)
    await post_message(carol, chat_id, placeId=place["id"])
    assert (await list_messages(alice, chat_id))[0]["place"] is None
    assert place["id"] not in (await alice.get(f"/chats/{chat_id}")).text
    assert (await list_messages(carol, chat_id))[0]["place"]["id"] == place["id"]


async def test_non_member_has_no_access(carol, chat_id):
    await assert_no_access(carol, chat_id)


async def test_removed_member_has_no_access(context, alice, bob):
    chat_id = await create_group_chat(context, alice, bob)
    await remove_member(context, chat_id, bob)
    await assert_no_access(bob, chat_id)


async def test_block_closes_a_direct_chat_for_both_users(alice, bob, chat_id):
    await send_texts(alice, chat_id, "Hello")
    await send_texts(bob, chat_id, "Hi")
    await block_user(alice, bob)
    await assert_no_access(alice, chat_id)
    await assert_no_access(bob, chat_id)
    assert read_error(await bob.post("/chats", json={"userId": alice.id})) == NOT_FOUND


async def test_block_hides_messages_in_a_meetup_chat(context, alice, bob, carol):
    chat_id = await create_group_chat(context, alice, bob, carol)
    await send_texts(carol, chat_id, "From Carol")
    await send_texts(bob, chat_id, "From Bob")
    await block_user(alice, bob)
    chat = read_json(await alice.get(f"/chats/{chat_id}"))
    assert await list_texts(alice, chat_id) == ["From Carol"]
    assert (chat["unreadCount"], chat["lastMessage"]["text"]) == (1, "From Carol")


async def test_message_hidden_by_an_operator_is_not_returned(context, alice, bob, chat_id):
    await send_texts(alice, chat_id, "Spam")
    async with context.session_factory.begin() as session:
        await session.execute(update(Message).values(hidden_reason="spam"))
    assert await list_texts(bob, chat_id) == []
