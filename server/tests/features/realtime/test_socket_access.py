from types import SimpleNamespace
from uuid import UUID

import pytest

from hereabouts.features.auth.sessions import create_session_token
from hereabouts.features.realtime import transport
from hereabouts.models.users import User
from tests.chat_support import (
    block_user,
    create_group_chat,
    list_texts,
    post_message,
    remove_member,
    send_texts,
)


async def assert_no_access(socket, chat_id):
    assert await socket.has_no_queued_event()
    events = [
        await socket.join_chat(chat_id, since=0),
        await socket.send_message(chat_id, text="x"),
    ]
    assert [(event["problem"]["code"], event["chatId"]) for event in events] == [
        ("not_found", chat_id)
    ] * 2


async def create_second_login(context, user):
    async with context.session_factory.begin() as session:
        token = await create_session_token(
            session,
            user=await session.get_one(User, UUID(user.id)),
            jwt_secret=context.settings.jwt_secret,
            now=context.gateways.clock.get_time(),
        )
    return SimpleNamespace(token=token)


@pytest.mark.parametrize("frame", ['{"type":"auth","token":"x"}', '{"type":"ping"}', "{"])
async def test_first_frame_must_be_a_valid_auth(open_socket, frame):
    socket = await open_socket()
    await socket.send(frame)
    assert await socket.wait_for_close_code() == 4401


async def test_silent_socket_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(transport, "AUTH_TIMEOUT_S", 0)
    assert await (await open_socket()).wait_for_close_code() == 4408


async def test_non_member_can_neither_read_nor_write(open_socket, alice, bob, carol, chat_id):
    outsider, member = await open_socket(carol), await open_socket(bob)
    await assert_no_access(outsider, chat_id)
    await send_texts(alice, chat_id, "Hello")
    await member.receive_event()
    assert await outsider.has_no_queued_event()


async def test_removed_member_can_neither_read_nor_write(context, open_socket, alice, bob):
    chat_id = await create_group_chat(context, alice, bob)
    member, removed = await open_socket(alice), await open_socket(bob)
    await removed.join_chat(chat_id)
    await remove_member(context, chat_id, bob)
    await send_texts(alice, chat_id, "Hello")
    await member.receive_event()
    await assert_no_access(removed, chat_id)


async def test_blocked_user_can_neither_read_nor_write(open_socket, alice, bob, chat_id):
    socket = await open_socket(bob)
    await socket.join_chat(chat_id)
    await block_user(alice, bob)
    await assert_no_access(socket, chat_id)


async def test_meetup_chat_skips_messages_across_a_block(context, open_socket, alice, bob, carol):
    chat_id = await create_group_chat(context, alice, bob, carol)
    await block_user(alice, bob)
    sockets = [await open_socket(user) for user in (alice, bob, carol)]
    for socket in sockets:
        await socket.join_chat(chat_id)
    for user in (alice, bob, carol):
        await send_texts(user, chat_id, user.username)
    assert await sockets[0].receive_texts(2) == ["alice", "carol"]
    assert await sockets[1].receive_texts(2) == ["bob", "carol"]
    assert await sockets[2].receive_texts(3) == ["alice", "bob", "carol"]


async def test_live_card_of_a_blocked_owner_is_unavailable(context, open_socket, alice, bob, carol):
    place = await bob.create_place()
    await block_user(alice, bob)
    chat_id = await create_group_chat(context, alice, carol)
    blocker, sender = await open_socket(alice), await open_socket(carol)
    await blocker.join_chat(chat_id)
    await sender.join_chat(chat_id)
    await post_message(carol, chat_id, placeId=place["id"])
    assert (await blocker.receive_event())["message"]["place"] is None
    assert (await sender.receive_event())["message"]["place"]["id"] == place["id"]


async def test_sign_out_closes_only_that_session(context, open_socket, alice):
    other_socket = await open_socket(await create_second_login(context, alice))
    socket = await open_socket(alice)
    await alice.post("/auth/sign-out")
    assert await socket.wait_for_close_code() == 4401
    assert await other_socket.has_no_queued_event()


async def test_signed_out_token_cannot_authenticate(open_socket, alice):
    await alice.post("/auth/sign-out")
    socket = await open_socket()
    await socket.send_event("auth", token=alice.token)
    assert await socket.wait_for_close_code() == 4401


async def test_expired_session_can_neither_read_nor_write(
    context, clock, open_socket, alice, bob, chat_id
):
    expired_socket = await open_socket(bob)
    await expired_socket.join_chat(chat_id)
    clock.advance(days=366)
    alice.token = (await create_second_login(context, alice)).token
    alice.headers["Authorization"] = f"Bearer {alice.token}"
    live_socket = await open_socket(alice)
    await send_texts(alice, chat_id, "Hello")
    await live_socket.receive_event()
    assert await expired_socket.has_no_queued_event()
    await expired_socket.send_event(
        "message:send", chatId=chat_id, clientMessageId=bob.id, text="x"
    )
    assert await expired_socket.wait_for_close_code() == 4401
    assert await list_texts(alice, chat_id) == ["Hello"]
