"""Runs `deploy/nginx.conf`."""

import asyncio
import os
import signal
from contextlib import AsyncExitStack, suppress
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed, InvalidStatus

from dev.jpeg import create_jpeg
from tests.chat_support import ApiSocket, open_accepted_chat
from tests.operations.nginx import run_nginx
from tests.support import ApiUser, find_free_port, offset_position, read_json, wait_until
from tests.system.database import execute_sql
from tests.system.processes import build_environment, run_server

WRITES_PER_PHASE = 8


def connect_through(nginx):
    url = f"wss://127.0.0.1:{nginx.port}/socket"
    return connect(
        url, ssl=nginx.ssl_context, create_connection=ApiSocket, proxy=None, open_timeout=60
    )


async def test_logs_hold_no_position_while_the_server_is_down():
    async with (
        run_nginx([find_free_port()]) as nginx,
        httpx.AsyncClient(**nginx.build_client_options()) as client,
    ):

        async def has_logged_failure():
            return "status=502" in nginx.read_logs()

        response = await client.get("/discover", params={"lat": 43.7696, "lng": 11.2558})
        await wait_until(has_logged_failure)

        assert response.status_code == 502
        assert "43.7696" not in nginx.read_logs()


async def test_one_worker_holds_more_sockets_than_the_default_allows(server_port, monkeypatch):
    monkeypatch.setattr("hereabouts.features.realtime.transport.AUTH_TIMEOUT_S", 600)

    async with run_nginx([server_port]) as nginx, AsyncExitStack() as stack:
        sockets = [await stack.enter_async_context(connect_through(nginx)) for _ in range(420)]

        await asyncio.gather(*[await api_socket.ping() for api_socket in sockets])


async def test_large_photo_passes(server_port, alice):
    file = create_jpeg().ljust(30 * 1024**2)

    async with (
        run_nginx([server_port]) as nginx,
        ApiUser(headers=alice.headers, **nginx.build_client_options()) as remote,
    ):
        remote.clock = alice.clock

        assert (await remote.post_photo(file, purpose="private")).is_success


class ChatListener:
    """Follows a chat as the app does: it reconnects, and joins with its last sequence."""

    def __init__(self, nginx, user, chat_id):
        self.nginx, self.user, self.chat_id = nginx, user, chat_id
        self.message_ids, self.last_sequence, self.connection_count = [], 0, 0

    async def receive_messages(self):
        async with connect_through(self.nginx) as api_socket:
            await api_socket.authenticate(self.user)
            await api_socket.send_event("chat:join", chatId=self.chat_id, since=self.last_sequence)
            self.connection_count += 1
            while True:
                event = await api_socket.receive_event()
                if event["type"] == "message:new":
                    self.message_ids.append(event["message"]["id"])
                    self.last_sequence = event["message"]["sequence"]

    async def listen(self):
        while True:
            with suppress(ConnectionClosed, InvalidStatus):
                await self.receive_messages()
            await asyncio.sleep(0.1)

    async def is_connected(self):
        return self.connection_count > 0


async def retry_request(send):
    async def has_answer():
        nonlocal response
        response = await send()
        return response.status_code not in (502, 503)

    response = None
    await wait_until(has_answer)
    return read_json(response)


@pytest.fixture
def store_environment(request, context):
    environment = build_environment(context.settings, smtp_port=0)
    if request.param == "s3":
        prefix = request.getfixturevalue("s3_settings").photo_s3_prefix
        del environment["PHOTO_DIRECTORY"]
        environment |= {
            name.removeprefix("TEST_"): value
            for name, value in os.environ.items()
            if name.startswith("TEST_PHOTO_S3_")
        } | {"PHOTO_S3_PREFIX": prefix}
    return environment


@pytest.mark.parametrize(
    ("store_environment", "stop_signal"),
    [("s3", signal.SIGKILL), ("directory", signal.SIGTERM)],
    indirect=["store_environment"],
)
async def test_stopping_one_of_two_servers_loses_nothing(
    context, clock, create_user, tmp_path, store_environment, stop_signal
):
    clock.time = datetime.now(UTC)
    sender, recipient, photographer = [await create_user(name) for name in ("ada", "bob", "cyd")]
    chat_id, ports = (
        await open_accepted_chat(sender, recipient),
        [find_free_port(), find_free_port()],
    )
    message_ids, places = [], []

    async def send_message():
        body = {"clientMessageId": str(uuid4()), "text": "Hello"}
        options = {"json": body, "headers": sender.headers}
        receipt = await retry_request(lambda: remote.post(f"/chats/{chat_id}/messages", **options))
        message_ids.append(receipt["id"])

    async def create_place():
        clock.time, upload_id = datetime.now(UTC), uuid4()
        position = offset_position(north_m=30 * len(places))
        photo = await retry_request(lambda: remote.post_photo(position=position, id=upload_id))
        body = {"id": str(uuid4()), "title": "Bench", "category": "other", "visibility": "public"}
        body |= {"photoKey": photo["photoKey"], **position.model_dump()}
        places.append(await retry_request(lambda: remote.post("/places", json=body)))

    async def repeat_write(write, results):
        """Stays within the rate limits, and always spans the stop."""
        while not has_stopped.is_set() and len(results) < 10 * WRITES_PER_PHASE:
            await write()
        await has_stopped.wait()
        for _ in range(WRITES_PER_PHASE):
            await write()

    async def has_traffic():
        return len(places) >= 2 and len(message_ids) >= WRITES_PER_PHASE

    async def stop_server():
        await wait_until(has_traffic)
        os.killpg(stopped_process.pid, stop_signal)
        await stopped_process.wait()
        has_stopped.set()

    async def have_listeners_caught_up():
        return all(len(listener.message_ids) >= len(message_ids) for listener in listeners)

    has_stopped = asyncio.Event()
    async with (
        run_nginx(ports) as nginx,
        run_server(store_environment, directory=tmp_path, port=ports[0]) as (stopped_process, _),
        run_server(store_environment, directory=tmp_path, port=ports[1]),
        ApiUser(headers=photographer.headers, **nginx.build_client_options()) as remote,
        AsyncExitStack() as stack,
    ):
        remote.clock = clock
        # nginx alternates between the servers, so each gets one listener.
        listeners = [ChatListener(nginx, recipient, chat_id) for _ in ports]
        for listener in listeners:
            stack.callback(asyncio.create_task(listener.listen()).cancel)
            await wait_until(listener.is_connected)

        await asyncio.gather(
            repeat_write(send_message, message_ids),
            repeat_write(create_place, places),
            stop_server(),
        )

        await wait_until(have_listeners_caught_up)
        photos = [await remote.get(f"/photos/{place['photoKey']}") for place in places]

    assert [listener.message_ids for listener in listeners] == [message_ids] * 2
    assert [listener.connection_count for listener in listeners] == [2, 1]
    stored_place_ids = await execute_sql(context, "SELECT id::text FROM places")
    assert sorted(stored_place_ids) == sorted(place["id"] for place in places)
    assert {response.status_code for response in photos} == {200}
