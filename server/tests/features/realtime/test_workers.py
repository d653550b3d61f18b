import asyncio
import os
import socket
import sys
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.chat_support import create_group_chat
from tests.system.processes import build_environment

SENDER_COUNT = 20
MESSAGES_PER_SENDER = 6
MESSAGE_COUNT = SENDER_COUNT * MESSAGES_PER_SENDER


@pytest.fixture
async def worker_ports(context):
    """Two server processes with a port each, so that the test chooses every socket's worker."""
    environment = os.environ | build_environment(context.settings, smtp_port=0)
    listeners = [socket.create_server(("127.0.0.1", 0)) for _ in range(2)]
    processes = [
        await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "hereabouts.main:create_production_app"),
            *("--factory", "--log-level", "warning", "--fd", str(listener.fileno())),
            env=environment,
            pass_fds=[listener.fileno()],
        )
        for listener in listeners
    ]
    yield [listener.getsockname()[1] for listener in listeners]
    for process, listener in zip(processes, listeners, strict=True):
        process.terminate()
        await process.wait()
        listener.close()


async def receive_until(api_socket, event_type):
    while (event := await api_socket.receive_event())["type"] != event_type:
        assert event["type"] != "error", event
    return event


async def test_concurrent_messages_arrive_once_and_in_order_across_a_reconnect(
    context, clock, create_user, worker_ports, connect_socket
):
    # The worker processes read the system clock.
    clock.time = datetime.now(UTC)
    senders = [await create_user(f"sender_{index}") for index in range(SENDER_COUNT)]
    readers = [await create_user(f"reader_{index}") for index in range(2)]
    chat_id = await create_group_chat(context, *senders, *readers)

    async def open_socket(user, worker_index):
        return await (await connect_socket(worker_ports[worker_index % 2])).authenticate(user)

    async def send_messages(user, worker_index):
        api_socket = await open_socket(user, worker_index)
        for index in range(MESSAGES_PER_SENDER):
            fields = {"chatId": chat_id, "clientMessageId": str(uuid4()), "text": str(index)}
            await api_socket.send_event("message:send", **fields)
            if index == MESSAGES_PER_SENDER // 2:
                # The acknowledgement is lost, so the sender repeats the event on the other worker.
                api_socket.transport.abort()
                api_socket = await open_socket(user, worker_index + 1)
                await api_socket.send_event("message:send", **fields)
            await receive_until(api_socket, "message:sent")

    async def read_messages(user, worker_index):
        messages = []
        for expected_count in (MESSAGE_COUNT // 3, MESSAGE_COUNT):
            api_socket = await open_socket(user, worker_index + len(messages[:1]))
            since = messages[-1]["sequence"] if messages else 0
            await api_socket.send_event("chat:join", chatId=chat_id, since=since)
            while len(messages) < expected_count:
                messages.append((await receive_until(api_socket, "message:new"))["message"])
            api_socket.transport.abort()
        return messages

    results = await asyncio.gather(
        *(read_messages(user, index) for index, user in enumerate(readers)),
        *(send_messages(user, index) for index, user in enumerate(senders)),
    )

    for messages in results[: len(readers)]:
        assert [message["sequence"] for message in messages] == [*range(1, MESSAGE_COUNT + 1)]
        for sender in senders:
            texts = [item["text"] for item in messages if item["sender"]["id"] == sender.id]
            assert texts == [str(index) for index in range(MESSAGES_PER_SENDER)]
