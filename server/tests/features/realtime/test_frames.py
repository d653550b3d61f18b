from dataclasses import replace
from uuid import uuid4

import pytest

from hereabouts.core.limits import MAX_SOCKET_FRAME_BYTES, MAX_SOCKETS_PER_USER, MESSAGES_PER_USER
from hereabouts.features.chats import service
from hereabouts.features.realtime import transport

MALFORMED_FRAMES = [
    "",
    "not json",
    "[]",
    "null",
    "[" * 10_000,
    '{"type":"unknown"}',
    '{"type":"auth","token":"again"}',
    '{"type":"chat:join","chatId":"x"}',
    '{"type":"chat:join","chatId":"00000000-0000-0000-0000-000000000001","since":1e30}',
    '{"type":"message:send","text":"\\ud800"}',
]


async def test_malformed_frames_get_errors_and_the_socket_stays_usable(open_socket, alice, chat_id):
    socket = await open_socket(alice)
    for frame in MALFORMED_FRAMES:
        await socket.send(frame)
        assert (await socket.receive_event())["problem"]["code"] == "invalid_input", frame
    assert (await socket.join_chat(chat_id))["type"] == "chat:joined"


async def test_error_repeats_the_ids_of_an_invalid_message(open_socket, alice, chat_id):
    client_message_id = str(uuid4())
    socket = await open_socket(alice)
    event = await socket.send_message(chat_id, text="a" * 4001, clientMessageId=client_message_id)
    assert event["problem"]["code"] == "invalid_input"
    assert (event["chatId"], event["clientMessageId"]) == (chat_id, client_message_id)


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [("a" * (MAX_SOCKET_FRAME_BYTES + 1), 1009), (b"\x00", 1003)],
    ids=["oversized", "binary"],
)
async def test_unsupported_frame_closes_only_its_socket(
    open_socket, alice, bob, chat_id, frame, expected_code
):
    socket, other_socket = await open_socket(alice), await open_socket(bob)
    await socket.send(frame)
    assert await socket.wait_for_close_code() == expected_code
    assert (await other_socket.join_chat(chat_id))["type"] == "chat:joined"


async def test_too_many_frames_close_the_socket(open_socket, alice, monkeypatch):
    monkeypatch.setattr(transport, "MAX_FRAMES_PER_WINDOW", 2)
    socket = await open_socket(alice)
    for _ in range(3):
        await socket.send_event("ping")
    assert await socket.wait_for_close_code() == 1008


async def test_messages_are_rate_limited(open_socket, alice, chat_id, monkeypatch):
    monkeypatch.setattr(service, "MESSAGES_PER_USER", replace(MESSAGES_PER_USER, max_count=1))
    socket = await open_socket(alice)
    await socket.send_message(chat_id, text="one")
    assert (await socket.send_message(chat_id, text="two"))["problem"]["code"] == "rate_limited"


async def test_socket_beyond_the_user_limit_replaces_the_oldest(open_socket, alice):
    sockets = [await open_socket(alice) for _ in range(MAX_SOCKETS_PER_USER + 1)]
    assert await sockets[0].wait_for_close_code() == 4409
    assert await sockets[1].has_no_queued_event()
