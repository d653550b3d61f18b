from uuid import uuid4

from hereabouts.core import serving
from hereabouts.core.limits import MAX_MESSAGE_LENGTH
from hereabouts.features.auth.schemas import Viewer
from hereabouts.features.realtime import connections
from hereabouts.features.realtime.connections import MAX_QUEUED_BYTES, Connection
from tests.chat_support import send_texts
from tests.support import wait_until

LARGEST_TEXT = "🌅" * MAX_MESSAGE_LENGTH


def create_connection():
    return Connection(Viewer(id=uuid4(), session_id=uuid4()))


async def test_full_queue_closes_the_connection():
    connection = create_connection()
    connection.send_frame("é" * (MAX_QUEUED_BYTES // 2))
    assert not connection.close_code.done()

    connection.send_frame("{}")

    assert connection.close_code.result() == 1013


async def test_sent_frames_free_the_queue():
    connection = create_connection()

    for _ in range(3):
        connection.send_frame("x" * MAX_QUEUED_BYTES)
        await connection.take_frame()

    assert not connection.close_code.done()


async def test_replay_of_large_messages_fits_the_queue(open_socket, alice, bob, chat_id):
    await send_texts(alice, chat_id, *[LARGEST_TEXT] * 18)
    api_socket = await open_socket(bob)

    assert (await api_socket.join_chat(chat_id, since=0))["since"] == 2
    assert await api_socket.receive_texts(16) == [LARGEST_TEXT] * 16


async def test_client_that_does_not_read_is_dropped(app, open_socket, alice, monkeypatch):
    monkeypatch.setattr(serving, "SOCKET_WRITE_TIMEOUT_S", 0.1)
    monkeypatch.setattr(connections, "MAX_QUEUED_BYTES", float("inf"))
    api_socket = await open_socket(alice)
    api_socket.transport.pause_reading()
    registry = app.state.socket_hub.registry
    [connection] = registry.list_connections()

    async def is_dropped():
        return registry.list_connections() == []

    # More than the kernel's buffers hold.
    connection.send_frame("x" * 64 * 1024**2)

    await wait_until(is_dropped, timeout_s=15)
    api_socket.transport.abort()
